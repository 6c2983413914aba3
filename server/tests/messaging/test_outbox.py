import pytest

from tests.support.owner import deliver_messages
from vanward.messaging.delivery import MAX_ATTEMPT_COUNT, claim_message
from vanward.messaging.gateways import DeliveryError, PermanentDeliveryError
from vanward.messaging.models import Channel
from vanward.messaging.outbox import MessageContent, Recipient, enqueue_message

EMAIL = "priya@example.com"


def enqueue_email(session, context, owner):
    recipient, content = Recipient(Channel.EMAIL, EMAIL), MessageContent("Hello", "Body")
    enqueue_message(session, owner.business_id, "greeting", recipient, content, context.clock())


@pytest.fixture
def queued_email(context, owner):
    with context.session_factory.begin() as session:
        enqueue_email(session, context, owner)


def fail_deliveries(app, clock, error, count=1):
    errors = app.state.fakes.message_log.errors_by_channel
    errors[Channel.EMAIL] = error
    for _ in range(count):
        deliver_messages(app)
        clock.advance(minutes=15)
    errors.clear()


def test_repeated_key_is_sent_once(app, context, owner, queued_email):
    deliver_messages(app)
    with context.session_factory.begin() as session:
        enqueue_email(session, context, owner)

    assert len(deliver_messages(app, EMAIL)) == 1


def test_message_of_a_rolled_back_transaction_is_not_sent(app, context, owner):
    with context.session_factory() as session:
        enqueue_email(session, context, owner)

    assert deliver_messages(app, EMAIL) == []


def test_temporary_failure_is_retried(app, clock, queued_email):
    fail_deliveries(app, clock, DeliveryError("timeout"))

    assert len(deliver_messages(app, EMAIL)) == 1


def test_permanent_failure_is_not_retried(app, clock, queued_email):
    fail_deliveries(app, clock, PermanentDeliveryError("unknown mailbox"))

    assert deliver_messages(app, EMAIL) == []


def test_retries_stop_at_the_attempt_limit(app, clock, queued_email):
    fail_deliveries(app, clock, DeliveryError("timeout"), MAX_ATTEMPT_COUNT)

    assert deliver_messages(app, EMAIL) == []


def test_leased_message_is_not_sent_by_another_worker(app, context, queued_email):
    claim_message(context, Channel.EMAIL)

    assert deliver_messages(app, EMAIL) == []


def test_message_of_a_dead_worker_is_sent_after_its_lease(app, context, clock, queued_email):
    claim_message(context, Channel.EMAIL)
    clock.advance(minutes=1)

    assert len(deliver_messages(app, EMAIL)) == 1
