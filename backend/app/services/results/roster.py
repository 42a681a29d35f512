"""Lists a race's registrations for its organizer, and adds entrants without an account."""

import asyncio
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.race import Category
from app.models.registration import Registration, RegistrationStatus
from app.models.run import Run
from app.schemas.roster import NewGuest, ResultReview, RosterEntry
from app.services.races.race_access import load_organized_race, validate_published
from app.services.races.race_registration import add_registration
from app.services.results.derivation import derive_result, select_result_rows


async def load_roster(db: AsyncSession, race_id: UUID, user_id: UUID, now: datetime) -> list[RosterEntry]:
    race = await load_organized_race(db, race_id, user_id)
    rows = await db.execute(_select_roster_rows().where(Registration.race_id == race_id).order_by(Registration.bib))
    is_race_closed = race.is_closed(now)
    # Building 10,000 entries on the event loop would stall this worker's uploads.
    return await asyncio.to_thread(lambda: [_build_entry(row, is_race_closed) for row in rows])


async def register_guest(db: AsyncSession, race_id: UUID, user_id: UUID, guest: NewGuest, now: datetime) -> RosterEntry:
    """A closed race accepts a guest too, because an organizer may enter paper results afterwards."""
    race = await load_organized_race(db, race_id, user_id, lock=True)
    validate_published(race)
    registration = await add_registration(db, race, guest, now, guest_name=guest.name)
    rows = await db.execute(_select_roster_rows().where(Registration.id == registration.id))
    return _build_entry(rows.one(), race.is_closed(now))


def _select_roster_rows() -> Select[*tuple[Any, ...]]:
    return (
        select_result_rows()
        .add_columns(
            Registration.user_id.is_(None).label("is_guest"),
            Registration.manual_time_reason,
            Category.name.label("category_name"),
            Run.last_upload_at,
        )
        .outerjoin(Category, Category.id == Registration.category_id)
    )


def _build_entry(row: Row[*tuple[Any, ...]], is_race_closed: bool) -> RosterEntry:
    result = derive_result(row, is_race_closed)
    return RosterEntry(
        bib=row.bib,
        name=row.name,
        status=result.status,
        is_under_review=result.is_under_review,
        is_guest=row.is_guest,
        category_name=row.category_name,
        race_time_s=result.race_time_s,
        gps_time_s=row.race_time_s,
        last_checkpoint_order=len(row.passage_times_s) - 1 if row.passage_times_s else None,
        last_upload_at=row.last_upload_at if result.status is RegistrationStatus.STARTED else None,
        review=_build_review(row),
        manual_time_reason=row.manual_time_reason,
        dq_reason=row.dq_reason,
    )


def _build_review(row: Row[*tuple[Any, ...]]) -> ResultReview | None:
    if not row.review_flags:
        return None
    return ResultReview(run_id=row.run_id, flags=row.review_flags, is_accepted=row.accepted_run_id == row.run_id)
