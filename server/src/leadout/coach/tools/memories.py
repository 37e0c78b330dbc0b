"""Saves, lists and forgets memory items."""

from leadout.coach.language.facts import find_injury_subject
from leadout.coach.language.normalization import list_content_stems
from leadout.coach.language.requests import Intent, Request
from leadout.coach.memory import (
    delete_memory_item,
    find_blocked_weekdays,
    list_memory_items,
    save_memory_item,
)
from leadout.coach.models import MemoryCategory, MemoryItem, MessageKind
from leadout.coach.replies import MAX_OPTION_COUNT, Option, Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import list_edit_options
from leadout.coach.tools.preferences import find_advice, find_disliked_workout
from leadout.coach.tools.schedule import format_countdown
from leadout.coach.tools.thresholds import format_ftp
from leadout.coach.wording import format_workout_name, join_sentences
from leadout.training.rounding import round_half_up

ADVICE_BY_BODY_PART = {
    "knee": "Use easier gears at a higher cadence, and check your saddle height and cleats.",
    "back": "Change position often, stand up now and then, and check your reach to the bars.",
    "neck": "Relax your shoulders, and try a higher or shorter position on the bars.",
    "hand": "Move your hands often, and keep your elbows soft.",
    "achill": "Avoid big gears and standing efforts, and try your cleats a little further back.",
    "saddl": "Keep it clean and dry, and give it a few days off if sitting hurts.",
}
FORGET_ALL_STEMS = set(list_content_stems("forget delete wipe clear everything memory notes"))


def remember_goal(rider: RiderData, request: Request) -> Reply:
    item = save_memory_item(rider.context, rider.user, MemoryCategory.GOAL, request.wording)
    text = join_sentences(
        "That’s a good goal, and I’ve saved it.",
        format_ftp(rider) if item.subject in {"power", "weight"} else format_countdown(rider),
        f"Your Fitness is {round_half_up(rider.fitness.fitness)} today, and steady weeks are what "
        "move it.",
    )
    option = Option(label="Am I on track?", request=Request(intent=Intent.ASK_PROGRESS))
    return Reply(text, memories=[item], options=[option])


def remember_injury(rider: RiderData, request: Request) -> Reply:
    item = save_memory_item(rider.context, rider.user, MemoryCategory.INJURY, request.wording)
    hard_workouts = rider.find_workouts((), "hard")
    text = join_sentences(
        "Thanks for telling me. I’ve noted it and will keep it in mind.",
        *(ADVICE_BY_BODY_PART.get(part) for part in item.subject.split()),
        "Don’t ride through sharp or worsening pain. Have it looked at if it persists, and get "
        "medical help now if it is sudden or severe.",
        "Shall I ease your next hard workout?" if hard_workouts else None,
    )
    options = list_edit_options(rider, hard_workouts[0]) if hard_workouts else []
    return Reply(text, memories=[item], options=options)


def remember_preference(rider: RiderData, request: Request) -> Reply:
    item = save_memory_item(rider.context, rider.user, MemoryCategory.PREFERENCE, request.wording)
    text = "Good to know, and I’ll remember it."
    if find_blocked_weekdays(item):
        return offer_free_weekday(rider, item, text)
    if workout := find_disliked_workout(rider, item.text):
        name = format_workout_name(workout, rider.today)
        text += f" Your next one is {name}. I can change it, or you can swap it on Plan."
        return Reply(text, memories=[item], options=list_edit_options(rider, workout))
    advice = find_advice(item.text) or "swap any workout that doesn’t suit you on Plan"
    return Reply(f"{text} My tip: {advice}.", memories=[item])


def remember_schedule(rider: RiderData, request: Request) -> Reply:
    item = save_memory_item(rider.context, rider.user, MemoryCategory.SCHEDULE, request.wording)
    return offer_free_weekday(rider, item, "Got it. I’ll remember that when we move workouts.")


def offer_free_weekday(rider: RiderData, item: MemoryItem, opening: str) -> Reply:
    weekdays = find_blocked_weekdays(item)
    dates = (workout.date for workout in rider.upcoming_workouts)
    day = next((day for day in dates if day.weekday() in weekdays), None)
    if day is None:
        reassurance = "Nothing in your plan clashes with it." if weekdays else None
        return Reply(join_sentences(opening, reassurance), memories=[item])
    option = Option(
        label=f"Keep {day:%A}s free", request=Request(intent=Intent.FREE_WEEKDAY, dates=(day,))
    )
    text = f"{opening} Your plan has workouts on {day:%A}s. Would you like to keep that day free?"
    return Reply(text, memories=[item], options=[option])


def describe_memory(rider: RiderData, _request: Request) -> Reply:
    lines = [
        f"• {category.capitalize()}: {item.text}"
        for category in MemoryCategory
        for item in rider.list_memories(category)
    ]
    if not lines:
        invitation = (
            "Tell me about your goals, injuries, preferences or schedule, and I’ll keep them."
        )
        return Reply(join_sentences("I have no notes yet.", format_countdown(rider), invitation))
    return Reply("\n".join(["Here’s what I remember. You can delete any of it in Memory.", *lines]))


def forget_memory(rider: RiderData, request: Request) -> Reply:
    """Delete an item only when request quotes it, as the option that confirms the deletion does."""
    items = list_memory_items(rider.context, rider.user)
    if quoted := next((item for item in items if item.text == request.wording), None):
        delete_memory_item(rider.context, rider.user, quoted.id)
        return Reply("Done. I’ve deleted that note and won’t use it again.")
    matches = [item for item in items if is_about_item(request.text, item)]
    if not matches:
        return Reply("Good to know. I have no note about that, and you can check mine in Memory.")
    options = [
        Option(
            label=f"Forget “{item.text}”", request=Request(intent=Intent.FORGET, wording=item.text)
        )
        for item in matches[:MAX_OPTION_COUNT]
    ]
    return Reply("Thanks for the update. Shall I delete my note?", MessageKind.QUESTION, options)


def is_about_item(text: str, item: MemoryItem) -> bool:
    if body_parts := find_injury_subject(text) - {"left", "right"}:
        return not body_parts.isdisjoint(item.subject.split())
    stems = set(list_content_stems(text)) - FORGET_ALL_STEMS
    return not stems or not stems.isdisjoint(list_content_stems(f"{item.category} {item.text}"))


def describe_injury_caution(rider: RiderData, body_parts: set[str] | None = None) -> str | None:
    """Recall the newest injury, of one of body_parts if they are given."""
    injuries = [
        item
        for item in rider.list_memories(MemoryCategory.INJURY)
        if body_parts is None or body_parts.intersection(item.subject.split())
    ]
    return f"You told me “{injuries[0].text}”, so back off if you feel it." if injuries else None
