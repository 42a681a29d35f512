"""Converts track points between the API, the track_batches table and the timing engine."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.core.limits import MAX_BATCH_POINT_COUNT
from app.models.run import Run, TrackBatch
from app.schemas.run_upload import RunPause, RunPoint
from app.timing.moving_time import Pause
from app.timing.track_filter import TrackPoint

COORDINATE_SCALE = 10_000_000
# The range of a 4-byte integer, which is 24.8 days.
MAX_OFFSET_MS = 2**31 - 1
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

Executor = AsyncSession | AsyncConnection


class PackedBatch(NamedTuple):
    """The array columns of a TrackBatch."""

    times_ms: list[int]
    lats_e7: list[int]
    lons_e7: list[int]
    accuracies_m: list[float | None]
    mocked_indexes: list[int]


def convert_to_unix_ms(instant: datetime) -> int:
    return (instant - UNIX_EPOCH) // timedelta(milliseconds=1)


def clamp_offset_ms(offset_ms: int) -> int:
    """Clamp instead of refusing, because one wrong timestamp must not block the upload of a run."""
    return max(-MAX_OFFSET_MS, min(offset_ms, MAX_OFFSET_MS))


def convert_pauses(pauses: Iterable[RunPause], started_at: datetime) -> list[Pause]:
    origin_ms = convert_to_unix_ms(started_at)
    return [
        Pause(pause.start_ms - origin_ms, None if pause.end_ms is None else pause.end_ms - origin_ms)
        for pause in pauses
    ]


def pack_batch(points: Sequence[RunPoint], started_at: datetime) -> PackedBatch:
    origin_ms = convert_to_unix_ms(started_at)
    return PackedBatch(
        times_ms=[clamp_offset_ms(point.t - origin_ms) for point in points],
        lats_e7=[round(point.lat * COORDINATE_SCALE) for point in points],
        lons_e7=[round(point.lon * COORDINATE_SCALE) for point in points],
        accuracies_m=[point.accuracy_m for point in points],
        mocked_indexes=[index for index, point in enumerate(points) if point.mocked],
    )


def pack_track(points: Sequence[RunPoint], started_at: datetime) -> list[PackedBatch]:
    start_indexes = range(0, len(points), MAX_BATCH_POINT_COUNT)
    return [pack_batch(points[index : index + MAX_BATCH_POINT_COUNT], started_at) for index in start_indexes]


def unpack_points(batches: Iterable[PackedBatch]) -> list[TrackPoint]:
    return [
        TrackPoint(time_ms, lat / COORDINATE_SCALE, lon / COORDINATE_SCALE, accuracy_m, index in batch.mocked_indexes)
        for batch in batches
        for index, (time_ms, lat, lon, accuracy_m) in enumerate(
            zip(batch.times_ms, batch.lats_e7, batch.lons_e7, batch.accuracies_m, strict=True)
        )
    ]


def count_points(batches: Iterable[PackedBatch]) -> int:
    return sum(len(batch.times_ms) for batch in batches)


async def insert_track(db: Executor, run_id: UUID, batches: Sequence[PackedBatch]) -> None:
    """Store the output of pack_track."""
    for index, batch in enumerate(batches):
        # One statement per batch returns control to the event loop between batches.
        row = {"run_id": run_id, "first_point_index": index * MAX_BATCH_POINT_COUNT, **batch._asdict()}
        await db.execute(insert(TrackBatch), row)


async def load_batches(db: Executor, run_id: UUID, *batch_filters: ColumnElement[bool]) -> list[PackedBatch]:
    rows = await db.execute(
        select(*TrackBatch.__table__.c[PackedBatch._fields])
        .where(TrackBatch.run_id == run_id, *batch_filters)
        .order_by(TrackBatch.first_point_index)
    )
    return [PackedBatch(*row) for row in rows]


def is_track_expired(track_expires_at: datetime | None, now: datetime) -> bool:
    """Readers must check this, because an expired track remains stored until the nightly job runs."""
    return track_expires_at is not None and track_expires_at <= now


async def delete_tracks(db: Executor, run_filter: ColumnElement[bool]) -> None:
    """Remove every coordinate of the runs that match run_filter."""
    await db.execute(delete(TrackBatch).where(TrackBatch.run_id.in_(select(Run.id).where(run_filter))))
    await db.execute(
        update(Run)
        .where(run_filter, or_(Run.timing_state.is_not(None), Run.route.is_not(None), Run.thumbnail.is_not(None)))
        .values(timing_state=None, route=None, thumbnail=None)
    )
