import asyncio

import pytest

from tests.run_client import FINISH_PASSAGE_TIMES_S, build_pause, build_points, get_error, load_points

POINTS = build_points(400)


async def load_times_s(db, run):
    return [point.time_ms // 1000 for point in await load_points(db, run.id)]


async def test_repeated_batch_is_stored_once(start_run, db):
    run = await start_run()
    await run.upload_points(POINTS[:3])

    response = await run.upload_points(POINTS[:3])

    assert (response.json()["nextPointIndex"], await load_times_s(db, run)) == (3, [0, 1, 2])


async def test_overlapping_batch_adds_only_its_new_points(start_run, db):
    run = await start_run()
    await run.upload_points(POINTS[:3])

    await run.upload_points(POINTS[1:5], first_point_index=1)

    assert await load_times_s(db, run) == [0, 1, 2, 3, 4]


async def test_early_batch_returns_the_index_to_resume_from(start_run, db):
    run = await start_run()
    await run.upload_points(POINTS[:3])

    response = await run.upload_points(POINTS[4:8], first_point_index=4)

    assert (response.json()["nextPointIndex"], await load_times_s(db, run)) == (3, [0, 1, 2])


async def test_concurrent_copies_of_a_batch_are_stored_once(start_run, race, db):
    run = await start_run(race)

    responses = await asyncio.gather(*(run.upload_points(POINTS[:3]) for _ in range(32)))

    assert {response.json()["nextPointIndex"] for response in responses} == {3}
    assert await load_times_s(db, run) == [0, 1, 2]


async def test_stored_point_keeps_every_field(start_run, db):
    run = await start_run()

    await run.upload_points([POINTS[2] | {"lat": -33.8567844, "lon": 179.9999999, "accuracyM": 7.5, "mocked": True}])

    assert await load_points(db, run.id) == [(2000, -33.8567844, 179.9999999, 7.5, True)]


async def test_points_in_the_future_are_timed(start_run, race, clock):
    run = await start_run(race, started_at=clock.now)

    response = await run.upload_track(5000)

    assert response.json()["race"]["raceTimeS"] == 1243


async def test_response_reports_the_progress_of_a_race(start_run, race):
    run = await start_run(race)

    progress = (await run.upload_track(2400)).json()["race"]

    assert progress["passageTimesS"] == [0, 243, 493]
    assert progress["nextCheckpointOrder"] == 3
    assert progress["progressM"] == pytest.approx(2400, abs=30)


async def test_small_batches_give_the_same_passages(start_run, race):
    run = await start_run(race)
    points = build_points(5000)

    for index in range(0, len(points), 37):
        response = await run.upload_points(points[index : index + 37], index)

    assert response.json()["race"]["passageTimesS"] == FINISH_PASSAGE_TIMES_S


async def test_passage_times_count_from_the_start_passage(start_run, race):
    run = await start_run(race)

    response = await run.upload_track(1000, start_m=-400)

    assert response.json()["race"]["passageTimesS"] == [0, 250]


async def test_signal_gap_over_a_checkpoint_marks_it_missed(start_run, race):
    run = await start_run(race)

    response = await run.upload_points(build_points(900) + build_points(2000, start_m=1100, start_s=275))

    assert response.json()["race"]["passageTimesS"] == [0, None, 493]


async def test_pause_is_excluded_from_passage_times(start_run, race):
    run = await start_run(race)
    await run.upload_points(POINTS, pauses=[build_pause(100, None)])

    response = await run.upload_points(build_points(1000, start_m=400, start_s=220), 101, [build_pause(100, 220)])

    assert response.json()["race"]["passageTimesS"] == [0, 243]


async def test_empty_batch_reports_a_pause(start_run):
    run = await start_run()

    await run.upload_points([], pauses=[build_pause(5, None)])

    assert (await run.get_detail())["state"] == "paused"


async def test_delayed_batch_does_not_reopen_a_pause(start_run):
    run = await start_run()
    await run.upload_points([], pauses=[build_pause(5, 10)])

    await run.upload_points([], pauses=[build_pause(5, None)])

    assert (await run.get_detail())["state"] == "recording"


async def test_finish_with_points_missing_leaves_the_run_open(start_run, race, get_result):
    run = await start_run(race)
    await run.upload_points(POINTS[:100])

    status = (await run.finish_run(point_count=101, elapsed_s=100)).json()

    assert (status["isComplete"], status["nextPointIndex"]) == (False, 100)
    assert await get_result(race) == ("started", None)


async def test_repeated_finish_changes_nothing(record_run):
    run = await record_run(400)

    response = await run.finish_run(point_count=101, elapsed_s=999)

    assert (response.json()["isComplete"], (await run.get_detail())["movingTimeS"]) == (True, 100)


async def test_run_without_points_can_finish(start_run):
    run = await start_run()

    await run.finish_run(point_count=0, elapsed_s=60)

    detail = await run.get_detail()
    assert (detail["state"], detail["distanceM"], detail["avgPaceSPerKm"]) == ("finished", 0, None)


async def test_new_points_after_the_end_are_refused(record_run):
    run = await record_run(36)

    response = await run.upload_points(POINTS[10:20], first_point_index=10)

    assert get_error(response) == (422, "run_ended")


async def test_run_sent_twice_is_one_run(record_run, list_runs):
    run = await record_run(400)

    await run.create_run()
    await run.complete_run(400)

    assert [round(item["distanceM"]) for item in (await list_runs())["items"]] == [400]
