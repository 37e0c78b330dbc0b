"""What the pacing model assumes about the rider, the bike and the road."""

from dataclasses import dataclass

from leadout.training.analytics.critical_power import PowerModel
from leadout.training.planner import Discipline
from leadout.training.route.power_speed import Resistance
from leadout.training.thresholds import TYPICAL_WEIGHT_KG

BIKE_AND_KIT_KG = 10
# 15 kJ at an FTP of 250 W, a little below the mean of trained riders.
DEFAULT_W_PRIME_J_PER_W = 60


@dataclass(frozen=True)
class Conditions:
    drag_area_m2: float = 0.32
    rolling_coefficient: float = 0.005
    # Corners limit the mean speed of a descent.
    max_speed_mps: float = 14.5


CONDITIONS_BY_DISCIPLINE: dict[Discipline | None, Conditions] = {
    Discipline.ROAD_RACE: Conditions(drag_area_m2=0.26),
    Discipline.CRITERIUM: Conditions(drag_area_m2=0.26),
    Discipline.TIME_TRIAL: Conditions(drag_area_m2=0.25, rolling_coefficient=0.004),
    Discipline.GRAVEL: Conditions(drag_area_m2=0.36, rolling_coefficient=0.01, max_speed_mps=10.5),
}


@dataclass(frozen=True)
class PacedRider:
    ftp_w: float
    power_model: PowerModel
    resistance: Resistance
    max_speed_mps: float


def build_paced_rider(
    ftp_w: float,
    weight_kg: float,
    discipline: Discipline | None = None,
    power_model: PowerModel | None = None,
) -> PacedRider:
    conditions = CONDITIONS_BY_DISCIPLINE.get(discipline, Conditions())
    resistance = Resistance(
        mass_kg=weight_kg + BIKE_AND_KIT_KG,
        drag_area_m2=conditions.drag_area_m2 * (weight_kg / TYPICAL_WEIGHT_KG) ** 0.5,
        rolling_coefficient=conditions.rolling_coefficient,
    )
    power_model = power_model or PowerModel(ftp_w, ftp_w * DEFAULT_W_PRIME_J_PER_W)
    return PacedRider(ftp_w, power_model, resistance, conditions.max_speed_mps)
