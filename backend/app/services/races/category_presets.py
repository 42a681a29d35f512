"""Ready-made category bands. In each preset, every athlete matches a band."""

from itertools import pairwise

from app.core.limits import MAX_AGE
from app.models.race import CategorySex
from app.schemas.race_editing import CategoryBand, CategoryPreset, CategoryPresetId


def _format_age_range(min_age: int, max_age: int) -> str:
    if max_age == MAX_AGE:
        return f"{min_age}+"
    return f"U{max_age + 1}" if min_age == 0 else f"{min_age}–{max_age}"


def _build_age_bands(min_ages: list[int]) -> list[CategoryBand]:
    """Return a female and a male band from each of min_ages up to the next one."""
    age_ranges = [(min_age, next_min_age - 1) for min_age, next_min_age in pairwise([*min_ages, MAX_AGE + 1])]
    return [
        CategoryBand(name=f"{sex} {_format_age_range(min_age, max_age)}", sex=sex, min_age=min_age, max_age=max_age)
        for sex in (CategorySex.FEMALE, CategorySex.MALE)
        for min_age, max_age in age_ranges
    ]


def _build_all_ages_band(name: str, sex: CategorySex) -> CategoryBand:
    return CategoryBand(name=name, sex=sex, min_age=0, max_age=MAX_AGE)


def _build_preset(preset_id: CategoryPresetId, bands: list[CategoryBand]) -> CategoryPreset:
    return CategoryPreset(id=preset_id, categories=[*bands, _build_all_ages_band("Open", CategorySex.ANY)])


DEFAULT_PRESET = _build_preset(CategoryPresetId.STANDARD, _build_age_bands([18, 40]))
CATEGORY_PRESETS = [
    DEFAULT_PRESET,
    _build_preset(
        CategoryPresetId.BY_SEX,
        [_build_all_ages_band("Women", CategorySex.FEMALE), _build_all_ages_band("Men", CategorySex.MALE)],
    ),
    _build_preset(CategoryPresetId.TEN_YEAR, _build_age_bands([0, 18, 30, 40, 50, 60, 70])),
    _build_preset(CategoryPresetId.FAMILY, _build_age_bands([0, 13, 18])),
]
