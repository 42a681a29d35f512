"""Request limits, counted in each worker's memory.

Limits that protect one account must hold across workers, so attempt_limits.py counts those in a table.
"""

import time
from dataclasses import dataclass
from math import ceil
from typing import Annotated

from fastapi import Depends
from limits import RateLimitItem, RateLimitItemPerMinute
from limits.strategies import FixedWindowRateLimiter

from app.api.dependencies import Context, CurrentUserId, IpAddress
from app.core.errors import RateLimitError

WINDOW_MINUTES = 10
GPX_UPLOADS_PER_USER = RateLimitItemPerMinute(20, WINDOW_MINUTES, namespace="gpx_upload")
FAILED_JOIN_CODES_PER_USER = RateLimitItemPerMinute(20, WINDOW_MINUTES, namespace="join_code")
# 200 runners behind one Wi-Fi address, with 20 requests each, repeats after a full hashing queue included.
AUTH_REQUESTS_PER_IP_ADDRESS = RateLimitItemPerMinute(4000, WINDOW_MINUTES, namespace="auth")


@dataclass(frozen=True)
class Quota:
    """One caller's counter for one limit."""

    limiter: FixedWindowRateLimiter
    limit: RateLimitItem
    caller_key: str

    def is_exhausted(self) -> bool:
        return not self.limiter.test(self.limit, self.caller_key)

    def raise_if_exhausted(self) -> None:
        if self.is_exhausted():
            reset_time_s = self.limiter.get_window_stats(self.limit, self.caller_key).reset_time
            raise RateLimitError("rate_limited", f"The limit is {self.limit}", ceil(reset_time_s - time.time()))

    def record_hit(self) -> None:
        self.limiter.hit(self.limit, self.caller_key)

    def admit_request(self) -> None:
        self.raise_if_exhausted()
        self.record_hit()


async def limit_gpx_uploads(user_id: CurrentUserId, context: Context) -> None:
    Quota(context.rate_limiter, GPX_UPLOADS_PER_USER, str(user_id)).admit_request()


async def limit_auth_requests(ip_address: IpAddress, context: Context) -> None:
    Quota(context.rate_limiter, AUTH_REQUESTS_PER_IP_ADDRESS, ip_address).admit_request()


async def get_join_code_quota(user_id: CurrentUserId, context: Context) -> Quota:
    return Quota(context.rate_limiter, FAILED_JOIN_CODES_PER_USER, str(user_id))


# Call raise_if_exhausted before looking a code up, and record_hit when it matches nothing.
JoinCodeQuota = Annotated[Quota, Depends(get_join_code_quota)]
