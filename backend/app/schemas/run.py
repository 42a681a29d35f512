"""A run as its owner reads it."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.race import RaceMode, RaceStatus
from app.models.registration import RegistrationStatus
from app.models.run import RunKind, RunSource, RunState
from app.schemas.base import Coordinate, Schema
from app.schemas.race import RaceCheckpoint
from app.schemas.review_flag import RunReviewFlag


class RunResult(Schema):
    """What a run has achieved in its race."""

    status: RegistrationStatus
    is_counted: bool = Field(description="False when another run supplies the registration's result")
    is_under_review: bool
    is_manual: bool
    race_time_s: int | None
    passage_times_s: list[int | None] = Field(
        description="Race time at each checkpoint up to the last one passed; null for a missed checkpoint"
    )
    position: int | None = Field(description="Null without a position, and while the ranking is unavailable")
    athlete_count: int | None


class RunRace(RunResult):
    id: UUID
    name: str
    mode: RaceMode
    race_status: RaceStatus
    course_distance_m: float
    registration_id: UUID
    bib: int


class RunRaceDetail(RunRace):
    checkpoints: list[RaceCheckpoint]
    review_flags: list[RunReviewFlag]
    dq_reason: str | None
    missing_distance_m: float | None = Field(description="Set for a dnf in a virtual race")


class RunSplit(Schema):
    """One kilometer or mile. The last split of a run can be shorter."""

    distance_m: float
    duration_s: int


class RunFigures(Schema):
    id: UUID
    kind: RunKind
    source: RunSource
    state: RunState
    started_at: datetime
    ended_at: datetime | None
    utc_offset_minutes: int
    distance_m: float
    moving_time_s: int
    avg_pace_s_per_km: float | None = Field(description="Null below 50 m")
    challenge_id: UUID | None
    challenge_name: str | None
    track_expires_at: datetime | None
    is_track_expired: bool


class RunListItem(RunFigures):
    thumbnail: list[list[Coordinate]] = Field(description="Coarse route segments; empty once the track has expired")
    race: RunRace | None


class RunPage(Schema):
    items: list[RunListItem]
    next_cursor: UUID | None = Field(description="The cursor of the next page; null on the last page")


class RunDetail(RunFigures):
    km_splits: list[RunSplit]
    mile_splits: list[RunSplit]
    segments: list[list[Coordinate]] = Field(
        description="The simplified route, divided at pauses and gaps; empty before the run ends and after expiry"
    )
    race: RunRaceDetail | None
