from uuid import uuid4

import pytest

from app.models.run import RunSource

FINISH_TIMES_S = [0, 240, 480, 720, 960, 1200]


def list_field(view, name):
    return [row[name] for row in view["page"]["rows"]]


async def test_row_holds_only_public_fields(race, create_registration, create_user, fetch_view):
    await create_registration(race, passage_times_s=FINISH_TIMES_S)
    await create_registration(race, await create_user(display_name="Nora Vasik"), [0, 300, None, 879])

    view = await fetch_view()

    assert view["page"]["rows"][1] == {
        "bib": 2,
        "name": "Nora Vasik",
        "categoryName": "F 18–29",
        "section": "onCourse",
        "position": 2,
        "positionChange": 0,
        "lastCheckpointOrder": 3,
        "missedCheckpointOrders": [2],
        "timeS": 879,
        "paceSPerKm": 293,
        "gapS": 159,
        "isManual": False,
    }


async def test_summary_counts_sections_and_last_checkpoints(race, create_registration, fetch_view):
    for passage_times_s in (FINISH_TIMES_S, [0, 300], [0, 310], None):
        await create_registration(race, passage_times_s=passage_times_s)

    assert (await fetch_view())["summary"] == {
        "status": "running",
        "athleteCount": 4,
        "sectionCounts": {"finished": 1, "onCourse": 2, "underReview": 0, "dnf": 0, "dq": 0, "notStarted": 1},
        "lastCheckpointCounts": [0, 2, 0, 0, 0, 1],
    }


async def test_app_and_public_page_read_the_same_ranking(client, race, create_registration, fetch_view):
    for manual_time_s in (1200, 1260, 1260, 1320):
        await create_registration(race, manual_time_s=manual_time_s)

    response = await client.get(f"/races/{race.id}/ranking", headers=race.organizer.auth_headers)

    assert list_field(response.json(), "position") == [1, 2, 2, 4]
    assert response.json() == await fetch_view()


async def test_category_view_has_category_positions_and_gaps(race, create_registration, fetch_view):
    category_id = race.categories[1].id
    await create_registration(race, passage_times_s=[0, 200])
    await create_registration(race, passage_times_s=[0, 300], category_id=category_id)
    await create_registration(race, passage_times_s=[0, 310], category_id=category_id)

    view = await fetch_view(categoryId=str(category_id))

    assert list_field(view, "position") == [1, 2]
    assert list_field(view, "gapS") == [0, 10]


async def test_search_keeps_the_positions_of_the_whole_ranking(race, create_registration, create_user, fetch_view):
    await create_registration(race, passage_times_s=[0, 200])
    await create_registration(race, await create_user(display_name="Zoë Brandt"), [0, 300])

    view = await fetch_view(search="zoe")

    assert view["page"]["totalCount"] == 1
    assert list_field(view, "position") == [2]


async def test_pinned_row_is_returned_from_outside_the_page(race, create_registration, fetch_view):
    for time_s in (200, 210, 220):
        await create_registration(race, passage_times_s=[0, time_s])

    view = await fetch_view(offset=1, limit=1, pinnedBib=3)

    assert list_field(view, "bib") == [2]
    assert view["pinnedRow"]["position"] == 3


async def test_pinned_row_is_null_in_another_category(race, create_registration, fetch_view):
    await create_registration(race)

    assert (await fetch_view(categoryId=str(race.categories[1].id), pinnedBib=1))["pinnedRow"] is None


async def test_disqualified_athlete_shows_neither_time_nor_reason(client, race, create_registration):
    await create_registration(race, passage_times_s=FINISH_TIMES_S, dq_reason="Cut the course")

    response = await client.get(f"/public/{race.public_slug}/athletes/1")

    assert response.json()["row"]["timeS"] is None
    assert "Cut the course" not in response.text


async def test_splits_give_the_position_at_each_checkpoint(client, race, create_registration):
    await create_registration(race, passage_times_s=FINISH_TIMES_S, category_id=race.categories[1].id)
    passage_times_s = [0, 230, None, 730, 990, 1258]
    await create_registration(race, passage_times_s=passage_times_s, run_fields={"source": RunSource.IMPORT})

    splits = (await client.get(f"/races/{race.id}/athletes/2", headers=race.organizer.auth_headers)).json()

    assert splits.pop("row")["gapS"] == 58
    assert splits == {
        "categoryPosition": 1,
        "athleteCount": 2,
        "source": "import",
        "passageTimesS": [0, 230, None, 730, 990, 1258],
        "passagePositions": [None, 1, None, 2, 2, 2],
    }


async def test_manual_time_follows_the_earlier_gps_passages(client, race, create_registration):
    await create_registration(race, passage_times_s=[0, 300, 1600], manual_time_s=1500)

    splits = (await client.get(f"/public/{race.public_slug}/athletes/1")).json()

    assert splits["source"] == "manual"
    assert splits["passageTimesS"] == [0, 300, None, None, None, 1500]
    assert splits["row"]["missedCheckpointOrders"] == []


async def test_public_race_gives_the_window_in_the_race_time_zone(client, create_race):
    race = await create_race(time_zone="Europe/Amsterdam")

    public_race = (await client.get(f"/public/{race.public_slug}")).json()

    assert public_race["windowStart"] == "2026-10-10T10:00:00+02:00"


@pytest.mark.parametrize("path", ["", "/ranking", "/athletes/1"])
async def test_cached_draft_is_unknown_to_the_public(client, create_race, path):
    draft = await create_race(published_at=None)
    (await client.get(f"/races/{draft.id}/ranking", headers=draft.organizer.auth_headers)).raise_for_status()

    response = await client.get(f"/public/{draft.public_slug}{path}")

    assert response.json()["code"] == "race_not_found"


async def test_draft_is_unknown_to_other_users(client, create_race, create_user):
    draft = await create_race(published_at=None)

    response = await client.get(f"/races/{draft.id}/ranking", headers=(await create_user()).auth_headers)

    assert response.status_code == 404


async def test_ranking_by_race_id_needs_a_session(client, race):
    assert (await client.get(f"/races/{race.id}/ranking")).status_code == 401


async def test_slug_with_a_nul_character_is_unknown(client):
    assert (await client.get("/public/a%00b/ranking")).status_code == 404


@pytest.mark.parametrize(
    ("path", "expected_code"),
    [
        ("ranking?limit=201", "invalid_request"),
        ("ranking?offset=-1", "invalid_request"),
        (f"ranking?search={'a' * 81}", "invalid_request"),
        (f"athletes/{10**30}", "athlete_not_found"),
    ],
)
async def test_invalid_parameter_is_refused(client, race, path, expected_code):
    assert (await client.get(f"/public/{race.public_slug}/{path}")).json()["code"] == expected_code


async def test_unknown_category_is_refused(client, race):
    response = await client.get(f"/public/{race.public_slug}/ranking", params={"categoryId": str(uuid4())})

    assert response.json()["code"] == "category_not_found"
