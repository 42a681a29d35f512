"""A race as any signed-in user reads it."""

import datetime as dt
from uuid import UUID

from pydantic import Field

from app.models.race import CategorySex, RaceMode, RaceStatus
from app.models.registration import RegistrationStatus
from app.models.user import Sex
from app.schemas.base import CalendarDate, Coordinate, Schema


class RaceCheckpoint(Schema):
    id: UUID
    order: int
    distance_from_start_m: float
    lap_index: int
    lat: float | None
    lon: float | None
    radius_m: float


class RaceCategory(Schema):
    id: UUID
    name: str
    sex: CategorySex
    min_age: int
    max_age: int


class RaceCourse(Schema):
    file_name: str = Field(description="Empty unless the caller organizes the race")
    point_count: int
    lap_count: int
    is_loop: bool
    outline: list[Coordinate]


class OwnRegistration(Schema):
    """The caller's registration, with the fields that rankings never show."""

    id: UUID
    bib: int
    category_id: UUID | None
    status: RegistrationStatus
    is_under_review: bool
    is_manual: bool
    race_time_s: int | None
    dq_reason: str | None
    run_id: UUID | None


class RaceHeader(Schema):
    """The fields that every view of a race has, the public one included."""

    name: str
    date: dt.date
    time_zone: str
    window_start: dt.datetime
    window_end: dt.datetime
    mode: RaceMode
    status: RaceStatus


class RaceOverview(RaceHeader):
    """The fields that RaceSummary and RaceDetail share."""

    id: UUID
    course_distance_m: float | None
    athlete_limit: int
    effective_athlete_limit: int
    registration_count: int
    is_organizer: bool
    has_started_athlete: bool
    registration: OwnRegistration | None


class RaceSummary(RaceOverview):
    """A list item. Its size does not depend on the length of the course."""

    thumbnail: list[Coordinate]


class RaceDetail(RaceOverview):
    paid: bool
    is_listed: bool
    join_code: str
    public_slug: str
    course: RaceCourse | None
    checkpoints: list[RaceCheckpoint]
    categories: list[RaceCategory]


class MyRaces(Schema):
    """The caller's current races, which the app stores for offline use. Every list has a maximum length."""

    registered: list[RaceSummary] = Field(description="By window start. Includes races that closed recently.")
    organized: list[RaceSummary] = Field(description="By window start. Includes drafts and excludes closed races.")
    details: list[RaceDetail] = Field(description="The registered races that the caller can start soonest.")


class RacePage(Schema):
    items: list[RaceSummary]
    next_offset: int | None


class AthleteDetails(Schema):
    """The values that determine a category."""

    birth_date: CalendarDate
    sex: Sex


class CategoryPreview(Schema):
    age: int
    category: RaceCategory | None
