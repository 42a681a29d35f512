"""Requests and responses of the upload protocol, which docs/uploads.md describes."""

from itertools import pairwise
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from app.core.limits import MAX_BATCH_POINT_COUNT, MAX_RUN_POINT_COUNT
from app.models.run import RunKind
from app.schemas.base import SINGLE_LINE_PATTERN, Instant, Latitude, Longitude, Schema
from app.schemas.run import RunResult

# 1 January 2200.
MAX_UNIX_TIME_MS = 7_258_118_400_000
# The circumference of the Earth.
MAX_REPORTED_ACCURACY_M = 40_075_000
MAX_PAUSE_COUNT = 1_000
MAX_UTC_OFFSET_MINUTES = 14 * 60
MAX_WORKOUT_ID_LENGTH = 200

UnixTimeMs = Annotated[int, Field(ge=0, le=MAX_UNIX_TIME_MS, description="Unix time in ms, on the clock of startedAt")]
UtcOffsetMinutes = Annotated[int, Field(ge=-MAX_UTC_OFFSET_MINUTES, le=MAX_UTC_OFFSET_MINUTES)]
PointCount = Annotated[int, Field(ge=0, le=MAX_RUN_POINT_COUNT)]


class RunPoint(Schema):
    t: UnixTimeMs
    lat: Latitude
    lon: Longitude
    accuracy_m: float | None = Field(default=None, ge=0, le=MAX_REPORTED_ACCURACY_M)
    mocked: bool = False


class RunPause(Schema):
    start_ms: UnixTimeMs
    end_ms: UnixTimeMs | None = Field(description="Null while the run is paused")


def validate_pause_order(pauses: list[RunPause]) -> list[RunPause]:
    if any(pause.end_ms is not None and pause.end_ms < pause.start_ms for pause in pauses):
        raise ValueError("endMs must not be less than startMs")
    if any(pause.end_ms is None or pause.end_ms > next_pause.start_ms for pause, next_pause in pairwise(pauses)):
        raise ValueError("each pause must end before the next one starts")
    return pauses


RunPauses = Annotated[list[RunPause], Field(max_length=MAX_PAUSE_COUNT), AfterValidator(validate_pause_order)]


class NewRun(Schema):
    id: UUID
    kind: RunKind
    race_id: UUID | None = None
    challenge_id: UUID | None = None
    started_at: Instant
    utc_offset_minutes: UtcOffsetMinutes

    @model_validator(mode="after")
    def validate_race_id(self) -> Self:
        if self.kind is RunKind.RACE and self.race_id is None:
            raise ValueError("raceId is required when kind is race")
        return self


class PointBatch(Schema):
    first_point_index: PointCount
    points: list[RunPoint] = Field(max_length=MAX_BATCH_POINT_COUNT)
    pause_intervals: RunPauses = Field(description="Every pause of the run so far")


class RunEnd(Schema):
    ended_at: Instant
    point_count: PointCount
    pause_intervals: RunPauses


class RunSubmission(Schema):
    race_id: UUID
    replace_finish: bool = Field(default=False, description="The runner confirmed replacing their current finish")


class Workout(Schema):
    workout_id: str = Field(min_length=1, max_length=MAX_WORKOUT_ID_LENGTH, pattern=SINGLE_LINE_PATTERN)
    started_at: Instant
    ended_at: Instant
    utc_offset_minutes: UtcOffsetMinutes
    pause_intervals: RunPauses
    race_id: UUID | None = None
    replace_finish: bool = False


class WorkoutImport(Workout):
    points: list[RunPoint] = Field(max_length=MAX_RUN_POINT_COUNT, fail_fast=True)


class RaceProgress(RunResult):
    next_checkpoint_order: int | None = Field(description="Null after the finish")
    progress_m: float = Field(description="Distance along the course")


class UploadStatus(Schema):
    next_point_index: int = Field(description="The count of stored points, and so the phone's upload cursor")
    is_complete: bool = Field(description="The run has ended and the server needs no more points")
    race: RaceProgress | None = Field(description="Null outside a race, and after the registration was removed")
