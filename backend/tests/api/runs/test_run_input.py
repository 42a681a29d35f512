import json

import pytest

from tests.run_client import RunClient, build_pause, build_points, get_error

(POINT,) = build_points(0)
YEAR_2199_MS = 7_226_582_400_000


async def post_raw_json(client, user, path, content):
    return await client.post(path, content=content, headers=user.auth_headers | {"Content-Type": "application/json"})


@pytest.mark.parametrize(
    "fields",
    [
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"startedAt": "2026-10-10T08:00:00"},
        {"utcOffsetMinutes": 10**20},
        {"kind": "race"},
    ],
)
async def test_invalid_run_is_refused(client, athlete, fields):
    assert get_error(await RunClient(client, athlete).create_run(**fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    "fields",
    [
        {"points": [POINT | {"lat": float("nan")}]},
        {"points": [POINT | {"lon": 180.1}]},
        {"points": [POINT | {"t": 10**30}]},
        {"points": [POINT | {"accuracyM": 1e300}]},
        {"points": [POINT] * 1001},
        {"firstPointIndex": -1},
        {"pauseIntervals": [build_pause(10, 5)]},
        {"pauseIntervals": [build_pause(5, None), build_pause(10, 20)]},
    ],
)
async def test_invalid_batch_is_refused(client, athlete, start_run, fields):
    run = await start_run()
    body = {"firstPointIndex": 0, "points": [], "pauseIntervals": []} | fields

    response = await post_raw_json(client, athlete, f"/runs/{run.id}/points", json.dumps(body))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("content", [b"", b"\xff", b"[]", b'{"workoutId": "\\ud800"}', b"[" * 1000])
async def test_malformed_workout_is_refused(client, athlete, content):
    assert get_error(await post_raw_json(client, athlete, "/runs/import", content)) == (422, "invalid_request")


async def test_oversized_workout_is_refused(client, athlete):
    response = await post_raw_json(client, athlete, "/runs/import", b" " * 30_000_001)

    assert response.status_code == 413


async def test_point_past_the_run_limit_is_refused_with_the_limit(start_run):
    run = await start_run()

    error = (await run.upload_points([POINT], first_point_index=200_000)).json()

    assert (error["code"], error["details"]) == ("too_many_points", {"limit": 200_000})


async def test_end_before_the_start_is_refused(start_run):
    run = await start_run()

    assert get_error(await run.finish_run(point_count=0, elapsed_s=-1)) == (422, "end_before_start")


async def test_extreme_points_do_not_block_a_run(start_run, race):
    run = await start_run(race)
    points = [POINT | {"t": 0}, POINT, {"t": YEAR_2199_MS, "lat": -90, "lon": 180, "accuracyM": 1e-320}]
    await run.upload_points(points)

    response = await run.finish_run(point_count=3, elapsed_s=5_000_000_000)

    assert response.json()["isComplete"] is True
