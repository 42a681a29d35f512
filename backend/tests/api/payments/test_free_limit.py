import pytest

from dev.fake_payment import create_checkout_router
from tests.run_client import get_error


@pytest.fixture
def publish_race(client):
    return lambda race: client.post(f"/races/{race.id}/publish", headers=race.organizer.auth_headers)


@pytest.fixture
def submit_checkout(app, gateways, client, start_checkout):
    app.include_router(create_checkout_router(gateways.payment))

    async def submit_checkout(race, outcome):
        checkout_url = (await start_checkout(race)).json()["checkoutUrl"]
        assert (await client.post(checkout_url, data={"outcome": outcome})).is_redirect

    return submit_checkout


@pytest.fixture
def get_public_limit(client):
    async def get_public_limit(race):
        return (await client.get(f"/public/{race.public_slug}")).json()["athleteLimit"]

    return get_public_limit


async def test_limit_of_50_publishes_without_a_payment(create_race, publish_race):
    draft = await create_race(athlete_limit=50, published_at=None)

    assert (await publish_race(draft)).status_code == 200


async def test_limit_of_51_is_blocked_while_the_payment_is_pending(race, checkout, publish_race):
    assert get_error(await publish_race(race)) == (422, "payment_required")


@pytest.mark.parametrize(("outcome", "expected_status_code"), [("pay", 200), ("decline", 422), ("expire", 422)])
async def test_limit_of_51_publishes_only_when_paid(race, submit_checkout, publish_race, outcome, expected_status_code):
    await submit_checkout(race, outcome)

    assert (await publish_race(race)).status_code == expected_status_code


@pytest.mark.parametrize(("outcome", "expected_limit"), [("pay", 120), ("decline", 50)])
async def test_raised_limit_takes_effect_only_when_paid(client, create_race, submit_checkout, outcome, expected_limit):
    race = await create_race(athlete_limit=50)
    headers = race.organizer.auth_headers
    settings = {"athleteLimit": 120, "isListed": True}
    await client.put(f"/races/{race.id}/registration-settings", json=settings, headers=headers)

    await submit_checkout(race, outcome)

    assert (await client.get(f"/races/{race.id}", headers=headers)).json()["effectiveAthleteLimit"] == expected_limit


async def test_public_race_shows_a_raised_limit_once_it_is_paid(create_race, submit_checkout, get_public_limit):
    race = await create_race(athlete_limit=120)
    unpaid_limit = await get_public_limit(race)

    await submit_checkout(race, "pay")

    assert (unpaid_limit, await get_public_limit(race)) == (50, 120)


async def test_cached_public_race_follows_a_change_of_the_limit(client, create_race, get_public_limit):
    race = await create_race(athlete_limit=30)
    await get_public_limit(race)
    settings = {"athleteLimit": 45, "isListed": True}

    await client.put(f"/races/{race.id}/registration-settings", json=settings, headers=race.organizer.auth_headers)

    assert await get_public_limit(race) == 45
