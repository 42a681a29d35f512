import asyncio
from unittest.mock import AsyncMock, Mock

import pytest

from app.services.courses import course_cache
from tests.run_client import RunClient


async def test_position_includes_the_passage_in_this_batch(start_run, race, create_registration):
    await create_registration(race, passage_times_s=[0, 200])
    run = await start_run(race)

    before = (await run.upload_track(1900)).json()["race"]
    after = (await run.upload_track(2000)).json()["race"]

    assert (before["position"], after["position"], after["athleteCount"]) == (2, 1, 2)


async def test_history_has_the_race_name_and_current_position(record_run, race, create_registration, client, list_runs):
    faster_run = RunClient(client, (await create_registration(race)).user, race)
    await record_run(5000, race)
    await faster_run.create_run()
    await faster_run.complete_run(5000, speed_mps=5)

    result = (await list_runs())["items"][0]["race"]

    assert (result["name"], result["position"], result["athleteCount"]) == ("Canal 5K", 2, 2)


async def test_upload_succeeds_when_the_ranking_fails(start_run, race, context, monkeypatch):
    run = await start_run(race)
    monkeypatch.setattr(context.ranking_cache, "get_encoder", AsyncMock(side_effect=OSError))

    status = (await run.upload_track(36)).json()

    assert (status["nextPointIndex"], status["race"]["position"]) == (10, None)


async def test_more_athletes_than_pool_connections_all_get_a_position(client, create_race, create_registration):
    race = await create_race()
    runs = [RunClient(client, (await create_registration(race)).user, race) for _ in range(15)]

    responses = await asyncio.gather(*(run.create_run() for run in runs))

    assert {response.json()["race"]["position"] for response in responses} == {1}


@pytest.mark.parametrize(("distance_m", "expected_event_count"), [(800, 0), (1000, 1)])
async def test_only_a_passage_notifies_workers(
    start_run, race, list_notified_race_ids, distance_m, expected_event_count
):
    run = await start_run(race)
    await run.upload_track(400)
    previous_count = len(await list_notified_race_ids())

    await run.upload_track(distance_m)

    assert len(await list_notified_race_ids()) - previous_count == expected_event_count


async def test_discard_notifies_workers(record_run, race, list_notified_race_ids):
    run = await record_run(400, race)
    previous_count = len(await list_notified_race_ids())

    await run.discard_run()

    assert len(await list_notified_race_ids()) - previous_count == 1


async def test_dnf_notifies_workers(start_run, race, list_notified_race_ids):
    run = await start_run(race)
    previous_count = len(await list_notified_race_ids())

    await run.finish_run(point_count=0, elapsed_s=60)

    assert len(await list_notified_race_ids()) - previous_count == 1


async def test_concurrent_first_batches_prepare_the_course_once(client, race, create_registration, monkeypatch):
    prepare_course = Mock(wraps=course_cache.prepare_live_course)
    monkeypatch.setattr(course_cache, "prepare_live_course", prepare_course)
    runs = [RunClient(client, (await create_registration(race)).user, race) for _ in range(5)]
    await asyncio.gather(*(run.create_run() for run in runs))

    await asyncio.gather(*(run.upload_track(36) for run in runs))

    assert prepare_course.call_count == 1
