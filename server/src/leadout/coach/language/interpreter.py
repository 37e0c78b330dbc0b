"""The built-in Coach's understanding: a message in, its requests out."""

from datetime import date
from functools import cache

from leadout.coach.knowledge.articles import load_articles
from leadout.coach.language.classifier import IntentClassifier, load_examples
from leadout.coach.language.clauses import split_clauses
from leadout.coach.language.follow_ups import inherit_workout, resolve_fragment
from leadout.coach.language.grounding import ground_request
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import CHANGE_INTENTS, Intent, Request
from leadout.coach.language.safety import find_warning_sign, remove_harmless_phrases
from leadout.coach.language.segments import STANDALONE_INTENTS, Clause, find_segments
from leadout.coach.language.slots import build_request
from leadout.coach.language.spelling import Speller

MIN_SAFETY_SCORE = -0.4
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
        message, *clauses = self._classify_clauses([wording, *split_clauses(wording)])
        if self._has_warning_sign(message, clauses):
            return [Request(intent=Intent.SAFETY, text=message.text)]
        if previous and (follow_up := resolve_fragment(message.text, previous, today)):
            return [follow_up]
        requests = []
        for segment in find_segments(message, clauses):
            request = ground_request(build_request(segment, today), message.text, today, workout_dates)
            previous = inherit_workout(request, previous)
            requests.append(previous)
        if any(request.intent in CHANGE_INTENTS for request in requests):
            # "I'm tired" needs no answer of its own beside "make tomorrow easier".
            requests = [request for request in requests if request.intent in STANDALONE_INTENTS]
        return requests[:MAX_REQUEST_COUNT]

    def _classify_clauses(self, wordings: list[str]) -> list[Clause]:
        texts = [self._speller.repair_text(normalize_text(wording)) for wording in wordings]
        return list(map(Clause, wordings, texts, self._classifier.compute_scores(texts)))

    def _has_warning_sign(self, message: Clause, clauses: list[Clause]) -> bool:
        if find_warning_sign(message.text):
            return True
        suspects = [clause for clause in (message, *clauses) if clause.intent is Intent.SAFETY]
        remainders = [remove_harmless_phrases(clause.text) for clause in suspects]
        return bool(remainders) and any(
            scores[Intent.SAFETY] == max(*scores.values(), MIN_SAFETY_SCORE)
            for scores in self._classifier.compute_scores(remainders)
        )


@cache
def get_interpreter() -> Interpreter:
    """Return this process's interpreter. The first call trains it."""
    return Interpreter()
