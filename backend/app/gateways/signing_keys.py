"""Caches a provider's public keys. PyJWKClient is not used, because it blocks the event loop."""

import asyncio
import logging
from datetime import datetime, timedelta

import httpx
import jwt

from app.core.clock import Clock
from app.gateways.identity import InvalidIdentityError, ProviderUnavailableError

MAX_KEY_AGE = timedelta(hours=1)
# Any client can send an unknown key id, so those must not cause a request each.
MIN_FETCH_INTERVAL = timedelta(seconds=30)

logger = logging.getLogger(__name__)


class SigningKeyCache:
    def __init__(self, url: str, http_client: httpx.AsyncClient, get_time: Clock) -> None:
        self._url = url
        self._http_client = http_client
        self._get_time = get_time
        self._keys: dict[str | None, jwt.PyJWK] = {}
        self._last_fetch_at: datetime | None = None
        self._lock = asyncio.Lock()

    async def get_key(self, key_id: str | None) -> jwt.PyJWK:
        async with self._lock:
            fetch_interval = MAX_KEY_AGE if key_id in self._keys else MIN_FETCH_INTERVAL
            if self._last_fetch_at is None or self._get_time() - self._last_fetch_at >= fetch_interval:
                await self._fetch_keys()
        if not self._keys:
            raise ProviderUnavailableError(f"No signing key could be fetched from {self._url}")
        if key_id not in self._keys:
            raise InvalidIdentityError("The kid header names no key of the provider")
        return self._keys[key_id]

    async def _fetch_keys(self) -> None:
        """On failure the previous keys stay in use."""
        self._last_fetch_at = self._get_time()
        try:
            response = await self._http_client.get(self._url)
            key_set = jwt.PyJWKSet.from_dict(response.raise_for_status().json())
        except (httpx.HTTPError, ValueError, jwt.PyJWKSetError) as error:
            logger.error("Fetching %s failed: %s", self._url, type(error).__name__)
            return
        self._keys = {key.key_id: key for key in key_set}
