"""Ends or discards a run."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Update, update

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.models.run import Run, RunKind, RunState
from app.schemas.run_upload import RunEnd, UploadStatus
from app.services.runs.race_entries import EMPTY_OUTCOME, notify_result_changed, withdraw_result
from app.services.runs.run_access import lock_run, lock_run_if_exists
from app.services.runs.run_results import build_upload_status
from app.services.runs.track_analysis import TrackSummary, summarize_track
from app.services.runs.track_storage import clamp_offset_ms, convert_pauses, delete_tracks, load_batches
from app.timing.moving_time import MovingClock, Pause

TRACK_RETENTION = timedelta(days=90)
# A phone's clock that is further ahead than this does not extend the retention.
MAX_CLOCK_SKEW = timedelta(days=1)


def validate_end(started_at: datetime, ended_at: datetime) -> None:
    if ended_at < started_at:
        message = f"endedAt={ended_at.isoformat()} is before startedAt={started_at.isoformat()}"
        raise RuleViolationError("end_before_start", message)


def build_end_update(
    run_id: UUID, started_at: datetime, ended_at: datetime, pauses: list[Pause], summary: TrackSummary, now: datetime
) -> Update:
    """Return the statement that stores the final figures of a run."""
    elapsed_ms = clamp_offset_ms((ended_at - started_at) // timedelta(milliseconds=1))
    return (
        update(Run)
        .where(Run.id == run_id)
        .values(
            state=RunState.FINISHED,
            ended_at=ended_at,
            track_expires_at=min(ended_at, now + MAX_CLOCK_SKEW) + TRACK_RETENTION,
            pauses=pauses,
            moving_time_s=MovingClock(pauses).calculate_moving_time_ms(elapsed_ms) // 1000,
            **summary._asdict(),
        )
    )


async def complete_run(context: AppContext, session_id: UUID, run_id: UUID, end: RunEnd) -> UploadStatus:
    """A run with points missing stays open, so that a finish still in transit is not shown as a dnf."""
    now = context.get_time()
    async with context.engine.begin() as connection:
        run = await lock_run(connection, session_id, run_id, now)
        if not run.has_track(now):
            run.point_count = max(run.point_count, end.point_count)
        elif not run.is_complete and run.point_count >= end.point_count:
            validate_end(run.started_at, end.ended_at)
            pauses = convert_pauses(end.pause_intervals, run.started_at)
            summary = await summarize_track(await load_batches(connection, run_id), pauses)
            end_update = build_end_update(run_id, run.started_at, end.ended_at, pauses, summary, now)
            await connection.execute(end_update.values(is_complete=True, timing_state=None))
            run.ended_at = end.ended_at
            run.is_complete = True
            if run.race_time_s is None:
                await notify_result_changed(connection, run)
    return await build_upload_status(context, run, now)


async def discard_own_run(context: AppContext, session_id: UUID, run_id: UUID) -> None:
    """The row remains, so that a delayed upload cannot create the run again."""
    now = context.get_time()
    async with context.engine.begin() as connection:
        run = await lock_run_if_exists(connection, session_id, run_id, now)
        if run is None:
            return
        await delete_tracks(connection, Run.id == run_id)
        run_update = (
            update(Run)
            .where(Run.id == run_id)
            .values(state=RunState.DISCARDED, ended_at=run.ended_at or run.started_at, is_complete=True)
        )
        # Only the organizer changes the results of a closed race.
        if not (run.is_counted and run.is_race_closed(now)):
            await withdraw_result(connection, run)
            run_update = run_update.values(kind=RunKind.FREE, race_id=None, **EMPTY_OUTCOME._asdict())
        await connection.execute(run_update)
