"""Designs one loading or recovery week."""

from dataclasses import replace
from datetime import date

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, list_week_dates
from leadout.training.planner.days import MIN_RIDE_S
from leadout.training.planner.draft import Draft
from leadout.training.planner.generation.budget import Budget, sum_club_rides
from leadout.training.planner.generation.layout import MIN_LONG_RIDE_S, MIN_RIDE_COUNT, lay_out_week
from leadout.training.planner.generation.selection import WorkoutSelector, list_hard_types
from leadout.training.planner.generation.sizing import (
    ENDURANCE,
    HARD,
    RECOVERY,
    RideRole,
    Rides,
    Slot,
    build_long_role,
    compute_reduced_min_duration,
    size_rides,
    sum_loads,
)
from leadout.training.planner.generation.strength import schedule_strength_sessions
from leadout.training.planner.generation.threshold_tests import list_test_dates, select_test
from leadout.training.planner.outline import WeekOutline
from leadout.training.workouts import MIN_LEVEL, WorkoutType
from leadout.training.workouts.library import LONG_RIDE_KEYS, TEMPO_KEYS, list_structure_keys
from leadout.training.workouts.variants import MAX_RECOVERY_S

MIN_RIDE_COUNT_WITH_RECOVERY = 5
# A week that stays below this fraction of its Load gets a tempo ride, and recovers on its days off.
TIME_LIMITED_LOAD_FRACTION = 0.85
ACCEPTED_BUDGET_FRACTIONS = (0.92, 1.03)
RECOVERY_WEEK_HARD_KEYS = (WorkoutType.SWEETSPOT.value, WorkoutType.THRESHOLD.value)
ENDURANCE_KEYS = list_structure_keys(WorkoutType.ENDURANCE)
RECOVERY_KEYS = list_structure_keys(WorkoutType.RECOVERY)


class WeekDesigner:
    """Turns a week's budget into rides, after club rides and strength take their share."""

    def __init__(
        self, draft: Draft, week: WeekOutline, budget: Budget, selector: WorkoutSelector
    ) -> None:
        self._draft = draft
        self._week = week
        self._selector = selector
        self._mode = draft.rider.target_mode
        self._long_role = build_long_role(0 if week.is_recovery else week.goal_duration_s)
        club = sum_club_rides(draft, week.start_date)
        load, duration_s = budget.load - club.load, budget.duration_s - club.duration_s
        self._accepted_loads = [
            budget.load * fraction - club.load for fraction in ACCEPTED_BUDGET_FRACTIONS
        ]
        self._layout = lay_out_week(draft, week, Budget(load, duration_s))
        self.strength_sessions = schedule_strength_sessions(draft, week, self._layout, duration_s)
        strength_s = {day: session.duration_s for day, session in self.strength_sessions.items()}
        self._budget = Budget(load, duration_s - sum(strength_s.values()))
        self._capacity_s = {
            day: capacity_s - strength_s.get(day, 0)
            for day, capacity_s in self._layout.capacity_s.items()
            if capacity_s - strength_s.get(day, 0) >= MIN_RIDE_S
        }

    def design_loading_week(self) -> Rides:
        slots = self._build_easy_slots()
        for day, workout_type in zip(
            self._layout.hard_dates, list_hard_types(self._week), strict=False
        ):
            slots[day] = self._build_hard_slot(
                day, workout_type, self._selector.get_level(workout_type)
            )
        if test_slot := self._build_test_slot():
            slots[test_slot.date] = test_slot
        rides = self._size_rides(slots)
        is_time_limited = sum(self._capacity_s.values()) <= self._budget.duration_s
        if (
            is_time_limited
            and sum_loads(rides, self._mode) < self._budget.load * TIME_LIMITED_LOAD_FRACTION
        ):
            slots = self._add_tempo(slots)
            if len(slots) + self._count_club_rides() < DAYS_PER_WEEK:
                slots = self._replace_recovery_spin(slots)
            rides = self._size_rides(slots)
        return self._name_long_ride(rides)

    def design_recovery_week(self) -> Rides:
        """Ride easy, and add only the intensity that the Load calls for, late in the week."""
        slots = self._build_easy_slots()
        attempts = [slots]
        slots = self._replace_recovery_spin(slots)
        attempts += [slots, self._add_tempo(slots)]
        for day in reversed(self._layout.hard_dates):
            for key in RECOVERY_WEEK_HARD_KEYS:
                slots = slots | {day: self._build_slot(day, HARD, key)}
                attempts.append(slots)

        min_load, max_load = self._accepted_loads
        sized = []
        for attempt in attempts:
            sized.append(self._size_rides(attempt))
            if min_load <= sum_loads(sized[-1], self._mode) <= max_load:
                return sized[-1]
        return min(sized, key=self._measure_load_error)

    def _measure_load_error(self, rides: Rides) -> float:
        return abs(sum_loads(rides, self._mode) - self._budget.load)

    def _size_rides(self, slots: dict[date, Slot]) -> Rides:
        min_count = 1 if self._week.is_recovery else MIN_RIDE_COUNT
        return size_rides(list(slots.values()), self._budget, self._mode, min_count)

    def _build_slot(self, day: date, role: RideRole, key: str, level: int = MIN_LEVEL) -> Slot:
        max_s = (
            min(self._capacity_s[day], MAX_RECOVERY_S)
            if role is RECOVERY
            else self._capacity_s[day]
        )
        min_s = min(role.min_s, max_s)
        if self._week.is_recovery:
            min_s = compute_reduced_min_duration(key, max_s)
        return Slot(day, role, key, min_s, max_s, level)

    def _build_easy_slots(self) -> dict[date, Slot]:
        recovery_date = self._choose_recovery_date()
        slots = {}
        for day in self._capacity_s:
            if day == recovery_date:
                role, key = RECOVERY, self._selector.select_structure(RECOVERY_KEYS)
            elif day in self._layout.hard_dates and not self._week.is_recovery:
                role, key = ENDURANCE, WorkoutType.ENDURANCE.value
            else:
                role = self._long_role if day == self._layout.long_date else ENDURANCE
                key = self._selector.select_structure(ENDURANCE_KEYS)
            slots[day] = self._build_slot(day, role, key)
        return slots

    def _count_club_rides(self) -> int:
        dates = list_week_dates(self._week.start_date)
        return sum(self._draft.get_day(day).has_club_ride for day in dates)

    def _choose_recovery_date(self) -> date | None:
        """Return the day for a recovery spin: the shortest, preferably after a demanding one."""
        demanding = [self._layout.long_date]
        if len(self._capacity_s) + self._count_club_rides() >= MIN_RIDE_COUNT_WITH_RECOVERY:
            demanding += self._layout.hard_dates
        elif not self._week.is_recovery or len(self._capacity_s) < MIN_RIDE_COUNT:
            return None
        return min(
            (day for day in self._capacity_s if day not in demanding),
            key=lambda day: (self._capacity_s[day], day - ONE_DAY not in demanding),
            default=None,
        )

    def _build_hard_slot(self, day: date, workout_type: WorkoutType, level: int) -> Slot:
        key = self._selector.select_structure(list_structure_keys(workout_type))
        return self._build_slot(
            day, self._long_role if day == self._layout.long_date else HARD, key, level
        )

    def _build_test_slot(self) -> Slot | None:
        """A test that is due takes any hard day if none of its own dates is one."""
        test_dates = list_test_dates(self._draft, self._week)
        if not test_dates:
            return None
        for day in sorted(self._layout.hard_dates, key=lambda day: day not in test_dates):
            test = select_test(
                self._draft.rider, min(self._capacity_s[day], self._draft.get_day(day).available_s)
            )
            if test and day >= self._draft.today and self._draft.get_day(day).plan_id:
                return Slot(day, HARD, test.structure_key, test.duration_s, test.duration_s)
        return None

    def _replace_recovery_spin(self, slots: dict[date, Slot]) -> dict[date, Slot]:
        """Return slots with an endurance ride in place of the recovery spin."""
        return slots | {
            day: self._build_slot(day, ENDURANCE, ENDURANCE_KEYS[0])
            for day, slot in slots.items()
            if slot.role is RECOVERY
        }

    def _add_tempo(self, slots: dict[date, Slot]) -> dict[date, Slot]:
        """Return slots with one short endurance ride as tempo, preferably not before a hard day."""
        options = [
            slot
            for slot in slots.values()
            if slot.structure_key in ENDURANCE_KEYS
            and slot.max_s < MIN_LONG_RIDE_S
            and not self._is_between_hard_days(slot.date)
        ]
        if not options:
            return slots
        slot = min(options, key=lambda slot: slot.date + ONE_DAY in self._layout.hard_dates)
        return slots | {
            slot.date: replace(slot, structure_key=self._selector.select_structure(TEMPO_KEYS))
        }

    def _is_between_hard_days(self, day: date) -> bool:
        neighbours = {day - ONE_DAY, day + ONE_DAY}
        return not self._week.is_recovery and neighbours <= set(self._layout.hard_dates)

    def _name_long_ride(self, rides: Rides) -> Rides:
        """The long day takes a long-ride structure once sizing has made it long enough."""
        day = self._layout.long_date
        if (
            day is None
            or day not in rides
            or day in self._layout.hard_dates
            or rides[day].duration_s < MIN_LONG_RIDE_S
        ):
            return rides
        return rides | {
            day: replace(rides[day], structure_key=self._selector.select_structure(LONG_RIDE_KEYS))
        }
