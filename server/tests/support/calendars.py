"""Derives from the public API what a device calendar should hold."""

from datetime import date, timedelta

import httpx2

from dev.platforms.stand_in import CalendarItem, Json


def list_upcoming_rides(rider: httpx2.Client) -> list[Json]:
    today = date.fromisoformat(rider.get("/plan-overview").json()["today"])
    period = {"from": str(today), "to": str(today + timedelta(days=365))}
    return [
        workout
        for workout in rider.get("/workouts", params=period).raise_for_status().json()["items"]
        if workout["status"] in {"planned", "moved"} and workout["type"] != "strength"
    ]


def build_expected_calendar(rider: httpx2.Client) -> list[CalendarItem]:
    """The rider must train by power."""
    return sorted(
        CalendarItem(workout["date"], workout["name"], list(map(describe_step, workout["steps"])))
        for workout in list_upcoming_rides(rider)
    )


def describe_step(step: Json) -> tuple[int, int, int]:
    target = step["targets"]["power"]
    return step["durationS"], target["low"], target["high"]


def get_sync_states(rider: httpx2.Client) -> set[str]:
    return {workout["deviceSyncState"] for workout in list_upcoming_rides(rider)}
