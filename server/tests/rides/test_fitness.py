from datetime import UTC, datetime, timedelta

import pytest
from pytest import approx

from tests.support.rides import post_ride

TODAY_AT_SIX = datetime(2027, 4, 12, 6, tzinfo=UTC)


def get_history(rider):
    return rider.get("/fitness").json()["history"]


def post_rides(rider, days_ago, power=250):
    return [post_ride(rider, TODAY_AT_SIX - timedelta(days=days), power=power) for days in days_ago]


@pytest.mark.parametrize(("tier", "day_counts"), [("free", (7, 30)), ("premium", (365, 90))])
def test_tier_sets_the_history_and_forecast_windows(create_rider, tier, day_counts):
    fitness = create_rider(tier=tier).get("/fitness").json()

    assert (len(fitness["history"]), len(fitness["forecast"])) == day_counts


def test_history_ends_on_the_local_today_and_the_forecast_follows(create_rider):
    fitness = create_rider(timeZone="Pacific/Honolulu").get("/fitness").json()

    assert fitness["history"][-1]["date"] == "2027-04-11"
    assert fitness["forecast"][0]["date"] == "2027-04-12"


def test_seven_days_of_load_100_give_the_reference_values(create_rider):
    rider = create_rider(recentWeeklyHours=0)
    post_rides(rider, days_ago=range(7))

    today = get_history(rider)[-1]

    assert (today["fitness"], today["fatigue"]) == approx((15.35, 63.21), abs=0.01)


def test_form_uses_the_previous_days_values(create_rider):
    rider = create_rider(recentWeeklyHours=0)
    post_rides(rider, days_ago=[3, 0])

    *_, yesterday, today = get_history(rider)

    assert today["form"] == approx(yesterday["fitness"] - yesterday["fatigue"], abs=0.01)


def test_deleting_a_ride_restores_the_history(create_rider):
    rider = create_rider(recentWeeklyHours=0)
    post_rides(rider, days_ago=[5, 1])
    expected_history = get_history(rider)
    [ride] = post_rides(rider, days_ago=[3])

    rider.delete(f"/rides/{ride['id']}")

    assert get_history(rider) == expected_history


@pytest.mark.parametrize(
    ("profile", "expected_seed"),
    [({}, 50), ({"ftpW": None}, 60), ({"ftpW": None, "thrHr": None}, 90)],
    ids=["power", "hr", "rpe"],
)
def test_weekly_hours_seed_fitness_and_fatigue(create_rider, profile, expected_seed):
    today = get_history(create_rider(recentWeeklyHours=7, **profile))[-1]

    assert (today["fitness"], today["fatigue"], today["form"]) == (expected_seed, expected_seed, 0)


def test_ride_on_the_sign_up_date_adds_to_the_seed(create_rider):
    rider = create_rider(recentWeeklyHours=7)
    post_rides(rider, days_ago=[0])

    assert get_history(rider)[-1]["fitness"] == approx(52.35, abs=0.01)


def test_fitness_decays_without_rides(create_rider, clock):
    rider = create_rider(recentWeeklyHours=7)

    clock.advance_time(days=42)

    assert get_history(rider)[-1]["fitness"] == approx(18.39, abs=0.01)


def test_seed_stands_when_earlier_rides_cover_8_of_12_weeks(create_rider):
    rider = create_rider(recentWeeklyHours=7)
    post_rides(rider, days_ago=range(7, 57, 7))

    assert get_history(rider)[-1]["fitness"] == 50


def test_seed_gives_way_when_earlier_rides_cover_9_of_12_weeks(create_rider):
    rider = create_rider(recentWeeklyHours=7)
    post_rides(rider, days_ago=range(7, 64, 7))

    assert get_history(rider)[-1]["fitness"] == approx(10.08, abs=0.01)


def test_seed_gives_way_when_earlier_rides_give_a_higher_fitness(create_rider):
    rider = create_rider(recentWeeklyHours=1)
    post_rides(rider, days_ago=range(1, 8))

    assert get_history(rider)[-1]["fitness"] == approx(14.99, abs=0.01)


@pytest.mark.parametrize("change", [{"recentWeeklyHours": 14}, {"preferredTargetMode": "rpe"}])
def test_profile_change_after_the_sign_up_date_leaves_fitness_unchanged(rider, clock, change):
    clock.advance_time(days=1)
    expected_history = get_history(rider)

    rider.put("/me", json=change).raise_for_status()

    assert get_history(rider) == expected_history


def test_weekly_hours_corrected_on_the_sign_up_date_change_the_seed(rider):
    rider.put("/me", json={"recentWeeklyHours": 14})

    assert get_history(rider)[-1]["fitness"] == 100


@pytest.mark.parametrize(
    ("changes", "expected_seed"),
    [
        pytest.param([{"thrHr": 160}], 60, id="threshold HR"),
        pytest.param([{"thrHr": 160}, {"ftpW": 250}], 50, id="threshold HR, then FTP"),
        pytest.param([{"ftpW": 250}, {"thrHr": 160}], 50, id="FTP, then threshold HR"),
        pytest.param([{"thrHr": 160}, {"thrHr": None}, {"ftpW": 250}], 50, id="cleared value"),
        pytest.param([{"recentWeeklyHours": 14}, {"thrHr": 160}], 60, id="later weekly hours"),
        pytest.param([{"preferredTargetMode": "rpe"}, {"thrHr": 160}], 90, id="still by feel"),
    ],
)
def test_first_threshold_puts_the_seed_on_its_load_scale(
    create_rider, clock, changes, expected_seed
):
    rider = create_rider(tier="premium", recentWeeklyHours=7, ftpW=None, thrHr=None)
    clock.advance_time(days=20)

    for change in changes:
        rider.put("/me", json=change).raise_for_status()

    assert get_history(rider)[-21]["fitness"] == expected_seed


def test_late_first_ftp_leaves_a_history_of_heart_rate_rides_unchanged(create_rider, clock):
    rider = create_rider(tier="premium", ftpW=None)
    post_ride(rider, heart_rate=140)
    clock.advance_time(days=50)
    expected_history = get_history(rider)

    rider.put("/me", json={"ftpW": 250}).raise_for_status()

    assert get_history(rider) == expected_history


def test_late_first_ftp_rescales_the_seed_with_the_early_power_rides(create_rider, clock):
    rider, reference_rider = (create_rider(tier="premium", ftpW=ftp_w) for ftp_w in (None, 250))
    for each in (rider, reference_rider):
        post_ride(each, power=200, heart_rate=140)
    clock.advance_time(days=50)

    rider.put("/me", json={"ftpW": 250}).raise_for_status()

    assert get_history(rider) == get_history(reference_rider)
