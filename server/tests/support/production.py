"""What an owner and a visitor do on a production server, which has no /dev route."""

import re
from datetime import UTC, datetime, timedelta

from tests.support.booking import set_availability
from tests.support.extracts import get_point
from tests.support.owner import read_json

ADDRESS = {"text": "40 Alder Road", **get_point(0, 10)._asdict()}


def sign_in_by_email(server, destination):
    owner = server.create_client()
    read_json(owner.post("/auth/code", json={"destination": destination}))
    code = re.search(r"\d{6}", server.mailbox.list_texts(destination)[-1]).group()
    body = {"destination": destination, "code": code}
    owner.token = read_json(owner.post("/auth/verify", json=body))["token"]
    owner.headers["Authorization"] = f"Bearer {owner.token}"
    return owner


def complete_setup(owner):
    """Return the business's slug and the id of its 30-minute service."""
    profile = {"name": "Shine On", "ownerName": "Sam", "baseAddress": ADDRESS, "timezone": "UTC"}
    read_json(owner.patch("/business", json=profile))
    slug = read_json(owner.post("/business/setup/complete"))["slug"]
    set_availability(owner, maxAdvanceDays=365)
    service = {"name": "Wash", "durationMin": 30, "priceCents": 5000, "bufferMin": 0}
    return slug, read_json(owner.post("/services", json=service))["id"]


def get_future_day(day_count):
    """The production server has the system clock. The business is open on every weekday."""
    return str(datetime.now(UTC).date() + timedelta(days=day_count + 2))
