"""Builds a run's result and position for its owner."""

from datetime import datetime

from app.context import AppContext
from app.schemas.run import RunResult
from app.schemas.run_upload import RaceProgress, UploadStatus
from app.services.results import derive_result
from app.services.run_access import LockedRun, RunRow


async def build_run_result(context: AppContext, run: RunRow, now: datetime) -> RunResult | None:
    """Return None outside a race. Call it with no connection held: the ranking may need one from the same pool."""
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
        position=None,
        athlete_count=None,
    )


async def build_upload_status(context: AppContext, run: LockedRun, now: datetime) -> UploadStatus:
    return UploadStatus(
        next_point_index=run.point_count,
        is_complete=run.is_complete or not run.has_track(now),
        race=await _build_race_progress(context, run, now),
    )


async def _build_race_progress(context: AppContext, run: RunRow, now: datetime) -> RaceProgress | None:
    result = await build_run_result(context, run, now)
    if result is None:
        return None
    return RaceProgress(
        **vars(result),
        next_checkpoint_order=len(run.passage_times_s) if run.race_time_s is None else None,
        progress_m=run.progress_m,
    )
