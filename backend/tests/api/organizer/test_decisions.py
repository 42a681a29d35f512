from uuid import uuid4

import pytest

from app.models.race import Race
from tests.run_client import RunClient, get_error

DISQUALIFICATION = {"reason": "Cut the course"}
MANUAL_TIME = {"timeS": 1452, "reason": "Battery died"}


@pytest.fixture
def get_public_rows(client, race):
    async def get_public_rows():
        rows = (await client.get(f"/public/{race.public_slug}/ranking")).json()["page"]["rows"]
        return [(row["section"], row["position"], row["timeS"]) for row in rows]

    return get_public_rows


@pytest.fixture
def send_decision(send_request, get_public_rows):
    """Cache the ranking first, so that a decision that sends no ranking event fails the test."""

    async def send_decision(method, path, body=None):
        await get_public_rows()
        (await send_request(method, path, body)).raise_for_status()

    return send_decision


async def test_disqualification_removes_the_position(create_finisher, send_decision, get_public_rows):
    await create_finisher(1500)

    await send_decision("PUT", "/registrations/1/disqualification", DISQUALIFICATION)

    assert await get_public_rows() == [("dq", None, None)]


async def test_runner_sees_their_own_dq_reason(client, race, create_finisher, send_decision):
    registration = await create_finisher(1500)

    await send_decision("PUT", "/registrations/1/disqualification", DISQUALIFICATION)

    detail = (await client.get(f"/races/{race.id}", headers=registration.user.auth_headers)).json()
    assert detail["registration"]["dqReason"] == "Cut the course"


async def test_undoing_a_disqualification_restores_the_result(create_finisher, send_decision, get_public_rows):
    await create_finisher(1500, dq_reason="Cut the course")

    await send_decision("DELETE", "/registrations/1/disqualification")

    assert await get_public_rows() == [("finished", 1, 1500)]


@pytest.mark.parametrize("reason", ["", "  ", "x" * 201, "a\x00b"], ids=["empty", "blank", "long", "nul"])
async def test_disqualification_needs_a_valid_reason(create_finisher, send_request, reason):
    await create_finisher(1500)

    response = await send_request("PUT", "/registrations/1/disqualification", {"reason": reason})

    assert get_error(response) == (422, "invalid_request")


async def test_manual_time_finishes_an_athlete_on_the_course(race, create_registration, send_decision, get_public_rows):
    await create_registration(race, passage_times_s=[0, 300])

    await send_decision("PUT", "/registrations/1/manual-time", MANUAL_TIME)

    assert await get_public_rows() == [("finished", 1, 1452)]


async def test_gps_time_stays_beside_a_manual_time(create_finisher, send_decision, get_roster):
    await create_finisher(1500)

    await send_decision("PUT", "/registrations/1/manual-time", MANUAL_TIME)

    (entry,) = await get_roster()
    assert (entry["raceTimeS"], entry["gpsTimeS"], entry["manualTimeReason"]) == (1452, 1500, "Battery died")


async def test_undoing_a_manual_time_restores_the_gps_result(create_finisher, send_decision, get_public_rows):
    await create_finisher(1500, manual_time_s=1452, manual_time_reason="Battery died")

    await send_decision("DELETE", "/registrations/1/manual-time")

    assert await get_public_rows() == [("finished", 1, 1500)]


@pytest.mark.parametrize(
    ("time_s", "expected_code"), [(416, "manual_time_too_fast"), (0, "invalid_request"), (360_000, "invalid_request")]
)
async def test_impossible_manual_time_is_refused(create_finisher, send_request, time_s, expected_code):
    await create_finisher(1500)

    response = await send_request("PUT", "/registrations/1/manual-time", MANUAL_TIME | {"timeS": time_s})

    assert get_error(response) == (422, expected_code)


async def test_accepted_result_enters_the_ranking(create_finisher, send_decision, get_public_rows):
    registration = await create_finisher(1500, is_flagged=True)

    await send_decision("PUT", "/registrations/1/acceptance", {"runId": str(registration.run_id)})

    assert await get_public_rows() == [("finished", 1, 1500)]


async def test_undoing_an_acceptance_returns_the_result_to_review(create_finisher, send_decision, get_roster):
    registration = await create_finisher(1500, is_flagged=True)
    await send_decision("PUT", "/registrations/1/acceptance", {"runId": str(registration.run_id)})

    await send_decision("DELETE", "/registrations/1/acceptance")

    assert (await get_roster())[0]["isUnderReview"]


async def test_acceptance_of_a_replaced_run_is_refused(create_finisher, send_request):
    await create_finisher(1500, is_flagged=True)

    response = await send_request("PUT", "/registrations/1/acceptance", {"runId": str(uuid4())})

    assert get_error(response) == (422, "review_outdated")


async def test_removed_runner_leaves_the_ranking(create_finisher, send_decision, get_public_rows):
    await create_finisher(1500)

    await send_decision("DELETE", "/registrations/1")

    assert await get_public_rows() == []


async def test_runner_removed_during_the_race_keeps_their_run(client, race, create_registration, send_decision):
    run = RunClient(client, (await create_registration(race)).user, race)
    await run.create_run()
    await run.upload_track(2000)

    await send_decision("DELETE", "/registrations/1")
    await run.complete_run(5000)

    detail = await run.get_detail()
    assert (round(detail["distanceM"]), detail["movingTimeS"]) == (5000, 1250)


@pytest.mark.parametrize(
    ("bib", "expected_error"), [(1, (404, "registration_not_found")), (2**31, (422, "invalid_request"))]
)
async def test_bib_that_is_not_in_the_race_is_refused(
    create_race, create_registration, send_request, bib, expected_error
):
    await create_registration(await create_race())

    assert get_error(await send_request("DELETE", f"/registrations/{bib}")) == expected_error


async def test_closing_turns_athletes_on_the_course_into_dnf(race, create_registration, send_decision, get_public_rows):
    await create_registration(race, passage_times_s=[0, 300])

    await send_decision("POST", "/close")

    ((section, position, _),) = await get_public_rows()
    assert (section, position) == ("dnf", None)


async def test_organizer_corrects_a_result_after_closing(race, create_registration, send_decision, get_public_rows):
    await create_registration(race, passage_times_s=[0, 300])
    await send_decision("POST", "/close")

    await send_decision("PUT", "/registrations/1/manual-time", MANUAL_TIME)

    assert await get_public_rows() == [("finished", 1, 1452)]


async def test_closing_again_keeps_the_first_closing_time(race, send_decision, clock, db):
    await send_decision("POST", "/close")
    clock.advance_time(minutes=5)

    await send_decision("POST", "/close")

    assert (await db.get_one(Race, race.id)).closed_at.isoformat() == "2026-10-10T08:30:00+00:00"


async def test_draft_cannot_be_closed(client, create_race):
    draft = await create_race(published_at=None)

    response = await client.post(f"/races/{draft.id}/close", headers=draft.organizer.auth_headers)

    assert get_error(response) == (422, "race_is_draft")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/registrations", None),
        ("POST", "/registrations", {"name": "Edith Moor", "birthDate": "1990-05-01", "sex": "F"}),
        ("DELETE", "/registrations/1", None),
        ("PUT", "/registrations/1/disqualification", DISQUALIFICATION),
        ("DELETE", "/registrations/1/disqualification", None),
        ("PUT", "/registrations/1/manual-time", MANUAL_TIME),
        ("DELETE", "/registrations/1/manual-time", None),
        ("PUT", "/registrations/1/acceptance", {"runId": "00000000-0000-0000-0000-000000000001"}),
        ("DELETE", "/registrations/1/acceptance", None),
        ("POST", "/close", None),
        ("GET", "/results.csv", None),
        ("PUT", "/award-settings", {"hasOnePrizePerAthlete": True}),
    ],
)
async def test_runner_cannot_use_an_organizer_route(client, race, create_finisher, method, path, body):
    runner = (await create_finisher(1500)).user

    response = await client.request(method, f"/races/{race.id}{path}", json=body, headers=runner.auth_headers)

    assert get_error(response) == (403, "not_organizer")
