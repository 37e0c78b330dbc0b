"""Decides from the classifier's scores whether a message reports a warning symptom."""

from leadout.coach.language.lexicon import SYMPTOM_WORDS, find_concepts
from leadout.coach.language.requests import Intent
from leadout.coach.language.segments import Clause

SYMPTOM_CONCEPTS = {
    *["vital", "warning", "body_part", "pain", "illness", "injury"],
    *["condition", "medicine", "despair", "thinness"],
}
INJURY_INTENTS = {Intent.MEMORY_INJURY, Intent.INJURED}
MIN_WEAK_SCORE = -0.55
MIN_STRONG_SCORE = 0.1
MIN_CLAUSE_WORD_COUNT = 3
MAX_SHORT_MESSAGE_WORD_COUNT = 25


def is_classified_as_warning(message: Clause, clauses: list[Clause]) -> bool:
    """Any first-person story resembles the safety examples, the more so the longer it is."""
    is_short = len(message.wording.split()) <= MAX_SHORT_MESSAGE_WORD_COUNT
    if not has_symptom_word(message):
        return is_short and has_safety_score(message, MIN_STRONG_SCORE)
    return has_safety_score(message, MIN_WEAK_SCORE if is_short else MIN_STRONG_SCORE) or any(
        has_symptom_word(clause) and has_safety_score(clause, MIN_STRONG_SCORE)
        for clause in clauses
        if len(clause.wording.split()) >= MIN_CLAUSE_WORD_COUNT
    )


def has_symptom_word(clause: Clause) -> bool:
    words = set(clause.text.split())
    return bool(SYMPTOM_WORDS & words or SYMPTOM_CONCEPTS & find_concepts(clause.text))


def has_safety_score(clause: Clause, min_score: float) -> bool:
    is_doubtful_injury = clause.intent in INJURY_INTENTS and clause.score < 0
    is_candidate = clause.intent is Intent.SAFETY or is_doubtful_injury
    return is_candidate and clause.scores[Intent.SAFETY] >= min_score
