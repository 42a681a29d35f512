"""Builds a run's result and position for its owner.

Callers must hold no connection: loading a ranking takes one from the same pool.
"""

import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from app.context import AppContext
from app.schemas.run import RunResult
from app.schemas.run_upload import RaceProgress, UploadStatus
from app.services.ranking import SECTIONS_WITH_POSITION, derive_section
from app.services.ranking_encoder import RankingEncoder
from app.services.ranking_snapshot import RankingSnapshot
from app.services.results import derive_result
from app.services.run_access import LockedRun, RunRow

# RankingCache.get_encoder or RankingCache.get_fresh_encoder.
RankingGetter = Callable[[UUID], Awaitable[RankingEncoder]]

logger = logging.getLogger(__name__)


async def build_run_result(get_ranking: RankingGetter, run: RunRow, now: datetime) -> RunResult | None:
    """Return None outside a race."""
    if run.race_id is None or run.registration_id is None:
        return None
    result = derive_result(run, run.is_race_closed(now))
    has_position = run.is_counted and derive_section(result) in SECTIONS_WITH_POSITION
    snapshot = await _get_snapshot_if_available(get_ranking, run.race_id) if has_position else None
    position = snapshot.find_position(run.registration_id, result, run.passage_times_s) if snapshot else None
    return RunResult(
        status=result.status,
        is_counted=run.is_counted,
        is_under_review=result.is_under_review,
        is_manual=result.is_manual,
        race_time_s=result.race_time_s,
        passage_times_s=run.passage_times_s,
        position=position,
        # The snapshot can predate the athlete's own registration.
        athlete_count=max(snapshot.athlete_count, position) if snapshot and position else None,
    )


async def build_upload_status(context: AppContext, run: LockedRun, now: datetime) -> UploadStatus:
    result = await build_run_result(context.ranking_cache.get_encoder, run, now)
    return UploadStatus(
        next_point_index=run.point_count,
        is_complete=run.is_complete or not run.has_track(now),
        race=_build_race_progress(run, result) if result else None,
    )


def _build_race_progress(run: RunRow, result: RunResult) -> RaceProgress:
    next_checkpoint_order = len(run.passage_times_s) if run.race_time_s is None else None
    return RaceProgress(**vars(result), next_checkpoint_order=next_checkpoint_order, progress_m=run.progress_m)


async def _get_snapshot_if_available(get_ranking: RankingGetter, race_id: UUID) -> RankingSnapshot | None:
    """The caller's write is already committed, so no failure of the ranking may fail its request."""
    try:
        return (await get_ranking(race_id)).snapshot
    except Exception as error:
        logger.warning("No ranking for race id=%s: %s", race_id, type(error).__name__)
        return None
