"""Describes workouts, with their targets in watts, bpm and RPE."""

from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.models import Workout
from leadout.plans.schemas.workouts import (
    ChartBlock,
    ExerciseResponse,
    StepGroupResponse,
    StepResponse,
    TargetRange,
    Targets,
    TimeInZones,
    WorkoutContentResponse,
    WorkoutResponse,
)
from leadout.rides.models import Ride
from leadout.training import workouts
from leadout.training.planner import WorkoutStatus
from leadout.training.thresholds import TargetMode, Thresholds, estimate_ftp
from leadout.training.workouts import Prescription, Step, StepGroup, ThresholdTestKind

CONTENT_CACHE_SIZE = 2048
STEP_CACHE_SIZE = 4096


def build_workout_responses(
    context: Context, user: User, rows: Sequence[Workout]
) -> list[WorkoutResponse]:
    done_ids = [row.id for row in rows if row.status is WorkoutStatus.DONE]
    links = select(Ride.workout_id, Ride.id).where(Ride.workout_id.in_(done_ids))
    ride_ids = {link.workout_id: link.id for link in context.session.execute(links)}
    return [
        WorkoutResponse(
            **vars(build_content(user, row.prescription)) | {"planned_load": row.planned_load},
            id=row.id,
            plan_id=row.plan_id,
            date=row.date,
            status=row.status,
            is_key=row.is_key,
            moved_from=row.moved_from,
            device_sync_state=row.device_sync_state,
            ride_id=ride_ids.get(row.id),
        )
        for row in rows
    ]


def build_workout_response(context: Context, user: User, row: Workout) -> WorkoutResponse:
    return build_workout_responses(context, user, [row])[0]


def build_content(user: User, prescription: Prescription) -> WorkoutContentResponse:
    content = workouts.build_workout(prescription)
    thresholds, mode = user.thresholds, user.target_mode
    if content.test_kind is ThresholdTestKind.RAMP:
        thresholds = replace(thresholds, ftp_w=estimate_ftp(thresholds, user.recent_weekly_hours))
        mode = TargetMode.POWER
    elif not content.is_ride:
        thresholds, mode = Thresholds(), TargetMode.RPE
    return _build_content(prescription, thresholds, mode)


@lru_cache(maxsize=CONTENT_CACHE_SIZE)
def _build_content(
    prescription: Prescription, thresholds: Thresholds, mode: TargetMode
) -> WorkoutContentResponse:
    content = workouts.build_workout(prescription)
    return WorkoutContentResponse(
        type=content.type,
        name=content.name,
        purpose=content.purpose,
        duration_s=content.duration_s,
        planned_load=content.get_load(mode),
        intensity=round(content.intensity, 2),
        weighted_power=round(content.intensity * thresholds.ftp_w) if thresholds.ftp_w else None,
        expected_rpe=content.expected_rpe,
        test_kind=content.test_kind,
        target_mode=mode,
        ftp_w=thresholds.ftp_w,
        steps=[_build_step(step, thresholds, mode) for step in content.steps],
        step_groups=[_build_step_group(group, thresholds) for group in content.groups],
        exercises=[ExerciseResponse.model_validate(exercise) for exercise in content.exercises],
        time_in_zones=TimeInZones(
            **{zone_mode: content.compute_time_in_zones(zone_mode) for zone_mode in TargetMode}
        ),
    )


def build_profile(content: workouts.Workout) -> list[ChartBlock]:
    return [ChartBlock.model_validate(step) for step in content.steps]


def resolve_targets(step: Step | StepGroup, thresholds: Thresholds) -> Targets:
    def scale_target(mode: TargetMode, threshold: float | None) -> TargetRange | None:
        target = step.get_target(mode)
        if threshold is None or target.kind is not mode:
            return None
        return TargetRange(
            low=round(threshold * target.low / 100), high=round(threshold * target.high / 100)
        )

    return Targets(
        power=scale_target(TargetMode.POWER, thresholds.ftp_w),
        hr=scale_target(TargetMode.HR, thresholds.thr_hr),
        rpe=TargetRange.model_validate(step.get_target(TargetMode.RPE)),
    )


# A season repeats a few hundred distinct steps thousands of times.
@lru_cache(maxsize=STEP_CACHE_SIZE)
def _build_step(step: Step, thresholds: Thresholds, mode: TargetMode) -> StepResponse:
    target = step.get_target(mode)
    return StepResponse(
        duration_s=step.duration_s,
        height=step.height,
        zone_index=step.zone_index,
        target_kind=target.kind,
        low_pct=target.low,
        high_pct=target.high,
        cadence_low=step.cadence_low,
        cadence_high=step.cadence_high,
        cue=step.cue,
        label=step.label,
        role=step.role,
        repeat_index=step.repeat_index,
        repeat_count=step.repeat_count,
        targets=resolve_targets(step, thresholds),
    )


def _build_step_group(group: StepGroup, thresholds: Thresholds) -> StepGroupResponse:
    return StepGroupResponse(
        title=group.title,
        detail=group.detail,
        role=group.role,
        zone_index=group.zone_index,
        targets=resolve_targets(group, thresholds),
    )
