"""Exports all of a rider's data as a zip: one JSON file per table, recording and route."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import chain
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import LargeBinary, select
from zipstream import ZIP_DEFLATED, ZipStream

from leadout.accounts.models import AuthSession, User
from leadout.accounts.profile import describe_user
from leadout.analytics.models import EventRoute
from leadout.analytics.route_storage import load_profile
from leadout.billing.limits import get_last_visible_date
from leadout.connections.models import Connection
from leadout.core.context import Context, open_context
from leadout.core.database import Base, UserOwned
from leadout.core.rate_limits import enforce_rate_limit
from leadout.core.services import Services
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import PlanChange, Workout
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.rides.models import RecordingSamples
from leadout.rides.samples import decompress_streams

MAX_EXPORTS_PER_HOUR = 5
SAMPLE_BATCH_SIZE = 50
# Sessions are credentials. The other two tables have readers of their own.
EXCLUDED_MODELS = (AuthSession, PlanChange, RecordingSamples)

# A file's name without its extension, and the value to write as JSON.
Document = tuple[str, object]


def export_account(context: Context, user: User) -> Iterator[bytes]:
    """Return the archive's chunks.

    Samples are read as the download proceeds, in short transactions, so a long history neither
    delays the first byte nor holds a connection.
    """
    enforce_rate_limit(context, f"export:{user.id}", MAX_EXPORTS_PER_HOUR, window_s=3600)
    recording_ids = context.session.scalars(
        select(RecordingSamples.recording_id).filter_by(user_id=user.id)
    ).all()
    documents = [
        ("profile", describe_user(context, user)),
        ("plan_changes", _list_plan_changes(context, user)),
        ("platform_accounts", _get_platform_account_ids(context, user)),
        *_read_tables(context, user),
        *_read_route_profiles(context, user),
    ]
    return _stream_archive(chain(documents, _read_samples(context.services, recording_ids)))


def _stream_archive(documents: Iterable[Document]) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED, compress_level=1)
    for name, value in documents:
        archive.add(to_json(value, by_alias=True, inf_nan_mode="null"), f"{name}.json")
        yield b"".join(archive.all_files())
    yield b"".join(archive.footer())


def _list_plan_changes(context: Context, user: User) -> list[PlanChangeResponse]:
    """The responses omit the workouts that the rider's tier hides."""
    changes = context.session.scalars(select(PlanChange).where(PlanChange.user_id == user.id))
    return [build_change_response(context, user, change) for change in changes]


def _get_platform_account_ids(context: Context, user: User) -> dict[str, str]:
    connections = context.session.scalars(select(Connection).filter_by(user_id=user.id))
    return {connection.provider: connection.grant.account_id for connection in connections}


def _read_tables(context: Context, user: User) -> Iterator[Document]:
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
            yield mapper.tables[0].name, rows


def _read_route_profiles(context: Context, user: User) -> Iterator[Document]:
    for route in context.session.scalars(select(EventRoute).filter_by(user_id=user.id)):
        altitudes_m = load_profile(route).altitudes_m.round(1).tolist()
        yield f"routes/{route.event_id}", {"altitudesM": altitudes_m}


def _read_samples(services: Services, recording_ids: Sequence[UUID]) -> Iterator[Document]:
    for start_index in range(0, len(recording_ids), SAMPLE_BATCH_SIZE):
        batch_ids = recording_ids[start_index : start_index + SAMPLE_BATCH_SIZE]
        with open_context(services) as context:
            batch = context.session.scalars(
                select(RecordingSamples).where(RecordingSamples.recording_id.in_(batch_ids))
            ).all()
        for samples in batch:
            streams = vars(decompress_streams(samples.compressed_streams))
            channels = {to_camel(name): values.tolist() for name, values in streams.items()}
            yield f"samples/{samples.recording_id}", channels
