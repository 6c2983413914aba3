"""The operator's command line."""

import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from vanward.app import create_api
from vanward.billing.commands import plan_commands
from vanward.migrate import upgrade_database
from vanward.regions.commands import region_commands
from vanward.serving import build_uvicorn_options
from vanward.settings import DatabaseSettings, Settings, load_settings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(plan_commands)
cli.add_typer(region_commands)


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: int = 1,
) -> None:
    """Start the production server."""
    settings = load_settings(Settings)
    uvicorn.run(
        "vanward.production:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **build_uvicorn_options(settings),
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to DATABASE_URL."""
    upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
