from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

from tests.support.coach import REFERRAL, ask_coach, get_status, list_messages, post_message
from tests.support.responses import read_error, read_json


def spend_quota(rider):
    ask_coach(rider, *["What's my FTP?"] * 5)


def test_sixth_free_message_is_refused_and_not_stored(rider):
    spend_quota(rider)

    response = post_message(rider, "Am I on track?")

    assert read_error(response) == (402, "message_limit")
    assert len(list_messages(rider)) == 10


def test_each_message_lowers_the_remaining_count(rider):
    responses = [read_json(post_message(rider, f"Message {index}")) for index in range(5)]

    assert [response["remainingCount"] for response in responses] == [4, 3, 2, 1, 0]


def test_premium_has_no_limit(premium_rider):
    spend_quota(premium_rider)

    assert read_json(post_message(premium_rider, "Hello"))["remainingCount"] is None


def test_concurrent_messages_cannot_exceed_the_quota(rider):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_message, [rider] * 8, ["Hello"] * 8))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [402] * 3


def test_warning_symptom_is_answered_past_the_quota(rider):
    spend_quota(rider)

    assert REFERRAL in ask_coach(rider, "I have chest pain")["text"]


def test_warning_symptom_costs_no_message(rider):
    assert read_json(post_message(rider, "I fainted on the climb"))["remainingCount"] == 5


def test_clarifying_question_and_its_option_cost_no_message(rider):
    question = ask_coach(rider, "I need to skip a workout")

    exchange = read_json(post_message(rider, question["options"][1]))

    assert exchange["reply"]["proposedChangeId"] is not None
    assert exchange["remainingCount"] == 5


def test_invalid_message_costs_nothing(rider):
    statuses = [post_message(rider, text).status_code for text in ("  ", "a" * 2001, "a\x00")]

    assert statuses == [422] * 3
    assert get_status(rider)["quota"]["remainingCount"] == 5


def test_replayed_message_is_counted_once(rider):
    for _ in range(2):
        rider.post("/coach/messages", json={"text": "Hello"}, headers={"Idempotency-Key": "first"})

    assert get_status(rider)["quota"]["remainingCount"] == 4


def test_quota_resets_at_local_midnight_on_monday(create_rider, clock):
    rider = create_rider(timeZone="America/New_York")
    spend_quota(rider)

    clock.set_time(datetime(2027, 4, 19, 3, 59, tzinfo=UTC))
    before_midnight = post_message(rider, "Hello")
    clock.advance_time(minutes=1)

    assert before_midnight.status_code == 402
    assert read_json(post_message(rider, "Hello"))["remainingCount"] == 4


def test_changing_time_zone_does_not_refill_the_quota(rider, clock):
    spend_quota(rider)
    clock.set_time(datetime(2027, 4, 18, 20, tzinfo=UTC))

    read_json(rider.put("/me", json={"timeZone": "Pacific/Auckland"}))

    assert post_message(rider, "Hello").status_code == 402
