"""Spells out the units and symbols that a speech synthesiser misreads."""

import re

from leadout.coach.schemas import Utterance

# Applied in order.
SPOKEN_FORMS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(\d+) h 0?(\d+)\b", r"\1 h \2 min"),
        (r"\b1 h\b", "1 hour"),
        (r"(?<=\d) h\b", " hours"),
        (r"\b1 min\b", "1 minute"),
        (r"(?<=\d) min\b", " minutes"),
        (r"(?<=\d) s\b", " seconds"),
        (r"W/kg", "watts per kilo"),
        (r"W′", "W prime"),
        (r"(?<=\d) W\b", " watts"),
        (r"(?<=\d) g\b", " grams"),
        (r"(?<=\d) m\b", " metres"),
        (r"(?<=\d) ml\b", " millilitres"),
        (r"(?<=\d) oz\b", " ounces"),
        (r"(?<=\d) lb\b", " pounds"),
        (r"(?<=\d) mi\b", " miles"),
        (r"\bkm/h\b", "kilometres an hour"),
        (r"\bmph\b", "miles an hour"),
        (r"\bbpm\b", "beats per minute"),
        (r"(?<=\d)–(?=\d)", " to "),
        (r"−", "minus "),
        (r"\+(?=\d)", "plus "),
        (r" × ", " by "),
        (r" → ", ", "),
        (r"• ", ""),
        (r"[.:]?\n+", ". "),
    ]
]


def build_utterance(text: str) -> Utterance:
    speech = text
    for pattern, replacement in SPOKEN_FORMS:
        speech = pattern.sub(replacement, speech)
    return Utterance(text=text, speech=speech)
