from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from starlette.datastructures import UploadFile

from leadout.core.queries import get_owned_row
from leadout.core.schemas import ItemList, Page
from leadout.rides import archives
from leadout.rides.limits import MAX_ARCHIVE_BYTES, MAX_ARCHIVE_FILE_COUNT
from leadout.rides.models import FileOutcome, RideArchive
from leadout.rides.schemas.archives import ArchiveFileResponse, RideArchiveResponse
from leadout.routes.http import CurrentUser, RequestContext, create_router
from leadout.routes.http.uploads import UPLOAD_OPENAPI, UploadReceiver

ArchiveUpload = Annotated[UploadFile, Depends(UploadReceiver(max_concurrent_count=2))]

router = create_router("ride archives")


@router.post(
    "/ride-archives", status_code=202, max_body_size=MAX_ARCHIVE_BYTES, openapi_extra=UPLOAD_OPENAPI
)
def create_ride_archive(
    upload: ArchiveUpload, context: RequestContext, user: CurrentUser
) -> RideArchiveResponse:
    """Store a zip of ride files, and import it in the background."""
    archive = archives.create_archive(context, user, upload.filename, upload.file)
    return archives.describe_archives(context, [archive])[0]


@router.get("/ride-archives")
def list_ride_archives(context: RequestContext, user: CurrentUser) -> ItemList[RideArchiveResponse]:
    """List the newest archives with their progress."""
    items = archives.describe_archives(context, archives.list_archives(context, user))
    return ItemList(items=items)


@router.get("/ride-archives/{archive_id}/files")
def list_ride_archive_files(
    context: RequestContext,
    user: CurrentUser,
    archive_id: UUID,
    outcome: FileOutcome | None = None,
    cursor: Annotated[int, Query(ge=0, le=MAX_ARCHIVE_FILE_COUNT)] = 0,
) -> Page[ArchiveFileResponse]:
    archive = get_owned_row(context, RideArchive, archive_id, user.id)
    return archives.list_archive_files(context, archive, outcome, start_index=cursor)


@router.delete("/ride-archives/{archive_id}", status_code=204)
def delete_ride_archive(context: RequestContext, user: CurrentUser, archive_id: UUID) -> None:
    """Remove the archive's results, and stop it if it is running. Imported rides stay."""
    archives.delete_archive(context, user, archive_id)
