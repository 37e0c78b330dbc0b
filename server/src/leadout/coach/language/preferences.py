"""Reads what a remembered preference is about, and whether the rider likes or avoids it."""

import re

from leadout.coach.language.lexicon import build_concept_pattern, list_matching_keys
from leadout.coach.language.normalization import normalize_text

# The topics from "vo2" on are values of Request.workout_kind.
PATTERNS_BY_TOPIC = {
    "indoors": r"indoors?|inside|turbo|trainer|zwift|rollers",
    "outdoors": r"outdoors?|outside|open road",
    "morning": r"mornings?|early|before work|dawn",
    "evening": r"evenings?|after work|at night",
    "plant_based": r"vegan|vegetarian|veggie|plant based",
    "climbing": r"climb\w*|hills?|mountains",
    "group": r"groups?|club|bunch",
    "vo2": r"vo2",
    "sweetspot": r"sweet spot",
    "threshold": r"threshold|over unders?",
    "anaerobic": r"anaerobic|sprint\w*|short intervals",
    "long": r"long (?:\w+ )?rides?",
    "hard": r"(?<!vo2 )(?<!max )(?<!spot )(?<!threshold )(?<!short )intervals",
}
AVERSION = re.compile(rf"{build_concept_pattern('dislike', 'not', 'unable')}|\b(?:dull|awful)\b")
CLAUSE_BOUNDARY = re.compile(r"[,.]|\b(?:but|and(?= i | hate| love))\b")
COMPARISON = re.compile(r"\b(?:than|over(?! under)|instead of|(?<=s )to|(?<=side )to)\b")


def parse_preference(fact: str) -> dict[str, bool]:
    """Return whether the rider likes each topic that fact names."""
    likes: dict[str, bool] = {}
    for clause in CLAUSE_BOUNDARY.split(normalize_text(fact)):
        subject, *alternatives = COMPARISON.split(clause, maxsplit=1)
        is_liked = not AVERSION.search(subject)
        likes |= dict.fromkeys(find_topics(" ".join(alternatives)), not is_liked)
        likes |= dict.fromkeys(find_topics(subject), is_liked)
    return likes


def find_topics(text: str) -> list[str]:
    return list_matching_keys(PATTERNS_BY_TOPIC, text)
