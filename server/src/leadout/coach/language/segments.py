"""Groups a message's classified clauses into one segment per request."""

from dataclasses import dataclass, replace

from leadout.coach.language.classifier import Scores
from leadout.coach.language.features import mask_text
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.mood import (
    INFORMATION_QUESTION,
    REQUEST_CUE,
    TRIP_WITH_BIKE,
    list_excluded_intents,
)
from leadout.coach.language.requests import (
    CHANGE_INTENTS,
    MEMORY_INTENTS,
    QUESTION_INTENTS,
    SMALL_TALK_INTENTS,
    WORKOUT_EDIT_INTENTS,
    Intent,
)
from leadout.coach.language.slots import Segment

MIN_ANCHOR_SCORE = 0.15
MIN_SUPPORTED_ANCHOR_SCORE = -0.2
MIN_SUPPORTING_SCORE = -0.65
MIN_OVERRIDING_SCORE = 0.1
MIN_ANSWER_SCORE = -0.7
# A memory or a refusal needs more evidence than an answer, and a proposal more again.
MIN_WRITE_SCORE = -0.5
MIN_PROPOSAL_SCORE = -0.3
# A stock phrase in reply to something else reads as not listening.
MIN_STOCK_REPLY_SCORE = -0.35
STOCK_REPLY_INTENTS = {
    Intent.CONFIRM,
    Intent.THANKS,
    Intent.GREETING,
    Intent.COMPLAINT,
    Intent.HARDER,
}
MIN_SCORES_BY_INTENT = {
    **dict.fromkeys(MEMORY_INTENTS | {Intent.FORGET, Intent.KEEP}, MIN_WRITE_SCORE),
    **dict.fromkeys(CHANGE_INTENTS, MIN_PROPOSAL_SCORE),
    **dict.fromkeys(STOCK_REPLY_INTENTS, MIN_STOCK_REPLY_SCORE),
}
EDIT_CONCEPTS = {"skip": Intent.SKIP, "move": Intent.MOVE, "reduce": Intent.REDUCE}
STANDALONE_INTENTS = CHANGE_INTENTS | MEMORY_INTENTS | QUESTION_INTENTS | {Intent.FORGET}


@dataclass(frozen=True)
class Clause:
    wording: str
    text: str
    scores: Scores

    @property
    def intent(self) -> Intent:
        return max(self.scores, key=self.scores.__getitem__)

    @property
    def score(self) -> float:
        return self.scores[self.intent]

    def exclude_intents(self, excluded: set[Intent]) -> "Clause":
        scores = {intent: score for intent, score in self.scores.items() if intent not in excluded}
        return replace(self, scores=scores)


def find_segments(message: Clause, clauses: list[Clause]) -> list[Segment]:
    """An anchor is a clause that states a request by itself. Other clauses join an anchor."""
    message, clauses = apply_mood(message, clauses)
    anchor_indexes = [index for index, clause in enumerate(clauses) if is_anchor(clause, message)]
    anchors = [clauses[index] for index in anchor_indexes]
    if is_single_request(message, anchors):
        return [build_single_segment(message, clauses)]
    starts = [0, *anchor_indexes[1:]]
    groups = [clauses[start:end] for start, end in zip(starts, [*starts[1:], None], strict=True)]
    segments = [
        Segment(
            anchor.intent,
            wording="".join(clause.wording for clause in group),
            core=anchor.text,
            text=" ".join(clause.text for clause in group),
        )
        for anchor, group in zip(anchors, groups, strict=True)
    ]
    return [
        segment
        for index, segment in enumerate(segments)
        if not any(is_retraction(later, segment) for later in segments[index + 1 :])
    ]


def is_anchor(clause: Clause, message: Clause) -> bool:
    """A fragment is easily misread, so a weak match needs the whole message to support it."""
    if clause.intent in SMALL_TALK_INTENTS:
        return False
    if clause.intent in WORKOUT_EDIT_INTENTS and REQUEST_CUE.search(clause.text):
        return clause.score >= MIN_WRITE_SCORE
    is_supported = message.scores.get(clause.intent, -1) >= MIN_SUPPORTING_SCORE
    return clause.score >= (MIN_SUPPORTED_ANCHOR_SCORE if is_supported else MIN_ANCHOR_SCORE)


def is_single_request(message: Clause, anchors: list[Clause]) -> bool:
    intents = [anchor.intent for anchor in anchors]
    standalone_intents = STANDALONE_INTENTS.intersection(intents)
    if not standalone_intents:
        return True
    if {message.intent, *intents} == {Intent.KNOWLEDGE}:
        return not all(INFORMATION_QUESTION.search(anchor.text) for anchor in anchors)
    if message.score < MIN_OVERRIDING_SCORE or message.intent in SMALL_TALK_INTENTS:
        return False
    # In "I have Friday off, so let me do Sunday's ride then", the first clause is not a skip.
    is_one_move = (
        message.intent is Intent.MOVE
        and standalone_intents <= CHANGE_INTENTS
        and mask_text(message.text).count("DAY") <= 2
        and find_concepts(message.text).isdisjoint({"skip", "reduce", "easier", "shorter"})
    )
    return is_one_move or message.intent not in intents


def apply_mood(message: Clause, clauses: list[Clause]) -> tuple[Clause, list[Clause]]:
    """The message loses each intent that the clause most like that intent cannot have."""
    shared = {Intent.AWAY} if TRIP_WITH_BIKE.search(message.text) else set()
    exclusions = [list_excluded_intents(clause.text) | shared for clause in clauses]
    pairs = list(zip(clauses, exclusions, strict=True))
    excluded_from_message = {
        intent
        for intent in message.scores
        if intent in max(pairs, key=lambda pair: pair[0].scores[intent])[1]
    }
    return (
        message.exclude_intents(excluded_from_message),
        [clause.exclude_intents(excluded) for clause, excluded in pairs],
    )


def build_single_segment(message: Clause, clauses: list[Clause]) -> Segment:
    intent = message.intent
    if message.score < MIN_SCORES_BY_INTENT.get(intent, MIN_ANSWER_SCORE):
        return Segment(Intent.UNCLEAR, message.wording, message.text, message.text)
    candidates = [clause for clause in clauses if intent in clause.scores]
    core = max(candidates, key=lambda clause: clause.scores[intent])
    return Segment(intent, message.wording, core.text, message.text)


def is_retraction(later: Segment, earlier: Segment) -> bool:
    """Tell "I'm away, but don't change anything" from "skip it, don't move it"."""
    if later.intent is not Intent.KEEP or earlier.intent not in CHANGE_INTENTS:
        return False
    refused_intents = {EDIT_CONCEPTS[name] for name in find_concepts(later.core) & {*EDIT_CONCEPTS}}
    if refused_intents:
        return earlier.intent in refused_intents and "day" not in later.core
    is_explicit = bool(find_concepts(earlier.core) & {*EDIT_CONCEPTS, "easier", "shorter"})
    return not is_explicit and "day" not in later.core
