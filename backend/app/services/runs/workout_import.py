"""Stores a workout from the phone's health store as a finished run."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.models.run import Run, RunKind, RunSource, RunState
from app.schemas.run import RunDetail
from app.schemas.run_upload import RunSubmission, Workout
from app.services.accounts.consent import validate_consent
from app.services.accounts.sessions import load_session_user_id
from app.services.runs.run_access import lock_run
from app.services.runs.run_completion import build_end_update, validate_end
from app.services.runs.run_history import load_run_detail
from app.services.runs.run_submission import submit_locked_run
from app.services.runs.track_analysis import summarize_track
from app.services.runs.track_storage import PackedBatch, convert_pauses, count_points, insert_track


class PackedWorkout(NamedTuple):
    workout: Workout
    batches: list[PackedBatch]


async def store_workout(context: AppContext, session_id: UUID, packed_workout: PackedWorkout) -> RunDetail:
    """A workout that its race refuses is not stored."""
    workout, batches = packed_workout
    now = context.get_time()
    async with context.engine.connect() as connection:
        user_id = await load_session_user_id(connection, session_id, now)
        await validate_consent(connection, user_id, now)
    validate_end(workout.started_at, workout.ended_at)
    pauses = convert_pauses(workout.pause_intervals, workout.started_at)
    summary = await summarize_track(batches, pauses)
    if not summary.route:
        message = f"The workout's {count_points(batches)} points form no route"
        raise RuleViolationError("workout_has_no_route", message, {"pointCount": count_points(batches)})

    # The derived id makes a repeated import find the same run.
    run_id = uuid5(user_id, workout.workout_id)
    async with context.engine.begin() as connection:
        if await _insert_run(connection, run_id, user_id, packed_workout, now):
            await insert_track(connection, run_id, batches)
            await connection.execute(
                build_end_update(run_id, workout.started_at, workout.ended_at, pauses, summary, now)
            )
        if workout.race_id is not None:
            submission = RunSubmission(race_id=workout.race_id, replace_finish=workout.replace_finish)
            await submit_locked_run(connection, await lock_run(connection, session_id, run_id, now), submission, now)
    return await load_run_detail(context, session_id, run_id)


async def _insert_run(
    connection: AsyncConnection, run_id: UUID, user_id: UUID, packed_workout: PackedWorkout, now: datetime
) -> bool:
    """Insert the run, or reuse its row if it was discarded. Return False if it is already imported."""
    values = {
        "source": RunSource.IMPORT,
        "state": RunState.FINISHED,
        "started_at": packed_workout.workout.started_at,
        "utc_offset_minutes": packed_workout.workout.utc_offset_minutes,
        "last_upload_at": now,
        "point_count": count_points(packed_workout.batches),
        "is_complete": True,
    }
    stored_id = await connection.scalar(
        insert(Run)
        .values(id=run_id, user_id=user_id, kind=RunKind.FREE, **values)
        .on_conflict_do_update(
            index_elements=[Run.id], set_=values, where=(Run.user_id == user_id) & (Run.state == RunState.DISCARDED)
        )
        .returning(Run.id)
    )
    return stored_id is not None
