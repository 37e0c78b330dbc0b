"""Days, workouts and measurements as the Coach writes them."""

from collections.abc import Iterable
from datetime import date

from leadout.accounts.models import Units
from leadout.training.dates import DAYS_PER_WEEK, format_date
from leadout.training.durations import SECONDS_PER_HOUR, SECONDS_PER_MINUTE, format_duration
from leadout.training.planner import ScheduledWorkout
from leadout.training.rounding import round_half_up
from leadout.training.thresholds import TargetMode

METRES_PER_MILE = 1609.344
METRES_PER_FOOT = 0.3048
KILOGRAMS_PER_POUND = 0.45359237
UNITS_BY_MODE = {TargetMode.POWER: "W", TargetMode.HR: "bpm"}
RELATIVE_DAY_NAMES = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def join_sentences(*sentences: str | None) -> str:
    return " ".join(sentence[0].upper() + sentence[1:] for sentence in sentences if sentence)


def join_list(items: Iterable[str]) -> str:
    *leading, last = items
    return f"{', '.join(leading)} and {last}" if leading else last


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}{'' if count == 1 else 's'}"


def format_minutes(duration_s: float) -> str:
    minutes = max(round_half_up(duration_s / SECONDS_PER_MINUTE), 1)
    return format_duration(minutes * SECONDS_PER_MINUTE)


def format_day(day: date, today: date) -> str:
    """Return "tomorrow", "Friday" or, a week or more away, "Friday 16 April"."""
    offset = (day - today).days
    if offset in RELATIVE_DAY_NAMES:
        return RELATIVE_DAY_NAMES[offset]
    return f"{day:%A}" if abs(offset) < DAYS_PER_WEEK else format_date(day)


def format_on_day(day: date, today: date) -> str:
    name = format_day(day, today)
    return name if name in RELATIVE_DAY_NAMES.values() else f"on {name}"


def format_workout_name(workout: ScheduledWorkout, today: date) -> str:
    if abs((workout.date - today).days) >= DAYS_PER_WEEK:
        return f"{workout.name} on {format_date(workout.date)}"
    return f"{format_day(workout.date, today)}’s {workout.name}"


def format_workout_size(workout: ScheduledWorkout) -> str:
    duration = format_minutes(workout.duration_s)
    return (
        f"{duration}, Load {round_half_up(workout.planned_load)}" if workout.is_ride else duration
    )


def format_distance(distance_m: float, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{distance_m / METRES_PER_MILE:.1f} mi"
    return f"{distance_m / 1000:.1f} km"


def format_speed(speed_m_per_s: float, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{speed_m_per_s * SECONDS_PER_HOUR / METRES_PER_MILE:.1f} mph"
    return f"{speed_m_per_s * SECONDS_PER_HOUR / 1000:.1f} km/h"


def format_elevation(elevation_m: float, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{elevation_m / METRES_PER_FOOT:,.0f} ft"
    return f"{elevation_m:,.0f} m"


def format_weight(weight_kg: float, units: Units) -> str:
    if units is Units.IMPERIAL:
        return f"{round_half_up(weight_kg / KILOGRAMS_PER_POUND)} lb"
    return f"{round(weight_kg, 1):g} kg"
