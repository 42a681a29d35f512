"""Runs a SQLAlchemy statement directly on asyncpg. It is for uploads, where SQLAlchemy's execution dominates."""

from collections.abc import Mapping, Sequence
from typing import Any, cast

import asyncpg
from sqlalchemy import URL, ClauseElement, Integer, bindparam
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.compiler import SQLCompiler

from app.db.engine import CONNECTION_ERRORS, DRIVER_NAME

# Uploads share connections, so one that hangs without a reset would otherwise stop them all.
STATEMENT_TIMEOUT_S = 10
DIALECT = URL.create(DRIVER_NAME).get_dialect()()
CALL_INDEX = bindparam("call_index", type_=Integer).label("call_index")

Parameters = Mapping[str, object]
DriverRow = dict[str, Any]


class DriverStatement:
    """A statement that returns at most one row, with CALL_INDEX among its columns.

    No column type converts values: a JSON parameter is text, and an enum column is returned as text.
    """

    def __init__(self, statement: ClauseElement) -> None:
        compiled = cast(SQLCompiler, statement.compile(dialect=DIALECT))
        self._sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._literals = {name: bind.value for bind, name in compiled.bind_names.items() if not bind.required}

    async def fetch_row(self, connection: AsyncConnection, parameters: Parameters) -> DriverRow | None:
        (row,) = await self.fetch_rows(connection, [parameters])
        return row

    async def fetch_rows(self, connection: AsyncConnection, calls: Sequence[Parameters]) -> list[DriverRow | None]:
        """Return the row of each call, in one round trip.

        The calls commit together, unless a SQLAlchemy statement has already begun a transaction.
        """
        arguments = [self._list_arguments(parameters, call_index) for call_index, parameters in enumerate(calls)]
        driver = cast("asyncpg.Connection[asyncpg.Record]", (await connection.get_raw_connection()).driver_connection)
        try:
            records = await driver.fetchmany(self._sql, arguments, timeout=STATEMENT_TIMEOUT_S)
        except CONNECTION_ERRORS as error:
            is_lost = driver.is_closed() or isinstance(error, TimeoutError)
            # A graceful close would wait for a server that may never answer.
            driver.terminate()
            # SQLAlchemy did not see the error, so it would return a closed connection to the pool.
            await connection.invalidate()
            raise DBAPIError(self._sql, None, error, connection_invalidated=is_lost) from error
        rows = [dict(record.items()) for record in records]
        rows_by_call_index = {row.pop(CALL_INDEX.name): row for row in rows}
        return [rows_by_call_index.get(call_index) for call_index in range(len(calls))]

    def _list_arguments(self, parameters: Parameters, call_index: int) -> list[object]:
        values = {**self._literals, **parameters, CALL_INDEX.name: call_index}
        return [values[name] for name in self._parameter_names]
