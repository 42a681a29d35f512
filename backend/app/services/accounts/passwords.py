"""Password hashing, off the event loop. Callers hold no database connection while they wait."""

import asyncio
import unicodedata
from collections.abc import Callable
from typing import TypeVar

from passlib.context import CryptContext

from app.core.work_queue import WorkQueue

# Plain bcrypt refuses NUL and any password above 72 bytes.
CRYPT_CONTEXT = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=12)
# One hash takes about 0.3 s of CPU, so more threads would take the event loop's share for uploads.
MAX_CONCURRENT_HASH_COUNT = 2
# Short, so that the threads do not idle while a whole race waits to repeat its requests.
QUEUE_RETRY_AFTER_S = 2

Output = TypeVar("Output")


def normalize_password(password: str) -> str:
    """Keyboards differ in how they encode an accented letter."""
    return unicodedata.normalize("NFC", password)


def calculate_password_hash(password: str) -> str:
    return CRYPT_CONTEXT.hash(normalize_password(password))


class PasswordHasher:
    """Raises UnavailableError when the queue times out. The app then repeats the request."""

    def __init__(self) -> None:
        self._queue = WorkQueue(MAX_CONCURRENT_HASH_COUNT, QUEUE_RETRY_AFTER_S)

    async def hash_password(self, password: str) -> str:
        return await self._run_in_thread(lambda: calculate_password_hash(password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        if password_hash is None:
            # Equal work keeps the response time from revealing whether the account exists.
            await self.hash_password(password)
            return False
        return await self._run_in_thread(lambda: CRYPT_CONTEXT.verify(normalize_password(password), password_hash))

    async def _run_in_thread(self, function: Callable[[], Output]) -> Output:
        async with self._queue.hold_slot():
            return await asyncio.to_thread(function)
