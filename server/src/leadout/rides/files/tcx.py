"""Reads the cycling part of a TCX activity file."""

from dataclasses import dataclass, replace

import numpy as np

from leadout.rides.activity import Activity
from leadout.rides.errors import (
    MultipleRidesError,
    NoRideDataError,
    NotCyclingError,
    RouteFileError,
)
from leadout.rides.files import sports
from leadout.rides.files.points import PointBuffer, Points, build_activity
from leadout.rides.files.xml_elements import (
    Element,
    get_local_name,
    iterate_elements,
    parse_number,
    parse_timestamp,
    read_row,
)

TCX_ROOT_NAME = "TrainingCenterDatabase"
COLUMN_BY_TAG = {
    "time": "timestamp_s",
    "latitudedegrees": "latitude_deg",
    "longitudedegrees": "longitude_deg",
    "altitudemeters": "altitude_m",
    "distancemeters": "distance_m",
    "watts": "power_w",
    "power": "power_w",
    # Version 1 writes the number in HeartRateBpm, and version 2 in its child, Value.
    "heartratebpm": "heart_rate",
    "value": "heart_rate",
    "cadence": "cadence",
}


@dataclass(frozen=True)
class Leg:
    sport: str
    activity: Activity


def read_tcx(content: bytes) -> Activity:
    legs = _read_legs(content)
    rides = [leg.activity for leg in legs if sports.is_cycling(leg.sport)] or [
        leg.activity
        for leg in legs
        if not sports.is_other_sport(leg.sport) and sports.has_cycling_data(leg.activity)
    ]
    if not rides:
        raise NotCyclingError(legs[0].sport) if legs else NoRideDataError()
    if len(rides) > 1:
        raise MultipleRidesError
    return rides[0]


def _read_legs(content: bytes) -> list[Leg]:
    legs = []
    buffer = PointBuffer()
    open_activity = None
    elements = iterate_elements(content, "Trackpoint", "Activity", "Course", allows_truncation=True)
    for element in elements:
        match get_local_name(element):
            case "Trackpoint":
                open_activity = next(element.iterancestors("{*}Activity"), None)
                # The points of a multisport transition are outside every Activity.
                if open_activity is not None:
                    buffer.append_row(read_row(element, COLUMN_BY_TAG))
            case "Activity":
                legs.append(_build_leg(element, buffer.build_points()))
                buffer, open_activity = PointBuffer(), None
            case "Course":
                raise RouteFileError
    if open_activity is not None:
        legs.append(_build_leg(open_activity, buffer.build_points(), is_truncated=True))
    return legs


def _build_leg(element: Element, points: Points, *, is_truncated: bool = False) -> Leg:
    sport = element.get("Sport", "Other")
    activity = replace(
        build_activity(points, _read_start_timestamp(element)),
        # Lap times can include pauses, so they count only for an activity with no points.
        total_duration_s=None if len(points) else _sum_laps(element, "TotalTimeSeconds"),
        total_distance_m=None if is_truncated else _sum_laps(element, "DistanceMeters"),
        device_name=element.findtext("{*}Creator/{*}Name"),
        is_indoor=sports.is_indoor(sport),
        is_power_estimated=sports.is_e_bike(sport),
    )
    return Leg(sport, activity)


def _read_start_timestamp(element: Element) -> float:
    first_lap = element.find("{*}Lap")
    return parse_timestamp(None if first_lap is None else first_lap.get("StartTime"))


def _sum_laps(element: Element, tag: str) -> float | None:
    totals = [parse_number(total.text) for total in element.iterfind(f"{{*}}Lap/{{*}}{tag}")]
    return float(np.nansum(totals)) or None
