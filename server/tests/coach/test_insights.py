from datetime import datetime

from leadout.training.workouts import HARD_TYPES
from tests.support.coach import get_status, list_messages
from tests.support.plans import THURSDAY, list_workouts, ride_workout
from tests.support.rides import post_ride, update_ride


def set_personal_best(rider):
    post_ride(rider, "2027-04-01T06:00Z", power=200)
    return post_ride(rider, power=220)


def advance_to_workout(clock, workout):
    clock.set_time(datetime.fromisoformat(f"{workout['date']}T12:00Z"))


def test_personal_best_starts_a_conversation(rider):
    ride = set_personal_best(rider)

    [message] = list_messages(rider)

    assert (message["initiatedBy"], message["rideId"]) == ("coach", ride["id"])
    assert "60-minute best: 220 W, up 20 W" in message["text"]


def test_insight_costs_no_message(rider):
    set_personal_best(rider)

    assert get_status(rider)["quota"]["remainingCount"] == 5


def test_new_insight_is_unread(rider):
    set_personal_best(rider)

    assert get_status(rider)["unreadCount"] == 1


def test_reading_the_thread_clears_the_unread_count(rider):
    set_personal_best(rider)

    rider.post("/coach/read")

    assert get_status(rider)["unreadCount"] == 0


def test_coach_starts_at_most_one_conversation_a_day(rider):
    set_personal_best(rider)

    post_ride(rider, "2027-04-12T07:30Z", power=240)

    assert len(list_messages(rider)) == 1


def test_old_ride_starts_no_conversation(rider):
    post_ride(rider, "2027-03-01T06:00Z", power=200)
    post_ride(rider, "2027-03-08T06:00Z", power=220)

    assert list_messages(rider) == []


def test_deleting_a_ride_deletes_the_message_about_it(rider):
    ride = set_personal_best(rider)

    rider.delete(f"/rides/{ride['id']}")

    assert list_messages(rider) == []


def test_unusually_big_ride_comes_with_an_easier_next_day(rider):
    for day in range(1, 6):
        post_ride(rider, f"2027-04-0{day}T06:00Z", power=180)

    post_ride(rider, "2027-04-12T03:00Z", duration_s=14_400, power=170)

    [message] = list_messages(rider)
    assert "biggest ride" in message["text"]
    assert message["proposedChange"]["kind"] == "ease"


def test_rising_ratings_come_with_a_lighter_week(rider, clock):
    for workout in list_workouts(rider)[:3]:
        advance_to_workout(clock, workout)
        update_ride(
            rider, post_ride(rider, f"{workout['date']}T06:00Z", workoutId=workout["id"]), rpe=10
        )

    [message] = list_messages(rider)

    assert message["proposedChange"]["kind"] == "lighten_week"


def test_easy_days_ridden_hard_are_pointed_out_once(rider, clock):
    for workout in list_workouts(rider):
        if workout["type"] not in HARD_TYPES:
            advance_to_workout(clock, workout)
            post_ride(rider, f"{workout['date']}T06:00Z", power=215, workoutId=workout["id"])

    [message] = [item for item in list_messages(rider) if item["rideId"]]

    assert "easy rides weren’t easy" in message["text"]


def test_weekday_missed_three_times_comes_with_a_proposal(premium_rider, clock, run_periodic_jobs):
    for day_index in range(20):
        for workout in list_workouts(premium_rider, day_index, day_index):
            advance_to_workout(clock, workout)
            run_periodic_jobs()
            if day_index % 7 != THURSDAY:
                ride_workout(premium_rider, workout)

    [message] = [item for item in list_messages(premium_rider) if item["rideId"] is None]

    assert "last 3 Thursday workouts" in message["text"]
    assert message["proposedChange"]["kind"] == "availability"


def test_marginal_personal_best_starts_no_conversation(rider):
    post_ride(rider, "2027-04-01T06:00Z", power=200)

    post_ride(rider, power=201)

    assert list_messages(rider) == []
