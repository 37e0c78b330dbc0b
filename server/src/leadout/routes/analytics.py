from uuid import UUID

from leadout.analytics import trends
from leadout.analytics.power_analytics import describe_power_analytics
from leadout.analytics.ride_analytics import describe_ride_analytics
from leadout.analytics.schemas.power import PowerAnalytics, RideAnalytics
from leadout.analytics.schemas.trends import WeeklyTotals
from leadout.core.schemas import ItemList
from leadout.routes.http import CurrentUser, RequestContext, create_router

router = create_router("analytics")


@router.get("/weekly-totals")
def list_weekly_totals(context: RequestContext, user: CurrentUser) -> ItemList[WeeklyTotals]:
    """List the last 12 weeks, oldest first."""
    return ItemList(items=trends.list_weekly_totals(context, user))


@router.get("/analytics")
def get_power_analytics(context: RequestContext, user: CurrentUser) -> PowerAnalytics:
    """Premium: power curve, critical power, Durability Score, Rider Profile and Breakthroughs."""
    return describe_power_analytics(context, user)


@router.get("/rides/{ride_id}/analytics")
def get_ride_analytics(context: RequestContext, user: CurrentUser, ride_id: UUID) -> RideAnalytics:
    """Premium: the ride's W′ balance and Breakthrough."""
    return describe_ride_analytics(context, user, ride_id)
