"""Fills a Request's days, workout and amounts from the text."""

import re
from dataclasses import dataclass
from datetime import date

from leadout.coach.language.dates import find_date_mentions
from leadout.coach.language.durations import DURATION, parse_minutes
from leadout.coach.language.lexicon import find_concepts, list_matching_keys
from leadout.coach.language.moves import SWAP, find_move_dates, find_offset_days
from leadout.coach.language.periods import find_dates, find_period
from leadout.coach.language.requests import (
    ABSENCE_INTENTS,
    CHANGE_INTENTS,
    Intent,
    Reduction,
    Request,
)
from leadout.training.dates import ONE_WEEK
from leadout.training.workouts import WorkoutType

DEFAULT_SHORTER_FRACTION = 2 / 3
PAST_INTENTS = {Intent.ASK_RIDE, Intent.ASK_VOLUME, Intent.RIDE_REPORT, Intent.MISSED_REPORT}
PATTERNS_BY_WORKOUT_KIND = {
    "vo2": r"vo2",
    "sweetspot": r"sweet spot",
    "test": r"test",
    "threshold": r"threshold|over unders?",
    "anaerobic": r"anaerobic|sprints?",
    "strength": r"strength|core",
    "long": r"(?:long|longest|big) (?:\w+ )?(?:ride|one)",
    "hard": r"intervals?|(?:hard|hardest|key) (?:workout|session|ride|one|day)",
    "endurance": r"(?:the|my|next) (?:endurance|easy|zone 2)",
    "recovery": r"(?:the|my|next) recovery (?:ride|spin)",
    "next": r"next(?! week)|upcoming",
}
SHORTER = re.compile(r"\b(?:short\w*|long|trim|time|quick\w*|cut|chop|duration|volume|condense)\b")
BARE_MINUTES = re.compile(
    r"\b(?:to|it|only|have|got|maybe|about|just|max|do) (\d{2,3})\b(?! [wkp])"
)
# The "2" of "3 hours is too long, make it 2". Below MIN_BARE_MINUTES, such a number is hours.
CORRECTED_DURATION = re.compile(
    r"\b(?:make (?:it|that)|(?:it|down|hours?|hrs?|min\w*) to|do|manage|have|got) (?:only |just )?"
    r"(\d{1,3}(?:\.\d+)?)(?= [,.?]| instead| please| max| tops|$)"
)
MIN_BARE_MINUTES = 10
REPLACEMENT_CUE = (
    r"(?:to|into|for|with|be|do|make(?: \w+){1,2}) (?:just )?(?:an? )?(?:easy |gentle )?"
)
PATTERNS_BY_REPLACEMENT_TYPE = {
    "recovery": rf"{REPLACEMENT_CUE}(?:recovery (?:ride|spin|session)|zone 1)",
    "endurance": rf"{REPLACEMENT_CUE}(?:endurance(?! event| race)|zone 2)",
}


@dataclass(frozen=True)
class Segment:
    """The part of a message that holds one request.

    core is the normalised clause that states it, and text adds the remarks around that clause.
    """

    intent: Intent
    wording: str
    core: str
    text: str


def build_request(segment: Segment, today: date) -> Request:
    request = Request(
        intent=segment.intent,
        wording=segment.wording.strip(),
        text=segment.text,
        workout_kind=find_workout_kind(segment.core) or find_workout_kind(segment.text),
    )
    if segment.intent is Intent.MOVE:
        return fill_move(request, segment, today)
    slots: dict[str, object] = {"dates": find_segment_dates(segment, today)}
    if segment.intent in {Intent.REDUCE, Intent.LIGHTEN_WEEK}:
        slots["reduction"] = find_reduction(segment.text)
    return request.model_copy(update=slots)


def fill_move(request: Request, segment: Segment, today: date) -> Request:
    source, destination = find_move_dates(segment.core, today)
    if source is None or destination is None:
        source, destination = find_move_dates(segment.text, today)
    offset_days = find_offset_days(segment.text)
    if offset_days and source is None:
        source, destination = destination, None
    is_swap = bool(SWAP.search(segment.text))
    # "Swap the weekend rides" names both days in one mention.
    if is_swap and not destination and len(dates := find_dates(segment.text, today)) == 2:
        source, destination = dates
    return request.model_copy(
        update={
            "dates": (source,) if source else (),
            "destination": destination,
            "offset_days": None if destination else offset_days,
            "is_swap": is_swap,
        }
    )


def find_segment_dates(segment: Segment, today: date) -> tuple[date, ...]:
    if segment.intent in ABSENCE_INTENTS:
        return find_period(segment.text, today)
    if segment.intent in PAST_INTENTS:
        return tuple(
            day - ONE_WEEK if mention.is_bare_weekday and day > today else day
            for mention in find_date_mentions(segment.text, today)
            for day in mention.dates
        )
    earliest = today if segment.intent in CHANGE_INTENTS else date.min
    for text in (segment.core, segment.text):
        if dates := tuple(day for day in find_dates(text, today) if day >= earliest):
            return dates
    return ()


def find_workout_kind(text: str) -> str | None:
    return next(iter(list_matching_keys(PATTERNS_BY_WORKOUT_KIND, text)), None)


def find_reduction(text: str) -> Reduction:
    types = map(WorkoutType, list_matching_keys(PATTERNS_BY_REPLACEMENT_TYPE, text))
    return find_reduction_amount(text).model_copy(update={"workout_type": next(types, None)})


def find_reduction_amount(text: str) -> Reduction:
    is_easier = "easier" in find_concepts(text.replace("less time", "")) or "intensity" in text
    matches = [match for match in DURATION.finditer(text) if not is_sleep_duration(match)]
    if matches:
        match = min(matches, key=parse_minutes)
        before, after = text[: match.start()], text[match.end() :]
        if before.endswith("by ") or re.match(r" (?:off|from|shorter|less)\b", after):
            return Reduction(removed_minutes=parse_minutes(match))
        max_minutes = min([parse_minutes(match), *list_corrected_minutes(text)])
        return Reduction(max_minutes=max_minutes, is_easier=is_easier)
    if bare_minutes := BARE_MINUTES.search(text):
        return Reduction(max_minutes=int(bare_minutes[1]))
    if re.search(
        r"\b(?:half|halve)\b(?! (?:of )?(?:the |a )?(?:night|day|term|dead|asleep))", text
    ):
        return Reduction(fraction=0.5)
    is_shorter = SHORTER.search(text) and "intensity" not in text
    return Reduction(fraction=DEFAULT_SHORTER_FRACTION if is_shorter else None, is_easier=is_easier)


def list_corrected_minutes(text: str) -> list[int]:
    amounts = map(float, CORRECTED_DURATION.findall(text))
    return [round(amount * 60 if amount < MIN_BARE_MINUTES else amount) for amount in amounts]


def is_sleep_duration(match: re.Match[str]) -> bool:
    before, after = match.string[: match.start()], match.string[match.end() :]
    return bool(re.search(r"slept (?:\w+ )?$", before) or re.match(r" (?:of )?sleep", after))
