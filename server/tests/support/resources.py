"""Creates the resources that a route's ids refer to, for a Premium rider who has a plan."""

from dev.platforms.settings import WEBHOOK_SECRET
from tests.support.analytics import build_route_gpx
from tests.support.plans import apply_change, format_day, list_workouts, propose_workout_edit
from tests.support.responses import list_items, read_json
from tests.support.ride_files import build_gpx, build_zip
from tests.support.rides import THIS_MORNING, upload_file


def get_first_id(rider, path):
    return list_items(rider, path)[0]["id"]


def create_manual_ride(rider):
    body = {"startAt": THIS_MORNING, "durationS": 3600}
    return read_json(rider.post("/rides/manual", json=body))["id"]


def create_plan_change(rider):
    return propose_workout_edit(rider, list_workouts(rider)[0], "skip")["id"]


def create_unavailable_period(rider):
    body = {"startDate": format_day(7), "endDate": format_day(9), "reason": "away"}
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=body)))
    return get_first_id(rider, "/unavailable-periods")


def create_memory_item(rider):
    rider.post("/coach/messages", json={"text": "Remember that I prefer to ride in the morning"})
    return get_first_id(rider, "/memory")


def create_archive(rider):
    content = build_zip({"ride.gpx": build_gpx()})
    return read_json(upload_file(rider, content, "rides.zip", "/ride-archives"))["id"]


def create_event_route(rider):
    event_id = get_first_id(rider, "/events")
    files = {"file": ("route.gpx", build_route_gpx())}
    rider.put(f"/events/{event_id}/route", files=files).raise_for_status()
    return event_id


FACTORIES_BY_PATH_PARAMETER = {
    "archive_id": create_archive,
    "change_id": create_plan_change,
    "event_id": create_event_route,
    "item_id": create_memory_item,
    "period_id": create_unavailable_period,
    "ride_id": create_manual_ride,
    "call_id": lambda rider: read_json(rider.post("/voice/start"))["id"],
    "plan_id": lambda rider: get_first_id(rider, "/plans"),
    "secret": lambda _rider: WEBHOOK_SECRET,
    "workout_id": lambda rider: get_first_id(rider, "/workouts"),
}
# The body's field, and the path parameter that identifies the same kind of resource.
ID_FIELDS_BY_PATH = {
    "/plans": {"goalEventId": "event_id"},
    "/rides": {"workoutId": "workout_id"},
    "/rides/{ride_id}/workout": {"workoutId": "workout_id"},
    "/voice/end": {"id": "call_id"},
    "/voice/heartbeat": {"id": "call_id"},
    "/voice/turns": {"id": "call_id"},
}


def create_path_parameters(rider, path_template):
    return {
        name: create_value(rider)
        for name, create_value in FACTORIES_BY_PATH_PARAMETER.items()
        if f"{{{name}}}" in path_template
    }


def create_body_ids(rider, path_template):
    return {
        field_name: FACTORIES_BY_PATH_PARAMETER[parameter_name](rider)
        for field_name, parameter_name in ID_FIELDS_BY_PATH.get(path_template, {}).items()
    }
