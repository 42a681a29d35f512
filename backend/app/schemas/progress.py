from datetime import date

from pydantic import Field

from app.schemas.base import Schema


class WeekTotals(Schema):
    start_date: date = Field(description="A Monday")
    distance_m: float
    moving_time_s: int
    run_count: int


class Progress(Schema):
    weeks: list[WeekTotals] = Field(description="Oldest first, including empty weeks; the last one holds `today`")
