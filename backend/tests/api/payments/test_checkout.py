import asyncio

import pytest

from tests.run_client import get_error


async def test_price_is_quoted_before_any_checkout(get_payment):
    assert await get_payment() == {
        "status": None,
        "isExpired": False,
        "checkoutUrl": None,
        "price": 29,
        "currency": "USD",
        "freeAthleteLimit": 50,
    }


async def test_zero_decimal_price_is_not_divided(get_payment, settings):
    settings.race_price_currency = "jpy"

    payment = await get_payment()

    assert (payment["price"], payment["currency"]) == (2900, "JPY")


async def test_started_checkout_is_pending_with_its_link(checkout, get_payment):
    payment = await get_payment()

    assert (payment["status"], payment["checkoutUrl"]) == ("pending", checkout.session.url)


async def test_pending_payment_keeps_the_price_of_its_checkout(checkout, get_payment, settings):
    settings.race_price_minor_units = 3900

    assert (await get_payment())["price"] == 29


async def test_concurrent_starts_share_one_checkout(race, start_checkout, get_payment, gateways):
    # Fills the connection pool. Otherwise the first request ends while the others are still connecting.
    await asyncio.gather(*(get_payment() for _ in range(5)))

    responses = await asyncio.gather(*(start_checkout(race) for _ in range(5)))

    (checkout,) = gateways.payment.checkouts.values()
    assert {response.json()["checkoutUrl"] for response in responses} == {checkout.session.url}


@pytest.mark.parametrize("outcome", ["decline", "expire"])
async def test_retry_opens_a_new_checkout(race, checkout, start_checkout, gateways, outcome):
    checkout.apply_outcome(outcome)

    payment = (await start_checkout(race)).json()

    _, new_checkout = gateways.payment.checkouts.values()
    assert (payment["status"], payment["isExpired"]) == ("pending", False)
    assert payment["checkoutUrl"] == new_checkout.session.url


async def test_paid_race_gets_no_second_checkout(race, checkout, start_checkout, gateways):
    checkout.apply_outcome("pay")

    payment = (await start_checkout(race)).json()

    assert (payment["status"], payment["checkoutUrl"]) == ("paid", None)
    assert len(gateways.payment.checkouts) == 1


async def test_pending_payment_is_reconciled_when_its_webhook_is_lost(checkout, get_payment, is_race_paid):
    checkout.apply_outcome("pay")

    assert (await get_payment())["status"] == "paid"
    assert await is_race_paid()


async def test_payment_stays_pending_while_the_processor_is_unavailable(checkout, get_payment, gateways):
    gateways.payment.is_available = False

    assert (await get_payment())["status"] == "pending"


async def test_unavailable_processor_leaves_the_payment_not_started(race, start_checkout, get_payment, gateways):
    gateways.payment.is_available = False

    assert get_error(await start_checkout(race)) == (503, "payment_unavailable")
    assert (await get_payment())["status"] is None


async def test_free_race_cannot_be_paid(create_race, start_checkout):
    race = await create_race(athlete_limit=50)

    assert get_error(await start_checkout(race)) == (422, "payment_not_needed")


async def test_closed_race_cannot_be_paid(create_race, start_checkout, clock):
    race = await create_race(athlete_limit=51, closed_at=clock.now)

    assert get_error(await start_checkout(race)) == (422, "payment_not_needed")


async def test_return_page_links_to_the_app_and_marks_nothing_paid(client, race, checkout, is_race_paid):
    response = await client.get(checkout.return_url)

    assert f'href="chipless://races/{race.id}/payment"' in response.text
    assert not await is_race_paid()


@pytest.mark.parametrize(("method", "path"), [("GET", "payment"), ("POST", "checkout")])
async def test_only_the_organizer_reaches_the_payment(client, create_race, create_user, method, path):
    race = await create_race(athlete_limit=51)
    other_user = await create_user()

    response = await client.request(method, f"/races/{race.id}/{path}", headers=other_user.auth_headers)

    assert get_error(response) == (403, "not_organizer")
