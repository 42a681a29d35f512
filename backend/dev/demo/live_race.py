"""The demo race in progress, whose simulated athletes upload in real time."""

import asyncio
from datetime import datetime, timedelta

from httpx import HTTPStatusError
from sqlalchemy import select

from app.models.race import Race
from app.schemas.race import RaceDetail
from dev.demo.api import DemoApi, open_demo_api
from dev.demo.races import RacePlan, create_race
from dev.demo.runs import PlannedRun, plan_run, upload_due_points
from dev.demo.users import DemoUsers
from dev.synthetic_tracks import build_street_loop

RACE_NAME = "Waterfront 5K"
RACE_PATH = build_street_loop(5005, seed=3)
# The window opens hours before the race is created, which leaves the preview's clock room to start in the past.
WINDOW_RADIUS = timedelta(hours=4)
MASS_START_OFFSET = WINDOW_RADIUS - timedelta(minutes=20)
LATE_STARTER_COUNT = 8
LATE_START_INTERVAL = timedelta(minutes=15)
UPLOAD_INTERVAL_S = 10


async def load_or_create_live_race(api: DemoApi, users: DemoUsers, now: datetime) -> RaceDetail:
    async with api.context.session_factory() as db:
        race_id = await db.scalar(
            select(Race.id).where(
                Race.organizer_id == users.organizer.id,
                Race.name == RACE_NAME,
                Race.window_end > now,
                Race.closed_at.is_(None),
            )
        )
    if race_id is not None:
        return RaceDetail.model_validate(await api.send_request(users.organizer, "GET", f"/races/{race_id}"))
    plan = RacePlan(RACE_NAME, RACE_PATH, now - WINDOW_RADIUS, 2 * WINDOW_RADIUS)
    return await create_race(api, users.organizer, plan, [*users.athletes, users.runner])


def plan_live_runs(race: RaceDetail, users: DemoUsers) -> list[PlannedRun]:
    """Most athletes start together. The rest follow one by one, so the ranking changes for two hours."""
    mass_start = race.window_start + MASS_START_OFFSET
    return [
        plan_run(athlete, RACE_PATH, mass_start + LATE_START_INTERVAL * max(0, LATE_STARTER_COUNT - index), race.id)
        for index, athlete in enumerate(users.athletes)
    ]


async def advance_run(api: DemoApi, run: PlannedRun) -> bool:
    """Return whether the run needs more uploads."""
    try:
        return not await upload_due_points(api, run)
    except HTTPStatusError as error:
        # A refusal is final: the demo organizer removed the athlete or edited the race.
        return error.response.is_server_error


async def simulate_athletes(database_url: str, runs: list[PlannedRun]) -> None:
    async with open_demo_api(database_url) as api:
        while runs:
            runs = [run for run in runs if await advance_run(api, run)]
            await asyncio.sleep(UPLOAD_INTERVAL_S)
