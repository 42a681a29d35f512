"""Route classes for large bodies. FastAPI reads and parses a body before it resolves any dependency."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.requests import ClientDisconnect

from app.api.dependencies import get_context, get_current_session_id

# About 150 points. A phone that is online sends 10 at a time in a race, and 60 otherwise.
MAX_LIVE_BATCH_BYTES = 16 * 1024

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]

read_credentials = HTTPBearer(auto_error=False)


class AuthenticatedRoute(APIRoute):
    """Verifies the signature of the bearer token before the body is read."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def authenticate_request(request: Request) -> Response:
            await verify_token(request)
            return await handle_request(request)

        return authenticate_request


class BatchRoute(APIRoute):
    """Queues a large batch unparsed, so that phones with a backlog neither delay live uploads nor exhaust memory."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def queue_large_batch(request: Request) -> Response:
            if len(await read_body(request)) <= MAX_LIVE_BATCH_BYTES:
                return await handle_request(request)
            await verify_token(request)
            context = await get_context(request)
            async with context.backlog_queue.hold_slot():
                return await handle_request(request)

        return queue_large_batch


async def verify_token(request: Request) -> None:
    await get_current_session_id(await read_credentials(request), await get_context(request))


async def read_body(request: Request) -> bytes:
    try:
        return await request.body()
    except ClientDisconnect as error:
        raise HTTPException(HTTPStatus.BAD_REQUEST, "The connection closed before the body was complete") from error
