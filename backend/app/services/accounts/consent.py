"""Records a user's consent to location use, and checks it for a run."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.errors import ForbiddenError
from app.models.user import User

SELECT_CONSENT = select(User.consent_at, User.consent_withdrawn_at).where(User.id == bindparam("user_id"))


def record_consent(user: User, now: datetime) -> None:
    if user.consent_at is None:
        user.consent_at = now
        user.consent_withdrawn_at = None


def record_withdrawal(user: User, withdrawn_at: datetime, now: datetime) -> None:
    """withdrawn_at is the phone's time of the tap, which precedes `now` if the phone was offline."""
    if user.consent_at is not None:
        user.consent_at = None
        user.consent_withdrawn_at = min(withdrawn_at, now)


async def validate_consent(connection: AsyncConnection, user_id: UUID, instant: datetime) -> None:
    """Raise unless consent holds now or was withdrawn after `instant`.

    `instant` is not compared with consent_at, because a phone's clock can be behind the server's.
    """
    rows = await connection.execute(SELECT_CONSENT, {"user_id": user_id})
    consent_at, withdrawn_at = rows.one()
    if consent_at is None and (withdrawn_at is None or withdrawn_at <= instant):
        raise ForbiddenError("consent_required", f"The caller had not given consent at {instant.isoformat()}")
