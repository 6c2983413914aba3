import itertools
import re

from fastapi.testclient import TestClient

from tests.support.stand_ins import MONDAY, format_instant
from vanward.businesses.models import Business
from vanward.messaging.delivery import deliver_due_messages
from vanward.messaging.models import Channel

account_numbers = itertools.count(1)


def build_address(number):
    return {"text": f"{number} Alder Road", "lat": 40.7 + number / 1000, "lng": -73.75}


BASE_ADDRESS = build_address(0)


def read_json(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def read_code(app, destination):
    message = app.state.fakes.message_log.list_messages(destination)[-1]
    return re.search(r"\d{6}", message.body).group()


def deliver_messages(app, to=None):
    """Run the outbox, and return every message sent so far to `to`."""
    for channel in Channel:
        deliver_due_messages(app.state.context, channel)
    return app.state.fakes.message_log.list_messages(to)


class OwnerClient(TestClient):
    """An authenticated HTTP client with factories that go through the API."""

    def get_business(self):
        return read_json(self.get("/business"))

    def update_business(self, **fields):
        return read_json(self.patch("/business", json=fields))

    def set_plan(self, plan):
        read_json(self.put("/dev/plan", json={"plan": plan}))

    def create_service(self, **fields):
        defaults = {"name": "Full detail", "durationMin": 60, "priceCents": 18000, "bufferMin": 0}
        return read_json(self.post("/services", json=defaults | fields))

    def create_client(self, **fields):
        defaults = {"name": "Priya Nair", "phoneE164": "+12125550142", "address": build_address(1)}
        body = defaults | {"allowDuplicate": True} | fields
        return read_json(self.post("/clients", json=body))

    def build_job(self, time="10:00", day=MONDAY, **fields):
        """Return a JobCreate body, creating a client and a service unless their ids are given."""
        return {
            "clientId": fields.get("clientId") or self.create_client()["id"],
            "serviceId": fields.get("serviceId") or self.create_service()["id"],
            "address": build_address(1),
            "start": format_instant(time, day),
        } | fields

    def create_job(self, time="10:00", day=MONDAY, **fields):
        return read_json(self.post("/jobs", json=self.build_job(time, day, **fields)))

    def get_job(self, job):
        return read_json(self.get(f"/jobs/{job['id']}"))

    def update_job(self, job, **fields):
        return read_json(self.patch(f"/jobs/{job['id']}", json=fields))


def sign_in(app, destination=None):
    destination = destination or f"owner{next(account_numbers)}@example.com"
    client = OwnerClient(app)
    read_json(client.post("/auth/code", json={"destination": destination}))
    body = {"destination": destination, "code": read_code(app, destination)}
    client.token = read_json(client.post("/auth/verify", json=body))["token"]
    client.headers["Authorization"] = f"Bearer {client.token}"
    return client


def create_owner(app, plan="pro", country="US", **business_fields):
    owner = sign_in(app)
    defaults = {
        "name": "Shine On Detailing",
        "ownerName": "Sam Rivera",
        "baseAddress": BASE_ADDRESS,
        "timezone": "America/New_York",
        "currency": "USD",
    }
    owner.business_id = owner.update_business(**defaults | business_fields)["id"]
    read_json(owner.post("/business/setup/complete"))
    owner.set_plan(plan)
    # The server reads the country from the imported region, which these addresses are outside.
    with app.state.context.session_factory.begin() as session:
        session.get_one(Business, owner.business_id).country = country
    return owner
