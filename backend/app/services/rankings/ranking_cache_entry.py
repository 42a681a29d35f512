"""Keeps the snapshot of one race current."""

import asyncio
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from app.core.clock import Clock
from app.models.race import Race
from app.services.races.race_access import MissingRaceError, select_races
from app.services.rankings.ranking_encoder import RankingEncoder
from app.services.rankings.ranking_loader import load_athletes
from app.services.rankings.ranking_snapshot import RankingSnapshot, build_snapshot

# Up to this size a rebuild is cheap enough to follow every change.
SMALL_RACE_ATHLETE_COUNT = 200
REBUILD_INTERVAL_PER_ATHLETE = timedelta(microseconds=500)
MAX_REBUILD_INTERVAL = timedelta(seconds=1.25)


def calculate_rebuild_interval(athlete_count: int) -> timedelta:
    if athlete_count <= SMALL_RACE_ATHLETE_COUNT:
        return timedelta()
    return min(athlete_count * REBUILD_INTERVAL_PER_ATHLETE, MAX_REBUILD_INTERVAL)


class RankingCacheEntry:
    def __init__(self, engine: AsyncEngine, get_time: Clock, race_id: UUID) -> None:
        self._engine = engine
        self._get_time = get_time
        self._race_id = race_id
        # None until the first load has ended.
        self.encoder: RankingEncoder | None = None
        self.last_read_at = get_time()
        self.is_failure_logged = False
        self._last_rebuild_at = get_time()
        self._changed_registration_ids: set[UUID] = set()
        self._needs_full_load = True
        self._rebuild_lock = asyncio.Lock()
        self._rebuild_event = asyncio.Event()

    @property
    def rebuild_interval(self) -> timedelta:
        return calculate_rebuild_interval(self.encoder.snapshot.athlete_count if self.encoder else 0)

    def is_rebuild_allowed(self) -> bool:
        # abs() keeps a backward step of the system clock from suspending rebuilds.
        return abs(self._get_time() - self._last_rebuild_at) >= self.rebuild_interval

    def mark_changed(self, registration_id: UUID | None = None) -> None:
        """Mark one registration as changed, or the whole race for None."""
        if registration_id is None:
            self._needs_full_load = True
        else:
            self._changed_registration_ids.add(registration_id)

    async def rebuild_if_changed(self) -> RankingEncoder:
        """Concurrent callers share one rebuild: those who waited for the lock find nothing changed."""
        async with self._rebuild_lock:
            now = self._get_time()
            if self.encoder and self.encoder.snapshot.status is not self.encoder.snapshot.race.get_status(now):
                self.mark_changed()
            if self.encoder is None or self._needs_full_load or self._changed_registration_ids:
                self._last_rebuild_at = now
                self.encoder = RankingEncoder(await self._load_changes(now))
                self._rebuild_event.set()
                self._rebuild_event = asyncio.Event()
            return self.encoder

    async def wait_for_rebuild(self, timeout_s: float) -> None:
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_s):
                await self._rebuild_event.wait()

    async def _load_changes(self, now: datetime) -> RankingSnapshot:
        previous = None if self.encoder is None or self._needs_full_load else self.encoder.snapshot
        registration_ids = self._changed_registration_ids
        # The marks are reset before the query, so that an event that arrives during it causes another rebuild.
        self._changed_registration_ids = set()
        self._needs_full_load = False
        try:
            async with AsyncSession(self._engine) as db:
                if previous is None:
                    return await self._load_snapshot(db, now)
                athletes = await load_athletes(db, previous.race, now, registration_ids)
                return previous.replace_athletes(registration_ids, athletes)
        except BaseException:
            self._changed_registration_ids |= registration_ids
            self._needs_full_load |= previous is None
            raise

    async def _load_snapshot(self, db: AsyncSession, now: datetime) -> RankingSnapshot:
        race = await db.scalar(select_races().where(Race.id == self._race_id))
        if race is None:
            raise MissingRaceError(self._race_id)
        return build_snapshot(race, race.get_status(now), await load_athletes(db, race, now))
