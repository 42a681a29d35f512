"""Stores one batch of points and advances the run's timing by it. Most of a race's requests take this path."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.core.limits import MAX_RUN_POINT_COUNT
from app.schemas.run_upload import PointBatch, RunPoint, UploadStatus
from app.services.courses.course_cache import find_cached_course, get_prepared_course
from app.services.runs.batch_storage import TimedBatch, build_batch_parameters, save_batch, save_pauses
from app.services.runs.race_entries import build_outcome, claim_registration
from app.services.runs.run_access import WritableRun, lock_run, read_run
from app.services.runs.run_results import build_upload_status
from app.services.runs.track_analysis import replay_track
from app.services.runs.track_storage import convert_pauses, load_batches, pack_batch, unpack_points
from app.timing.engine import TimingState, advance_timing, load_timing_state
from app.timing.moving_time import Pause
from app.timing.prepared_course import PreparedCourse


async def store_batch(context: AppContext, session_id: UUID, run_id: UUID, batch: PointBatch) -> UploadStatus:
    _validate_point_count(batch)
    now = context.get_time()
    run = await read_run(context.run_read_pipeline, session_id, run_id, now)
    if run is None or not await _store_ordinary_batch(context, run, batch, now):
        async with context.transaction_queue.hold_slot(), context.engine.begin() as connection:
            run = await lock_run(connection, session_id, run_id, now)
            await _store_any_batch(connection, run, batch, now)
    return await build_upload_status(context, run, now)


def _validate_point_count(batch: PointBatch) -> None:
    end_point_index = batch.first_point_index + len(batch.points)
    if end_point_index > MAX_RUN_POINT_COUNT:
        message = f"The batch ends at point {end_point_index}, past the limit of {MAX_RUN_POINT_COUNT} per run"
        raise RuleViolationError("too_many_points", message, {"limit": MAX_RUN_POINT_COUNT})


async def _store_ordinary_batch(context: AppContext, run: WritableRun, batch: PointBatch, now: datetime) -> bool:
    """Store the next points of a run in progress with one statement. False means that nothing was stored."""
    if run.ended_at is not None or batch.first_point_index != run.point_count or not batch.points:
        return False
    course = None
    if course_key := run.get_course_key():
        course = find_cached_course(course_key)
        if course is None or run.timed_course_version != run.course_version:
            return False

    run.pauses = _select_newer_pauses(run, batch)
    timed_batch = _advance_run(run, load_timing_state(run.timing_state), course, batch.points, now)
    if _needs_registration_claim(run, timed_batch):
        return False
    return await context.batch_write_pipeline.fetch_row(build_batch_parameters(run, timed_batch, now)) is not None


async def _store_any_batch(connection: AsyncConnection, run: WritableRun, batch: PointBatch, now: datetime) -> None:
    """Write what is new in `batch`, and update the locked `run` in place to match."""
    if not run.has_track(now):
        # The points are acknowledged without being stored, so that the phone deletes its copy too.
        run.point_count = max(run.point_count, batch.first_point_index + len(batch.points))
        return
    if batch.first_point_index > run.point_count:
        return

    new_points = batch.points[run.point_count - batch.first_point_index :]
    if new_points and run.is_complete:
        raise RuleViolationError("run_ended", f"Run id={run.run_id} ended with {run.point_count} points")
    previous_pauses = run.pauses
    run.pauses = _select_newer_pauses(run, batch)
    if new_points:
        await _append_points(connection, run, new_points, now)
    elif run.pauses != previous_pauses and run.ended_at is None:
        await save_pauses(connection, run)


async def _append_points(connection: AsyncConnection, run: WritableRun, points: list[RunPoint], now: datetime) -> None:
    state = load_timing_state(run.timing_state)
    course = None
    if course_key := run.get_course_key():
        course = await get_prepared_course(connection, course_key)
        if run.timed_course_version != run.course_version:
            state = await replay_track(await load_batches(connection, run.run_id), run.pauses, course)
            run.timed_course_version = run.course_version

    timed_batch = _advance_run(run, state, course, points, now)
    await save_batch(connection, run, timed_batch, now)
    if _needs_registration_claim(run, timed_batch):
        run.is_counted = await claim_registration(connection, run, now)


def _advance_run(
    run: WritableRun, state: TimingState, course: PreparedCourse | None, points: list[RunPoint], now: datetime
) -> TimedBatch:
    """Update `run` in place. The points are timed at their stored precision, so that a replay gives the same result."""
    first_point_index = run.point_count
    previous_passage_times_s = run.passage_times_s
    # Only a run that the nightly job ended has ended_at here. New points reopen it.
    is_reopened = run.ended_at is not None

    packed_batch = pack_batch(points, run.started_at)
    advance_timing(state, course, unpack_points([packed_batch]), run.pauses)
    run.point_count += len(points)
    run.ended_at = None
    if course is not None:
        outcome = build_outcome(state, course, run.closes_at, now)
        run.progress_m, run.passage_times_s, run.race_time_s, run.review_flags = outcome
    has_new_result = is_reopened or run.passage_times_s != previous_passage_times_s
    return TimedBatch(first_point_index, packed_batch, state, has_new_result)


def _needs_registration_claim(run: WritableRun, batch: TimedBatch) -> bool:
    """is_counted was read without the registration's lock. The next passage corrects it, but none follows a finish."""
    return batch.has_new_result and (not run.is_counted or run.race_time_s is not None)


def _select_newer_pauses(run: WritableRun, batch: PointBatch) -> list[Pause]:
    """A delayed request must not undo the pauses of a later one."""
    return max(run.pauses, convert_pauses(batch.pause_intervals, run.started_at), key=_count_pause_events)


def _count_pause_events(pauses: list[Pause]) -> int:
    """Count each Pause and each Resume."""
    return sum(1 if pause.end_ms is None else 2 for pause in pauses)
