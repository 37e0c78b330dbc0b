"""Whole numbers for riders' text, rounded as the app rounds the same values."""

from decimal import ROUND_HALF_UP, Decimal


def round_half_up(value: float) -> int:
    """Round a tie away from zero. round() and format specifiers choose the even neighbour."""
    return int(Decimal(value).to_integral_value(ROUND_HALF_UP))


def format_signed(value: float) -> str:
    """Return text such as "+7", "−12" or "0"."""
    rounded = round_half_up(value)
    return f"{rounded:+}".replace("-", "−") if rounded else "0"
