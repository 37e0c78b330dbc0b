"""Sends each operation that takes an id with the ids of another rider's resources.

The operations come from the OpenAPI document. A new kind of id must be added to resource_ids,
and a new required body to BODY_FIELDS, or these tests fail.
"""

from dataclasses import dataclass

import pytest

from dev.demo.route import build_route_gpx
from tests.support.plans import create_plan, format_day
from tests.support.riders import download_export
from tests.support.rides import THIS_MORNING, build_ride_body, post_ride

# These select among the caller's own data, or are credentials.
NON_ID_PATH_PARAMETERS = {"day", "provider", "secret"}

BODY_FIELDS = {
    "PUT /unavailable-periods/{period_id}": {
        "startDate": format_day(5),
        "endDate": format_day(6),
        "reason": "ill",
    },
    "PUT /events/{event_id}": {
        "name": "Hill climb",
        "date": format_day(40),
        "priority": "B",
        "kind": "race",
    },
    "POST /rides": build_ride_body("2027-04-10T06:00:00Z", power=200),
    "PATCH /rides/{ride_id}": {"rpe": 5},
    "PUT /rides/{ride_id}": {"startAt": THIS_MORNING, "durationS": 3600, "rpe": 5},
    "POST /voice/turns": {"text": "Hello"},
    "POST /voice/end": {"secondsUsed": 10},
    "POST /workouts/{workout_id}/move": {"date": format_day(2)},
    "POST /workouts/{workout_id}/shorten": {"durationS": 1800},
    "POST /workouts/{workout_id}/swap": {"structureKey": "endurance"},
}
# The player's workout can be deleted while its ride is queued, which must not lose the ride.
RIDE_UPLOAD = "POST /rides"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    path_id_names: list[str]
    query_id_names: list[str]
    body_id_names: list[str]
    is_upload: bool

    @property
    def name(self):
        return f"{self.method} {self.path}"

    def send_request(self, rider, ids):
        url = self.path.format(**ids)
        if self.is_upload:
            return rider.request(self.method, url, files={"file": build_route_gpx()})
        params = {name: ids[name] for name in self.query_id_names}
        body = BODY_FIELDS.get(self.name, {}) | {name: ids[name] for name in self.body_id_names}
        return rider.request(self.method, url, params={"format": "fit"} | params, json=body)


def is_uuid(schema):
    return any(option.get("format") == "uuid" for option in schema.get("anyOf", [schema]))


def parse_operation(document, path, method):
    definition = document["paths"][path][method]
    parameters = definition.get("parameters", [])
    content = definition.get("requestBody", {}).get("content", {})
    body_schema = content.get("application/json", {}).get("schema", {})
    body_models = [
        document["components"]["schemas"][option["$ref"].rpartition("/")[-1]]
        for option in body_schema.get("anyOf", [body_schema])
        if "$ref" in option
    ]
    return Operation(
        method=method.upper(),
        path=path,
        path_id_names=[
            parameter["name"]
            for parameter in parameters
            if parameter["in"] == "path" and parameter["name"] not in NON_ID_PATH_PARAMETERS
        ],
        query_id_names=[
            parameter["name"]
            for parameter in parameters
            if parameter["in"] == "query" and is_uuid(parameter["schema"])
        ],
        body_id_names=[
            name
            for model in body_models
            for name, schema in model["properties"].items()
            if is_uuid(schema)
        ],
        is_upload="multipart/form-data" in content,
    )


@pytest.fixture
def operations(app):
    """The operations that take an id, by name."""
    document = app.openapi()
    operations = [
        parse_operation(document, path, method)
        for path, methods in document["paths"].items()
        for method in methods
    ]
    return {
        operation.name: operation
        for operation in operations
        if operation.path_id_names or operation.query_id_names or operation.body_id_names
    }


@pytest.fixture
def resource_ids(populated_rider):
    """The ids of populated_rider's resources, by the name of the parameter or body field."""
    files = download_export(populated_rider)
    table_names = {
        "archive_id": "ride_archives",
        "call_id": "voice_calls",
        "change_id": "plan_changes",
        "event_id": "events",
        "goalEventId": "events",
        "id": "voice_calls",
        "item_id": "memory_items",
        "period_id": "unavailable_periods",
        "plan_id": "plans",
        "ride_id": "rides",
        "workout_id": "workouts",
        "workoutId": "workouts",
    }
    ids = {name: files[f"{table_name}.json"][0]["id"] for name, table_name in table_names.items()}
    # Calendar apps cannot sign in, so a feed is protected by the signature of its id.
    feed_id = populated_rider.get("/calendar-feed").json()["url"].split("/")[-2]
    return ids | {"feed_id": feed_id, "signature": "invalid"}


@pytest.fixture
def other_rider(create_rider):
    """Is Premium and in a call, so that no other refusal precedes the check of the id."""
    rider = create_rider(tier="premium")
    create_plan(rider)
    rider.post("/voice/start").raise_for_status()
    return rider


def test_another_riders_id_is_not_found(operations, resource_ids, other_rider):
    del operations[RIDE_UPLOAD]

    status_codes = {
        name: operation.send_request(other_rider, resource_ids).status_code
        for name, operation in operations.items()
    }

    assert status_codes == dict.fromkeys(operations, 404)


def test_every_listed_body_belongs_to_an_operation(operations):
    assert set(BODY_FIELDS) < set(operations)


def test_another_riders_requests_change_nothing(
    operations, resource_ids, populated_rider, other_rider
):
    expected_export = download_export(populated_rider)

    for operation in operations.values():
        operation.send_request(other_rider, resource_ids)

    assert download_export(populated_rider) == expected_export


def test_own_ride_cannot_be_linked_to_another_riders_workout(resource_ids, other_rider):
    ride = post_ride(other_rider, power=200)

    response = other_rider.put(
        f"/rides/{ride['id']}/workout", json={"workoutId": resource_ids["workoutId"]}
    )

    assert response.status_code == 404


def test_ride_that_names_another_riders_workout_is_saved_unlinked(resource_ids, other_rider):
    ride = post_ride(other_rider, power=200, workoutId=resource_ids["workoutId"])

    assert ride["workoutId"] is None
