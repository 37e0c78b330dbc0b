"""Answers about completed rides."""

from collections.abc import Sequence
from datetime import date

from leadout.billing.limits import is_premium
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Request
from leadout.coach.replies import Reply
from leadout.coach.ride_reviews import write_review
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.schedule import format_next_up, format_totals
from leadout.coach.wording import (
    format_count,
    format_distance,
    format_elevation,
    format_minutes,
    format_on_day,
    format_speed,
    join_list,
    join_sentences,
)
from leadout.rides.models import Ride
from leadout.rides.personal_bests import list_current_bests
from leadout.rides.queries import get_ride
from leadout.training.dates import ONE_DAY, format_date, get_monday
from leadout.training.durations import format_duration
from leadout.training.rounding import format_signed, round_half_up

REACTIONS_BY_CONCEPT = {
    "good": "Well ridden! Refuel now, and keep your next easy day easy.",
    "bad": "Sorry, that’s no fun. One bad ride usually comes down to sleep, food or heat.",
}


def describe_ride(rider: RiderData, request: Request) -> Reply:
    if not {"week", "month", "year"}.isdisjoint(request.text.split()) and len(request.dates) != 1:
        return describe_volume(rider, request)
    rides = [ride for ride in rider.rides if not request.dates or ride.date in request.dates]
    if not rides:
        return Reply(
            join_sentences(
                f"I can’t see a {'ride from then' if request.dates else 'recent ride'} yet.",
                format_last_ride(rider)
                or "Record or import one, and I’ll tell you how it went against your plan.",
            )
        )
    is_longest = not {"longest", "biggest"}.isdisjoint(request.text.split())
    ride = max(rides, key=lambda ride: ride.duration_s) if is_longest else rides[-1]
    review = write_review(rider.context, ride) if is_premium(rider.context, rider.user) else None
    opening = "Here is your longest recent ride." if is_longest else None
    return Reply(join_sentences(opening, format_ride(rider, ride), review), ride_id=ride.id)


def acknowledge_ride(rider: RiderData, request: Request) -> Reply:
    recent = [ride for ride in rider.rides if ride.date >= rider.today - ONE_DAY]
    return Reply(
        join_sentences(
            select_reaction(request.text),
            format_ride(rider, recent[-1]) if recent else None,
            f"Your Form is {format_signed(rider.fitness.form)} today.",
            format_next_up(rider),
        )
    )


def select_reaction(report: str) -> str:
    concepts = find_concepts(report)
    if "not" not in concepts and len(moods := concepts & REACTIONS_BY_CONCEPT.keys()) == 1:
        return REACTIONS_BY_CONCEPT[moods.pop()]
    return "Thanks for telling me. How it felt matters as much as the numbers, so rate the ride."


def format_last_ride(rider: RiderData) -> str | None:
    return format_ride(rider, rider.rides[-1]) if rider.rides else None


def format_ride(rider: RiderData, ride: Ride) -> str:
    measures = list_totals(rider, [ride])
    if ride.distance_m:
        measures.append(format_speed(ride.distance_m / ride.duration_s, rider.user.units))
    if ride.avg_power:
        measures.append(f"an average of {round_half_up(ride.avg_power)} W")
    if ride.weighted_power:
        measures.append(f"Weighted Power {round_half_up(ride.weighted_power)} W")
    if ride.intensity:
        measures.append(f"Intensity {ride.intensity:.2f}")
    if ride.avg_hr:
        measures.append(f"{round_half_up(ride.avg_hr)} bpm")
    return f"Your ride {format_on_day(ride.date, rider.today)}: {join_list(measures)}."


def list_totals(rider: RiderData, rides: Sequence[Ride]) -> list[str]:
    totals = [format_minutes(sum(ride.duration_s for ride in rides))]
    if distance_m := sum(ride.distance_m or 0 for ride in rides):
        totals.append(format_distance(distance_m, rider.user.units))
    if elevation_m := sum(ride.elevation_gain_m or 0 for ride in rides):
        totals.append(f"{format_elevation(elevation_m, rider.user.units)} of climbing")
    return [*totals, f"Load {round_half_up(sum(ride.load for ride in rides))}"]


def describe_volume(rider: RiderData, request: Request) -> Reply:
    start_date, end_date = select_volume_period(rider.today, request)
    rides = rider.list_rides(start_date, end_date)
    period = f"from {format_date(start_date)} to {format_date(end_date)}"
    if start_date == end_date:
        period = format_on_day(start_date, rider.today)
    if not rides:
        return Reply(join_sentences(f"I have no rides {period}.", format_totals(rider)))
    totals = join_list(list_totals(rider, rides))
    summary = f"{period} you did {format_count(len(rides), 'ride')}: {totals}."
    return Reply(join_sentences(summary, format_totals(rider)))


def select_volume_period(today: date, request: Request) -> tuple[date, date]:
    if request.dates and request.dates[0] <= today:
        return request.dates[0], min(request.dates[-1], today)
    if "last month" in request.text:
        end_date = today.replace(day=1) - ONE_DAY
        return end_date.replace(day=1), end_date
    if "year" in request.text:
        return today.replace(month=1, day=1), today
    return today.replace(day=1) if "month" in request.text else get_monday(today), today


def format_bests(rider: RiderData) -> str | None:
    bests = [
        f"{round_half_up(best.watts)} W for {format_duration(best.duration_s)}"
        for best in list_current_bests(rider.context, rider.user)
        if get_ride(rider.context, rider.user, best.ride_id).source is not rider.hidden_source
    ]
    return f"Your personal bests are {join_list(bests)}." if bests else None


def describe_bests(rider: RiderData, _request: Request) -> Reply:
    return Reply(
        format_bests(rider)
        or "You have no personal bests yet. They appear after your first ride with a power meter."
    )
