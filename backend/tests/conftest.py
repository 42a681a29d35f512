"""Each test gets a new application on an emptied temporary database."""

from datetime import UTC, datetime, timedelta

import pytest

from app.application import create_app
from app.db.base import Base
from dev.asgi_client import create_asgi_client
from dev.database import create_temporary_database
from dev.fake_gateways import create_fake_gateways
from dev.settings import create_dev_settings

pytest_plugins = ["tests.factories", "tests.ranking_events"]


class FakeClock:
    def __init__(self):
        # 30 minutes into the window of the create_race fixture.
        self.now = datetime(2026, 10, 10, 8, 30, tzinfo=UTC)

    def get_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url):
    return create_dev_settings(database_url, "http://testserver")


@pytest.fixture
def gateways(settings):
    return create_fake_gateways(settings)


@pytest.fixture
async def app(settings, gateways, clock):
    app = create_app(settings, gateways, clock.get_time)
    async with app.state.context.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    async with create_asgi_client(app) as client:
        yield client


@pytest.fixture
async def db(context):
    async with context.session_factory() as session:
        yield session
