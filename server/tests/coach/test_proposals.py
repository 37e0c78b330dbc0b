import pytest

from tests.support.coach import ask_coach, get_change_state, list_diff_items, list_messages
from tests.support.plans import (
    FRIDAY,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    apply_change,
    format_day,
    get_workout_on,
    list_workouts,
    post_decision,
    propose_workout_edit,
)


def list_actions(reply):
    return [(item["action"], item["after"]["date"]) for item in list_diff_items(reply)]


def test_declining_a_skip_leaves_the_workout_unchanged(rider):
    workout = get_workout_on(rider, THURSDAY)
    reply = ask_coach(rider, "Can we skip Thursday?")

    post_decision(rider, reply["proposedChange"], "decline")

    assert get_change_state(rider, reply) == "declined"
    assert get_workout_on(rider, THURSDAY) == workout


def test_accepting_a_skip_skips_the_workout(rider):
    apply_change(rider, ask_coach(rider, "Can we skip Thursday?")["proposedChange"])

    assert get_workout_on(rider, THURSDAY)["status"] == "skipped"


def test_thread_shows_the_outcome_of_a_proposal(rider):
    apply_change(rider, ask_coach(rider, "Skip Thursday")["proposedChange"])

    assert list_messages(rider)[0]["proposedChange"]["state"] == "applied"


def test_thread_shows_the_replacement_of_a_stale_proposal(rider):
    change = ask_coach(rider, "Skip Thursday")["proposedChange"]
    workout = get_workout_on(rider, THURSDAY)
    apply_change(rider, propose_workout_edit(rider, workout, "shorten", durationS=1800))

    replacement = post_decision(rider, change, "apply").json()["replacement"]

    assert list_messages(rider)[0]["proposedChangeId"] == replacement["id"]


def test_typing_yes_does_not_apply_a_proposal(rider):
    reply = ask_coach(rider, "Skip Thursday")

    assert "Tap Accept" in ask_coach(rider, "yes")["text"]
    assert get_change_state(rider, reply) == "proposed"


def test_retracting_a_request_declines_its_proposal(rider):
    reply = ask_coach(rider, "Skip Thursday")

    ask_coach(rider, "Don't skip Thursday, I can make it after all")

    assert get_change_state(rider, reply) == "declined"


def test_reduction_fits_the_stated_time(rider):
    [item] = list_diff_items(ask_coach(rider, "I only have 40 min on Saturday"))

    assert item["after"]["durationS"] == 2400


def test_reduction_takes_the_corrected_duration_without_a_unit(rider):
    [item] = list_diff_items(ask_coach(rider, "3 hrs on sunday is too long, make it 2"))

    assert item["after"]["durationS"] == 7200


def test_reduction_to_a_named_type_swaps_the_workout(rider):
    [item] = list_diff_items(ask_coach(rider, "change tomorrow's workout to an endurance ride"))

    assert item["after"]["type"] == "endurance"
    assert item["after"]["durationS"] == item["before"]["durationS"]


def test_reduction_to_a_named_type_fits_the_stated_time(rider):
    [item] = list_diff_items(ask_coach(rider, "make tomorrow zone 2 for 45 min"))

    assert (item["after"]["type"], item["after"]["durationS"]) == ("endurance", 2700)


def test_workout_that_already_fits_is_not_reduced(rider):
    reply = ask_coach(rider, "I only have 2 hours tomorrow")

    assert reply["proposedChange"] is None
    assert "already fits" in reply["text"]


def test_reduction_shows_more_form_on_the_next_riding_day(rider):
    effect = ask_coach(rider, "Halve Saturday")["formEffect"]

    assert effect["date"] == format_day(SUNDAY)
    assert effect["after"] > effect["before"]


def test_two_requests_make_one_proposal(rider):
    reply = ask_coach(rider, "Skip Tuesday and make Saturday shorter")

    assert list_actions(reply) == [("skip", format_day(TUESDAY)), ("modify", format_day(SATURDAY))]


def test_swap_moves_both_workouts(rider):
    reply = ask_coach(rider, "Swap Saturday and Sunday")

    assert set(list_actions(reply)) == {("move", format_day(day)) for day in (SATURDAY, SUNDAY)}


def test_follow_up_replaces_the_previous_proposal(rider):
    first = ask_coach(rider, "Move Thursday to Wednesday")

    second = ask_coach(rider, "Friday instead")

    assert list_actions(second) == [("move", format_day(FRIDAY))]
    assert get_change_state(rider, first) == "superseded"


def test_pronoun_means_the_workout_under_discussion(rider):
    reply = ask_coach(rider, "What's on tomorrow?", "Move it to Wednesday")

    assert list_actions(reply) == [("move", format_day(WEDNESDAY))]


def test_pronoun_keeps_its_workout_across_a_general_question(rider):
    reply = ask_coach(rider, "What's on Thursday?", "Can I do it outside?", "Make it shorter")

    assert list_actions(reply) == [("modify", format_day(THURSDAY))]


@pytest.mark.parametrize("text", ["I need to skip a workout", "Should I skip Thursday?"])
def test_ok_without_an_offer_proposes_nothing(rider, text):
    assert ask_coach(rider, text, "ok")["proposedChange"] is None


def test_yes_takes_up_an_offer_to_ease_off(rider):
    reply = ask_coach(rider, "I'm exhausted", "yes please")

    assert list_actions(reply) == [("modify", format_day(TUESDAY))]


def test_question_after_a_skip_is_not_another_skip(rider):
    assert ask_coach(rider, "Skip Thursday", "What's on Saturday?")["proposedChange"] is None


def test_time_away_clears_its_days(rider):
    reply = ask_coach(rider, "I'm travelling Thursday to Sunday with no bike")

    apply_change(rider, reply["proposedChange"])

    assert list_workouts(rider, THURSDAY, SUNDAY) == []


def test_illness_with_a_named_workout_skips_only_that_workout(rider):
    reply = ask_coach(rider, "I've got a cold, skip tomorrow")

    assert list_actions(reply) == [("skip", format_day(TUESDAY))]


def test_day_without_a_workout_gets_a_question(rider):
    reply = ask_coach(rider, "Skip Wednesday")

    assert (reply["kind"], len(reply["options"]), reply["proposedChange"]) == ("question", 4, None)


def test_tiredness_gets_options_and_no_proposal(rider):
    reply = ask_coach(rider, "I'm exhausted")

    assert reply["proposedChange"] is None
    assert "Make tomorrow easier" in reply["options"]


def test_sick_and_tired_is_not_an_illness(rider):
    assert ask_coach(rider, "sick and tired of punctures")["proposedChange"] is None


def test_impossible_move_is_explained(rider):
    reply = ask_coach(rider, "Move Thursday to 20 May")

    assert reply["proposedChange"] is None
    assert "14 days" in reply["text"]


def test_option_can_be_chosen_by_its_position(rider):
    reply = ask_coach(rider, "I need to skip a workout", "The second one")

    assert list_diff_items(reply)[0]["before"]["date"] == format_day(THURSDAY)


def test_swapping_the_weekend_moves_both_rides(rider):
    items = list_diff_items(ask_coach(rider, "Swap my weekend workouts"))

    assert [item["action"] for item in items] == ["move", "move"]


def test_range_after_a_month_name_covers_both_days(premium_rider):
    reply = ask_coach(premium_rider, "I'm on holiday May 3 to 9")

    assert "from Monday 3 May to Sunday 9 May" in reply["text"]
