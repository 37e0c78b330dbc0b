"""Decides whether an activity is a ride, from the labels that devices and platforms write."""

import re

import numpy as np

from leadout.rides.activity import Activity
from leadout.training.ride_streams import Resampler
from leadout.training.track import compute_total_distance

CYCLING_PATTERN = re.compile(r"cycl|bik|ride|mtb|gravel|velo", re.IGNORECASE)
OTHER_SPORT_PATTERN = re.compile(
    r"run|walk|hik|swim|ski|skat|row|kayak|canoe|paddl|sail|surf|board|snowshoe|golf|yoga"
    r"|strength|weight|elliptical|mountaineer|motor|driving|horse|transition",
    re.IGNORECASE,
)
SPORT_IN_NAME_PATTERN = re.compile(
    r"\b(run|running|walk|walking|hike|hiking|swim)\b", re.IGNORECASE
)
E_BIKE_PATTERN = re.compile(r"^e[-_ ]?(mountain)?[-_ ]?bik", re.IGNORECASE)
INDOOR_PATTERN = re.compile(r"indoor|virtual|spin", re.IGNORECASE)
# Older Strava exports write a number as the GPX track type.
STRAVA_SPORT_BY_CODE = {"1": "ride", "4": "hike", "9": "run", "10": "walk", "16": "swim"}
# 18 km/h, which few runners hold.
MIN_CYCLING_SPEED_M_PER_S = 5


def is_other_sport(label: str) -> bool:
    return bool(OTHER_SPORT_PATTERN.search(label))


def is_cycling(label: str) -> bool:
    return bool(CYCLING_PATTERN.search(label)) and not is_other_sport(label)


def find_other_sport_in_name(name: str) -> str | None:
    match = SPORT_IN_NAME_PATTERN.search(name)
    return match.group() if match else None


def is_e_bike(*labels: str) -> bool:
    return any(E_BIKE_PATTERN.search(label) for label in labels)


def is_indoor(*labels: str) -> bool:
    return any(INDOOR_PATTERN.search(label) for label in labels)


def has_cycling_data(activity: Activity) -> bool:
    """Return whether an activity labelled "other" or "generic" has power or a bike's speed."""
    if np.nansum(np.asarray(activity.power_w, dtype=np.float64)) > 0:
        return True
    distance_m = compute_total_distance(np.asarray(activity.distance_m, dtype=np.float64)) or 0
    duration_s = len(Resampler(np.asarray(activity.time_s, dtype=np.float64)).elapsed_s)
    return distance_m > duration_s * MIN_CYCLING_SPEED_M_PER_S
