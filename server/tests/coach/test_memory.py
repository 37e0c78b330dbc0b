import pytest

from tests.support.coach import ask_coach, list_diff_items, list_memory_texts, list_messages
from tests.support.plans import FRIDAY, WEDNESDAY, format_day
from tests.support.responses import list_items

KNEE = "My left knee aches on long climbs"


def save_and_delete_item(rider, text):
    [item] = ask_coach(rider, text)["savedMemories"]
    assert rider.delete(f"/memory/{item['id']}").status_code == 204


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        (KNEE, "injury"),
        ("I prefer riding outdoors at weekends", "preference"),
        ("I work late every Wednesday", "schedule"),
        ("I want to finish the fondo in under five hours", "goal"),
    ],
)
def test_fact_is_saved_in_its_category(rider, text, expected_category):
    [saved] = ask_coach(rider, text)["savedMemories"]

    assert (saved["category"], saved["text"]) == (expected_category, text)
    assert list_items(rider, "/memory") == [saved]


def test_fact_is_saved_without_its_lead_in(rider):
    ask_coach(rider, "Hi coach, please remember that my back gets sore. Any tips?")

    assert list_memory_texts(rider) == ["My back gets sore"]


def test_restated_fact_updates_the_item(rider):
    ask_coach(rider, "My goal is an FTP of 280", "I want to get my FTP to 300")

    assert list_memory_texts(rider) == ["I want to get my FTP to 300"]


@pytest.mark.parametrize(
    "texts",
    [
        [KNEE, "My right knee hurts"],
        ["I do yoga every Wednesday", "I work late every Wednesday"],
        ["I love climbing", "I love sprints"],
    ],
)
def test_different_facts_are_both_kept(rider, texts):
    ask_coach(rider, *texts)

    assert list_memory_texts(rider) == texts


def test_injury_shapes_a_later_reply(rider):
    assert KNEE in ask_coach(rider, KNEE, "What's my workout tomorrow?")["text"]


@pytest.mark.parametrize(
    ("busy_day", "expected_day"), [("Friday", WEDNESDAY), ("Wednesday", FRIDAY)]
)
def test_move_avoids_a_remembered_commitment(rider, busy_day, expected_day):
    reply = ask_coach(rider, f"I work late every {busy_day}", "Move Thursday to another day")

    assert list_diff_items(reply)[0]["after"]["date"] == format_day(expected_day)


def test_injury_is_recalled_by_an_article_that_names_its_body_part(rider):
    assert KNEE in ask_coach(rider, KNEE, "What is big gear work for?")["text"]


def test_deleted_item_leaves_the_thread(rider):
    save_and_delete_item(rider, KNEE)

    assert list_messages(rider)[0]["savedMemories"] == []


def test_deleted_item_is_not_used_again(rider):
    save_and_delete_item(rider, KNEE)

    assert "knee" not in ask_coach(rider, "What's my workout tomorrow?")["text"]


def test_healed_injury_is_kept_until_confirmed(rider):
    ask_coach(rider, KNEE, "My knee is fine now")

    assert list_memory_texts(rider) == [KNEE]


def test_healed_injury_is_forgotten_once_confirmed(rider):
    question = ask_coach(rider, KNEE, "My knee is fine now")

    ask_coach(rider, question["options"][0])

    assert list_memory_texts(rider) == []


def test_request_to_forget_a_fact_offers_to_delete_it(rider):
    reply = ask_coach(rider, "I never ride on Fridays", "Forget that I never ride on Fridays")

    assert reply["options"] == ["Forget “I never ride on Fridays”"]


def test_another_riders_item_is_not_found(rider, create_rider):
    [item] = ask_coach(rider, KNEE)["savedMemories"]

    assert create_rider().delete(f"/memory/{item['id']}").status_code == 404
