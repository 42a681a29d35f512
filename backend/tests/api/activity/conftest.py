from datetime import date

import pytest

from app.models.challenge import Challenge, ChallengeEntry
from app.services.join_codes import generate_join_code


@pytest.fixture
async def user(create_user):
    return await create_user(display_name="Ada Brandt")


@pytest.fixture
def create_challenge(insert_row):
    """100 km in October 2026."""

    async def create_challenge(*members, **fields):
        defaults = {
            "name": "Leaf Fall 100",
            "target_km": 100,
            "start_date": date(2026, 10, 1),
            "end_date": date(2026, 10, 31),
            "join_code": generate_join_code(),
        }
        challenge = await insert_row(Challenge(**defaults | fields))
        for member in members:
            await insert_row(ChallengeEntry(challenge_id=challenge.id, user_id=member.id))
        return challenge

    return create_challenge


@pytest.fixture
def list_challenges(client):
    async def list_challenges(user):
        response = await client.get("/me/challenges", headers=user.auth_headers)
        return response.raise_for_status().json()

    return list_challenges


@pytest.fixture
def get_challenge(client):
    async def get_challenge(challenge, user):
        response = await client.get(f"/challenges/{challenge.id}", headers=user.auth_headers)
        return response.raise_for_status().json()

    return get_challenge


@pytest.fixture
def list_weeks(client):
    async def list_weeks(user, today="2026-10-10"):
        response = await client.get("/me/progress", params={"today": today}, headers=user.auth_headers)
        return response.raise_for_status().json()["weeks"]

    return list_weeks
