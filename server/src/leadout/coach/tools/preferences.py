"""Advice that follows from the rider's remembered preferences."""

from leadout.coach.language.preferences import parse_preference
from leadout.coach.models import MemoryCategory
from leadout.coach.rider_data import RiderData
from leadout.training.planner import ScheduledWorkout

OUTDOOR_ADVICE = "ride outside, and use a steady climb or a quiet road for any efforts"
WORKOUT_TOPICS = ["vo2", "sweetspot", "threshold", "anaerobic", "hard", "long"]
# Keyed by topic, and whether the rider likes it.
ADVICE_BY_PREFERENCE = {
    **{(topic, False): "swap that workout on Plan when you dread it" for topic in WORKOUT_TOPICS},
    ("outdoors", True): OUTDOOR_ADVICE,
    ("indoors", False): OUTDOOR_ADVICE,
    ("indoors", True): "ride in the player, with a strong fan and an extra bottle",
    ("morning", True): "have a little carbohydrate first, and warm up for longer",
    ("evening", True): "aim to finish hard work two hours before bed",
    ("plant_based", True): "get your protein from soya, beans, lentils and grains",
    ("climbing", True): "ride your longer efforts up a hill",
    ("group", True): "add your group rides on Plan, and the week will fit around them",
}


def find_advice(fact: str, topics: list[str] | None = None) -> str | None:
    """Return the advice for fact, if it is about one of topics. None stands for every topic."""
    for topic, is_liked in parse_preference(fact).items():
        advice = ADVICE_BY_PREFERENCE.get((topic, is_liked))
        if advice and (topics is None or topic in topics):
            return advice
    return None


def describe_preference(rider: RiderData, topics: list[str]) -> str | None:
    for item in rider.list_memories(MemoryCategory.PREFERENCE):
        if advice := find_advice(item.text, topics):
            return f"You said “{item.text}”, so {advice}."
    return None


def describe_workout_preference(rider: RiderData, workout: ScheduledWorkout) -> str | None:
    topics = rider.list_kinds(workout)
    if workout.is_ride:
        topics += ["indoors", "outdoors"]
    if workout.is_hard:
        topics += ["morning", "evening", "climbing"]
    return describe_preference(rider, topics)


def find_disliked_workout(rider: RiderData, fact: str) -> ScheduledWorkout | None:
    topics = {topic for topic, is_liked in parse_preference(fact).items() if not is_liked}
    workouts = (item for item in rider.upcoming_workouts if topics & set(rider.list_kinds(item)))
    return next(workouts, None)
