"""The engine, the declarative base and shared column types."""

import enum
import secrets
import uuid
from datetime import datetime
from typing import Any, ClassVar, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import (
    DateTime,
    Dialect,
    Engine,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    create_engine,
    make_url,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

LOCK_TIMEOUT_MS = 3000
CONNECT_TIMEOUT_SECONDS = 5

ValueT = TypeVar("ValueT")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class ValidatedJson(TypeDecorator[ValueT], Generic[ValueT]):
    """A JSONB column that holds an immutable pydantic value. Assign a new value to change it."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter = TypeAdapter(value_type)

    def process_bind_param(self, value: ValueT | None, dialect: Dialect) -> Any:
        return None if value is None else self.adapter.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> ValueT | None:
        return None if value is None else self.adapter.validate_python(value)


def generate_id() -> str:
    return str(uuid.uuid4())


def generate_url_token() -> str:
    """Return 128 random bits for a private link."""
    return secrets.token_urlsafe(16)


def create_database_engine(database_url: str, pool_size: int = 5, max_overflow: int = 0) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_use_lifo=True,
        # Replaces the connections that a database restart closed, instead of failing a request.
        pool_pre_ping=True,
        # Several times as fast as json.loads, and every job has two JSONB columns.
        json_deserializer=from_json,
        # Parameters hold contact details, which must not reach the logs through exceptions.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_MS}",
        },
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


def enable_autocommit(session: Session) -> None:
    """Commit each statement by itself, which saves the round trips of BEGIN and COMMIT.

    Call this before the session's first statement, and never with lock_business().
    """
    session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
