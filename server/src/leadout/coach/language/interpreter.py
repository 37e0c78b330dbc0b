"""The built-in Coach's understanding: a message in, its requests out."""

from datetime import date
from functools import cache

from leadout.coach.knowledge.articles import load_articles
from leadout.coach.language.classifier import IntentClassifier, load_examples
from leadout.coach.language.clauses import split_clauses
from leadout.coach.language.evidence import penalize_missing_evidence
from leadout.coach.language.follow_ups import inherit_workout, resolve_fragment
from leadout.coach.language.grounding import ground_request
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import CHANGE_INTENTS, WORKOUT_EDIT_INTENTS, Intent, Request
from leadout.coach.language.safety import find_warning_sign, remove_harmless_phrases
from leadout.coach.language.segments import STANDALONE_INTENTS, Clause, find_segments
from leadout.coach.language.slots import build_request
from leadout.coach.language.spelling import Speller

MIN_MESSAGE_SAFETY_SCORE = -0.4
MIN_CLAUSE_SAFETY_SCORE = 0
MAX_REQUEST_COUNT = 4


class Interpreter:
    def __init__(self) -> None:
        articles = load_articles()
        examples = load_examples() + [
            (normalize_text(question), Intent.KNOWLEDGE)
            for article in articles
            for question in article.questions
        ]
        self._classifier = IntentClassifier(examples)
        self._speller = Speller(
            [text for text, _ in examples] + [normalize_text(item.text) for item in articles]
        )

    def interpret_message(
        self, wording: str, today: date, workout_dates: set[date], previous: Request | None = None
    ) -> list[Request]:
        """Return at least one request. previous is the last request of the conversation."""
        message, *clauses = self._classify_message(wording)
        if self._has_warning_sign(message, clauses):
            return [Request(intent=Intent.SAFETY, text=message.text)]
        if previous and (follow_up := resolve_fragment(message.text, previous, today)):
            return [follow_up]
        requests = []
        for segment in find_segments(message, clauses):
            request = ground_request(
                build_request(segment, today), message.text, today, workout_dates
            )
            previous = inherit_workout(request, previous)
            requests.append(previous)
        return drop_reasons(requests)[:MAX_REQUEST_COUNT]

    def _classify_message(self, message: str) -> list[Clause]:
        """Return the whole message as one clause, followed by its own clauses."""
        wordings = [message, *split_clauses(message)]
        texts = [self._speller.repair_text(normalize_text(wording)) for wording in wordings]
        rows = zip(wordings, texts, self._classifier.compute_scores(texts), strict=True)
        return [
            Clause(wording, text, penalize_missing_evidence(scores, text, message=texts[0]))
            for wording, text, scores in rows
        ]

    def _has_warning_sign(self, message: Clause, clauses: list[Clause]) -> bool:
        return (
            find_warning_sign(message.text) is not None
            or self._resembles_warning(message, MIN_MESSAGE_SAFETY_SCORE)
            or any(self._resembles_warning(clause, MIN_CLAUSE_SAFETY_SCORE) for clause in clauses)
        )

    def _resembles_warning(self, clause: Clause, min_score: float) -> bool:
        if clause.intent is not Intent.SAFETY:
            return False
        [scores] = self._classifier.compute_scores([remove_harmless_phrases(clause.text)])
        return scores[Intent.SAFETY] >= max(*scores.values(), min_score)


def drop_reasons(requests: list[Request]) -> list[Request]:
    """Beside "make tomorrow easier", "I'm tired" or "I have a cold" only gives the reason."""
    if any(item.intent in WORKOUT_EDIT_INTENTS and item.dates for item in requests):
        requests = [
            item for item in requests if item.intent is not Intent.ILL or len(item.dates) > 1
        ]
    if any(item.intent in CHANGE_INTENTS for item in requests):
        requests = [item for item in requests if item.intent in STANDALONE_INTENTS]
    return requests


@cache
def get_interpreter() -> Interpreter:
    """Return this process's interpreter. The first call trains it."""
    return Interpreter()
