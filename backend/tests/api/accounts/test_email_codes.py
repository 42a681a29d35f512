import asyncio

import pytest
from sqlalchemy import select

from app.models.user import EmailVerification
from tests.run_client import get_error

pytestmark = pytest.mark.usefixtures("user")


async def test_code_signs_in(auth):
    response = await auth.confirm_code(await auth.receive_code())

    assert response.json()["user"]["displayName"] == "Ada Brandt"


async def test_codes_are_random(auth):
    codes = {(await auth.receive_code())["code"] for _ in range(3)}

    assert len(codes) > 1


async def test_code_is_stored_as_a_keyed_hash(auth, db, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _: 42)

    await auth.request_code()

    # printf code:000042 | openssl dgst -sha256 -hmac <the development SECRET_KEY>
    expected_hash = "dd5c9c70e44b7d6a624da0fdc7bedd5098fdae01f44c95740d96a664ac693e4d"
    assert await db.scalar(select(EmailVerification.code_hash)) == expected_hash


async def test_code_works_once_also_concurrently(auth):
    confirmation = await auth.receive_code()

    responses = await asyncio.gather(*(auth.confirm_code(confirmation) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("age_s", "expected"), [(599, (200, None)), (600, (422, "code_expired"))])
async def test_code_expires_after_10_minutes(auth, clock, age_s, expected):
    confirmation = await auth.receive_code()

    clock.advance_time(seconds=age_s)

    assert get_error(await auth.confirm_code(confirmation)) == expected


async def test_wrong_code_is_not_401(auth):
    assert get_error(await auth.confirm_wrong_code(await auth.receive_code())) == (422, "code_incorrect")


@pytest.mark.parametrize(("failure_count", "expected"), [(4, (200, None)), (5, (422, "code_expired"))])
async def test_code_allows_five_attempts(auth, failure_count, expected):
    confirmation = await auth.receive_code()

    await asyncio.gather(*(auth.confirm_wrong_code(confirmation) for _ in range(failure_count)))

    assert get_error(await auth.confirm_code(confirmation)) == expected


@pytest.mark.parametrize("email", ["ada@example.com", "nobody@example.com"])
async def test_responses_do_not_reveal_whether_the_address_has_an_account(auth, monkeypatch, email):
    monkeypatch.setattr("secrets.randbelow", lambda _: 111111)

    pending = (await auth.request_code(email=email)).json()
    response = await auth.confirm_code(pending | {"code": "222222"})

    assert (list(pending), get_error(response)) == (["verificationId", "email"], (422, "code_incorrect"))


async def test_unknown_address_gets_a_mail_without_a_code(auth, gateways):
    confirmation = await auth.receive_code(email="nobody@example.com")

    assert (gateways.mail.messages[-1].subject, confirmation["code"]) == ("No Chipless account for this address", None)


async def test_resent_code_works_after_the_first_expired(auth, clock):
    first_confirmation = await auth.receive_code()
    clock.advance_time(minutes=11)

    confirmation = auth.build_confirmation(await auth.resend_code(first_confirmation))

    assert (await auth.confirm_code(confirmation)).status_code == 200


async def test_resend_invalidates_the_previous_code(auth, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
    confirmation = await auth.receive_code()

    await auth.resend_code(confirmation)

    assert get_error(await auth.confirm_code(confirmation)) == (422, "code_incorrect")


async def test_used_code_cannot_be_resent(auth):
    confirmation = await auth.receive_code()
    await auth.confirm_code(confirmation)

    assert get_error(await auth.resend_code(confirmation)) == (422, "verification_not_found")


async def test_address_gets_five_codes_in_15_minutes_including_resends(auth):
    confirmation = await auth.receive_code()

    responses = [await auth.resend_code(confirmation) for _ in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]


async def test_address_gets_20_codes_a_day(auth, clock):
    for _ in range(20):
        await auth.receive_code()
        clock.advance_time(minutes=15)

    assert get_error(await auth.request_code()) == (429, "too_many_codes_today")


async def test_reset_replaces_the_password(auth):
    await auth.reset_password(await auth.receive_code("password_reset"), "new password")

    assert (await auth.sign_in(password="new password")).status_code == 200
    assert (await auth.sign_in(password="correct horse")).status_code == 422


async def test_sign_in_code_cannot_reset_the_password(auth):
    assert get_error(await auth.reset_password(await auth.receive_code("sign_in"))) == (422, "code_expired")


async def test_reset_invalidates_other_codes(auth):
    sign_in_confirmation = await auth.receive_code("sign_in")

    await auth.reset_password(await auth.receive_code("password_reset"))

    assert get_error(await auth.confirm_code(sign_in_confirmation)) == (422, "code_expired")


async def test_reset_keeps_the_codes_of_other_addresses(auth):
    other_confirmation = await auth.start_sign_up(email="ben@example.com")

    (await auth.reset_password(await auth.receive_code("password_reset"))).raise_for_status()

    assert (await auth.confirm_code(other_confirmation)).status_code == 200


async def test_queue_timeouts_do_not_use_up_a_correct_reset_code(auth, block_hashing):
    confirmation = await auth.receive_code("password_reset")
    with block_hashing():
        await asyncio.gather(*(auth.reset_password(confirmation) for _ in range(5)))

    assert (await auth.reset_password(confirmation)).status_code == 200
