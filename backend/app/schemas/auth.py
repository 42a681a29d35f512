"""Requests and responses of sign-up and sign-in."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.models.user import IdentityProvider, VerificationPurpose
from app.schemas.base import Name, Schema

CODE_LENGTH = 6
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_PROVIDER_TOKEN_LENGTH = 8192


def normalize_email(email: str) -> str:
    # A mail header decodes an RFC 2047 encoded word, so the message would go to a different address.
    if "=?" in email:
        raise ValueError('the address must not contain "=?"')
    return email.lower()


# EmailStr removes surrounding spaces.
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
ProviderToken = Annotated[str, Field(min_length=1, max_length=MAX_PROVIDER_TOKEN_LENGTH)]


class PasswordSignIn(Schema):
    email: EmailAddress
    password: str = Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)


class SignUp(Schema):
    display_name: Name
    email: EmailAddress
    password: NewPassword


class CodeRequest(Schema):
    email: EmailAddress
    purpose: Literal[VerificationPurpose.SIGN_IN, VerificationPurpose.PASSWORD_RESET]


class VerificationReference(Schema):
    verification_id: UUID


class PendingVerification(VerificationReference):
    email: str


class CodeConfirmation(VerificationReference):
    code: str = Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$")


class PasswordReset(CodeConfirmation):
    password: NewPassword


class ConfiguredProvider(Schema):
    provider: IdentityProvider
    client_id: str = Field(description="The audience that the provider's identity token must name")


class IssuedNonce(Schema):
    nonce: str


class GoogleSignIn(Schema):
    identity_token: ProviderToken
    display_name: Name | None = None


class AppleSignIn(Schema):
    identity_token: ProviderToken
    authorization_code: ProviderToken
    display_name: Name | None = Field(default=None, description="Apple gives the name on the first authorization only")
