"""What an organizer sends to create and edit a race."""

from enum import StrEnum
from typing import Annotated, Self
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from app.core.limits import MAX_AGE, MAX_ATHLETE_LIMIT
from app.models.race import CategorySex, RaceMode
from app.schemas.base import CalendarDate, Name, Schema
from app.timing.checkpoints import DEFAULT_RADIUS_M
from app.timing.course import MAX_COURSE_DISTANCE_M, MIN_COURSE_DISTANCE_M

MAX_LAP_COUNT = 200
MIN_RADIUS_M = 15
MAX_RADIUS_M = 100
TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as Europe/Lisbon")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone), Field(examples=["Europe/Lisbon"])]
LocalTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3])(:[0-5][0-9]){1,2}$")]
CheckpointDistanceM = Annotated[float, Field(ge=0, le=MAX_COURSE_DISTANCE_M)]
RadiusM = Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)]
Age = Annotated[int, Field(ge=0, le=MAX_AGE)]


class RaceBasics(Schema):
    """The start window lasts from `date` at `startTime` to `endDate` at `endTime`, all local to `timeZone`."""

    name: Name
    mode: RaceMode
    date: CalendarDate
    start_time: LocalTime
    end_date: CalendarDate
    end_time: LocalTime
    time_zone: TimeZoneName


class RegistrationSettings(Schema):
    athlete_limit: Annotated[int, Field(ge=1, le=MAX_ATHLETE_LIMIT)]
    is_listed: bool


class CourseLaps(Schema):
    lap_count: Annotated[int, Field(ge=1, le=MAX_LAP_COUNT)]


class VirtualDistance(Schema):
    course_distance_m: Annotated[float, Field(ge=MIN_COURSE_DISTANCE_M, le=MAX_COURSE_DISTANCE_M)]


class NewCheckpoint(Schema):
    distance_from_start_m: CheckpointDistanceM
    radius_m: RadiusM = DEFAULT_RADIUS_M


class CheckpointUpdate(Schema):
    """Without `distanceFromStartM`, the checkpoint keeps its position."""

    distance_from_start_m: CheckpointDistanceM | None = None
    radius_m: RadiusM


class CategoryBand(Schema):
    name: Name
    sex: CategorySex
    min_age: Age
    max_age: Age

    @model_validator(mode="after")
    def validate_age_order(self) -> Self:
        if self.min_age > self.max_age:
            raise ValueError(f"minAge={self.min_age} exceeds maxAge={self.max_age}")
        return self


class CategoryBands(Schema):
    categories: list[CategoryBand]


class CategoryPresetId(StrEnum):
    STANDARD = "standard"
    BY_SEX = "bySex"
    TEN_YEAR = "tenYear"
    FAMILY = "family"


class CategoryPreset(CategoryBands):
    id: CategoryPresetId
