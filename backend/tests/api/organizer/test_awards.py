import pytest

from app.models.user import Sex
from tests.run_client import get_error


@pytest.fixture
def get_awards(client, race):
    async def get_awards():
        return (await client.get(f"/public/{race.public_slug}/awards")).json()

    return get_awards


def get_positions_by_bib(award):
    return {winner["bib"]: winner["position"] for winner in award["winners"]}


async def test_each_sex_has_its_own_top_three(create_finisher, get_awards):
    for time_s in [1500, 1400, 1300, 1200]:
        await create_finisher(time_s)
    await create_finisher(1600, sex=Sex.MALE)
    await create_finisher(1100, sex=Sex.OTHER)

    awards = await get_awards()

    assert [(award["sex"], get_positions_by_bib(award)) for award in awards["overall"]] == [
        ("F", {4: 1, 3: 2, 2: 3}),
        ("M", {5: 1}),
        ("X", {6: 1}),
    ]


async def test_categories_with_a_finisher_are_listed_in_the_race_order(race, create_finisher, get_awards):
    await create_finisher(1100, category_id=None)
    await create_finisher(1200, category_id=race.categories[1].id)
    await create_finisher(1300, category_id=race.categories[0].id)

    awards = await get_awards()

    assert [(award["name"], get_positions_by_bib(award)) for award in awards["categories"]] == [
        ("F 18–29", {3: 1}),
        ("F 30–44", {2: 1}),
    ]


@pytest.mark.parametrize(
    ("times_s", "expected_positions"),
    [([1200, 1260, 1260, 1320], [1, 2, 2]), ([1200, 1260, 1320, 1320, 1380], [1, 2, 3, 3])],
)
async def test_tied_athletes_share_an_award(create_finisher, get_awards, times_s, expected_positions):
    for time_s in times_s:
        await create_finisher(time_s)

    (award,) = (await get_awards())["overall"]

    assert [winner["position"] for winner in award["winners"]] == expected_positions


@pytest.mark.parametrize(("has_one_prize", "expected_positions"), [(False, {1: 1, 2: 2, 3: 3}), (True, {4: 1, 5: 2})])
async def test_one_prize_per_athlete_passes_category_awards_down(
    create_finisher, send_request, get_awards, has_one_prize, expected_positions
):
    for time_s in [1200, 1300, 1400, 1500, 1600]:
        await create_finisher(time_s)
    await get_awards()

    await send_request("PUT", "/award-settings", {"hasOnePrizePerAthlete": has_one_prize})

    (award,) = (await get_awards())["categories"]
    assert get_positions_by_bib(award) == expected_positions


async def test_unranked_athletes_are_counted_but_win_nothing(race, create_registration, create_finisher, get_awards):
    await create_registration(race, passage_times_s=[0, 200])
    await create_finisher(1200, is_flagged=True)
    await create_finisher(1300, dq_reason="Rode a bicycle")

    assert await get_awards() == {
        "hasOnePrizePerAthlete": False,
        "isFinal": False,
        "onCourseCount": 1,
        "underReviewCount": 1,
        "overall": [],
        "categories": [],
    }


async def test_manual_time_wins_and_is_marked(race, create_user, create_registration, get_awards):
    await create_registration(race, await create_user(display_name="Edith Moor"), manual_time_s=1452)

    (award,) = (await get_awards())["overall"]

    assert award["winners"] == [{"position": 1, "bib": 1, "name": "Edith Moor", "raceTimeS": 1452, "isManual": True}]


async def test_awards_are_final_after_closing(send_request, get_awards):
    await send_request("POST", "/close")

    assert (await get_awards())["isFinal"]


async def test_organizer_runner_and_spectator_read_the_same_awards(
    client, race, create_finisher, send_request, get_awards
):
    runner = (await create_finisher(1200)).user

    organizer_response = await send_request("GET", "/awards")
    runner_response = await client.get(f"/races/{race.id}/awards", headers=runner.auth_headers)

    assert organizer_response.status_code == 200
    assert organizer_response.json() == runner_response.json() == await get_awards()


async def test_draft_has_no_public_awards(client, create_race):
    draft = await create_race(published_at=None)

    assert get_error(await client.get(f"/public/{draft.public_slug}/awards")) == (404, "race_not_found")
