"""Stores one batch of points and advances the run's timing by it. Most of a race's requests take this path."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.core.limits import MAX_RUN_POINT_COUNT
from app.schemas.run_upload import PointBatch, RunPoint, UploadStatus
from app.services.batch_storage import StaleRunError, save_batch, save_pauses
from app.services.course_cache import get_prepared_course
from app.services.race_entries import build_outcome, claim_registration, notify_result_changed
from app.services.run_access import WritableRun, lock_run, read_run
from app.services.run_results import build_upload_status
from app.services.track_analysis import replay_track
from app.services.track_storage import PackedBatch, convert_pauses, load_batches, pack_batch, unpack_points
from app.timing.engine import TimingState, advance_timing, load_timing_state
from app.timing.moving_time import Pause


async def store_batch(context: AppContext, session_id: UUID, run_id: UUID, batch: PointBatch) -> UploadStatus:
    """A phone sends one request at a time, so the row lock is taken only after a concurrent write is detected."""
    now = context.get_time()
    async with context.engine.begin() as connection:
        try:
            run = await read_run(connection, session_id, run_id, now)
            await _apply_batch(connection, run, batch, now)
        except StaleRunError:
            run = await lock_run(connection, session_id, run_id, now)
            await _apply_batch(connection, run, batch, now)
    return await build_upload_status(context, run, now)


async def _apply_batch(connection: AsyncConnection, run: WritableRun, batch: PointBatch, now: datetime) -> None:
    """Write what is new in `batch`, and update `run` in place to match."""
    end_point_index = batch.first_point_index + len(batch.points)
    if end_point_index > MAX_RUN_POINT_COUNT:
        message = f"The batch ends at point {end_point_index}, past the limit of {MAX_RUN_POINT_COUNT} per run"
        raise RuleViolationError("too_many_points", message, {"limit": MAX_RUN_POINT_COUNT})
    if not run.has_track(now):
        # The points are acknowledged without being stored, so that the phone deletes its copy too.
        run.point_count = max(run.point_count, end_point_index)
        return
    if batch.first_point_index > run.point_count:
        return
    new_points = batch.points[run.point_count - batch.first_point_index :]
    if new_points and run.is_complete:
        raise RuleViolationError("run_ended", f"Run id={run.run_id} ended with {run.point_count} points")

    # A delayed request must not undo the pauses of a later one.
    pauses = max(run.pauses, convert_pauses(batch.pause_intervals, run.started_at), key=_count_pause_events)
    has_new_pause_event = pauses != run.pauses
    run.pauses = pauses
    if new_points:
        await _append_points(connection, run, new_points, now)
    elif has_new_pause_event and run.ended_at is None:
        await save_pauses(connection, run)


async def _append_points(connection: AsyncConnection, run: WritableRun, points: list[RunPoint], now: datetime) -> None:
    # Only a run that the nightly job ended has ended_at here. New points reopen it.
    is_reopened = run.ended_at is not None
    previous_passage_times_s = run.passage_times_s
    packed_batch = pack_batch(points, run.started_at)
    state = await _advance_run(connection, run, packed_batch, now)
    has_new_result = is_reopened or run.passage_times_s != previous_passage_times_s
    if has_new_result:
        # This begins a transaction, so the batch commits together with the ranking event and the registration.
        await notify_result_changed(connection, run)
    await save_batch(connection, run, state, packed_batch, now)
    run.point_count += len(points)
    run.ended_at = None

    # is_counted was read without the registration's lock. The next passage corrects it, but none follows a finish.
    if has_new_result and (not run.is_counted or run.race_time_s is not None):
        run.is_counted = await claim_registration(connection, run, now)


async def _advance_run(connection: AsyncConnection, run: WritableRun, batch: PackedBatch, now: datetime) -> TimingState:
    """Time the points at their stored precision, so that a later replay gives the same result."""
    state = load_timing_state(run.timing_state)
    # A finish is final: timing it again after the race has closed would flag it as late.
    if run.race_id is None or run.course_version is None or run.race_time_s is not None:
        advance_timing(state, None, unpack_points([batch]), run.pauses)
        return state

    course = await get_prepared_course(connection, run.race_id, run.course_version)
    if run.timed_course_version != run.course_version:
        state = await replay_track(await load_batches(connection, run.run_id), run.pauses, course)
        run.timed_course_version = run.course_version
    advance_timing(state, course, unpack_points([batch]), run.pauses)
    outcome = build_outcome(state, course, run.closes_at, now)
    run.progress_m, run.passage_times_s, run.race_time_s, run.review_flags = outcome
    return state


def _count_pause_events(pauses: list[Pause]) -> int:
    """Count each Pause and each Resume."""
    return sum(1 if pause.end_ms is None else 2 for pause in pauses)
