"""Demo data enters through the production routes, on an application whose clock can be set back."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from httpx import AsyncClient

from app.application import create_app
from app.context import AppContext
from app.core.clock import get_system_time
from app.models.user import Sex
from app.schemas.base import Schema
from dev.asgi_client import create_asgi_client
from dev.fake_gateways import create_fake_gateways
from dev.settings import create_dev_settings


@dataclass(frozen=True)
class DemoUser:
    id: UUID
    token: str
    birth_date: date
    sex: Sex
    pace_s_per_km: float


@dataclass
class DemoClock:
    # None follows the system time.
    fixed_time: datetime | None = None

    def get_time(self) -> datetime:
        return self.fixed_time or get_system_time()


@dataclass(frozen=True)
class DemoApi:
    client: AsyncClient
    context: AppContext
    clock: DemoClock

    async def send_request(
        self, user: DemoUser, method: str, path: str, body: Schema | None = None, gpx: bytes | None = None
    ) -> dict[str, Any]:
        response = await self.client.request(
            method,
            path,
            headers={"Authorization": f"Bearer {user.token}"},
            json=body.model_dump(mode="json") if body else None,
            files={"file": ("course.gpx", gpx)} if gpx else None,
        )
        response.raise_for_status()
        return dict(response.json()) if response.content else {}


@asynccontextmanager
async def open_demo_api(database_url: str) -> AsyncIterator[DemoApi]:
    settings = create_dev_settings(database_url)
    clock = DemoClock()
    app = create_app(settings, create_fake_gateways(settings), clock.get_time)
    async with app.router.lifespan_context(app), create_asgi_client(app) as client:
        yield DemoApi(client, app.state.context, clock)
