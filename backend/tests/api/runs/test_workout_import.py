import asyncio
from datetime import timedelta

import pytest

from tests.factories import WINDOW_START
from tests.run_client import FINISH_PASSAGE_TIMES_S, build_pause, build_points, get_error


@pytest.fixture
def import_workout(client, athlete):
    async def import_workout(points, race=None, user=athlete, **fields):
        body = {
            "workoutId": "workout-1",
            "startedAt": WINDOW_START.isoformat(),
            "endedAt": (WINDOW_START + timedelta(seconds=1250)).isoformat(),
            "utcOffsetMinutes": 0,
            "points": points,
            "pauseIntervals": [],
            "raceId": str(race.id) if race else None,
        }
        return await client.post("/runs/import", json=body | fields, headers=user.auth_headers)

    return import_workout


async def test_imported_workout_gets_a_result_with_splits(import_workout, race, get_result):
    detail = (await import_workout(build_points(5000, accuracyM=None), race)).json()

    assert (detail["source"], detail["race"]["passageTimesS"]) == ("import", FINISH_PASSAGE_TIMES_S)
    assert await get_result(race) == ("finished", 1243)


async def test_watch_pause_is_excluded_from_moving_time(import_workout):
    response = await import_workout(build_points(400), pauseIntervals=[build_pause(100, 350)])

    assert response.json()["movingTimeS"] == 1000


async def test_workout_imported_twice_is_one_run(import_workout, race, list_runs):
    responses = await asyncio.gather(*(import_workout(build_points(5000), race) for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert len((await list_runs())["items"]) == 1


async def test_two_users_may_import_the_same_workout_id(import_workout, create_user):
    first_response = await import_workout(build_points(400))

    second_response = await import_workout(build_points(400), user=await create_user())

    assert first_response.json()["id"] != second_response.json()["id"]


async def test_discarded_workout_can_be_imported_again(client, athlete, import_workout, race, get_result):
    run_id = (await import_workout(build_points(5000), race)).json()["id"]
    await client.delete(f"/runs/{run_id}", headers=athlete.auth_headers)

    await import_workout(build_points(5000), race)

    assert await get_result(race) == ("finished", 1243)


async def test_workout_imported_again_after_a_discard_needs_a_new_review(
    client, athlete, import_workout, race, update_registration
):
    run_id = (await import_workout(build_points(5000, mocked=True), race)).json()["id"]
    await update_registration(accepted_run_id=run_id)
    await client.delete(f"/runs/{run_id}", headers=athlete.auth_headers)

    response = await import_workout(build_points(5000, speed_mps=10), race)

    assert response.json()["race"]["isUnderReview"] is True


async def test_window_has_no_tolerance_for_an_import(import_workout, race):
    started_at = WINDOW_START - timedelta(seconds=1)

    response = await import_workout(build_points(400), race, startedAt=started_at.isoformat())

    assert get_error(response) == (422, "outside_window")


@pytest.mark.parametrize("points", [[], build_points(0), build_points(400, accuracyM=65)])
async def test_workout_without_a_route_is_refused(import_workout, points):
    assert get_error(await import_workout(points)) == (422, "workout_has_no_route")


async def test_short_workout_is_refused_with_its_figures(import_workout, virtual_race):
    error = (await import_workout(build_points(4500, speed_mps=4.7), virtual_race)).json()

    assert error["code"] == "workout_too_short"
    assert error["details"] == {"distanceM": 4497, "courseDistanceM": 5000, "missingDistanceM": 503}


async def test_refused_workout_is_not_stored(import_workout, virtual_race, list_runs):
    await import_workout(build_points(400), virtual_race)

    assert (await list_runs())["items"] == []


async def test_import_is_refused_after_consent_is_withdrawn(import_workout, create_user, clock):
    user = await create_user(consent_at=None, consent_withdrawn_at=clock.now)

    assert get_error(await import_workout(build_points(400), user=user)) == (403, "consent_required")


async def test_workout_long_enough_for_a_subprocess_is_timed(import_workout, race):
    detail = (await import_workout(build_points(160_000), race)).json()

    assert (round(detail["distanceM"]), detail["race"]["raceTimeS"]) == (160_000, 1243)


async def test_invalid_point_in_a_long_workout_is_named(import_workout):
    response = await import_workout([*build_points(160_000), {"t": 0, "lat": 91, "lon": 0}])

    assert (response.status_code, response.json()["details"]) == (422, {"field": "points.40001.lat"})
