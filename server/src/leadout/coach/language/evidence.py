"""Lowers the score of a proposal or a memory when no word of the text suggests one."""

import re

from leadout.coach.language.classifier import Scores
from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import build_concept_pattern
from leadout.coach.language.requests import WORKOUT_EDIT_INTENTS, Intent

PENALTY = 0.45


def compile_evidence(concepts: str, words: str) -> re.Pattern[str]:
    return re.compile(rf"{build_concept_pattern(*concepts.split())}|\b(?:{words})\b")


REDUCTION = compile_evidence(
    "reduce easier shorter hard limit",
    "DURATION|NUMBER|time|too|down|back|off|full|whole|recovery|spin|zone|intensity|rest|break",
)
ACTION_EVIDENCE = {
    Intent.SKIP: compile_evidence(
        "skip skipping skipped unable not rest", "out|free|zero|except|forget"
    ),
    Intent.MOVE: compile_evidence(
        "move instead skipping skipped",
        r"DAY.*DAY|PERIOD|(?:\w*other|different|better|next) day|day (?:after|before)"
        r"|(?:it|that|about) .*DAY|24|else",
    ),
    Intent.REDUCE: REDUCTION,
    Intent.LIGHTEN_WEEK: REDUCTION,
    Intent.AWAY: compile_evidence("travel unable not rest skip", "out|to|until|till|in|at|gone"),
    Intent.ILL: compile_evidence("illness", "well|weather|rough|down|nose|stomach|tummy|positive"),
    Intent.INJURED: compile_evidence("injury pain body_part", "doctor|cast"),
    Intent.MEMORY_INJURY: compile_evidence("injury pain body_part", "asthma|diabetic|diagnosed"),
    Intent.MEMORY_SCHEDULE: compile_evidence(
        "habit commitment", "RECURRING|PERIOD.*PERIOD|never|only|schedule|general|from now"
    ),
    Intent.MEMORY_GOAL: compile_evidence("goal want achieve like", "for|to|plan|list|year|season"),
    Intent.MEMORY_PREFERENCE: compile_evidence(
        "like dislike instead not remember habit",
        "best|better|i am|fun|over|thing|please|keep|answers",
    ),
}
WORKOUT_EVIDENCE = compile_evidence("workout workout_type", "DAY|WEEKEND|WEEK|DURATION|it|that|one")


def penalize_missing_evidence(scores: Scores, clause: str, message: str) -> Scores:
    """The action must show in the clause, but its workout can be anywhere in the message."""
    masked = mask_text(clause)
    lacking = [
        intent for intent, evidence in ACTION_EVIDENCE.items() if not evidence.search(masked)
    ]
    if not WORKOUT_EVIDENCE.search(mask_text(message)):
        lacking += [*WORKOUT_EDIT_INTENTS, Intent.ASK_REASON]
    return {intent: score - PENALTY * lacking.count(intent) for intent, score in scores.items()}
