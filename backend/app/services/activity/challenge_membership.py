"""Creates, joins and leaves challenges."""

from datetime import datetime, timedelta, timezone
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import MissingResourceError, RuleViolationError
from app.models.challenge import Challenge, ChallengeEntry
from app.schemas.challenge import ChallengeSummary, NewChallenge
from app.services.activity.challenge_views import load_challenge_summary
from app.services.join_codes import GuessQuota, generate_join_code, normalize_join_code

MAX_CHALLENGE_DAY_COUNT = 366
# The last time zone in which a date ends.
LATEST_TIME_ZONE = timezone(timedelta(hours=-12))


async def create_own_challenge(db: AsyncSession, user_id: UUID, new_challenge: NewChallenge) -> ChallengeSummary:
    """The owner becomes the first member."""
    day_count = (new_challenge.end_date - new_challenge.start_date).days + 1
    if day_count > MAX_CHALLENGE_DAY_COUNT:
        message = f"startDate to endDate spans {day_count} days; the limit is {MAX_CHALLENGE_DAY_COUNT}"
        raise RuleViolationError("challenge_too_long", message, {"maxDayCount": MAX_CHALLENGE_DAY_COUNT})
    challenge_id = await _insert_challenge(db, user_id, new_challenge)
    await _insert_entry(db, challenge_id, user_id)
    return await load_challenge_summary(db, challenge_id, user_id)


async def add_member_by_code(
    db: AsyncSession, code: str, user_id: UUID, quota: GuessQuota, now: datetime
) -> ChallengeSummary:
    """Joining twice changes nothing. An ended challenge takes no new member, who would alter its final positions."""
    quota.raise_if_exhausted()
    challenge = await db.scalar(select(Challenge).where(Challenge.join_code == normalize_join_code(code)))
    if challenge is None:
        quota.record_hit()
        raise MissingResourceError("challenge_code_not_found", "No challenge has this join code")
    has_ended = challenge.end_date < now.astimezone(LATEST_TIME_ZONE).date()
    if has_ended and await db.get(ChallengeEntry, (challenge.id, user_id)) is None:
        raise RuleViolationError("challenge_ended", f"The challenge ended on endDate={challenge.end_date}")
    await _insert_entry(db, challenge.id, user_id)
    return await load_challenge_summary(db, challenge.id, user_id)


async def remove_member(db: AsyncSession, challenge_id: UUID, user_id: UUID) -> None:
    """The challenge remains, also without members, so that its code can be used to join again."""
    await db.execute(
        delete(ChallengeEntry).where(ChallengeEntry.challenge_id == challenge_id, ChallengeEntry.user_id == user_id)
    )


async def _insert_challenge(db: AsyncSession, owner_id: UUID, new_challenge: NewChallenge) -> UUID:
    """Retry with another join code while the generated one is in use."""
    while True:
        challenge_id = await db.scalar(
            insert(Challenge)
            .values(owner_id=owner_id, join_code=generate_join_code(), **vars(new_challenge))
            .on_conflict_do_nothing(index_elements=[Challenge.join_code])
            .returning(Challenge.id)
        )
        if challenge_id is not None:
            return challenge_id


async def _insert_entry(db: AsyncSession, challenge_id: UUID, user_id: UUID) -> None:
    await db.execute(insert(ChallengeEntry).values(challenge_id=challenge_id, user_id=user_id).on_conflict_do_nothing())
