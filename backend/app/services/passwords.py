"""Password hashing, off the event loop. Callers hold no database connection while they wait."""

import asyncio
import unicodedata
from collections.abc import Callable
from concurrent.futures import Executor
from typing import TypeVar

from passlib.context import CryptContext

from app.core.errors import UnavailableError

# Plain bcrypt refuses NUL and any password above 72 bytes.
CRYPT_CONTEXT = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=12)
# One hash takes about 0.3 s of CPU. A single thread leaves the worker's event loop its share for uploads.
HASHING_THREAD_COUNT = 1
# A longer queue would outlast the app's 20 s request timeout.
MAX_PENDING_HASH_COUNT = 60
OVERLOAD_RETRY_AFTER_S = 10

Output = TypeVar("Output")


def normalize_password(password: str) -> str:
    """Keyboards differ in how they encode an accented letter."""
    return unicodedata.normalize("NFC", password)


def calculate_password_hash(password: str) -> str:
    return CRYPT_CONTEXT.hash(normalize_password(password))


class PasswordHasher:
    def __init__(self, executor: Executor) -> None:
        self._executor = executor
        self._pending_count = 0

    async def hash_password(self, password: str) -> str:
        return await self._run_in_executor(lambda: calculate_password_hash(password))

    async def verify_password(self, password: str, password_hash: str | None) -> bool:
        if password_hash is None:
            # Equal work keeps the response time from revealing whether the account exists.
            await self.hash_password(password)
            return False
        return await self._run_in_executor(lambda: CRYPT_CONTEXT.verify(normalize_password(password), password_hash))

    async def _run_in_executor(self, function: Callable[[], Output]) -> Output:
        if self._pending_count >= MAX_PENDING_HASH_COUNT:
            message = f"{MAX_PENDING_HASH_COUNT} password hashes are pending"
            raise UnavailableError("unavailable", message, OVERLOAD_RETRY_AFTER_S)
        self._pending_count += 1
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, function)
        finally:
            self._pending_count -= 1
