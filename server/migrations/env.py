from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

import vanward.app  # noqa: F401  (imports every model)
from vanward.database import Base, ValidatedJson, create_database_engine
from vanward.settings import DatabaseSettings, load_settings


def render_item(kind: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render ValidatedJson as plain JSONB, so that migrations import no application code."""
    if kind == "type" and isinstance(item, ValidatedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    return False


database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
