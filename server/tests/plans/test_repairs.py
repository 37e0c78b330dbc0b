from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from leadout.core.context import open_context
from leadout.plans.models import Workout
from leadout.workflows import close_day
from tests.support.plans import (
    MONDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    apply_change,
    build_availability,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_changes,
    list_workouts,
    post_decision,
    reload_workout,
    ride_workout,
    undo_change,
)
from tests.support.responses import read_json


@pytest.fixture
def miss_tuesday(clock):
    def miss_tuesday(rider):
        create_plan(rider)
        workout = get_workout_on(rider, TUESDAY)
        clock.advance_time(days=2)
        return workout

    return miss_tuesday


def count_missed_workouts(services):
    """Read the table, because any plan route would detect missed workouts itself."""
    with open_context(services) as context:
        return context.session.scalar(select(func.count()).where(Workout.status == "missed"))


def test_opening_plan_after_a_missed_workout_proposes_a_repair(rider, miss_tuesday):
    workout = miss_tuesday(rider)

    repair = get_overview(rider)["pendingChange"]

    assert (repair["origin"], repair["state"]) == ("repair", "proposed")
    assert reload_workout(rider, workout)["status"] == "missed"


def test_applying_the_repair_moves_the_missed_workout(rider, miss_tuesday):
    workout = miss_tuesday(rider)

    repair = apply_change(rider, get_overview(rider)["pendingChange"])

    assert repair["state"] == "applied"
    assert reload_workout(rider, workout)["date"] > workout["date"]


def test_applying_the_repair_moves_a_missed_sunday_into_the_next_week(rider, clock):
    clock.advance_time(days=SUNDAY)
    create_plan(rider)
    workout = get_workout_on(rider, SUNDAY)
    clock.advance_time(days=1)

    apply_change(rider, get_overview(rider)["pendingChange"])

    assert reload_workout(rider, workout)["date"] > workout["date"]


def test_travelling_west_restores_a_workout_whose_day_is_not_over(rider, clock):
    create_plan(rider)
    clock.advance_time(days=1, hours=16)
    get_overview(rider)

    rider.put("/me", json={"timeZone": "America/Los_Angeles"})

    assert get_overview(rider)["pendingChange"] is None
    assert get_workout_on(rider, TUESDAY)["status"] == "planned"


def test_travelling_west_skips_a_workout_whose_day_has_lost_the_time(rider, clock):
    create_plan(rider)
    workout = get_workout_on(rider, TUESDAY)
    clock.advance_time(days=2)
    get_overview(rider)
    rider.put("/me", json={"availability": build_availability(30, TUESDAY)})

    rider.put("/me", json={"timeZone": "Pacific/Honolulu"})

    assert reload_workout(rider, workout)["status"] == "skipped"


def test_race_day_withdraws_the_repair_of_its_taper(rider, clock):
    create_plan(rider, goal_day_index=THURSDAY)
    clock.advance_time(days=2)
    assert get_overview(rider)["pendingChange"]["origin"] == "repair"

    clock.advance_time(days=1)

    assert list_changes(rider, "repair", state="proposed") == []


def test_declined_repair_is_not_proposed_again(rider, miss_tuesday, clock):
    miss_tuesday(rider)
    post_decision(rider, get_overview(rider)["pendingChange"], "decline")

    clock.advance_time(days=1)

    assert get_overview(rider)["pendingChange"] is None


def test_premium_repair_is_a_notice_of_an_applied_change(premium_rider, miss_tuesday):
    workout = miss_tuesday(premium_rider)

    assert get_overview(premium_rider)["pendingChange"]["state"] == "applied"
    assert reload_workout(premium_rider, workout)["status"] == "moved"


def test_acknowledging_a_notice_also_clears_earlier_ones(
    premium_rider, miss_tuesday, clock, run_periodic_jobs
):
    miss_tuesday(premium_rider)
    run_periodic_jobs()
    clock.advance_time(days=2)

    post_decision(premium_rider, get_overview(premium_rider)["pendingChange"], "acknowledge")

    assert get_overview(premium_rider)["pendingChange"] is None


def test_undone_repair_leaves_the_workout_missed(premium_rider, miss_tuesday):
    workout = miss_tuesday(premium_rider)

    undo_change(premium_rider, get_overview(premium_rider)["pendingChange"])

    assert reload_workout(premium_rider, workout) == workout | {"status": "missed"}


def test_several_missed_days_give_one_repair(rider, miss_tuesday, clock, run_periodic_jobs):
    miss_tuesday(rider)
    run_periodic_jobs()

    clock.advance_time(days=2)

    [repair] = list_changes(rider, "repair", state="proposed")
    assert repair["cause"] == "Missed 2 workouts"


def test_external_plan_stops_repairs(create_rider, miss_tuesday):
    rider = create_rider(externalPlan=True)

    miss_tuesday(rider)

    assert list_changes(rider, "repair") == []


def test_turning_external_plan_on_withdraws_a_proposed_repair(rider, miss_tuesday):
    miss_tuesday(rider)
    get_overview(rider)

    rider.put("/me", json={"externalPlan": True})

    assert get_overview(rider)["pendingChange"] is None


def test_reporting_illness_withdraws_a_proposed_repair(rider, miss_tuesday):
    miss_tuesday(rider)
    illness = {"startDate": format_day(TUESDAY), "endDate": format_day(SUNDAY), "reason": "ill"}

    apply_change(rider, read_json(rider.post("/unavailable-periods", json=illness)))

    assert get_overview(rider)["pendingChange"] is None


def test_late_upload_withdraws_the_proposed_repair(rider, miss_tuesday):
    workout = miss_tuesday(rider)
    get_overview(rider)

    ride_workout(rider, workout)

    assert reload_workout(rider, workout)["status"] == "done"
    assert [change["state"] for change in list_changes(rider, "repair")] == ["superseded"]


def test_late_upload_undoes_the_applied_repair(premium_rider, clock, run_periodic_jobs):
    create_plan(premium_rider)
    workout, *rest_of_week = list_workouts(premium_rider, MONDAY, SUNDAY)
    clock.advance_time(days=2)
    run_periodic_jobs()

    ride = ride_workout(premium_rider, workout)

    done = workout | {"status": "done", "rideId": ride["id"]}
    assert list_workouts(premium_rider, MONDAY, SUNDAY) == [done, *rest_of_week]


def test_week_of_late_uploads_completes_every_repaired_workout(
    premium_rider, clock, run_periodic_jobs
):
    create_plan(premium_rider)
    workouts = list_workouts(premium_rider, MONDAY, SUNDAY)
    for _ in range(7):
        clock.advance_time(days=1)
        run_periodic_jobs()

    for workout in workouts:
        ride_workout(premium_rider, workout)

    week = list_workouts(premium_rider, MONDAY, SUNDAY)
    assert [(each["id"], each["status"]) for each in week] == [
        (each["id"], "done") for each in workouts
    ]


@pytest.mark.parametrize(("hour", "expected_count"), [(6, 0), (7, 1)])
def test_job_closes_the_day_at_local_midnight(
    create_rider, clock, run_periodic_jobs, services, hour, expected_count
):
    create_plan(create_rider(timeZone="America/Los_Angeles"))
    clock.set_time(datetime(2027, 4, 14, hour, tzinfo=UTC))

    run_periodic_jobs()

    assert count_missed_workouts(services) == expected_count


def test_job_follows_a_new_time_zone(rider, clock, run_periodic_jobs, services):
    create_plan(rider)
    clock.advance_time(days=1)
    run_periodic_jobs()
    rider.put("/me", json={"timeZone": "Pacific/Auckland"})
    run_periodic_jobs()

    clock.advance_time(hours=3)
    run_periodic_jobs()

    assert count_missed_workouts(services) == 1


def test_job_continues_past_one_batch(
    create_rider, clock, run_periodic_jobs, services, monkeypatch
):
    monkeypatch.setattr(close_day, "BATCH_SIZE", 2)
    for _ in range(5):
        create_plan(create_rider())
    clock.advance_time(days=2)

    run_periodic_jobs()

    assert count_missed_workouts(services) == 5


def test_cause_of_a_missed_threshold_test_names_it_as_a_test(create_rider, miss_tuesday):
    rider = create_rider(ftpW=None, thrHr=None)

    miss_tuesday(rider)

    assert get_overview(rider)["pendingChange"]["cause"] == "Missed Tuesday’s test"
