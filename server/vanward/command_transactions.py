"""The database transaction of an operator's command."""

from collections.abc import Iterator
from contextlib import contextmanager

from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from vanward.database import create_database_engine, create_session_factory
from vanward.settings import DatabaseSettings, load_settings


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session on DATABASE_URL that commits on success, or exit with the cause."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise SystemExit("The database has no tables: run the `migrate` command.") from None
        raise
    finally:
        engine.dispose()
