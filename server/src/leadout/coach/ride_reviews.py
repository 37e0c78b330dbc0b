"""The Coach's review of a ride. It is written when read, so it follows a new rating or link."""

from collections.abc import Sequence
from statistics import fmean
from uuid import UUID

import numpy as np

from leadout.accounts.models import User
from leadout.billing.limits import PremiumFeature, require_premium
from leadout.coach.schemas import RideReview
from leadout.coach.wording import UNITS_BY_MODE, format_minutes, join_sentences
from leadout.core.context import Context
from leadout.plans.models import Workout as WorkoutRow
from leadout.rides.interval_results import compare_intervals
from leadout.rides.models import Ride
from leadout.rides.queries import get_ride
from leadout.rides.samples import load_streams
from leadout.rides.schemas.analysis import IntervalResult
from leadout.training.fitness import LOAD_PER_HOUR
from leadout.training.ride_metrics import ScoredChannel, select_scored_channel
from leadout.training.ride_streams import drop_missing
from leadout.training.rounding import round_half_up
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import HARD_TYPES, Workout

MIN_INTERVAL_FADE = 0.04
MIN_HALF_DIFFERENCE = 0.07
MAX_STEADY_VARIABILITY = 1.08
MIN_PACING_SAMPLE_COUNT = 1200
EASY_ZONE_COUNT = 2
MAX_EXCESS_FRACTION = 0.3
LOAD_TOLERANCE = 0.15
MIN_NOTABLE_RPE_DIFFERENCE = 2
# Each applies to a Load below its limit.
RECOVERY_ADVICE = [
    (150, "A good meal and a night’s sleep should clear it."),
    (300, "Allow about two days before your next hard effort."),
    (float("inf"), "Expect to need several easy days."),
]


def get_ride_review(context: Context, user: User, ride_id: UUID) -> RideReview:
    ride = get_ride(context, user, ride_id)
    require_premium(context, user, PremiumFeature.RIDE_REVIEWS)
    return RideReview(text=write_review(context, ride))


def write_review(context: Context, ride: Ride) -> str:
    if ride.needs_rating:
        return (
            f"That’s {format_minutes(ride.duration_s)} in the legs. Rate how hard it felt, and I "
            "can work out its Load."
        )
    row = context.session.get(WorkoutRow, ride.workout_id) if ride.workout_id else None
    workout = row.content if row else None
    return join_sentences(
        describe_personal_best(ride),
        describe_execution(ride, workout),
        describe_load(ride, workout),
        describe_rating(ride, workout) if workout else None,
    )


def describe_personal_best(ride: Ride) -> str | None:
    """Describe the longest effort that beat an earlier one. A first ride beats nothing."""
    for best in reversed(ride.personal_bests):
        if best.previous_watts and (
            gain_w := round_half_up(best.watts) - round_half_up(best.previous_watts)
        ):
            length = f"{best.duration_s // 60}-minute" if best.duration_s >= 60 else "5-second"
            return f"A new {length} best: {round_half_up(best.watts)} W, up {gain_w} W."
    return None


def describe_execution(ride: Ride, workout: Workout | None) -> str | None:
    channel = select_scored_channel(load_streams(ride), ride.thresholds)
    if channel is None:
        return None
    if workout and workout.type not in HARD_TYPES:
        return describe_easy_ride(ride, workout)
    if workout and workout.test_kind is None:
        results = compare_intervals(channel, workout.steps)
        if text := describe_intervals(results, UNITS_BY_MODE[channel.mode]):
            return text
    return "A mix of efforts and easier riding." if is_variable(ride) else describe_pacing(channel)


def compute_easy_fraction(ride: Ride) -> float | None:
    """Return the fraction of the ride spent in the recovery and endurance zones."""
    times_s = ride.zone_times_s
    return sum(times_s[:EASY_ZONE_COUNT]) / sum(times_s) if times_s and any(times_s) else None


def compute_excess_fraction(ride: Ride, workout: Workout) -> float:
    """Return the fraction of the ride spent above the endurance zone beyond the planned time."""
    if ride.zone_mode is None or (easy_fraction := compute_easy_fraction(ride)) is None:
        return 0
    planned_s = workout.compute_time_in_zones(ride.zone_mode)
    return sum(planned_s[:EASY_ZONE_COUNT]) / sum(planned_s) - easy_fraction


def describe_easy_ride(ride: Ride, workout: Workout) -> str:
    percent = f"{compute_easy_fraction(ride) or 0:.0%}"
    if compute_excess_fraction(ride, workout) < MAX_EXCESS_FRACTION:
        return f"Well controlled: {percent} of the ride in zones 1 and 2, in line with the plan."
    return (
        f"Only {percent} of this easy ride was in zones 1 and 2. Hold back next time, and save it "
        "for the hard days."
    )


def describe_intervals(results: Sequence[IntervalResult], unit: str) -> str | None:
    """Judge the efforts that share the highest target, so that like is compared with like."""
    top_target = max((result.target_low for result in results), default=0)
    efforts = [result for result in results if result.target_low == top_target]
    values = [effort.actual for effort in efforts if effort.actual is not None]
    if not values:
        return None
    average = round_half_up(fmean(values))
    if len(values) < len(efforts):
        return (
            f"You rode {len(values)} of {len(efforts)} efforts, averaging {average} {unit}. "
            "Start at the bottom of the range next time, and aim to finish the set."
        )
    if (fade := values[0] - values[-1]) >= MIN_INTERVAL_FADE * values[0] > 0:
        return (
            f"A first effort of {values[0]} {unit}, then a {fade} {unit} fade. Start lower next "
            "time and finish them level."
        )
    target = f"{top_target}–{efforts[0].target_high} {unit}"
    summary = f"Your efforts averaged {average} {unit} against {target}"
    if all(effort.outcome == "on_target" for effort in efforts):
        return f"{summary}, with every effort on target. That’s how to ride it."
    if average > efforts[0].target_high:
        return f"{summary}. Strong, but staying in range leaves more for the rest of the week."
    if average < top_target:
        return f"{summary}. If that was all you had, look at sleep and fuel first."
    return f"{summary}. Aim to make the efforts more even."


def is_variable(ride: Ride) -> bool:
    """The halves of a ride with intervals or hills differ by design, and show no fade."""
    weighted_w, average_w = ride.weighted_power, ride.avg_power
    return bool(weighted_w and average_w and weighted_w > MAX_STEADY_VARIABILITY * average_w)


def describe_pacing(channel: ScoredChannel) -> str | None:
    values = drop_missing(channel.values)
    if len(values) < MIN_PACING_SAMPLE_COUNT:
        return None
    first, second = (round_half_up(half.mean()) for half in np.array_split(values, 2))
    unit = UNITS_BY_MODE[channel.mode]
    halves = f"{first} {unit} in the first half and {second} {unit} in the second"
    if abs(second - first) <= MIN_HALF_DIFFERENCE * first:
        return f"Evenly paced: {halves}."
    if channel.mode is TargetMode.HR:
        return f"Your heart rate averaged {halves}."
    if second > first:
        return f"You finished strongly: {halves}."
    return f"You faded, with {halves}. Unless that was the route, start easier and eat earlier."


def describe_load(ride: Ride, workout: Workout | None) -> str:
    load = round_half_up(ride.load)
    if workout is None:
        duration = format_minutes(ride.duration_s)
        return f"It added a Load of {load} in {duration}. {get_recovery_advice(ride)}"
    planned = workout.get_load(ride.load_source)
    target = f"the {round_half_up(planned)} planned"
    if abs(ride.load - planned) <= LOAD_TOLERANCE * planned:
        return f"Load {load} is close to {target}."
    if ride.load > planned:
        return f"Load {load} is well over {target}, so go gently next."
    return f"Load {load} is under {target}, with no need to make it up."


def get_recovery_advice(ride: Ride) -> str:
    """RECOVERY_ADVICE is on the scale of power, and the other formulas score a ride higher."""
    load = ride.load * LOAD_PER_HOUR[TargetMode.POWER] / LOAD_PER_HOUR[ride.load_source]
    return next(advice for limit, advice in RECOVERY_ADVICE if load < limit)


def describe_rating(ride: Ride, workout: Workout) -> str | None:
    expected = workout.expected_rpe
    if ride.rpe is None or abs(ride.rpe - expected) < MIN_NOTABLE_RPE_DIFFERENCE:
        return None
    reading = "which can mean fatigue" if ride.rpe > expected else "a good sign"
    return f"You rated it {ride.rpe} where I expected {expected}, {reading}."
