from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient


def create_asgi_client(app: FastAPI) -> AsyncClient:
    """Return a client that calls `app` in this process."""
    return AsyncClient(transport=ASGITransport(app), base_url="http://testserver")
