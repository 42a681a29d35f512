"""Confirms a race run, or enters another finished run in a race."""

from datetime import datetime
from math import ceil, floor
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.context import AppContext
from app.core.errors import RuleViolationError
from app.models.run import Run, RunKind, RunSource, RunState
from app.schemas.run import RunDetail
from app.schemas.run_upload import RunSubmission
from app.services.courses.course_cache import CourseKey, get_prepared_course
from app.services.races.race_access import ClosedRaceError
from app.services.runs.race_entries import (
    LockedRegistration,
    NotRegisteredError,
    RaceOutcome,
    build_outcome,
    lock_registration,
    set_counted_run,
    validate_entry,
)
from app.services.runs.run_access import MissingRunError, WritableRun, lock_run
from app.services.runs.run_history import load_run_detail
from app.services.runs.track_analysis import replay_track
from app.services.runs.track_storage import load_batches
from app.timing.engine import dump_timing_state
from app.timing.prepared_course import VirtualCourse


async def submit_own_run(context: AppContext, session_id: UUID, run_id: UUID, submission: RunSubmission) -> RunDetail:
    now = context.get_time()
    async with context.engine.begin() as connection:
        await submit_locked_run(connection, await lock_run(connection, session_id, run_id, now), submission, now)
    return await load_run_detail(context, session_id, run_id)


async def submit_locked_run(
    connection: AsyncConnection, run: WritableRun, submission: RunSubmission, now: datetime
) -> None:
    if run.state is RunState.DISCARDED:
        raise MissingRunError(run.run_id)
    if run.ended_at is None:
        raise RuleViolationError("run_incomplete", f"Run id={run.run_id} has not ended")
    if run.is_counted and run.race_id != submission.race_id:
        raise RuleViolationError("run_in_another_race", f"The run is a result of race id={run.race_id}")
    if not run.is_counted:
        await _enter_race(connection, run, submission, now)
    await connection.execute(update(Run).where(Run.id == run.run_id).values(state=RunState.SUBMITTED))


async def _enter_race(connection: AsyncConnection, run: WritableRun, submission: RunSubmission, now: datetime) -> None:
    race_id = submission.race_id
    entry = await validate_entry(connection, race_id, run.user_id, run.source, run.started_at, now)
    if not run.has_track(now):
        raise RuleViolationError("track_expired", f"The track of run id={run.run_id} has expired")
    course = await get_prepared_course(connection, CourseKey(race_id, entry.course_version))
    state = await replay_track(await load_batches(connection, run.run_id), run.pauses, course)
    outcome = build_outcome(state, course, entry.closes_at, now)
    if run.source is RunSource.IMPORT and isinstance(course, VirtualCourse):
        _validate_workout_distance(outcome, course)

    registration = await lock_registration(connection, entry.registration_id)
    if registration is None:
        raise NotRegisteredError(race_id)
    _validate_replacement(registration, outcome, submission, is_race_closed=entry.closes_at <= now)
    await connection.execute(
        update(Run)
        .where(Run.id == run.run_id)
        .values(
            kind=RunKind.RACE,
            race_id=race_id,
            timed_course_version=entry.course_version,
            timing_state=None if run.is_complete else dump_timing_state(state),
            **outcome._asdict(),
        )
    )
    await set_counted_run(connection, race_id, entry.registration_id, run.run_id)


def _validate_workout_distance(outcome: RaceOutcome, course: VirtualCourse) -> None:
    if outcome.race_time_s is not None:
        return
    course_distance_m = course.checkpoint_distances_m[-1]
    raise RuleViolationError(
        "workout_too_short",
        f"The workout covers {floor(outcome.progress_m)} m of the race's {course_distance_m:.0f} m",
        {
            "distanceM": floor(outcome.progress_m),
            "courseDistanceM": course_distance_m,
            "missingDistanceM": ceil(course_distance_m - outcome.progress_m),
        },
    )


def _validate_replacement(
    registration: LockedRegistration, outcome: RaceOutcome, submission: RunSubmission, *, is_race_closed: bool
) -> None:
    if registration.has_decision:
        raise RuleViolationError("result_decided", "The registration has a dq or a manual time")
    current_time_s = registration.counted_run.race_time_s if registration.counted_run else None
    # A closed race admits a first finish only, which build_outcome has flagged as late.
    if is_race_closed and (current_time_s is not None or outcome.race_time_s is None):
        raise ClosedRaceError(submission.race_id)
    if current_time_s is None:
        return
    if outcome.race_time_s is None:
        raise RuleViolationError("run_does_not_finish", "A dnf cannot replace a finish", {"raceTimeS": current_time_s})
    if not submission.replace_finish:
        raise RuleViolationError(
            "finish_exists",
            "The registration has a finish; set replaceFinish to replace it",
            {"raceTimeS": current_time_s, "newRaceTimeS": outcome.race_time_s},
        )
