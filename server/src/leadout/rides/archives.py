"""Uploaded zips. Their bytes are rows, so any worker can import what any API process received."""

from collections import defaultdict
from datetime import timedelta
from functools import partial
from typing import IO
from uuid import UUID

from sqlalchemy import delete, func, insert, select, update

from leadout.accounts.models import User
from leadout.core.byte_sizes import MEGABYTE
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.core.queries import get_owned_row
from leadout.core.schemas import Page
from leadout.notifications.updates import publish_update
from leadout.rides.files.archive import check_archive
from leadout.rides.models import ArchiveChunk, ArchiveFile, ArchiveStatus, FileOutcome, RideArchive
from leadout.rides.recordings import clean_name
from leadout.rides.schemas.archives import ArchiveFileResponse, OutcomeCounts, RideArchiveResponse

IMPORT_JOB_NAME = "rides.import_archive"
CHUNK_BYTES = 4 * MEGABYTE
MAX_CONCURRENT_IMPORT_COUNT = 3
MAX_LISTED_ARCHIVE_COUNT = 20
FILE_PAGE_SIZE = 50
STALL_TIMEOUT = timedelta(minutes=3)


def create_archive(context: Context, user: User, name: str | None, file: IO[bytes]) -> RideArchive:
    check_archive(file)
    _check_import_count(context, user)
    archive = RideArchive(
        user_id=user.id,
        name=clean_name(name) or "rides.zip",
        created_at=context.now,
        updated_at=context.now,
    )
    context.session.add(archive)
    context.session.flush()
    file.seek(0)
    for index, content in enumerate(iter(partial(file.read, CHUNK_BYTES), b"")):
        row = {"user_id": user.id, "archive_id": archive.id, "index": index, "content": content}
        context.session.execute(insert(ArchiveChunk), row)
    context.enqueue_job(IMPORT_JOB_NAME, archive.id)
    return archive


def copy_archive_content(context: Context, archive_id: UUID, destination: IO[bytes]) -> None:
    query = (
        select(ArchiveChunk.content)
        .where(ArchiveChunk.archive_id == archive_id)
        .order_by(ArchiveChunk.index)
        .execution_options(yield_per=1)
    )
    destination.writelines(context.session.scalars(query))


def finish_archive(
    context: Context, archive: RideArchive, error_message: str | None = None
) -> None:
    archive.status = ArchiveStatus.FAILED if error_message else ArchiveStatus.DONE
    archive.error_message = error_message
    context.session.execute(delete(ArchiveChunk).where(ArchiveChunk.archive_id == archive.id))
    publish_update(context, archive.user_id, "rides")


def delete_archive(context: Context, user: User, archive_id: UUID) -> None:
    """Remove the archive and its results, which stops a running import. Its rides stay."""
    context.session.delete(get_owned_row(context, RideArchive, archive_id, user.id))
    publish_update(context, user.id, "rides")


def enqueue_stalled_archives(context: Context) -> None:
    archive_ids = context.session.scalars(
        update(RideArchive)
        .where(RideArchive.status == ArchiveStatus.IMPORTING)
        .where(RideArchive.updated_at < context.now - STALL_TIMEOUT)
        .values(updated_at=context.now)
        .returning(RideArchive.id)
    )
    for archive_id in archive_ids:
        context.enqueue_job(IMPORT_JOB_NAME, archive_id)


def list_archives(context: Context, user: User) -> list[RideArchive]:
    query = select(RideArchive).where(RideArchive.user_id == user.id)
    query = query.order_by(RideArchive.created_at.desc()).limit(MAX_LISTED_ARCHIVE_COUNT)
    return list(context.session.scalars(query))


def describe_archives(context: Context, archives: list[RideArchive]) -> list[RideArchiveResponse]:
    counts_by_archive: dict[UUID, dict[str, int]] = defaultdict(dict)
    for archive_id, outcome, file_count in context.session.execute(
        select(ArchiveFile.archive_id, ArchiveFile.outcome, func.count())
        .where(ArchiveFile.archive_id.in_([archive.id for archive in archives]))
        .group_by(ArchiveFile.archive_id, ArchiveFile.outcome)
    ):
        counts_by_archive[archive_id][outcome.value] = file_count
    responses = [RideArchiveResponse.model_validate(archive) for archive in archives]
    for response in responses:
        response.outcome_counts = OutcomeCounts(**counts_by_archive[response.id])
    return responses


def list_archive_files(
    context: Context, archive: RideArchive, outcome: FileOutcome | None, start_index: int
) -> Page[ArchiveFileResponse]:
    query = (
        select(ArchiveFile)
        .where(ArchiveFile.archive_id == archive.id, ArchiveFile.index >= start_index)
        .order_by(ArchiveFile.index)
        .limit(FILE_PAGE_SIZE + 1)
    )
    if outcome is not None:
        query = query.where(ArchiveFile.outcome == outcome)
    files = [ArchiveFileResponse.model_validate(file) for file in context.session.scalars(query)]
    next_cursor = str(files[-1].index) if len(files) > FILE_PAGE_SIZE else None
    return Page(items=files[:FILE_PAGE_SIZE], next_cursor=next_cursor)


def _check_import_count(context: Context, user: User) -> None:
    query = select(func.count()).where(
        RideArchive.user_id == user.id, RideArchive.status == ArchiveStatus.IMPORTING
    )
    if context.session.execute(query).scalar_one() >= MAX_CONCURRENT_IMPORT_COUNT:
        raise ConflictError(
            "too_many_imports",
            f"{MAX_CONCURRENT_IMPORT_COUNT} archives are importing. Wait for one to finish.",
        )
