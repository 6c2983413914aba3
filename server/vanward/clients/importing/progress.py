"""Stores how far an import has come, so that any worker can answer the app's polling."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from vanward.clients.models import ImportProgress


def report_progress(
    session_factory: sessionmaker[Session],
    business_id: str,
    progress_id: str,
    processed_row_count: int,
    total_row_count: int,
) -> None:
    """Replace the business's progress, in a transaction of its own that commits at once."""
    values = {
        "progress_id": progress_id,
        "processed_row_count": processed_row_count,
        "total_row_count": total_row_count,
    }
    statement = insert(ImportProgress).values(business_id=business_id, **values)
    with session_factory.begin() as session:
        session.execute(
            statement.on_conflict_do_update(index_elements=["business_id"], set_=values)
        )
