"""A race's registrations as its organizer reads and changes them."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from app.models.registration import RegistrationStatus
from app.schemas.base import SINGLE_LINE_PATTERN, Name, Schema, normalize_if_text
from app.schemas.race import AthleteDetails
from app.schemas.review_flag import RunReviewFlag

MAX_REASON_LENGTH = 200
MAX_MANUAL_TIME_S = 100 * 3600 - 1

Reason = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_REASON_LENGTH, pattern=SINGLE_LINE_PATTERN),
    BeforeValidator(normalize_if_text),
]


class ResultReview(Schema):
    run_id: UUID
    flags: list[RunReviewFlag]
    is_accepted: bool


class RosterEntry(Schema):
    """`raceTimeS` is the time that counts. `gpsTimeS` stays beside a manual time or a disqualification."""

    bib: int
    name: str
    status: RegistrationStatus
    is_under_review: bool
    is_guest: bool
    category_name: str | None = None
    race_time_s: int | None = None
    gps_time_s: int | None = None
    last_checkpoint_order: int | None = None
    last_upload_at: datetime | None = None
    review: ResultReview | None = None
    manual_time_reason: str | None = None
    dq_reason: str | None = None


class NewGuest(AthleteDetails):
    """An entrant without an account."""

    name: Name


class Disqualification(Schema):
    reason: Reason


class ManualTime(Schema):
    time_s: int = Field(ge=1, le=MAX_MANUAL_TIME_S)
    reason: Reason


class ResultAcceptance(Schema):
    """`runId` is the run that the organizer reviewed."""

    run_id: UUID
