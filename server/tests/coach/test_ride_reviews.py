from tests.support.plans import (
    MONDAY,
    SUNDAY,
    TUESDAY,
    apply_change,
    format_day,
    get_workout_on,
    propose_workout_edit,
    ride_workout,
)
from tests.support.responses import read_error, read_json
from tests.support.rides import post_ride, update_ride


def get_review(rider, ride):
    return read_json(rider.get(f"/rides/{ride['id']}/review"))["text"]


def test_free_rider_has_no_review(rider):
    ride = post_ride(rider, power=200)

    assert read_error(rider.get(f"/rides/{ride['id']}/review")) == (402, "review_locked")


def test_another_riders_review_is_not_found(premium_rider, create_rider):
    ride = post_ride(create_rider(), power=200)

    assert premium_rider.get(f"/rides/{ride['id']}/review").status_code == 404


def test_review_reports_a_fade(premium_rider):
    ride = post_ride(premium_rider, power=[220] * 1800 + [180] * 1800)

    assert "220 W in the first half and 180 W in the second" in get_review(premium_rider, ride)


def test_review_finds_no_fade_in_an_unplanned_interval_ride(premium_rider):
    ride = post_ride(premium_rider, power=[270] * 1200 + [115] * 600 + [250] * 1200 + [115] * 1200)

    assert "A mix of efforts and easier riding" in get_review(premium_rider, ride)


def test_review_praises_intervals_ridden_as_prescribed(premium_rider, clock):
    clock.advance_time(days=TUESDAY)

    ride = ride_workout(premium_rider, get_workout_on(premium_rider, TUESDAY))

    assert "every effort on target" in get_review(premium_rider, ride)


def test_review_flags_an_easy_ride_ridden_hard(premium_rider):
    workout = get_workout_on(premium_rider, SUNDAY)
    move = propose_workout_edit(premium_rider, workout, "move", date=format_day(MONDAY))
    apply_change(premium_rider, move)

    ride = post_ride(premium_rider, power=215, workoutId=workout["id"])

    assert "Only 0% of this easy ride" in get_review(premium_rider, ride)


def test_review_of_a_ride_without_sensors_asks_for_a_rating(premium_rider):
    assert "Rate how hard" in get_review(premium_rider, post_ride(premium_rider))


def test_review_follows_a_new_rating(premium_rider):
    ride = post_ride(premium_rider)

    update_ride(premium_rider, ride, rpe=7)

    assert "Load of 162" in get_review(premium_rider, ride)
