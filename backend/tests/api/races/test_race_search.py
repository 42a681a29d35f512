from datetime import timedelta

import pytest

from tests.factories import WINDOW_END, WINDOW_START


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def search_races(client, user):
    async def search_races(text):
        return await client.get("/race-search", params={"text": text}, headers=user.auth_headers)

    return search_races


@pytest.fixture
def look_up_code(client, user):
    async def look_up_code(code):
        return await client.get(f"/race-codes/{code}", headers=user.auth_headers)

    return look_up_code


def list_names(response):
    return [race["name"] for race in response.json()]


async def test_open_races_are_ordered_by_window_start(client, user, create_race):
    week = timedelta(days=7)
    await create_race(name="Next week", window_start=WINDOW_START + week, window_end=WINDOW_END + week)
    await create_race(name="Today")

    response = await client.get("/races", headers=user.auth_headers)

    assert list_names(response) == ["Today", "Next week"]


@pytest.mark.parametrize(
    "fields",
    [{"is_listed": False}, {"published_at": None}, {"closed_at": WINDOW_START}, {"window_end": WINDOW_START}],
)
async def test_open_races_exclude_unlisted_draft_closed_and_ended_races(client, user, create_race, fields):
    await create_race(**fields)

    response = await client.get("/races", headers=user.auth_headers)

    assert response.json() == []


async def test_open_races_exclude_own_races(client, user, create_race, create_registration):
    await create_race(name="Organized", organizer=user)
    await create_registration(await create_race(name="Registered"), user)
    await create_race(name="Without an owner", organizer_id=None)

    response = await client.get("/races", headers=user.auth_headers)

    assert list_names(response) == ["Without an owner"]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Canal Bridge 5K", "BRIDGE"),
        ("Canal Bridge 5K", " 5k  cana "),
        ("Corrida de São João", "sao joao"),
        ("Cafe Run", "CAFÉ"),
        ("Tromsø Straßenlauf", "tromso strassen"),
        ("St. Cecilia’s Fun Run", "st cecilia's"),
        ("100% Trail", "%"),
        ("club_run", "_"),
        ("Up\\Down", "\\"),
        ("서울 마라톤", "서울"),
        ("ΜΑΡΑΘΩΝΙΟΣ", "μαραθώνιος"),
    ],
)
async def test_search_matches_a_name_as_people_type_it(create_race, search_races, name, text):
    await create_race(name=name)
    await create_race(name="Other race")

    assert list_names(await search_races(text)) == [name]


@pytest.mark.parametrize("fields", [{"is_listed": False}, {"published_at": None}, {"closed_at": WINDOW_START}])
async def test_search_by_name_excludes_unlisted_draft_and_closed_races(create_race, search_races, fields):
    await create_race(name="Canal 5K", **fields)

    assert list_names(await search_races("canal")) == []


async def test_search_lists_the_code_match_before_name_matches(create_race, search_races):
    await create_race(name="Sunset Mile")
    await create_race(name="Office 5K", join_code="SUNSET", is_listed=False)

    assert list_names(await search_races("sunset")) == ["Office 5K", "Sunset Mile"]


async def test_search_lists_a_race_once_when_name_and_code_match(create_race, search_races):
    await create_race(name="Sunset Mile", join_code="SUNSET")

    assert list_names(await search_races("sunset")) == ["Sunset Mile"]


@pytest.mark.parametrize("text", ["", "  ", "a\x00b", "a" * 81])
async def test_search_refuses_malformed_text(search_races, text):
    response = await search_races(text)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("code", ["HXNC7K", "hxnc7k", " hxn c7k ", "HXN-C7K", "\uff28XNC\uff17K"])
async def test_code_finds_an_unlisted_race_as_people_type_it(create_race, look_up_code, code):
    await create_race(name="Office 5K", join_code="HXNC7K", is_listed=False)

    response = await look_up_code(code)

    assert response.json()["name"] == "Office 5K"


async def test_code_does_not_find_a_draft(user, create_race, look_up_code):
    await create_race(organizer=user, join_code="HXNC7K", published_at=None)

    response = await look_up_code("HXNC7K")

    assert (response.status_code, response.json()["code"]) == (404, "race_code_not_found")


async def test_20_failed_lookups_block_a_correct_code(create_race, look_up_code):
    await create_race(join_code="HXNC7K")
    for _ in range(20):
        await look_up_code("AAAAAA")

    assert (await look_up_code("HXNC7K")).status_code == 429


async def test_successful_lookups_are_not_limited(create_race, look_up_code):
    await create_race(join_code="HXNC7K")
    for _ in range(20):
        await look_up_code("HXNC7K")

    assert (await look_up_code("HXNC7K")).status_code == 200


async def test_20_failed_code_searches_block_a_correct_code(create_race, search_races):
    await create_race(join_code="HXNC7K")
    for _ in range(20):
        await search_races("AAAAAA")

    assert (await search_races("HXNC7K")).status_code == 429


async def test_search_matches_only_names_while_codes_are_blocked(create_race, search_races, look_up_code):
    await create_race(name="Sunset Mile")
    await create_race(name="Office 5K", join_code="SUNSET", is_listed=False)
    for _ in range(20):
        await look_up_code("AAAAAA")

    assert list_names(await search_races("sunset")) == ["Sunset Mile"]
