from datetime import datetime

import pytest

from tests.run_client import RunClient, get_error


@pytest.fixture
def withdraw_consent(client):
    async def withdraw_consent(user, time):
        body = {"withdrawnAt": f"2026-10-10T{time}:00Z"}
        return await client.post("/me/consent/withdraw", json=body, headers=user.auth_headers)

    return withdraw_consent


@pytest.fixture
def start_run(client):
    async def start_run(user, time):
        started_at = datetime.fromisoformat(f"2026-10-10T{time}:00Z")
        return await RunClient(client, user, started_at=started_at).create_run()

    return start_run


async def test_update_changes_only_the_given_field(client, user):
    await client.patch("/me", json={"units": "mi"}, headers=user.auth_headers)

    profile = (await client.get("/me", headers=user.auth_headers)).json()
    assert (profile["units"], profile["displayName"]) == ("mi", "Ada Brandt")


async def test_update_cannot_change_the_address(client, user):
    response = await client.patch("/me", json={"email": "other@example.com"}, headers=user.auth_headers)

    assert response.json()["email"] == "ada@example.com"


async def test_rename_is_stored(client, user):
    await client.patch("/me", json={"displayName": " Ada  Vasik "}, headers=user.auth_headers)

    assert (await client.get("/me", headers=user.auth_headers)).json()["displayName"] == "Ada Vasik"


async def test_rename_notifies_the_rankings(client, user, create_race, create_registration, notified_race_ids):
    race = await create_race()
    await create_registration(race, user)

    await client.patch("/me", json={"displayName": "Ada Vasik"}, headers=user.auth_headers)

    assert notified_race_ids == [race.id]


async def test_consent_keeps_the_time_of_its_first_acceptance(client, create_user, clock):
    user = await create_user(consent_at=None)
    await client.put("/me/consent", headers=user.auth_headers)
    clock.advance_time(hours=1)

    response = await client.put("/me/consent", headers=user.auth_headers)

    assert response.json()["consentAt"] == "2026-10-10T08:30:00Z"


async def test_withdrawal_clears_consent(user, withdraw_consent):
    assert (await withdraw_consent(user, "08:30")).json()["consentAt"] is None


async def test_run_from_before_an_offline_withdrawal_is_accepted(user, withdraw_consent, start_run):
    await withdraw_consent(user, "08:10")

    assert (await start_run(user, "08:09")).is_success


@pytest.mark.parametrize("start_time", ["08:10", "08:11"])
async def test_run_at_or_after_an_offline_withdrawal_is_refused(user, withdraw_consent, start_run, start_time):
    await withdraw_consent(user, "08:10")

    assert get_error(await start_run(user, start_time)) == (403, "consent_required")


async def test_withdrawal_dated_in_the_future_applies_now(user, withdraw_consent, start_run):
    await withdraw_consent(user, "23:00")

    assert get_error(await start_run(user, "08:31")) == (403, "consent_required")


async def test_withdrawal_without_earlier_consent_permits_no_run(create_user, withdraw_consent, start_run):
    user = await create_user(consent_at=None)

    await withdraw_consent(user, "08:10")

    assert get_error(await start_run(user, "08:09")) == (403, "consent_required")


async def test_consent_can_be_given_again(client, user, withdraw_consent, start_run):
    await withdraw_consent(user, "08:10")

    await client.put("/me/consent", headers=user.auth_headers)

    assert (await start_run(user, "08:30")).is_success
