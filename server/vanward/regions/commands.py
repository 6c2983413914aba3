"""The operator's commands for regions."""

from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy import select

from vanward.command_transactions import open_transaction
from vanward.regions.errors import RegionImportError
from vanward.regions.importing import RegionOptions, delete_region, import_region
from vanward.regions.models import Region

region_commands = typer.Typer()


@region_commands.command("import-region")
def run_region_import(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf extract.")],
    name: Annotated[str, typer.Option(help="The area's name, which users see.")],
    country: Annotated[str, typer.Option(help="An ISO 3166-1 alpha-2 code, such as US.")],
    timezone: Annotated[str, typer.Option(help="An IANA time zone, such as America/Chicago.")],
) -> None:
    """Build addresses, roads and map tiles from FILE, replacing a region of the same name."""
    try:
        with open_transaction() as session:
            import_region(session, file, RegionOptions(name, country, timezone), typer.echo)
    except RegionImportError as error:
        raise SystemExit(f"{error} Nothing was changed.") from None


@region_commands.command("list-regions")
def print_regions() -> None:
    """Print each region's name, country, time zone, bounds and import time."""
    with open_transaction() as session:
        lines = map(format_region, session.scalars(select(Region).order_by(Region.name)))
        typer.echo("\n".join(lines) or "No region is imported.")


@region_commands.command("remove-region")
def remove_region(name: str) -> None:
    """Delete the addresses, roads and map tiles of the region NAME."""
    with open_transaction() as session:
        if not delete_region(session, name):
            raise SystemExit(f"No region is named {name!r}: see `list-regions`.")
    typer.echo(f"Removed {name}")


def format_region(region: Region) -> str:
    return (
        f"{region.name}\t{region.country}\t{region.timezone}\t"
        f"{region.min_lat:.4f},{region.min_lng:.4f} to {region.max_lat:.4f},{region.max_lng:.4f}\t"
        f"{region.imported_at:%Y-%m-%d %H:%M} UTC"
    )
