"""Splits a message where a second request could begin."""

import re

from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import build_concept_pattern, find_concepts
from leadout.coach.language.normalization import normalize_text

MAX_CLAUSE_COUNT = 20
BOUNDARY = re.compile(
    r"(?<=[.?!;,\n—])(?![\d.?!])|(?<= [-–] )"
    r"|(?= (?:and(?! a half| tired of)|but"
    r"|so(?! (?:much|many|hard|easy|long|short|tired|far)\b)"
    r"|also|then|plus|because|cos|&) )",
    re.IGNORECASE,
)
# A part such as "and Thursday's ride too" continues the clause before it.
CONTINUATION = re.compile(
    r"(?:(?:DAY|WEEKEND|and|also|plus|then|the|my|on|too|as|well|both|around|round|over|please|\?"
    rf"|{build_concept_pattern('workout', 'workout_type', 'metric', 'body_part')})(?: |$))*"
)


def split_clauses(message: str) -> list[str]:
    """Return consecutive parts of message, which join to give it back."""
    clauses: list[str] = []
    for part in BOUNDARY.split(message, maxsplit=MAX_CLAUSE_COUNT - 1):
        if clauses and is_continuation(part, clauses[-1]):
            clauses[-1] += part
        else:
            clauses.append(part)
    return clauses


def is_continuation(part: str, previous: str) -> bool:
    masked, previous_masked = (mask_text(normalize_text(text)) for text in (part, previous))
    continues_date_list = (
        previous_masked.endswith("DAY")
        and previous_masked.count("DAY") == 1
        and re.match(r"and DAY\b(?! (?:i|can|could|needs?|should|is|make|to)\b)", masked)
    )
    gives_travel_dates = (
        "travel" in find_concepts(previous_masked)
        and "DAY" not in previous_masked
        and re.fullmatch(r"(?:from )?DAY \w+ DAY", masked)
    )
    return bool(
        continues_date_list
        or gives_travel_dates
        or CONTINUATION.fullmatch(masked)
        or CONTINUATION.fullmatch(previous_masked)
    )
