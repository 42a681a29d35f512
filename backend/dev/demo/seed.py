import asyncio
from datetime import datetime
from threading import Thread

from sqlalchemy import select
from tzlocal import get_localzone

from app.models.user import User
from app.schemas.race import RaceDetail
from dev.demo.api import open_demo_api
from dev.demo.live_race import load_or_create_live_race, plan_live_runs, simulate_athletes
from dev.demo.races import seed_closed_race, seed_upcoming_races, seed_virtual_race
from dev.demo.training import seed_challenges, seed_training_runs
from dev.demo.users import DemoUsers, sign_in_users


async def seed_demo_data(database_url: str) -> tuple[RaceDetail, DemoUsers]:
    """Fill a database that has no users, and make sure that any database has a race in progress."""
    now = datetime.now(get_localzone())
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    async with open_demo_api(database_url) as api:
        async with api.context.session_factory() as db:
            is_empty = await db.scalar(select(User.id).limit(1)) is None
        users = await sign_in_users(api)
        if is_empty:
            print("Creating demo data...", flush=True)
            await seed_training_runs(api, users, midnight)
            await seed_challenges(api, users, now.date())
            await seed_upcoming_races(api, users, midnight)
            await seed_closed_race(api, users, midnight)
            await seed_virtual_race(api, users, midnight)
        return await load_or_create_live_race(api, users, now), users


def start_demo(database_url: str) -> RaceDetail:
    """Seed the database, start the simulated athletes in the background, and return their race."""
    race, users = asyncio.run(seed_demo_data(database_url))
    simulation = simulate_athletes(database_url, plan_live_runs(race, users))
    Thread(target=asyncio.run, args=[simulation], daemon=True).start()
    return race
