import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import make_url, select

from app.core.settings import DatabaseSettings
from app.db.base import Base
from app.db.engine import create_engine, exit_if_unreachable
from dev.database import replace_database_name


async def test_migrations_produce_the_schema_of_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), Base.metadata)
        )

    assert differences == []


async def test_unreachable_database_exits_with_a_message_that_names_the_setting(database_url):
    with pytest.raises(SystemExit, match="check DATABASE_URL"):
        await exit_if_unreachable(replace_database_name(database_url, "chipless_missing"))


async def test_database_url_accepts_the_sslmode_of_a_hosting_provider(database_url):
    url = make_url(database_url).update_query_dict({"sslmode": "prefer"})
    engine = create_engine(DatabaseSettings(database_url=url.render_as_string(hide_password=False)))

    async with engine.connect() as connection:
        value = await connection.scalar(select(1))
    await engine.dispose()

    assert value == 1
