"""Seeded sequences of requests, in which proposals are decided late and out of order."""

from random import Random

import pytest

from tests.support.plans import (
    build_availability,
    build_event,
    create_plan,
    format_day,
    get_overview,
    list_workouts,
    post_decision,
    post_workout_edit,
    ride_workout,
)
from tests.support.responses import list_items, read_json

STEP_COUNT = 50


class Season:
    def __init__(self, rider, clock, random):
        self.rider, self.clock, self.random = rider, clock, random
        self.day_index = 0

    def choose_day_index(self, max_offset):
        return self.day_index + self.random.randint(0, max_offset)

    def choose_items(self, items):
        return self.random.sample(items, min(len(items), 1))

    def advance_day(self):
        self.clock.advance_time(days=1)
        self.day_index += 1

    def upload_ride(self):
        workouts = list_workouts(self.rider, self.day_index - 3, self.day_index)
        for workout in self.choose_items(workouts):
            ride_workout(self.rider, workout, self.random.choice([0.87, 1, 1.2]))

    def delete_ride(self):
        for ride in self.choose_items(list_items(self.rider, "/rides")):
            self.rider.delete(f"/rides/{ride['id']}")

    def edit_workout(self):
        for workout in self.choose_items(get_overview(self.rider)["workouts"]):
            action = self.random.choice(["skip", "shorten"])
            post_workout_edit(self.rider, workout, action, durationS=1800)

    def add_event(self):
        kind = self.random.choice(["race", "event", "club"])
        fields = {
            "kind": kind,
            "priority": self.random.choice("ABC"),
            "repeatsWeekly": kind == "club",
        }
        self.rider.post("/events", json=build_event(self.choose_day_index(30), **fields))

    def remove_event(self):
        for event in self.choose_items(list_items(self.rider, "/events")):
            self.rider.delete(f"/events/{event['id']}")

    def change_availability(self):
        weekdays = self.random.sample(range(7), self.random.randint(2, 7))
        availability = build_availability(self.random.choice([45, 60, 150]), *weekdays)
        method, path = self.random.choice([("PUT", "/me"), ("POST", "/availability/proposals")])
        self.rider.request(method, path, json={"availability": availability})

    def override_day(self):
        path = f"/availability/overrides/{format_day(self.choose_day_index(10))}"
        self.rider.put(path, json={"maxMinutes": self.random.choice([0, 30, 240])})

    def report_illness(self):
        start_date, end_date = sorted(format_day(self.choose_day_index(9)) for _ in range(2))
        body = {"startDate": start_date, "endDate": end_date, "reason": "ill"}
        self.rider.post("/unavailable-periods", json=body)

    def apply_proposals(self):
        for change in list_items(self.rider, "/plan-changes", state="proposed", limit=3):
            post_decision(self.rider, change, "apply")

    def undo_change(self):
        changes = list_items(self.rider, "/plan-changes", state="applied", limit=3)
        for change in self.choose_items(
            [each for each in changes if each["kind"] != "create_plan"]
        ):
            post_decision(self.rider, change, "undo")


ACTION_WEIGHTS = {
    Season.advance_day: 5,
    Season.upload_ride: 3,
    Season.delete_ride: 1,
    Season.edit_workout: 1,
    Season.add_event: 1,
    Season.remove_event: 1,
    Season.change_availability: 1,
    Season.override_day: 1,
    Season.report_illness: 1,
    Season.apply_proposals: 3,
    Season.undo_change: 2,
}


def list_overbooked_dates(calendar):
    pending_durations_s = {
        workout["id"]: workout["durationS"]
        for workout in calendar["workouts"]
        if workout["status"] in ("planned", "moved")
    }
    dates = []
    for day in calendar["days"]:
        is_blocked = day["events"] or day["unavailableReason"]
        available_s = 0 if is_blocked else day["availableMinutes"] * 60
        if sum(pending_durations_s.get(each, 0) for each in day["workoutIds"]) > available_s:
            dates.append(day["date"])
    return dates


@pytest.mark.parametrize("seed", range(2))
def test_no_sequence_of_changes_overbooks_a_day(create_rider, clock, seed):
    random = Random(seed)
    rider = create_rider(tier=["free", "premium"][seed % 2], strengthEnabled=random.random() < 0.5)
    create_plan(rider, random.choice([None, 9, 40]))
    season = Season(rider, clock, random)

    for action in random.choices([*ACTION_WEIGHTS], [*ACTION_WEIGHTS.values()], k=STEP_COUNT):
        action(season)

        assert list_overbooked_dates(read_json(rider.get("/calendar"))) == [], action.__name__
