import numpy as np

from leadout.training.interval_alignment import PlannedInterval, align_intervals

# 10 min warm-up, then 2 x 5 min at 300 W with 3 min between them.
INTERVALS = [PlannedInterval(600, 300, 300), PlannedInterval(1080, 300, 300)]


def build_power(*segments):
    """Each segment is (duration_s, watts)."""
    return np.concatenate([np.full(duration_s, float(watts)) for duration_s, watts in segments])


def test_ride_as_planned_keeps_the_planned_starts():
    power = build_power((600, 140), (300, 300), (180, 140), (300, 300), (300, 140))

    assert align_intervals(power, INTERVALS) == [600, 1080]


def test_late_start_and_long_rest_are_followed():
    power = build_power((1500, 160), (300, 310), (500, 140), (300, 290), (900, 160))

    assert align_intervals(power, INTERVALS) == [1500, 2300]


def test_skipped_warm_up_is_followed():
    power = build_power((60, 140), (300, 300), (180, 140), (300, 300))

    assert align_intervals(power, INTERVALS) == [60, 540]


def test_steady_ride_keeps_the_planned_starts():
    assert align_intervals(build_power((2000, 180)), INTERVALS) == [600, 1080]


def test_interval_after_an_early_finish_starts_past_the_end():
    power = build_power((600, 140), (300, 300), (60, 140))

    assert align_intervals(power, INTERVALS)[1] >= len(power)


def test_interval_ridden_far_over_target_is_not_confused_with_the_warm_up():
    power = build_power((600, 200), (600, 290), (600, 125))

    assert align_intervals(power, [PlannedInterval(600, 600, target=225)]) == [600]
