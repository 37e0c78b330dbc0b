from datetime import date

import pytest

from leadout.coach.language.durations import find_minutes
from leadout.coach.language.moves import find_move_dates, find_offset_days
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.periods import find_dates, find_period
from leadout.coach.language.spelling import Speller
from leadout.coach.voice.speech import build_utterance

MONDAY = date(2027, 4, 12)


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("tmrw", [13]),
        ("the day after tomorrow", [14]),
        ("Thursday’s ride", [15]),
        ("next Thursday", [22]),
        ("last Thursday", [8]),
        ("next week I can't do Tuesday", [20]),
        ("this weekend", [17, 18]),
        ("tue and sat", [13, 17]),
        ("thu-sat", [15, 16, 17]),
        ("the 20th", [20]),
        ("April 22nd", [22]),
        ("15/4", [15]),
        ("4/15", [15]),
        ("in three days", [15]),
        ("I sat in the sun", []),
        ("31 February", []),
    ],
)
def test_dates_resolve_relative_to_today(text, expected_days):
    assert [day.day for day in find_dates(normalize_text(text), MONDAY)] == expected_days


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("away Friday to Tuesday", (16, 20)),
        ("away until Thursday", (12, 15)),
        ("away from Wednesday for 5 days", (14, 18)),
        ("away for a fortnight", (12, 25)),
        ("away between Tuesday and Friday", (13, 16)),
        ("I leave Thursday and get back Monday", (15, 19)),
        ("away 15-22 April", (15, 22)),
    ],
)
def test_period_has_the_first_and_last_day_of_an_absence(text, expected_days):
    period = find_period(normalize_text(text), MONDAY)

    assert (period[0].day, period[-1].day) == expected_days


@pytest.mark.parametrize("text", ["ill since Saturday", "I've been ill for 3 days"])
def test_elapsed_time_is_not_a_period(text):
    assert find_period(normalize_text(text), MONDAY) == ()


@pytest.mark.parametrize(
    ("text", "expected_minutes"),
    [
        ("40min", 40),
        ("forty-five minutes", 45),
        ("half an hour", 30),
        ("an hour and a half", 90),
        ("1h15", 75),
        ("1,5 hrs", 90),
        ("1:30", 90),
    ],
)
def test_durations_are_read_in_minutes(text, expected_minutes):
    assert find_minutes(normalize_text(text)) == [expected_minutes]


@pytest.mark.parametrize(
    ("text", "expected_days"),
    [
        ("move Thursday to Friday", (15, 16)),
        ("Friday instead of Thursday", (15, 16)),
        ("Wednesday works better, I'm busy on Thursday", (15, 14)),
        ("move Sunday to Monday", (18, 19)),
    ],
)
def test_move_has_a_source_and_a_destination(text, expected_days):
    source, destination = find_move_dates(normalize_text(text), MONDAY)

    assert (source.day, destination.day) == expected_days


@pytest.mark.parametrize(
    ("text", "expected_days"), [("push it back a day", 1), ("bring it forward two days", -2)]
)
def test_relative_move_has_a_signed_offset(text, expected_days):
    assert find_offset_days(normalize_text(text)) == expected_days


def test_speller_repairs_typos():
    assert Speller(["skip thursday"]).repair_text("skpi thrusday") == "skip thursday"


def test_speller_leaves_english_words():
    assert Speller(["faint"]).repair_text("to paint") == "to paint"


def test_speech_spells_out_units_and_symbols():
    speech = build_utterance("3 × 12 min at 220–235 W, 1 h 05, Form −6").speech

    assert speech == "3 by 12 minutes at 220 to 235 watts, 1 hour 5 minutes, Form minus 6"
