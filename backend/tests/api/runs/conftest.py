"""One athlete, and the races that they are registered for."""

import pytest
from sqlalchemy import update

from app.models.race import Race, RaceMode
from app.models.registration import Registration
from tests.factories import WINDOW_START
from tests.run_client import RunClient


@pytest.fixture
async def athlete(create_user):
    return await create_user()


@pytest.fixture
async def race(athlete, create_race, create_registration):
    race = await create_race()
    await create_registration(race, athlete)
    return race


@pytest.fixture
async def virtual_race(athlete, create_race, create_registration):
    race = await create_race(mode=RaceMode.VIRTUAL, course=None)
    await create_registration(race, athlete)
    return race


@pytest.fixture
def start_run(client, athlete):
    async def start_run(race=None, started_at=WINDOW_START):
        run = RunClient(client, athlete, race, started_at)
        (await run.create_run()).raise_for_status()
        return run

    return start_run


@pytest.fixture
def record_run(start_run):
    """Start, upload and end a run."""

    async def record_run(distance_m, race=None, started_at=WINDOW_START, **point_fields):
        run = await start_run(race, started_at)
        await run.complete_run(distance_m, **point_fields)
        return run

    return record_run


@pytest.fixture
def get_result(client, athlete):
    """Return the status and race time of the athlete's registration."""

    async def get_result(race):
        registration = (await client.get(f"/races/{race.id}", headers=athlete.auth_headers)).json()["registration"]
        return registration["status"], registration["raceTimeS"]

    return get_result


@pytest.fixture
def list_runs(client, athlete):
    async def list_runs(**params):
        return (await client.get("/runs", params=params, headers=athlete.auth_headers)).json()

    return list_runs


@pytest.fixture
def execute_statement(context):
    async def execute_statement(statement):
        async with context.engine.begin() as connection:
            return await connection.execute(statement)

    return execute_statement


@pytest.fixture
def close_race(execute_statement, clock):
    return lambda race: execute_statement(update(Race).where(Race.id == race.id).values(closed_at=clock.now))


@pytest.fixture
def update_registration(execute_statement, athlete):
    return lambda **values: execute_statement(
        update(Registration).where(Registration.user_id == athlete.id).values(**values)
    )
