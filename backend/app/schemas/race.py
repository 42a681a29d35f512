"""A race as any signed-in user reads it."""

import datetime as dt
from uuid import UUID

from app.models.race import CategorySex, RaceMode, RaceStatus
from app.models.registration import RegistrationStatus
from app.schemas.base import Coordinate, Schema


class RaceCheckpoint(Schema):
    id: UUID
    order: int
    distance_from_start_m: float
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
    file_name: str
    point_count: int
    lap_count: int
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


class RaceDetail(Schema):
    id: UUID
    name: str
    date: dt.date
    time_zone: str
    window_start: dt.datetime
    window_end: dt.datetime
    mode: RaceMode
    status: RaceStatus
    course_distance_m: float | None
    athlete_limit: int
    effective_athlete_limit: int
    registration_count: int
    paid: bool
    is_listed: bool
    is_organizer: bool
    has_started_athlete: bool
    join_code: str
    public_slug: str
    course: RaceCourse | None
    checkpoints: list[RaceCheckpoint]
    categories: list[RaceCategory]
    registration: OwnRegistration | None
