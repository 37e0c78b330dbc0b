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
from leadout.coach.language.slots import PAST_INTENTS, Segment, build_request

SLOT = r"PAST|DAY|WEEKEND|WEEK|DURATION|PERIOD"
FRAGMENT = re.compile(
    r"(?:(?:no|nah|ok|yes|oh|hmm|sorry|actually|wait|and|or|but|what about|how about|i meant?"
    r"|make (?:it|that)|(?:let us|can we|could we) (?:do|try|say)|do it|try|maybe|just|only|on|for"
    r"|from|until|till|the one on) )*"
    rf"(?:{SLOT})(?: (?:to|until|till|and) (?:{SLOT}))?"
    r"(?: (?:instead|then|please|too|as well|one|morning|evening|night|works"
    r"|(?:is |would be )?better|\?))*"
)
# "Skip a workout" refers to no workout in particular, unlike "skip it".
INDEFINITE_OBJECT = re.compile(
    rf"(?:{build_concept_pattern('skip', 'move', 'reduce')}|\bmake) (?:for )?(?:an?|another) "
    r"(?!day|bit|little|hour|week|interval|rep|set)"
)
ORDINAL_INDEXES = {"first": 0, "second": 1, "third": 2, "fourth": 3, "last": -1}
ORDINAL_CHOICE = re.compile(
    rf"(?:the )?({'|'.join(ORDINAL_INDEXES)})(?: one| option)?(?: ,)?(?: please| thanks)?(?: \.)?"
)
WORKOUT_INTENTS = WORKOUT_EDIT_INTENTS | {Intent.ASK_WORKOUT, Intent.ASK_REASON, Intent.WHAT_IF}
DATED_INTENTS = WORKOUT_INTENTS | CHANGE_INTENTS | PAST_INTENTS | {Intent.ASK_WEEK}
PRONOUN = re.compile(r"(?<!is )\b(?:it|that|this)\b(?! is)")
MAX_ELLIPTICAL_WORD_COUNT = 4
ELABORATION = re.compile(
    r"(?:can you )?(?:(?:tell me|say|explain) more|go on|more details?)"
    r"(?: (?:about|that|it|please|[,.?]))*"
)
ELABORATING_INTENTS = {
    Intent.KNOWLEDGE: Intent.RELATED_TOPICS,
    Intent.ASK_WORKOUT: Intent.ASK_REASON,
    Intent.ASK_FITNESS: Intent.ASK_PROGRESS,
}
COMPARISON = re.compile(r"\b(?:is|does) (?:that|it) (?:different from|differ|compare)\b")


def resolve_follow_up(text: str, previous: Request, today: date) -> Request | None:
    """Return the request of a normalised message that means nothing without previous."""
    if ELABORATION.fullmatch(text) and previous.intent in ELABORATING_INTENTS:
        return previous.model_copy(update={"intent": ELABORATING_INTENTS[previous.intent]})
    if COMPARISON.search(text) and previous.intent is Intent.KNOWLEDGE:
        return Request(intent=Intent.KNOWLEDGE, text=f"{previous.text} {text}")
    return resolve_fragment(text, previous, today)


def resolve_fragment(text: str, previous: Request, today: date) -> Request | None:
    """Return previous with the day or duration of a fragment such as "Friday instead"."""
    masked = mask_text(text)
    slots = re.findall(SLOT, masked)
    max_slot_count = 2 if previous.intent in ABSENCE_INTENTS and not previous.dates else 1
    is_fragment = 0 < len(slots) <= max_slot_count and FRAGMENT.fullmatch(masked)
    # "No, Friday" corrects the previous request, but "no Friday" is a new one.
    if not is_fragment or re.fullmatch(r"no \w+day", text) or previous.intent not in DATED_INTENTS:
        return None
    if "PAST" in slots and previous.intent not in PAST_INTENTS:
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
    if previous is None or request.dates or not is_about_previous_workout(request):
        return request
    if request.workout_kind or len(previous.dates) > 2 or INDEFINITE_OBJECT.search(request.text):
        return request
    dates = tuple(day for day in previous.dates if day != request.destination)
    return request.model_copy(update={"dates": dates, "workout_kind": previous.workout_kind})


def is_about_previous_workout(request: Request) -> bool:
    """An edit always has a workout, but a question has one only if it is "why?" or says "it"."""
    if request.intent in WORKOUT_EDIT_INTENTS:
        return True
    if PRONOUN.search(request.text):
        return request.intent in WORKOUT_INTENTS | {Intent.KNOWLEDGE}
    is_elliptical = len(request.text.split()) <= MAX_ELLIPTICAL_WORD_COUNT
    return is_elliptical and request.intent in WORKOUT_INTENTS


def find_option_index(text: str) -> int | None:
    """Return the list index that a message such as "the second one" chooses."""
    match = ORDINAL_CHOICE.fullmatch(text)
    return ORDINAL_INDEXES[match[1]] if match else None
