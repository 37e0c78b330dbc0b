import pytest

from leadout.training.rounding import format_signed, round_half_up


@pytest.mark.parametrize(("value", "expected"), [(66.5, 67), (67.5, 68), (-10.5, -11)])
def test_tie_rounds_away_from_zero(value, expected):
    assert round_half_up(value) == expected


@pytest.mark.parametrize(("value", "expected"), [(6.5, "+7"), (-12.4, "−12"), (-0.4, "0")])
def test_signed_text_has_a_sign_unless_it_rounds_to_zero(value, expected):
    assert format_signed(value) == expected
