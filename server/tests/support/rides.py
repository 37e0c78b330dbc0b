"""Adds rides through the API."""

from uuid import uuid4

from tests.support.responses import list_items, read_json

THIS_MORNING = "2027-04-12T06:00:00Z"


def build_ride_body(start_at=THIS_MORNING, duration_s=3600, power=None, heart_rate=None, **fields):
    """power and heart_rate are each a constant, a list of 1 Hz samples, or None."""
    samples = {
        name: value if isinstance(value, list) else [value] * duration_s
        for name, value in {"power": power, "heartRate": heart_rate}.items()
        if value is not None
    }
    body = {"source": "player", "externalId": str(uuid4()), "startAt": str(start_at)}
    return {**body, "durationS": duration_s, "samples": samples, **fields}


def post_ride(rider, *args, **kwargs):
    return read_json(rider.post("/rides", json=build_ride_body(*args, **kwargs)))


def upload_file(rider, content, name="ride.fit", url="/rides/import"):
    return rider.post(url, files={"file": (name, content)})


def get_ride(rider, ride):
    return read_json(rider.get(f"/rides/{ride['id']}"))


def update_ride(rider, ride, **fields):
    return read_json(rider.patch(f"/rides/{ride['id']}", json=fields))


def list_rides(rider, **params):
    return list_items(rider, "/rides", **params)
