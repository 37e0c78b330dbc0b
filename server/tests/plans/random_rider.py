"""A rider who makes seeded random requests, and decides proposals late and out of order."""

from tests.support.plans import (
    build_availability,
    build_event,
    format_day,
    list_workouts,
    post_decision,
    post_workout_edit,
    ride_workout,
)
from tests.support.responses import list_items

DAILY_MINUTES = (20, 35, 45, 60, 75, 150)
SETTINGS = {
    "strengthEnabled": (True, False),
    "maxHardDays": (2, 3),
    "preferredTargetMode": ("power", "hr", "rpe"),
    # At the tests' 09:00 UTC, it is still the day before in Honolulu.
    "timeZone": ("UTC", "Pacific/Honolulu"),
}


class RandomRider:
    """overriding_ids are the workouts that the rider moved or swapped, which may break a rule."""

    def __init__(self, client, clock, random):
        self.client, self.clock, self.random = client, clock, random
        self.day_index = 0
        self.overriding_ids = set()

    def run_action(self):
        """Run one action and return its name."""
        [action] = self.random.choices([*ACTION_WEIGHTS], [*ACTION_WEIGHTS.values()])
        action(self)
        return action.__name__

    def advance_day(self):
        self.clock.advance_time(days=1)
        self.day_index += 1

    def upload_ride(self):
        for workout in self._sample_workout(-3, 0):
            ride_workout(self.client, workout, self.random.choice([0.87, 1, 1.2]))

    def delete_ride(self):
        self._delete_item("/rides")

    def toggle_completion(self):
        for workout in list_workouts(self.client, self.day_index - 1, self.day_index + 1):
            method = "DELETE" if workout["status"] == "done" else "PUT"
            self.client.request(method, f"/workouts/{workout['id']}/completion")

    def reduce_workout(self):
        for workout in self._sample_workout(0, 13):
            action = self.random.choice(["skip", "shorten"])
            post_workout_edit(self.client, workout, action, durationS=workout["durationS"] - 300)

    def move_workout(self):
        for workout in self._sample_workout(-2, 13):
            self.overriding_ids.add(workout["id"])
            post_workout_edit(self.client, workout, "move", date=self._choose_date(0, 13))

    def swap_workout(self):
        for workout in self._sample_workout(0, 13):
            self.overriding_ids.add(workout["id"])
            key = self.random.choice(["vo2", "endurance"])
            post_workout_edit(self.client, workout, "swap", structureKey=key)

    def add_event(self):
        self.client.post("/events", json=self._build_event())

    def update_event(self):
        for event in self._sample_item(list_items(self.client, "/events")):
            self.client.put(f"/events/{event['id']}", json=self._build_event())

    def remove_event(self):
        self._delete_item("/events")

    def change_availability(self):
        weekdays = self.random.sample(range(7), self.random.randint(2, 7))
        availability = build_availability(self.random.choice(DAILY_MINUTES), *weekdays)
        method, path = self.random.choice([("PUT", "/me"), ("POST", "/availability/proposals")])
        self.client.request(method, path, json={"availability": availability})

    def change_setting(self):
        name = self.random.choice([*SETTINGS])
        self.client.put("/me", json={name: self.random.choice(SETTINGS[name])})

    def add_override(self):
        path = f"/availability/overrides/{self._choose_date(0, 10)}"
        self.client.put(path, json={"maxMinutes": self.random.choice([0, *DAILY_MINUTES])})

    def remove_override(self):
        self._delete_item("/availability/overrides", key="date")

    def add_period(self):
        start_date, end_date = sorted(self._choose_date(-3, 9) for _ in range(2))
        reason = self.random.choice(["ill", "away"])
        body = {"startDate": start_date, "endDate": end_date, "reason": reason}
        self.client.post("/unavailable-periods", json=body)

    def remove_period(self):
        self._delete_item("/unavailable-periods")

    def apply_proposals(self):
        for change in list_items(self.client, "/plan-changes", state="proposed", limit=3):
            post_decision(self.client, change, "apply")

    def undo_change(self):
        changes = list_items(self.client, "/plan-changes", state="applied", limit=3)
        for change in self._sample_item(changes):
            if change["kind"] != "create_plan":
                post_decision(self.client, change, "undo")

    def _choose_date(self, min_offset, max_offset):
        return format_day(self.day_index + self.random.randint(min_offset, max_offset))

    def _sample_item(self, items):
        """Return a list of one of items, or an empty list if there is none."""
        return self.random.sample(items, min(len(items), 1))

    def _sample_workout(self, min_offset, max_offset):
        first_index, last_index = self.day_index + min_offset, self.day_index + max_offset
        return self._sample_item(list_workouts(self.client, first_index, last_index))

    def _delete_item(self, path, key="id"):
        for item in self._sample_item(list_items(self.client, path)):
            self.client.delete(f"{path}/{item[key]}")

    def _build_event(self):
        kind = self.random.choice(["race", "event", "club"])
        return build_event(
            self.day_index + self.random.randint(0, 7 if kind == "club" else 30),
            kind=kind,
            priority=self.random.choice("ABC"),
            effort=self.random.choice(["steady", "hard"]),
            repeatsWeekly=kind == "club" and self.random.random() < 0.7,
        )


ACTION_WEIGHTS = {
    RandomRider.advance_day: 6,
    RandomRider.upload_ride: 3,
    RandomRider.delete_ride: 1,
    RandomRider.toggle_completion: 1,
    RandomRider.reduce_workout: 1,
    RandomRider.move_workout: 1,
    RandomRider.swap_workout: 1,
    RandomRider.add_event: 2,
    RandomRider.update_event: 1,
    RandomRider.remove_event: 1,
    RandomRider.change_availability: 2,
    RandomRider.change_setting: 3,
    RandomRider.add_override: 2,
    RandomRider.remove_override: 1,
    RandomRider.add_period: 1,
    RandomRider.remove_period: 1,
    RandomRider.apply_proposals: 6,
    RandomRider.undo_change: 3,
}
