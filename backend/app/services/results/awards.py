"""The top three of each sex and of each category."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.models.race import Race, RaceStatus
from app.models.user import Sex
from app.schemas.awards import Awards, AwardSettings, AwardWinner, CategoryAward, OverallAward
from app.schemas.ranking import RankingSection
from app.services.accounts.sessions import load_session_user_id
from app.services.races.race_access import load_organized_race, load_visible_race
from app.services.rankings.ranking import Athlete, Ranking
from app.services.rankings.ranking_access import load_public_ranking
from app.services.rankings.ranking_events import notify_ranking_changed
from app.services.rankings.ranking_loader import load_ranking

LAST_AWARDED_POSITION = 3

GroupKey = TypeVar("GroupKey")


async def load_visible_awards(context: AppContext, session_id: UUID, race_id: UUID) -> Awards:
    """The organizer bypasses the ranking cache, so that a correction shows at once in a race of any size."""
    now = context.get_time()
    async with context.session_factory() as db:
        user_id = await load_session_user_id(db, session_id, now)
        race = await load_visible_race(db, race_id, user_id)
        if race.organizer_id == user_id:
            return build_awards(race, race.get_status(now), await load_ranking(db, race, now))
    return await load_public_awards(context, race.public_slug)


async def load_public_awards(context: AppContext, slug: str) -> Awards:
    snapshot = (await load_public_ranking(context.ranking_cache, slug)).snapshot
    return build_awards(snapshot.race, snapshot.status, snapshot.ranking)


async def save_award_settings(db: AsyncSession, race_id: UUID, user_id: UUID, settings: AwardSettings) -> None:
    race = await load_organized_race(db, race_id, user_id, lock=True)
    race.has_one_prize_per_athlete = settings.has_one_prize_per_athlete
    await notify_ranking_changed(db, race_id)


def build_awards(race: Race, status: RaceStatus, ranking: Ranking) -> Awards:
    candidates = [athlete for athlete in ranking.athletes if athlete.section is RankingSection.FINISHED]
    winners_by_sex = _select_group_winners(candidates, lambda athlete: athlete.sex)
    if race.has_one_prize_per_athlete:
        awarded_bibs = {winner.bib for winners in winners_by_sex.values() for winner in winners}
        candidates = [athlete for athlete in candidates if athlete.bib not in awarded_bibs]
    winners_by_category = _select_group_winners(candidates, lambda athlete: athlete.category_id)

    return Awards(
        has_one_prize_per_athlete=race.has_one_prize_per_athlete,
        is_final=status is RaceStatus.CLOSED,
        on_course_count=ranking.section_counts[RankingSection.ON_COURSE],
        under_review_count=ranking.section_counts[RankingSection.UNDER_REVIEW],
        overall=[OverallAward(sex=sex, winners=winners_by_sex[sex]) for sex in Sex if sex in winners_by_sex],
        categories=[
            CategoryAward(category_id=category.id, name=category.name, winners=winners_by_category[category.id])
            for category in race.categories
            if category.id in winners_by_category
        ],
    )


def _select_group_winners(
    ordered_finishers: Iterable[Athlete], get_group_key: Callable[[Athlete], GroupKey]
) -> dict[GroupKey, list[AwardWinner]]:
    groups: dict[GroupKey, list[Athlete]] = defaultdict(list)
    for athlete in ordered_finishers:
        groups[get_group_key(athlete)].append(athlete)
    return {key: _select_winners(Ranking(members)) for key, members in groups.items()}


def _select_winners(ranking: Ranking) -> list[AwardWinner]:
    winners = []
    for athlete in ranking.athletes:
        position = ranking.find_position(athlete)
        if position is None or position > LAST_AWARDED_POSITION:
            break
        winners.append(
            AwardWinner(
                position=position,
                bib=athlete.bib,
                name=athlete.name,
                race_time_s=athlete.rank_key.time_s,
                is_manual=athlete.result.is_manual,
            )
        )
    return winners
