import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from app.db.base import Base
from app.db.engine import exit_if_unreachable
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
