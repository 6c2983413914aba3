import pytest
from sqlalchemy import select

from tests.support.owner import read_code, sign_in
from vanward.auth.cleanup import delete_expired_credentials
from vanward.auth.models import SignInCode
from vanward.messaging.gateways import DeliveryError
from vanward.messaging.models import Channel

PHONE = "+12125550199"


@pytest.fixture
def code(app, api):
    api.post("/auth/code", json={"destination": PHONE})
    return read_code(app, PHONE)


def verify_code(api, code):
    return api.post("/auth/verify", json={"destination": PHONE, "code": code})


def get_incorrect_code(code):
    return "111111" if code == "000000" else "000000"


def test_correct_code_signs_in_a_new_user(api, code):
    token = verify_code(api, code).json()["token"]

    business = api.get("/business", headers={"Authorization": f"Bearer {token}"}).json()

    assert business["setupState"] == "new"


def test_code_may_be_pasted_with_spaces(api, code):
    assert verify_code(api, f" {code[:3]} {code[3:]} ").status_code == 200


def test_code_works_once(api, code):
    verify_code(api, code)

    assert verify_code(api, code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(api, clock, code):
    clock.advance(minutes=10)

    assert verify_code(api, code).json()["code"] == "code_expired"


def test_incorrect_attempts_are_committed_although_the_request_fails(api, code):
    responses = [verify_code(api, get_incorrect_code(code)).json() for _ in range(5)]

    assert [response["params"]["attemptsLeft"] for response in responses] == [4, 3, 2, 1, 0]
    assert verify_code(api, code).json()["code"] == "code_attempts_exceeded"


def test_code_is_not_stored_in_plain_text(context, code):
    with context.session_factory() as session:
        assert code not in session.scalars(select(SignInCode.code_hash)).one()


@pytest.mark.parametrize(("seconds", "expected_status"), [(29, 429), (30, 200)])
def test_code_can_be_resent_after_thirty_seconds(api, clock, code, seconds, expected_status):
    clock.advance(seconds=seconds)

    assert api.post("/auth/code", json={"destination": PHONE}).status_code == expected_status


def test_failed_delivery_keeps_the_previous_code(api, clock, fakes, code):
    clock.advance(minutes=1)
    fakes.message_log.errors_by_channel[Channel.SMS] = DeliveryError("timeout")

    response = api.post("/auth/code", json={"destination": PHONE})

    assert response.json()["code"] == "code_delivery_failed"
    assert verify_code(api, code).status_code == 200


def test_national_number_belongs_to_the_given_country(api):
    response = api.post("/auth/code", json={"destination": "(212) 555-0199", "country": "US"})

    assert response.json()["destination"] == PHONE


def test_returning_user_gets_the_same_business(app):
    assert sign_in(app, PHONE).get_business()["id"] == sign_in(app, PHONE).get_business()["id"]


def test_cleanup_deletes_expired_codes(context, clock, code):
    clock.advance(minutes=10)

    delete_expired_credentials(context)

    with context.session_factory() as session:
        assert session.get(SignInCode, PHONE) is None
