"""The dev entry point: prepares the database, then serves the API with fakes."""

import signal
from types import FrameType
from typing import Annotated

import typer
import uvicorn

from dev.app import create_dev_app, create_dev_settings
from dev.clock import AdjustableClock
from dev.databases import create_database_if_missing, get_dev_database_url
from dev.demo.seeding import add_demo_data
from dev.fake_tables import create_fake_tables
from dev.fakes import Fakes
from dev.regions import import_bundled_region_if_missing
from vanward.migrate import upgrade_database


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Ctrl-C arrives once from each parent process, and uvicorn aborts on a repeated SIGINT.
        super().handle_exit(signal.SIGTERM, frame)


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    public_url: Annotated[str | None, typer.Option(envvar="PUBLIC_URL")] = None,
) -> None:
    database_url = get_dev_database_url()
    create_database_if_missing(database_url)
    typer.echo("Applying migrations")
    upgrade_database(database_url)
    create_fake_tables(database_url)

    settings = create_dev_settings(database_url, public_url or f"http://localhost:{port}")
    app = create_dev_app(settings, Fakes(AdjustableClock()))
    import_bundled_region_if_missing(app.state.context.session_factory)
    add_demo_data(app.state.context)

    typer.echo(f"API: {settings.public_url}")
    config = uvicorn.Config(
        app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=3
    )
    DevServer(config).run()


typer.run(run_dev_server)
