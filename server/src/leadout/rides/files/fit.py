"""Reads the cycling part of a FIT activity file."""

import math
import re
from dataclasses import replace

import numpy as np

from leadout.core.byte_sizes import MEGABYTE
from leadout.rides.activity import Activity
from leadout.rides.errors import (
    FileTooLargeError,
    NotActivityError,
    NotCyclingError,
    RouteFileError,
)
from leadout.rides.files import sports
from leadout.rides.files.fit_messages import (
    Message,
    decode_fit,
    get_number,
    get_unix_time,
    read_file_id,
)
from leadout.rides.files.points import Points, build_activity
from leadout.rides.limits import MAX_FIT_MB

GENERIC = "generic"


def read_fit(content: bytes) -> Activity:
    if len(content) > MAX_FIT_MB * MEGABYTE:
        raise FileTooLargeError(MAX_FIT_MB)
    file_id = read_file_id(content)
    _check_file_type(file_id)
    fit = decode_fit(content)
    sessions = _remove_repeated_sessions(fit.messages_by_name["session"])
    # A file that was cut off has no session, but usually opens with a sport message.
    legs = sessions or fit.messages_by_name["sport"][:1] or [{}]
    ride_legs = _select_ride_legs(legs)
    points = fit.records.build_points()
    if ride_legs != legs:
        points = _select_leg_points(points, ride_legs)
    activity = build_activity(points, get_unix_time(ride_legs[0], "start_time"))
    labels = _get_sport_labels(ride_legs[0])
    if ride_legs[0].get("sport") and _is_generic(labels) and not sports.has_cycling_data(activity):
        raise NotCyclingError(GENERIC)

    summaries = [] if fit.is_truncated else ride_legs
    return replace(
        activity,
        pauses_s=_list_pauses(fit.messages_by_name["event"], activity.start_at.timestamp()),
        total_duration_s=_sum_field(summaries, "total_timer_time"),
        total_distance_m=_sum_field(summaries, "total_distance"),
        total_ascent_m=_sum_field(summaries, "total_ascent"),
        device_name=_format_device_name(file_id),
        is_indoor=sports.is_indoor(*labels),
        is_power_estimated=sports.is_e_bike(*labels),
    )


def _check_file_type(file_id: Message) -> None:
    file_type = file_id.get("type", "activity")
    if file_type == "course":
        raise RouteFileError
    if file_type != "activity":
        raise NotActivityError


def _remove_repeated_sessions(sessions: list[Message]) -> list[Message]:
    return list({repr(session): session for session in sessions}.values())


def _get_sport_labels(leg: Message) -> tuple[str, str]:
    return str(leg.get("sport", GENERIC)), str(leg.get("sub_sport", GENERIC))


def _is_generic(labels: tuple[str, str]) -> bool:
    return labels[0] == GENERIC and not sports.is_cycling(labels[1])


def _select_ride_legs(legs: list[Message]) -> list[Message]:
    """Return the cycling legs or, with none, those that name no sport."""
    cycling_legs = [leg for leg in legs if any(map(sports.is_cycling, _get_sport_labels(leg)))]
    generic_legs = [leg for leg in legs if _is_generic(_get_sport_labels(leg))]
    if not cycling_legs and generic_legs != legs:
        raise NotCyclingError(_get_sport_labels(legs[0])[0])
    return cycling_legs or generic_legs


def _select_leg_points(points: Points, legs: list[Message]) -> Points:
    is_in_leg = np.zeros(len(points), dtype=bool)
    for leg in legs:
        offsets_s = points.timestamp_s - get_unix_time(leg, "start_time")
        is_in_leg |= (offsets_s >= 0) & (offsets_s < (get_number(leg, "total_elapsed_time") or 0))
    return points.select_rows(is_in_leg)


def _list_pauses(events: list[Message], start_timestamp_s: float) -> list[tuple[float, float]]:
    """Return each (stop, restart) of the timer, in seconds from start_timestamp_s."""
    pauses_s = []
    stop_s = None
    for event in events:
        offset_s = get_unix_time(event, "timestamp") - start_timestamp_s
        if event.get("event") != "timer" or math.isnan(offset_s):
            continue
        event_type = str(event.get("event_type"))
        if stop_s is None and event_type.startswith("stop"):
            stop_s = offset_s
        elif stop_s is not None and event_type == "start":
            pauses_s.append((stop_s, offset_s))
            stop_s = None
    return pauses_s


def _sum_field(messages: list[Message], field_name: str) -> float | None:
    return sum(get_number(message, field_name) or 0 for message in messages) or None


def _format_device_name(file_id: Message) -> str | None:
    """Return a name such as "Garmin Edge 810". fitdecode leaves an unknown product as a number."""
    manufacturer = file_id.get("manufacturer")
    product = file_id.get("product_name") or file_id.get("garmin_product")
    if not isinstance(manufacturer, str) or manufacturer == "development":
        return None
    brand = manufacturer.split("_")[0].title()
    if not isinstance(product, str):
        return brand
    if product.islower():
        product = re.sub(r"_|(?<=[a-z])(?=\d)", " ", product).title().replace("Fr ", "Forerunner ")
    return product if brand.lower() in product.lower() else f"{brand} {product}"
