"""Exports all of a rider's data as a zip: one JSON file per table, recording and route."""

from collections.abc import Iterator
from dataclasses import asdict
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import LargeBinary, select

from leadout.accounts.models import AuthSession, User
from leadout.accounts.profile import describe_user
from leadout.analytics.models import EventRoute
from leadout.analytics.route_storage import load_profile
from leadout.billing.limits import get_last_visible_date
from leadout.connections.models import Connection
from leadout.core.byte_sizes import KILOBYTE
from leadout.core.context import Context
from leadout.core.database import Base, UserOwned
from leadout.core.rate_limits import enforce_rate_limit
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import PlanChange, Workout
from leadout.rides.models import RecordingSamples
from leadout.rides.samples import decompress_streams

MAX_EXPORTS_PER_HOUR = 5
CHUNK_SIZE_BYTES = 256 * KILOBYTE
SAMPLE_BATCH_SIZE = 50
# Sessions are credentials. The other two tables have writers of their own.
EXCLUDED_MODELS = (AuthSession, PlanChange, RecordingSamples)


def export_account(context: Context, user: User) -> Iterator[bytes]:
    """Write the archive within the transaction, and return its chunks."""
    enforce_rate_limit(context, f"export:{user.id}", MAX_EXPORTS_PER_HOUR, window_s=3600)
    file = TemporaryFile()  # noqa: SIM115  _read_chunks closes it.
    with ZipFile(file, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        _write_json(archive, "profile", describe_user(context, user))
        _write_tables(archive, context, user)
        _write_plan_changes(archive, context, user)
        _write_samples(archive, context, user)
        _write_route_profiles(archive, context, user)
        _write_platform_accounts(archive, context, user)
    return _read_chunks(file)


def _write_tables(archive: ZipFile, context: Context, user: User) -> None:
    for mapper in Base.registry.mappers:
        model = mapper.class_
        if not issubclass(model, UserOwned) or model in EXCLUDED_MODELS:
            continue
        columns = [
            column.label(to_camel(column.name))
            for column in mapper.columns
            if not column.info.get("secret") and not isinstance(column.type, LargeBinary)
        ]
        query = select(*columns).where(model.user_id == user.id)
        if model is Workout:
            query = query.where(Workout.date <= get_last_visible_date(context, user))
        if rows := [dict(row) for row in context.session.execute(query).mappings()]:
            _write_json(archive, mapper.tables[0].name, rows)


def _write_plan_changes(archive: ZipFile, context: Context, user: User) -> None:
    """The responses omit the workouts that the rider's tier hides."""
    changes = context.session.scalars(select(PlanChange).where(PlanChange.user_id == user.id))
    responses = [build_change_response(context, user, change) for change in changes]
    _write_json(archive, "plan_changes", responses)


def _write_samples(archive: ZipFile, context: Context, user: User) -> None:
    query = select(RecordingSamples).where(RecordingSamples.user_id == user.id)
    for samples in context.session.scalars(query.execution_options(yield_per=SAMPLE_BATCH_SIZE)):
        streams = asdict(decompress_streams(samples.compressed_streams))
        channels = {to_camel(name): values.tolist() for name, values in streams.items()}
        _write_json(archive, f"samples/{samples.recording_id}", channels)


def _write_route_profiles(archive: ZipFile, context: Context, user: User) -> None:
    for route in context.session.scalars(select(EventRoute).filter_by(user_id=user.id)):
        altitudes_m = load_profile(route).altitudes_m.round(1).tolist()
        _write_json(archive, f"routes/{route.event_id}", {"altitudesM": altitudes_m})


def _write_platform_accounts(archive: ZipFile, context: Context, user: User) -> None:
    connections = context.session.scalars(select(Connection).filter_by(user_id=user.id))
    account_ids = {connection.provider: connection.grant.account_id for connection in connections}
    _write_json(archive, "platform_accounts", account_ids)


def _write_json(archive: ZipFile, name: str, content: object) -> None:
    archive.writestr(f"{name}.json", to_json(content, by_alias=True, inf_nan_mode="null"))


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk
