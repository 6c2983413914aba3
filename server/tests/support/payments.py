from tests.support.owner import read_json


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


def list_earnings(owner, first_day, last_day=None):
    params = {"from": first_day, "to": last_day or first_day}
    return read_json(owner.get("/earnings", params=params))["items"]


def read_refusal(response):
    return response.status_code, response.json()["code"]
