"""The word lists of lexicon.toml."""

import re
import tomllib
from pathlib import Path

_LEXICON = tomllib.loads(Path(__file__).with_name("lexicon.toml").read_text(encoding="utf-8"))


def invert_table(name: str) -> dict[str, str]:
    """Map each word in the table to the key that lists it."""
    return {word: key for key, words in _LEXICON[name].items() for word in words.split()}


STANDARD_SPELLINGS = invert_table("spellings")
CONCEPTS_BY_WORD = invert_table("concepts")
SEARCH_SYNONYMS = invert_table("search_synonyms")
EXACT_WORDS = frozenset(_LEXICON["stemming"]["exact_words"].split())
STOP_WORDS = frozenset(_LEXICON["search"]["stop_words"].split())


def build_concept_pattern(*concepts: str) -> str:
    """Return a regular expression that matches any one word of concepts."""
    words = (word for concept in concepts for word in _LEXICON["concepts"][concept].split())
    return rf"\b(?:{'|'.join(words)})\b"


def find_concepts(text: str) -> set[str]:
    return {CONCEPTS_BY_WORD[word] for word in text.split() if word in CONCEPTS_BY_WORD}


def list_matching_keys(patterns_by_key: dict[str, str], text: str) -> list[str]:
    """Return, in order, each key whose pattern matches whole words of text."""
    return [
        key for key, pattern in patterns_by_key.items() if re.search(rf"\b(?:{pattern})\b", text)
    ]
