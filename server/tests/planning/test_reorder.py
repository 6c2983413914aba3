from itertools import combinations

import pytest

from tests.support.owner import build_address, deliver_messages
from tests.support.stand_ins import MONDAY, format_instant, parse_local_time


@pytest.fixture
def jobs(owner, route_planner):
    """Jobs at 20, 10 and 30 minutes along one road from the base, in that order."""
    for first, second in combinations(range(4), 2):
        route_planner.set_minutes(
            build_address(first), build_address(second), 10 * (second - first)
        )
    return [
        owner.create_job(time, address=build_address(number))
        for time, number in [("09:00", 2), ("11:00", 1), ("13:00", 3)]
    ]


def get_proposal(owner):
    return owner.get("/schedule/reorder", params={"date": MONDAY}).json()


def list_starts(owner, jobs):
    return [owner.get_job(job)["start"] for job in jobs]


def test_proposal_states_the_minutes_saved(owner, jobs):
    assert get_proposal(owner)["savedMin"] == 20


def test_applied_proposal_leaves_nothing_to_save(owner, jobs):
    owner.post("/schedule/reorder", json={"moves": get_proposal(owner)["moves"]})

    assert get_proposal(owner)["moves"] == []


@pytest.mark.parametrize("patch", [{"isPinned": True}, {"status": "in_progress"}])
def test_pinned_or_started_job_is_not_moved(owner, jobs, patch):
    owner.update_job(jobs[0], **patch)

    moved_ids = {move["jobId"] for move in get_proposal(owner)["moves"]}

    assert moved_ids
    assert jobs[0]["id"] not in moved_ids


def test_outdated_proposal_moves_no_job(owner, jobs):
    moves = get_proposal(owner)["moves"]
    owner.update_job({"id": moves[-1]["jobId"]}, start=format_instant("15:30"))
    starts = list_starts(owner, jobs)

    response = owner.post("/schedule/reorder", json={"moves": moves})

    assert response.json()["code"] == "schedule_changed"
    assert list_starts(owner, jobs) == starts


def test_each_moved_client_can_be_told(app, owner, jobs):
    moves = get_proposal(owner)["moves"]

    owner.post("/schedule/reorder", json={"moves": moves, "notifyClients": True})

    assert len(deliver_messages(app, "+12125550142")) == len(moves)


def test_empty_day_has_no_proposal(owner):
    assert get_proposal(owner) == {"savedMin": 0, "jobIds": [], "moves": []}


def test_proposal_whose_time_has_passed_is_refused(owner, jobs, clock):
    job = jobs[2]
    move = {"jobId": job["id"], "previousStart": job["start"], "start": format_instant("07:00")}
    clock.set_time(parse_local_time("07:30"))

    response = owner.post("/schedule/reorder", json={"moves": [move]})

    assert response.json()["code"] == "schedule_changed"
