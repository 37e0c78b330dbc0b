"""Typo repair."""

from collections import Counter
from collections.abc import Iterable
from functools import partial

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from leadout.coach.language.lexicon import CONCEPTS_BY_WORD, STANDARD_SPELLINGS
from leadout.coach.language.normalization import standardize_word

MIN_WORD_LENGTH = 3
MIN_LENGTH_FOR_TWO_EDITS = 7
CALENDAR_WORDS = """mondays tuesdays wednesdays thursdays fridays saturdays sundays jan feb mar apr
jun jul aug sep sept oct nov dec january february april june july august september october november
december"""


class Speller:
    """Replaces words that are not English with the nearest word of a normalised corpus."""

    def __init__(self, corpus: Iterable[str]) -> None:
        self._english = SpellChecker()
        self._word_counts = Counter(" ".join([*corpus, CALENDAR_WORDS]).split())
        self._word_counts.update([*CONCEPTS_BY_WORD, *STANDARD_SPELLINGS])
        self._vocabulary = [word for word in self._word_counts if word.isalpha()]

    def repair_text(self, text: str) -> str:
        return " ".join(self._repair_word(word) for word in text.split())

    def _repair_word(self, word: str) -> str:
        is_known = word in self._word_counts or word in self._english
        if is_known or len(word) < MIN_WORD_LENGTH or not word.isalpha():
            return word
        max_edit_count = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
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
