import asyncio

from app.core import work_queue
from app.core.work_queue import WorkQueue


async def test_wait_ends_only_after_the_earlier_callers_are_admitted():
    queue = WorkQueue(1)
    events = []

    async def upload_batch():
        async with queue.hold_slot():
            await asyncio.to_thread(events.append, "upload")

    async def push_ranking():
        await queue.wait_for_earlier_callers()
        events.append("push")

    await asyncio.gather(upload_batch(), upload_batch(), push_ranking())

    assert events == ["upload", "upload", "push"]


async def test_wait_ends_without_an_error_when_the_queue_stays_full(monkeypatch):
    queue = WorkQueue(1)

    async with queue.hold_slot():
        monkeypatch.setattr(work_queue, "QUEUE_TIMEOUT_S", 0)
        results = await asyncio.gather(queue.wait_for_earlier_callers(), return_exceptions=True)

    assert results == [None]
