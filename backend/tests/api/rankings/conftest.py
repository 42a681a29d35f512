import pytest
from sqlalchemy import update

from app.models.run import Run
from app.services.rankings.ranking_events import notify_ranking_changed


@pytest.fixture
async def race(create_race):
    return await create_race()


@pytest.fixture
def fetch_view(client, race):
    async def fetch_view(**query):
        response = await client.get(f"/public/{race.public_slug}/ranking", params=query)
        return response.raise_for_status().json()

    return fetch_view


@pytest.fixture
def store_passages(context):
    """Commit new passages with their event, as an upload on any worker does."""

    async def store_passages(registration, passage_times_s):
        async with context.session_factory.begin() as db:
            await db.execute(update(Run).where(Run.id == registration.run_id).values(passage_times_s=passage_times_s))
            await notify_ranking_changed(db, registration.race_id, registration.id)

    return store_passages
