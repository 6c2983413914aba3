from sqlalchemy import func, select

from dev.fake_provider import get_fake_provider
from tests.support.owner import create_owner, read_json, sign_in
from tests.support.payments import create_payment, enable_payouts, read_refusal
from vanward.database import Base
from vanward.payments.provider import ChargeState


def count_rows_by_table(context, business_id):
    tables = [table for table in Base.metadata.sorted_tables if "business_id" in table.c]
    with context.session_factory() as session:
        counts = {
            table.name: session.scalar(
                select(func.count()).where(table.c.business_id == business_id)
            )
            for table in tables
        }
    return {name: count for name, count in counts.items() if count}


def test_deleting_the_account_ends_its_session(owner):
    assert owner.delete("/account").status_code == 204

    assert owner.get("/session").status_code == 401


def test_deleting_the_account_removes_all_rows_of_the_business(owner, context):
    job = owner.create_job()
    payment = {"jobId": job["id"], "amountCents": 18000, "tipCents": 0, "method": "cash"}
    read_json(owner.post("/payments", json=payment))

    owner.delete("/account")

    assert count_rows_by_table(context, owner.business_id) == {}


def test_deleting_the_account_keeps_other_businesses(app, owner):
    other_owner = create_owner(app)
    job = other_owner.create_job()

    owner.delete("/account")

    assert other_owner.get_job(job) == job


def test_deletion_accepts_an_idempotency_key(owner):
    assert owner.delete("/account", headers={"Idempotency-Key": "delete-1"}).status_code == 204


def test_signing_in_after_deletion_starts_a_new_business(app, owner):
    destination = read_json(owner.get("/session"))["destination"]
    owner.delete("/account")

    assert sign_in(app, destination).get_business()["setupState"] == "new"


def test_link_name_of_a_deleted_account_stays_taken(app, owner):
    owner.update_business(slug="printed-on-a-van")
    owner.delete("/account")

    response = create_owner(app).patch("/business", json={"slug": "printed-on-a-van"})

    assert response.json()["code"] == "slug_taken"


def test_booking_page_of_a_deleted_account_is_not_found(api, owner):
    slug = owner.get_business()["slug"]
    assert api.get(f"/b/{slug}").status_code == 200

    owner.delete("/account")

    assert api.get(f"/b/{slug}").status_code == 404


def test_deleting_the_account_cancels_its_pending_and_voided_charges(owner, context):
    enable_payouts(owner)
    job = owner.create_job()
    charges = [create_payment(owner, job, amountCents=cents) for cents in (18000, 16000)]

    owner.delete("/account")

    provider = get_fake_provider(context)
    states = [provider.get_status(charge["providerRef"]).state for charge in charges]
    assert states == [ChargeState.CANCELED, ChargeState.CANCELED]


def test_a_charge_that_cannot_be_canceled_keeps_the_account(owner, context):
    enable_payouts(owner)
    create_payment(owner)
    get_fake_provider(context).is_available = False

    assert read_refusal(owner.delete("/account")) == (503, "provider_unavailable")
    assert owner.get("/session").is_success
