import pytest

from leadout.coach.language.classifier import INTENT_EXAMPLES_DIRECTORY
from tests.support.coach import ask_coach, list_messages
from tests.support.plans import SUNDAY, THURSDAY, apply_change, get_workout_on, propose_event
from tests.support.responses import list_items, read_json
from tests.support.rides import post_ride


def test_fitness_answer_quotes_the_fitness_route(rider):
    post_ride(rider, power=250)
    today = read_json(rider.get("/fitness"))["history"][-1]

    text = ask_coach(rider, "How fit am I?")["text"]

    assert f"Fitness is {today['fitness']:.0f}, your Fatigue is {today['fatigue']:.0f}" in text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("How much protein do I need?", "115 g"),
        ("When does the taper start?", "Thursday 3 June"),
        ("What's my zone 4?", "226–262 W"),
        ("What should my heart rate be in zone 2?", "bpm"),
        ("Which days are rest days?", "You rest on Monday, Wednesday and Friday."),
    ],
)
def test_answer_holds_the_riders_own_value(rider, text, expected):
    assert expected in ask_coach(rider, text)["text"]


def test_rider_with_an_external_plan_is_not_told_to_rest(create_rider):
    reply = ask_coach(create_rider(externalPlan=True), "What's my workout tomorrow?")

    assert reply["text"] == "Your plan lives in another app, so I can’t see its workouts."


def test_explanation_gives_the_workouts_purpose(rider):
    purpose = get_workout_on(rider, THURSDAY)["purpose"]

    assert purpose[1:] in ask_coach(rider, "Why is Thursday's workout in my plan?")["text"]


def test_ride_answer_quotes_the_rides_numbers(rider):
    post_ride(rider, power=250)

    assert "1 h, Load 100" in ask_coach(rider, "How was my last ride?")["text"]


def test_question_about_a_month_totals_its_rides(rider):
    post_ride(rider, "2027-03-10T06:00Z", power=250)
    post_ride(rider, "2027-03-12T06:00Z", power=250)

    assert "2 rides: 2 h and Load 200" in ask_coach(rider, "How far did I ride last month?")["text"]


def test_advice_about_a_club_ride_offers_to_ease_the_workout_before_it(rider):
    apply_change(rider, propose_event(rider, SUNDAY, name="Club ride", kind="club", priority="C"))

    reply = ask_coach(rider, "Sunday’s club ride is the hilly loop now. Should I change anything?")

    assert "Make Saturday easier" in reply["options"]


def test_answer_uses_imperial_units(create_rider):
    assert "159 lb" in ask_coach(create_rider(units="imperial"), "What's my FTP?")["text"]


def test_speed_uses_imperial_units(create_rider):
    rider = create_rider(units="imperial")
    ride = {"startAt": "2027-04-11T06:00Z", "durationS": 3600, "distanceM": 32_187}
    read_json(rider.post("/rides/manual", json=ride))

    assert "20.0 mph" in ask_coach(rider, "How fast was my last ride?")["text"]


def test_follow_up_changes_the_period_of_a_total(rider):
    reply = ask_coach(rider, "How much did I ride last week?", "And the week before last?")

    assert "from Monday 29 March to Sunday 4 April" in reply["text"]


def test_day_beyond_the_forecast_is_explained(rider):
    reply = ask_coach(rider, "What will my form be on 13 June?")

    assert reply["text"].startswith("That is beyond your 30-day forecast.")


@pytest.mark.parametrize("text", ["What's my workout on 4 May?", "Skip 4 May"])
def test_free_rider_learns_nothing_of_a_locked_workout(rider, text):
    assert ask_coach(rider, text)["text"].startswith("That is beyond the 14 days")


def test_off_topic_question_is_declined(rider):
    assert "outside what I can help" in ask_coach(rider, "What's the capital of Peru?")["text"]


def test_rider_with_no_plan_or_thresholds_gets_a_reply_to_every_intent(create_rider):
    rider = create_rider("premium", ftpW=None, thrHr=None, maxHr=None)
    paths = sorted(INTENT_EXAMPLES_DIRECTORY.iterdir())
    texts = [path.read_text().splitlines()[0] for path in paths]

    assert all(ask_coach(rider, text)["text"] for text in texts)


def test_every_suggestion_is_understood(premium_rider):
    post_ride(premium_rider, power=200)
    suggestions = list_items(premium_rider, "/coach/suggestions")

    kinds = [ask_coach(premium_rider, text)["kind"] for text in suggestions]

    assert kinds == ["text"] * 4


def test_thread_is_paged_newest_first(rider):
    ask_coach(rider, "Hello", "Thanks")
    first_page = read_json(rider.get("/coach/messages", params={"limit": 3}))

    [oldest] = list_messages(rider, cursor=first_page["nextCursor"])

    assert [item["role"] for item in first_page["items"]] == ["coach", "user", "coach"]
    assert oldest["text"] == "Hello"


def test_thread_is_private(rider, create_rider):
    ask_coach(rider, "Hello")

    assert list_messages(create_rider()) == []
