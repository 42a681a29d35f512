"""Rankings and splits. Anyone with the race link reads these, so they hold no private field."""

from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict, Field

from app.core.limits import MAX_ATHLETE_LIMIT, MAX_NAME_LENGTH
from app.models.race import RaceStatus
from app.schemas.base import Coordinate, Schema
from app.schemas.race import RaceCategory, RaceCheckpoint, RaceHeader

DEFAULT_PAGE_ROW_COUNT = 50
MAX_PAGE_ROW_COUNT = 200


class RankingSection(StrEnum):
    """The members are in display order."""

    FINISHED = "finished"
    ON_COURSE = "onCourse"
    UNDER_REVIEW = "underReview"
    DNF = "dnf"
    DQ = "dq"
    NOT_STARTED = "notStarted"


class ResultSource(StrEnum):
    PHONE = "phone"
    IMPORT = "import"
    MANUAL = "manual"


class RankingQuery(Schema):
    """Selects a view of the ranking. HTTP and the WebSocket take the same query parameters."""

    model_config = ConfigDict(frozen=True)

    category_id: UUID | None = None
    search: str = Field(default="", max_length=MAX_NAME_LENGTH, description="Parts of a name, or a whole bib")
    offset: int = Field(default=0, ge=0, le=MAX_ATHLETE_LIMIT)
    limit: int = Field(default=DEFAULT_PAGE_ROW_COUNT, ge=0, le=MAX_PAGE_ROW_COUNT)
    pinned_bib: int | None = None


class SectionCounts(Schema):
    finished: int
    on_course: int
    under_review: int
    dnf: int
    dq: int
    not_started: int


class RankingSummary(Schema):
    """The whole race, whatever the query."""

    status: RaceStatus
    athlete_count: int
    section_counts: SectionCounts
    last_checkpoint_counts: list[int] = Field(description="Athletes with a position, by last checkpoint passed")


class RankingRow(Schema):
    """Position, positionChange and gapS are relative to the query's category."""

    bib: int
    name: str
    category_name: str | None
    section: RankingSection
    position: int | None
    position_change: int = Field(description="Positions gained (positive) or lost since the previous checkpoint")
    last_checkpoint_order: int | None
    missed_checkpoint_orders: list[int]
    time_s: int | None = Field(description="Race time at the last checkpoint passed")
    pace_s_per_km: float | None
    gap_s: int | None = Field(description="Time behind the fastest passage of the last checkpoint passed")
    is_manual: bool


class RankingPage(Schema):
    offset: int
    total_count: int = Field(description="Athletes who match the query's category and search")
    section_counts: SectionCounts
    rows: list[RankingRow]


class RankingView(Schema):
    summary: RankingSummary
    page: RankingPage
    pinned_row: RankingRow | None = Field(description="Null unless pinnedBib is in the query's category")


class AthleteSplits(Schema):
    row: RankingRow = Field(description="The athlete's row in the overall ranking")
    category_position: int | None
    athlete_count: int
    source: ResultSource | None
    passage_times_s: list[int | None] = Field(description="By checkpoint order, up to the last one passed")
    passage_positions: list[int | None] = Field(description="The overall position of each time in passageTimesS")


class PublicRace(RaceHeader):
    join_code: str
    athlete_limit: int
    course_distance_m: float | None
    lap_count: int
    outline: list[Coordinate] = Field(description="One lap. Empty for a virtual race without a course file")
    checkpoints: list[RaceCheckpoint]
    categories: list[RaceCategory]
