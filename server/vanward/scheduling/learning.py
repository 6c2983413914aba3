"""The factor by which an owner's real drives differ from the router's."""

from collections.abc import Iterable
from statistics import median
from typing import NamedTuple

# Parking and unloading dominate shorter drives.
MIN_ROUTED_SECONDS = 5 * 60
# A ratio outside this range means a forgotten or early tap, not traffic.
PLAUSIBLE_RATIO_RANGE = (0.5, 2.5)
MIN_SAMPLE_COUNT = 5
FACTOR_RANGE = (0.8, 1.6)
# Steps of 5% keep a single drive from changing every leave-by time.
STEPS_PER_UNIT = 20


class DriveSample(NamedTuple):
    routed_seconds: float
    # From "On my way" to "Start".
    actual_seconds: float


def calculate_travel_factor(samples: Iterable[DriveSample]) -> float:
    ratios = [
        sample.actual_seconds / sample.routed_seconds
        for sample in samples
        if sample.routed_seconds >= MIN_ROUTED_SECONDS
    ]
    min_ratio, max_ratio = PLAUSIBLE_RATIO_RANGE
    plausible_ratios = [ratio for ratio in ratios if min_ratio <= ratio <= max_ratio]
    if len(plausible_ratios) < MIN_SAMPLE_COUNT:
        return 1.0
    min_factor, max_factor = FACTOR_RANGE
    factor = round(median(plausible_ratios) * STEPS_PER_UNIT) / STEPS_PER_UNIT
    return min(max(factor, min_factor), max_factor)
