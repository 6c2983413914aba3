from hypothesis import given
from hypothesis import strategies as st

from vanward.scheduling.learning import DriveSample, calculate_travel_factor

SLOW_DRIVE = DriveSample(routed_seconds=1000, actual_seconds=1200)


def test_fewer_than_five_drives_change_nothing():
    assert calculate_travel_factor([SLOW_DRIVE] * 4) == 1


def test_forgotten_and_early_taps_are_ignored():
    forgotten_taps = [DriveSample(1000, 7200)] * 10 + [DriveSample(1000, 5)] * 3

    assert calculate_travel_factor([SLOW_DRIVE] * 5 + forgotten_taps) == 1.2


def test_very_short_drives_are_ignored():
    assert calculate_travel_factor([DriveSample(60, 140)] * 10) == 1


@given(st.lists(st.builds(DriveSample, st.integers(0, 7200), st.integers(-100, 20_000))))
def test_factor_is_bounded(samples):
    assert 0.8 <= calculate_travel_factor(samples) <= 1.6
