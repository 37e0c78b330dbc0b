"""Suggests a new FTP from the best recent 20 minutes.

The prompt is derived when read, so there is at most one however many rides arrive at once.
"""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.models import Ride
from leadout.training.power_curve import CURVE_DURATIONS_S
from leadout.training.thresholds import FTP_PERCENT_OF_TEST_POWER, FTP_TEST_DURATION_S

RECENT_PERIOD = timedelta(days=42)
MIN_PERCENT_OF_CURRENT_FTP = 103
# Outside this range the meter is faulty, and the profile would refuse the suggested FTP.
PLAUSIBLE_TEST_POWER_W = (60, 600)


@dataclass(frozen=True)
class FtpPrompt:
    ride_id: UUID
    best_power_w: int
    suggested_ftp_w: int
    current_ftp_w: float | None


def find_ftp_prompt(context: Context, user: User) -> FtpPrompt | None:
    # PostgreSQL arrays count from 1.
    test_power = Ride.power_curve[CURVE_DURATIONS_S.index(FTP_TEST_DURATION_S) + 1]
    best = context.session.execute(
        select(Ride.id, Ride.ftp_w, Ride.is_ftp_prompt_dismissed, test_power.label("watts"))
        .where(_is_recent_ride(context, user), test_power.between(*PLAUSIBLE_TEST_POWER_W))
        .order_by(test_power.desc(), Ride.start_at)
        .limit(1)
    ).first()
    if best is None or best.is_ftp_prompt_dismissed:
        return None
    # A rider who lowered their FTP after the ride, as after an illness, is not asked to undo it.
    reference_ftp_w = max(user.ftp_w or 0, best.ftp_w or 0)
    if best.watts * FTP_PERCENT_OF_TEST_POWER < reference_ftp_w * MIN_PERCENT_OF_CURRENT_FTP:
        return None
    suggested_ftp_w = round(best.watts * FTP_PERCENT_OF_TEST_POWER / 100)
    return FtpPrompt(best.id, round(best.watts), suggested_ftp_w, user.ftp_w)


def dismiss_ftp_prompt(context: Context, user: User) -> None:
    """Keep the current FTP until a later ride beats every recent one."""
    context.session.execute(
        update(Ride).where(_is_recent_ride(context, user)).values(is_ftp_prompt_dismissed=True)
    )
    publish_update(context, user.id, "rides")


def _is_recent_ride(context: Context, user: User) -> ColumnElement[bool]:
    first_date = user.get_local_date(context.now) - RECENT_PERIOD
    return (Ride.user_id == user.id) & (Ride.date >= first_date)
