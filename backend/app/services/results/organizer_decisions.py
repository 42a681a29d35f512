"""What an organizer decides about a registration or a race. No decision changes a run."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import MissingResourceError, RuleViolationError
from app.gateways.payment import PaymentGateway
from app.models.race import Race
from app.models.registration import Registration
from app.schemas.roster import ManualTime
from app.services.races.payments import expire_checkout_if_reachable
from app.services.races.race_access import load_organized_race, validate_published
from app.services.rankings.ranking_events import notify_ranking_changed
from app.timing.track_filter import MAX_SPEED_MPS


async def lock_organized_registration(db: AsyncSession, race_id: UUID, bib: int, user_id: UUID) -> Registration:
    """Raise unless user_id organizes the race. The functions below take the registration that this returns."""
    await load_organized_race(db, race_id, user_id)
    registration = await db.scalar(
        select(Registration).where(Registration.race_id == race_id, Registration.bib == bib).with_for_update()
    )
    if registration is None:
        raise MissingResourceError("registration_not_found", f"Race id={race_id} has no bib={bib}")
    return registration


async def delete_registration(db: AsyncSession, registration: Registration) -> None:
    await db.delete(registration)
    await notify_ranking_changed(db, registration.race_id, registration.id)


async def save_dq_reason(db: AsyncSession, registration: Registration, reason: str | None) -> None:
    """None undoes the disqualification."""
    registration.dq_reason = reason
    await notify_ranking_changed(db, registration.race_id, registration.id)


async def save_manual_time(db: AsyncSession, registration: Registration, manual_time: ManualTime | None) -> None:
    """None restores the GPS result."""
    if manual_time is not None:
        _validate_speed(await db.get_one(Race, registration.race_id), manual_time.time_s)
    registration.manual_time_s = manual_time.time_s if manual_time else None
    registration.manual_time_reason = manual_time.reason if manual_time else None
    await notify_ranking_changed(db, registration.race_id, registration.id)


async def save_accepted_run(db: AsyncSession, registration: Registration, run_id: UUID | None) -> None:
    """None returns the result to the review queue."""
    if run_id is not None and run_id != registration.run_id:
        raise RuleViolationError("review_outdated", f"runId={run_id} is not the result of bib={registration.bib}")
    registration.accepted_run_id = run_id
    await notify_ranking_changed(db, registration.race_id, registration.id)


async def close_organized_race(
    db: AsyncSession, payment_gateway: PaymentGateway, race_id: UUID, user_id: UUID, now: datetime
) -> None:
    """A race that is already closed keeps its closing time."""
    race = await load_organized_race(db, race_id, user_id, lock=True)
    validate_published(race)
    if not race.is_closed(now):
        race.closed_at = now
        await expire_checkout_if_reachable(db, payment_gateway, race)
        await notify_ranking_changed(db, race_id)


def _validate_speed(race: Race, time_s: int) -> None:
    """Catch hours and minutes typed as minutes and seconds, which would win the race."""
    if (race.course_distance_m or 0) > time_s * MAX_SPEED_MPS:
        raise RuleViolationError("manual_time_too_fast", f"timeS={time_s} implies more than {MAX_SPEED_MPS} m/s")
