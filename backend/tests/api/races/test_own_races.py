from datetime import timedelta

import pytest

from app.models.race import Course
from tests.factories import WINDOW_END, WINDOW_START, build_checkpoint


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
def get_json(client, user):
    async def get_json(path):
        return (await client.get(path, headers=user.auth_headers)).json()

    return get_json


@pytest.fixture
def create_registered_race(user, create_race, create_registration):
    async def create_registered_race(day_offset=0, **fields):
        race = await create_race(**shift_window(day_offset), **fields)
        await create_registration(race, user)

    return create_registered_race


def shift_window(day_offset):
    offset = timedelta(days=day_offset)
    return {"window_start": WINDOW_START + offset, "window_end": WINDOW_END + offset}


def list_names(races):
    return [race["name"] for race in races]


async def test_my_races_separate_registered_from_organized(user, create_race, create_registered_race, get_json):
    await create_registered_race(name="Registered")
    await create_race(name="Organized", organizer=user)
    await create_race(name="Unrelated")

    my_races = await get_json("/me/races")

    assert (list_names(my_races["registered"]), list_names(my_races["organized"])) == (["Registered"], ["Organized"])


async def test_details_hold_the_bib_course_and_checkpoints(create_registered_race, get_json):
    await create_registered_race()

    (detail,) = (await get_json("/me/races"))["details"]

    assert (detail["registration"]["bib"], len(detail["course"]["outline"]), len(detail["checkpoints"])) == (1, 2, 6)


async def test_details_prefer_races_that_can_still_be_started(create_registered_race, get_json):
    await create_registered_race(-2, name="Closed")
    await create_registered_race(-1, name="Yesterday")
    await create_registered_race(1, name="Tomorrow")
    await create_registered_race(0, name="Today")

    assert list_names((await get_json("/me/races"))["details"]) == ["Today", "Tomorrow", "Yesterday"]


async def test_registered_races_include_those_closed_in_the_last_14_days(create_registered_race, get_json):
    await create_registered_race(-14, name="Recent")
    await create_registered_race(-16, name="Old")

    assert list_names((await get_json("/me/races"))["registered"]) == ["Recent"]


async def test_organized_races_keep_an_old_draft_and_drop_a_closed_race(user, create_race, get_json):
    await create_race(name="Draft", organizer=user, published_at=None, **shift_window(-30))
    await create_race(name="Closed", organizer=user, **shift_window(-2))

    assert list_names((await get_json("/me/races"))["organized"]) == ["Draft"]


async def test_my_races_stay_under_800_kb_with_the_longest_courses(client, user, create_registered_race):
    outline = [[-33 - index / 7001, -122 - index / 7001] for index in range(500)]
    for day_offset in range(65):
        await create_registered_race(
            day_offset,
            organizer=user,
            name="N" * 80,
            course=Course(file_name="ultra.gpx", point_count=500, points=outline, outline=outline),
            checkpoints=[build_checkpoint(order) for order in range(251)],
        )

    response = await client.get("/me/races", headers=user.auth_headers)

    assert response.status_code == 200
    assert len(response.content) < 800_000


async def test_past_races_are_own_closed_races_newest_first(user, create_race, create_registered_race, get_json):
    await create_registered_race(-30, name="Registered")
    await create_race(name="Organized", organizer=user, **shift_window(-2))
    await create_race(name="Draft", organizer=user, published_at=None, **shift_window(-3))
    await create_race(name="Unrelated", **shift_window(-4))
    await create_registered_race(name="Today")

    assert list_names((await get_json("/me/past-races"))["items"]) == ["Organized", "Registered"]


async def test_past_races_continue_at_next_offset(create_registered_race, get_json):
    for day_count in range(2, 13):
        await create_registered_race(-day_count, name=f"{day_count} days ago")

    first_page = await get_json("/me/past-races")
    second_page = await get_json(f"/me/past-races?offset={first_page['nextOffset']}")

    assert len(first_page["items"]) == 10
    assert (list_names(second_page["items"]), second_page["nextOffset"]) == (["12 days ago"], None)
