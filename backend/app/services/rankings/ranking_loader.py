"""Reads the athletes of a race from the database."""

from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from app.models.race import Race
from app.models.registration import Registration, RegistrationStatus
from app.models.run import Run
from app.schemas.ranking import ResultSource
from app.services.rankings.ranking import Athlete, Ranking, rank_athletes
from app.services.results.derivation import Result, derive_result, select_result_rows

# Other requests run between partitions, so loading a large race does not stall uploads.
PARTITION_ROW_COUNT = 250


async def load_ranking(db: AsyncSession, race: Race, now: datetime) -> Ranking:
    """Return the ranking as `db` sees it, without the cache. `race` must come from select_races."""
    return rank_athletes(await load_athletes(db, race, now))


async def load_athletes(
    db: AsyncSession, race: Race, now: datetime, registration_ids: Collection[UUID] | None = None
) -> list[Athlete]:
    """Return every athlete of `race`, or only those of registration_ids."""
    statement = select_result_rows().add_columns(Registration.sex, Run.source).where(Registration.race_id == race.id)
    if registration_ids is not None:
        # An array parameter keeps one prepared statement for any number of ids.
        id_array = literal(list(registration_ids), ARRAY(Registration.id.type))
        statement = statement.where(Registration.id == any_(id_array))
    is_race_closed = race.is_closed(now)
    checkpoint_count = len(race.checkpoints)
    rows = await db.stream(statement.execution_options(yield_per=PARTITION_ROW_COUNT))
    athletes: list[Athlete] = []
    async for partition in rows.partitions():
        athletes += [_build_athlete(row, is_race_closed, checkpoint_count) for row in partition]
    return athletes


def _build_athlete(row: Row[*tuple[Any, ...]], is_race_closed: bool, checkpoint_count: int) -> Athlete:
    result = derive_result(row, is_race_closed)
    run_source = None if row.source is None else ResultSource(row.source)
    return Athlete(
        registration_id=row.id,
        bib=row.bib,
        name=row.name,
        sex=row.sex,
        category_id=row.category_id,
        result=result,
        passage_times_s=_derive_passage_times_s(result, row.passage_times_s or [], checkpoint_count),
        source=ResultSource.MANUAL if result.is_manual else run_source,
    )


def _derive_passage_times_s(result: Result, gps_times_s: list[int | None], checkpoint_count: int) -> list[int | None]:
    """A dq shows no time. A manual time is the finish passage, after the GPS passages that are earlier."""
    if result.status is RegistrationStatus.DQ:
        return []
    if not result.is_manual or result.race_time_s is None:
        return gps_times_s[:checkpoint_count]
    finish_order = checkpoint_count - 1
    times_s: list[int | None] = [None] * finish_order
    for order, time_s in enumerate(gps_times_s[:finish_order]):
        if time_s is not None and time_s < result.race_time_s:
            times_s[order] = time_s
    return [*times_s, result.race_time_s]
