"""Classifier features. Dates, durations and numbers are masked, so only their kind matters."""

import re
from datetime import date
from functools import lru_cache
from itertools import combinations

from leadout.coach.language.dates import (
    POSSESSIVE_WEEKDAY,
    RECURRING_DAY,
    DateMention,
    find_date_mentions,
)
from leadout.coach.language.durations import DAY_COUNT, DURATION
from leadout.coach.language.lexicon import CONCEPTS_BY_WORD
from leadout.coach.language.normalization import stem_word

# A mask depends only on the kind of a mention, so any date serves as today.
REFERENCE_DATE = date(2024, 1, 1)
MAX_PAIRED_CONCEPT_COUNT = 16
# Every mention of a date matches this. Most examples have none, so training skips their parsing.
DATE_HINT = re.compile(r"\d|day|week|night|tomorrow|this")


@lru_cache(maxsize=64)
def mask_text(text: str) -> str:
    """Return normalised text with upper-case placeholders, and no commas or full stops."""
    if DATE_HINT.search(text):
        text = mask_dates(text)
    text = DAY_COUNT.sub("PERIOD", DURATION.sub("DURATION", text))
    text = re.sub(r"(?<!zone )(?<!/)\b\d[\d.:]*\b(?!/)", "NUMBER", text)
    return " ".join(word for word in text.split() if word not in {",", "."})


def mask_dates(text: str) -> str:
    text = RECURRING_DAY.sub("RECURRING", POSSESSIVE_WEEKDAY.sub(r"\1", text))
    for mention in reversed(find_date_mentions(text, REFERENCE_DATE)):
        text = text[: mention.start] + get_date_mask(mention) + text[mention.end :]
    return text


def get_date_mask(mention: DateMention) -> str:
    if mention.dates[-1] < REFERENCE_DATE:
        return "PAST"
    return {1: "DAY", 2: "WEEKEND"}.get(len(mention.dates), "WEEK")


def list_ngrams(tokens: list[str], sizes: tuple[int, ...]) -> list[str]:
    return [
        " ".join(tokens[index : index + size])
        for size in sizes
        for index in range(len(tokens) - size + 1)
    ]


def list_word_features(masked_text: str) -> list[str]:
    stems = [stem_word(word) for word in masked_text.split() if word != "?"]
    return stems + list_ngrams(["^", *stems, "$"], sizes=(2,))


def list_concept_features(masked_text: str) -> list[str]:
    """Return n-grams with words replaced by their concept, and each ordered pair of concepts."""
    tokens = [
        f"<{CONCEPTS_BY_WORD[word].upper()}>" if word in CONCEPTS_BY_WORD else word
        for word in masked_text.split()
        if word not in {"?", "the", "a", "an", "please"}
    ]
    concepts = [token for token in tokens if token.isupper()]
    ngrams = [ngram for ngram in list_ngrams(["^", *tokens, "$"], (2, 3)) if not ngram.islower()]
    pairs = combinations(concepts[:MAX_PAIRED_CONCEPT_COUNT], 2)
    return concepts + ngrams + [f"{first} … {second}" for first, second in pairs]
