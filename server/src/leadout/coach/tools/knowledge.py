"""Answers from the articles, tied to the rider's numbers, and the fallbacks when none fits."""

from leadout.coach.knowledge.search import get_article_index
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import STARTER_OPTIONS, list_edit_options
from leadout.coach.tools.preferences import describe_preference
from leadout.coach.tools.rider_facts import format_rider_fact
from leadout.coach.wording import (
    format_workout_name,
    format_workout_size,
    join_sentences,
)

# The less sure the classifier is that a message is a training question, the closer the match.
MIN_QUESTION_SIMILARITY = 0.1
MIN_UNCLEAR_SIMILARITY = 0.2
MIN_OFF_TOPIC_SIMILARITY = 0.3
TRAINING_CONCEPTS = {"workout", "riding", "workout_type", "event", "metric", "power", "zone"}
SYMPTOM_CONCEPTS = {"vital", "warning", "pain"}
SCOPE_TEXT = "Ask me about your training, rides, recovery or fuelling."
OFF_TOPIC_TEXT = f"That’s outside what I can help with. {SCOPE_TEXT}"
UNCLEAR_SYMPTOM_TEXT = (
    "If something feels seriously or suddenly wrong, stop riding and get medical help now. "
    "Otherwise, can you tell me what you feel, and where?"
)
NO_ANSWER_TEXT = f"I don’t have a good answer to that, and I won’t guess. {SCOPE_TEXT}"


def find_answer(rider: RiderData, request: Request, min_similarity: float) -> Reply | None:
    result = get_article_index().find_best_article(request.text)
    if result.similarity < min_similarity:
        return None
    article = result.article
    text = join_sentences(
        article.text,
        format_rider_fact(rider, request, article.rider_fact) if article.rider_fact else None,
        describe_preference(rider, ["plant_based"]) if "protein" in article.text else None,
    )
    return Reply(text, sources=article.sources)


def answer_question(rider: RiderData, request: Request) -> Reply:
    return find_answer(rider, request, MIN_QUESTION_SIMILARITY) or Reply(NO_ANSWER_TEXT)


def answer_off_topic(rider: RiderData, request: Request) -> Reply:
    return find_answer(rider, request, MIN_OFF_TOPIC_SIMILARITY) or Reply(OFF_TOPIC_TEXT)


def answer_remark(rider: RiderData, request: Request) -> Reply:
    return (
        ask_about_workout(rider, request)
        or find_answer(rider, request, MIN_OFF_TOPIC_SIMILARITY)
        or Reply("Understood. If it affects your riding, I can help.", options=STARTER_OPTIONS)
    )


def answer_unclear(rider: RiderData, request: Request) -> Reply:
    reply = ask_about_workout(rider, request) or find_answer(rider, request, MIN_UNCLEAR_SIMILARITY)
    if reply:
        return reply
    concepts = find_concepts(request.text)
    if concepts & SYMPTOM_CONCEPTS:
        return Reply(UNCLEAR_SYMPTOM_TEXT, MessageKind.QUESTION)
    if concepts.isdisjoint(TRAINING_CONCEPTS):
        return Reply(f"I didn’t catch that. {SCOPE_TEXT}", options=STARTER_OPTIONS)
    return Reply(
        "I didn’t quite follow. Is it one of these?", MessageKind.QUESTION, STARTER_OPTIONS
    )


def ask_about_workout(rider: RiderData, request: Request) -> Reply | None:
    workouts = rider.find_workouts(request.dates, None)
    if not workouts:
        return None
    workout = workouts[0]
    name = format_workout_name(workout, rider.today)
    text = f"Would you like to change {name} ({format_workout_size(workout)})?"
    return Reply(text, MessageKind.QUESTION, list_edit_options(rider, workout))
