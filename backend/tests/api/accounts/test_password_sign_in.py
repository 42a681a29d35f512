import asyncio

import pytest

from app.services.accounts import passwords
from app.services.accounts.passwords import PasswordHasher, calculate_password_hash
from tests.run_client import get_error


async def fail_sign_ins(auth, attempt_count):
    return await asyncio.gather(*(auth.sign_in(password="wrong") for _ in range(attempt_count)))


async def test_token_opens_the_profile(auth, client, user):
    token = (await auth.sign_in()).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["displayName"] == "Ada Brandt"


async def test_case_and_surrounding_spaces_of_the_address_are_ignored(auth, user):
    assert (await auth.sign_in(email=" ADA@example.com ")).status_code == 200


async def test_wrong_password_is_not_401(auth, user):
    assert get_error(await auth.sign_in(password="wrong")) == (422, "invalid_credentials")


async def test_unknown_address_gets_the_answer_of_a_wrong_password(auth, user):
    wrong_password_response = await auth.sign_in(password="wrong")

    response = await auth.sign_in(email="nobody@example.com")

    assert (response.status_code, response.json()) == (422, wrong_password_response.json())


async def test_unknown_address_also_costs_one_hash(auth, monkeypatch):
    hashed_passwords = []
    monkeypatch.setattr(passwords, "calculate_password_hash", hashed_passwords.append)

    await auth.sign_in(email="nobody@example.com")

    assert hashed_passwords == ["correct horse"]


async def test_account_without_a_password_refuses_any_password(auth, create_user):
    await create_user(email="ada@example.com", password_hash=None)

    assert get_error(await auth.sign_in()) == (422, "invalid_credentials")


@pytest.mark.parametrize(
    ("stored_password", "typed_password", "expected_status"),
    [
        pytest.param("x" * 72 + "a", "x" * 72 + "b", 422, id="difference-after-72-bytes"),
        pytest.param("pass\x00word", "pass\x00word", 200, id="nul"),
        pytest.param("caf\u00e9 latte", "cafe\u0301 latte", 200, id="decomposed-accent"),
    ],
)
async def test_unusual_password(auth, create_user, stored_password, typed_password, expected_status):
    await create_user(email="ada@example.com", password_hash=calculate_password_hash(stored_password))

    assert (await auth.sign_in(password=typed_password)).status_code == expected_status


async def test_no_connection_is_held_during_hashing(auth, user, context, monkeypatch):
    connection_counts = []

    async def count_connections(*_):
        connection_counts.append(context.engine.pool.checkedout())

    monkeypatch.setattr(PasswordHasher, "verify_password", count_connections)
    monkeypatch.setattr(PasswordHasher, "hash_password", count_connections)

    await auth.sign_in()
    await auth.start_sign_up()
    await auth.reset_password(await auth.receive_code("password_reset"))

    assert connection_counts == [0, 0, 0]


async def test_reset_during_verification_refuses_the_old_password(auth, user, monkeypatch):
    async def accept_after_reset(*_):
        await auth.reset_password(await auth.receive_code("password_reset"))
        return True

    monkeypatch.setattr(PasswordHasher, "verify_password", accept_after_reset)

    assert get_error(await auth.sign_in()) == (422, "invalid_credentials")


async def test_queue_timeout_returns_503(auth, user, block_hashing):
    with block_hashing():
        response = await auth.sign_in()

    assert (*get_error(response), response.headers["Retry-After"]) == (503, "unavailable", "2")


async def test_queue_timeouts_do_not_count_as_wrong_passwords(auth, user, block_hashing):
    with block_hashing():
        await asyncio.gather(*(auth.sign_in() for _ in range(10)))

    assert (await auth.sign_in()).status_code == 200


async def test_ten_failures_block_the_correct_password(auth, user):
    await fail_sign_ins(auth, 10)

    response = await auth.sign_in()

    assert (*get_error(response), response.headers["Retry-After"]) == (429, "too_many_passwords", "900")


async def test_concurrent_guesses_for_an_unknown_address_stop_at_ten(auth):
    responses = await fail_sign_ins(auth, 15)

    assert sorted(response.status_code for response in responses) == [422] * 10 + [429] * 5


async def test_block_ends_after_15_minutes(auth, user, clock):
    await fail_sign_ins(auth, 10)

    clock.advance_time(minutes=15)

    assert (await auth.sign_in()).status_code == 200


async def test_success_clears_earlier_failures(auth, user):
    await fail_sign_ins(auth, 9)
    await auth.sign_in()

    assert (await auth.sign_in()).status_code == 200


async def test_blocked_user_can_sign_in_with_a_code(auth, user):
    await fail_sign_ins(auth, 10)

    assert (await auth.confirm_code(await auth.receive_code())).status_code == 200
