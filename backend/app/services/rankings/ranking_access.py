"""Gives a signed-in user or a spectator access to a race's cached ranking."""

from uuid import UUID

from app.context import AppContext
from app.services.accounts.sessions import load_session_user_id
from app.services.races.race_access import MissingRaceError
from app.services.rankings.ranking_cache import RankingCache
from app.services.rankings.ranking_encoder import RankingEncoder


async def load_visible_ranking(context: AppContext, session_id: UUID, race_id: UUID) -> RankingEncoder:
    """Return the ranking of a published race, or of a draft that the caller organizes."""
    async with context.session_factory() as db:
        user_id = await load_session_user_id(db, session_id, context.get_time())
    encoder = await context.ranking_cache.get_fresh_encoder(race_id)
    if not encoder.snapshot.race.is_visible_to(user_id):
        raise MissingRaceError(race_id)
    return encoder


async def load_public_ranking(cache: RankingCache, slug: str) -> RankingEncoder:
    return await cache.get_fresh_encoder(await cache.resolve_slug(slug))
