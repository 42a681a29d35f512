"""Builds a run's result and position for its owner."""

import logging
from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from app.context import AppContext
from app.schemas.run import RunResult
from app.schemas.run_upload import RaceProgress, UploadStatus
from app.services.rankings.ranking import SECTIONS_WITH_POSITION, derive_section
from app.services.rankings.ranking_encoder import RankingEncoder
from app.services.rankings.ranking_snapshot import RankingSnapshot
from app.services.results.derivation import derive_result
from app.services.results.finish_standings import Standing
from app.services.runs.run_access import RunRow, WritableRun

# RankingCache.get_encoder or RankingCache.get_fresh_encoder.
RankingGetter = Callable[[UUID], Awaitable[RankingEncoder]]

logger = logging.getLogger(__name__)


async def find_standing(get_ranking: RankingGetter, run: RunRow, now: datetime) -> Standing | None:
    """Return None for a run without a position. Hold no connection: loading a ranking takes one from the same pool."""
    if run.race_id is None or run.registration_id is None or not run.is_counted:
        return None
    result = derive_result(run, run.is_race_closed(now))
    if derive_section(result) not in SECTIONS_WITH_POSITION:
        return None
    snapshot = await _get_snapshot_if_available(get_ranking, run.race_id)
    position = snapshot.find_position(run.registration_id, result, run.passage_times_s) if snapshot else None
    # The snapshot can predate the athlete's own registration.
    return Standing(position, max(snapshot.athlete_count, position)) if snapshot and position else None


def build_run_result(run: RunRow, standing: Standing | None, now: datetime) -> RunResult | None:
    """Return None outside a race."""
    if run.race_id is None or run.registration_id is None:
        return None
    result = derive_result(run, run.is_race_closed(now))
    return RunResult(
        status=result.status,
        is_counted=run.is_counted,
        is_under_review=result.is_under_review,
        is_manual=result.is_manual,
        race_time_s=result.race_time_s,
        passage_times_s=run.passage_times_s,
        position=standing.position if standing else None,
        athlete_count=standing.athlete_count if standing else None,
    )


async def build_upload_status(context: AppContext, run: WritableRun, now: datetime) -> UploadStatus:
    result = build_run_result(run, await find_standing(context.ranking_cache.get_encoder, run, now), now)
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
