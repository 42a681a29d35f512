import asyncio

import pytest

from tests.run_client import get_error


async def test_only_configured_providers_are_listed(client, gateways, monkeypatch):
    monkeypatch.setattr(gateways.identity, "get_client_ids", lambda: {"google": "web-client"})

    response = await client.get("/auth/providers")

    assert response.json() == [{"provider": "google", "clientId": "web-client"}]


async def test_first_apple_sign_in_creates_the_account(auth):
    result = (await auth.sign_in_with_apple(display_name="Ada Brandt")).json()

    assert (result["isNewAccount"], result["user"]["displayName"]) == (True, "Ada Brandt")


async def test_later_sign_in_needs_neither_name_nor_address(auth):
    await auth.sign_in_with_apple(display_name="Ada Brandt")

    result = (await auth.sign_in_with_apple(email=None)).json()

    assert (result["isNewAccount"], result["user"]["displayName"]) == (False, "Ada Brandt")


async def test_subjects_without_an_address_get_separate_accounts(auth):
    await auth.sign_in_with_apple(subject="apple-1", email=None)

    result = (await auth.sign_in_with_apple(subject="apple-2", email=None)).json()

    assert (result["isNewAccount"], result["user"]["displayName"]) == (True, "Runner")


async def test_equal_subjects_of_two_providers_get_separate_accounts(auth):
    await auth.sign_in_with_apple(subject="subject-1", email=None)

    response = await auth.sign_in_with_google(subject="subject-1", email=None)

    assert response.json()["isNewAccount"] is True


async def test_concurrent_first_sign_ins_create_one_account(auth):
    responses = await asyncio.gather(*(auth.sign_in_with_apple(email=None) for _ in range(3)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


async def test_verified_address_opens_the_existing_account(auth, user):
    assert (await auth.sign_in_with_google()).json()["user"]["id"] == str(user.id)


async def test_unverified_apple_address_does_not_open_the_existing_account(auth, user):
    result = (await auth.sign_in_with_apple(isEmailVerified=False)).json()

    assert (result["isNewAccount"], result["user"]["email"]) == (True, None)


async def test_address_that_google_does_not_host_gets_no_session_before_its_code(auth, user):
    response = await auth.sign_in_with_google(isEmailVerified=False)

    assert list(response.json()) == ["verificationId", "email"]


async def test_confirmed_code_links_the_google_account(auth, user):
    await auth.confirm_code(auth.build_confirmation(await auth.sign_in_with_google(isEmailVerified=False)))

    response = await auth.sign_in_with_google(isEmailVerified=False)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("nonce", [None, "not-issued"])
async def test_apple_token_needs_an_issued_nonce(auth, nonce):
    assert get_error(await auth.sign_in_with_apple(nonce=nonce)) == (422, "identity_invalid")


async def test_nonce_works_once(auth):
    nonce = await auth.create_nonce()
    await auth.sign_in_with_apple(nonce=nonce)

    assert get_error(await auth.sign_in_with_apple(nonce=nonce)) == (422, "identity_invalid")


async def test_nonce_expires_after_10_minutes(auth, clock):
    nonce = await auth.create_nonce()

    clock.advance_time(minutes=10)

    assert get_error(await auth.sign_in_with_apple(nonce=nonce)) == (422, "identity_invalid")


async def test_refresh_token_is_stored_encrypted(auth, find_tables):
    await auth.sign_in_with_apple()

    assert await find_tables("refresh-token-for-code-1") == set()
