"""One ranking snapshot per race in each worker, kept current by LISTEN/NOTIFY.

A load takes a pool connection, so callers must hold none: a full pool would otherwise deadlock.
"""

import asyncio
import logging
import random
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine

from app.core.clock import Clock
from app.core.errors import MissingResourceError
from app.core.work_queue import WorkQueue
from app.models.race import IS_PUBLISHED, Race
from app.services.rankings.ranking_cache_entry import RankingCacheEntry
from app.services.rankings.ranking_encoder import RankingEncoder
from app.services.rankings.ranking_events import RankingEvent
from app.services.rankings.ranking_listener import RankingListener

MAINTENANCE_INTERVAL_S = 0.1
PUSH_SPREAD_RATIO = 0.5
IDLE_TIMEOUT = timedelta(minutes=1)

logger = logging.getLogger(__name__)


class RankingCache:
    def __init__(self, engine: AsyncEngine, get_time: Clock, live_queue: WorkQueue) -> None:
        self._engine = engine
        self._live_queue = live_queue
        self._get_time = get_time
        self._entries: dict[UUID, RankingCacheEntry] = {}
        self._listener = RankingListener(engine, self._handle_event, self._mark_all_changed)

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        tasks = [asyncio.create_task(self._listener.listen_forever()), asyncio.create_task(self._maintain_forever())]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def get_encoder(self, race_id: UUID) -> RankingEncoder:
        """Return what is cached. Only the first read of a race waits for the database."""
        entry = self._access_entry(race_id)
        return entry.encoder or await entry.rebuild_if_changed()

    async def get_fresh_encoder(self, race_id: UUID) -> RankingEncoder:
        """For a small race, include every change committed before this call. A larger race is served as cached."""
        entry = self._access_entry(race_id)
        if entry.encoder and entry.rebuild_interval:
            return entry.encoder
        await self._listener.drain_events()
        return await entry.rebuild_if_changed()

    async def wait_for_change(self, encoder: RankingEncoder, timeout_s: float) -> None:
        """Return once `encoder` is no longer the race's newest, or after timeout_s."""
        entry = self._access_entry(encoder.snapshot.race.id)
        if entry.encoder is encoder:
            await entry.wait_for_rebuild(timeout_s)
            # Sockets that all resume at once would stall uploads until the last one is served.
            await asyncio.sleep(random.uniform(0, PUSH_SPREAD_RATIO * entry.rebuild_interval.total_seconds()))

    async def resolve_slug(self, slug: str) -> UUID:
        """Return the id of the published race that has this public slug."""
        for race_id, entry in self._entries.items():
            if entry.encoder and entry.encoder.snapshot.published_slug == slug:
                return race_id
        # PostgreSQL rejects text with a NUL character.
        if slug.isprintable():
            async with self._engine.connect() as connection:
                statement = select(Race.id).where(Race.public_slug == slug, IS_PUBLISHED)
                if stored_race_id := await connection.scalar(statement):
                    return stored_race_id
        raise MissingResourceError("race_not_found", "No published race has this slug")

    async def maintain_entries(self) -> None:
        """Evict idle races and rebuild changed ones. Rebuilds run in sequence, so they use one pool connection."""
        for race_id, entry in list(self._entries.items()):
            if self._get_time() - entry.last_read_at > IDLE_TIMEOUT:
                self._entries.pop(race_id, None)
            elif entry.is_rebuild_allowed():
                await self._rebuild_entry(race_id, entry)

    async def _maintain_forever(self) -> None:
        while True:
            await asyncio.sleep(MAINTENANCE_INTERVAL_S)
            # An overloaded worker pushes less often, which leaves it the CPU to catch up on uploads.
            await self._live_queue.wait_for_earlier_callers()
            await self.maintain_entries()

    async def _rebuild_entry(self, race_id: UUID, entry: RankingCacheEntry) -> None:
        try:
            await entry.rebuild_if_changed()
        except MissingResourceError:
            self._entries.pop(race_id, None)
        except Exception as error:
            # The entry stays marked as changed, so a later pass retries. Other races must not stop updating.
            if not entry.is_failure_logged:
                logger.error("Cannot rebuild the ranking of race id=%s: %s", race_id, type(error).__name__)
            entry.is_failure_logged = True
        else:
            entry.is_failure_logged = False

    def _access_entry(self, race_id: UUID) -> RankingCacheEntry:
        entry = self._entries.get(race_id)
        if entry is None:
            entry = self._entries[race_id] = RankingCacheEntry(self._engine, self._get_time, race_id)
        entry.last_read_at = self._get_time()
        return entry

    def _handle_event(self, event: RankingEvent) -> None:
        if entry := self._entries.get(event.race_id):
            entry.mark_changed(event.registration_id)

    def _mark_all_changed(self) -> None:
        for entry in self._entries.values():
            entry.mark_changed()
