from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.run import RunSource
from app.schemas.base import CalendarDate, Name, Schema

MIN_TARGET_KM = 1
MAX_TARGET_KM = 10_000


class NewChallenge(Schema):
    name: Name
    target_km: float = Field(ge=MIN_TARGET_KM, le=MAX_TARGET_KM)
    start_date: CalendarDate
    end_date: CalendarDate = Field(description="The last date that counts")

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


class ChallengeCode(Schema):
    code: Name = Field(description="The join code in any case, with any spaces or punctuation")


class ChallengeSummary(Schema):
    """A challenge as one member sees it."""

    id: UUID
    name: str
    target_km: float
    start_date: date
    end_date: date
    join_code: str
    member_count: int
    accumulated_km: float


class LeaderboardRow(Schema):
    position: int | None = Field(description="Equal totals share a position; null without any distance")
    name: str
    accumulated_km: float
    is_own: bool


class CountedRun(Schema):
    id: UUID
    source: RunSource
    local_date: date
    distance_m: float
    moving_time_s: int


class ChallengeDetail(ChallengeSummary):
    leaderboard: list[LeaderboardRow] = Field(description="The leading rows, then the caller's if it is not among them")
    runs: list[CountedRun] = Field(description="The caller's latest runs that counted, newest first")
    run_count: int
