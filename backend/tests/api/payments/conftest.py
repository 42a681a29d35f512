import pytest


@pytest.fixture
async def race(create_race):
    """A draft above the free limit."""
    return await create_race(athlete_limit=51, published_at=None)


@pytest.fixture
def start_checkout(client):
    return lambda race: client.post(f"/races/{race.id}/checkout", headers=race.organizer.auth_headers)


@pytest.fixture
async def checkout(race, start_checkout, gateways):
    """The processor's open checkout for `race`."""
    (await start_checkout(race)).raise_for_status()
    (checkout,) = gateways.payment.checkouts.values()
    return checkout


@pytest.fixture
def get_payment(client, race):
    async def get_payment():
        return (await client.get(f"/races/{race.id}/payment", headers=race.organizer.auth_headers)).json()

    return get_payment


@pytest.fixture
def is_race_paid(client, race):
    async def is_race_paid():
        return (await client.get(f"/races/{race.id}", headers=race.organizer.auth_headers)).json()["paid"]

    return is_race_paid
