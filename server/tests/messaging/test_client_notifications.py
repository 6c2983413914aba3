import pytest

from tests.support.booking import CLIENT_EMAIL, CLIENT_PHONE
from tests.support.owner import deliver_messages
from tests.support.stand_ins import format_instant, parse_local_time


def list_texts(app, to=CLIENT_PHONE):
    """Return the first line of each message, without the link and the STOP hint."""
    return [message.body.splitlines()[0] for message in deliver_messages(app, to)]


def test_a_confirmation_with_the_link_goes_to_both_contacts(app, visitor):
    booking = visitor.book(email=CLIENT_EMAIL)

    for recipient in (CLIENT_PHONE, CLIENT_EMAIL):
        assert booking["manageUrl"] in deliver_messages(app, recipient)[0].body


def test_a_text_repeats_nothing_that_the_visitor_typed(app, visitor):
    visitor.book(name="Visit prize.example", notes="Visit prize.example")

    assert "prize" not in deliver_messages(app, CLIENT_PHONE)[0].body


def test_messages_use_the_language_of_the_booking(app, owner, visitor):
    booking = visitor.book(headers={"Accept-Language": "es-MX"})
    deliver_messages(app)

    owner.update_job(booking, status="canceled", notifyClient=True)

    assert list_texts(app)[-1].endswith("fue cancelada.")


def test_messages_go_to_the_submitted_contact_rather_than_the_stored_one(app, owner, visitor):
    owner.create_client(phoneE164="+12125550199", email=CLIENT_EMAIL)
    booking = visitor.book(email=CLIENT_EMAIL)

    owner.update_job(booking, status="canceled", notifyClient=True)

    assert list_texts(app, "+12125550199") == []
    assert len(list_texts(app, CLIENT_PHONE)) == 2


@pytest.mark.parametrize(
    ("changes", "expected_text"),
    [
        (
            {"start": format_instant("14:00")},
            "Shine On Detailing: your Full detail has moved to Mon, Jun 7 at 2:00 PM.",
        ),
        (
            {"status": "canceled"},
            "Shine On Detailing: your Full detail on Mon, Jun 7 at 10:00 AM is canceled.",
        ),
        ({"status": "en_route"}, "Shine On Detailing is on the way, arriving around 6:25 AM."),
        (
            {"status": "en_route", "arrivesAt": format_instant("06:40")},
            "Shine On Detailing is on the way, arriving around 6:40 AM.",
        ),
    ],
)
def test_the_owner_can_tell_the_client(app, owner, route_planner, changes, expected_text):
    route_planner.default_minutes = 25

    owner.update_job(owner.create_job("10:00"), **changes, notifyClient=True)

    assert list_texts(app) == [expected_text]


def create_series(owner, **client_fields):
    client = owner.create_client(**client_fields)
    return owner.create_job("10:00", clientId=client["id"], repeat={"everyWeeks": 1, "jobCount": 3})


def edit_series(owner, job, scope="this_and_later", **changes):
    owner.update_job(job, **changes, scope=scope, notifyClient=True)


@pytest.mark.parametrize(
    ("changes", "expected_sentence"),
    [
        ({"start": format_instant("14:00")}, "Your later repeat bookings have moved too."),
        ({"status": "canceled"}, "Your later repeat bookings are canceled too."),
    ],
)
def test_one_text_says_that_later_repeats_change_too(app, owner, changes, expected_sentence):
    edit_series(owner, create_series(owner), **changes)

    [message] = deliver_messages(app, CLIENT_PHONE)

    assert expected_sentence in message.body


def test_an_email_says_that_later_repeats_change_too(app, owner):
    edit_series(owner, create_series(owner, phoneE164=None, email=CLIENT_EMAIL), status="canceled")

    [message] = deliver_messages(app, CLIENT_EMAIL)

    assert "Your later repeat bookings are canceled too." in message.html


def test_an_edit_of_one_repeat_does_not_mention_the_later_ones(app, owner):
    edit_series(owner, create_series(owner), scope="this", status="canceled")

    [message] = deliver_messages(app, CLIENT_PHONE)

    assert "later" not in message.body


def test_an_edit_of_a_series_from_a_past_job_names_the_next_one(app, owner, clock):
    job = create_series(owner)
    clock.set_time(parse_local_time("12:00"))

    edit_series(owner, job, status="canceled")

    [text] = list_texts(app)
    assert "Jun 14" in text


def test_the_client_is_told_only_on_request(app, owner):
    owner.update_job(owner.create_job("10:00"), start=format_instant("14:00"))

    assert list_texts(app) == []


def test_an_edit_that_keeps_the_start_is_not_reported(app, owner):
    owner.update_job(owner.create_job(), notes="Bring wax", notifyClient=True)

    assert list_texts(app) == []


@pytest.mark.parametrize("status", ["en_route", "canceled"])
def test_an_offline_edit_that_arrives_after_the_job_is_not_reported(app, owner, clock, status):
    job = owner.create_job("10:00")
    clock.set_time(parse_local_time("12:00"))

    owner.update_job(job, status=status, statusChangedAt=format_instant("09:30"), notifyClient=True)

    assert list_texts(app) == []


@pytest.mark.parametrize("reply", ["STOP", " stop. ", "Stop texting me", "opt out", "Baja"])
def test_a_stop_reply_diverts_messages_to_email(app, visitor, reply):
    visitor.reply_by_sms(reply, sender="12125550142")

    visitor.book(email=CLIENT_EMAIL)

    assert (len(list_texts(app, CLIENT_PHONE)), len(list_texts(app, CLIENT_EMAIL))) == (0, 1)


def test_another_reply_changes_nothing(app, visitor):
    visitor.reply_by_sms("Can you stop by at the end of the day?")

    visitor.book()

    assert len(list_texts(app)) == 1


def test_stop_applies_to_a_text_that_is_already_queued(app, visitor):
    visitor.book()

    visitor.reply_by_sms("STOP")

    assert list_texts(app) == []


def test_start_undoes_stop(app, visitor):
    visitor.reply_by_sms("STOP")
    visitor.reply_by_sms("start")

    visitor.book()

    assert len(list_texts(app)) == 1


def test_a_reply_needs_the_gateway_token(visitor):
    assert visitor.reply_by_sms("START", token="wrong").status_code == 401
