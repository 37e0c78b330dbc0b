"""Answers from the articles, tied to the rider's numbers, and the fallbacks when none fits."""

from dataclasses import replace

from leadout.coach.knowledge.articles import Article, load_articles
from leadout.coach.knowledge.search import search_articles
from leadout.coach.language.facts import find_injury_subject
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Intent, Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Option, Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.memories import describe_injury_caution
from leadout.coach.tools.options import STARTER_OPTIONS, list_edit_options
from leadout.coach.tools.preferences import describe_preference
from leadout.coach.tools.rider_facts import format_rider_fact
from leadout.coach.wording import format_workout_name, format_workout_size, join_sentences

# An article needs a higher score where the classifier did not take the message for a question.
MIN_ANSWER_SCORE = 0.34
MIN_UNASKED_ANSWER_SCORE = 0.5
MIN_TOPIC_SCORE = 0.14
MAX_TOPIC_COUNT = 3
TRAINING_CONCEPTS = {"workout", "riding", "workout_type", "event", "metric", "power", "zone"}
SCOPE_TEXT = "Ask me about your training, rides, recovery or fuelling."
OFF_TOPIC_TEXT = f"That’s outside what I can help with. {SCOPE_TEXT}"
UNCLEAR_SYMPTOM_TEXT = (
    "If something feels seriously or suddenly wrong, stop riding and get medical help now. "
    "Otherwise, can you tell me what you feel, and where?"
)
NO_ANSWER_TEXT = f"I don’t have a good answer to that, and I won’t guess. {SCOPE_TEXT}"
UNSURE_TEXT = "I’m not sure that I have the answer, and I won’t guess. Would one of these help?"


def answer_question(rider: RiderData, request: Request) -> Reply:
    for article in load_articles():
        if article.title == request.article_title:
            return present_article(rider, request, article)
    return (
        find_answer(rider, request)
        or offer_topics(request, MIN_TOPIC_SCORE)
        or Reply(NO_ANSWER_TEXT)
    )


def offer_related_topics(_rider: RiderData, request: Request) -> Reply:
    text = "That’s all I have on it."
    if options := list_topic_options(request, MIN_TOPIC_SCORE)[1:]:
        return Reply(f"{text} Would one of these help?", MessageKind.QUESTION, options)
    return Reply(f"{text} {SCOPE_TEXT}")


def answer_off_topic(rider: RiderData, request: Request) -> Reply:
    answer = find_answer(rider, request, MIN_UNASKED_ANSWER_SCORE)
    return answer or Reply(OFF_TOPIC_TEXT, options=list_topic_options(request, MIN_ANSWER_SCORE))


def answer_remark(rider: RiderData, request: Request) -> Reply:
    options = list_topic_options(request, MIN_ANSWER_SCORE) or STARTER_OPTIONS
    return (
        ask_about_workout(rider, request)
        or find_answer(rider, request, MIN_UNASKED_ANSWER_SCORE)
        or Reply("Understood. If it affects your riding, I can help.", options=options)
    )


def answer_unclear(rider: RiderData, request: Request) -> Reply:
    return (
        find_answer(rider, request, MIN_UNASKED_ANSWER_SCORE)
        or ask_about_workout(rider, request)
        or offer_topics(request, MIN_ANSWER_SCORE)
        or ask_for_rewording(request)
    )


def find_answer(
    rider: RiderData, request: Request, min_score: float = MIN_ANSWER_SCORE
) -> Reply | None:
    """Return the best article of at least min_score, with the next best as options."""
    best = search_articles(request.text)[0]
    if best.score < min_score:
        return None
    reply = present_article(rider, request, best.article)
    return replace(reply, options=list_topic_options(request, min_score)[1:])


def present_article(rider: RiderData, request: Request, article: Article) -> Reply:
    text = join_sentences(
        article.text,
        format_rider_fact(rider, request, article.rider_fact) if article.rider_fact else None,
        describe_preference(rider, ["plant_based"]) if "protein" in article.text else None,
        describe_injury_caution(rider, find_injury_subject(article.text)),
    )
    return Reply(text, sources=article.sources)


def offer_topics(request: Request, min_score: float) -> Reply | None:
    options = list_topic_options(request, min_score)
    return Reply(UNSURE_TEXT, MessageKind.QUESTION, options) if options else None


def list_topic_options(request: Request, min_score: float) -> list[Option]:
    results = search_articles(request.text)[:MAX_TOPIC_COUNT]
    return [
        Option(
            label=title,
            request=request.model_copy(update={"intent": Intent.KNOWLEDGE, "article_title": title}),
        )
        for title in (result.article.title for result in results if result.score >= min_score)
    ]


def ask_for_rewording(request: Request) -> Reply:
    concepts = find_concepts(request.text)
    if "pain" in concepts:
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
