"""Reading and updating a rider's profile."""

from datetime import date

from leadout.accounts.models import ThresholdKind, User
from leadout.accounts.schemas import Availability, ProfileUpdate, UserResponse
from leadout.accounts.sign_in import delete_codes
from leadout.accounts.thresholds import record_threshold
from leadout.accounts.users import delete_user
from leadout.core.context import Context
from leadout.core.errors import InvalidInputError
from leadout.training.dates import DAYS_PER_WEEK
from leadout.training.thresholds import TargetMode, list_target_modes
from leadout.training.zones import compute_zone_ranges

MIN_AGE_YEARS = 18


def compute_age(birth_date: date, on_date: date) -> int:
    is_before_birthday = (on_date.month, on_date.day) < (birth_date.month, birth_date.day)
    return on_date.year - birth_date.year - is_before_birthday


def list_weekday_minutes(availability: list[Availability]) -> list[int]:
    """Return the minutes of each weekday, Monday first. An omitted weekday is a rest day."""
    minutes_by_weekday = {day.weekday: day.max_minutes for day in availability}
    return [minutes_by_weekday.get(weekday, 0) for weekday in range(DAYS_PER_WEEK)]


def save_profile(context: Context, user: User, update: ProfileUpdate) -> set[str]:
    """Apply update and return the names of the User attributes that it changed."""
    was_onboarded = user.is_onboarded
    values = update.model_dump(exclude_unset=True, exclude={"availability", "disclaimer_accepted"})
    if update.availability is not None:
        values["weekday_minutes"] = list_weekday_minutes(update.availability)
    if update.disclaimer_accepted and user.disclaimer_at is None:
        values["disclaimer_at"] = context.now

    changed_fields = {name for name, value in values.items() if getattr(user, name) != value}
    for name in changed_fields:
        setattr(user, name, values[name])
    if "birth_date" in changed_fields:
        _enforce_minimum_age(context, user, was_onboarded=was_onboarded)
    _validate_heart_rates(user)

    for kind in ThresholdKind:
        if kind in changed_fields:
            record_threshold(context, user, kind)
    if user.is_onboarded and not was_onboarded:
        user.sign_up_date = user.get_local_date(context.now)
        changed_fields.add("sign_up_date")
    return changed_fields


def describe_user(context: Context, user: User) -> UserResponse:
    ftp_w, thr_hr, weight_kg = user.ftp_w, user.thr_hr, user.weight_kg
    derived_values = {
        "tier": user.get_tier(context.now),
        "disclaimer_accepted": user.disclaimer_at is not None,
        "availability": [
            Availability(weekday=weekday, max_minutes=minutes)
            for weekday, minutes in enumerate(user.weekday_minutes)
        ],
        "target_modes": list_target_modes(user.thresholds),
        "watts_per_kg": ftp_w / weight_kg if ftp_w and weight_kg else None,
        "power_zones": compute_zone_ranges(ftp_w, TargetMode.POWER) if ftp_w else [],
        "hr_zones": compute_zone_ranges(thr_hr, TargetMode.HR) if thr_hr else [],
    }
    stored_names = UserResponse.model_fields.keys() - derived_values.keys()
    stored_values = {name: getattr(user, name) for name in stored_names}
    return UserResponse.model_validate(stored_values | derived_values)


def _enforce_minimum_age(context: Context, user: User, *, was_onboarded: bool) -> None:
    today = user.get_local_date(context.now)
    if user.birth_date is None or compute_age(user.birth_date, today) >= MIN_AGE_YEARS:
        return
    if user.birth_date > today:
        raise InvalidInputError("birth_date_in_future", "That birth date is in the future.")
    # Nothing is kept of a blocked person. An existing rider's typing error deletes nothing.
    if not was_onboarded:
        delete_codes(context, user.email)
        delete_user(context, user)
        context.commit()
    raise InvalidInputError("under_age", f"You must be {MIN_AGE_YEARS} or older to use Leadout.")


def _validate_heart_rates(user: User) -> None:
    if user.thr_hr and user.max_hr and user.thr_hr > user.max_hr:
        raise InvalidInputError(
            "threshold_hr_above_max",
            f"Your threshold heart rate ({user.thr_hr} bpm) can’t be above "
            f"your maximum ({user.max_hr} bpm).",
        )
