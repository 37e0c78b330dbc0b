"""Steps that a rider takes through the plan routes. Day 0 is the Monday on which tests start."""

from datetime import date, timedelta

from tests.support.responses import list_items, read_json
from tests.support.riders import DEFAULT_PROFILE
from tests.support.rides import post_ride

FIRST_MONDAY = date(2027, 4, 12)
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)


def format_day(day_index):
    return (FIRST_MONDAY + timedelta(days=day_index)).isoformat()


def build_availability(minutes, *weekdays):
    return [{"weekday": weekday, "maxMinutes": minutes} for weekday in weekdays]


def build_event(day_index, **fields):
    defaults = {"name": "Three Passes Fondo", "priority": "A", "kind": "event"}
    return defaults | {"date": format_day(day_index)} | fields


def create_plan(rider, goal_day_index=None):
    body = {} if goal_day_index is None else {"goalEvent": build_event(goal_day_index)}
    return read_json(rider.post("/plans", json=body))


def get_overview(rider):
    return read_json(rider.get("/plan-overview"))


def list_workouts(rider, first_day_index=0, last_day_index=500):
    params = {"from": format_day(first_day_index), "to": format_day(last_day_index)}
    return list_items(rider, "/workouts", **params)


def get_workout_on(rider, day_index):
    [workout] = list_workouts(rider, day_index, day_index)
    return workout


def reload_workout(rider, workout):
    return read_json(rider.get(f"/workouts/{workout['id']}"))


def list_changes(rider, kind, **params):
    changes = list_items(rider, "/plan-changes", **params)
    return [change for change in changes if change["kind"] == kind]


def post_workout_edit(rider, workout, action, **body):
    return rider.post(f"/workouts/{workout['id']}/{action}", json=body)


def propose_workout_edit(rider, workout, action, **body):
    return read_json(post_workout_edit(rider, workout, action, **body))


def propose_event(rider, day_index, **fields):
    return read_json(rider.post("/events", json=build_event(day_index, **fields)))


def post_decision(rider, change, decision):
    return rider.post(f"/plan-changes/{change['id']}/{decision}")


def apply_change(rider, change):
    return read_json(post_decision(rider, change, "apply"))


def apply_workout_edit(rider, workout, action, **body):
    return apply_change(rider, propose_workout_edit(rider, workout, action, **body))


def undo_change(rider, change):
    return read_json(post_decision(rider, change, "undo"))


def upload_power(rider, day, power_w, **fields):
    return post_ride(rider, f"{day}T03:00:00Z", len(power_w), power=power_w, **fields)


def ride_workout(rider, workout, power_scale=1.0):
    """Upload a ride at power_scale times the midpoint of each of the workout's targets."""
    ftp_w = DEFAULT_PROFILE["ftpW"] * power_scale
    power_w = [
        round(step["height"] * ftp_w) for step in workout["steps"] for _ in range(step["durationS"])
    ]
    return upload_power(rider, workout["date"], power_w)
