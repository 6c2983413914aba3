from datetime import datetime
from urllib.parse import urlsplit

from fastapi.testclient import TestClient

from tests.support.owner import build_address, read_json
from tests.support.stand_ins import MONDAY, NEW_YORK, format_instant

CLIENT_PHONE = "+12125550142"
CLIENT_EMAIL = "priya@example.com"
THURSDAY = "2027-06-10"


def build_weekly_hours(start="09:00", end="17:00"):
    return [{"weekday": weekday, "start": start, "end": end} for weekday in range(7)]


def set_availability(owner, **fields):
    defaults = {"weekly": build_weekly_hours(), "minNoticeMin": 0}
    read_json(owner.put("/availability", json=defaults | fields))


def list_half_hours(first, last):
    times = [f"{hour:02}:{minute}" for hour in range(24) for minute in ("00", "30")]
    return [time for time in times if first <= time <= last]


def get_manage_path(booking):
    return urlsplit(booking["manageUrl"]).path


def get_booking_path(booking):
    return get_manage_path(booking).replace("/m/", "/public/bookings/")


class Visitor(TestClient):
    """A client on the booking page of a business that is open daily with one service."""

    def __init__(self, app, owner, **service_fields):
        super().__init__(app)
        set_availability(owner)
        self.slug = owner.get_business()["slug"]
        self.service = owner.create_service(**service_fields)

    def request_slots(self, day=MONDAY, address=None, **params):
        defaults = {"serviceId": self.service["id"], "from": day, "to": day}
        point = {"lat": address["lat"], "lng": address["lng"]} if address else {}
        return self.get(f"/public/{self.slug}/slots", params=defaults | point | params)

    def list_slots(self, day=MONDAY, address=None, **params):
        return read_json(self.request_slots(day, address, **params))["items"]

    def list_times(self, day=MONDAY, address=None, zone=NEW_YORK, **params):
        slots = self.list_slots(day, address, **params)
        return [f"{datetime.fromisoformat(slot['start']).astimezone(zone):%H:%M}" for slot in slots]

    def build_booking(self, time="10:00", day=MONDAY, **fields):
        return {
            "serviceId": self.service["id"],
            "start": format_instant(time, day),
            "name": "Priya Nair",
            "phone": CLIENT_PHONE,
            "address": build_address(1),
        } | fields

    def submit_booking(self, time="10:00", day=MONDAY, headers=None, **fields):
        body = self.build_booking(time, day, **fields)
        return self.post(f"/public/{self.slug}/bookings", json=body, headers=headers)

    def book(self, time="10:00", day=MONDAY, **fields):
        return read_json(self.submit_booking(time, day, **fields))

    def reply_by_sms(self, text, sender=CLIENT_PHONE, token="dev"):
        headers = {"X-Kannel-From": sender, "Content-Type": "text/plain"}
        return self.post("/sms/replies", content=text, headers=headers, auth=("kannel", token))
