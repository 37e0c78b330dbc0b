from sqlalchemy import select

from leadout.routes.http import RequestContext, create_router

router = create_router("health")


@router.get("/health")
def check_health(context: RequestContext) -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis do, else 503."""
    context.session.execute(select(1))
    context.services.redis.ping()
    return {"status": "ok"}
