"""Sizes race week to the rider's actual Form."""

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.adjustments import is_key_used, submit_adjustment
from leadout.plans.edits import ResizeRaceWeek
from leadout.plans.events import list_events
from leadout.plans.planner_state import load_planner_state
from leadout.training.dates import ONE_WEEK
from leadout.training.planner import EventKind, find_race_week_event, needs_race_week_cut


def size_race_week(context: Context, user: User, *, is_new_day: bool = False) -> None:
    """Resize the taper at most once, and cut it at most once. Nothing follows the cut.

    Only a new day resizes, because today's hard ride may call for the cut tomorrow.
    """
    if not _has_race_within_week(context, user):
        return
    state = load_planner_state(context, user)
    event = find_race_week_event(state)
    if event is None:
        return
    cut_key = f"race_week_cut:{event.id}:{event.date}"
    resize_key = f"race_week_resize:{event.id}:{event.date}"
    if needs_race_week_cut(state):
        submit_adjustment(context, user, ResizeRaceWeek(), deduplication_key=cut_key)
    elif is_new_day and not is_key_used(context, user, cut_key):
        submit_adjustment(context, user, ResizeRaceWeek(), deduplication_key=resize_key)


def _has_race_within_week(context: Context, user: User) -> bool:
    """Spares the midnight job from loading the whole plan of every rider."""
    last_date = user.get_local_date(context.now) + ONE_WEEK
    return any(
        event.kind is not EventKind.CLUB and event.date <= last_date
        for event in list_events(context, user)
    )
