"""Builds the FastAPI application from the settings and gateways that an entry point passes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from sqlalchemy.ext.asyncio import async_sessionmaker

from app.api.cache_control import NoStoreMiddleware
from app.api.error_handlers import add_error_handlers
from app.api.router import router
from app.context import AppContext, Gateways
from app.core.clock import Clock, get_system_time
from app.core.limits import DEFAULT_MAX_BODY_BYTES
from app.core.settings import Settings
from app.core.work_queue import WorkQueue
from app.db.engine import create_engine
from app.db.statement_pipeline import StatementPipeline
from app.services.accounts.passwords import PasswordHasher
from app.services.rankings.ranking_cache import RankingCache
from app.services.rankings.socket_limits import SocketCounter
from app.services.runs.batch_storage import SAVE_BATCH
from app.services.runs.run_access import READ_RUN
from app.tasks.scheduler import run_scheduler

LIVE_CONCURRENCY = 64
BACKLOG_CONCURRENCY = 1
# Each of these slots holds a connection, as each pipeline does. The rest of the default pool serves other requests.
TRANSACTION_CONCURRENCY = 3
TRACK_CONCURRENCY = 3
# Uploads that were read in one group are also written in one.
UPLOAD_GROUP_INTERVAL_S = 0.025


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with run_scheduler(context), context.ranking_cache.run_background_tasks():
        yield
    await context.engine.dispose()


def create_app(settings: Settings, gateways: Gateways, get_time: Clock = get_system_time) -> FastAPI:
    app = FastAPI(
        title="Chipless",
        version="1.0.0",
        lifespan=manage_lifespan,
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        # The function name becomes the operationId, and so the name in the generated client.
        generate_unique_id_function=lambda route: route.name,
        # The interactive documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    engine = create_engine(settings)
    live_queue = WorkQueue(LIVE_CONCURRENCY)
    app.state.context = AppContext(
        settings=settings,
        gateways=gateways,
        get_time=get_time,
        engine=engine,
        session_factory=async_sessionmaker(engine, expire_on_commit=False),
        ranking_cache=RankingCache(engine, get_time, live_queue),
        socket_counter=SocketCounter(),
        rate_limiter=FixedWindowRateLimiter(MemoryStorage()),
        password_hasher=PasswordHasher(),
        live_queue=live_queue,
        transaction_queue=WorkQueue(TRANSACTION_CONCURRENCY),
        backlog_queue=WorkQueue(BACKLOG_CONCURRENCY),
        track_queue=WorkQueue(TRACK_CONCURRENCY),
        run_read_pipeline=StatementPipeline(engine, READ_RUN, UPLOAD_GROUP_INTERVAL_S),
        batch_write_pipeline=StatementPipeline(engine, SAVE_BATCH),
    )
    app.add_middleware(NoStoreMiddleware)
    add_error_handlers(app)
    app.include_router(router)
    return app
