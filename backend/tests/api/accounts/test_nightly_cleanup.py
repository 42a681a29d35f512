import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, text

from app.tasks import scheduler
from app.tasks.nightly_cleanup import CLEANUP_LOCK_KEY, run_nightly_cleanup
from tests.run_client import RunClient

# The run's longitude is 5.0001234, 8 m beside the course. These digits also match its integer encoding.
LONGITUDE_DIGITS = "0001234"


@pytest.fixture
async def race_run(client, user, create_race, create_registration):
    race = await create_race()
    await create_registration(race, user)
    run = RunClient(client, user, race)
    await run.create_run()
    return run


async def test_no_table_holds_a_coordinate_of_a_run_after_expiry(context, clock, race_run, find_tables):
    await race_run.complete_run(5000, lon=5.0001234)
    clock.advance_time(days=91)

    await run_nightly_cleanup(context)

    assert await find_tables(LONGITUDE_DIGITS) == set()
    assert await find_tables("5.0001") == set()


async def test_abandoned_run_loses_its_coordinates_in_one_cleanup(context, clock, race_run, find_tables):
    await race_run.upload_track(400, lon=5.0001234)
    clock.advance_time(days=91)

    await run_nightly_cleanup(context)

    assert await find_tables(LONGITUDE_DIGITS) == set()


async def test_failure_in_an_earlier_step_keeps_no_expired_track(context, clock, race_run, find_tables, monkeypatch):
    async def divide_by_zero(db, now):
        await db.execute(text("SELECT 1 / 0"))

    monkeypatch.setattr("app.tasks.nightly_cleanup.end_abandoned_runs", divide_by_zero)
    await race_run.complete_run(400, lon=5.0001234)
    clock.advance_time(days=91)

    await run_nightly_cleanup(context)

    assert await find_tables(LONGITUDE_DIGITS) == set()


async def test_cleanup_is_skipped_while_another_worker_holds_the_lock(context, clock, db, race_run, find_tables):
    await race_run.complete_run(400, lon=5.0001234)
    clock.advance_time(days=91)
    await db.execute(select(func.pg_advisory_xact_lock(CLEANUP_LOCK_KEY)))

    await run_nightly_cleanup(context)

    assert "track_batches" in await find_tables(LONGITUDE_DIGITS)


@pytest.mark.parametrize(
    ("day_count", "expected_tables"),
    [(0, {"users", "auth_sessions", "email_verifications", "sign_in_nonces", "attempt_counters"}), (180, {"users"})],
)
async def test_sign_in_rows_are_deleted_once_expired(
    context, clock, auth, user, find_tables, day_count, expected_tables
):
    await auth.request_code()
    await auth.create_nonce()
    clock.advance_time(days=day_count)

    await run_nightly_cleanup(context)

    assert await find_tables() == expected_tables


async def test_scheduler_runs_the_cleanup_after_startup(context, monkeypatch):
    received_context = asyncio.get_running_loop().create_future()

    async def record_call(context):
        received_context.set_result(context)

    monkeypatch.setattr(scheduler, "run_nightly_cleanup", record_call)
    monkeypatch.setattr(scheduler, "STARTUP_DELAY", timedelta(0))

    async with scheduler.run_scheduler(context):
        assert await asyncio.wait_for(received_context, timeout=30) is context
