"""Creates, migrates and drops databases for development, tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.settings import DatabaseSettings
from app.db.engine import create_engine, exit_if_unreachable, parse_database_url

DEFAULT_DATABASE_URL = "postgresql://localhost/chipless_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return parse_database_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    """Connect to the maintenance database of the server that database_url names."""
    maintenance_url = replace_database_name(database_url, "postgres")
    await exit_if_unreachable(maintenance_url)
    engine = create_engine(DatabaseSettings(database_url=maintenance_url))
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        yield connection
    await engine.dispose()


async def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    async with connect_to_server(database_url) as connection:
        if not await connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            await connection.execute(text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0"))


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        await connection.execute(text(f'DROP DATABASE "{parse_database_url(database_url).database}" WITH (FORCE)'))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database_if_missing(database_url))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on the DATABASE_URL server, and drop it afterwards."""
    database_url = replace_database_name(get_dev_database_url(), f"chipless_temporary_{secrets.token_hex(6)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
