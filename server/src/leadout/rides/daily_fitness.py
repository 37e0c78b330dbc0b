"""Reads and recomputes a rider's stored Fitness history."""

from dataclasses import asdict, fields
from datetime import date, timedelta
from typing import Any

from sqlalchemy import Select, delete, func, insert, select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.rides.models import DailyFitness, Ride
from leadout.training.fitness import FitnessDay
from leadout.training.fitness_history import (
    BEFORE_FIRST_RIDE,
    SEED_LOOKBACK,
    Seed,
    compute_checkpoints,
    expand_checkpoints,
    is_seed_covered,
)


def get_fitness_day(context: Context, user: User, day: date) -> FitnessDay:
    """Return any date's values, from rides only. A future date assumes rest until then."""
    return list_fitness_days(context, user, day, day)[0]


def get_starting_fitness(context: Context, user: User, day: date) -> FitnessDay:
    """Return the previous day's values, for a projection that starts on day.

    On the sign-up date these are the seed, which the day before does not have yet.
    """
    previous = get_fitness_day(context, user, day - timedelta(days=1))
    seed = _find_seed(context, user) if day <= user.sign_up_date else None
    if seed is None or previous.fitness >= seed.fitness:
        return previous
    return FitnessDay(previous.date, seed.fitness, seed.fitness)


def list_fitness_days(
    context: Context, user: User, start_date: date, end_date: date
) -> list[FitnessDay]:
    rows = context.session.execute(
        _select_checkpoints(user).where(DailyFitness.date.between(start_date, end_date))
    )
    previous = _get_checkpoint_before(context, user, start_date)
    return expand_checkpoints(previous, [FitnessDay(*row) for row in rows], start_date, end_date)


def recompute_fitness(context: Context, user: User, start_date: date) -> None:
    daily_loads = context.session.execute(
        select(Ride.date, func.sum(Ride.load))
        .where(Ride.user_id == user.id, Ride.date >= start_date)
        .group_by(Ride.date)
    )
    checkpoints = compute_checkpoints(
        previous=_get_checkpoint_before(context, user, start_date),
        load_by_date=dict(daily_loads.all()),
        seed=_find_seed(context, user),
    )
    context.session.execute(
        delete(DailyFitness).where(DailyFitness.user_id == user.id, DailyFitness.date >= start_date)
    )
    if checkpoints:
        rows = [{"user_id": user.id, **asdict(checkpoint)} for checkpoint in checkpoints]
        context.session.execute(insert(DailyFitness), rows)


def _find_seed(context: Context, user: User) -> Seed | None:
    seed = Seed(user.sign_up_date, user.seed_fitness)
    # A ride that is still unscored says nothing about Fitness, so it does not cover its week.
    ride_dates = context.session.scalars(
        select(Ride.date).where(
            Ride.user_id == user.id,
            Ride.load > 0,
            Ride.date.between(seed.date - SEED_LOOKBACK, seed.date),
        )
    )
    return None if is_seed_covered(seed, ride_dates) else seed


def _get_checkpoint_before(context: Context, user: User, day: date) -> FitnessDay:
    query = _select_checkpoints(user).where(DailyFitness.date < day)
    row = context.session.execute(query.order_by(DailyFitness.date.desc()).limit(1)).first()
    return FitnessDay(*row) if row else BEFORE_FIRST_RIDE


def _select_checkpoints(user: User) -> Select[*tuple[Any, ...]]:
    """Select the fields of FitnessDay, in order."""
    columns = (getattr(DailyFitness, field.name) for field in fields(FitnessDay))
    return select(*columns).where(DailyFitness.user_id == user.id)
