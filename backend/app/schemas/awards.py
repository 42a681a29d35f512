from uuid import UUID

from app.models.user import Sex
from app.schemas.base import Schema


class AwardWinner(Schema):
    position: int
    bib: int
    name: str
    race_time_s: int
    is_manual: bool


class OverallAward(Schema):
    sex: Sex
    winners: list[AwardWinner]


class CategoryAward(Schema):
    category_id: UUID
    name: str
    winners: list[AwardWinner]


class Awards(Schema):
    """An award without a winner is omitted. A tie for third gives an award more than three winners."""

    has_one_prize_per_athlete: bool
    is_final: bool
    on_course_count: int
    under_review_count: int
    overall: list[OverallAward]
    categories: list[CategoryAward]


class AwardSettings(Schema):
    has_one_prize_per_athlete: bool
