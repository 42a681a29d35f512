from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from app.context import AppContext
from app.core.clock import get_system_time
from app.tasks.nightly_cleanup import run_nightly_cleanup

CLEANUP_HOUR_UTC = 3
# The first run covers a night on which the server was down. The delay lets phones upload their backlog first.
STARTUP_DELAY = timedelta(minutes=10)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_nightly_cleanup,
        "cron",
        args=[context],
        hour=CLEANUP_HOUR_UTC,
        next_run_time=get_system_time() + STARTUP_DELAY,
        # The default skips a run that a busy event loop starts more than 1 s late.
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
