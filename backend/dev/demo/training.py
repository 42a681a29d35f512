"""The demo runner's training history and challenges."""

from datetime import date, datetime, timedelta
from random import Random

from app.models.challenge import Challenge, ChallengeEntry
from app.services.join_codes import generate_join_code
from dev.demo.api import DemoApi
from dev.demo.runs import plan_run, upload_due_points
from dev.demo.users import DemoUsers
from dev.synthetic_tracks import build_street_loop

# Longer than the track retention, so that the oldest runs show "Track expired".
HISTORY_DAY_COUNT = 95
TRAINING_WEEKDAYS = (0, 2, 5)
REST_PERIOD_DAYS_AGO = range(46, 59)


async def seed_training_runs(api: DemoApi, users: DemoUsers, midnight: datetime) -> None:
    """Three runs a week that get longer and faster, with a rest period that empties one week."""
    random = Random(0)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        started_at = midnight + timedelta(days=-days_ago, hours=17, minutes=random.randint(0, 90))
        if started_at.weekday() not in TRAINING_WEEKDAYS or days_ago in REST_PERIOD_DAYS_AGO:
            continue
        path = build_street_loop(random.uniform(7000, 10_000) - 35 * days_ago, seed=days_ago)
        pace_factor = random.uniform(1.04, 1.1) + days_ago / 800
        await upload_due_points(api, plan_run(users.runner, path, started_at, pace_factor=pace_factor))


def build_challenge(name: str, target_km: float, start_date: date, day_count: int) -> Challenge:
    end_date = start_date + timedelta(days=day_count - 1)
    return Challenge(
        name=name, target_km=target_km, start_date=start_date, end_date=end_date, join_code=generate_join_code()
    )


async def seed_challenges(api: DemoApi, users: DemoUsers, today: date) -> None:
    challenges = [
        build_challenge("Thirty-Day Hundred", 100, today - timedelta(days=11), 30),
        build_challenge("Club 400", 400, today - timedelta(days=35), 84),
        build_challenge("Fresh Start 40", 40, today + timedelta(days=10), 14),
        build_challenge("First Fifty", 50, today - timedelta(days=90), 28),
    ]
    members = [users.runner, users.organizer, *users.athletes[:12]]
    async with api.context.session_factory.begin() as db:
        for challenge in challenges:
            challenge.owner_id = users.organizer.id
            db.add(challenge)
            await db.flush()
            db.add_all(ChallengeEntry(challenge_id=challenge.id, user_id=member.id) for member in members)
