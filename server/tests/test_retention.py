from sqlalchemy import func, select

from tests.support.owner import deliver_messages
from vanward.messaging.models import OutboxMessage
from vanward.retention import delete_old_records
from vanward.sync.models import IdempotencyRecord


def count_rows_after_cleanup(context, model):
    delete_old_records(context)
    with context.session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_sent_messages_are_deleted_after_30_days(app, context, clock, visitor):
    visitor.book()
    deliver_messages(app)

    clock.advance(days=29)
    assert count_rows_after_cleanup(context, OutboxMessage) > 0
    clock.advance(days=2)
    assert count_rows_after_cleanup(context, OutboxMessage) == 0


def test_queued_messages_are_kept(context, clock, visitor):
    visitor.book()

    clock.advance(days=31)

    assert count_rows_after_cleanup(context, OutboxMessage) > 0


def test_idempotency_keys_are_deleted_only_after_400_days(context, clock, owner):
    owner.post("/clients", json={"name": "Priya"}, headers={"Idempotency-Key": "first"})

    clock.advance(days=399)
    assert count_rows_after_cleanup(context, IdempotencyRecord) == 1
    clock.advance(days=2)
    assert count_rows_after_cleanup(context, IdempotencyRecord) == 0
