"""Sends at most one insight a day. The caller holds the rider's lock."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import timedelta

from leadout.accounts.models import User
from leadout.coach.insights import detectors
from leadout.coach.insights.detectors import Insight
from leadout.coach.models import CoachMessage, InsightKind, Role
from leadout.coach.replies import Reply
from leadout.coach.responder import answer_requests
from leadout.coach.rider_data import RiderData
from leadout.coach.thread import (
    build_coach_message,
    get_or_create_thread,
    list_messages,
    store_message,
)
from leadout.core.context import Context
from leadout.notifications.schemas import Notice
from leadout.notifications.updates import publish_update
from leadout.plans.models import ChangeOrigin
from leadout.rides.models import Ride

MAX_RIDE_AGE = timedelta(days=3)
PATTERN_COOLDOWN = timedelta(days=21)
SINGLE_RIDE_KINDS = {InsightKind.PERSONAL_BEST, InsightKind.NOTABLE_RIDE}
RIDE_DETECTORS = [
    detectors.detect_personal_best,
    detectors.detect_rising_rpe,
    detectors.detect_notable_ride,
    detectors.detect_hard_easy_days,
]


def react_to_ride(context: Context, user: User, ride: Ride) -> None:
    """Call this for a new ride after it is matched to a workout, and never for a history import."""
    if context.now - ride.start_at <= MAX_RIDE_AGE:
        rider = RiderData(context, user)
        send_first_insight(rider, (detect(rider, ride) for detect in RIDE_DETECTORS))


def react_to_rating(context: Context, user: User, ride: Ride) -> None:
    if context.now - ride.start_at <= MAX_RIDE_AGE:
        rider = RiderData(context, user)
        send_first_insight(rider, [detectors.detect_rising_rpe(rider, ride)])


def react_to_closed_day(context: Context, user: User) -> None:
    if not user.external_plan:
        rider = RiderData(context, user)
        send_first_insight(rider, [detectors.detect_missed_weekday(rider)])


def send_first_insight(rider: RiderData, insights: Iterable[Insight | None]) -> None:
    insight = next((item for item in insights if item and not is_repeated(rider, item)), None)
    if insight is None:
        return
    thread = get_or_create_thread(rider.context, rider.user)
    if thread.last_insight_date and thread.last_insight_date >= rider.today:
        return
    thread.last_insight_date = rider.today
    message = build_coach_message(build_reply(rider, insight))
    message.initiated_by = Role.COACH
    message.insight_kind = insight.kind
    message.ride_id = insight.ride.id if insight.ride else None
    message.is_unread = True
    store_message(rider.context, rider.user, message)
    notice = Notice(title="Your Coach", body=insight.text, link="leadout://coach")
    publish_update(rider.context, rider.user.id, "coach", notice=notice)


def is_repeated(rider: RiderData, insight: Insight) -> bool:
    if insight.kind in SINGLE_RIDE_KINDS:
        return False
    is_same_kind = CoachMessage.insight_kind == insight.kind
    is_recent = CoachMessage.created_at > rider.context.now - PATTERN_COOLDOWN
    return bool(list_messages(rider.context, rider.user, is_same_kind, is_recent, limit=1))


def build_reply(rider: RiderData, insight: Insight) -> Reply:
    if insight.request and not rider.user.external_plan:
        proposal = answer_requests(rider, [insight.request], ChangeOrigin.COACH)
        if proposal.change:
            return replace(proposal, text=f"{insight.text}\n\n{proposal.text}")
    return Reply(insight.text)
