"""Normalised text: lower-case words, numbers and punctuation, separated by single spaces."""

import re
import unicodedata
from functools import lru_cache

import snowballstemmer

from leadout.coach.language.lexicon import EXACT_WORDS, STANDARD_SPELLINGS, STOP_WORDS

TOKEN = re.compile(
    r"\d{4}-\d\d-\d\d|w/kg|w/o?|w'(?!\w)|v[o0]2(?:max)?|z\d\b|2(?:mor+ow?|mrw|moz|day|nite)\b"
    r"|\d+(?:st|nd|rd|th)\b|\d+(?:[.:/]\d+)?|[a-z]+(?:'[a-z]+)?|[?,.]"
)
# Applied in order, before the text is split into tokens.
REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[’‘`′]", "'"),
        (r"[\u0300-\u036f]", ""),
        (r"[-=]?>|→", " to "),
        (r"&", " and "),
        (r"[❌🚫✖]", " cancel "),
        (r"[👍👌✅]", " ok "),
        (r"ch(?:ess|eat|at)(?= pains?\b)", "chest"),
        (r"\b(wanna|gonna|want to|going to) kms\b", r"\1 kill myself"),
        (r"\bpast out\b", "passed out"),
        (r"(?<=\d),(?=\d\b)", "."),
        (r"(day|\b(?:mon|tues?|weds?|thur?s?|fri|sat|sun))\s?[-–]\s?"
         r"(?=(?:mon|tue|wed|thu|fri|sat|sun))", r"\1 to "),
        (r"(?<![\d-])(\d{1,2}(?:st|nd|rd|th)?)\s?[-–]\s?(?=\d{1,3}(?![\d-]))", r"\1 to "),
        (r"\b((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*) (\d\d? to) (?=\d\d?\b)",
         r"\1 \2 \1 "),
        (r"[!;\n—]| [-–] ", " , "),
        (r"\bcan not\b", "cannot"),
        (r"\bwork out\b(?! my| how| the| what| load| f| if)", "workout"),
        (r"\bif(?= ?\??$| mean\b| stand for\b| of\b)", "intensity factor"),
        (r"\b(resting|max|my|threshold|average|avg|high|low) hr\b", r"\1 heart rate"),
        (r"\bit band\b", "itb"),
        (r"\bw'(?=bal)", "w' "),
        (r"\bthe sun\b(?! (?:ride|session|workout|one|long)\b)", "the sunshine"),
        (r"(?<!sat and )\bsun(?:'?s| is)(?= (?:finally )?(?:out|shining)\b)", "the sunshine is"),
        (r"\b(i|was|just|been) sat\b", r"\1 sitting"),
        (r"(^|[,.] |\b(?:so|and|but|think) )ill (?=(?:be|do|have|need|ride|skip|take|just)\b)",
         r"\1i will "),
    ]
]  # fmt: skip
COMPOUND_NUMBER = re.compile(r"\b([2-9])0 5\b")


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKD", text).lower()
    for pattern, replacement in REWRITES:
        text = pattern.sub(replacement, text)
    words = " ".join(standardize_word(token) for token in TOKEN.findall(text))
    return COMPOUND_NUMBER.sub(r"\g<1>5", words)


def standardize_word(word: str) -> str:
    base = word.removesuffix("'s")
    return STANDARD_SPELLINGS.get(word) or STANDARD_SPELLINGS.get(base, base)


@lru_cache(maxsize=20_000)
def stem_word(word: str) -> str:
    if word in EXACT_WORDS:
        return word
    # A stemmer holds state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def list_content_stems(text: str) -> list[str]:
    words = normalize_text(text).split()
    return [stem_word(word) for word in words if word not in STOP_WORDS and word[0].isalnum()]
