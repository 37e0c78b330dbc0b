"""Answers about the rider's thresholds and zones."""

import re

from leadout.coach.language.lexicon import find_concepts
from leadout.coach.language.requests import Request
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.wording import UNITS_BY_MODE, format_weight, join_sentences
from leadout.training.rounding import round_half_up
from leadout.training.thresholds import TargetMode
from leadout.training.zones import compute_zone_ranges

ZONE_NAMES = ["Recovery", "Endurance", "Tempo", "Threshold", "VO2 Max", "Anaerobic", "Sprint"]
SWEET_SPOT_FTP_FRACTIONS = (0.88, 0.94)
HEART_RATE = re.compile(r"\b(?:heart|hr|bpm|lthr|pulse)\b")
BODY_WEIGHT = re.compile(r"\b(?:weight?|heavy)\b")


def format_ftp(rider: RiderData) -> str:
    user = rider.user
    if user.ftp_w is None:
        return "You haven’t set an FTP. A ramp test finds it, or you can enter one under You."
    if user.weight_kg is None:
        return f"Your FTP is {round_half_up(user.ftp_w)} W."
    return (
        f"Your FTP is {round_half_up(user.ftp_w)} W, which is "
        f"{user.ftp_w / user.weight_kg:.2f} W/kg at {format_weight(user.weight_kg, user.units)}."
    )


def format_heart_rates(rider: RiderData) -> str:
    user = rider.user
    return join_sentences(
        f"Your threshold heart rate is {f'{user.thr_hr} bpm' if user.thr_hr else 'not set'}.",
        f"Your maximum is {user.max_hr} bpm." if user.max_hr else None,
    )


def format_body_weight(rider: RiderData) -> str | None:
    weight_kg = rider.user.weight_kg
    return f"Your weight is {format_weight(weight_kg, rider.user.units)}." if weight_kg else None


def describe_thresholds(rider: RiderData, request: Request) -> Reply:
    if HEART_RATE.search(request.text):
        return Reply(join_sentences(format_heart_rates(rider), format_ftp(rider)))
    if BODY_WEIGHT.search(request.text) and "power" not in find_concepts(request.text):
        return Reply(format_body_weight(rider) or "You haven’t set your weight. Add it under You.")
    return Reply(join_sentences(format_ftp(rider), format_heart_rates(rider)))


def list_zone_ranges(rider: RiderData, prefers_heart_rate: bool = False) -> list[str]:
    """Return texts such as "138–187 W" by zone index, or none if no threshold is known."""
    user = rider.user
    uses_hr = prefers_heart_rate or user.ftp_w is None or user.target_mode is TargetMode.HR
    mode = TargetMode.HR if uses_hr and user.thr_hr else TargetMode.POWER
    threshold = user.thr_hr if mode is TargetMode.HR else user.ftp_w
    if threshold is None:
        return []
    first, *middle, last = compute_zone_ranges(threshold, mode)
    ranges = [f"up to {first.high}", *(f"{zone.low}–{zone.high}" for zone in middle)]
    return [f"{text} {UNITS_BY_MODE[mode]}" for text in (*ranges, f"from {last.low}")]


def format_zone(rider: RiderData, zone_index: int, prefers_heart_rate: bool = False) -> str | None:
    ranges = list_zone_ranges(rider, prefers_heart_rate)
    if zone_index >= len(ranges):
        return None
    return f"Your {ZONE_NAMES[zone_index]} zone is {ranges[zone_index]}."


def format_sweet_spot(rider: RiderData) -> str | None:
    if (ftp_w := rider.user.ftp_w) is None:
        return None
    low, high = (round(ftp_w * fraction) for fraction in SWEET_SPOT_FTP_FRACTIONS)
    return f"With your FTP of {round_half_up(ftp_w)} W, Sweet Spot is {low}–{high} W."


def describe_zones(rider: RiderData, request: Request) -> Reply:
    prefers_heart_rate = bool(HEART_RATE.search(request.text))
    ranges = list_zone_ranges(rider, prefers_heart_rate)
    if not ranges:
        return Reply(
            "Zones need an FTP or a threshold heart rate, and you can test for either under You. "
            "Until then, ride by feel: endurance is 3–4 out of 10, and threshold 7–8."
        )
    sweet_spot = None if prefers_heart_rate else format_sweet_spot(rider)
    if sweet_spot and "sweet spot" in request.text:
        return Reply(sweet_spot)
    named_zones = [
        f"Your zone {index + 1}, {name}, is {text}."
        for index, (name, text) in enumerate(zip(ZONE_NAMES, ranges, strict=False))
        if f"zone {index + 1}" in request.text or name.lower() in request.text
    ]
    if named_zones:
        return Reply(join_sentences(*named_zones))
    lines = [f"• Z{index + 1} {ZONE_NAMES[index]}: {text}" for index, text in enumerate(ranges)]
    return Reply("\n".join(filter(None, ["These are your zones:", *lines, sweet_spot])))
