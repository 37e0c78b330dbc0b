"""Builds a route's strategy on each request, so that it follows the rider's current numbers."""

from dataclasses import replace

from leadout.accounts.models import User
from leadout.analytics.models import EventRoute
from leadout.analytics.ride_history import load_ride_history
from leadout.analytics.route_file import Waypoint
from leadout.analytics.route_storage import load_profile
from leadout.analytics.schemas.route import ClimbResponse, PacingTarget, ProfilePoint, RouteStrategy
from leadout.core.context import Context
from leadout.plans.models import Event
from leadout.plans.planner_state import convert_event
from leadout.plans.schemas.events import MAX_EVENT_DURATION_S, MIN_EVENT_DURATION_S
from leadout.training.analytics.critical_power import estimate_power_model
from leadout.training.load import compute_power_load
from leadout.training.route.climbs import Climb, detect_climbs
from leadout.training.route.conditions import PacedRider, build_paced_rider
from leadout.training.route.fuel import plan_fuel
from leadout.training.route.pacing import PacedClimb, Pacing, plan_pacing
from leadout.training.route.profile import RouteProfile, select_chart_indexes
from leadout.training.route.targets import convert_power_target
from leadout.training.thresholds import TYPICAL_WEIGHT_KG, TargetMode, estimate_ftp
from leadout.training.workouts.steps import MIN_HR_STEP_S
from leadout.training.zones import get_zone_index

CHART_BUCKET_COUNT = 120
MAX_SUMMIT_OFFSET_M = 400
PLAN_DURATION_STEP_S = 300
# A smaller difference is within the model's error, and would barely change the plan.
MIN_DURATION_CHANGE_S = 600


def build_strategy(context: Context, user: User, event: Event, route: EventRoute) -> RouteStrategy:
    profile = load_profile(route)
    climbs = detect_climbs(profile)
    rider = _build_rider(context, user, event)
    pacing = plan_pacing(rider, profile, climbs)
    waypoints = [Waypoint(**fields) for fields in route.waypoints]
    has_elevation = route.elevation_gain_m is not None
    return RouteStrategy(
        file_name=route.file_name,
        distance_m=route.distance_m,
        elevation_gain_m=route.elevation_gain_m,
        profile=_list_profile_points(profile, climbs) if has_elevation else [],
        climbs=[_describe_climb(user, rider, paced, waypoints) for paced in pacing.climbs],
        base_target=_build_target(user, rider, pacing.base_power_w, pacing.duration_s),
        duration_s=pacing.duration_s,
        suggested_duration_s=_suggest_duration(event, pacing.duration_s) if has_elevation else None,
        load=_compute_load(user, rider, event, pacing),
        intensity=pacing.intensity,
        weighted_power=pacing.weighted_power_w if user.target_mode is TargetMode.POWER else None,
        min_w_prime_fraction=pacing.min_w_prime_fraction,
        is_ftp_estimated=user.ftp_w is None,
        fuel=plan_fuel(pacing.duration_s, pacing.weighted_power_w),
    )


def _build_rider(context: Context, user: User, event: Event) -> PacedRider:
    today = user.get_local_date(context.now)
    bests = load_ride_history(context, user, today).power.compute_bests(today)
    weight_kg = user.weight_kg or TYPICAL_WEIGHT_KG
    ftp_w = estimate_ftp(user.thresholds, user.recent_weekly_hours)
    return build_paced_rider(ftp_w, weight_kg, event.discipline, estimate_power_model(bests, ftp_w))


def _list_profile_points(profile: RouteProfile, climbs: list[Climb]) -> list[ProfilePoint]:
    indexes = select_chart_indexes(profile, CHART_BUCKET_COUNT)
    indexes |= {index for climb in climbs for index in (climb.start_index, climb.end_index)}
    return [
        ProfilePoint(
            distance_m=round(index * profile.segment_m), altitude_m=profile.altitudes_m[index]
        )
        for index in sorted(indexes)
    ]


def _describe_climb(
    user: User, rider: PacedRider, paced: PacedClimb, waypoints: list[Waypoint]
) -> ClimbResponse:
    climb = paced.climb
    return ClimbResponse(
        name=_find_summit_name(climb, waypoints),
        start_m=round(climb.start_m),
        end_m=round(climb.end_m),
        gain_m=round(climb.gain_m),
        gradient_pct=100 * climb.gradient,
        duration_s=paced.duration_s,
        target=_build_target(user, rider, paced.power_w, paced.duration_s),
    )


def _find_summit_name(climb: Climb, waypoints: list[Waypoint]) -> str | None:
    names = (
        waypoint.name
        for waypoint in waypoints
        if abs(waypoint.distance_m - climb.end_m) <= MAX_SUMMIT_OFFSET_M
    )
    return next(names, None)


def _build_target(user: User, rider: PacedRider, power_w: int, duration_s: int) -> PacingTarget:
    ftp_pct = round(100 * power_w / rider.ftp_w)
    zone_index = get_zone_index(ftp_pct, TargetMode.POWER)
    mode = user.target_mode
    if mode is TargetMode.POWER:
        return PacingTarget(kind=mode, value=power_w, threshold_pct=ftp_pct, zone_index=zone_index)
    if mode is TargetMode.HR and user.thr_hr and duration_s >= MIN_HR_STEP_S:
        hr_pct = round(convert_power_target(ftp_pct, mode))
        bpm = round(user.thr_hr * hr_pct / 100)
        return PacingTarget(kind=mode, value=bpm, threshold_pct=hr_pct, zone_index=zone_index)
    rpe = round(convert_power_target(ftp_pct, TargetMode.RPE))
    return PacingTarget(kind=TargetMode.RPE, value=rpe, threshold_pct=None, zone_index=zone_index)


def _compute_load(user: User, rider: PacedRider, event: Event, pacing: Pacing) -> float:
    """Use the formula of the rider's target mode, as planned Load does."""
    if user.target_mode is TargetMode.POWER:
        return compute_power_load(pacing.duration_s, pacing.weighted_power_w, rider.ftp_w)
    return replace(convert_event(event), duration_s=pacing.duration_s).get_load(user.target_mode)


def _suggest_duration(event: Event, estimated_s: int) -> int | None:
    duration_s = min(max(estimated_s, MIN_EVENT_DURATION_S), MAX_EVENT_DURATION_S)
    if abs(duration_s - convert_event(event).expected_duration_s) < MIN_DURATION_CHANGE_S:
        return None
    return round(duration_s / PLAN_DURATION_STEP_S) * PLAN_DURATION_STEP_S
