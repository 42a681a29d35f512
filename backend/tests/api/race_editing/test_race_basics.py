import re
from datetime import date

import pytest

from app.services.races import race_editing


async def test_new_race_is_a_draft_with_the_free_limit(post_race):
    race = (await post_race()).json()

    assert (race["status"], race["athleteLimit"], race["isOrganizer"]) == ("draft", 50, True)


async def test_new_race_has_the_default_categories(post_race):
    race = (await post_race()).json()

    assert [category["name"] for category in race["categories"]] == ["F 18–39", "F 40+", "M 18–39", "M 40+", "Open"]


@pytest.mark.parametrize(("name", "expected_prefix"), [("São João 5K!", "sao-joao-5k"), ("🏃", "race")])
async def test_slug_is_the_name_with_a_random_suffix(post_race, name, expected_prefix):
    race = (await post_race(name=name)).json()

    assert re.fullmatch(expected_prefix + "-[0-9a-f]{12}", race["publicSlug"])


async def test_join_code_collision_generates_another_code(post_race, create_race, monkeypatch):
    await create_race(join_code="AAAAAA")
    join_codes = iter(["AAAAAA", "BBBBBB"])
    monkeypatch.setattr(race_editing, "generate_join_code", lambda: next(join_codes))

    assert (await post_race()).json()["joinCode"] == "BBBBBB"


async def test_window_follows_a_daylight_saving_change(post_race):
    race = (await post_race(date="2026-10-31", endDate="2026-11-01", timeZone="America/New_York")).json()

    assert (race["windowStart"], race["windowEnd"]) == ("2026-10-31T08:00:00-04:00", "2026-11-01T10:00:00-05:00")


async def test_race_date_is_the_local_date(post_race):
    race = (await post_race(date="2026-11-01", endDate="2026-11-01", timeZone="Pacific/Auckland")).json()

    assert (race["date"], race["windowStart"]) == ("2026-11-01", "2026-11-01T08:00:00+13:00")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"endTime": "08:30"}, "window_in_past"),
        ({"startTime": "10:00"}, "window_empty"),
        ({"endDate": "2027-10-11"}, "window_too_long"),
    ],
)
async def test_unusable_window_is_refused(post_race, fields, expected_code):
    assert (await post_race(**fields)).json()["code"] == expected_code


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "   "),
        ("name", "x" * 81),
        ("timeZone", "Europe"),
        ("timeZone", "../UTC"),
        ("startTime", "24:00"),
        ("startTime", "08:00Z"),
        ("endDate", "9999-12-31"),
    ],
)
async def test_invalid_field_is_named(post_race, field, value):
    assert (await post_race(**{field: value})).json()["details"] == {"field": field}


async def test_slug_of_a_draft_follows_its_name(draft_editor):
    response = await draft_editor.update_basics(name="Park Run")

    assert response.json()["publicSlug"].startswith("park-run-")


async def test_slug_of_a_published_race_survives_a_rename(editor):
    race = (await editor.update_basics(name="Park Run")).json()

    assert (race["name"], race["publicSlug"]) == ("Park Run", editor.race.public_slug)


async def test_date_change_reassigns_athletes(editor, create_registration):
    await create_registration(editor.race, editor.user, birth_date=date(1996, 10, 11))

    race = (await editor.update_basics(date="2026-10-11", endDate="2026-10-11")).json()

    names_by_id = {category["id"]: category["name"] for category in race["categories"]}
    assert names_by_id[race["registration"]["categoryId"]] == "F 30–44"


async def test_window_cannot_move_into_the_past(editor):
    response = await editor.update_basics(date="2026-10-01", endDate="2026-10-01")

    assert response.json()["code"] == "window_in_past"


async def test_draft_cannot_keep_a_window_that_is_over(draft_editor, clock):
    clock.advance_time(days=1)

    assert (await draft_editor.update_basics()).json()["code"] == "window_in_past"


async def test_window_can_be_extended_after_an_athlete_has_started(editor, create_registration):
    await create_registration(editor.race, passage_times_s=[0])

    response = await editor.update_basics(endTime="11:00")

    assert response.json()["windowEnd"] == "2026-10-10T11:00:00Z"


async def test_later_window_does_not_reopen_a_closed_race(editor, clock):
    clock.advance_time(days=2)

    response = await editor.update_basics(endDate="2026-10-20")

    assert response.json()["code"] == "race_closed"


async def test_closed_race_can_be_renamed(editor, clock):
    clock.advance_time(days=2)

    race = (await editor.update_basics(name="Canal Classic")).json()

    assert (race["name"], race["status"]) == ("Canal Classic", "closed")


async def test_draft_can_be_deleted(draft_editor):
    await draft_editor.delete_race()

    assert (await draft_editor.get_race())["code"] == "race_not_found"


async def test_published_race_cannot_be_deleted(editor):
    assert (await editor.delete_race()).json()["code"] == "race_published"


async def test_search_finds_a_renamed_race_by_its_new_name(client, editor):
    await editor.update_basics(name="Tromsø Mile")

    response = await client.get("/race-search", params={"text": "tromso"}, headers=editor.user.auth_headers)

    assert [race["name"] for race in response.json()] == ["Tromsø Mile"]
