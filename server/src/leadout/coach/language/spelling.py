"""Typo repair."""

import re
from collections import Counter
from collections.abc import Iterable
from functools import partial

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from leadout.coach.language.lexicon import CONCEPTS_BY_WORD, STANDARD_SPELLINGS
from leadout.coach.language.normalization import standardize_word

# The shortest word that is repaired with one, two and three edits.
MIN_LENGTHS_BY_EDIT_COUNT = (3, 7, 10)
CALENDAR_WORDS = """mondays tuesdays wednesdays thursdays fridays saturdays sundays jan feb mar apr
jun jul aug sep sept oct nov dec january february april june july august september october november
december"""


class Speller:
    """Replaces words that are not English with the nearest word of corpus."""

    def __init__(self, corpus: Iterable[str]) -> None:
        self._english = SpellChecker()
        self._word_counts = Counter(
            re.findall("[a-z]+", " ".join([*corpus, CALENDAR_WORDS]).lower())
        )
        self._word_counts.update([*CONCEPTS_BY_WORD, *STANDARD_SPELLINGS])
        self._vocabulary = [word for word in self._word_counts if word.isalpha()]

    def repair_text(self, text: str) -> str:
        return " ".join(self._repair_word(word) for word in text.split())

    def _repair_word(self, word: str) -> str:
        is_known = word in self._word_counts or word in self._english
        if is_known or not word.isalpha():
            return word
        max_edit_count = sum(len(word) >= length for length in MIN_LENGTHS_BY_EDIT_COUNT)
        matches = process.extract(
            word, self._vocabulary, scorer=OSA.distance, score_cutoff=max_edit_count, limit=None
        )
        candidates = (candidate for candidate, _, _ in matches)
        return standardize_word(min(candidates, key=partial(self._rank_repair, word), default=word))

    def _rank_repair(self, word: str, repair: str) -> tuple[int, bool, bool, int]:
        """Among equally near repairs, transposed letters are likeliest, then omitted ones."""
        return (
            OSA.distance(word, repair),
            sorted(repair) != sorted(word),
            len(repair) <= len(word),
            -self._word_counts[repair],
        )
