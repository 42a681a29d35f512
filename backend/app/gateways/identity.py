"""The interface of Sign in with Apple and Google. platform_identity.py implements it."""

from dataclasses import dataclass
from typing import Protocol

from app.core.errors import RuleViolationError, UnavailableError
from app.models.user import IdentityProvider

PROVIDER_RETRY_AFTER_S = 30


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    # Lower case.
    email: str | None
    # Whether the provider is authoritative for `email`.
    is_email_verified: bool
    nonce: str | None


class InvalidIdentityError(RuleViolationError):
    def __init__(self, message: str) -> None:
        super().__init__("identity_invalid", message)


class ProviderUnavailableError(UnavailableError):
    def __init__(self, message: str) -> None:
        super().__init__("identity_unavailable", message, PROVIDER_RETRY_AFTER_S)


class IdentityGateway(Protocol):
    """Each coroutine raises InvalidIdentityError or ProviderUnavailableError on failure."""

    def get_client_ids(self) -> dict[IdentityProvider, str]:
        """Return the token audience of each configured provider."""

    async def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        """Verify signature, issuer, audience and expiry. The caller checks the nonce."""

    async def exchange_apple_code(self, authorization_code: str) -> str:
        """Return a refresh token."""

    async def revoke_apple_token(self, refresh_token: str) -> None: ...
