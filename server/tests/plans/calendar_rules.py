"""The planning rules, checked on API responses and without the planner's own validator."""

from datetime import date, timedelta
from itertools import pairwise

from tests.support.responses import read_json

HARD_TYPES = {"sweetspot", "threshold", "vo2", "anaerobic"}


class Day:
    """checked holds the pending workouts, unless the rider overrode a rule on this day."""

    def __init__(self, day, workouts_by_id, overriding_ids):
        workouts = [workouts_by_id[workout_id] for workout_id in day["workoutIds"]]
        self.date = date.fromisoformat(day["date"])
        self.events = day["events"]
        self.is_ill = day["unavailableReason"] == "ill"
        is_blocked = self.events or day["unavailableReason"]
        self.available_s = 0 if is_blocked else day["availableMinutes"] * 60
        self.active = [each for each in workouts if each["status"] not in ("missed", "skipped")]
        self.is_overridden = any(each["id"] in overriding_ids for each in self.active)
        pending = [each for each in self.active if each["status"] != "done"]
        self.checked = [] if self.is_overridden else pending

    @property
    def is_hard(self):
        has_event = any(each["kind"] != "club" or each["effort"] == "hard" for each in self.events)
        has_workout = any(each["type"] in HARD_TYPES for each in self.active)
        return has_event or (has_workout and not self.is_overridden)

    def has_type(self, *types):
        return any(workout["type"] in types for workout in self.checked)


def list_broken_rules(rider, overriding_ids):
    """Return the name and date of each rule that the rider's calendar breaks."""
    calendar, profile = read_json(rider.get("/calendar")), read_json(rider.get("/me"))
    workouts_by_id = {workout["id"]: workout for workout in calendar["workouts"]}
    days = [Day(day, workouts_by_id, overriding_ids) for day in calendar["days"]]
    return [*check_time(days), *check_hard_days(days, profile), *check_strength(days, profile)]


def check_time(days):
    for day in (day for day in days if day.checked):
        if sum(workout["durationS"] for workout in day.active) > day.available_s:
            yield "availability", day.date
        if sum(workout["type"] != "strength" for workout in day.active) > 1:
            yield "shared_day", day.date


def check_hard_days(days, profile):
    for first, second in pairwise(days):
        has_hard_workout = first.has_type(*HARD_TYPES) or second.has_type(*HARD_TYPES)
        if has_hard_workout and first.is_hard and second.is_hard:
            yield "hard_day_spacing", first.date
        if first.is_ill and second.has_type(*HARD_TYPES):
            yield "gradual_return", second.date
    for week in (days[index : index + 7] for index in range(0, len(days), 7)):
        has_hard_workout = any(day.has_type(*HARD_TYPES) for day in week)
        if has_hard_workout and sum(day.is_hard for day in week) > profile["maxHardDays"]:
            yield "hard_day_count", week[0].date


def check_strength(days, profile):
    race_dates = [day.date for day in days if any(each["kind"] != "club" for each in day.events)]
    for day in (day for day in days if day.has_type("strength")):
        if not profile["strengthEnabled"]:
            yield "strength_disabled", day.date
        if any(day.date <= each <= day.date + timedelta(days=7) for each in race_dates):
            yield "strength_in_race_week", day.date
