"""FTP, threshold HR and weight by effective date."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from leadout.accounts.models import ThresholdEntry, ThresholdKind, User
from leadout.core.context import Context
from leadout.training.thresholds import Thresholds


def record_threshold(context: Context, user: User, kind: ThresholdKind) -> None:
    """Add the rider's current value of kind to its history, effective today."""
    context.session.add(
        ThresholdEntry(
            user_id=user.id,
            kind=kind,
            effective_date=user.get_local_date(context.now),
            value=getattr(user, kind),
        )
    )


def list_threshold_entries(context: Context, user: User) -> Sequence[ThresholdEntry]:
    """Return the history of all three kinds, oldest first."""
    return context.session.scalars(
        select(ThresholdEntry).where(ThresholdEntry.user_id == user.id).order_by(ThresholdEntry.id)
    ).all()


def select_thresholds(entries: Sequence[ThresholdEntry], on_date: date) -> Thresholds:
    """Return the values in effect on on_date. A kind's first entry also covers earlier dates."""
    values: dict[ThresholdKind, float | None] = {}
    for entry in entries:
        if entry.kind not in values or entry.effective_date <= on_date:
            values[entry.kind] = entry.value
    thr_hr = values.get(ThresholdKind.THRESHOLD_HR)
    return Thresholds(
        ftp_w=values.get(ThresholdKind.FTP),
        thr_hr=None if thr_hr is None else int(thr_hr),
        weight_kg=values.get(ThresholdKind.WEIGHT),
    )
