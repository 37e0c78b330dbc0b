"""Decides which day of a move is the source and which the destination."""

import re
from collections import defaultdict
from datetime import date

from leadout.coach.language.dates import DateMention, find_date_mentions
from leadout.coach.language.durations import DAY_COUNT, parse_day_count
from leadout.coach.language.lexicon import build_concept_pattern
from leadout.coach.language.periods import drop_enclosing_weeks
from leadout.training.dates import ONE_WEEK

WORKOUT = build_concept_pattern("workout", "workout_type")
OBSTACLE = build_concept_pattern("unable", "not", "travel")
# Each pattern is searched in a clause whose mention is replaced by @. A positive weight suggests
# the destination, and a negative one the source.
CUE_WEIGHTS = [
    (re.compile(pattern), weight)
    for pattern, weight in [
        (r"\b(?:instead of|in place of|than|from|not|off) (?:on )?@", -4),
        (rf"{build_concept_pattern('move')} (?:my |the )?@", -3),
        (rf"@ (?:long |easy |hard )?(?:{WORKOUT}|one\b)", -2),
        (r"@ (?:\w+ )?on \w+day\b", -3),
        (r"@ (?:is )?(?:out|off|bad|clash\w*|tricky|a write off)\b", -1),
        (rf"{OBSTACLE}(?: \w+){{0,4}} @|@(?: \w+){{0,2}} {OBSTACLE}", -2),
        (r"\b(?:to|until|till|til|onto|into)(?: the| on)? @", 4),
        (
            r"\b(?:it(?: done| up| in| on| for)?|about|try|maybe|free(?: on)?) @",
            3,
        ),
        (rf"\b(?:that|the) {WORKOUT} on @", 2),
        (r"@ (?:\w+ )?(?:instead|rather than)\b", 3),
        (
            r"@ (?:(?:is|would|will|be|looks?) )*"
            r"(?:works?|better|free|fine|ok|good|open|suits?)\b",
            3,
        ),
        (r"\b(?:can|could|will|us|like to) (?:i |we )?(?:do|ride|train|go)(?: on)? @", 2),
        (r"^ ?@ ?$", 2),
        (r"\b(?:on|for|with) @", 1),
    ]
]
EARLIER = re.compile(
    r"\b(?:earlier|early|sooner|day before|(?:bring|pull|move)\b.* (?:forward|up)|pull)\b"
)
LATER = re.compile(r"\b(?:postpone|delay|defer|wait|put off)\b")
ADJACENT_DAY = re.compile(
    r"\b(?:day (?:after(?! tomorrow)|before)|(?:next|following) day|24 hours)\b"
)
MAKE_UP_CUE = re.compile(r"\b(?:do|move|reschedule|missed|make up) $")
SWAP = re.compile(r"\b(?:swap|switch|flip|trade|exchange|swop|reverse|other way)\b")
# "Move Sunday to Monday" means the day after, not the Monday six days before.
MAX_DAYS_EARLIER = 4


def score_mention(text: str, mention: DateMention) -> int:
    before = re.split(r"[,.?]|\b(?:but|so)\b", text[: mention.start])[-1]
    after = re.split(r"[,.?]|\b(?:but|so)\b", text[mention.end :])[0]
    return sum(weight for cue, weight in CUE_WEIGHTS if cue.search(f"{before}@{after}"))


def score_dates(text: str, today: date) -> dict[date, int]:
    """Return the summed cue weights of each day in text, in reading order."""
    scores: dict[date, int] = defaultdict(int)
    for mention in drop_enclosing_weeks(find_date_mentions(text, today)):
        is_missed_workout = MAKE_UP_CUE.search(text[: mention.start])
        if len(mention.dates) <= 2 and (mention.dates[-1] >= today or is_missed_workout):
            scores[mention.dates[0]] += score_mention(text, mention)
    return scores


def find_move_dates(text: str, today: date) -> tuple[date | None, date | None]:
    """Return the source and the destination that text names."""
    scores = score_dates(text, today)
    # The sort is stable, so without cues the first day is the source and the last the destination.
    ranked = sorted(scores, key=scores.__getitem__)
    if not ranked:
        return None, None
    source, destination = ranked[0], ranked[-1]
    if source == destination:
        return (None, destination) if scores[source] > 1 else (source, None)
    is_bare = any(
        mention.is_bare_weekday and mention.dates == (destination,)
        for mention in find_date_mentions(text, today)
    )
    days_earlier = (source - destination).days
    if is_bare and days_earlier > (0 if LATER.search(text) else MAX_DAYS_EARLIER):
        destination += ONE_WEEK
    return source, destination


def find_offset_days(text: str) -> int | None:
    """Return the signed number of days in "a day later" or "bring it forward 2 days"."""
    if match := DAY_COUNT.search(text):
        day_count = parse_day_count(match)
    elif ADJACENT_DAY.search(text):
        day_count = 1
    else:
        return None
    return -day_count if EARLIER.search(text) else day_count
