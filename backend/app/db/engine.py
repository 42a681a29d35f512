"""The connection to PostgreSQL."""

from asyncpg import InterfaceError, InternalClientError, PostgresError
from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.core.settings import DatabaseSettings

DRIVER_NAME = "postgresql+asyncpg"
CONNECT_TIMEOUT_S = 5
CONNECTION_ERRORS = (OSError, PostgresError, InterfaceError, InternalClientError)


def parse_database_url(database_url: str) -> URL:
    """Select the asyncpg driver, so that the postgres:// address of a hosting provider works unchanged."""
    url = make_url(database_url)
    # asyncpg takes libpq's sslmode values under another name.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername=DRIVER_NAME, query=query)


def encode_json(value: object) -> str:
    return to_json(value).decode()


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=settings.database_pool_timeout_s,
        connect_args={"timeout": CONNECT_TIMEOUT_S},
        json_serializer=encode_json,
        json_deserializer=from_json,
        # Parameters hold e-mail addresses and coordinates, which must not reach the logs.
        hide_parameters=True,
    )


async def exit_if_unreachable(database_url: str) -> None:
    """Exit with one line that names DATABASE_URL, instead of a driver traceback."""
    engine = create_engine(DatabaseSettings(database_url=database_url))
    try:
        connection = await engine.connect()
        await connection.close()
    except (OSError, PostgresError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        raise SystemExit(f"Cannot connect to PostgreSQL at {engine.url}; check DATABASE_URL. Cause: {cause}") from None
    finally:
        await engine.dispose()
