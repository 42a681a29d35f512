from collections.abc import Mapping

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from starlette.types import Receive, Scope, Send


def create_asgi_client(app: FastAPI, lifespan_state: Mapping[str, object] | None) -> AsyncClient:
    """Return a client that calls `app` in this process."""

    async def call_app(scope: Scope, receive: Receive, send: Send) -> None:
        # An ASGI server copies the lifespan state into each request; ASGITransport does not.
        await app({**scope, "state": dict(lifespan_state or {})}, receive, send)

    return AsyncClient(transport=ASGITransport(call_app), base_url="http://testserver")
