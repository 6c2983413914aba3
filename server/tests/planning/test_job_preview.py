from tests.support.owner import build_address
from tests.support.stand_ins import MONDAY, format_instant


def check_job(owner, **fields):
    query = {
        "lat": 40.702,
        "lng": -73.75,
        "start": format_instant("10:00"),
        "end": format_instant("11:00"),
    }
    return owner.get("/schedule/check", params=query | fields).json()


def list_suggestions(owner, address):
    query = {"lat": address["lat"], "lng": address["lng"], "from": MONDAY, "durationMin": 60}
    return owner.get("/schedule/suggestions", params=query).json()["items"]


def test_check_lists_the_conflict_of_each_repeat(owner):
    jobs = [owner.create_job("10:00", day) for day in ("2027-06-14", "2027-06-28")]

    conflicts = check_job(owner, everyWeeks=1, jobCount=4)["conflicts"]

    assert [conflict["otherId"] for conflict in conflicts] == [job["id"] for job in jobs]


def test_edited_job_does_not_conflict_with_itself(owner):
    assert check_job(owner, jobId=owner.create_job("10:00")["id"])["conflicts"] == []


def test_check_of_this_and_later_lists_the_conflicts_of_later_repeats(owner):
    job = owner.create_job("14:00", repeat={"everyWeeks": 1, "jobCount": 3})
    other_job = owner.create_job("10:00", "2027-06-21")

    conflicts = check_job(owner, jobId=job["id"], scope="this_and_later")["conflicts"]

    assert [conflict["otherId"] for conflict in conflicts] == [other_job["id"]]


def test_check_returns_the_leave_by_time(owner, route_planner):
    route_planner.default_minutes = 25

    assert check_job(owner)["leaveBy"] == format_instant("09:30")


def test_suggestions_prefer_the_day_with_a_nearby_job(owner, route_planner):
    route_planner.default_minutes = 30
    route_planner.set_minutes(build_address(1), build_address(2), 2)
    owner.create_job("12:00", "2027-06-10")

    suggestions = list_suggestions(owner, build_address(2))

    assert [(item["start"], item["addedTravelMin"]) for item in suggestions] == [
        (format_instant("09:00"), 60),
        (format_instant("09:00", "2027-06-10"), 2),
        (format_instant("13:15", "2027-06-10"), 2),
    ]
