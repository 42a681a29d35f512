import pytest


def build_band(name, sex="any", min_age=0, max_age=120):
    return {"name": name, "sex": sex, "minAge": min_age, "maxAge": max_age}


async def test_new_categories_reassign_athletes(editor, create_registration):
    await create_registration(editor.race, editor.user)

    race = (await editor.set_categories([build_band("Men", "M"), build_band("Women", "F")])).json()

    assert race["registration"]["categoryId"] == race["categories"][1]["id"]


async def test_athlete_outside_a_narrowed_band_has_no_category(editor, create_registration):
    await create_registration(editor.race, editor.user)

    race = (await editor.set_categories([build_band("F 18–29", "F", 18, 20)])).json()

    assert race["registration"]["categoryId"] is None


async def test_athletes_of_another_race_keep_their_category(editor, create_editor, create_registration):
    other_editor = await create_editor()
    registration = await create_registration(other_editor.race, other_editor.user)

    await editor.set_categories([build_band("Open")])

    assert (await other_editor.get_race())["registration"]["categoryId"] == str(registration.category_id)


async def test_category_with_an_unchanged_name_keeps_its_id(editor):
    race = (await editor.set_categories([build_band("Open"), build_band("F 18–29", "F", 18, 29)])).json()

    assert race["categories"][1]["id"] == str(editor.race.categories[0].id)


async def test_race_may_have_no_categories(editor):
    await editor.set_categories([])

    assert (await editor.get_race())["categories"] == []


async def test_race_may_have_40_categories(editor):
    response = await editor.set_categories([build_band(f"Band {index}") for index in range(40)])

    assert response.status_code == 200


async def test_41st_category_is_refused_with_the_limit(editor):
    error = (await editor.set_categories([build_band(f"Band {index}") for index in range(41)])).json()

    assert (error["code"], error["details"]) == ("too_many_categories", {"limit": 40})


async def test_names_that_differ_only_in_case_are_refused(editor):
    response = await editor.set_categories([build_band("Open"), build_band("open", "F")])

    assert response.json()["code"] == "duplicate_category_name"


@pytest.mark.parametrize(("min_age", "max_age"), [(30, 29), (-1, 20), (18, 121)])
async def test_invalid_age_range_is_refused(editor, min_age, max_age):
    response = await editor.set_categories([build_band("Open", "any", min_age, max_age)])

    assert response.json()["code"] == "invalid_request"


async def test_family_preset_names_its_bands_by_age(client, editor):
    presets = (await client.get("/category-presets", headers=editor.user.auth_headers)).json()

    names_by_preset = {preset["id"]: [band["name"] for band in preset["categories"]] for preset in presets}
    assert names_by_preset["family"] == ["F U13", "F 13–17", "F 18+", "M U13", "M 13–17", "M 18+", "Open"]
