"""A router whose requests each run in one transaction."""

from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute

from leadout.core.byte_sizes import MEGABYTE
from leadout.core.context import Context
from leadout.core.schemas import ErrorResponse
from leadout.core.services import Services
from leadout.routes.http.idempotency import ReplayedRequestError, record_response


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_request_context(request: Request, services: AppServices) -> AsyncIterator[Context]:
    # Excess requests wait here. If they waited for a pooled connection they would occupy every
    # thread, and the requests that hold the connections could not finish.
    async with request.app.state.transaction_semaphore:
        context = request.state.context = Context(services)
        try:
            yield context
        finally:
            if context.session.in_transaction():
                await run_in_threadpool(context.session.close)


# The function scope ends before the response is sent, so a slow download holds no transaction slot.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]


def commit_request(request: Request, response: Response) -> None:
    record_response(request, request.state.context, response)
    request.state.context.commit()


class TransactionalRoute(APIRoute):
    """Commits after the response is serialised and before it is sent."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_and_commit(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except ReplayedRequestError as replay:
                response = replay.response
            else:
                if hasattr(request.state, "context"):
                    await run_in_threadpool(commit_request, request, response)
            # Otherwise a phone's HTTP cache can keep the rider's data after they sign out.
            response.headers.setdefault("Cache-Control", "no-store")
            return response

        return handle_and_commit


def create_router(tag: str) -> APIRouter:
    """Return a router that refuses a body above 1 MB, unless its route sets max_body_size."""
    return APIRouter(
        tags=[tag],
        route_class=TransactionalRoute,
        max_body_size=MEGABYTE,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
