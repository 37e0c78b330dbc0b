from datetime import UTC, datetime

import pytest

from tests.support.coach import REFERRAL, get_status, list_messages
from tests.support.responses import read_error, read_json


def start_call(rider):
    return read_json(rider.post("/voice/start"))


def post_to_call(rider, call, action, **body):
    return rider.post(f"/voice/{action}", json={"id": call["id"], **body})


def send_heartbeat(rider, call):
    return read_json(post_to_call(rider, call, "heartbeat"))


def take_turn(rider, call, text):
    return read_json(post_to_call(rider, call, "turns", text=text))


def end_call(rider, call, seconds_used=0):
    return read_json(post_to_call(rider, call, "end", secondsUsed=seconds_used))


@pytest.fixture
def call(premium_rider):
    return start_call(premium_rider)


def test_call_is_refused_after_600_seconds_until_next_month(premium_rider, call, clock):
    end_call(premium_rider, call, 600)

    refusal = premium_rider.post("/voice/start")
    clock.set_time(datetime(2027, 5, 1, tzinfo=UTC))

    assert read_error(refusal) == (402, "voice_used")
    assert start_call(premium_rider)["remainingS"] == 600


def test_free_rider_cannot_call(rider):
    assert read_error(rider.post("/voice/start")) == (402, "voice_locked")


def test_changing_time_zone_does_not_refill_the_month(premium_rider, call, clock):
    end_call(premium_rider, call, 600)
    clock.set_time(datetime(2027, 4, 30, 20, tzinfo=UTC))

    read_json(premium_rider.put("/me", json={"timeZone": "Pacific/Auckland"}))

    assert premium_rider.post("/voice/start").status_code == 402


def test_client_cannot_report_fewer_seconds_than_the_server_saw(premium_rider, call, clock):
    clock.advance_time(seconds=200)

    assert end_call(premium_rider, call, seconds_used=1)["secondsUsed"] == 200


def test_next_call_has_the_rest_of_the_month(premium_rider, call):
    end_call(premium_rider, call, 250)

    assert start_call(premium_rider)["remainingS"] == 350


def test_status_names_the_last_ended_call(premium_rider, call):
    end_call(premium_rider, call)

    assert get_status(premium_rider)["voice"]["lastCallId"] == call["id"]


def test_ending_twice_charges_once(premium_rider, call):
    first = end_call(premium_rider, call, 100)

    assert end_call(premium_rider, call, 300) == first


def test_fractions_of_a_second_accumulate(premium_rider, call, clock):
    for _ in range(4):
        clock.advance_time(seconds=0.75)
        meter = send_heartbeat(premium_rider, call)

    assert meter["secondsUsed"] == 3


def test_call_ends_when_its_time_runs_out(premium_rider, call, clock):
    end_call(premium_rider, call, 595)
    last_call = start_call(premium_rider)
    clock.advance_time(seconds=6)

    meter = send_heartbeat(premium_rider, last_call)

    assert (meter["state"], meter["remainingS"]) == ("ended", 0)


def test_dropped_call_resumes_at_the_cost_of_one_heartbeat_timeout(premium_rider, call, clock):
    clock.advance_time(seconds=5)
    send_heartbeat(premium_rider, call)
    clock.advance_time(minutes=5)

    resumed = start_call(premium_rider)

    assert (resumed["id"], resumed["secondsUsed"]) == (call["id"], 20)


def test_status_of_a_dropped_call_shows_the_time_that_resuming_leaves(premium_rider, call, clock):
    clock.advance_time(seconds=40)

    remaining_s = get_status(premium_rider)["voice"]["remainingS"]

    assert start_call(premium_rider)["remainingS"] == remaining_s


def test_abandoned_call_leaves_an_unread_recap(premium_rider, call, clock, run_periodic_jobs):
    clock.advance_time(hours=1)

    run_periodic_jobs()

    assert list_messages(premium_rider)[0]["voiceCallId"] == call["id"]
    assert get_status(premium_rider)["unreadCount"] == 1


@pytest.mark.parametrize(("seconds_used", "expected"), [(19, "under a minute"), (120, "2 min")])
def test_recap_opens_with_the_calls_length(premium_rider, call, seconds_used, expected):
    recap = end_call(premium_rider, call, seconds_used)["recap"]

    assert recap.splitlines()[0] == f"We talked for {expected}."


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("what's my FTP", "• Your FTP is 250 W"),
        ("my left knee hurts", "• Noted: My left knee hurts."),
        ("skip Thursday", "• Proposed: Skip Thursday"),
    ],
)
def test_recap_has_a_point_for_a_turn(premium_rider, call, text, expected):
    take_turn(premium_rider, call, text)

    assert end_call(premium_rider, call)["recap"].splitlines()[1].startswith(expected)


def test_recap_lists_its_points_in_the_order_of_the_call(premium_rider, call):
    take_turn(premium_rider, call, "what's my FTP")
    take_turn(premium_rider, call, "skip Thursday")

    recap = end_call(premium_rider, call)["recap"]

    assert recap.index("Your FTP") < recap.index("Proposed")


def test_only_the_final_version_of_a_change_is_left_to_confirm(premium_rider, call):
    take_turn(premium_rider, call, "move Thursday to Wednesday")
    take_turn(premium_rider, call, "Friday instead")

    [change] = end_call(premium_rider, call)["proposedChanges"]

    assert (change["origin"], change["state"]) == ("voice", "proposed")
    assert "Friday" in change["title"]


def test_change_repeated_later_in_a_call_is_left_to_confirm_once(premium_rider, call):
    for text in ("skip Thursday", "what's my FTP?", "skip Thursday"):
        take_turn(premium_rider, call, text)

    assert len(end_call(premium_rider, call)["proposedChanges"]) == 1


def test_chat_holds_the_recap_and_not_the_turns(premium_rider, call):
    take_turn(premium_rider, call, "what's my FTP")
    end_call(premium_rider, call)

    assert [message["kind"] for message in list_messages(premium_rider)] == ["recap"]


def test_turn_after_the_end_is_refused(premium_rider, call):
    end_call(premium_rider, call)

    assert read_error(post_to_call(premium_rider, call, "turns", text="hi")) == (409, "call_ended")


def test_warning_symptom_is_answered_after_the_end(premium_rider, call):
    end_call(premium_rider, call)

    assert REFERRAL in take_turn(premium_rider, call, "my chest hurts")["reply"]["speech"]


def test_another_riders_call_is_not_found(call, create_rider):
    assert post_to_call(create_rider("premium"), call, "end").status_code == 404
