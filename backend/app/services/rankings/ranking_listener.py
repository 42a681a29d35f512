"""Receives ranking events on one connection per worker, outside the pool."""

import asyncio
import logging
from collections.abc import Callable

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from app.db.engine import CONNECT_TIMEOUT_S, CONNECTION_ERRORS
from app.services.rankings.ranking_events import RANKING_CHANNEL, RankingEvent, parse_ranking_event

PING_INTERVAL_S = 1
RECONNECT_DELAY_S = 1

logger = logging.getLogger(__name__)


class RankingListener:
    """PostgreSQL keeps no event for a listener that is disconnected; on_events_lost reports every such period."""

    def __init__(
        self, engine: AsyncEngine, on_event: Callable[[RankingEvent], None], on_events_lost: Callable[[], None]
    ) -> None:
        _, self._connect_options = engine.dialect.create_connect_args(engine.url)
        self._on_event = on_event
        self._on_events_lost = on_events_lost
        self._connection: asyncpg.Connection[asyncpg.Record] | None = None
        self._connection_lock = asyncio.Lock()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except CONNECTION_ERRORS as error:
                logger.warning("Cannot listen on channel %s: %s", RANKING_CHANNEL, type(error).__name__)
                self._on_events_lost()
                await asyncio.sleep(RECONNECT_DELAY_S)

    async def drain_events(self) -> None:
        """Deliver every event committed before this call. PostgreSQL sends pending events before it ends a query."""
        async with self._connection_lock:
            connection = self._connection
            if connection is None:
                self._on_events_lost()
                return
            try:
                await connection.execute("SELECT 1")
            except CONNECTION_ERRORS as error:
                logger.warning("Lost the connection for channel %s: %s", RANKING_CHANNEL, type(error).__name__)
                self._connection = None
                self._on_events_lost()

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            **self._connect_options, timeout=CONNECT_TIMEOUT_S, command_timeout=CONNECT_TIMEOUT_S
        )
        try:
            await connection.add_listener(RANKING_CHANNEL, self._handle_notification)
            self._connection = connection
            self._on_events_lost()
            while self._connection is not None:
                await asyncio.sleep(PING_INTERVAL_S)
                await self.drain_events()
        finally:
            self._connection = None
            connection.terminate()

    def _handle_notification(self, connection: object, process_id: int, channel: str, payload: object) -> None:
        self._on_event(parse_ranking_event(str(payload)))
