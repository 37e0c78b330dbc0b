from leadout.analytics import trends
from leadout.analytics.schemas import WeeklyTotals
from leadout.core.schemas import ItemList
from leadout.routes.http import CurrentUser, RequestContext, create_router

router = create_router("analytics")


@router.get("/weekly-totals")
def list_weekly_totals(context: RequestContext, user: CurrentUser) -> ItemList[WeeklyTotals]:
    """List the last 12 weeks, oldest first."""
    return ItemList(items=trends.list_weekly_totals(context, user))
