"""The built-in Coach's understanding: a message in, its requests out."""

from datetime import date
from functools import cache

from leadout.coach.knowledge.articles import load_articles
from leadout.coach.language.classifier import (
    INTENT_EXAMPLES_DIRECTORY,
    IntentClassifier,
    load_examples,
)
from leadout.coach.language.clauses import split_clauses
from leadout.coach.language.evidence import penalize_missing_evidence
from leadout.coach.language.follow_ups import inherit_workout, resolve_follow_up
from leadout.coach.language.grounding import ground_request
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import (
    CHANGE_INTENTS,
    WORKOUT_EDIT_INTENTS,
    Intent,
    Request,
    WarningSign,
)
from leadout.coach.language.segments import STANDALONE_INTENTS, Clause, find_segments
from leadout.coach.language.slots import build_request
from leadout.coach.language.spelling import Speller
from leadout.coach.safety.classifier import SYMPTOM_EXAMPLES_DIRECTORY, SymptomClassifier
from leadout.coach.safety.mentions import PHRASES_BY_CONCEPT
from leadout.coach.safety.rules import is_crash_report, match_warning_sign

MAX_REQUEST_COUNT = 6
STATEMENT_INTENTS = {Intent.RIDE_REPORT, Intent.REMARK, Intent.OFF_TOPIC, Intent.UNCLEAR}


class Interpreter:
    def __init__(self) -> None:
        articles = load_articles()
        intent_examples = load_examples(INTENT_EXAMPLES_DIRECTORY) + [
            (normalize_text(question), Intent.KNOWLEDGE)
            for article in articles
            for question in article.questions
        ]
        examples = intent_examples + load_examples(SYMPTOM_EXAMPLES_DIRECTORY)
        self._intent_classifier = IntentClassifier(intent_examples)
        self._symptom_classifier = SymptomClassifier(examples)
        self._speller = Speller(
            [
                *(text for text, _ in examples),
                *(text for article in articles for text in (article.text, *article.keywords)),
                *PHRASES_BY_CONCEPT.values(),
            ]
        )

    def interpret_message(
        self, wording: str, today: date, workout_dates: set[date], previous: Request | None = None
    ) -> list[Request]:
        """Return at least one request. previous is the last request of the conversation."""
        message, *clauses = self._classify_message(wording)
        if sign := self._find_warning_sign(message, clauses, previous):
            return [Request(intent=Intent.SAFETY, text=message.text, warning_sign=sign)]
        if previous and (follow_up := resolve_follow_up(message.text, previous, today)):
            return [follow_up]
        requests = []
        for segment in find_segments(message, clauses)[:MAX_REQUEST_COUNT]:
            request = ground_request(
                build_request(segment, today), message.text, today, workout_dates
            )
            if request.intent in STATEMENT_INTENTS and is_crash_report(request.text):
                request = request.model_copy(update={"intent": Intent.CRASH_REPORT})
            requests.append(inherit_workout(request, previous))
            if request.dates or request.workout_kind:
                previous = request
        return [item for item in requests if not any(is_reason(item, other) for other in requests)]

    def _find_warning_sign(
        self, message: Clause, clauses: list[Clause], previous: Request | None
    ) -> WarningSign | None:
        """A headache is a warning symptom when the message before it reported a crash."""
        follows_crash = previous and not previous.warning_sign and is_crash_report(previous.text)
        prefix = "crash " if follows_crash else ""
        return match_warning_sign(prefix + message.text) or self._symptom_classifier.predict_sign(
            message.text, [clause.text for clause in clauses]
        )

    def _classify_message(self, message: str) -> list[Clause]:
        """Return the whole message as one clause, followed by its own clauses."""
        wordings = [message, *split_clauses(message)]
        texts = [self._speller.repair_text(normalize_text(wording)) for wording in wordings]
        rows = zip(wordings, texts, self._intent_classifier.compute_scores(texts), strict=True)
        return [
            Clause(wording, text, penalize_missing_evidence(scores, text, message=texts[0]))
            for wording, text, scores in rows
        ]


def is_reason(request: Request, other: Request) -> bool:
    """Return whether request only explains other, as "I'm tired" does "make tomorrow easier"."""
    if request.intent is Intent.ILL and other.intent is Intent.RECOVERED:
        return True
    if other.intent not in CHANGE_INTENTS or request.intent is Intent.RECOVERED:
        return False
    if request.intent is Intent.ILL:
        is_dated_edit = other.intent in WORKOUT_EDIT_INTENTS and bool(other.dates)
        is_period = other.intent is Intent.ILL and len(other.dates) > 1
        return (is_dated_edit or is_period) and len(request.dates) < 2
    if request.intent in {Intent.SKIP, Intent.AWAY}:
        is_same_workout = request.dates == other.dates and "skip" not in find_concepts(request.text)
        return is_same_workout and other.intent in {Intent.MOVE, Intent.REDUCE}
    return request.intent not in STANDALONE_INTENTS


@cache
def get_interpreter() -> Interpreter:
    """Return this process's interpreter. The first call trains it."""
    return Interpreter()
