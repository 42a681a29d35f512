"""Creates, edits, publishes and deletes a race. Every `race` parameter is locked by the caller."""

import secrets
from datetime import datetime
from uuid import UUID

from slugify import slugify
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RuleViolationError
from app.core.limits import FREE_ATHLETE_LIMIT
from app.core.text import fold_text
from app.gateways.payment import CheckoutStatus, PaymentGateway
from app.models.race import Race
from app.schemas.race_editing import RaceBasics, RegistrationSettings
from app.services.courses.course_editing import change_mode
from app.services.join_codes import generate_join_code
from app.services.races.category_editing import build_categories, reassign_categories
from app.services.races.category_presets import DEFAULT_PRESET
from app.services.races.payments import expire_checkout_if_reachable, expire_open_checkout
from app.services.races.race_access import validate_not_closed
from app.services.races.race_registration import count_registrations
from app.services.races.start_windows import StartWindow, build_start_window, validate_window_end
from app.services.rankings.ranking_events import notify_ranking_changed

MAX_SLUG_NAME_LENGTH = 40
# The suffix is all that protects the public page of an unlisted race.
SLUG_SUFFIX_BYTES = 6


async def create_draft(db: AsyncSession, organizer_id: UUID, basics: RaceBasics, now: datetime) -> Race:
    window = build_start_window(basics)
    validate_window_end(window.end, now)
    race = Race(
        organizer_id=organizer_id,
        name=basics.name,
        mode=basics.mode,
        date=basics.date,
        time_zone=basics.time_zone,
        window_start=window.start,
        window_end=window.end,
        public_slug=_generate_slug(basics.name),
        join_code=await _generate_unused_join_code(db),
        course=None,
        checkpoints=[],
        categories=build_categories(DEFAULT_PRESET.categories),
    )
    db.add(race)
    await db.flush()
    return race


async def change_basics(db: AsyncSession, race: Race, basics: RaceBasics, now: datetime) -> None:
    if basics.mode is not race.mode:
        await change_mode(db, race, basics.mode, now)
    _change_window(race, build_start_window(basics), now)
    race.time_zone = basics.time_zone
    if basics.date != race.date:
        race.date = basics.date
        await reassign_categories(db, race)
    # The link of a published race has been shared, so only a draft's slug follows its name.
    if basics.name != race.name and race.published_at is None:
        race.public_slug = _generate_slug(basics.name)
    race.name = basics.name
    race.folded_name = fold_text(basics.name)
    await notify_ranking_changed(db, race.id)


async def change_registration_settings(
    db: AsyncSession, payment_gateway: PaymentGateway, race: Race, settings: RegistrationSettings
) -> None:
    """A limit above the free limit is stored; Race.effective_athlete_limit applies it once the race is paid."""
    registration_count = await count_registrations(db, race.id)
    if settings.athlete_limit < registration_count:
        message = f"athleteLimit={settings.athlete_limit} is below the registration count of {registration_count}"
        raise RuleViolationError("limit_below_registrations", message, {"registrationCount": registration_count})
    race.athlete_limit = settings.athlete_limit
    race.is_listed = settings.is_listed
    await notify_ranking_changed(db, race.id)
    if race.athlete_limit <= FREE_ATHLETE_LIMIT:
        await expire_checkout_if_reachable(db, payment_gateway, race)


async def publish_draft(db: AsyncSession, race: Race, now: datetime) -> None:
    """Publishing again changes nothing, so a retry succeeds."""
    if race.published_at is not None:
        return
    if race.course_distance_m is None:
        raise RuleViolationError("course_required", f"Race id={race.id} has no course")
    validate_window_end(race.window_end, now)
    if race.athlete_limit > race.effective_athlete_limit:
        message = f"athleteLimit={race.athlete_limit} exceeds the free limit of {FREE_ATHLETE_LIMIT} and is not paid"
        raise RuleViolationError("payment_required", message, {"limit": FREE_ATHLETE_LIMIT})
    race.published_at = now
    await notify_ranking_changed(db, race.id)


async def delete_draft(db: AsyncSession, payment_gateway: PaymentGateway, race: Race) -> None:
    if race.published_at is not None:
        raise RuleViolationError("race_published", f"Race id={race.id} is published, so it cannot be deleted")
    checkout_status = await expire_open_checkout(db, payment_gateway, race)
    # The app warns before deleting a paid draft, but this payment was still pending when it loaded the race.
    if checkout_status in (CheckoutStatus.PROCESSING, CheckoutStatus.PAID):
        raise RuleViolationError("payment_submitted", f"The pending payment of race id={race.id} has been submitted")
    await db.delete(race)


def _change_window(race: Race, window: StartWindow, now: datetime) -> None:
    # A published race stays editable after its window; a draft needs a window that it can be published with.
    if race.published_at is not None and window == StartWindow(race.window_start, race.window_end):
        return
    # The closed status derives from window_end, so a later window would reopen the race.
    validate_not_closed(race, now)
    validate_window_end(window.end, now)
    race.window_start, race.window_end = window


def _generate_slug(name: str) -> str:
    prefix = slugify(name, max_length=MAX_SLUG_NAME_LENGTH, word_boundary=True, save_order=True) or "race"
    return f"{prefix}-{secrets.token_hex(SLUG_SUFFIX_BYTES)}"


async def _generate_unused_join_code(db: AsyncSession) -> str:
    while True:
        join_code = generate_join_code()
        if not await db.scalar(select(exists().where(Race.join_code == join_code))):
            return join_code
