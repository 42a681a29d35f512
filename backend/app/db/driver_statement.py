"""Runs a SQLAlchemy statement directly on asyncpg. It is for uploads, where SQLAlchemy's execution dominates."""

from collections.abc import Mapping
from typing import cast

import asyncpg
from sqlalchemy import URL, ClauseElement
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.sql.compiler import SQLCompiler

from app.db.engine import CONNECTION_ERRORS, DRIVER_NAME

DIALECT = URL.create(DRIVER_NAME).get_dialect()()


class DriverStatement:
    """No column type converts values: a JSON parameter is text, and an enum column is returned as text."""

    def __init__(self, statement: ClauseElement) -> None:
        compiled = cast(SQLCompiler, statement.compile(dialect=DIALECT))
        self._sql = compiled.string
        self._parameter_names = compiled.positiontup or []
        self._literals = {name: bind.value for bind, name in compiled.bind_names.items() if not bind.required}

    async def fetch_row(self, connection: AsyncConnection, parameters: Mapping[str, object]) -> asyncpg.Record | None:
        """The statement commits by itself, unless a SQLAlchemy statement has already begun a transaction."""
        values = {**self._literals, **parameters}
        driver = cast("asyncpg.Connection[asyncpg.Record]", (await connection.get_raw_connection()).driver_connection)
        try:
            return await driver.fetchrow(self._sql, *[values[name] for name in self._parameter_names])
        except CONNECTION_ERRORS as error:
            # SQLAlchemy did not see the error, so it would return a closed connection to the pool.
            is_closed = driver.is_closed()
            await connection.invalidate()
            raise DBAPIError(self._sql, None, error, connection_invalidated=is_closed) from error
