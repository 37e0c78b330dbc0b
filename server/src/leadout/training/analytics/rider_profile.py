"""Rider Profile: four best efforts on Allen and Coggan's table of watts per kilogram."""

from dataclasses import dataclass
from enum import StrEnum
from statistics import fmean

import numpy as np

from leadout.training.analytics.power_history import BestPowers
from leadout.training.thresholds import FTP_PERCENT_OF_TEST_POWER, FTP_TEST_DURATION_S

# The lead, in points over the mean of the other scores, that makes a specialist.
SPECIALIST_MARGIN = 15


class RiderType(StrEnum):
    SPRINTER = "sprinter"
    PUNCHEUR = "puncheur"
    CLIMBER = "climber"
    TIME_TRIALIST = "time_trialist"
    ALL_ROUNDER = "all_rounder"


@dataclass(frozen=True)
class ProfileColumn:
    """The ranges are W/kg, from untrained to world class."""

    duration_s: int
    rider_type: RiderType
    male_range: tuple[float, float]
    female_range: tuple[float, float]
    # An effort below this multiple of 20-minute power was not maximal.
    min_ratio: float
    # The table's last column is FTP, which is 95% of 20-minute power.
    table_factor: float = 1

    def get_range(self, sex: str | None) -> list[float]:
        """Return the range for "male" or "female", or their mean for None."""
        ranges = {"male": self.male_range, "female": self.female_range}
        selected = [ranges[sex]] if sex else ranges.values()
        return [fmean(limits) for limits in zip(*selected, strict=True)]


COLUMNS = (
    ProfileColumn(5, RiderType.SPRINTER, (10.17, 24.04), (8.43, 19.42), min_ratio=2),
    ProfileColumn(60, RiderType.PUNCHEUR, (5.64, 11.50), (4.67, 9.29), min_ratio=1.3),
    ProfileColumn(300, RiderType.CLIMBER, (2.33, 7.60), (1.89, 6.61), min_ratio=1.05),
    ProfileColumn(
        FTP_TEST_DURATION_S,
        RiderType.TIME_TRIALIST,
        (1.86, 6.40),
        (1.50, 5.69),
        min_ratio=1,
        table_factor=FTP_PERCENT_OF_TEST_POWER / 100,
    ),
)


@dataclass(frozen=True)
class Ability:
    duration_s: int
    watts_per_kg: float
    score: int


@dataclass(frozen=True)
class RiderProfile:
    rider_type: RiderType
    abilities: list[Ability]


def list_missing_efforts(bests: BestPowers) -> list[int]:
    """Return the durations, in seconds, that have no maximal effort."""
    threshold_w = bests[FTP_TEST_DURATION_S]
    return [
        column.duration_s
        for column in COLUMNS
        if not bests[column.duration_s] or bests[column.duration_s] < column.min_ratio * threshold_w
    ]


def compute_rider_profile(
    bests: BestPowers, weight_kg: float, sex: str | None
) -> RiderProfile | None:
    if list_missing_efforts(bests):
        return None
    abilities = [
        _score_ability(column, bests[column.duration_s] / weight_kg, sex) for column in COLUMNS
    ]
    scores = [ability.score for ability in abilities]
    *other_scores, top_score = sorted(scores)
    if top_score - fmean(other_scores) < SPECIALIST_MARGIN:
        return RiderProfile(RiderType.ALL_ROUNDER, abilities)
    return RiderProfile(COLUMNS[scores.index(top_score)].rider_type, abilities)


def _score_ability(column: ProfileColumn, watts_per_kg: float, sex: str | None) -> Ability:
    score = np.interp(watts_per_kg * column.table_factor, column.get_range(sex), (0, 100))
    return Ability(column.duration_s, watts_per_kg, round(score))
