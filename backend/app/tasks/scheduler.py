from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from app.context import AppContext


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    yield
