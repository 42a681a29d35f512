"""Bounds how much of one kind of expensive work a worker does at a time."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from app.core.errors import UnavailableError

# Well within the app's 20 s request timeout, so that a phone gets an answer instead of giving up.
QUEUE_TIMEOUT_S = 8
RETRY_AFTER_S = 10


class WorkQueue:
    def __init__(self, concurrency: int, retry_after_s: int = RETRY_AFTER_S) -> None:
        self.concurrency = concurrency
        self._retry_after_s = retry_after_s
        self._semaphore = asyncio.Semaphore(concurrency)

    @asynccontextmanager
    async def hold_slot(self) -> AsyncIterator[None]:
        """Admit callers in order of arrival. Raises UnavailableError after QUEUE_TIMEOUT_S without a free slot."""
        try:
            async with asyncio.timeout(QUEUE_TIMEOUT_S):
                await self._semaphore.acquire()
        except TimeoutError:
            message = f"The server is overloaded: no slot was free within {QUEUE_TIMEOUT_S} s"
            raise UnavailableError("unavailable", message, self._retry_after_s) from None
        try:
            yield
        finally:
            self._semaphore.release()

    async def wait_for_earlier_callers(self) -> None:
        """Return once the callers who are waiting now have been admitted, or after QUEUE_TIMEOUT_S."""
        with suppress(UnavailableError):
            async with self.hold_slot():
                return
