"""The nightly job's work on runs. Both functions are idempotent, and the caller commits."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.run import Run
from app.services.rankings.ranking_events import notify_ranking_changed
from app.services.runs.run_completion import build_end_update
from app.services.runs.track_analysis import summarize_track
from app.services.runs.track_storage import delete_tracks, load_batches
from app.timing.moving_time import Pause

ABANDONED_RUN_TIMEOUT = timedelta(hours=12)


async def end_abandoned_runs(db: AsyncSession, now: datetime) -> None:
    """End each run without a recent point at its last point. Its timing state stays, for points that arrive later."""
    runs = await db.execute(
        select(Run.id, Run.race_id, Run.started_at, Run.pauses)
        .where(Run.ended_at.is_(None), func.coalesce(Run.last_upload_at, Run.started_at) <= now - ABANDONED_RUN_TIMEOUT)
        # A locked run is receiving points.
        .with_for_update(key_share=True, skip_locked=True)
    )
    for run in runs.all():
        batches = await load_batches(db, run.id)
        pauses = [Pause(*pause) for pause in run.pauses]
        last_time_ms = max(0, *batches[-1].times_ms) if batches else 0
        ended_at = run.started_at + timedelta(milliseconds=last_time_ms)
        summary = await summarize_track(batches, pauses)
        await db.execute(build_end_update(run.id, run.started_at, ended_at, pauses, summary, now))
        if run.race_id is not None:
            await notify_ranking_changed(db, run.race_id)


async def delete_expired_tracks(db: AsyncSession, now: datetime) -> None:
    """Times, splits and passages stay."""
    await delete_tracks(db, Run.track_expires_at <= now)
