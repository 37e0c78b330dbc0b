"""Reads the facts that the Coach remembers."""

import re

from leadout.coach.language.dates import WEEKDAY_NAMES, find_weekdays
from leadout.coach.language.lexicon import build_concept_pattern, list_matching_keys
from leadout.coach.language.normalization import list_content_stems, normalize_text, stem_word

LEAD_IN = re.compile(
    r"^(?:(?:hi|hey|hello|coach|oh|ok|and|but|also|so|plus|btw|by the way|fyi|heads up|please"
    r"|just so you know|for the record|(?:can you )?(?:remember|note|keep in mind|bear in mind)"
    r"(?: that)?)\b[\s,:!.-]*)+",
    re.IGNORECASE,
)
TRAILING_QUESTION = re.compile(r"(?<=\w)[,.;!] +[^,.;!]*\?+\s*$")
BODY_PART = re.compile(
    r"(?:(?:left|right) )?(?<!is )(?<!come )(?<!coming )(?<!came )"
    + build_concept_pattern("body_part")
)
FREE_TIME = re.compile(
    r"(?<!not )(?<!never )\b(?:free|off|more time|early|from home|ride|rides|club|train)\b"
)
NEGATION = re.compile(build_concept_pattern("not", "unable"))
UNWANTED_DAY = re.compile(
    r"\b(?:off|free|rest)\b"
    rf"|{build_concept_pattern('dislike', 'not')} (?:\w+ )?(?:to )?(?:rid|train)"
)
GOAL_SUBJECTS = {
    "power": r"ftp|watts?|w|w/kg",
    "weight": r"weight|kg|kilos?|pounds|lbs?|stone",
    "result": r"(?:finish|under|sub|break)\b.*\b(?:hours?|hrs?|h|\d:\d\d)",
}
PREFERENCE_SUBJECTS = {
    "venue": r"(?:prefer|rather|like|love)\b.*\b(?:(?:in|out)(?:doors?|side)|turbo|trainer)",
    "time": r"(?:prefer|rather|like|love)\b.*\b(?:mornings?|evenings?|lunchtimes?)",
}


def extract_fact(wording: str) -> str:
    """Return the rider's own words without "remember that" before them or a question after."""
    fact = LEAD_IN.sub("", TRAILING_QUESTION.sub("", wording.strip())).strip(" ,;.") or wording
    return " ".join((fact[0].upper() + fact[1:]).split())


def find_body_parts(text: str) -> list[str]:
    return BODY_PART.findall(text)


def find_injury_subject(text: str) -> set[str]:
    return {stem_word(word) for part in find_body_parts(text) for word in part.split()}


def find_schedule_subject(text: str) -> set[str]:
    """Return the weekdays as one word, with the stems that say what happens on them."""
    weekdays = "+".join(WEEKDAY_NAMES[weekday] for weekday in sorted(find_weekdays(text)))
    activity = re.sub(
        rf"\w+days?\b|\bweekends?|\bnow\b|\d|{build_concept_pattern('habit')}", "", text
    )
    return {weekdays, *list_content_stems(activity)} if weekdays else set()


def find_goal_subject(text: str) -> set[str]:
    return match_subject(GOAL_SUBJECTS, text)


def find_preference_subject(text: str) -> set[str]:
    occasion = "+".join(re.findall(r"weekend|weekday|winter|summer|interval|long ride", text))
    return {f"{subject}:{occasion}" for subject in match_subject(PREFERENCE_SUBJECTS, text)}


def match_subject(patterns_by_subject: dict[str, str], text: str) -> set[str]:
    return set(list_matching_keys(patterns_by_subject, text)[:1])


def find_busy_weekdays(fact: str) -> set[int]:
    """Return the weekdays that a schedule fact takes up, as opposed to those that it frees."""
    text = normalize_text(fact)
    return set() if FREE_TIME.search(text) and not NEGATION.search(text) else find_weekdays(text)


def find_unwanted_weekdays(fact: str) -> set[int]:
    """Return the weekdays on which a preference says that the rider would rather not ride."""
    text = normalize_text(fact)
    return find_weekdays(text) if UNWANTED_DAY.search(text) else set()
