"""Adds registrations to a race, and withdraws them."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RaceFullError, RuleViolationError
from app.core.limits import MAX_AGE
from app.models.race import Race, RaceStatus
from app.models.registration import Registration
from app.models.user import User
from app.schemas.race import AthleteDetails, CategoryPreview, OwnRegistration, RaceCategory
from app.services.races.categories import calculate_age, match_category
from app.services.races.race_access import load_visible_race
from app.services.races.race_details import build_own_registration
from app.services.rankings.ranking_events import notify_ranking_changed
from app.services.results.derivation import select_result_rows

# Refuses the current year, which is the most common mistake in a birth date.
MIN_ATHLETE_AGE = 1


async def add_registration(
    db: AsyncSession,
    race: Race,
    athlete: AthleteDetails,
    now: datetime,
    *,
    user_id: UUID | None = None,
    guest_name: str | None = None,
) -> Registration:
    """Insert a registration with the next bib, for either user_id or guest_name.

    `race` must be loaded with lock=True: its row lock serializes the capacity check and next_bib.
    """
    age = _validate_age(athlete.birth_date, race.date, now)
    await _validate_capacity(db, race)
    category = match_category(race.categories, athlete.sex, age)
    registration = Registration(
        race_id=race.id,
        user_id=user_id,
        guest_name=guest_name,
        bib=race.next_bib,
        birth_date=athlete.birth_date,
        sex=athlete.sex,
        category_id=category.id if category else None,
        created_at=now,
    )
    race.next_bib += 1
    db.add(registration)
    await db.flush()
    await notify_ranking_changed(db, race.id, registration.id)
    return registration


async def register_user(
    db: AsyncSession, race_id: UUID, user_id: UUID, athlete: AthleteDetails, now: datetime
) -> OwnRegistration:
    """An existing registration is returned unchanged, so a retry succeeds even if the race has filled since."""
    race = await load_visible_race(db, race_id, user_id, lock=True)
    registration = await _lock_own_registration(db, race_id, user_id)
    if registration is None:
        _validate_registration_period(race, now)
        registration = await add_registration(db, race, athlete, now, user_id=user_id)
        await db.execute(update(User).where(User.id == user_id).values(birth_date=athlete.birth_date, sex=athlete.sex))
    rows = await db.execute(select_result_rows().where(Registration.id == registration.id))
    return build_own_registration(rows.one(), race.is_closed(now))


async def withdraw_user(db: AsyncSession, race_id: UUID, user_id: UUID, now: datetime) -> None:
    """Delete the user's registration, if one exists. Its bib is not reused."""
    race = await load_visible_race(db, race_id, user_id)
    registration = await _lock_own_registration(db, race_id, user_id)
    if registration is None:
        return
    # Withdrawing and registering again must not clear an organizer's decision.
    has_decision = registration.dq_reason is not None or registration.manual_time_s is not None
    if has_decision or registration.run_id is not None:
        raise RuleViolationError("withdrawal_after_start", f"Registration id={registration.id} has a run or a result")
    if race.is_closed(now):
        raise RuleViolationError("withdrawal_after_close", f"Race id={race_id} is closed")
    await db.delete(registration)
    await notify_ranking_changed(db, race_id, registration.id)


async def build_category_preview(
    db: AsyncSession, race_id: UUID, user_id: UUID, athlete: AthleteDetails, now: datetime
) -> CategoryPreview:
    race = await load_visible_race(db, race_id, user_id)
    age = _validate_age(athlete.birth_date, race.date, now)
    category = match_category(race.categories, athlete.sex, age)
    return CategoryPreview(age=age, category=RaceCategory.model_validate(category) if category else None)


async def count_registrations(db: AsyncSession, race_id: UUID) -> int:
    counts = await db.scalars(select(func.count()).where(Registration.race_id == race_id))
    return counts.one()


async def _lock_own_registration(db: AsyncSession, race_id: UUID, user_id: UUID) -> Registration | None:
    registrations = await db.scalars(
        select(Registration).where(Registration.race_id == race_id, Registration.user_id == user_id).with_for_update()
    )
    return registrations.one_or_none()


def _validate_registration_period(race: Race, now: datetime) -> None:
    status = race.get_status(now)
    if status is RaceStatus.DRAFT:
        raise RuleViolationError("registration_not_open", f"Race id={race.id} is not published")
    if status is RaceStatus.CLOSED or now > race.window_end:
        raise RuleViolationError("registration_over", f"Race id={race.id} is closed or past windowEnd")


def _validate_age(birth_date: date, race_date: date, now: datetime) -> int:
    """Return the age on race_date, or raise if birth_date is implausible."""
    age = calculate_age(birth_date, race_date)
    if birth_date > now.date() or not MIN_ATHLETE_AGE <= age <= MAX_AGE:
        raise RuleViolationError(
            "implausible_birth_date",
            f"birthDate must be in the past and give an age of {MIN_ATHLETE_AGE} to {MAX_AGE} on the race date",
            {"minAge": MIN_ATHLETE_AGE, "maxAge": MAX_AGE},
        )
    return age


async def _validate_capacity(db: AsyncSession, race: Race) -> None:
    limit = race.effective_athlete_limit
    if await count_registrations(db, race.id) >= limit:
        raise RaceFullError("race_full", f"Race id={race.id} has reached athleteLimit={limit}", {"athleteLimit": limit})
