"""The sentences of a rider's own numbers that follow an article."""

from collections.abc import Callable

from leadout.coach.language.durations import find_minutes
from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Request
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.fitness import format_fitness
from leadout.coach.tools.rides import format_bests, format_last_ride
from leadout.coach.tools.schedule import format_countdown, format_taper, format_totals
from leadout.coach.tools.thresholds import (
    HEART_RATE,
    format_body_weight,
    format_ftp,
    format_heart_rates,
    format_sweet_spot,
    format_zone,
)
from leadout.coach.wording import (
    format_minutes,
    format_weight,
    format_workout_name,
    format_workout_size,
)
from leadout.training.durations import SECONDS_PER_HOUR, SECONDS_PER_MINUTE
from leadout.training.rounding import round_half_up
from leadout.training.route.fuel import get_carbohydrate_rate
from leadout.training.route.pacing import get_sustainable_intensity

ZONE_INDEXES = {f"zone_{index + 1}": index for index in range(6)}
DAILY_PROTEIN_G_PER_KG = 1.6
MAX_FLUID_LOSS_FRACTION = 0.02


def format_protein(rider: RiderData) -> str | None:
    if (weight_kg := rider.user.weight_kg) is None:
        return None
    weight = format_weight(weight_kg, rider.user.units)
    protein_g = round_half_up(weight_kg * DAILY_PROTEIN_G_PER_KG)
    return f"At {weight}, aim for {protein_g} g of protein a day."


def format_fluid_loss(rider: RiderData) -> str | None:
    if (weight_kg := rider.user.weight_kg) is None:
        return None
    limit = format_weight(weight_kg * MAX_FLUID_LOSS_FRACTION, rider.user.units)
    return f"For you, the most to lose on a ride is about {limit}."


def format_event_pace(rider: RiderData) -> str | None:
    event, ftp_w = rider.target_event, rider.user.ftp_w
    if event is None or ftp_w is None:
        return format_zone(rider, zone_index=1)
    power_w = ftp_w * get_sustainable_intensity(event.expected_duration_s)
    return (
        f"For {event.name} ({format_minutes(event.expected_duration_s)}), aim for a Weighted "
        f"Power near {round_half_up(power_w)} W."
    )


def format_long_ride(rider: RiderData) -> str | None:
    for workout in rider.find_workouts((), "long"):
        name = format_workout_name(workout, rider.today)
        return f"Your next long ride is {name} ({format_workout_size(workout)})."
    return None


RIDER_FACTS: dict[str, Callable[[RiderData], str | None]] = {
    "fitness": format_fitness,
    "week": format_totals,
    "last_ride": format_last_ride,
    "long_ride": format_long_ride,
    "bests": format_bests,
    "event": format_countdown,
    "event_pace": format_event_pace,
    "taper": format_taper,
    "weight": format_body_weight,
    "protein": format_protein,
    "fluid": format_fluid_loss,
    "ftp": format_ftp,
    "heart_rate": format_heart_rates,
    "sweet_spot": format_sweet_spot,
}


def format_fuel(rider: RiderData, request: Request) -> str | None:
    """Size the fuel to the duration, event or workout in request, else to the next long ride."""
    event = rider.target_event
    if minutes := find_minutes(request.text.replace("per hour", "").replace("an hour", "")):
        subject, duration_s = "that ride", max(minutes) * SECONDS_PER_MINUTE
    elif event and "event" in find_concepts(request.text):
        subject, duration_s = event.name, event.expected_duration_s
    elif workouts := rider.find_workouts(request.dates, "long"):
        subject, duration_s = format_workout_name(workouts[0], rider.today), workouts[0].duration_s
    else:
        return None
    hours = duration_s / SECONDS_PER_HOUR
    rate = get_carbohydrate_rate(hours)
    amount = f"take up to {round_half_up(rate * hours)} g in all" if rate else "water is enough"
    return f"For {subject} ({format_minutes(duration_s)}), {amount}."


def format_rider_fact(rider: RiderData, request: Request, name: str) -> str | None:
    """The facts that are not in RIDER_FACTS depend on the question as well as the rider."""
    if name == "fuel":
        return format_fuel(rider, request)
    if name in ZONE_INDEXES:
        return format_zone(rider, ZONE_INDEXES[name], bool(HEART_RATE.search(request.text)))
    return RIDER_FACTS[name](rider)
