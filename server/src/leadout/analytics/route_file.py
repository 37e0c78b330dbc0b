"""Reads an event's route from a GPX file."""

from dataclasses import dataclass
from itertools import islice

import numpy as np

from leadout.core.byte_sizes import MEGABYTE
from leadout.rides.errors import RideFileError
from leadout.rides.files.gpx import read_gpx_points
from leadout.rides.files.points import Points
from leadout.rides.files.reader import unpack_file
from leadout.rides.files.xml_elements import iterate_elements, parse_number
from leadout.rides.limits import MAX_NAME_LENGTH
from leadout.training.ride_streams import Series
from leadout.training.route.profile import RouteProfile, build_profile
from leadout.training.track import EARTH_RADIUS_M, compute_elevation_gain, compute_track_distances

MAX_ROUTE_FILE_BYTES = 32 * MEGABYTE
MIN_DISTANCE_M = 500
MAX_DISTANCE_M = 1_500_000
MIN_ALTITUDE_M = -450
MAX_ALTITUDE_M = 6_500
MAX_WAYPOINT_COUNT = 200
MAX_WAYPOINT_OFFSET_M = 100


class EmptyRouteError(RideFileError):
    code = "empty_route"
    template = f"This GPX file holds no route, or one shorter than {MIN_DISTANCE_M} m."


class RouteTooLongError(RideFileError):
    code = "route_too_long"
    template = f"This route is too long. The limit is {MAX_DISTANCE_M // 1000:,} km."


@dataclass(frozen=True)
class Waypoint:
    name: str
    distance_m: float


@dataclass(frozen=True)
class RouteFile:
    profile: RouteProfile
    elevation_gain_m: float | None
    waypoints: list[Waypoint]


def read_route(content: bytes) -> RouteFile:
    content = unpack_file(content)
    points = read_gpx_points(content)
    distances_m = compute_track_distances(points.latitude_deg, points.longitude_deg)
    has_position = ~np.isnan(distances_m)
    points, distances_m = points.select_rows(has_position), distances_m[has_position]
    if distances_m.max(initial=0) < MIN_DISTANCE_M:
        raise EmptyRouteError
    if distances_m[-1] > MAX_DISTANCE_M:
        raise RouteTooLongError
    altitudes_m = _clean_altitudes(points.altitude_m)
    return RouteFile(
        profile=build_profile(distances_m, altitudes_m),
        elevation_gain_m=compute_elevation_gain(altitudes_m),
        waypoints=_read_waypoints(content, points, distances_m),
    )


def _clean_altitudes(altitudes_m: Series) -> Series:
    """Route planners write 0 or a value such as -32768 where they have no elevation."""
    is_in_range = (altitudes_m >= MIN_ALTITUDE_M) & (altitudes_m <= MAX_ALTITUDE_M)
    return np.where(is_in_range & (altitudes_m != 0), altitudes_m, np.nan)


def _read_waypoints(content: bytes, points: Points, distances_m: Series) -> list[Waypoint]:
    """Return the named waypoints that lie on the route."""
    waypoints = []
    for element in islice(iterate_elements(content, "wpt"), MAX_WAYPOINT_COUNT):
        name = element.findtext("{*}name", "").strip()[:MAX_NAME_LENGTH]
        offsets_m = _compute_offsets(
            points, parse_number(element.get("lat")), parse_number(element.get("lon"))
        )
        index = offsets_m.argmin()
        if name and offsets_m[index] <= MAX_WAYPOINT_OFFSET_M:
            waypoints.append(Waypoint(name, float(distances_m[index])))
    return waypoints


def _compute_offsets(points: Points, latitude_deg: float, longitude_deg: float) -> Series:
    """Return each point's distance from a position, on a flat projection around that position."""
    north_deg = points.latitude_deg - latitude_deg
    east_deg = (points.longitude_deg - longitude_deg) * np.cos(np.radians(latitude_deg))
    offsets_rad: Series = np.radians(np.hypot(north_deg, east_deg))
    return offsets_rad * EARTH_RADIUS_M
