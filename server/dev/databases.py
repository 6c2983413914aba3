"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.fake_tables import create_fake_tables
from vanward.database import CONNECT_TIMEOUT_SECONDS
from vanward.migrate import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/vanward_dev"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database, or exit with one sentence that says what to do."""
    try:
        with psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege):
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)}: start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/DATABASE with a user that may create databases."
        ) from None


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(purpose: str) -> Iterator[str]:
    """Yield the URL of an empty, migrated database in the cluster of DATABASE_URL."""
    database_url = replace_database_name(get_dev_database_url(), f"vanward_{purpose}_{os.getpid()}")
    drop_database(database_url)
    create_database_if_missing(database_url)
    try:
        upgrade_database(database_url)
        create_fake_tables(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def copy_database(database_url: str, suffix: str) -> Iterator[str]:
    """Yield the URL of a temporary copy. `database_url` must have no open connection."""
    name = make_url(database_url).database or ""
    copy_name = f"{name}_{suffix}"
    with connect_to_cluster(database_url) as connection:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
        connection.execute(statement.format(sql.Identifier(copy_name), sql.Identifier(name)))
    copy_url = replace_database_name(database_url, copy_name)
    try:
        yield copy_url
    finally:
        drop_database(copy_url)
