import pytest

from leadout.training.thresholds import TargetMode
from leadout.training.zones import compute_zone_ranges, get_zone_index


@pytest.mark.parametrize(("percent", "expected_index"), [(55, 0), (56, 1), (105, 3), (151, 6)])
def test_power_zone_limits_are_inclusive(percent, expected_index):
    assert get_zone_index(percent, TargetMode.POWER) == expected_index


def test_power_zones_of_ftp_250():
    lows = [zone.low for zone in compute_zone_ranges(250, TargetMode.POWER)]

    assert lows == [0, 138, 188, 226, 263, 301, 376]
