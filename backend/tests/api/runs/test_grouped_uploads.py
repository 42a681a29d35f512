"""Concurrent uploads share their statements, which must not mix up their results."""

import asyncio

import pytest
from sqlalchemy import Integer, bindparam, select

from app.db.driver_statement import CALL_INDEX, DriverStatement
from app.db.statement_pipeline import StatementPipeline
from app.models.run import Run
from tests.run_client import RunClient, build_points

NUMBER = bindparam("number", type_=Integer)
SELECT_IF_POSITIVE = DriverStatement(select(CALL_INDEX, NUMBER.label("number")).where(NUMBER > 0))


@pytest.fixture
def pipeline(context):
    return StatementPipeline(context.engine, SELECT_IF_POSITIVE)


async def test_each_call_of_a_group_gets_its_own_row(pipeline):
    rows = await asyncio.gather(*(pipeline.fetch_row({"number": number}) for number in (7, -1, 9)))

    assert rows == [{"number": 7}, None, {"number": 9}]


async def test_cancelled_call_does_not_cancel_its_group(pipeline):
    first, second = (asyncio.create_task(pipeline.fetch_row({"number": number})) for number in (7, 9))

    asyncio.get_running_loop().call_soon(first.cancel)

    assert await second == {"number": 9}


async def test_concurrent_uploads_each_get_their_own_cursor(start_run):
    runs = {distance_m: await start_run() for distance_m in (36, 76, 116)}

    responses = await asyncio.gather(*(run.upload_points(build_points(distance_m)) for distance_m, run in runs.items()))

    assert [response.json()["nextPointIndex"] for response in responses] == [10, 20, 30]


async def test_another_user_is_refused_while_the_owner_uploads(client, start_run, create_user):
    run = await start_run()
    foreign_run = RunClient(client, await create_user())
    foreign_run.id = run.id

    responses = await asyncio.gather(foreign_run.upload_points(build_points(76)), run.upload_points(build_points(36)))

    assert [response.status_code for response in responses] == [404, 200]


async def test_locked_run_does_not_delay_another_run(start_run, db):
    locked_run, other_run = await start_run(), await start_run()
    await db.execute(select(Run.id).where(Run.id == locked_run.id).with_for_update())
    locked_upload = asyncio.create_task(locked_run.upload_points(build_points(36)))

    other_response = await asyncio.wait_for(other_run.upload_points(build_points(76)), timeout=30)
    await db.rollback()

    assert (other_response.json()["nextPointIndex"], (await locked_upload).json()["nextPointIndex"]) == (20, 10)


@pytest.mark.parametrize(("end_m", "expected_event_count"), [(900, 0), (1000, 1)])
async def test_only_a_batch_with_a_passage_sends_a_ranking_event(
    start_run, race, list_notified_race_ids, end_m, expected_event_count
):
    run = await start_run(race)
    await run.upload_track(36)
    earlier_event_count = len(await list_notified_race_ids())

    await run.upload_points(build_points(end_m)[10:], first_point_index=10)

    assert len(await list_notified_race_ids()) - earlier_event_count == expected_event_count
