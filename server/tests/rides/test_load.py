from pytest import approx

from tests.support.rides import get_ride, post_ride, update_ride

LAST_WEEK = "2027-04-05T06:00:00Z"


def test_power_outranks_heart_rate(rider):
    assert post_ride(rider, power=200, heart_rate=160)["load"] == approx(64)


def test_heart_rate_scores_a_power_ride_when_ftp_is_unknown(create_rider):
    ride = post_ride(create_rider(ftpW=None), power=200, heart_rate=144)

    assert (ride["load"], ride["loadSource"], ride["intensity"]) == (81, "hr", None)


def test_ride_without_sensors_has_load_0_and_asks_for_a_rating(rider):
    ride = post_ride(rider)

    assert (ride["load"], ride["needsRating"]) == (0, True)


def test_rating_scores_a_ride_without_sensors(rider):
    ride = update_ride(rider, post_ride(rider), rpe=7)

    assert (ride["load"], ride["loadSource"]) == (approx(161.7), "rpe")


def test_rating_leaves_a_power_load_unchanged(rider):
    assert update_ride(rider, post_ride(rider, power=250), rpe=3)["load"] == 100


def test_nulls_and_spikes_are_left_out_of_the_average(rider):
    assert post_ride(rider, duration_s=4, power=[200, None, 9000, 0])["avgPower"] == 100


def test_all_zero_power_is_no_power(rider):
    ride = post_ride(rider, power=0, heart_rate=144)

    assert (ride["avgPower"], ride["loadSource"]) == (None, "hr")


def test_zero_heart_rate_is_left_out_of_the_average(rider):
    assert post_ride(rider, duration_s=3, heart_rate=[0, 140, 150])["avgHr"] == 145


def test_sample_arrays_can_differ_in_length(rider):
    assert post_ride(rider, power=[200] * 3600, heart_rate=[140] * 10)["avgHr"] == 140


def test_new_ftp_leaves_a_ride_from_the_same_day_unchanged(rider):
    ride = post_ride(rider, power=250)

    rider.put("/me", json={"ftpW": 300})

    assert update_ride(rider, ride, rpe=8)["load"] == 100


def test_late_ride_is_scored_with_the_ftp_of_its_date(rider, clock):
    clock.advance_time(days=7)
    rider.put("/me", json={"ftpW": 300})

    assert post_ride(rider, "2027-04-15T06:00:00Z", power=250)["load"] == 100


def test_first_ftp_scores_earlier_rides(create_rider):
    rider = create_rider(ftpW=None)
    ride = post_ride(rider, LAST_WEEK, power=250)

    rider.put("/me", json={"ftpW": 250})

    assert get_ride(rider, ride)["load"] == 100


def test_first_threshold_hr_adds_earlier_rides_to_fitness(create_rider):
    rider = create_rider(thrHr=None, recentWeeklyHours=0)
    post_ride(rider, LAST_WEEK, heart_rate=160)

    rider.put("/me", json={"thrHr": 160})

    assert rider.get("/fitness").json()["history"][-1]["fitness"] == approx(1.99, abs=0.01)


def test_heart_rate_scores_a_ride_whose_power_meter_stopped_early(rider):
    ride = post_ride(rider, power=[400] * 120, heart_rate=144)

    assert (ride["load"], ride["loadSource"]) == (81, "hr")


def test_power_sampled_every_ten_seconds_scores_the_ride(rider):
    assert post_ride(rider, power=[250, *[None] * 9] * 360, heart_rate=144)["load"] == 100
