"""Finds the rides and patterns that are worth a message."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from statistics import fmean

from leadout.coach.language.requests import Intent, Request
from leadout.coach.models import InsightKind
from leadout.coach.ride_reviews import (
    MAX_EXCESS_FRACTION,
    compute_excess_fraction,
    describe_personal_best,
    get_recovery_advice,
)
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import target_workout
from leadout.coach.wording import format_minutes, format_on_day, join_list, join_sentences
from leadout.rides.ftp_prompt import find_ftp_prompt
from leadout.rides.models import Ride
from leadout.training.planner import ScheduledWorkout, WorkoutStatus
from leadout.training.rounding import round_half_up

PATTERN_LENGTH = 3
MIN_COMPARED_RIDE_COUNT = 5
MIN_NOTABLE_BEST_RATIO = 1.02
MIN_NOTABLE_LOAD_RATIO = 1.2
MIN_MEAN_RPE_EXCESS = 1.5
RECOVERY_PERIOD = timedelta(days=2)


@dataclass(frozen=True)
class Insight:
    """request is the change that would help, and ride the one that text quotes."""

    kind: InsightKind
    text: str
    request: Request | None = None
    ride: Ride | None = None


def detect_personal_best(rider: RiderData, ride: Ride) -> Insight | None:
    is_notable = any(
        best.previous_watts and best.watts >= MIN_NOTABLE_BEST_RATIO * best.previous_watts
        for best in ride.personal_bests
    )
    if not is_notable:
        return None
    prompt = find_ftp_prompt(rider.context, rider.user)
    text = join_sentences(
        f"Great riding {format_on_day(ride.date, rider.today)}!",
        describe_personal_best(ride),
        f"It suggests an FTP of {prompt.suggested_ftp_w} W, which you can confirm on the ride."
        if prompt and prompt.ride_id == ride.id
        else "How did it feel?",
    )
    return Insight(InsightKind.PERSONAL_BEST, text, ride=ride)


def detect_notable_ride(rider: RiderData, ride: Ride) -> Insight | None:
    loads = [
        other.load
        for other in rider.rides
        if other is not ride and other.load_source is ride.load_source and other.load
    ]
    if len(loads) < MIN_COMPARED_RIDE_COUNT or ride.load < MIN_NOTABLE_LOAD_RATIO * max(loads):
        return None
    text = (
        f"That was your biggest ride in two months: {format_minutes(ride.duration_s)} and a Load "
        f"of {round_half_up(ride.load)}, against {round_half_up(max(loads))} before. "
        f"{get_recovery_advice(ride)}"
    )
    request = None
    for workout in rider.find_workouts((), "hard"):
        if workout.date <= ride.date + RECOVERY_PERIOD:
            request = target_workout(Request(intent=Intent.REDUCE), workout)
    return Insight(InsightKind.NOTABLE_RIDE, text, request, ride)


def detect_hard_easy_days(rider: RiderData, ride: Ride) -> Insight | None:
    pairs = [pair for pair in list_matched_rides(rider) if not pair[1].is_hard][-PATTERN_LENGTH:]
    if not is_completed_by(pairs, ride):
        return None
    fractions = [compute_excess_fraction(item, workout.content) for item, workout in pairs]
    if min(fractions) < MAX_EXCESS_FRACTION:
        return None
    text = (
        f"Your last {PATTERN_LENGTH} easy rides weren’t easy: about {fmean(fractions):.0%} of each "
        "was above the endurance zone when it shouldn’t have been. That adds fatigue and blunts "
        "your hard days. Next time, keep to a pace at which you can chat."
    )
    return Insight(InsightKind.HARD_EASY_DAYS, text, ride=ride)


def detect_rising_rpe(rider: RiderData, ride: Ride) -> Insight | None:
    pairs = [pair for pair in list_matched_rides(rider) if pair[0].rpe][-PATTERN_LENGTH:]
    if not is_completed_by(pairs, ride):
        return None
    excesses = [(item.rpe or 0) - workout.content.expected_rpe for item, workout in pairs]
    if min(excesses) <= 0 or fmean(excesses) < MIN_MEAN_RPE_EXCESS:
        return None
    ratings = join_list(str(item.rpe) for item, _ in pairs)
    expected = join_list(str(workout.content.expected_rpe) for _, workout in pairs)
    text = (
        f"You rated your last {PATTERN_LENGTH} workouts {ratings}, where I expected {expected}. "
        "Rising effort is often the first sign of fatigue."
    )
    return Insight(InsightKind.RISING_RPE, text, Request(intent=Intent.LIGHTEN_WEEK), ride)


def detect_missed_weekday(rider: RiderData) -> Insight | None:
    statuses_by_weekday = defaultdict(list)
    for day, status in list_past_statuses(rider):
        statuses_by_weekday[day.weekday()].append(status)
    missed_weekdays = [
        weekday
        for weekday, statuses in statuses_by_weekday.items()
        if statuses[-PATTERN_LENGTH:] == [WorkoutStatus.MISSED] * PATTERN_LENGTH
    ]
    # A rider who has stopped altogether has no trouble with one weekday.
    is_riding = any(WorkoutStatus.DONE in item[-2:] for item in statuses_by_weekday.values())
    for workout in rider.upcoming_workouts:
        if is_riding and workout.date.weekday() in missed_weekdays:
            text = (
                f"You’ve missed your last {PATTERN_LENGTH} {workout.date:%A} workouts, so that "
                "day may not suit you."
            )
            request = Request(intent=Intent.FREE_WEEKDAY, dates=(workout.date,))
            return Insight(InsightKind.MISSED_WEEKDAY, text, request)
    return None


def list_past_statuses(rider: RiderData) -> list[tuple[date, WorkoutStatus]]:
    """A repair moves a missed workout to a later date, so the date that it left is missed too."""
    rides = [workout for workout in rider.workouts if workout.is_ride]
    statuses = {
        ride.moved_from: WorkoutStatus.MISSED
        for ride in rides
        if ride.moved_from and ride.moved_from < ride.date
    }
    statuses |= {ride.date: ride.status for ride in rides}
    return sorted((day, status) for day, status in statuses.items() if day < rider.today)


def list_matched_rides(rider: RiderData) -> list[tuple[Ride, ScheduledWorkout]]:
    workouts = {workout.id: workout for workout in rider.workouts}
    return [
        (ride, workouts[ride.workout_id]) for ride in rider.rides if ride.workout_id in workouts
    ]


def is_completed_by(pairs: list[tuple[Ride, ScheduledWorkout]], ride: Ride) -> bool:
    return len(pairs) == PATTERN_LENGTH and pairs[-1][0] is ride
