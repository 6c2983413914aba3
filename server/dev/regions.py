"""The extracts that are committed in server/regions."""

from pathlib import Path

import typer
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from vanward.regions.importing import RegionOptions, import_region
from vanward.regions.models import Region

REGIONS_DIRECTORY = Path(__file__).parents[1] / "regions"
MONTEVIDEO_PATH = REGIONS_DIRECTORY / "montevideo.osm.pbf"
MONTEVIDEO = RegionOptions("Montevideo", "UY", "America/Montevideo")
NEUBRANDENBURG_PATH = REGIONS_DIRECTORY / "neubrandenburg.osm.pbf"
NEUBRANDENBURG = RegionOptions("Neubrandenburg", "DE", "Europe/Berlin")


def import_bundled_region_if_missing(session_factory: sessionmaker[Session]) -> None:
    with session_factory.begin() as session:
        if session.scalar(select(Region.id).where(Region.name == MONTEVIDEO.name)) is None:
            typer.echo(f"Importing the bundled region, {MONTEVIDEO.name} (first run only)")
            import_region(session, MONTEVIDEO_PATH, MONTEVIDEO, typer.echo)
