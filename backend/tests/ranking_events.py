import pytest

from app.services.rankings.ranking_events import RANKING_CHANNEL, parse_ranking_event


@pytest.fixture
async def list_notified_race_ids(context):
    """List the race id of every event that PostgreSQL has delivered on the ranking channel."""
    race_ids = []

    def record_event(connection, process_id, channel, payload):
        race_ids.append(parse_ranking_event(payload).race_id)

    async with context.engine.connect() as connection:
        listener = (await connection.get_raw_connection()).driver_connection

        async def list_notified_race_ids():
            # PostgreSQL sends pending notifications before the reply to a query.
            await listener.execute("SELECT 1")
            return list(race_ids)

        await listener.add_listener(RANKING_CHANNEL, record_event)
        yield list_notified_race_ids
        await listener.remove_listener(RANKING_CHANNEL, record_event)
