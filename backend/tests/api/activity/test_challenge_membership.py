import asyncio
from datetime import date

import pytest

from tests.run_client import get_error


@pytest.fixture
def post_challenge(client, user):
    async def post_challenge(**fields):
        body = {"name": "Leaf Fall 100", "targetKm": 100, "startDate": "2026-10-01", "endDate": "2026-10-31"}
        return await client.post("/challenges", json=body | fields, headers=user.auth_headers)

    return post_challenge


@pytest.fixture
def join_challenge(client, user):
    async def join_challenge(code):
        return await client.post("/me/challenges", json={"code": code}, headers=user.auth_headers)

    return join_challenge


async def test_owner_is_the_first_member(user, post_challenge, list_challenges):
    created = (await post_challenge()).json()

    assert created["memberCount"] == 1
    assert await list_challenges(user) == [created]


async def test_join_code_that_is_in_use_is_generated_again(monkeypatch, create_challenge, post_challenge):
    await create_challenge(join_code="RUN234")
    codes = iter(["RUN234", "RUN567"])
    monkeypatch.setattr("app.services.activity.challenge_membership.generate_join_code", lambda: next(codes))

    assert (await post_challenge()).json()["joinCode"] == "RUN567"


@pytest.mark.parametrize(
    "fields",
    [
        {"name": " "},
        {"name": "a" * 81},
        {"name": "a\x00b"},
        {"targetKm": 0.9},
        {"targetKm": 10_001},
        {"targetKm": "NaN"},
        {"endDate": "2026-09-30"},
        {"startDate": "9999-12-30", "endDate": "9999-12-31"},
    ],
)
async def test_invalid_challenge_is_refused(post_challenge, fields):
    assert get_error(await post_challenge(**fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("end_date", "expected"),
    [("2026-10-01", (201, None)), ("2027-10-01", (201, None)), ("2027-10-02", (422, "challenge_too_long"))],
)
async def test_challenge_lasts_from_1_to_366_days(post_challenge, end_date, expected):
    assert get_error(await post_challenge(endDate=end_date)) == expected


@pytest.mark.parametrize("code", ["RUN234", " run-234 ", "Run 234"])
async def test_join_code_is_read_as_people_type_it(create_challenge, join_challenge, code):
    challenge = await create_challenge(join_code="RUN234")

    assert (await join_challenge(code)).json()["id"] == str(challenge.id)


async def test_run_from_before_joining_counts(user, create_run, create_challenge, join_challenge):
    challenge = await create_challenge()
    await create_run(user)

    assert (await join_challenge(challenge.join_code)).json()["accumulatedKm"] == 5


async def test_joining_twice_at_once_adds_one_member(create_challenge, join_challenge):
    challenge = await create_challenge()

    responses = await asyncio.gather(*(join_challenge(challenge.join_code) for _ in range(2)))

    assert [response.json()["memberCount"] for response in responses] == [1, 1]


@pytest.mark.parametrize("code", ["ZZZZZZ", "?!", "%"])
async def test_unknown_join_code_is_refused(create_challenge, join_challenge, code):
    await create_challenge(join_code="RUN234")

    assert get_error(await join_challenge(code)) == (404, "challenge_code_not_found")


async def test_correct_code_is_refused_after_20_failed_guesses(create_challenge, join_challenge):
    await create_challenge(join_code="RUN234")
    for _ in range(20):
        await join_challenge("ZZZZZZ")

    assert get_error(await join_challenge("RUN234")) == (429, "rate_limited")


async def test_ended_challenge_takes_no_new_member(create_challenge, join_challenge):
    challenge = await create_challenge(end_date=date(2026, 10, 8))

    assert get_error(await join_challenge(challenge.join_code)) == (422, "challenge_ended")


async def test_challenge_can_be_joined_while_any_time_zone_is_on_its_last_day(create_challenge, join_challenge):
    challenge = await create_challenge(end_date=date(2026, 10, 9))

    assert (await join_challenge(challenge.join_code)).status_code == 200


async def test_code_of_an_ended_challenge_still_works_for_a_member(user, create_challenge, join_challenge):
    challenge = await create_challenge(user, end_date=date(2026, 10, 8))

    assert (await join_challenge(challenge.join_code)).status_code == 200


async def test_leaving_removes_only_that_membership(client, user, create_user, create_challenge, list_challenges):
    other_user = await create_user()
    challenge = await create_challenge(user, other_user, owner_id=user.id)
    await create_challenge(user, other_user, name="Harvest 300")

    await client.delete(f"/me/challenges/{challenge.id}", headers=user.auth_headers)

    member_counts = {item["name"]: item["memberCount"] for item in await list_challenges(other_user)}
    assert member_counts == {"Leaf Fall 100": 1, "Harvest 300": 2}
