from fastapi.responses import StreamingResponse

from leadout.accounts.profile import describe_user
from leadout.accounts.schemas import ProfileUpdate, ThresholdEntryResponse, UserResponse
from leadout.accounts.thresholds import list_threshold_entries
from leadout.core.schemas import ItemList
from leadout.routes.http import CurrentUser, RequestContext, SignedInUser, create_router
from leadout.workflows.delete_account import delete_account
from leadout.workflows.export_account import export_account
from leadout.workflows.update_profile import update_profile

router = create_router("profile")


@router.get("/me")
def get_me(context: RequestContext, user: SignedInUser) -> UserResponse:
    return describe_user(context, user)


@router.put("/me")
def update_me(context: RequestContext, user: SignedInUser, body: ProfileUpdate) -> UserResponse:
    """An age under 18 is refused with `under_age`, and during onboarding deletes the account."""
    update_profile(context, user, body)
    return describe_user(context, user)


@router.delete("/me", status_code=204)
def delete_me(context: RequestContext, user: SignedInUser) -> None:
    delete_account(context, user)


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
def export_me(context: RequestContext, user: SignedInUser) -> StreamingResponse:
    return StreamingResponse(
        export_account(context, user),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="leadout-export.zip"'},
    )


@router.get("/me/thresholds")
def list_thresholds(context: RequestContext, user: CurrentUser) -> ItemList[ThresholdEntryResponse]:
    """List the history of FTP, threshold HR and weight, newest first."""
    entries = reversed(list_threshold_entries(context, user))
    return ItemList(items=[ThresholdEntryResponse.model_validate(entry) for entry in entries])
