"""Reads a GPX file, as a ride or as the points of a route."""

from dataclasses import dataclass, replace

import numpy as np

from leadout.rides.activity import Activity
from leadout.rides.errors import (
    MultipleRidesError,
    NotCyclingError,
    RouteFileError,
    UnsupportedFileError,
)
from leadout.rides.files import sports
from leadout.rides.files.points import PointBuffer, Points, build_activity
from leadout.rides.files.xml_elements import (
    Element,
    get_local_name,
    iterate_elements,
    parse_number,
    read_root_name,
    read_row,
)

GPX_ROOT_NAME = "gpx"
# A longer gap separates two rides, such as the days of a tour.
MAX_GAP_BETWEEN_TRACKS_S = 12 * 3600
COLUMN_BY_TAG = {
    "time": "timestamp_s",
    "ele": "altitude_m",
    "distance": "distance_m",
    "power": "power_w",
    "powerinwatts": "power_w",
    "watts": "power_w",
    "hr": "heart_rate",
    "heartrate": "heart_rate",
    "cad": "cadence",
    "cadence": "cadence",
    "atemp": "temperature_c",
    "temp": "temperature_c",
}


@dataclass(frozen=True)
class Track:
    name: str | None
    sport: str


def read_gpx(content: bytes) -> Activity:
    """Return the file's tracks as one ride, without those of other sports."""
    points, tracks = _read_tracks(content)
    ride_tracks = [track for track in tracks if not sports.is_other_sport(track.sport)]
    if tracks and not ride_tracks:
        raise NotCyclingError(tracks[0].sport)
    if np.isnan(points.timestamp_s).all() and len(read_gpx_points(content)):
        raise RouteFileError
    activity = build_activity(points)
    gaps_s = np.diff(np.sort(np.asarray(activity.time_s)))
    if len(ride_tracks) > 1 and gaps_s.max(initial=0) > MAX_GAP_BETWEEN_TRACKS_S:
        raise MultipleRidesError
    track = ride_tracks[0]
    # Some apps state the sport only in the name. A "club run" at a bike's speed is still a ride.
    named_sport = None if track.sport else sports.find_other_sport_in_name(track.name or "")
    if named_sport and not sports.has_cycling_data(activity):
        raise NotCyclingError(named_sport)
    return replace(
        activity,
        name=track.name,
        is_indoor=sports.is_indoor(track.sport),
        is_power_estimated=sports.is_e_bike(track.sport),
    )


def read_gpx_points(content: bytes) -> Points:
    """Return the track points or, where there are none, the route points, of any sport."""
    if read_root_name(content) != GPX_ROOT_NAME:
        raise UnsupportedFileError("GPX")
    buffers = {"trkpt": PointBuffer(), "rtept": PointBuffer()}
    for point in iterate_elements(content, *buffers):
        buffers[get_local_name(point)].append_row(_read_point(point))
    return buffers["trkpt"].build_points() or buffers["rtept"].build_points()


def _read_tracks(content: bytes) -> tuple[Points, list[Track]]:
    """Return the points that may be cycling, and every track that has points."""
    buffer = PointBuffer()
    tracks: dict[Element, Track] = {}
    for point in iterate_elements(content, "trkpt", allows_truncation=True):
        track_element = next(point.iterancestors("{*}trk"), point)
        if track_element not in tracks:
            tracks[track_element] = _read_track(track_element)
        if not sports.is_other_sport(tracks[track_element].sport):
            buffer.append_row(_read_point(point))
    return buffer.build_points(), list(tracks.values())


def _read_track(track_element: Element) -> Track:
    sport = track_element.findtext("{*}type", "").strip()
    return Track(track_element.findtext("{*}name"), sports.STRAVA_SPORT_BY_CODE.get(sport, sport))


def _read_point(point: Element) -> dict[str, float]:
    return {
        "latitude_deg": parse_number(point.get("lat")),
        "longitude_deg": parse_number(point.get("lon")),
        **read_row(point, COLUMN_BY_TAG),
    }
