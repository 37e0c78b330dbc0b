"""Units of time, and durations as riders read them."""

SECONDS_PER_MINUTE = 60
SECONDS_PER_HOUR = 3600
MAX_SECONDS_SHOWN = 90


def format_duration(duration_s: float) -> str:
    """Return text such as "30 s", "4 min", "5 min 30 s", "1 h" or "1 h 05"."""
    total_minutes, seconds = divmod(round(duration_s), SECONDS_PER_MINUTE)
    hours, minutes = divmod(total_minutes, 60)
    if hours:
        return f"{hours} h {minutes:02}" if minutes else f"{hours} h"
    if not seconds:
        return f"{minutes} min"
    return (
        f"{duration_s:.0f} s" if duration_s <= MAX_SECONDS_SHOWN else f"{minutes} min {seconds} s"
    )
