from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.run import Run
from app.schemas.progress import Progress, WeekTotals
from app.services.activity.counted_runs import select_counted_runs

WEEK_COUNT = 12
WEEK = timedelta(weeks=1)


async def load_progress(db: AsyncSession, user_id: UUID, today: date) -> Progress:
    """Return the totals of WEEK_COUNT weeks from Monday to Sunday, ending with the week that holds `today`."""
    next_monday = today - timedelta(days=today.weekday()) + WEEK
    first_monday = next_monday - WEEK_COUNT * WEEK
    last_sunday = next_monday - timedelta(days=1)
    weeks = [
        WeekTotals(start_date=first_monday + index * WEEK, distance_m=0, moving_time_s=0, run_count=0)
        for index in range(WEEK_COUNT)
    ]
    runs = select_counted_runs(Run.user_id == user_id, literal(first_monday), literal(last_sunday))
    for run in await db.execute(select(runs.c.local_date, runs.c.distance_m, runs.c.moving_time_s)):
        week = weeks[(run.local_date - first_monday) // WEEK]
        week.distance_m += run.distance_m
        week.moving_time_s += run.moving_time_s
        week.run_count += 1
    return Progress(weeks=weeks)
