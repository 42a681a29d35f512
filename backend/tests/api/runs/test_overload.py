from contextlib import AsyncExitStack
from dataclasses import replace
from unittest.mock import patch

import pytest
from sqlalchemy import text

from app.core import work_queue
from app.db.driver_statement import DriverStatement
from app.db.statement_pipeline import StatementPipeline
from app.services.runs import point_upload
from tests.run_client import RunClient, build_points, get_error


@pytest.fixture
async def fill_queue(monkeypatch):
    """Take every slot of a queue, and make requests time out in it at once."""
    async with AsyncExitStack() as stack:

        async def fill_queue(queue):
            for _ in range(queue.concurrency):
                await stack.enter_async_context(queue.hold_slot())
            monkeypatch.setattr(work_queue, "QUEUE_TIMEOUT_S", 0)

        yield fill_queue


async def test_backlog_gets_503_with_retry_after_when_its_queue_is_full(context, start_run, fill_queue):
    run = await start_run()
    await fill_queue(context.backlog_queue)

    response = await run.upload_points(build_points(3000))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "10")


async def test_live_batch_does_not_wait_behind_backlogs(context, start_run, fill_queue):
    run = await start_run()
    await fill_queue(context.backlog_queue)

    response = await run.upload_points(build_points(36))

    assert response.json()["nextPointIndex"] == 10


async def test_live_batch_gets_503_with_retry_after_when_its_queue_is_full(context, start_run, fill_queue):
    run = await start_run()
    await fill_queue(context.live_queue)

    response = await run.upload_points(build_points(36))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "10")


async def test_new_run_gets_503_when_the_live_queue_is_full(context, client, athlete, fill_queue):
    await fill_queue(context.live_queue)

    response = await RunClient(client, athlete).create_run()

    assert get_error(response) == (503, "unavailable")


async def test_ordinary_batch_needs_no_transaction_slot(context, start_run, race, fill_queue):
    run = await start_run(race)
    await run.upload_track(960)
    await fill_queue(context.transaction_queue)

    response = await run.upload_points(build_points(1000)[241:], first_point_index=241)

    assert response.json()["race"]["passageTimesS"] == [0, 243]


async def test_refused_backlog_releases_its_slot(start_run):
    run = await start_run()
    await run.upload_points(build_points(3000, lat=91))

    response = await run.upload_points(build_points(3000))

    assert response.json()["nextPointIndex"] == 751


async def test_backlog_without_a_token_is_not_queued(context, client, start_run, fill_queue):
    run = await start_run()
    await fill_queue(context.backlog_queue)

    response = await client.post(f"/runs/{run.id}/points", json={"points": build_points(3000)})

    assert get_error(response) == (401, "unauthenticated")


async def test_finish_gets_503_when_the_track_queue_is_full(context, start_run, fill_queue):
    run = await start_run()
    await fill_queue(context.track_queue)

    response = await run.finish_run(point_count=0, elapsed_s=60)

    assert get_error(response) == (503, "unavailable")


async def test_import_is_not_parsed_when_the_track_queue_is_full(context, client, athlete, fill_queue):
    await fill_queue(context.track_queue)

    response = await client.post("/runs/import", json={}, headers=athlete.auth_headers)

    assert get_error(response) == (503, "unavailable")


async def test_imports_are_limited_per_user(client, athlete):
    responses = [await client.post("/runs/import", json={}, headers=athlete.auth_headers) for _ in range(31)]

    assert [get_error(response) for response in responses[-2:]] == [(422, "invalid_request"), (429, "rate_limited")]


async def test_connection_cut_during_an_upload_gets_503(app, context, start_run):
    run = await start_run()
    termination = DriverStatement(text("SELECT pg_terminate_backend(pg_backend_pid())"))
    app.state.context = replace(context, batch_write_pipeline=StatementPipeline(context.engine, termination))

    response = await run.upload_points(build_points(36))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_upload_gets_503_when_the_database_does_not_answer(start_run, db, monkeypatch):
    run = await start_run()
    await db.execute(text("LOCK TABLE runs"))
    monkeypatch.setattr("app.db.driver_statement.STATEMENT_TIMEOUT_S", 0.01)

    response = await run.upload_points(build_points(36))

    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


async def test_finish_is_not_stored_when_the_connection_is_cut_before_its_commit(start_run, race):
    run = await start_run(race)
    points = build_points(5000)
    await run.upload_points(points[:1000])
    with patch.object(point_upload, "claim_registration", side_effect=ConnectionResetError):
        await run.upload_points(points[1000:], first_point_index=1000)

    response = await run.upload_points([], first_point_index=1000)

    assert response.json()["nextPointIndex"] == 1000
