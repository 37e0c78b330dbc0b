"""Runs a message's requests through the tools, and proposes their edits as one PlanChange."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from leadout.coach.language.requests import Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Reply, merge_replies
from leadout.coach.rider_data import RiderData
from leadout.coach.schemas import FormEffect
from leadout.coach.tools import TOOLS_BY_INTENT
from leadout.coach.wording import join_sentences
from leadout.core.errors import ApiError
from leadout.plans.edits import PlanEdit, SaveUnavailablePeriod, WorkoutEdit
from leadout.plans.models import ChangeOrigin
from leadout.plans.patches import Patch, read_patch
from leadout.plans.proposals import propose_change

CONFIRMATION_PROMPTS = {
    ChangeOrigin.COACH: "Nothing changes until you accept.",
    ChangeOrigin.VOICE: "You can confirm that after the call.",
}


def answer_requests(rider: RiderData, requests: Sequence[Request], origin: ChangeOrigin) -> Reply:
    replies = drop_redundant_replies(rider, [run_tool(rider, request) for request in requests])
    # The proposal's card follows the text, so the text that describes it comes last.
    reply = merge_replies(sorted(replies, key=lambda item: bool(item.edits)))
    if reply.edits:
        reply = propose_edits(rider, reply, origin)
    return replace(reply, answered_request=requests[-1] if requests else None)


def run_tool(rider: RiderData, request: Request) -> Reply:
    try:
        return TOOLS_BY_INTENT[request.intent](rider, request)
    except ApiError as error:
        return Reply(error.message)


def drop_redundant_replies(rider: RiderData, replies: list[Reply]) -> list[Reply]:
    """Keep one edit per workout: time off wins, then the later, as in "can't do it, move it"."""
    retained: list[Reply] = []
    edited_ids: set[UUID] = set()
    has_edits = any(reply.edits for reply in replies)
    for reply in sorted(replies, key=count_days_off)[::-1]:
        workout_ids = {item for edit in reply.edits for item in list_workout_ids(rider, edit)}
        is_needless_question = has_edits and reply.kind is MessageKind.QUESTION
        is_repeated = reply.edits and any(reply.edits == other.edits for other in retained)
        if edited_ids.isdisjoint(workout_ids) and not (is_needless_question or is_repeated):
            retained.append(reply)
            edited_ids |= workout_ids
    return sorted(retained, key=replies.index)


def count_days_off(reply: Reply) -> int:
    edits = reply.edits
    return sum(edit.period.day_count for edit in edits if isinstance(edit, SaveUnavailablePeriod))


def list_workout_ids(rider: RiderData, edit: PlanEdit) -> list[UUID]:
    if isinstance(edit, SaveUnavailablePeriod):
        first, last = edit.period.start_date, edit.period.end_date
        return [item.id for item in rider.upcoming_workouts if first <= item.date <= last]
    return [edit.workout_id] if isinstance(edit, WorkoutEdit) else []


def propose_edits(rider: RiderData, reply: Reply, origin: ChangeOrigin) -> Reply:
    try:
        change = propose_change(rider.context, rider.user, origin, reply.edits)
    except ApiError as error:
        return Reply(f"I can’t make that change. {error.message}", memories=reply.memories)
    patch = read_patch(change)
    return replace(
        reply,
        text=join_sentences(reply.text, format_race_day_cost(patch), CONFIRMATION_PROMPTS[origin]),
        change=change,
        form_effect=compute_form_effect(rider, patch),
    )


def format_race_day_cost(patch: Patch) -> str | None:
    if patch.race_day is None:
        return None
    before, after = (f"{day.fitness:.1f}" for day in (patch.race_day.before, patch.race_day.after))
    if before == after:
        return f"Race-day Fitness stays at {after}."
    return f"Race-day Fitness would go from {before} to {after}."


def compute_form_effect(rider: RiderData, patch: Patch) -> FormEffect | None:
    removed = [item.before for item in patch.items if item.before and item.before.is_pending]
    added = [item.after for item in patch.items if item.after and item.after.is_pending]
    last_date = max((workout.date for workout in (*removed, *added)), default=None)
    for workout in rider.upcoming_workouts:
        if last_date and workout.date > last_date:
            before = rider.project_day(workout.date).form
            after = rider.project_day(workout.date, removed, added).form
            return FormEffect(date=workout.date, before=round(before, 1), after=round(after, 1))
    return None
