from pytest import approx

from tests.support.plans import create_plan
from tests.support.responses import list_items
from tests.support.rides import post_ride


def test_rides_are_summed_by_iso_week(rider):
    post_ride(rider, "2027-04-05T08:00:00Z", power=250)
    post_ride(rider, "2027-04-11T08:00:00Z", power=125)
    post_ride(rider, "2027-04-12T06:00:00Z", power=250)

    *_, last_week, this_week = list_items(rider, "/weekly-totals")

    assert this_week["rideCount"] == 1
    assert last_week == {
        "startDate": "2027-04-05",
        "rideCount": 2,
        "durationS": 7200,
        "load": approx(125),
        "zoneTimesS": [3600, 0, 0, 3600, 0, 0, 0],
    }


def test_weeks_without_rides_are_listed(rider):
    assert [week["load"] for week in list_items(rider, "/weekly-totals")] == [0] * 12


def test_free_forecast_omits_the_load_of_locked_workouts(rider):
    create_plan(rider)

    forecast = rider.get("/fitness").json()["forecast"]

    assert [day["load"] is None for day in forecast] == [False] * 13 + [True] * 17
