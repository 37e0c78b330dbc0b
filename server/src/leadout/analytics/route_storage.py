import zlib
from dataclasses import asdict

import numpy as np

from leadout.analytics.models import EventRoute
from leadout.analytics.route_file import RouteFile
from leadout.core.context import Context
from leadout.plans.models import Event
from leadout.rides.recordings import clean_name
from leadout.training.route.profile import RouteProfile

ALTITUDE_TYPE = np.dtype("<f4")


def store_route(context: Context, event: Event, file_name: str, route: RouteFile) -> None:
    """Add the event's route, or replace the one that it has."""
    context.session.merge(
        EventRoute(
            user_id=event.user_id,
            event_id=event.id,
            file_name=clean_name(file_name) or "route.gpx",
            distance_m=route.profile.distance_m,
            elevation_gain_m=route.elevation_gain_m,
            compressed_altitudes=zlib.compress(
                route.profile.altitudes_m.astype(ALTITUDE_TYPE).tobytes()
            ),
            waypoints=[asdict(waypoint) for waypoint in route.waypoints],
        )
    )
    context.session.flush()


def load_profile(route: EventRoute) -> RouteProfile:
    altitudes_m = np.frombuffer(zlib.decompress(route.compressed_altitudes), ALTITUDE_TYPE)
    return RouteProfile(route.distance_m, altitudes_m.astype(np.float64))
