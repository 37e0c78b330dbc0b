from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from leadout.core.database import Base, UserOwned


class EventRoute(UserOwned, Base):
    """The elevation profile of an event's GPX file. Positions are never stored."""

    __tablename__ = "event_routes"
    __table_args__ = (Index(None, "user_id"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    file_name: Mapped[str]
    distance_m: Mapped[float]
    # None if the file has no elevation.
    elevation_gain_m: Mapped[float | None]
    compressed_altitudes: Mapped[bytes]
    # The fields of each route_file.Waypoint.
    waypoints: Mapped[list[dict[str, Any]]]
