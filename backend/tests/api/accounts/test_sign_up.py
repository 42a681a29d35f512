import json

import pytest

from app.core.errors import UnavailableError
from tests.run_client import get_error

SIGN_UP = {"displayName": "Ada Brandt", "email": "ada@example.com", "password": "correct horse"}


async def test_confirmed_code_creates_an_account_without_consent(auth):
    confirmation = await auth.start_sign_up()

    result = (await auth.confirm_code(confirmation)).json()

    assert result["isNewAccount"] is True
    assert (result["user"]["displayName"], result["user"]["consentAt"]) == ("Ada Brandt", None)


async def test_no_account_exists_before_confirmation(auth, find_tables):
    await auth.start_sign_up()

    assert await find_tables("ada@example.com") == {"email_verifications"}


async def test_address_is_stored_trimmed_and_in_lower_case(auth):
    confirmation = await auth.start_sign_up(email="  Ada@Example.COM ")

    response = await auth.confirm_code(confirmation)

    assert response.json()["user"]["email"] == "ada@example.com"


async def test_password_is_not_stored_in_plain_text(auth, find_tables):
    await auth.start_sign_up(password="correct horse")

    assert await find_tables("correct horse") == set()


async def test_later_sign_up_by_someone_else_does_not_set_the_password(auth):
    own_confirmation = await auth.start_sign_up(password="own password")
    await auth.start_sign_up(password="other password")

    await auth.confirm_code(own_confirmation)

    assert (await auth.sign_in(password="own password")).status_code == 200
    assert (await auth.sign_in(password="other password")).status_code == 422


async def test_code_of_another_sign_up_does_not_confirm_this_one(auth, monkeypatch):
    codes = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(codes))
    own_confirmation = await auth.start_sign_up(password="own password")
    await auth.start_sign_up(password="other password")

    response = await auth.confirm_code(own_confirmation | {"code": "222222"})

    assert get_error(response) == (422, "code_incorrect")


async def test_sign_up_with_a_known_address_signs_in_to_that_account(auth, user):
    confirmation = await auth.start_sign_up(display_name="Someone Else")

    result = (await auth.confirm_code(confirmation)).json()

    assert (result["user"]["displayName"], result["isNewAccount"]) == ("Ada Brandt", False)


async def test_sign_up_with_a_known_address_keeps_the_password(auth, user):
    await auth.confirm_code(await auth.start_sign_up(password="other password"))

    assert (await auth.sign_in(password="correct horse")).status_code == 200


async def test_mail_does_not_contain_the_requested_name(auth, gateways):
    await auth.start_sign_up(display_name="Visit example.org")

    assert "example.org" not in gateways.mail.messages[-1].body


async def refuse_message(*_):
    raise UnavailableError("mail_unavailable", "The message could not be sent", 30)


async def test_mail_failure_is_reported(client, gateways, monkeypatch):
    monkeypatch.setattr(gateways.mail, "send_message", refuse_message)

    assert get_error(await client.post("/auth/sign-up", json=SIGN_UP)) == (503, "mail_unavailable")


async def test_unsent_mail_does_not_count_toward_the_code_limit(client, gateways, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(gateways.mail, "send_message", refuse_message)
        for _ in range(20):
            await client.post("/auth/sign-up", json=SIGN_UP)

    assert (await client.post("/auth/sign-up", json=SIGN_UP)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", "x" * 81),
        ("email", "ada@example"),
        ("email", "ada@example.com\r\nBcc: eve@example.com"),
        pytest.param("email", "ada\ud800@example.com", id="email-surrogate"),
        pytest.param("email", "=?utf-8?q?ada?=@example.com", id="email-encoded-word"),
        ("password", "1234567"),
        ("password", "x" * 129),
        pytest.param("password", "password\ud800", id="password-surrogate"),
    ],
)
async def test_invalid_field_is_named(client, field, value):
    content = json.dumps(SIGN_UP | {field: value})

    response = await client.post("/auth/sign-up", content=content, headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["details"]) == (422, {"field": field})
