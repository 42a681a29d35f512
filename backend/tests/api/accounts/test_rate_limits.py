from httpx import ASGITransport, AsyncClient
from limits import RateLimitItemPerMinute

from app.api import rate_limits
from tests.run_client import get_error


async def test_200_runners_behind_one_ip_address_can_sign_up(auth):
    statuses = set()

    for number in range(200):
        confirmation = await auth.start_sign_up(email=f"runner{number}@example.com")
        statuses.add((await auth.confirm_code(confirmation)).status_code)

    assert statuses == {200}


async def test_ip_address_above_its_limit_gets_429(client, monkeypatch):
    monkeypatch.setattr(rate_limits, "AUTH_REQUESTS_PER_IP_ADDRESS", RateLimitItemPerMinute(1, 10))
    await client.post("/auth/apple/nonce")

    response = await client.post("/auth/apple/nonce")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 600


async def test_limit_of_one_ip_address_does_not_affect_another(app, client, monkeypatch):
    monkeypatch.setattr(rate_limits, "AUTH_REQUESTS_PER_IP_ADDRESS", RateLimitItemPerMinute(1, 10))
    await client.post("/auth/apple/nonce")

    transport = ASGITransport(app, client=("192.0.2.1", 443))
    async with AsyncClient(transport=transport, base_url="http://testserver") as other_client:
        assert (await other_client.post("/auth/apple/nonce")).status_code == 200


async def test_sign_out_works_above_the_limit(client, user, monkeypatch):
    monkeypatch.setattr(rate_limits, "AUTH_REQUESTS_PER_IP_ADDRESS", RateLimitItemPerMinute(1, 10))
    await client.post("/auth/apple/nonce")

    assert (await client.post("/auth/logout", headers=user.auth_headers)).status_code == 204
