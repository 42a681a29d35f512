import asyncio
from datetime import date, timedelta
from uuid import uuid4

import pytest

from app.models.challenge import Challenge, ChallengeEntry
from tests.factories import WINDOW_END, WINDOW_START
from tests.run_client import RunClient, get_error


@pytest.fixture
async def challenge(insert_row):
    dates = {"start_date": date(2026, 10, 1), "end_date": date(2026, 10, 31)}
    return await insert_row(Challenge(name="Leaf Fall 100", target_km=100, join_code="OCT234", **dates))


async def test_race_run_marks_the_registration_started(race, start_run, get_result):
    await start_run(race)

    assert await get_result(race) == ("started", None)


async def test_repeated_creation_returns_the_upload_cursor(start_run):
    run = await start_run()
    await run.upload_track(36)

    response = await run.create_run()

    assert response.json() == {"nextPointIndex": 10, "isComplete": False, "race": None}


async def test_concurrent_creations_of_one_run_all_succeed(client, athlete, race):
    run = RunClient(client, athlete, race)

    responses = await asyncio.gather(*(run.create_run() for _ in range(8)))

    assert {response.json()["race"]["isCounted"] for response in responses} == {True}


async def test_run_is_refused_without_consent(client, create_user):
    user = await create_user(consent_at=None)

    response = await RunClient(client, user).create_run()

    assert get_error(response) == (403, "consent_required")


@pytest.mark.parametrize(("withdrawal_offset_s", "expected_status"), [(1, 200), (-1, 403)])
async def test_withdrawal_refuses_only_later_starts(client, create_user, withdrawal_offset_s, expected_status):
    withdrawn_at = WINDOW_START + timedelta(seconds=withdrawal_offset_s)
    user = await create_user(consent_at=None, consent_withdrawn_at=withdrawn_at)

    response = await RunClient(client, user).create_run()

    assert response.status_code == expected_status


async def test_run_may_start_before_the_latest_consent(client, create_user, clock):
    user = await create_user(consent_at=clock.now, consent_withdrawn_at=WINDOW_START - timedelta(days=1))

    response = await RunClient(client, user).create_run()

    assert response.status_code == 200


async def test_race_run_requires_a_registration(client, athlete, create_race):
    response = await RunClient(client, athlete, await create_race()).create_run()

    assert get_error(response) == (422, "not_registered")


async def test_race_run_requires_a_published_race(client, athlete, create_race):
    response = await RunClient(client, athlete, await create_race(published_at=None)).create_run()

    assert get_error(response) == (404, "race_not_found")


@pytest.mark.parametrize(
    ("started_at", "expected"),
    [
        (WINDOW_START - timedelta(seconds=121), (422, "outside_window")),
        (WINDOW_START - timedelta(seconds=120), (200, None)),
        (WINDOW_END + timedelta(seconds=120), (200, None)),
        (WINDOW_END + timedelta(seconds=121), (422, "outside_window")),
    ],
)
async def test_window_has_a_tolerance_of_two_minutes(client, athlete, race, clock, started_at, expected):
    clock.advance_time(hours=2)

    response = await RunClient(client, athlete, race, started_at).create_run()

    assert get_error(response) == expected


@pytest.mark.parametrize(("ahead_s", "expected"), [(600, (200, None)), (601, (422, "start_in_future"))])
async def test_race_run_starts_at_most_ten_minutes_in_the_future(client, athlete, race, clock, ahead_s, expected):
    response = await RunClient(client, athlete, race, clock.now + timedelta(seconds=ahead_s)).create_run()

    assert get_error(response) == expected


async def test_refused_race_run_can_be_saved_as_a_free_run(client, athlete, create_race):
    run = RunClient(client, athlete, await create_race())
    await run.create_run()

    await run.create_run(kind="free")

    assert (await run.get_detail())["kind"] == "free"


async def test_run_for_a_joined_challenge_names_the_challenge(client, athlete, challenge, insert_row):
    await insert_row(ChallengeEntry(challenge_id=challenge.id, user_id=athlete.id))
    run = RunClient(client, athlete)

    await run.create_run(kind="challenge", challengeId=str(challenge.id))

    detail = await run.get_detail()
    assert (detail["kind"], detail["challengeName"]) == ("challenge", "Leaf Fall 100")


async def test_run_for_a_left_challenge_is_a_free_run(client, athlete, challenge, create_user, insert_row):
    other_member = await create_user()
    await insert_row(ChallengeEntry(challenge_id=challenge.id, user_id=other_member.id))
    run = RunClient(client, athlete)

    await run.create_run(kind="challenge", challengeId=str(challenge.id))

    assert (await run.get_detail())["kind"] == "free"


async def test_run_for_a_deleted_challenge_is_a_free_run(client, athlete):
    run = RunClient(client, athlete)

    await run.create_run(kind="challenge", challengeId=str(uuid4()))

    assert (await run.get_detail())["kind"] == "free"
