from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base, JsonObject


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
    __table_args__ = (Index(None, "user_id", "started_at"),)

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
    last_upload_at: Mapped[datetime | None]

    # Race time at each checkpoint up to the last one passed; None for a missed checkpoint.
    passage_times_s: Mapped[list[int | None]] = mapped_column(ARRAY(Integer), default=list)
    # Set by the finish passage.
    race_time_s: Mapped[int | None]
    review_flags: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
