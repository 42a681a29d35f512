import jwt
import pytest


@pytest.fixture
def get_profile_status(client):
    async def get_profile_status(headers):
        return (await client.get("/me", headers=headers)).status_code

    return get_profile_status


def build_headers(sign_in_response):
    return {"Authorization": f"Bearer {sign_in_response.json()['token']}"}


async def test_sign_out_revokes_only_its_own_session(auth, client, user, get_profile_status):
    other_phone_headers = build_headers(await auth.sign_in())

    await client.post("/auth/logout", headers=user.auth_headers)

    assert await get_profile_status(user.auth_headers) == 401
    assert await get_profile_status(other_phone_headers) == 200


async def test_password_reset_revokes_every_earlier_session(auth, user, get_profile_status):
    new_headers = build_headers(await auth.reset_password(await auth.receive_code("password_reset")))

    assert await get_profile_status(user.auth_headers) == 401
    assert await get_profile_status(new_headers) == 200


async def test_password_reset_keeps_the_sessions_of_other_users(auth, user, create_user, get_profile_status):
    other_user = await create_user()

    (await auth.reset_password(await auth.receive_code("password_reset"))).raise_for_status()

    assert await get_profile_status(other_user.auth_headers) == 200


async def test_session_expires_after_180_days_without_use(user, clock, get_profile_status):
    clock.advance_time(days=180)

    assert await get_profile_status(user.auth_headers) == 401


async def test_opening_the_app_renews_the_session(user, clock, get_profile_status):
    clock.advance_time(days=179)
    await get_profile_status(user.auth_headers)

    clock.advance_time(days=179)

    assert await get_profile_status(user.auth_headers) == 200


async def test_token_signed_with_another_key_is_refused(auth, user, get_profile_status):
    claims = jwt.decode((await auth.sign_in()).json()["token"], options={"verify_signature": False})

    token = jwt.encode(claims, jwt.Key.load("x" * 32, "HS256"))

    assert await get_profile_status({"Authorization": f"Bearer {token}"}) == 401
