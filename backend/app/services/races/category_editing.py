"""Replaces a race's categories, and keeps each registration in the category that matches it."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RuleViolationError
from app.models.race import Category, Race
from app.models.registration import Registration
from app.models.user import Sex
from app.schemas.race_editing import CategoryBand
from app.services.races.categories import calculate_age, match_category
from app.services.rankings.ranking_events import notify_ranking_changed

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
    """Athletes are matched and updated in groups: one at a time, a large race would stall this worker's uploads."""
    rows = await db.execute(
        select(Registration.id, Registration.sex, Registration.birth_date)
        .where(Registration.race_id == race.id)
        .with_for_update(key_share=True)
    )
    ids_by_sex_and_age: defaultdict[tuple[Sex, int], list[UUID]] = defaultdict(list)
    for registration_id, sex, birth_date in rows:
        ids_by_sex_and_age[sex, calculate_age(birth_date, race.date)].append(registration_id)
    ids_by_category_id: defaultdict[UUID | None, list[UUID]] = defaultdict(list)
    for (sex, age), registration_ids in ids_by_sex_and_age.items():
        category = match_category(race.categories, sex, age)
        ids_by_category_id[category.id if category else None] += registration_ids
    for category_id, registration_ids in ids_by_category_id.items():
        await db.execute(
            update(Registration).where(Registration.id.in_(registration_ids)).values(category_id=category_id)
        )


def _validate_unique_names(bands: Sequence[CategoryBand]) -> None:
    name_counts = Counter(band.name.casefold() for band in bands)
    for band in bands:
        if name_counts[band.name.casefold()] > 1:
            message = f"More than one category has name={band.name!r}"
            raise RuleViolationError("duplicate_category_name", message, {"name": band.name})
