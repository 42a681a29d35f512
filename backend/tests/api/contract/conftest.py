"""Stored data that every path parameter of the API can refer to."""

from datetime import date

import pytest

from tests.run_client import RunClient

NEW_CHALLENGE = {"name": "Leaf Fall 100", "targetKm": 100, "startDate": "2026-10-01", "endDate": "2026-10-31"}


@pytest.fixture
async def organizer(create_user):
    return await create_user(email="organizer@example.com")


@pytest.fixture
def create_resources(client, organizer, create_user, create_race, create_registration):
    """Create a race with a checkout, and a disqualified athlete's run and challenge. Return path parameters."""

    async def create_resources(athlete=None, *, is_draft=False):
        race = await create_race(organizer, athlete_limit=51, **{"published_at": None} if is_draft else {})
        (await client.post(f"/races/{race.id}/checkout", headers=organizer.auth_headers)).raise_for_status()
        athlete = athlete or await create_user()
        await create_registration(race, athlete, birth_date=date(1999, 4, 17), dq_reason="Cut the course")
        run = RunClient(client, athlete, None if is_draft else race)
        await run.create_run()
        await run.complete_run(400, lon=5.0001234)
        challenge = await client.post("/challenges", json=NEW_CHALLENGE, headers=athlete.auth_headers)
        return {
            "challenge_id": challenge.json()["id"],
            "race_id": str(race.id),
            "slug": race.public_slug,
            "code": race.join_code,
            "checkpoint_id": str(race.checkpoints[1].id),
            "bib": 1,
            "run_id": run.id,
        }

    return create_resources
