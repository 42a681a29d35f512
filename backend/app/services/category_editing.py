"""Replaces a race's categories, and keeps each registration in the category that matches it."""

from collections import Counter
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RuleViolationError
from app.models.race import Category, Race
from app.models.registration import Registration
from app.schemas.race_editing import CategoryBand
from app.services.categories import calculate_age, match_category
from app.services.ranking_events import notify_ranking_changed

MAX_CATEGORY_COUNT = 40


async def replace_categories(db: AsyncSession, race: Race, bands: Sequence[CategoryBand]) -> None:
    if len(bands) > MAX_CATEGORY_COUNT:
        message = f"categories has {len(bands)} items, maximum is {MAX_CATEGORY_COUNT}"
        raise RuleViolationError("too_many_categories", message, {"limit": MAX_CATEGORY_COUNT})
    _validate_unique_names(bands)
    race.categories = build_categories(bands, race.categories)
    await db.flush()
    await reassign_categories(db, race)
    await notify_ranking_changed(db, race.id)


def build_categories(bands: Sequence[CategoryBand], current_categories: Sequence[Category] = ()) -> list[Category]:
    """A category whose name is unchanged keeps its id, so that a ranking filtered by it stays valid."""
    current_by_name = {category.name: category for category in current_categories}
    categories = []
    for order, band in enumerate(bands):
        category = current_by_name.get(band.name) or Category(name=band.name)
        category.order = order
        category.sex = band.sex
        category.min_age = band.min_age
        category.max_age = band.max_age
        categories.append(category)
    return categories


async def reassign_categories(db: AsyncSession, race: Race) -> None:
    statement = select(Registration).where(Registration.race_id == race.id).with_for_update(key_share=True)
    for registration in await db.scalars(statement):
        category = match_category(race.categories, registration.sex, calculate_age(registration.birth_date, race.date))
        registration.category_id = category.id if category else None


def _validate_unique_names(bands: Sequence[CategoryBand]) -> None:
    name_counts = Counter(band.name.casefold() for band in bands)
    for band in bands:
        if name_counts[band.name.casefold()] > 1:
            message = f"More than one category has name={band.name!r}"
            raise RuleViolationError("duplicate_category_name", message, {"name": band.name})
