from contextlib import contextmanager

from sqlalchemy import event, select
from sqlalchemy.exc import OperationalError

from dev.fake_provider import get_fake_provider
from dev.fake_tables import FakeCharge
from tests.support.owner import read_json
from vanward.sync.models import IdempotencyRecord

CLIENT_PHONE = "+12125550142"
CLIENT_EMAIL = "priya@example.com"


def enable_payouts(owner):
    read_json(owner.post("/dev/payouts/enable"))


def build_charge(job=None, **fields):
    job_fields = {"jobId": job["id"], "amountCents": job["totalCents"]} if job else {}
    return {"amountCents": 5000, "method": "qr"} | job_fields | fields


def create_payment(owner, job=None, **fields):
    return read_json(owner.post("/payments", json=build_charge(job, **fields)))


def get_payment(owner, payment):
    return read_json(owner.get(f"/payments/{payment['id']}"))


def confirm_payment(owner, payment, notify=True):
    read_json(owner.post(f"/dev/payments/{payment['id']}/confirm", params={"notify": notify}))
    return get_payment(owner, payment)


def create_paid_payment(owner, job=None, **fields):
    return confirm_payment(owner, create_payment(owner, job, **fields))


def post_action(owner, payment, action, headers=None, **body):
    return owner.post(f"/payments/{payment['id']}/{action}", json=body, headers=headers)


def refund_payment(owner, payment, amount_cents):
    return read_json(post_action(owner, payment, "refunds", amountCents=amount_cents))


def send_notice(api, payment):
    read_json(api.post("/provider/notices", json={"chargeRef": payment["providerRef"]}))


def list_earnings(owner, first_day, last_day=None):
    params = {"from": first_day, "to": last_day or first_day}
    return read_json(owner.get("/earnings", params=params))["items"]


def list_provider_charges(owner):
    provider = get_fake_provider(owner.app.state.context)
    account_id = owner.get_business()["payoutAccountId"]
    with provider.session_factory() as session:
        refs = session.scalars(select(FakeCharge.ref).filter_by(account_id=account_id)).all()
    return [provider.get_status(ref) for ref in refs]


def read_refusal(response):
    return response.status_code, response.json()["code"]


@contextmanager
def fail_idempotent_commits():
    """Fail each request that has an Idempotency-Key at its commit, after all its other work."""

    def raise_error(*_):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(IdempotencyRecord, "before_insert", raise_error)
    try:
        yield
    finally:
        event.remove(IdempotencyRecord, "before_insert", raise_error)
