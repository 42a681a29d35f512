"""Runs migrations on DATABASE_URL, or on the `database_url` attribute that a Python caller sets."""

import asyncio

from alembic import context
from sqlalchemy import Connection

import app.models  # noqa: F401
from app.core.settings import DatabaseSettings
from app.db.base import Base
from app.db.engine import create_engine, exit_if_unreachable


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    await exit_if_unreachable(database_url)
    engine = create_engine(DatabaseSettings(database_url=database_url))
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("database_url") or DatabaseSettings().database_url))
