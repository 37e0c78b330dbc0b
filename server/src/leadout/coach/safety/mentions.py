"""Finds the phrases of phrases.toml in a message."""

import re
import tomllib
from collections.abc import Iterable, Iterator
from functools import cache
from itertools import product
from pathlib import Path
from typing import NamedTuple

from leadout.coach.language.normalization import stem_word
from leadout.coach.safety.harmless_phrases import remove_harmless_phrases

_TABLES = tomllib.loads(Path(__file__).with_name("phrases.toml").read_text(encoding="utf-8"))
_GROUPS: dict[str, dict[str, str]] = _TABLES["concepts"]

FILLER_WORDS = frozenset(_TABLES["filler_words"].split())
GROUPS_BY_CONCEPT = {concept: group for group, table in _GROUPS.items() for concept in table}
PHRASES_BY_CONCEPT = {key: value for table in _GROUPS.values() for key, value in table.items()}


class Mention(NamedTuple):
    """A phrase of concept, at stems[start:end]."""

    concept: str
    start: int
    end: int

    def compute_gap(self, other: "Mention") -> int:
        """Return the number of words between the two, which is negative if they overlap."""
        return max(self.start - other.end, other.start - self.end)


def list_reported_stems(text: str) -> list[str]:
    """Return the stems of normalised text, without its harmless phrases."""
    # As one word, "heart rate" is no mention of the heart.
    reported = remove_harmless_phrases(text).replace("heart rate", "hr")
    return list_stems(re.findall(r"\w+|[,.?]", reported))


def list_stems(words: Iterable[str]) -> list[str]:
    return [stem_word(word) for word in words if word not in FILLER_WORDS]


def find_mentions(stems: list[str]) -> list[Mention]:
    concepts_by_phrase = get_concepts_by_phrase()
    mentions = []
    for start in range(len(stems)):
        for end in range(start + 1, len(stems) + 1):
            if (concepts := concepts_by_phrase.get(tuple(stems[start:end]))) is None:
                break
            mentions += [Mention(concept, start, end) for concept in concepts]
    return mentions


@cache
def get_concepts_by_phrase() -> dict[tuple[str, ...], set[str]]:
    """Map the stems of each phrase to its concepts, and each unfinished phrase to none."""
    concepts_by_phrase: dict[tuple[str, ...], set[str]] = {}
    for concept, phrases in PHRASES_BY_CONCEPT.items():
        for words in expand_phrases(phrases):
            stems = tuple(list_stems(words))
            for length in range(1, len(stems) + 1):
                concepts_by_phrase.setdefault(stems[:length], set())
            concepts_by_phrase[stems].add(concept)
    return concepts_by_phrase


def expand_phrases(phrases: str) -> Iterator[tuple[str, ...]]:
    for phrase in phrases.split(","):
        yield from product(*map(list_alternatives, phrase.split()))


def list_alternatives(word: str) -> list[str]:
    first, separator, last = word.partition("..")
    return list(map(str, range(int(first), int(last) + 1))) if separator else word.split("|")
