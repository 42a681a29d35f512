"""Accepts the identity tokens of the app's fake platform sign-in, which are unsigned JSON."""

from pydantic import ValidationError

from app.gateways.identity import InvalidIdentityError, VerifiedIdentity
from app.models.user import IdentityProvider
from app.schemas.base import Schema


class FakeClaims(Schema):
    subject: str
    email: str | None = None
    is_email_verified: bool = True
    nonce: str | None = None


class FakeIdentityGateway:
    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def get_client_ids(self) -> dict[IdentityProvider, str]:
        return {provider: f"fake-{provider}-client" for provider in IdentityProvider}

    async def verify_token(self, provider: IdentityProvider, identity_token: str) -> VerifiedIdentity:
        try:
            claims = FakeClaims.model_validate_json(identity_token)
        except ValidationError as error:
            raise InvalidIdentityError("identityToken is not the JSON of FakeClaims") from error
        return VerifiedIdentity(provider, claims.subject, claims.email, claims.is_email_verified, claims.nonce)

    async def exchange_apple_code(self, authorization_code: str) -> str:
        return f"refresh-token-for-{authorization_code}"

    async def revoke_apple_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)
