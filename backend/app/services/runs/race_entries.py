"""Decides whether a run may enter a race, and which of an athlete's runs supplies their one result."""

from dataclasses import asdict
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.errors import RuleViolationError
from app.db.base import JsonObject
from app.models.race import IS_PUBLISHED, RACE_CLOSES_AT, Race
from app.models.registration import Registration
from app.models.run import Run, RunSource
from app.services.races.race_access import MissingRaceError
from app.services.rankings.ranking_events import notify_ranking_changed
from app.services.runs.run_access import RunRow
from app.timing.engine import TimingState, summarize_race
from app.timing.prepared_course import PreparedCourse
from app.timing.review_flags import check_late_upload

PHONE_WINDOW_TOLERANCE = timedelta(minutes=2)
MAX_FUTURE_START = timedelta(minutes=10)

# Every phone runs these statements within seconds of a mass start, so they are built once.
SELECT_ENTRY = (
    select(Registration.id, Race.course_version, RACE_CLOSES_AT, Race.window_start, Race.window_end)
    .select_from(Race)
    .outerjoin(Registration, and_(Registration.race_id == Race.id, Registration.user_id == bindparam("user_id")))
    .where(Race.id == bindparam("race_id"), IS_PUBLISHED)
    # FOR KEY SHARE makes a deletion or a course edit wait until this entry is committed.
    .with_for_update(of=Race, read=True, key_share=True)
)
LOCK_REGISTRATION = (
    select(Registration.run_id, Registration.dq_reason, Registration.manual_time_s)
    .where(Registration.id == bindparam("registration_id"))
    .with_for_update()
)
SELECT_COUNTED_RUN = select(Run.id, Run.started_at, Run.ended_at, Run.race_time_s).where(Run.id == bindparam("run_id"))
SET_COUNTED_RUN = (
    update(Registration)
    .where(Registration.id == bindparam("registration_id"))
    .values(run_id=bindparam("counted_run_id"), accepted_run_id=None)
)


class NotRegisteredError(RuleViolationError):
    def __init__(self, race_id: UUID) -> None:
        super().__init__("not_registered", f"The caller has no registration for race id={race_id}")


class RaceEntry(NamedTuple):
    registration_id: UUID
    course_version: int
    closes_at: datetime


class RaceOutcome(NamedTuple):
    """The columns of a Run that hold its GPS result."""

    progress_m: float
    passage_times_s: list[int | None]
    race_time_s: int | None
    review_flags: list[JsonObject]


class CountedRun(NamedTuple):
    id: UUID
    started_at: datetime
    ended_at: datetime | None
    race_time_s: int | None


class LockedRegistration(NamedTuple):
    # The organizer disqualified the athlete or entered a manual time.
    has_decision: bool
    counted_run: CountedRun | None


EMPTY_OUTCOME = RaceOutcome(progress_m=0, passage_times_s=[], race_time_s=None, review_flags=[])


async def validate_entry(
    connection: AsyncConnection, race_id: UUID, user_id: UUID, source: RunSource, started_at: datetime, now: datetime
) -> RaceEntry:
    """Raise unless user_id is registered for the race and its window holds started_at."""
    rows = await connection.execute(SELECT_ENTRY, {"race_id": race_id, "user_id": user_id})
    row = rows.one_or_none()
    if row is None:
        raise MissingRaceError(race_id)
    if row.id is None:
        raise NotRegisteredError(race_id)
    tolerance = PHONE_WINDOW_TOLERANCE if source is RunSource.PHONE else timedelta()
    if not row.window_start - tolerance <= started_at <= row.window_end + tolerance:
        raise RuleViolationError(
            "outside_window",
            f"startedAt={started_at.isoformat()} is outside the race's start window",
            {"windowStart": row.window_start.isoformat(), "windowEnd": row.window_end.isoformat()},
        )
    if started_at > now + MAX_FUTURE_START:
        ahead_s = round((started_at - now).total_seconds())
        raise RuleViolationError("start_in_future", f"startedAt is {ahead_s} s after server time", {"aheadS": ahead_s})
    return RaceEntry(row.id, row.course_version, row.closes_at)


def build_outcome(state: TimingState, course: PreparedCourse, closes_at: datetime | None, now: datetime) -> RaceOutcome:
    timing = summarize_race(state, course)
    passage_times_s = [
        None if time_s is None else time_s - timing.origin_time_s
        for time_s in timing.passage_times_s[: timing.next_checkpoint_index]
    ]
    if timing.race_time_s is None:
        return RaceOutcome(timing.progress_m, passage_times_s, race_time_s=None, review_flags=[])
    flags = [asdict(flag) for flag in (*timing.review_flags, check_late_upload(closes_at, now)) if flag is not None]
    return RaceOutcome(timing.progress_m, passage_times_s, timing.race_time_s, flags)


async def lock_registration(connection: AsyncConnection, registration_id: UUID) -> LockedRegistration | None:
    """Serialize the runs that compete for a registration. Lock the run first, to keep one lock order."""
    rows = await connection.execute(LOCK_REGISTRATION, {"registration_id": registration_id})
    registration = rows.one_or_none()
    if registration is None:
        return None
    has_decision = registration.dq_reason is not None or registration.manual_time_s is not None
    if registration.run_id is None:
        return LockedRegistration(has_decision, counted_run=None)
    # A separate statement sees what the previous holder of the lock committed; a join would not.
    run_rows = await connection.execute(SELECT_COUNTED_RUN, {"run_id": registration.run_id})
    return LockedRegistration(has_decision, CountedRun(*run_rows.one()))


async def set_counted_run(connection: AsyncConnection, race_id: UUID, registration_id: UUID, run_id: UUID) -> None:
    """An acceptance applies to one timing of one run, so it is cleared too."""
    await connection.execute(SET_COUNTED_RUN, {"registration_id": registration_id, "counted_run_id": run_id})
    await notify_ranking_changed(connection, race_id, registration_id)


async def withdraw_result(connection: AsyncConnection, run: RunRow) -> None:
    """Detach the run from its registration. A dq or a manual time stays."""
    await connection.execute(update(Registration).where(Registration.run_id == run.run_id).values(run_id=None))
    await notify_result_changed(connection, run)


async def notify_result_changed(connection: AsyncConnection, run: RunRow) -> None:
    if run.race_id is not None and run.registration_id is not None:
        await notify_ranking_changed(connection, run.race_id, run.registration_id)


async def claim_registration(connection: AsyncConnection, run: RunRow, now: datetime) -> bool:
    """Make `run` the registration's result if that needs no confirmation. Return whether it is the result."""
    if run.race_id is None or run.registration_id is None:
        return False
    registration = await lock_registration(connection, run.registration_id)
    if registration is None:
        return False
    if registration.counted_run is not None and registration.counted_run.id == run.run_id:
        return True
    if not _can_replace_result(registration, run, now):
        return False
    await set_counted_run(connection, run.race_id, run.registration_id, run.run_id)
    return True


def _can_replace_result(registration: LockedRegistration, run: RunRow, now: datetime) -> bool:
    has_finished = run.race_time_s is not None
    # A late finish is held for review, so it is the only change that a closed race admits.
    if run.is_race_closed(now) and not has_finished:
        return False
    counted_run = registration.counted_run
    if counted_run is None:
        return True
    if registration.has_decision or counted_run.race_time_s is not None:
        return False
    # Of two runs on the course, the later start is counted until either one finishes.
    return has_finished or counted_run.ended_at is not None or run.started_at > counted_run.started_at
