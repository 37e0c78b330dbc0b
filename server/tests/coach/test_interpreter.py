import pytest
from hypothesis import given, settings, strategies

from leadout.coach.language.requests import CHANGE_INTENTS, MEMORY_INTENTS, Intent
from leadout.coach.tools import TOOLS_BY_INTENT
from tests.support.coach import list_intents

WORDS = [
    *["skip", "move", "away", "not", "to", "until", "for", "and", "but", ",", "?", "it", "ago"],
    *["thursday", "next", "last", "week", "days", "min", "0", "999", "31st", "feb", "0/0"],
]


@pytest.mark.parametrize(
    "text",
    [
        "Please don't cancel Sunday's ride",
        "What would it cost me to drop Saturday?",
        "If I skipped Tuesday, would it matter?",
        "I skipped Thursday last week",
        "Why is Sunday so much longer?",
        "My son has the flu",
        "My husband's travelling Friday to Sunday",
        "Our holiday got cancelled so I'm here all week",
        "Saturday looks really tough",
        "I only managed 1 of the efforts",
        "I'm away on Saturday but don't change anything",
        "double day tomorrow ok?",
        "Can I swap my pedals before Saturday?",
        "Could I tack 20 min onto Tuesday",
        "Is it ok to ride with a slight cough?",
        "I'm away Thursday to Sunday and taking my bike",
        "Rest day today?",
        "Do you push harder into a headwind?",
        "Sun's out!",
        "I've got a cold sore",
    ],
)
def test_mention_of_a_change_is_not_a_request(text):
    assert CHANGE_INTENTS.isdisjoint(list_intents(text))


@pytest.mark.parametrize(
    "text",
    [
        "My cousin always trains on Mondays",
        "My friend wants to reach 350 watts",
        "Is 300 watts a realistic target",
    ],
)
def test_question_or_fact_about_someone_else_is_not_a_memory(text):
    assert MEMORY_INTENTS.isdisjoint(list_intents(text))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("am i meant to be riding today", Intent.ASK_WORKOUT),
        ("how much Load is the sunday ride worth", Intent.ASK_WORKOUT),
        ("thoughts on creatine?", Intent.KNOWLEDGE),
    ],
)
def test_informal_question_gets_its_intent(text, expected):
    assert list_intents(text) == [expected]


def test_days_off_with_an_illness_are_a_period_of_illness():
    assert list_intents("I have had the flu since yesterday, I need until Friday off") == [
        Intent.ILL
    ]


def test_forgetting_a_workout_is_a_skip():
    assert list_intents("Let's forget about Saturday's workout") == [Intent.SKIP]


def test_message_can_hold_two_requests():
    assert list_intents("cancel Thursday, and what's my FTP?") == [
        Intent.SKIP,
        Intent.ASK_THRESHOLD,
    ]


def test_offer_of_a_free_day_is_a_move():
    assert list_intents("Thursday is impossible but I could ride Wednesday") == [Intent.MOVE]


def test_offer_of_a_day_that_has_a_workout_is_not_a_move():
    assert list_intents("I can do Saturday but not Sunday") == [Intent.SKIP]


@settings(deadline=None, derandomize=True)
@given(strategies.text() | strategies.lists(strategies.sampled_from(WORDS)).map(" ".join))
def test_any_text_gives_a_request(text):
    assert list_intents(text)


def test_every_intent_has_a_tool():
    assert set(TOOLS_BY_INTENT) == set(Intent)
