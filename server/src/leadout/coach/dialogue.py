"""One turn of a conversation, in the chat or on a call."""

from dataclasses import dataclass, replace
from datetime import timedelta
from functools import cached_property

from leadout.coach.interpreter import get_interpreter
from leadout.coach.language.follow_ups import find_option_index
from leadout.coach.language.normalization import normalize_text
from leadout.coach.language.requests import Intent, Request, WarningSign
from leadout.coach.models import CoachMessage, MessageKind, Role, VoiceCall
from leadout.coach.replies import Option, Reply
from leadout.coach.responder import answer_requests
from leadout.coach.rider_data import RiderData
from leadout.coach.thread import build_coach_message, list_messages, store_message
from leadout.coach.tools.referrals import format_referral_reminder
from leadout.coach.voice.recap import list_call_changes
from leadout.plans.changes import resolve_change
from leadout.plans.models import ChangeOrigin, ChangeState, PlanChange
from leadout.plans.patches import list_versions, read_patch
from leadout.training.planner import ScheduledWorkout, WorkoutStatus

# After this long, "it" no longer means the workout of the previous message.
FOLLOW_UP_TIMEOUT = timedelta(hours=12)
ACCEPT_REMINDERS = {
    ChangeOrigin.COACH: "Great. Tap Accept on the proposal above, and your plan will update.",
    ChangeOrigin.VOICE: "Great. It will be in your recap, ready to accept after the call.",
}


@dataclass(frozen=True)
class ModelDraft:
    """A language model's reply, and the requests that its tool calls made."""

    text: str
    requests: list[Request]


@dataclass
class Turn:
    rider: RiderData
    text: str
    call: VoiceCall | None = None

    @cached_property
    def previous(self) -> CoachMessage | None:
        messages = list_messages(self.rider.context, self.rider.user, call=self.call, limit=1)
        return messages[0] if messages else None

    @cached_property
    def previous_request(self) -> Request | None:
        stored = self.previous.answered_request if self.previous and self.is_follow_up else None
        return Request.model_validate(stored) if stored else None

    @cached_property
    def offered_options(self) -> list[Option]:
        return list(map(Option.model_validate, self.previous.options)) if self.previous else []

    @cached_property
    def chosen_option(self) -> Option | None:
        """The option that the rider tapped, typed, said or named by its position."""
        text, options = normalize_text(self.text), self.offered_options
        index = find_option_index(text)
        if options and index is not None and index < len(options):
            return options[index]
        return next((item for item in options if normalize_text(item.label) == text), None)

    @cached_property
    def requests(self) -> list[Request]:
        if self.chosen_option:
            return [self.chosen_option.request]
        workout_dates = {
            workout.date
            for workout in self.rider.workouts
            if workout.is_pending or workout.status is WorkoutStatus.MISSED
        }
        return get_interpreter().interpret_message(
            self.text, self.rider.today, workout_dates, self.previous_request
        )

    @property
    def is_follow_up(self) -> bool:
        earliest = self.rider.context.now - FOLLOW_UP_TIMEOUT
        return self.previous is not None and self.previous.created_at >= earliest

    @property
    def has_warning_sign(self) -> bool:
        return self.requests[0].intent is Intent.SAFETY

    @property
    def origin(self) -> ChangeOrigin:
        return ChangeOrigin.VOICE if self.call else ChangeOrigin.COACH

    @property
    def open_proposal(self) -> PlanChange | None:
        change = self.previous.proposed_change if self.previous else None
        return change if change and change.state is ChangeState.PROPOSED else None


def complete_turn(turn: Turn, draft: ModelDraft | None) -> tuple[CoachMessage, CoachMessage]:
    """Store the rider's message and the Coach's reply, and return both."""
    context, user = turn.rider.context, turn.rider.user
    reply = build_model_reply(turn, draft) if draft else build_built_in_reply(turn)
    sign = turn.previous_request.warning_sign if turn.previous_request else None
    if sign and sign is not WarningSign.UNCERTAIN and not turn.has_warning_sign:
        reply = replace(reply, text=f"{format_referral_reminder(sign)}\n\n{reply.text}")
    if reply.change:
        supersede_proposals(turn, reply.change)
    else:
        decline_refused_proposal(turn)
    return (
        store_message(context, user, CoachMessage(role=Role.USER, text=turn.text), turn.call),
        store_message(context, user, build_coach_message(reply), turn.call),
    )


def build_built_in_reply(turn: Turn) -> Reply:
    is_confirmation = turn.requests[0].intent is Intent.CONFIRM and turn.is_follow_up
    reply = answer_confirmation(turn) if is_confirmation else None
    return reply or answer_requests(turn.rider, turn.requests, turn.origin)


def answer_confirmation(turn: Turn) -> Reply | None:
    """A "yes" takes up an offer. It does not choose among options, or act on mere advice."""
    previous, options = turn.previous, turn.offered_options
    if turn.open_proposal:
        return Reply(ACCEPT_REMINDERS[turn.origin])
    if not (previous and options and previous.text.endswith("?")):
        return None
    if previous.kind is MessageKind.QUESTION and len(options) > 1:
        return Reply("Which one would you like?", MessageKind.QUESTION, options)
    return answer_requests(turn.rider, [options[0].request], turn.origin)


def build_model_reply(turn: Turn, draft: ModelDraft) -> Reply:
    reply = answer_requests(turn.rider, draft.requests, turn.origin)
    return replace(reply, text=draft.text, is_model_written=True)


def supersede_proposals(turn: Turn, change: PlanChange) -> None:
    """Close the proposals for change's workouts: the previous message's, or any of the call's."""
    context, user = turn.rider.context, turn.rider.user
    proposals = [turn.open_proposal] if turn.open_proposal else []
    if turn.call:
        proposals = list_call_changes(context, user, turn.call)
    changed_ids = {workout.id for workout in list_changed_workouts(change)}
    for proposal in proposals:
        is_replaced = any(workout.id in changed_ids for workout in list_changed_workouts(proposal))
        if is_replaced and proposal.state is ChangeState.PROPOSED:
            resolve_change(context, user, proposal, ChangeState.SUPERSEDED)


def decline_refused_proposal(turn: Turn) -> None:
    proposal, request = turn.open_proposal, turn.requests[0]
    if proposal is None or request.intent is not Intent.KEEP:
        return
    dates = {workout.date for workout in list_changed_workouts(proposal)}
    if not request.dates or not dates.isdisjoint(request.dates):
        resolve_change(turn.rider.context, turn.rider.user, proposal, ChangeState.DECLINED)


def list_changed_workouts(change: PlanChange) -> list[ScheduledWorkout]:
    return list_versions(read_patch(change).items)
