import pytest
from pytest import approx

from tests.support.plans import MONDAY, SUNDAY, apply_change, create_plan, format_day, propose_event
from tests.support.responses import read_json
from tests.support.rides import post_ride


@pytest.fixture(autouse=True)
def club_ride(rider):
    """Monday has no availability, so this is the only Load that it can have planned."""
    create_plan(rider, goal_day_index=7 + SUNDAY)
    apply_change(rider, propose_event(rider, MONDAY, kind="club", repeatsWeekly=True))


def has_pending_load_today(rider):
    fitness = read_json(rider.get("/fitness"))
    today, tomorrow = fitness["history"][-1], fitness["forecast"][0]
    return tomorrow["form"] != approx(today["fitness"] - today["fatigue"], abs=0.01)


def test_forecast_expects_todays_club_ride(rider):
    assert has_pending_load_today(rider)


def test_ridden_club_ride_counts_once(rider):
    post_ride(rider, power=200)

    assert not has_pending_load_today(rider)


def test_forecast_omits_the_club_ride_on_the_day_after_an_a_event(rider, clock):
    clock.advance_time(days=14)

    assert not has_pending_load_today(rider)


def test_forecast_omits_the_club_ride_in_the_return_from_illness(rider, clock):
    illness = {"startDate": format_day(0), "endDate": format_day(4), "reason": "ill"}
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=illness)))

    clock.advance_time(days=7)

    assert not has_pending_load_today(rider)
