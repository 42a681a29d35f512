import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Double, ForeignKey, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.core.limits import FREE_ATHLETE_LIMIT
from app.core.text import fold_text
from app.db.base import Base

AUTOMATIC_CLOSE_DELAY = dt.timedelta(hours=24)


class RaceMode(StrEnum):
    LIVE = "live"
    VIRTUAL = "virtual"


class RaceStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    RUNNING = "running"
    CLOSED = "closed"


class CategorySex(StrEnum):
    FEMALE = "F"
    MALE = "M"
    ANY = "any"


class Checkpoint(Base):
    __tablename__ = "checkpoints"
    __table_args__ = (UniqueConstraint("race_id", "order", deferrable=True, initially="DEFERRED"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    race_id: Mapped[UUID] = mapped_column(ForeignKey("races.id", ondelete="CASCADE"))
    # 0 is the start; the highest order is the finish.
    order: Mapped[int]
    distance_from_start_m: Mapped[float]
    # 0 on the first lap. A map shows the checkpoints of one lap at a time.
    lap_index: Mapped[int] = mapped_column(default=0)
    # None in a virtual race that has only a distance.
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    radius_m: Mapped[float]


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    race_id: Mapped[UUID] = mapped_column(ForeignKey("races.id", ondelete="CASCADE"), index=True)
    order: Mapped[int]
    name: Mapped[str]
    sex: Mapped[CategorySex]
    min_age: Mapped[int]
    max_age: Mapped[int]


class Course(Base):
    """The uploaded GPX geometry: one lap, as [lat, lon] pairs."""

    __tablename__ = "courses"

    race_id: Mapped[UUID] = mapped_column(ForeignKey("races.id", ondelete="CASCADE"), primary_key=True)
    file_name: Mapped[str]
    point_count: Mapped[int]
    lap_count: Mapped[int] = mapped_column(default=1)
    points: Mapped[list[list[float]]] = mapped_column(ARRAY(Double, dimensions=2), deferred=True)
    # `points`, simplified for maps.
    outline: Mapped[list[list[float]]] = mapped_column(ARRAY(Double, dimensions=2))


class Race(Base):
    __tablename__ = "races"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # None after the organizer deleted their account.
    organizer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    name: Mapped[str]
    # fold_text(name), which a search compares. A rename must set it too.
    folded_name: Mapped[str] = mapped_column(default=lambda insert: fold_text(insert.get_current_parameters()["name"]))
    date: Mapped[dt.date]
    time_zone: Mapped[str]
    window_start: Mapped[dt.datetime]
    window_end: Mapped[dt.datetime] = mapped_column(index=True)
    mode: Mapped[RaceMode]
    # None until the draft has a course file or a distance.
    course_distance_m: Mapped[float | None]
    # Incremented by every change of mode, course or checkpoints; the key of cached timing courses.
    course_version: Mapped[int] = mapped_column(default=0)
    athlete_limit: Mapped[int] = mapped_column(default=FREE_ATHLETE_LIMIT)
    paid: Mapped[bool] = mapped_column(default=False)
    next_bib: Mapped[int] = mapped_column(default=1)
    public_slug: Mapped[str] = mapped_column(unique=True)
    join_code: Mapped[str] = mapped_column(unique=True)
    is_listed: Mapped[bool] = mapped_column(default=True)
    has_one_prize_per_athlete: Mapped[bool] = mapped_column(default=False)
    published_at: Mapped[dt.datetime | None]
    closed_at: Mapped[dt.datetime | None]

    course: Mapped[Course | None] = relationship(lazy="raise", cascade="all, delete-orphan", passive_deletes=True)
    checkpoints: Mapped[list[Checkpoint]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True, order_by=Checkpoint.order
    )
    categories: Mapped[list[Category]] = relationship(
        lazy="raise", cascade="all, delete-orphan", passive_deletes=True, order_by=Category.order
    )

    @property
    def effective_athlete_limit(self) -> int:
        """A limit above the free limit takes effect when the race is paid."""
        return self.athlete_limit if self.paid else min(self.athlete_limit, FREE_ATHLETE_LIMIT)

    @property
    def closes_at(self) -> dt.datetime:
        return self.closed_at or self.window_end + AUTOMATIC_CLOSE_DELAY

    def get_status(self, now: dt.datetime) -> RaceStatus:
        """Derive the status from timestamps, so that no job has to advance it."""
        if self.published_at is None:
            return RaceStatus.DRAFT
        if now >= self.closes_at:
            return RaceStatus.CLOSED
        return RaceStatus.RUNNING if now >= self.window_start else RaceStatus.OPEN

    def is_closed(self, now: dt.datetime) -> bool:
        return self.get_status(now) is RaceStatus.CLOSED

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.published_at is not None or self.organizer_id == user_id


IS_PUBLISHED = Race.published_at.is_not(None)
# Race.closes_at in SQL.
RACE_CLOSES_AT = func.coalesce(Race.closed_at, Race.window_end + AUTOMATIC_CLOSE_DELAY).label("closes_at")
