import pytest

from leadout.rides import errors
from leadout.rides.files.reader import read_activity
from tests.support.ride_files import build_tcx, build_tcx_activity, summarize_file


def test_ride_continues_after_a_pause_of_days():
    content = build_tcx(build_tcx_activity([*range(60), *range(300_000, 300_060)]))

    assert summarize_file(content).duration_s == 120


def test_tcx_duration_ignores_the_lap_total():
    content = build_tcx(build_tcx_activity([*range(30), *range(870, 900)]))

    assert summarize_file(content).duration_s == 60


def test_tcx_without_points_takes_the_lap_total():
    assert summarize_file(build_tcx(build_tcx_activity([]))).duration_s == 900


def test_multisport_tcx_gives_only_its_cycling_leg():
    content = build_tcx(build_tcx_activity(sport="Running"), build_tcx_activity(range(60, 100)))

    assert summarize_file(content).duration_s == 40


def test_tcx_with_two_rides_is_refused():
    with pytest.raises(errors.MultipleRidesError):
        read_activity(build_tcx(build_tcx_activity(), build_tcx_activity()))


def test_transition_before_the_cycling_leg_is_not_part_of_the_ride():
    transition = build_tcx_activity().replace("Activity", "Transition")
    content = build_tcx(transition, build_tcx_activity(range(60, 100)))

    assert summarize_file(content).duration_s == 40
