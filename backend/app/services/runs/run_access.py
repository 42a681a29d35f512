"""Selects a run with its race and registration on behalf of its owner."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, case, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.errors import MissingResourceError
from app.db.base import JsonObject
from app.db.driver_statement import CALL_INDEX, DriverStatement
from app.db.statement_pipeline import StatementPipeline
from app.models.race import RACE_CLOSES_AT, Race
from app.models.registration import Registration
from app.models.run import Run, RunSource, RunState
from app.models.user import AuthSession
from app.services.accounts.sessions import load_session_user_id
from app.services.courses.course_cache import CourseKey
from app.services.runs.track_storage import is_track_expired
from app.timing.moving_time import Pause

IS_COUNTED = Registration.run_id.is_not_distinct_from(Run.id)
# The id of the transaction that last wrote the row, so every update changes it.
RUN_ROW_VERSION: ColumnElement[int] = literal_column("runs.xmin")


class MissingRunError(MissingResourceError):
    """Also raised for another user's run, so that a response does not reveal which ids exist."""

    def __init__(self, run_id: UUID) -> None:
        super().__init__("run_not_found", f"The caller has no run with id={run_id}")


@dataclass(slots=True)
class RunRow:
    """A row of select_runs. The fields of the race and the registration are None where those do not exist."""

    run_id: UUID
    race_id: UUID | None
    source: RunSource
    state: RunState
    started_at: datetime
    ended_at: datetime | None
    track_expires_at: datetime | None
    progress_m: float
    passage_times_s: list[int | None]
    race_time_s: int | None
    review_flags: list[JsonObject]
    closes_at: datetime | None
    registration_id: UUID | None
    # Whether this run supplies the registration's result.
    is_counted: bool
    accepted_run_id: UUID | None
    dq_reason: str | None
    # None unless is_counted, so that a false start does not read as a second finish.
    manual_time_s: int | None

    def has_track(self, now: datetime) -> bool:
        return self.state is not RunState.DISCARDED and not is_track_expired(self.track_expires_at, now)

    def is_race_closed(self, now: datetime) -> bool:
        return self.closes_at is not None and self.closes_at <= now


@dataclass(slots=True)
class WritableRun(RunRow):
    """A run that may be written: under its row lock, or on condition that row_version is unchanged."""

    row_version: int
    user_id: UUID
    is_complete: bool
    point_count: int
    pauses: list[Pause]
    timing_state: JsonObject | None
    timed_course_version: int | None
    course_version: int | None

    def __post_init__(self) -> None:
        # READ_RUN returns enums as text.
        self.source = RunSource(self.source)
        self.state = RunState(self.state)
        # JSON stores each Pause as a list.
        self.pauses = [Pause(*pause) for pause in self.pauses]

    def get_course_key(self) -> CourseKey | None:
        """Return None outside a race, and after the finish: timing it again after closing would flag it as late."""
        if self.race_id is None or self.course_version is None or self.race_time_s is not None:
            return None
        return CourseKey(self.race_id, self.course_version)


def select_runs() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Run.id.label("run_id"),
            Run.race_id,
            Run.source,
            Run.state,
            Run.started_at,
            Run.ended_at,
            Run.track_expires_at,
            Run.progress_m,
            Run.passage_times_s,
            Run.race_time_s,
            Run.review_flags,
            RACE_CLOSES_AT,
            Registration.id.label("registration_id"),
            IS_COUNTED.label("is_counted"),
            Registration.accepted_run_id,
            Registration.dq_reason,
            case((IS_COUNTED, Registration.manual_time_s)).label("manual_time_s"),
        )
        .select_from(Run)
        .outerjoin(Race, Race.id == Run.race_id)
        .outerjoin(Registration, and_(Registration.user_id == Run.user_id, Registration.race_id == Run.race_id))
    )


# The session check is part of each statement, which saves every upload one round trip.
IS_OWN_RUN = and_(
    Run.id == bindparam("run_id"),
    Run.user_id == AuthSession.user_id,
    AuthSession.id == bindparam("session_id"),
    AuthSession.expires_at > bindparam("now"),
)
SELECT_OWN_RUN = (
    select_runs()
    .add_columns(
        CALL_INDEX,
        RUN_ROW_VERSION.label("row_version"),
        Run.user_id,
        Run.is_complete,
        Run.point_count,
        Run.pauses,
        Run.timing_state,
        Run.timed_course_version,
        Race.course_version,
    )
    .where(IS_OWN_RUN)
)
LOCK_RUN = select(Run.id).where(IS_OWN_RUN).with_for_update(of=Run, key_share=True)
READ_RUN = DriverStatement(SELECT_OWN_RUN)


async def read_run(pipeline: StatementPipeline, session_id: UUID, run_id: UUID, now: datetime) -> WritableRun | None:
    """Take no lock, and return None where lock_run would raise. `pipeline` runs READ_RUN."""
    row = await pipeline.fetch_row({"run_id": run_id, "session_id": session_id, "now": now})
    return None if row is None else WritableRun(**row)


async def lock_run_if_exists(
    connection: AsyncConnection, session_id: UUID, run_id: UUID, now: datetime
) -> WritableRun | None:
    """Lock the run until the transaction ends. Raises UnauthenticatedError if the session is not valid."""
    parameters = {"run_id": run_id, "session_id": session_id, "now": now}
    is_locked = await connection.scalar(LOCK_RUN, parameters) is not None
    # A separate statement sees the registration as the previous holder of the lock left it.
    if is_locked and (row := await READ_RUN.fetch_row(connection, parameters)):
        return WritableRun(**row)
    await load_session_user_id(connection, session_id, now)
    return None


async def lock_run(connection: AsyncConnection, session_id: UUID, run_id: UUID, now: datetime) -> WritableRun:
    run = await lock_run_if_exists(connection, session_id, run_id, now)
    if run is None:
        raise MissingRunError(run_id)
    return run
