"""Reads the positions of finished runs in one query, where a ranking snapshot for each race would cost too much."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.registration import Registration
from app.models.run import Run
from app.services.results.derivation import RANKED_FINISH_TIME_S


class Standing(NamedTuple):
    position: int
    athlete_count: int


async def load_finish_standings(db: AsyncSession, run_ids: Collection[UUID]) -> dict[UUID, Standing]:
    """Return the overall standing of each run whose registration has a finish that is not under review."""
    if not run_ids:
        return {}
    race_ids = (await db.scalars(select(Registration.race_id).where(Registration.run_id.in_(run_ids)))).all()
    time_order = RANKED_FINISH_TIME_S.nulls_last()
    standings = (
        select(
            Registration.run_id,
            RANKED_FINISH_TIME_S.label("time_s"),
            func.rank().over(partition_by=Registration.race_id, order_by=time_order).label("position"),
            func.count().over(partition_by=Registration.race_id).label("athlete_count"),
        )
        .outerjoin(Run, Run.id == Registration.run_id)
        .where(Registration.race_id.in_(race_ids))
        .subquery()
    )
    rows = await db.execute(select(standings).where(standings.c.run_id.in_(run_ids), standings.c.time_s.is_not(None)))
    return {row.run_id: Standing(row.position, row.athlete_count) for row in rows}
