"""Sends the concurrent calls of a statement as one group, which shares a round trip and a commit."""

import asyncio
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncEngine

from app.db.driver_statement import DriverRow, DriverStatement, Parameters


class CallGroup(NamedTuple):
    calls: list[Parameters]
    task: asyncio.Task[list[DriverRow | None]]


class StatementPipeline:
    """The statement must never wait for a lock, because that would delay every other call."""

    def __init__(self, engine: AsyncEngine, statement: DriverStatement, group_interval_s: float = 0) -> None:
        """After a group of several calls, the next group collects calls for group_interval_s."""
        self._engine = engine
        self._statement = statement
        self._group_interval_s = group_interval_s
        self._open_group: CallGroup | None = None
        self._previous_call_count = 0
        self._send_lock = asyncio.Lock()

    async def fetch_row(self, parameters: Parameters) -> DriverRow | None:
        """Hold no connection: the group takes one from the same pool. An error fails every call of the group."""
        group = self._open_group
        if group is None:
            calls: list[Parameters] = []
            group = self._open_group = CallGroup(calls, asyncio.create_task(self._send_group(calls)))
        call_index = len(group.calls)
        group.calls.append(parameters)
        # The cancellation of one caller must not cancel the other calls.
        rows = await asyncio.shield(group.task)
        return rows[call_index]

    async def _send_group(self, calls: list[Parameters]) -> list[DriverRow | None]:
        async with self._send_lock:
            if self._previous_call_count > 1:
                await asyncio.sleep(self._group_interval_s)
            self._open_group = None
            self._previous_call_count = len(calls)
            async with self._engine.connect() as connection:
                return await self._statement.fetch_rows(connection, calls)
