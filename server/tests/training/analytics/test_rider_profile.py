import pytest

from leadout.training.analytics.rider_profile import (
    RiderType,
    compute_rider_profile,
    list_missing_efforts,
)

BALANCED_BESTS = {5: 940, 60: 468, 300: 312, 1200: 272}


@pytest.mark.parametrize(
    ("new_bests", "expected_type"),
    [
        ({}, RiderType.ALL_ROUNDER),
        ({5: 1400}, RiderType.SPRINTER),
        ({60: 660}, RiderType.PUNCHEUR),
        ({300: 380}, RiderType.CLIMBER),
        ({1200: 295}, RiderType.TIME_TRIALIST),
    ],
)
def test_type_follows_the_score_that_stands_out(new_bests, expected_type):
    profile = compute_rider_profile(BALANCED_BESTS | new_bests, weight_kg=72, sex="male")

    assert profile.rider_type is expected_type


@pytest.mark.parametrize(("sex", "expected_score"), [("male", 38), ("female", 52), (None, 45)])
def test_score_uses_the_table_for_the_riders_sex(sex, expected_score):
    five_minute_ability = compute_rider_profile(BALANCED_BESTS, 72, sex).abilities[2]

    assert five_minute_ability.score == expected_score


def test_rider_who_never_sprinted_lacks_the_5_second_effort():
    assert list_missing_efforts(BALANCED_BESTS | {5: 480}) == [5]


def test_missing_effort_withholds_the_profile():
    assert compute_rider_profile(BALANCED_BESTS | {1200: 0}, 72, "male") is None
