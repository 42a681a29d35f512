from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, REAL, ForeignKey, Index, Integer, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, JsonObject

# Lines of [lat, lon] pairs.
Segments = list[list[list[float]]]


class RunKind(StrEnum):
    FREE = "free"
    RACE = "race"
    CHALLENGE = "challenge"


class RunSource(StrEnum):
    PHONE = "phone"
    IMPORT = "import"


class RunState(StrEnum):
    RECORDING = "recording"
    PAUSED = "paused"
    FINISHED = "finished"
    SUBMITTED = "submitted"
    DISCARDED = "discarded"


class Run(Base):
    __tablename__ = "runs"
    __table_args__ = (
        # ended_at lets a search for overlapping runs skip earlier runs without reading their rows.
        Index(None, "user_id", "started_at", "id", "ended_at"),
        # Every batch rewrites the row. Free page space and unindexed columns keep that a heap-only (HOT) update,
        # and the raised TOAST target keeps the timing state of a long run uncompressed.
        {"postgresql_with": {"fillfactor": 70, "toast_tuple_target": 4000}},
    )

    # Created by the phone, so that a run can start offline.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[RunKind]
    race_id: Mapped[UUID | None] = mapped_column(ForeignKey("races.id", ondelete="SET NULL"), index=True)
    challenge_id: Mapped[UUID | None] = mapped_column(ForeignKey("challenges.id", ondelete="SET NULL"), index=True)
    source: Mapped[RunSource]
    state: Mapped[RunState]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    utc_offset_minutes: Mapped[int]
    moving_time_s: Mapped[int] = mapped_column(default=0)
    distance_m: Mapped[float] = mapped_column(default=0)
    track_expires_at: Mapped[datetime | None]
    # Server time of the run's creation or of its latest new point.
    last_upload_at: Mapped[datetime | None]
    point_count: Mapped[int] = mapped_column(default=0)
    # False while points may still arrive, which includes a run that the nightly job ended.
    is_complete: Mapped[bool] = mapped_column(default=False)
    # [start_ms, end_ms] offsets from started_at.
    pauses: Mapped[list[list[int | None]]] = mapped_column(JSON, default=list)
    # Moving time at each whole kilometer and mile.
    km_times_s: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1), default=list)
    mile_times_s: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1), default=list)

    # These three columns hold coordinates, so they are cleared with the track.
    timing_state: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True), deferred=True)
    route: Mapped[Segments | None] = mapped_column(JSON(none_as_null=True), deferred=True)
    thumbnail: Mapped[Segments | None] = mapped_column(JSON(none_as_null=True), deferred=True)

    # The Race.course_version that timing_state was computed for.
    timed_course_version: Mapped[int | None]
    progress_m: Mapped[float] = mapped_column(default=0)
    # Race time at each checkpoint up to the last one passed; None for a missed checkpoint.
    passage_times_s: Mapped[list[int | None]] = mapped_column(ARRAY(Integer, dimensions=1), default=list)
    # Set by the finish passage.
    race_time_s: Mapped[int | None]
    review_flags: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)


class TrackBatch(Base):
    """The points of one upload, as parallel arrays. services/runs/track_storage.py packs and unpacks them."""

    __tablename__ = "track_batches"

    run_id: Mapped[UUID] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True)
    first_point_index: Mapped[int] = mapped_column(primary_key=True)
    # Offsets from Run.started_at.
    times_ms: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    # Degrees times 10^7, which resolves about 1 cm.
    lats_e7: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    lons_e7: Mapped[list[int]] = mapped_column(ARRAY(Integer, dimensions=1))
    accuracies_m: Mapped[list[float | None]] = mapped_column(ARRAY(REAL, dimensions=1))
    mocked_indexes: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger, dimensions=1))
