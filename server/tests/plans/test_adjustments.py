import pytest

from tests.support.plans import (
    MONDAY,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    apply_change,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_changes,
    list_workouts,
    ride_workout,
    upload_power,
)
from tests.support.responses import list_items

EXHAUSTING_POWER_W = [240] * 4 * 3600


@pytest.fixture
def start_on_tuesday(clock):
    def start_on_tuesday(rider):
        create_plan(rider)
        clock.advance_time(days=1)
        return get_workout_on(rider, TUESDAY)

    return start_on_tuesday


def sum_durations(workouts):
    return sum(workout["durationS"] for workout in workouts)


def test_riding_well_over_the_plan_eases_a_premium_week(premium_rider, start_on_tuesday):
    ride_workout(premium_rider, start_on_tuesday(premium_rider), power_scale=1.15)

    [change] = list_changes(premium_rider, "auto_ease")

    assert (change["origin"], change["state"]) == ("auto", "applied")
    assert get_workout_on(premium_rider, SUNDAY)["type"] == "recovery"


def test_unseen_notice_expires_after_its_last_workout(premium_rider, start_on_tuesday, clock):
    ride_workout(premium_rider, start_on_tuesday(premium_rider), power_scale=1.15)
    for day_index in range(WEDNESDAY, SUNDAY + 1):
        clock.advance_time(days=1)
        for workout in list_workouts(premium_rider, day_index, day_index):
            ride_workout(premium_rider, workout)
    assert get_overview(premium_rider)["pendingChange"]["kind"] == "auto_ease"

    clock.advance_time(days=1)

    assert get_overview(premium_rider)["pendingChange"] is None


def test_free_week_is_not_eased(rider, start_on_tuesday):
    ride_workout(rider, start_on_tuesday(rider), power_scale=1.15)

    assert get_overview(rider)["pendingChange"] is None


def test_auto_ease_fires_once_a_week(premium_rider, start_on_tuesday, clock):
    ride_workout(premium_rider, start_on_tuesday(premium_rider), power_scale=1.15)
    clock.advance_time(days=1)

    upload_power(premium_rider, format_day(WEDNESDAY), EXHAUSTING_POWER_W)

    assert len(list_changes(premium_rider, "auto_ease")) == 1


def test_deleting_the_ride_undoes_its_auto_ease(premium_rider, start_on_tuesday):
    workout = start_on_tuesday(premium_rider)
    workouts = list_workouts(premium_rider)
    ride = ride_workout(premium_rider, workout, power_scale=1.15)

    premium_rider.delete(f"/rides/{ride['id']}")

    assert list_workouts(premium_rider) == workouts


def test_riding_as_prescribed_for_five_weeks_changes_nothing(premium_rider, clock):
    create_plan(premium_rider, goal_day_index=83)

    for day_index in range(35):
        for workout in list_workouts(premium_rider, day_index, day_index):
            ride_workout(premium_rider, workout)
        clock.advance_time(days=1)

    assert [each["kind"] for each in list_items(premium_rider, "/plan-changes")] == ["create_plan"]


@pytest.mark.parametrize(("tier", "expected_state"), [("free", "proposed"), ("premium", "applied")])
def test_failed_workout_steps_its_type_back(create_rider, start_on_tuesday, tier, expected_state):
    rider = create_rider(tier=tier)
    workout = start_on_tuesday(rider)

    ride_workout(rider, workout, power_scale=0.87)

    [change] = list_changes(rider, "progression", state=expected_state)
    item = change["diff"]["items"][0]
    assert item["before"]["type"] == workout["type"]
    assert item["after"]["plannedLoad"] < item["before"]["plannedLoad"]


def test_corrected_rating_reverses_its_progression_change(premium_rider, clock):
    create_plan(premium_rider)
    clock.advance_time(days=8)
    ride = ride_workout(premium_rider, get_workout_on(premium_rider, 8))
    workouts = list_workouts(premium_rider)
    premium_rider.patch(f"/rides/{ride['id']}", json={"rpe": 10})
    assert list_workouts(premium_rider) != workouts

    premium_rider.patch(f"/rides/{ride['id']}", json={"rpe": 6})

    assert list_workouts(premium_rider) == workouts


@pytest.fixture
def race_week(rider, clock):
    """The rest of race week as planned, before a ride on Monday takes Form below -10."""
    create_plan(rider, goal_day_index=SUNDAY)
    workouts = list_workouts(rider, TUESDAY, SATURDAY)
    upload_power(rider, format_day(MONDAY), EXHAUSTING_POWER_W)
    clock.advance_time(days=1)
    return workouts


def test_low_form_cuts_race_week_by_30_percent(rider, race_week):
    duration_s = sum_durations(list_workouts(rider, TUESDAY, SATURDAY))

    assert duration_s / sum_durations(race_week) == pytest.approx(0.7, abs=0.05)


@pytest.mark.usefixtures("race_week")
def test_race_week_is_cut_once(rider, clock):
    workouts = list_workouts(rider, THURSDAY, SATURDAY)

    clock.advance_time(days=1)

    assert list_workouts(rider, THURSDAY, SATURDAY) == workouts


def test_repair_proposed_on_the_day_of_the_race_week_cut_applies(rider, clock):
    create_plan(rider, goal_day_index=WEDNESDAY + 7)
    clock.advance_time(days=1)
    upload_power(rider, format_day(MONDAY), EXHAUSTING_POWER_W)
    clock.advance_time(days=1)

    [repair] = list_changes(rider, "repair", state="proposed")

    assert apply_change(rider, repair)["state"] == "applied"
