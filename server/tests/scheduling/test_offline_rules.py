import json
from datetime import datetime
from pathlib import Path

import pytest

from tests.support.stand_ins import StraightLinePlanner, parse_local_time
from vanward.geo.travel import Point
from vanward.scheduling.rules import calculate_late_by_min, calculate_leave_by, overlaps_block
from vanward.scheduling.travel_times import TravelTimes

CASES = json.loads(Path(__file__).with_name("offline_rules.json").read_text())


def parametrize_cases(rule_name):
    return pytest.mark.parametrize("case", CASES[rule_name], ids=lambda case: case["name"])


@parametrize_cases("lateBy")
def test_lateness_matches_the_shared_case(case):
    late_by_min = calculate_late_by_min(
        datetime.fromisoformat(case["previousEnd"]),
        case["bufferMin"],
        case["travelMin"],
        datetime.fromisoformat(case["start"]),
    )

    assert late_by_min == case["expectedMin"]


@parametrize_cases("blockedTime")
def test_overlap_with_blocked_time_matches_the_shared_case(case):
    is_overlapping = overlaps_block(
        datetime.fromisoformat(case["start"]),
        datetime.fromisoformat(case["end"]),
        case["travelMin"],
        datetime.fromisoformat(case["blockStart"]),
        datetime.fromisoformat(case["blockEnd"]),
    )

    assert is_overlapping == case["expected"]


@parametrize_cases("leaveBy")
def test_leave_by_matches_the_shared_case(case):
    leave_by = calculate_leave_by(datetime.fromisoformat(case["start"]), case["travelMin"])

    assert leave_by == datetime.fromisoformat(case["expected"])


@parametrize_cases("estimatedTravel")
def test_estimate_matches_the_shared_case(case):
    travel = TravelTimes(StraightLinePlanner(), travel_factor=1.5)

    minutes = travel.get_minutes(
        Point(**case["origin"]), Point(**case["destination"]), parse_local_time("10:00")
    )

    assert minutes == case["expectedMin"]
