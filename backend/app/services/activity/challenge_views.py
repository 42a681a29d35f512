"""Reads challenges for one of their members."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import MissingResourceError
from app.models.challenge import Challenge, ChallengeEntry
from app.models.run import Run
from app.models.user import User
from app.schemas.challenge import ChallengeDetail, ChallengeSummary, CountedRun, LeaderboardRow
from app.services.activity.counted_runs import select_counted_runs
from app.timing.track_filter import METERS_PER_KM

MAX_LISTED_CHALLENGE_COUNT = 100
MAX_LEADER_COUNT = 50
MAX_LISTED_RUN_COUNT = 50
# Totals that read the same at two decimals of a kilometer share a position.
RANKING_RESOLUTION_M = 10


async def load_own_challenges(db: AsyncSession, user_id: UUID) -> list[ChallengeSummary]:
    """Return the joined challenges, latest end date first."""
    statement = _select_summaries(user_id).order_by(Challenge.end_date.desc(), Challenge.id)
    rows = await db.execute(statement.limit(MAX_LISTED_CHALLENGE_COUNT))
    return [ChallengeSummary.model_validate(row) for row in rows]


async def load_challenge_summary(db: AsyncSession, challenge_id: UUID, user_id: UUID) -> ChallengeSummary:
    """A user who is not a member gets the same error as for an unknown challenge_id."""
    row = (await db.execute(_select_summaries(user_id).where(Challenge.id == challenge_id))).one_or_none()
    if row is None:
        raise MissingResourceError("challenge_not_found", f"The caller has no challenge with id={challenge_id}")
    return ChallengeSummary.model_validate(row)


async def load_challenge_detail(db: AsyncSession, challenge_id: UUID, user_id: UUID) -> ChallengeDetail:
    challenge = await load_challenge_summary(db, challenge_id, user_id)
    runs = select_counted_runs(Run.user_id == user_id, literal(challenge.start_date), literal(challenge.end_date))
    statement = select(runs, func.count().over().label("run_count")).order_by(runs.c.started_at.desc())
    run_rows = (await db.execute(statement.limit(MAX_LISTED_RUN_COUNT))).all()
    return ChallengeDetail(
        **vars(challenge),
        leaderboard=await _load_leaderboard(db, challenge, user_id),
        runs=[CountedRun.model_validate(row) for row in run_rows],
        run_count=run_rows[0].run_count if run_rows else 0,
    )


def _select_summaries(user_id: UUID) -> Select[*tuple[Any, ...]]:
    runs = select_counted_runs(Run.user_id == user_id, Challenge.start_date, Challenge.end_date)
    distance_m = select(func.coalesce(func.sum(runs.c.distance_m), 0)).scalar_subquery()
    member_count = select(func.count()).where(ChallengeEntry.challenge_id == Challenge.id).scalar_subquery()
    joined_ids = select(ChallengeEntry.challenge_id).where(ChallengeEntry.user_id == user_id)
    return select(
        Challenge.__table__, member_count.label("member_count"), (distance_m / METERS_PER_KM).label("accumulated_km")
    ).where(Challenge.id.in_(joined_ids))


async def _load_leaderboard(db: AsyncSession, challenge: ChallengeSummary, user_id: UUID) -> list[LeaderboardRow]:
    runs = select_counted_runs(Run.user_id == User.id, literal(challenge.start_date), literal(challenge.end_date))
    total = select(func.coalesce(func.sum(runs.c.distance_m), 0)).scalar_subquery()
    members = (
        select(User.id, User.display_name, total.label("distance_m"))
        .join(ChallengeEntry)
        .where(ChallengeEntry.challenge_id == challenge.id)
        .cte("members")
        # Otherwise PostgreSQL sums a member's runs again for each use of distance_m.
        .prefix_with("MATERIALIZED")
    )
    score = func.floor(members.c.distance_m / RANKING_RESOLUTION_M)
    ranked = select(
        case((score > 0, func.rank().over(order_by=score.desc()))).label("position"),
        members.c.display_name.label("name"),
        (members.c.distance_m / METERS_PER_KM).label("accumulated_km"),
        (members.c.id == user_id).label("is_own"),
        func.row_number().over(order_by=[score.desc(), members.c.display_name, members.c.id]).label("row_number"),
    ).subquery("ranked")
    is_listed = or_(ranked.c.row_number <= MAX_LEADER_COUNT, ranked.c.is_own)
    rows = await db.execute(select(ranked).where(is_listed).order_by(ranked.c.row_number))
    return [LeaderboardRow.model_validate(row) for row in rows]
