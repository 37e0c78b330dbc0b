"""Settles what the words leave open by looking at which days have workouts."""

import re
from datetime import date

from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import build_concept_pattern, find_concepts
from leadout.coach.language.mood import list_excluded_intents
from leadout.coach.language.moves import find_move_dates, score_dates
from leadout.coach.language.requests import Intent, Request

EXPLICIT_DIRECTION = re.compile(r"DAY\b.*\b(?:to|until|till) DAY")
EXPLICIT_SOURCE = re.compile(rf"{build_concept_pattern('move')} (?:my |the )?DAY")
EXPLICIT_MOVE = re.compile(
    build_concept_pattern("move", "instead", "skipping", "skipped")
    + r"|\b(?:it|that|(?:to|on|about) DAY|better|round|around)\b"
)
# "Chuck it on Friday" moves a workout, although "chuck it" skips one.
PLACEMENT = re.compile(r"\b(?:chuck|dump|drop) (?:it|that)(?: \w+)? (?:on|onto|into) DAY")
ABSENCE_END = re.compile(r"\b(?:to|until|till|til|back|home|return|returning)(?: on)? (?:DAY|WEEK)")
SEVERAL_DAYS = re.compile(r"WEEK|PERIOD|week|everything")
MIN_ALTERNATIVE_SCORE = 2


def ground_request(
    request: Request, message: str, today: date, workout_dates: set[date]
) -> Request:
    """message is the normalised text of the whole message that holds request."""
    if request.intent is Intent.MOVE:
        return ground_move(request, workout_dates)
    masked = mask_text(message)
    if (
        request.intent is Intent.LIGHTEN_WEEK
        and "DAY" in masked
        and not SEVERAL_DAYS.search(masked)
    ):
        return request.model_copy(update={"intent": Intent.REDUCE})
    if request.intent in {Intent.SKIP, Intent.AWAY} and is_sick_leave(request, message):
        return request.model_copy(update={"intent": Intent.ILL})
    # "No long ride this week" names one workout, not a week away.
    is_travel = "travel" in find_concepts(message)
    if request.intent is Intent.AWAY and request.workout_kind in {"long", "hard"} and not is_travel:
        return request.model_copy(update={"intent": Intent.SKIP})
    is_explicit_skip = "skip" in find_concepts(message) and not PLACEMENT.search(masked)
    if request.intent in {Intent.SKIP, Intent.AWAY} and not is_explicit_skip:
        return find_implied_move(request, message, today, workout_dates) or request
    return request


def is_sick_leave(request: Request, message: str) -> bool:
    """Several days off with an illness need a gradual return, which skips do not give."""
    is_ill = "illness" in find_concepts(message) and Intent.ILL not in list_excluded_intents(
        message
    )
    return is_ill and len(request.dates) > 2


def ground_move(request: Request, workout_dates: set[date]) -> Request:
    if not request.dates:
        return request
    source, destination, masked = request.dates[0], request.destination, mask_text(request.text)
    if source in workout_dates:
        # "I can do Saturday but not Sunday" keeps Saturday's own workout.
        is_skip = destination in workout_dates and not EXPLICIT_MOVE.search(masked)
        return Request(intent=Intent.SKIP, dates=(source,)) if is_skip else request
    is_about_workout = not find_concepts(request.text).isdisjoint({"move", "instead", "workout"})
    if destination in workout_dates and is_about_workout and not EXPLICIT_DIRECTION.search(masked):
        return request.model_copy(update={"dates": (destination,), "destination": source})
    if destination is None and not EXPLICIT_SOURCE.search(masked):
        return request.model_copy(update={"dates": (), "destination": source})
    return request


def find_implied_move(
    request: Request, message: str, today: date, workout_dates: set[date]
) -> Request | None:
    """Read "I'm out on Thursday but could ride Friday" as a move to the free day."""
    source, destination = find_move_dates(message, today)
    scores = score_dates(message, today)
    if source not in workout_dates or destination is None or destination in workout_dates:
        return None
    if {source, destination}.isdisjoint(request.dates):
        return None
    if len(scores) > 2 or scores[destination] < MIN_ALTERNATIVE_SCORE:
        return None
    if ABSENCE_END.search(mask_text(message)):
        return None
    return Request(intent=Intent.MOVE, text=message, dates=(source,), destination=destination)
