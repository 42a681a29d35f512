"""What one worker process shares between requests."""

from dataclasses import dataclass

from limits.strategies import FixedWindowRateLimiter
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from app.core.clock import Clock
from app.core.settings import Settings
from app.core.work_queue import WorkQueue
from app.db.statement_pipeline import StatementPipeline
from app.gateways.identity import IdentityGateway
from app.gateways.mail import MailGateway
from app.gateways.payment import PaymentGateway
from app.services.accounts.passwords import PasswordHasher
from app.services.rankings.ranking_cache import RankingCache
from app.services.rankings.socket_limits import SocketCounter


@dataclass(frozen=True)
class Gateways:
    mail: MailGateway
    payment: PaymentGateway
    identity: IdentityGateway


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    gateways: Gateways
    get_time: Clock
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    ranking_cache: RankingCache
    socket_counter: SocketCounter
    rate_limiter: FixedWindowRateLimiter
    password_hasher: PasswordHasher
    # Run creations and the small batches of phones that are online.
    live_queue: WorkQueue
    # Run creations and the batches that need a transaction of their own.
    transaction_queue: WorkQueue
    # Large batches from phones that were offline.
    backlog_queue: WorkQueue
    # Requests that compute over a whole track: ending, submitting and importing a run.
    track_queue: WorkQueue
    run_read_pipeline: StatementPipeline
    batch_write_pipeline: StatementPipeline
