"""Verifies Apple and Google identity tokens, and calls Apple's token endpoints."""

import logging
from datetime import timedelta
from typing import Any

import httpx
import jwt

from app.core.clock import Clock, get_system_time
from app.core.settings import Settings
from app.gateways.identity import InvalidIdentityError, ProviderUnavailableError, VerifiedIdentity
from app.gateways.signing_keys import SigningKeyCache
from app.models.user import IdentityProvider

APPLE_ORIGIN = "https://appleid.apple.com"
KEY_URLS = {
    IdentityProvider.APPLE: f"{APPLE_ORIGIN}/auth/keys",
    IdentityProvider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}
ISSUERS = {
    IdentityProvider.APPLE: [APPLE_ORIGIN],
    IdentityProvider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
CLOCK_LEEWAY = timedelta(minutes=1)
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = logging.getLogger(__name__)


def is_email_verified(provider: IdentityProvider, email: str, claims: dict[str, Any]) -> bool:
    if provider is IdentityProvider.APPLE:
        # Apple sends either a boolean or a string.
        return claims.get("email_verified") in (True, "true")
    # Google is authoritative only for Gmail and for Workspace domains, which set `hd`.
    return email.endswith("@gmail.com") or (claims.get("email_verified") is True and bool(claims.get("hd")))


class PlatformIdentityGateway:
    def __init__(self, settings: Settings, http_client: httpx.AsyncClient, get_time: Clock = get_system_time) -> None:
        self._settings = settings
        self._http_client = http_client
        self._get_time = get_time
        self._key_caches = {provider: SigningKeyCache(url, http_client, get_time) for provider, url in KEY_URLS.items()}
        self._client_ids: dict[IdentityProvider, str] = {}
        self._apple_key: jwt.Key | None = None
        if settings.google_client_id:
            self._client_ids[IdentityProvider.GOOGLE] = settings.google_client_id
        if settings.apple_bundle_id and settings.apple_team_id and settings.apple_key_id and settings.apple_private_key:
            self._client_ids[IdentityProvider.APPLE] = settings.apple_bundle_id
            self._apple_key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")

    def get_client_ids(self) -> dict[IdentityProvider, str]:
        return self._client_ids

    async def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        if provider not in self._client_ids:
            raise InvalidIdentityError(f"provider={provider} is not configured")
        try:
            key = await self._key_caches[provider].get_key(jwt.get_unverified_header(identity_token).get("kid"))
            claims = jwt.decode(
                identity_token,
                key,
                algorithms=["RS256"],
                audience=self._client_ids[provider],
                issuer=ISSUERS[provider],
                leeway=CLOCK_LEEWAY,
                options={"require": ["exp", "sub"]},
            )
        except jwt.InvalidTokenError as error:
            raise InvalidIdentityError(f"identityToken is invalid: {type(error).__name__}") from error
        email = (claims.get("email") or "").lower()
        return VerifiedIdentity(
            provider=provider,
            subject=claims["sub"],
            email=email or None,
            is_email_verified=is_email_verified(provider, email, claims),
            nonce=claims.get("nonce"),
        )

    async def exchange_apple_code(self, authorization_code: str) -> str:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        response = await self._post_apple_form("/auth/token", fields)
        return str(response.json()["refresh_token"])

    async def revoke_apple_token(self, refresh_token: str) -> None:
        await self._post_apple_form("/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"})

    async def _post_apple_form(self, path: str, fields: dict[str, str]) -> httpx.Response:
        credentials = {"client_id": self._settings.apple_bundle_id, "client_secret": self._sign_apple_client_secret()}
        try:
            response = await self._http_client.post(APPLE_ORIGIN + path, data=credentials | fields)
            if response.is_client_error and "invalid_grant" in response.text:
                raise InvalidIdentityError(f"Apple answered POST {path} with invalid_grant")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            logger.error("POST %s to Apple failed: %r", path, error)
            raise ProviderUnavailableError(f"POST {path} to Apple failed") from error

    def _sign_apple_client_secret(self) -> str:
        if self._apple_key is None:
            raise InvalidIdentityError("provider=apple is not configured")
        now = self._get_time()
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_bundle_id,
            "aud": APPLE_ORIGIN,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self._apple_key, headers={"kid": self._settings.apple_key_id})
