from datetime import date

import pytest

from app.models.race import Category, CategorySex
from app.models.user import Sex
from app.services.races.categories import calculate_age, match_category

OPEN = Category(name="Open", sex=CategorySex.ANY, min_age=0, max_age=120)
ANY_18_TO_29 = Category(name="18–29", sex=CategorySex.ANY, min_age=18, max_age=29)
FEMALE_18_TO_29 = Category(name="F 18–29", sex=CategorySex.FEMALE, min_age=18, max_age=29)
FEMALE_18_TO_59 = Category(name="F 18–59", sex=CategorySex.FEMALE, min_age=18, max_age=59)


@pytest.mark.parametrize(("birth_date", "expected_age"), [(date(1996, 10, 11), 29), (date(1996, 10, 10), 30)])
def test_age_advances_on_the_birthday(birth_date, expected_age):
    assert calculate_age(birth_date, date(2026, 10, 10)) == expected_age


@pytest.mark.parametrize(("race_date", "expected_age"), [(date(2026, 2, 28), 29), (date(2026, 3, 1), 30)])
def test_age_of_a_leap_day_birth_advances_on_1_march(race_date, expected_age):
    assert calculate_age(date(1996, 2, 29), race_date) == expected_age


@pytest.mark.parametrize(("age", "expected_name"), [(17, "Open"), (18, "F 18–29"), (29, "F 18–29"), (30, "Open")])
def test_band_includes_both_bounds(age, expected_name):
    assert match_category([OPEN, FEMALE_18_TO_29], Sex.FEMALE, age).name == expected_name


def test_narrowest_band_wins_over_a_named_sex():
    assert match_category([FEMALE_18_TO_59, ANY_18_TO_29], Sex.FEMALE, 25).name == "18–29"


def test_named_sex_wins_at_equal_width():
    assert match_category([ANY_18_TO_29, FEMALE_18_TO_29], Sex.FEMALE, 25).name == "F 18–29"


def test_sex_x_matches_only_categories_for_any_sex():
    assert match_category([FEMALE_18_TO_29, OPEN], Sex.OTHER, 25).name == "Open"


def test_no_match_gives_no_category():
    assert match_category([FEMALE_18_TO_29], Sex.MALE, 25) is None
