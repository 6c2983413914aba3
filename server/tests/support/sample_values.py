from tests.support.booking import CLIENT_PHONE, THURSDAY, Visitor, get_manage_path
from tests.support.owner import build_address, read_json
from tests.support.payments import create_paid_payment, create_payment, enable_payouts
from tests.support.stand_ins import format_instant

CONSTANT_VALUES = build_address(2) | {
    "X-Kannel-From": CLIENT_PHONE,
    "allowConflict": True,
    "allowDuplicate": True,
    "amountCents": 5000,
    "body": "STOP",
    "code": "123456",
    "date": THURSDAY,
    "destination": "sample@example.com",
    "durationMin": 60,
    "email": "sample@example.com",
    "end": format_instant("16:00", THURSDAY),
    "everyWeeks": 1,
    "file": b"Name\nPriya\n",
    "from": THURSDAY,
    "fromLat": 40.7,
    "fromLng": -73.7,
    "jobCount": 2,
    "logo_id": "unknown",
    "name": "Sample",
    "previousStart": format_instant("10:00", THURSDAY),
    "priceCents": 5000,
    "progress_id": "unknown",
    "query": "Alder Road",
    "start": format_instant("15:00", THURSDAY),
    "to": THURSDAY,
    "toLat": 40.8,
    "toLng": -73.8,
    "weekday": 1,
    "weekly.end": "17:00",
    "weekly.start": "09:00",
    "x": 0,
    "y": 0,
    "year": 2027,
    "zoom": 14,
}


def create_sample_values(app, owner, label):
    """Give `owner` a row of each kind, named `label`. Return valid request values by field name."""
    add_on = {"name": label, "priceCents": 100, "durationMin": 0}
    visitor = Visitor(app, owner, name=label, addOns=[add_on])
    service = visitor.service
    booking = visitor.book("12:00", THURSDAY, name=label)
    client = owner.create_client(name=label)
    job = owner.create_job("10:00", THURSDAY, clientId=client["id"], serviceId=service["id"])
    block = {"start": format_instant("07:00"), "end": format_instant("08:00"), "title": label}
    enable_payouts(owner)
    return CONSTANT_VALUES | {
        "addOnIds": service["addOns"][0]["id"],
        "block_id": read_json(owner.post("/time-blocks", json=block))["id"],
        "clientId": client["id"],
        "client_id": client["id"],
        "jobId": job["id"],
        "job_id": job["id"],
        "payment_id": create_paid_payment(owner, job)["id"],
        "payment_token": create_payment(owner)["url"].rpartition("/")[2],
        "progressId": "unknown",
        "serviceId": service["id"],
        "service_id": service["id"],
        "slug": visitor.slug,
        "token": get_manage_path(booking).removeprefix("/m/"),
    }
