from datetime import timedelta

import pytest
from sqlalchemy import func, select, text

from app.models.run import TrackBatch
from app.services.runs.track_retention import delete_expired_tracks, end_abandoned_runs
from tests.factories import WINDOW_START
from tests.run_client import FINISH_PASSAGE_TIMES_S


@pytest.fixture
def run_job(context, clock):
    async def run_job(**delay):
        clock.advance_time(**delay)
        async with context.session_factory.begin() as db:
            await end_abandoned_runs(db, clock.now)
            await delete_expired_tracks(db, clock.now)

    return run_job


async def count_rows_with_coordinates(db):
    batch_count = await db.scalar(select(func.count()).select_from(TrackBatch))
    return batch_count + await db.scalar(text("SELECT count(*) FROM runs WHERE runs::text LIKE '%52.0%'"))


async def test_expired_track_is_unreadable_before_the_job_runs(record_run, list_runs, clock):
    run = await record_run(400)

    clock.advance_time(days=91)

    detail, (item,) = await run.get_detail(), (await list_runs())["items"]
    assert (detail["isTrackExpired"], detail["segments"], item["thumbnail"]) == (True, [], [])


@pytest.mark.parametrize(("elapsed_s", "expected_is_expired"), [(99, False), (100, True)])
async def test_track_expires_90_days_after_the_run_ended(record_run, clock, elapsed_s, expected_is_expired):
    run = await record_run(400)

    clock.now = WINDOW_START + timedelta(days=90, seconds=elapsed_s)

    assert (await run.get_detail())["isTrackExpired"] is expected_is_expired


async def test_result_and_splits_remain_after_91_days(record_run, race, run_job):
    run = await record_run(5200, race)

    await run_job(days=91)

    detail = await run.get_detail()
    assert (len(detail["kmSplits"]), detail["race"]["passageTimesS"]) == (6, FINISH_PASSAGE_TIMES_S)


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(89, 2), (90, 0)])
async def test_job_deletes_coordinates_after_90_days(record_run, race, run_job, db, day_count, expected_row_count):
    await record_run(400, race)

    await run_job(days=day_count)

    assert await count_rows_with_coordinates(db) == expected_row_count


async def test_job_deletes_the_timing_state_of_an_abandoned_run(start_run, race, run_job, db):
    run = await start_run(race)
    await run.upload_track(400)

    await run_job(days=91)

    assert await count_rows_with_coordinates(db) == 0


async def test_points_for_an_expired_track_are_not_stored(start_run, run_job, db):
    run = await start_run()
    await run_job(days=91)

    await run.complete_run(400)

    assert await count_rows_with_coordinates(db) == 0


async def test_wrong_phone_clock_does_not_extend_retention(record_run):
    run = await record_run(400, started_at=WINDOW_START + timedelta(days=3650))

    assert (await run.get_detail())["trackExpiresAt"] == "2027-01-09T08:30:00Z"


@pytest.mark.parametrize(("hour_count", "expected_end"), [(11, None), (12, "2026-10-10T08:01:40Z")])
async def test_run_ends_at_its_last_point_after_12_hours(start_run, run_job, hour_count, expected_end):
    run = await start_run()
    await run.upload_track(400)

    await run_job(hours=hour_count)

    assert (await run.get_detail())["endedAt"] == expected_end


async def test_later_points_complete_an_abandoned_run(start_run, race, run_job, get_result):
    run = await start_run(race)
    await run.upload_track(2400)
    await run_job(hours=13)

    await run.complete_run(5000)

    assert (await run.get_detail())["movingTimeS"] == 1250
    assert await get_result(race) == ("finished", 1243)


async def test_abandoned_race_run_becomes_a_dnf_in_the_cached_ranking(client, start_run, race, context, clock):
    await start_run(race)
    path = f"/public/{race.public_slug}/athletes/1"
    await client.get(path)

    # Advancing the clock would evict the ranking.
    async with context.session_factory.begin() as db:
        await end_abandoned_runs(db, clock.now + timedelta(hours=12))

    assert (await client.get(path)).json()["row"]["section"] == "dnf"


async def test_run_longer_than_12_hours_stays_open_while_points_arrive(start_run, run_job):
    run = await start_run(started_at=WINDOW_START - timedelta(hours=20))
    await run.upload_track(400)

    await run_job(hours=1)

    assert (await run.get_detail())["endedAt"] is None
