"""Completes a request from the one before it, in the same message or the previous one."""

import re
from datetime import date

from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import build_concept_pattern
from leadout.coach.language.periods import find_dates
from leadout.coach.language.requests import (
    ABSENCE_INTENTS,
    CHANGE_INTENTS,
    WORKOUT_EDIT_INTENTS,
    Intent,
    Request,
)
from leadout.coach.language.slots import Segment, build_request

SLOT = r"DAY|WEEKEND|WEEK|DURATION|PERIOD"
FRAGMENT = re.compile(
    rf"(?:(?:{SLOT}|no|not|nah|ok|yes|oh|hmm|sorry|actually|wait|and|or|but|what|how|about|i|meant"
    r"|mean|make|it|that|do|try|let|us|say|maybe|rather|instead|then|please|the|one|on|for|from|to"
    r"|until|till|just|only|is|would|be|better|works|too|as|well|can|we|morning|evening|night|\?"
    rf"|{build_concept_pattern('workout')})(?: |$))+"
)
WORKOUT_INTENTS = WORKOUT_EDIT_INTENTS | {Intent.ASK_WORKOUT, Intent.ASK_REASON, Intent.WHAT_IF}
DATED_INTENTS = WORKOUT_INTENTS | CHANGE_INTENTS | {Intent.ASK_WEEK, Intent.ASK_RIDE}


def resolve_fragment(text: str, previous: Request, today: date) -> Request | None:
    """Return previous with the day or duration of a fragment such as "Friday instead"."""
    masked = mask_text(text)
    slots = re.findall(SLOT, masked)
    max_slot_count = 2 if previous.intent in ABSENCE_INTENTS and not previous.dates else 1
    is_fragment = 0 < len(slots) <= max_slot_count and FRAGMENT.fullmatch(masked)
    if not is_fragment or previous.intent not in DATED_INTENTS:
        return None
    if slots == ["DURATION"]:
        request = build_request(Segment(Intent.REDUCE, text, text, text), today)
        return request.model_copy(update={"dates": previous.dates})
    dates = find_dates(text, today)
    if slots == ["DAY"] and dates and is_new_destination(text, previous):
        return Request(intent=Intent.MOVE, text=text, dates=previous.dates, destination=dates[0])
    if previous.intent is not Intent.MOVE:
        dates = build_request(Segment(previous.intent, text, text, text), today).dates
    return previous.model_copy(update={"text": text, "dates": dates, "workout_kind": None})


def is_new_destination(text: str, previous: Request) -> bool:
    is_move = previous.intent is Intent.MOVE or (
        previous.intent in WORKOUT_INTENTS and re.search(r"\b(?:instead|do it)\b", text)
    )
    return bool(is_move and previous.dates)


def inherit_workout(request: Request, previous: Request | None) -> Request:
    """Resolve the "it" of "move it to Friday" to the workout that previous is about."""
    if previous is None or request.intent not in WORKOUT_INTENTS or request.dates:
        return request
    if request.workout_kind or len(previous.dates) > 2:
        return request
    dates = tuple(day for day in previous.dates if day != request.destination)
    return request.model_copy(update={"dates": dates, "workout_kind": previous.workout_kind})
