import pytest

from tests.support.booking import CLIENT_EMAIL, CLIENT_PHONE, THURSDAY
from tests.support.owner import deliver_messages
from tests.support.stand_ins import format_instant, parse_local_time
from vanward.messaging.reminders import queue_due_reminders

WEDNESDAY = "2027-06-09"


@pytest.fixture
def booking(visitor):
    return visitor.book("10:00", THURSDAY, allowsReminderTexts=True)


def queue_reminders_at(app, time="09:00", day=WEDNESDAY):
    app.state.fakes.clock.set_time(parse_local_time(time, day))
    queue_due_reminders(app.state.context)


def list_reminders(app):
    return [message for message in deliver_messages(app) if message.body.startswith("Reminder")]


@pytest.mark.parametrize(
    ("time", "day", "expected_count"),
    [("12:00", "2027-06-08", 0), ("08:59", WEDNESDAY, 0), ("09:00", WEDNESDAY, 1)],
)
def test_a_reminder_is_due_in_the_morning_of_the_day_before(
    app, booking, time, day, expected_count
):
    queue_reminders_at(app, time, day)

    assert len(list_reminders(app)) == expected_count


def test_a_reminder_is_sent_once(app, booking):
    queue_reminders_at(app, "09:00")
    queue_reminders_at(app, "09:01")

    assert [reminder.to for reminder in list_reminders(app)] == [CLIENT_PHONE]


def test_without_consent_the_reminder_goes_by_email(app, visitor):
    visitor.book("10:00", THURSDAY, email=CLIENT_EMAIL)

    queue_reminders_at(app)

    assert [reminder.to for reminder in list_reminders(app)] == [CLIENT_EMAIL]


def test_a_client_that_the_owner_entered_gets_no_reminder_text(app, owner):
    owner.create_job("10:00", THURSDAY)

    queue_reminders_at(app)

    assert list_reminders(app) == []


def test_a_booking_made_on_the_day_before_gets_no_reminder(app, visitor, clock):
    clock.set_time(parse_local_time("11:00", WEDNESDAY))
    visitor.book("10:00", THURSDAY, allowsReminderTexts=True)

    queue_reminders_at(app, "11:01")

    assert list_reminders(app) == []


def test_a_canceled_job_gets_no_reminder(app, owner, booking):
    owner.update_job(booking, status="canceled")

    queue_reminders_at(app)

    assert list_reminders(app) == []


def test_a_move_replaces_a_queued_reminder(app, owner, booking):
    queue_reminders_at(app, "09:00")
    owner.update_job(booking, start=format_instant("14:00", THURSDAY))

    queue_reminders_at(app, "09:01")

    [reminder] = list_reminders(app)
    assert "2:00 PM" in reminder.body
