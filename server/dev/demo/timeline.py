"""Replays one rider's past through the real services, on a clock of its own."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time

import numpy as np

from dev.clock import FixedClock
from dev.demo.ride_history import ingest_history
from dev.demo.ride_simulation import RideSimulator
from dev.job_queue import InProcessJobQueue
from leadout.accounts.models import User
from leadout.accounts.schemas import ProfileUpdate
from leadout.accounts.users import get_or_create_user
from leadout.core.context import Context, open_context
from leadout.core.services import Services
from leadout.plans.queries import list_workouts_between
from leadout.rides.activity import RecordingInput
from leadout.rides.models import RideSource
from leadout.workflows.close_day import close_day_if_due
from leadout.workflows.ingest_ride import ingest_ride
from leadout.workflows.update_profile import update_profile

NOMINAL_FTP_W = 200
NOMINAL_THRESHOLD_HR = 160
RIDE_START_TIME = time(9, 30)
UPLOAD_TIME = time(20)
ATTENDANCE_RATE = 0.9


@dataclass(frozen=True)
class WeeklyRide:
    weekday: int
    name: str
    duration_minutes: int
    intensity: float
    has_attack: bool = False


class RiderTimeline:
    def __init__(self, services: Services, email: str, start_date: date) -> None:
        self.clock = FixedClock(datetime.combine(start_date, UPLOAD_TIME, UTC))
        self.services = replace(services, clock=self.clock, job_queue=InProcessJobQueue())
        self.email = email
        self.generator = np.random.default_rng(list(email.encode()))

    @contextmanager
    def open_rider(self) -> Iterator[tuple[Context, User]]:
        with open_context(self.services) as context:
            yield context, get_or_create_user(context, self.email)

    def update_profile(self, **fields: object) -> None:
        with self.open_rider() as (context, user):
            update_profile(context, user, ProfileUpdate.model_validate(fields))

    def ride_without_plan(self, end_date: date, weekly_rides: list[WeeklyRide]) -> None:
        """Ride most of weekly_rides until end_date, then import them as history."""
        days = list(self._iterate_days(end_date))
        with self.open_rider() as (context, user):
            recordings = [
                self._record_road_ride(user, day, ride)
                for day in days
                for ride in weekly_rides
                if ride.weekday == day.weekday() and self.generator.random() < ATTENDANCE_RATE
            ]
            ingest_history(context, user, recordings)

    def follow_plan(self, end_date: date, club_ride: WeeklyRide | None = None) -> None:
        """Ride every workout before end_date as written."""
        for day in self._iterate_days(end_date):
            with self.open_rider() as (context, user):
                close_day_if_due(context, user)
                self._ride_workouts(context, user, day)
                if club_ride and club_ride.weekday == day.weekday():
                    ingest_ride(context, user, self._record_road_ride(user, day, club_ride))

    def _iterate_days(self, end_date: date) -> Iterator[date]:
        while (day := self.clock.now().date()) < end_date:
            yield day
            self.clock.advance_time(days=1)

    def _ride_workouts(self, context: Context, user: User, day: date) -> None:
        start_at = datetime.combine(day, RIDE_START_TIME, UTC)
        for workout in list_workouts_between(context, user, day, day):
            content = workout.content
            activity = self._create_simulator(user).simulate_workout(start_at, content.steps)
            activity = replace(activity, name=content.name)
            rpe = round(content.expected_rpe)
            recording = RecordingInput(RideSource.PLAYER, str(workout.id), activity, rpe)
            ingest_ride(context, user, recording, workout_id=workout.id)

    def _record_road_ride(self, user: User, day: date, ride: WeeklyRide) -> RecordingInput:
        activity = self._create_simulator(user).simulate_road_ride(
            datetime.combine(day, RIDE_START_TIME, UTC),
            int(ride.duration_minutes * 60 * self.generator.uniform(0.85, 1.1)),
            ride.intensity,
            has_attack=ride.has_attack,
        )
        return RecordingInput(RideSource.FILE, day.isoformat(), replace(activity, name=ride.name))

    def _create_simulator(self, user: User) -> RideSimulator:
        return RideSimulator(
            self.generator,
            user.ftp_w or NOMINAL_FTP_W,
            user.thr_hr or NOMINAL_THRESHOLD_HR,
            user.ftp_w is not None,
        )
