"""The parts of the Export my data document."""

from datetime import date, datetime
from uuid import UUID

from app.models.payment import PaymentStatus
from app.models.run import RunKind, RunSource, RunState
from app.models.user import IdentityProvider, Sex
from app.schemas.base import Schema
from app.schemas.race import OwnRegistration, RaceDetail
from app.schemas.review_flag import RunReviewFlag
from app.schemas.user import Profile


class ExportedProfile(Profile):
    consent_withdrawn_at: datetime | None


class ExportedIdentity(Schema):
    provider: IdentityProvider
    subject: str


class ExportedRegistration(OwnRegistration):
    race_id: UUID
    race_name: str
    birth_date: date
    sex: Sex
    manual_time_reason: str | None
    created_at: datetime


class ExportedChallenge(Schema):
    id: UUID
    name: str
    target_km: float
    start_date: date
    end_date: date
    is_owner: bool
    is_joined: bool


class ExportedPayment(Schema):
    id: UUID
    race_id: UUID
    amount: int
    currency: str
    status: PaymentStatus
    provider_ref: str | None


class ExportedRun(Schema):
    """The stream adds `trackPoints`."""

    id: UUID
    kind: RunKind
    source: RunSource
    state: RunState
    race_id: UUID | None
    challenge_id: UUID | None
    started_at: datetime
    ended_at: datetime | None
    utc_offset_minutes: int
    moving_time_s: int
    distance_m: float
    pauses: list[list[int | None]]
    km_times_s: list[int]
    mile_times_s: list[int]
    passage_times_s: list[int | None]
    race_time_s: int | None
    review_flags: list[RunReviewFlag]
    track_expires_at: datetime | None


class ExportedPoint(Schema):
    # Unix time in ms.
    t: int
    lat: float
    lon: float
    accuracy_m: float | None
    mocked: bool


class ExportedAccount(Schema):
    """The stream adds `runs`."""

    exported_at: datetime
    profile: ExportedProfile
    platform_identities: list[ExportedIdentity]
    registrations: list[ExportedRegistration]
    organized_races: list[RaceDetail]
    challenges: list[ExportedChallenge]
    payments: list[ExportedPayment]
