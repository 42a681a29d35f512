from datetime import timedelta

from tests.factories import WINDOW_START
from tests.run_client import build_pause, build_points


def list_splits(splits):
    return [(round(split["distanceM"]), split["durationS"]) for split in splits]


async def test_detail_has_distance_time_and_pace(record_run):
    detail = await (await record_run(2400)).get_detail()

    assert (round(detail["distanceM"]), detail["movingTimeS"], round(detail["avgPaceSPerKm"])) == (2400, 600, 250)


async def test_detail_has_splits_in_both_units(record_run):
    detail = await (await record_run(2400, speed_mps=3)).get_detail()

    assert list_splits(detail["kmSplits"]) == [(1000, 333), (1000, 333), (400, 134)]
    assert list_splits(detail["mileSplits"]) == [(1609, 536), (791, 264)]


async def test_movement_in_a_pause_adds_no_distance_and_divides_the_route(start_run):
    run = await start_run()
    pauses = [build_pause(125, 200)]
    await run.upload_points(build_points(1300), pauses=pauses)

    await run.finish_run(point_count=326, elapsed_s=325, pauses=pauses)

    detail = await run.get_detail()
    assert (round(detail["distanceM"]), detail["movingTimeS"], len(detail["segments"])) == (1000, 250, 2)


async def test_route_is_simplified_and_keeps_its_ends(record_run):
    run = await record_run(1000)

    (segment,) = (await run.get_detail())["segments"]

    assert len(segment) < 10
    assert (segment[0], segment[-1]) == ({"lat": 52, "lon": 5}, {"lat": 52.00899, "lon": 5})


async def test_detail_names_the_race_bib_and_checkpoints(record_run, race):
    result = (await (await record_run(400, race)).get_detail())["race"]

    assert (result["name"], result["bib"], len(result["checkpoints"])) == ("Canal 5K", 1, 6)


async def test_thumbnail_of_a_fragmented_track_stays_small(start_run, list_runs):
    run = await start_run()
    pauses = [build_pause(start_s, start_s + 1) for start_s in range(4, 1000, 5)]
    await run.upload_points(build_points(3996), pauses=pauses)
    await run.finish_run(point_count=1000, elapsed_s=1000, pauses=pauses)

    (item,) = (await list_runs())["items"]

    assert len(item["thumbnail"]) == 12


async def test_history_is_newest_first(athlete, create_run, list_runs):
    for day_count in (2, 0, 1):
        await create_run(athlete, started_at=WINDOW_START - timedelta(days=day_count))

    items = (await list_runs())["items"]

    assert [item["startedAt"][:10] for item in items] == ["2026-10-10", "2026-10-09", "2026-10-08"]


async def test_pages_list_runs_with_equal_starts_once_each(athlete, create_run, list_runs):
    run_ids = [str((await create_run(athlete)).id) for _ in range(4)]

    first_page = await list_runs(limit=2)
    second_page = await list_runs(limit=2, cursor=first_page["nextCursor"])

    assert sorted(item["id"] for item in first_page["items"] + second_page["items"]) == sorted(run_ids)
    assert second_page["nextCursor"] is None


async def test_history_omits_a_run_in_progress(start_run, list_runs):
    await start_run()

    assert (await list_runs())["items"] == []


async def test_history_omits_other_users_runs(create_user, create_run, list_runs):
    await create_run(await create_user())

    assert (await list_runs())["items"] == []
