"""Checks listed slots through the API, against rules that are restated here independently."""

from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.booking import Visitor, build_weekly_hours, set_availability
from tests.support.owner import build_address, read_json

# Days on which clocks change, by an hour, by 30 minutes or at midnight, and an ordinary day.
ZONE_DAYS = [
    ("America/New_York", date(2028, 3, 12)),
    ("America/New_York", date(2027, 11, 7)),
    ("America/Santiago", date(2027, 9, 5)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    ("Europe/Berlin", date(2027, 10, 31)),
    ("Asia/Kathmandu", date(2027, 7, 7)),
]
MINUTE = timedelta(minutes=1)
NEW_ADDRESS = build_address(9)


def test_every_listed_slot_can_be_booked_without_a_conflict(app, owner, route_planner):
    client_id = owner.create_client()["id"]
    visitor = Visitor(app, owner)
    booked_slot_counts = []

    @settings(max_examples=12)
    @given(
        zone_day=st.sampled_from(ZONE_DAYS),
        hours=st.sampled_from([("00:00", "06:00"), ("00:45", "05:10"), ("19:00", "24:00")]),
        duration_min=st.integers(30, 150),
        buffer_min=st.integers(0, 30),
        travel_min=st.integers(0, 40),
        job_offset_min=st.integers(-90, 300),
    )
    def check_slots(zone_day, hours, duration_min, buffer_min, travel_min, job_offset_min):
        zone, day = ZoneInfo(zone_day[0]), zone_day[1]
        opens_at = datetime.combine(day, time.fromisoformat(hours[0]), zone)
        route_planner.default_minutes = travel_min
        owner.update_business(timezone=zone.key)
        weekly = build_weekly_hours(*hours)
        set_availability(owner, weekly=weekly, slotIntervalMin=60, maxAdvanceDays=365)
        service_fields = {"durationMin": duration_min, "bufferMin": buffer_min}
        read_json(owner.patch(f"/services/{visitor.service['id']}", json=service_fields))
        job = owner.create_job(
            clientId=client_id,
            serviceId=visitor.service["id"],
            start=(opens_at + job_offset_min * MINUTE).isoformat(),
        )

        slots = visitor.list_slots(day.isoformat(), NEW_ADDRESS)
        for slot in slots:
            booking = visitor.book(start=slot["start"], address=NEW_ADDRESS)
            for earlier, later in pairwise(sorted([job, booking], key=lambda row: row["start"])):
                gap = datetime.fromisoformat(later["start"]) - datetime.fromisoformat(
                    earlier["end"]
                )
                assert gap >= (buffer_min + travel_min) * MINUTE
            assert datetime.fromisoformat(slot["start"]).astimezone(zone).date() == day
            read_json(owner.delete(f"/jobs/{booking['id']}"))
        read_json(owner.delete(f"/jobs/{job['id']}"))
        booked_slot_counts.append(len(slots))

    check_slots()

    assert sum(booked_slot_counts) > len(booked_slot_counts)
