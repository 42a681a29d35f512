"""Runs a computation over many points outside the event loop, so that uploads continue meanwhile."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from typing import TypeVar

MAX_THREAD_POINT_COUNT = 25_000

Output = TypeVar("Output")

# One subprocess at a time bounds the CPU and memory that long tracks take from a race in progress.
_subprocess_lock = asyncio.Lock()


async def offload_computation(compute: Callable[[], Output], point_count: int) -> Output:
    """A thread starts at once but competes for the GIL, so a long track gets a subprocess. compute must pickle."""
    if point_count <= MAX_THREAD_POINT_COUNT:
        return await asyncio.to_thread(compute)
    async with _subprocess_lock:
        executor = ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn"))
        try:
            return await asyncio.wrap_future(executor.submit(compute))
        finally:
            executor.shutdown(wait=False)
