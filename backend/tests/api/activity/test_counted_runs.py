"""Each test runs against the three totals: the week, the challenge and its leaderboard."""

from datetime import timedelta

import pytest

from app.models.run import RunSource, RunState
from tests.factories import WINDOW_START
from tests.run_client import RunClient, build_points


@pytest.fixture(params=["week", "challenge", "leaderboard"])
async def get_total_m(request, user, create_challenge, get_challenge, list_weeks):
    challenge = await create_challenge(user)

    async def get_total_m():
        if request.param == "week":
            return round((await list_weeks(user))[-1]["distanceM"])
        detail = await get_challenge(challenge, user)
        totals = detail if request.param == "challenge" else detail["leaderboard"][0]
        return round(totals["accumulatedKm"] * 1000)

    return get_total_m


@pytest.fixture
def import_workout(client, user):
    async def import_workout(distance_m):
        body = {
            "workoutId": "workout-1",
            "startedAt": "2026-10-10T08:00:00Z",
            "endedAt": "2026-10-10T08:02:00Z",
            "utcOffsetMinutes": 0,
            "points": build_points(distance_m),
            "pauseIntervals": [],
        }
        (await client.post("/runs/import", json=body, headers=user.auth_headers)).raise_for_status()

    return import_workout


async def test_run_sent_twice_counts_once(client, user, get_total_m):
    run = RunClient(client, user)

    for _ in range(2):
        await run.create_run()
        await run.complete_run(400)

    assert await get_total_m() == 400


async def test_workout_imported_twice_counts_once(import_workout, get_total_m):
    await import_workout(400)
    await import_workout(400)

    assert await get_total_m() == 400


async def test_same_run_from_phone_and_watch_counts_once(client, user, import_workout, get_total_m):
    run = RunClient(client, user)
    await run.create_run()
    await run.complete_run(400)

    await import_workout(440)

    assert await get_total_m() == 440


async def test_discarding_a_run_lowers_the_total(client, user, create_run, get_total_m):
    await create_run(user, WINDOW_START - timedelta(days=1), distance_m=8000)
    run = await create_run(user, distance_m=5000)
    total_before_m = await get_total_m()

    await client.delete(f"/runs/{run.id}", headers=user.auth_headers)

    assert (total_before_m, await get_total_m()) == (13_000, 8000)


@pytest.mark.parametrize("start_offset_s", [-30, 30])
async def test_longer_of_two_overlapping_runs_counts(user, create_run, get_total_m, start_offset_s):
    await create_run(user, distance_m=5000)
    await create_run(user, WINDOW_START + timedelta(seconds=start_offset_s), distance_m=5100)

    assert await get_total_m() == 5100


async def test_one_of_two_identical_runs_counts(user, create_run, get_total_m):
    await create_run(user)
    await create_run(user, source=RunSource.IMPORT)

    assert await get_total_m() == 5000


async def test_run_that_starts_as_another_ends_counts_too(user, create_run, get_total_m):
    await create_run(user, moving_time_s=600, distance_m=2000)
    await create_run(user, WINDOW_START + timedelta(seconds=600), distance_m=5000)

    assert await get_total_m() == 7000


async def test_whole_run_displaces_both_halves_of_a_split_workout(user, create_run, get_total_m):
    await create_run(user, moving_time_s=3600, distance_m=10_000)
    await create_run(user, WINDOW_START + timedelta(minutes=1))
    await create_run(user, WINDOW_START + timedelta(minutes=30))

    assert await get_total_m() == 10_000


async def test_longer_run_that_started_before_the_period_displaces_a_run(user, create_run, get_total_m):
    ended_at = WINDOW_START + timedelta(minutes=1)
    await create_run(user, WINDOW_START - timedelta(days=100), ended_at=ended_at, distance_m=9000)
    await create_run(user, distance_m=5000)

    assert await get_total_m() == 0


async def test_longer_run_that_starts_after_the_period_displaces_a_run(user, create_run, get_total_m):
    await create_run(user, ended_at=WINDOW_START + timedelta(days=41), distance_m=5000)
    await create_run(user, WINDOW_START + timedelta(days=40), distance_m=9000)

    assert await get_total_m() == 0


@pytest.mark.parametrize("state", [RunState.DISCARDED, RunState.RECORDING, RunState.PAUSED])
async def test_longer_run_that_is_not_finished_displaces_no_run(user, create_run, get_total_m, state):
    await create_run(user, distance_m=5000, state=RunState.SUBMITTED)
    await create_run(user, distance_m=5100, state=state)

    assert await get_total_m() == 5000


async def test_longer_run_of_another_user_displaces_no_run(user, create_user, create_run, get_total_m):
    await create_run(user, distance_m=4900)
    await create_run(user, distance_m=5000)
    await create_run(await create_user(), distance_m=9000)

    assert await get_total_m() == 5000
