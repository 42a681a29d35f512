"""Route classes for large bodies. FastAPI reads and parses a body before it resolves any dependency."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any
from uuid import UUID

from fastapi import HTTPException, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer
from starlette.requests import ClientDisconnect

from app.api.dependencies import get_context, get_current_session_id
from app.schemas.run_upload import PointBatch, UploadStatus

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
    """Queues a batch unparsed and by size, so that phones with a backlog neither delay the others nor exhaust memory.

    It passes the endpoint its arguments directly, because FastAPI's resolution of them costs more than the timing.
    """

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_batch(request: Request) -> Response:
            context = await get_context(request)
            session_id = await verify_token(request)
            body = await read_body(request)
            queue = context.live_queue if len(body) <= MAX_LIVE_BATCH_BYTES else context.backlog_queue
            async with queue.hold_slot():
                try:
                    run_id, batch = UUID(request.path_params["run_id"]), PointBatch.model_validate_json(body)
                except ValueError:
                    # FastAPI reports the invalid field as on every other route.
                    return await handle_request(request)
                status: UploadStatus = await self.endpoint(run_id, batch, session_id, context)
            return Response(status.model_dump_json(), media_type="application/json")

        return handle_batch


async def verify_token(request: Request) -> UUID:
    return await get_current_session_id(await read_credentials(request), await get_context(request))


async def read_body(request: Request) -> bytes:
    try:
        return await request.body()
    except ClientDisconnect as error:
        raise HTTPException(HTTPStatus.BAD_REQUEST, "The connection closed before the body was complete") from error
