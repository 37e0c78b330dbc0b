"""Queries that every feature needs."""

from typing import TypeVar
from uuid import UUID

from leadout.core.context import Context
from leadout.core.database import UserOwned
from leadout.core.errors import NotFoundError

RowT = TypeVar("RowT", bound=UserOwned)


def get_owned_row(context: Context, model: type[RowT], row_id: UUID, user_id: UUID) -> RowT:
    """Return the row, or raise NotFoundError if it is absent or belongs to another rider."""
    row = context.session.get(model, row_id)
    if row is None or row.user_id != user_id:
        raise NotFoundError("not_found", "We couldn’t find that. It may have been removed.")
    return row
