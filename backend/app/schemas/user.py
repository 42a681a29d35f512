from datetime import date, datetime
from uuid import UUID

from app.models.user import Sex, Units
from app.schemas.base import Instant, Name, Schema


class Profile(Schema):
    id: UUID
    display_name: str
    email: str | None
    birth_date: date | None
    sex: Sex | None
    units: Units
    consent_at: datetime | None
    created_at: datetime


class ProfileUpdate(Schema):
    """An omitted or null field keeps its value."""

    display_name: Name | None = None
    units: Units | None = None


class ConsentWithdrawal(Schema):
    withdrawn_at: Instant


class SignInResult(Schema):
    token: str
    user: Profile
    is_new_account: bool = False
