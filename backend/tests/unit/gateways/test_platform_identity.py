"""The real identity gateway against providers that are simulated in memory, with generated keys."""

import time
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from app.gateways.identity import InvalidIdentityError, ProviderUnavailableError, VerifiedIdentity
from app.gateways.platform_identity import PlatformIdentityGateway
from app.models.user import IdentityProvider
from dev.settings import create_dev_settings

APPLE, GOOGLE = IdentityProvider.APPLE, IdentityProvider.GOOGLE
PROVIDER_KEY = jwt.Key.load(rsa.generate_private_key(public_exponent=65537, key_size=2048), "RS256")
OTHER_KEY = jwt.Key.load(rsa.generate_private_key(public_exponent=65537, key_size=2048), "RS256")
TEAM_KEY = ec.generate_private_key(ec.SECP256R1())
CLAIMS = {
    APPLE: {"iss": "https://appleid.apple.com", "aud": "app.chipless"},
    GOOGLE: {"iss": "https://accounts.google.com", "aud": "web-client"},
}
KEY_URLS = ["https://appleid.apple.com/auth/keys", "https://www.googleapis.com/oauth2/v3/certs"]


class FakeProviders:
    def __init__(self):
        self.requests = []
        self.key_id = "key-1"
        self.error_response = None

    def handle_request(self, request):
        self.requests.append(request)
        if self.error_response:
            return self.error_response
        if request.url in KEY_URLS:
            key = RSAAlgorithm.to_jwk(PROVIDER_KEY.prepared.public_key(), as_dict=True)
            return httpx.Response(200, json={"keys": [key | {"kid": self.key_id, "alg": "RS256"}]})
        if request.url == "https://appleid.apple.com/auth/token":
            return httpx.Response(200, json={"refresh_token": "refresh-1"})
        return httpx.Response(200 if request.url == "https://appleid.apple.com/auth/revoke" else 404)

    def get_last_form(self):
        return dict(parse_qsl(self.requests[-1].content.decode()))


def sign_token(provider, key=PROVIDER_KEY, key_id="key-1", algorithm="RS256", **claims):
    claims = CLAIMS[provider] | {"sub": "subject-1", "exp": time.time() + 600} | claims
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode(present_claims, key, algorithm, headers={"kid": key_id})


@pytest.fixture
def providers():
    return FakeProviders()


@pytest.fixture
def create_gateway(providers, clock):
    def create_gateway(**overrides):
        private_key = TEAM_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
        fields = {
            "apple_bundle_id": "app.chipless",
            "apple_team_id": "TEAM",
            "apple_key_id": "TEAM-KEY",
            "apple_private_key": SecretStr(private_key),
            "google_client_id": "web-client",
        }
        settings = create_dev_settings("unused").model_copy(update=fields | overrides)
        http_client = httpx.AsyncClient(transport=httpx.MockTransport(providers.handle_request))
        return PlatformIdentityGateway(settings, http_client, clock.get_time)

    return create_gateway


@pytest.fixture
def gateway(create_gateway):
    return create_gateway()


async def test_valid_token_yields_its_identity(gateway):
    token = sign_token(APPLE, email="Ada@Example.com", email_verified=True, nonce="nonce-1")

    identity = await gateway.verify_token(APPLE, token)

    assert identity == VerifiedIdentity(APPLE, "subject-1", "ada@example.com", True, "nonce-1")


async def test_google_issuer_may_omit_the_scheme(gateway):
    identity = await gateway.verify_token(GOOGLE, sign_token(GOOGLE, iss="accounts.google.com"))

    assert identity.subject == "subject-1"


@pytest.mark.parametrize("provider", [APPLE, GOOGLE])
@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"key": OTHER_KEY}, id="signature"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": jwt.Key.load("x" * 32, "HS256"), "algorithm": "HS256"}, id="algorithm"),
        pytest.param({"key_id": "key-2"}, id="key-id"),
        pytest.param({"iss": "https://example.com"}, id="issuer"),
        pytest.param({"aud": "another-app"}, id="audience"),
        pytest.param({"exp": 1_000_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no-expiry"),
        pytest.param({"sub": None}, id="no-subject"),
    ],
)
async def test_invalid_token_is_refused(gateway, provider, overrides):
    with pytest.raises(InvalidIdentityError):
        await gateway.verify_token(provider, sign_token(provider, **overrides))


async def test_text_that_is_no_token_is_refused(gateway):
    with pytest.raises(InvalidIdentityError):
        await gateway.verify_token(APPLE, "né.\x00.")


@pytest.mark.parametrize(
    ("provider", "claims", "expected"),
    [
        (APPLE, {"email": "ada@example.com", "email_verified": "true"}, True),
        (APPLE, {"email": "ada@example.com", "email_verified": "false"}, False),
        (GOOGLE, {"email": "ada@gmail.com", "email_verified": True}, True),
        (GOOGLE, {"email": "ada@example.com", "email_verified": True, "hd": "example.com"}, True),
        (GOOGLE, {"email": "ada@example.com", "email_verified": False, "hd": "example.com"}, False),
        (GOOGLE, {"email": "ada@example.com", "email_verified": True}, False),
    ],
)
async def test_address_is_verified_only_if_the_provider_is_authoritative(gateway, provider, claims, expected):
    identity = await gateway.verify_token(provider, sign_token(provider, **claims))

    assert identity.is_email_verified is expected


def test_provider_with_incomplete_settings_is_not_listed(create_gateway):
    assert create_gateway(apple_private_key=None).get_client_ids() == {GOOGLE: "web-client"}


async def test_token_of_an_unconfigured_provider_is_refused(create_gateway):
    with pytest.raises(InvalidIdentityError):
        await create_gateway(google_client_id=None).verify_token(GOOGLE, sign_token(GOOGLE, aud=None))


async def test_unknown_key_id_does_not_cause_a_fetch_each_time(gateway, providers):
    await gateway.verify_token(APPLE, sign_token(APPLE))

    with pytest.raises(InvalidIdentityError):
        await gateway.verify_token(APPLE, sign_token(APPLE, key_id="key-2"))

    assert len(providers.requests) == 1


async def test_rotated_key_is_fetched(gateway, providers, clock):
    await gateway.verify_token(APPLE, sign_token(APPLE))
    providers.key_id = "key-2"
    clock.advance_time(seconds=30)

    identity = await gateway.verify_token(APPLE, sign_token(APPLE, key_id="key-2"))

    assert identity.subject == "subject-1"


async def test_cached_keys_are_used_during_an_outage(gateway, providers, clock):
    await gateway.verify_token(APPLE, sign_token(APPLE))
    providers.error_response = httpx.Response(500)
    clock.advance_time(hours=2)

    identity = await gateway.verify_token(APPLE, sign_token(APPLE))

    assert identity.subject == "subject-1"


async def test_outage_without_cached_keys_is_retryable(gateway, providers):
    providers.error_response = httpx.Response(500)

    with pytest.raises(ProviderUnavailableError):
        await gateway.verify_token(APPLE, sign_token(APPLE))


async def test_authorization_code_is_exchanged_for_a_refresh_token(gateway, providers):
    refresh_token = await gateway.exchange_apple_code("code-1")

    expected_fields = {"client_id": "app.chipless", "grant_type": "authorization_code", "code": "code-1"}
    assert refresh_token == "refresh-1"
    assert expected_fields.items() <= providers.get_last_form().items()


@pytest.mark.parametrize(
    ("error", "expected_error"), [("invalid_grant", InvalidIdentityError), ("invalid_client", ProviderUnavailableError)]
)
async def test_refused_exchange_raises(gateway, providers, error, expected_error):
    providers.error_response = httpx.Response(400, json={"error": error})

    with pytest.raises(expected_error):
        await gateway.exchange_apple_code("code-1")


async def test_revocation_sends_the_refresh_token(gateway, providers):
    await gateway.revoke_apple_token("refresh-1")

    assert {"token": "refresh-1", "token_type_hint": "refresh_token"}.items() <= providers.get_last_form().items()


async def test_client_secret_is_signed_with_the_team_key(gateway, providers):
    await gateway.revoke_apple_token("refresh-1")

    secret = jwt.decode_complete(
        providers.get_last_form()["client_secret"],
        jwt.Key.load(TEAM_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
        options={"verify_exp": False, "verify_iat": False},
    )
    header, claims = secret["header"], secret["payload"]
    assert (header["kid"], claims["iss"], claims["sub"]) == ("TEAM-KEY", "TEAM", "app.chipless")
