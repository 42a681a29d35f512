import pytest
from sqlalchemy import delete

from app.models.user import AuthSession
from tests.run_client import build_points, get_error

REQUESTS = {
    "create": lambda run: run.create_run(kind="free"),
    "upload": lambda run: run.upload_points(build_points(8)),
    "finish": lambda run: run.finish_run(point_count=0, elapsed_s=1),
    "submit": lambda run: run.submit_run(run.race),
    "get": lambda run: run.send_request("GET", f"/runs/{run.id}"),
}
parametrize_requests = pytest.mark.parametrize("send_request", REQUESTS.values(), ids=REQUESTS.keys())


@parametrize_requests
async def test_run_of_another_user_is_not_found(start_run, race, create_user, send_request):
    run = await start_run(race)

    run.user = await create_user()

    assert get_error(await send_request(run)) == (404, "run_not_found")


async def test_run_of_another_user_cannot_be_discarded(record_run, create_user, list_runs):
    run = await record_run(400)
    run.user = await create_user()

    await run.discard_run()

    assert len((await list_runs())["items"]) == 1


@parametrize_requests
async def test_revoked_session_is_refused(start_run, race, execute_statement, send_request):
    run = await start_run(race)

    await execute_statement(delete(AuthSession))

    assert get_error(await send_request(run)) == (401, "unauthenticated")


async def test_expired_session_cannot_upload(start_run, clock):
    run = await start_run()

    clock.advance_time(days=400)

    assert get_error(await run.upload_points(build_points(8))) == (401, "unauthenticated")
