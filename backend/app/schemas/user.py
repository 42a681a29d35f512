from datetime import date, datetime
from uuid import UUID

from app.models.user import Sex, Units
from app.schemas.base import Schema


class Profile(Schema):
    id: UUID
    display_name: str
    email: str | None
    birth_date: date | None
    sex: Sex | None
    units: Units
    consent_at: datetime | None
    created_at: datetime


class SignInResult(Schema):
    token: str
    user: Profile
