"""The writes of an upload."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import Text, bindparam, case, func, insert, null, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.db.driver_statement import CALL_INDEX, DriverStatement, Parameters
from app.db.engine import encode_json
from app.models.run import Run, RunState, TrackBatch
from app.services.rankings.ranking_events import RANKING_CHANNEL, encode_ranking_event
from app.services.runs.run_access import RUN_ROW_VERSION, WritableRun
from app.services.runs.track_storage import PackedBatch
from app.timing.engine import TimingState, dump_timing_state
from app.timing.moving_time import MovingClock, Pause


class TimedBatch(NamedTuple):
    first_point_index: int
    points: PackedBatch
    # The state after the points.
    state: TimingState
    # The points changed what a ranking shows of the run.
    has_new_result: bool


class RunProgress(NamedTuple):
    """The columns of a Run that each batch advances. JSON columns are encoded."""

    state: RunState
    pauses: str
    last_upload_at: datetime
    point_count: int
    distance_m: float
    moving_time_s: int
    timing_state: str
    timed_course_version: int | None
    progress_m: float
    passage_times_s: list[int | None]
    race_time_s: int | None
    review_flags: str


UNCHANGED_RUN_ID = (
    select(Run.id)
    .where(Run.id == bindparam("updated_run_id"), bindparam("row_version") == RUN_ROW_VERSION)
    .with_for_update(key_share=True, skip_locked=True)
    .correlate(None)
    .scalar_subquery()
)
UPDATED_RUN = (
    update(Run)
    .where(Run.id == UNCHANGED_RUN_ID)
    .values(ended_at=null(), track_expires_at=null(), **{name: bindparam(name) for name in RunProgress._fields})
    .returning(Run.id)
    .cte()
)
BATCH_COLUMNS = TrackBatch.__table__.c["first_point_index", *PackedBatch._fields]
INSERT_BATCH = insert(TrackBatch).from_select(
    [TrackBatch.run_id, *BATCH_COLUMNS],
    select(UPDATED_RUN.c.id, *[bindparam(column.name, type_=column.type) for column in BATCH_COLUMNS]),
)
RANKING_EVENT = bindparam("ranking_event", type_=Text)
NOTIFY_IF_EVENT = case((RANKING_EVENT.is_not(None), func.pg_notify(RANKING_CHANNEL, RANKING_EVENT)))
# Updates the run, inserts the points and sends the ranking event. If another transaction has written the run since
# it was read, or holds its lock, the statement writes nothing and returns no row.
SAVE_BATCH = DriverStatement(INSERT_BATCH.returning(CALL_INDEX, NOTIFY_IF_EVENT))


async def save_pauses(connection: AsyncConnection, run: WritableRun) -> None:
    """The caller holds the run's lock."""
    await connection.execute(
        update(Run).where(Run.id == run.run_id).values(pauses=run.pauses, state=_derive_active_state(run.pauses))
    )


async def save_batch(connection: AsyncConnection, run: WritableRun, batch: TimedBatch, now: datetime) -> None:
    """The caller holds the run's lock."""
    if await SAVE_BATCH.fetch_row(connection, build_batch_parameters(run, batch, now)) is None:
        raise RuntimeError(f"Run id={run.run_id} no longer has row_version={run.row_version}")


def build_batch_parameters(run: WritableRun, batch: TimedBatch, now: datetime) -> Parameters:
    """Return the parameters of SAVE_BATCH. `run` already includes the batch."""
    progress = RunProgress(
        state=_derive_active_state(run.pauses),
        pauses=encode_json(run.pauses),
        last_upload_at=now,
        point_count=run.point_count,
        distance_m=batch.state.track.distance_m,
        moving_time_s=MovingClock(run.pauses).calculate_moving_time_ms(max(batch.points.times_ms)) // 1000,
        timing_state=encode_json(dump_timing_state(batch.state)),
        timed_course_version=run.timed_course_version,
        progress_m=run.progress_m,
        passage_times_s=run.passage_times_s,
        race_time_s=run.race_time_s,
        review_flags=encode_json(run.review_flags),
    )
    return {
        "updated_run_id": run.run_id,
        "row_version": run.row_version,
        **progress._asdict(),
        "first_point_index": batch.first_point_index,
        **batch.points._asdict(),
        "ranking_event": _build_ranking_event(run, batch),
    }


def _build_ranking_event(run: WritableRun, batch: TimedBatch) -> str | None:
    if not batch.has_new_result or run.race_id is None or run.registration_id is None:
        return None
    return encode_ranking_event(run.race_id, run.registration_id)


def _derive_active_state(pauses: list[Pause]) -> RunState:
    return RunState.PAUSED if pauses and pauses[-1].end_ms is None else RunState.RECORDING
