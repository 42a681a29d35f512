"""What happens to a checkout when its race becomes free, is closed or is deleted."""

import pytest

from tests.run_client import get_error


@pytest.fixture
def set_athlete_limit(client, race):
    async def set_athlete_limit(athlete_limit):
        path = f"/races/{race.id}/registration-settings"
        body = {"athleteLimit": athlete_limit, "isListed": True}
        return await client.put(path, json=body, headers=race.organizer.auth_headers)

    return set_athlete_limit


@pytest.fixture
def delete_draft(client, race):
    return lambda: client.delete(f"/races/{race.id}", headers=race.organizer.auth_headers)


@pytest.mark.parametrize(("athlete_limit", "expected_status"), [(50, "expired"), (51, "open")])
async def test_only_a_free_limit_expires_the_checkout(checkout, set_athlete_limit, athlete_limit, expected_status):
    await set_athlete_limit(athlete_limit)

    assert checkout.session.status == expected_status


async def test_lowering_the_limit_records_a_payment_whose_webhook_is_late(checkout, set_athlete_limit):
    checkout.apply_outcome("pay")

    assert (await set_athlete_limit(50)).json()["paid"]


async def test_limit_can_be_lowered_while_the_processor_is_unavailable(checkout, set_athlete_limit, gateways):
    gateways.payment.is_available = False

    assert (await set_athlete_limit(50)).json()["athleteLimit"] == 50


async def test_closing_a_race_expires_its_checkout(client, create_race, start_checkout, gateways):
    race = await create_race(athlete_limit=51)
    await start_checkout(race)

    await client.post(f"/races/{race.id}/close", headers=race.organizer.auth_headers)

    assert [checkout.session.status for checkout in gateways.payment.checkouts.values()] == ["expired"]


async def test_deleting_a_draft_expires_its_checkout(checkout, delete_draft):
    response = await delete_draft()

    assert (response.status_code, checkout.session.status) == (204, "expired")


async def test_deletion_is_refused_while_the_checkout_cannot_be_expired(checkout, delete_draft, gateways):
    gateways.payment.is_available = False

    assert get_error(await delete_draft()) == (503, "payment_unavailable")


async def test_deletion_is_refused_after_a_payment_whose_webhook_is_late(checkout, delete_draft):
    checkout.apply_outcome("pay")

    assert get_error(await delete_draft()) == (422, "payment_submitted")


async def test_deletion_is_refused_while_a_delayed_payment_is_processing(checkout, delete_draft):
    checkout.session.status = "complete"

    assert get_error(await delete_draft()) == (422, "payment_submitted")


async def test_draft_with_a_recorded_payment_can_be_deleted(checkout, get_payment, delete_draft):
    checkout.apply_outcome("pay")
    await get_payment()

    assert (await delete_draft()).status_code == 204
