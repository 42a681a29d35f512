"""The writes of an upload. Each applies only if the run's row is unchanged since it was read."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, insert, null, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from app.db.driver_statement import DriverStatement
from app.db.engine import encode_json
from app.models.run import Run, RunState, TrackBatch
from app.services.run_access import RUN_ROW_VERSION, WritableRun
from app.services.track_storage import PackedBatch
from app.timing.engine import TimingState, dump_timing_state
from app.timing.moving_time import MovingClock


class StaleRunError(Exception):
    """Another transaction wrote the run after it was read. Nothing was stored."""


class RunProgress(NamedTuple):
    """The columns of a Run that each batch advances. JSON columns are encoded."""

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


UPDATE_PAUSES = (
    update(Run)
    .where(Run.id == bindparam("updated_run_id"), bindparam("row_version") == RUN_ROW_VERSION)
    .values(pauses=bindparam("pauses"), state=bindparam("state"))
    .returning(Run.id)
)
UPDATED_RUN = UPDATE_PAUSES.values(
    ended_at=null(),
    track_expires_at=null(),
    **{name: bindparam(name) for name in RunProgress._fields},
).cte()
BATCH_COLUMNS = TrackBatch.__table__.c["first_point_index", *PackedBatch._fields]
# One round trip does both writes. If the update matches no row, nothing is inserted.
INSERT_BATCH = insert(TrackBatch).from_select(
    [TrackBatch.run_id, *BATCH_COLUMNS],
    select(UPDATED_RUN.c.id, *[bindparam(column.name, type_=column.type) for column in BATCH_COLUMNS]),
)
SAVE_PAUSES = DriverStatement(UPDATE_PAUSES)
SAVE_BATCH = DriverStatement(INSERT_BATCH.returning(TrackBatch.run_id))


async def save_pauses(connection: AsyncConnection, run: WritableRun) -> None:
    if await SAVE_PAUSES.fetch_row(connection, _build_pause_values(run)) is None:
        raise StaleRunError


async def save_batch(
    connection: AsyncConnection, run: WritableRun, state: TimingState, batch: PackedBatch, now: datetime
) -> None:
    progress = RunProgress(
        last_upload_at=now,
        point_count=run.point_count + len(batch.times_ms),
        distance_m=state.track.distance_m,
        moving_time_s=MovingClock(run.pauses).calculate_moving_time_ms(max(batch.times_ms)) // 1000,
        timing_state=encode_json(dump_timing_state(state)),
        timed_course_version=run.timed_course_version,
        progress_m=run.progress_m,
        passage_times_s=run.passage_times_s,
        race_time_s=run.race_time_s,
        review_flags=encode_json(run.review_flags),
    )
    values = {**_build_pause_values(run), **progress._asdict(), "first_point_index": run.point_count, **batch._asdict()}
    if await SAVE_BATCH.fetch_row(connection, values) is None:
        raise StaleRunError


def _build_pause_values(run: WritableRun) -> dict[str, object]:
    is_paused = run.pauses and run.pauses[-1].end_ms is None
    return {
        "updated_run_id": run.run_id,
        "row_version": run.row_version,
        "pauses": encode_json(run.pauses),
        "state": RunState.PAUSED if is_paused else RunState.RECORDING,
    }
