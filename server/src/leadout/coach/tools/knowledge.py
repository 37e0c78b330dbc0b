"""Answers from the articles, tied to the rider's numbers, and the fallbacks when none fits."""

from collections.abc import Callable
from functools import partial

from leadout.coach.knowledge.search import get_article_index
from leadout.coach.language.durations import find_minutes
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.fitness import format_fitness
from leadout.coach.tools.options import STARTER_OPTIONS, list_edit_options
from leadout.coach.tools.rides import format_bests, format_last_ride
from leadout.coach.tools.schedule import format_countdown, format_totals
from leadout.coach.tools.thresholds import (
    format_ftp,
    format_heart_rates,
    format_sweet_spot,
    format_zone,
)
from leadout.coach.wording import (
    format_minutes,
    format_workout_name,
    format_workout_size,
    join_sentences,
)
from leadout.training.load import SECONDS_PER_HOUR, SECONDS_PER_MINUTE

# The less sure the classifier is that a message is a training question, the closer the match.
MIN_QUESTION_SIMILARITY = 0.1
MIN_UNCLEAR_SIMILARITY = 0.2
MIN_OFF_TOPIC_SIMILARITY = 0.3
TRAINING_CONCEPTS = {"workout", "riding", "workout_type", "event", "metric", "power", "zone"}
# Grams of carbohydrate an hour, for a ride longer than the hours (Jeukendrup 2014).
CARBOHYDRATE_RATES = [(3, 90), (2, 60), (1, 30)]
SCOPE_TEXT = "Ask me about your training, rides, recovery or fuelling."
OFF_TOPIC_TEXT = f"That’s outside what I can help with. {SCOPE_TEXT}"
NO_ANSWER_TEXT = f"I don’t have a good answer to that, and I won’t guess. {SCOPE_TEXT}"


def format_long_ride(rider: RiderData) -> str | None:
    for workout in rider.find_workouts((), "long"):
        name = format_workout_name(workout, rider.today)
        return f"Your next long ride is {name} ({format_workout_size(workout)})."
    return None


RIDER_FACTS: dict[str, Callable[[RiderData], str | None]] = {
    "fitness": format_fitness,
    "week": format_totals,
    "last_ride": format_last_ride,
    "long_ride": format_long_ride,
    "bests": format_bests,
    "event": format_countdown,
    "ftp": format_ftp,
    "heart_rate": format_heart_rates,
    "sweet_spot": format_sweet_spot,
    **{f"zone_{index + 1}": partial(format_zone, zone_index=index) for index in range(6)},
}


def format_fuel(rider: RiderData, request: Request) -> str | None:
    """Size the fuel to the duration, event or workout in request, else to the next long ride."""
    event = rider.target_event
    if minutes := find_minutes(request.text.replace("per hour", "").replace("an hour", "")):
        subject, duration_s = "that ride", max(minutes) * SECONDS_PER_MINUTE
    elif event and "event" in find_concepts(request.text):
        subject, duration_s = event.name, event.expected_duration_s
    elif workouts := rider.find_workouts(request.dates, "long"):
        subject, duration_s = format_workout_name(workouts[0], rider.today), workouts[0].duration_s
    else:
        return None
    hours = duration_s / SECONDS_PER_HOUR
    rate = next((rate for min_hours, rate in CARBOHYDRATE_RATES if hours > min_hours), 0)
    amount = f"take up to {rate * hours:.0f} g in all" if rate else "water is enough"
    return f"For {subject} ({format_minutes(duration_s)}), {amount}."


def find_answer(rider: RiderData, request: Request, min_similarity: float) -> Reply | None:
    result = get_article_index().find_best_article(request.text)
    if result.similarity < min_similarity:
        return None
    article = result.article
    fact = None
    if article.rider_fact == "fuel":
        fact = format_fuel(rider, request)
    elif article.rider_fact:
        fact = RIDER_FACTS[article.rider_fact](rider)
    return Reply(join_sentences(article.text, fact), sources=article.sources)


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
    if find_concepts(request.text).isdisjoint(TRAINING_CONCEPTS):
        return Reply(OFF_TOPIC_TEXT, options=STARTER_OPTIONS)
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
