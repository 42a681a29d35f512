"""The one place that combines a run's GPS result with the organizer's decisions."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from sqlalchemy import Select, case, func, null, or_, select

from app.db.base import JsonObject
from app.models.registration import Registration, RegistrationStatus
from app.models.run import Run
from app.models.user import User

ATHLETE_NAME = func.coalesce(User.display_name, Registration.guest_name).label("name")
# derive_result in SQL: the race time of a finish that is not under review, and NULL for any other result.
RANKED_FINISH_TIME_S = case(
    (Registration.dq_reason.is_not(None), null()),
    (Registration.manual_time_s.is_not(None), Registration.manual_time_s),
    (or_(func.jsonb_array_length(Run.review_flags) == 0, Registration.accepted_run_id == Run.id), Run.race_time_s),
)


class ResultRow(Protocol):
    """The columns of select_result_rows that derive_result reads."""

    accepted_run_id: UUID | None
    dq_reason: str | None
    manual_time_s: int | None
    race_time_s: int | None
    ended_at: datetime | None

    # Read-only members accept the narrower types of a row that always has a run.
    @property
    def run_id(self) -> UUID | None: ...

    @property
    def review_flags(self) -> list[JsonObject] | None: ...


@dataclass(frozen=True, slots=True)
class Result:
    status: RegistrationStatus
    race_time_s: int | None = None
    is_under_review: bool = False
    is_manual: bool = False


def select_result_rows() -> Select[*tuple[Any, ...]]:
    """Select registrations with the athlete's name and the run's result. Callers add filters and columns."""
    return (
        select(
            Registration.id,
            Registration.bib,
            Registration.category_id,
            Registration.run_id,
            Registration.accepted_run_id,
            Registration.dq_reason,
            Registration.manual_time_s,
            ATHLETE_NAME,
            Run.passage_times_s,
            Run.race_time_s,
            Run.review_flags,
            Run.ended_at,
        )
        .select_from(Registration)
        .outerjoin(User, User.id == Registration.user_id)
        .outerjoin(Run, Run.id == Registration.run_id)
    )


def derive_result(row: ResultRow, is_race_closed: bool) -> Result:
    if row.dq_reason is not None:
        return Result(RegistrationStatus.DQ)
    if row.manual_time_s is not None:
        return Result(RegistrationStatus.FINISHED, row.manual_time_s, is_manual=True)
    if row.run_id is None:
        return Result(RegistrationStatus.REGISTERED)
    if row.race_time_s is not None:
        is_under_review = bool(row.review_flags) and row.accepted_run_id != row.run_id
        return Result(RegistrationStatus.FINISHED, row.race_time_s, is_under_review=is_under_review)
    if row.ended_at is not None or is_race_closed:
        return Result(RegistrationStatus.DNF)
    return Result(RegistrationStatus.STARTED)
