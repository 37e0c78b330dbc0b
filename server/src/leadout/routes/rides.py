from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from starlette.datastructures import UploadFile

from leadout.core.schemas import InputTime, ItemList, Page
from leadout.rides import ftp_prompt, queries
from leadout.rides.files.decoder_pool import DECODER_PROCESS_COUNT, read_activity_in_pool
from leadout.rides.inputs import build_file_input, build_player_input
from leadout.rides.limits import MAX_FILE_BYTES, MAX_PLAYER_RIDE_BYTES
from leadout.rides.personal_bests import list_current_bests
from leadout.rides.schemas.analysis import RideAnalysis
from leadout.rides.schemas.rides import (
    ManualRideInput,
    PersonalBestResponse,
    PlayerRideInput,
    RideResponse,
    RideUpdate,
)
from leadout.routes.http import CurrentUser, RequestContext, create_router
from leadout.routes.http.uploads import UPLOAD_OPENAPI, UploadReceiver
from leadout.workflows.describe_rides import (
    describe_ride,
    describe_ride_analysis,
    describe_ride_page,
)
from leadout.workflows.edit_ride import add_manual_ride, edit_manual_ride, edit_ride
from leadout.workflows.ingest_ride import ingest_ride
from leadout.workflows.remove_rides import delete_rides

RideUpload = Annotated[UploadFile, Depends(UploadReceiver(DECODER_PROCESS_COUNT))]

router = create_router("rides")


@router.get("/rides")
def list_rides(
    context: RequestContext,
    user: CurrentUser,
    cursor: InputTime | None = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 30,
) -> Page[RideResponse]:
    """List rides, newest first."""
    return describe_ride_page(context, user, limit, before=cursor)


@router.post("/rides", max_body_size=MAX_PLAYER_RIDE_BYTES)
def create_ride(context: RequestContext, user: CurrentUser, body: PlayerRideInput) -> RideResponse:
    """Save a ride from the player. A duplicate returns the ride that it joined."""
    ride = ingest_ride(context, user, build_player_input(body), workout_id=body.workout_id)
    return describe_ride(context, user, ride)


@router.post("/rides/import", max_body_size=MAX_FILE_BYTES, openapi_extra=UPLOAD_OPENAPI)
def import_ride(upload: RideUpload, context: RequestContext, user: CurrentUser) -> RideResponse:
    """Import one FIT, TCX or GPX activity, which may be gzipped or alone in a zip."""
    content = upload.file.read()
    ride = ingest_ride(context, user, build_file_input(content, read_activity_in_pool(content)))
    return describe_ride(context, user, ride)


@router.post("/rides/manual")
def create_manual_ride(
    context: RequestContext, user: CurrentUser, body: ManualRideInput
) -> RideResponse:
    return describe_ride(context, user, add_manual_ride(context, user, body))


@router.get("/rides/{ride_id}")
def get_ride(context: RequestContext, user: CurrentUser, ride_id: UUID) -> RideResponse:
    return describe_ride(context, user, queries.get_ride(context, user, ride_id))


@router.patch("/rides/{ride_id}")
def update_ride(
    context: RequestContext, user: CurrentUser, ride_id: UUID, body: RideUpdate
) -> RideResponse:
    return describe_ride(context, user, edit_ride(context, user, ride_id, body))


@router.put("/rides/{ride_id}")
def replace_manual_ride(
    context: RequestContext, user: CurrentUser, ride_id: UUID, body: ManualRideInput
) -> RideResponse:
    return describe_ride(context, user, edit_manual_ride(context, user, ride_id, body))


@router.delete("/rides/{ride_id}", status_code=204)
def delete_ride(context: RequestContext, user: CurrentUser, ride_id: UUID) -> None:
    delete_rides(context, user, [queries.get_ride(context, user, ride_id)])


@router.get("/rides/{ride_id}/analysis")
def get_ride_analysis(context: RequestContext, user: CurrentUser, ride_id: UUID) -> RideAnalysis:
    return describe_ride_analysis(context, user, ride_id)


@router.get("/personal-bests")
def list_personal_bests(
    context: RequestContext, user: CurrentUser
) -> ItemList[PersonalBestResponse]:
    bests = list_current_bests(context, user)
    return ItemList(items=[PersonalBestResponse.model_validate(best) for best in bests])


@router.delete("/ftp-prompt", status_code=204)
def dismiss_ftp_prompt(context: RequestContext, user: CurrentUser) -> None:
    """Keep the current FTP. To accept the prompt, send its suggestedFtpW to PUT /me."""
    ftp_prompt.dismiss_ftp_prompt(context, user)
