import pytest

from leadout.coach.language.preferences import parse_preference
from tests.support.coach import ask_coach, list_diff_items
from tests.support.plans import FRIDAY, WEDNESDAY, format_day


@pytest.mark.parametrize(
    ("fact", "expected"),
    [
        ("I can't stand the turbo", {"indoors": False}),
        ("I'd rather ride outside than on Zwift", {"outdoors": True, "indoors": False}),
        ("I love hills but hate VO2 intervals", {"climbing": True, "vo2": False}),
        ("I like to ride in the morning", {"morning": True}),
    ],
)
def test_preference_is_read_as_likes_and_dislikes(fact, expected):
    assert parse_preference(fact) == expected


@pytest.mark.parametrize(
    ("day_off", "expected_day"), [("Fridays", WEDNESDAY), ("Wednesdays", FRIDAY)]
)
def test_move_avoids_a_preferred_day_off(rider, day_off, expected_day):
    reply = ask_coach(rider, f"I prefer {day_off} off", "Move Thursday to another day")

    assert list_diff_items(reply)[0]["after"]["date"] == format_day(expected_day)


def test_disliked_workout_comes_with_an_offer_to_change_the_next_one(rider):
    assert "Make Sunday easier" in ask_coach(rider, "I hate long rides")["options"]


def test_venue_preference_shapes_a_workout_description(rider):
    reply = ask_coach(rider, "I hate the turbo", "What's my workout tomorrow?")

    assert "ride outside" in reply["text"]


def test_diet_shapes_a_nutrition_answer(rider):
    assert "lentils" in ask_coach(rider, "I'm vegan", "What should I eat after a ride?")["text"]
