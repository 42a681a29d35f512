import asyncio
from uuid import uuid4

import pytest

from tests.run_client import get_error

GUEST = {"name": "Edith Moor", "birthDate": "1990-05-01", "sex": "F"}


@pytest.fixture
def add_guest(client):
    def add_guest(race, **fields):
        return client.post(f"/races/{race.id}/registrations", json=GUEST | fields, headers=race.organizer.auth_headers)

    return add_guest


async def test_roster_lists_every_status_in_bib_order(race, create_registration, create_finisher, get_roster, clock):
    await create_registration(race)
    await create_registration(race, passage_times_s=[0, 300])
    await create_finisher(1500)
    await create_registration(race, passage_times_s=[0], run_fields={"ended_at": clock.now})
    await create_finisher(1200, dq_reason="Rode a bicycle")

    roster = await get_roster()

    assert [entry["status"] for entry in roster] == ["registered", "started", "finished", "dnf", "dq"]


async def test_roster_omits_the_athletes_of_other_races(create_race, create_registration, get_roster):
    await create_registration(await create_race())

    assert await get_roster() == []


async def test_athlete_on_course_has_last_checkpoint_and_upload_time(race, create_registration, get_roster, clock):
    await create_registration(race, passage_times_s=[0, None, 610], run_fields={"last_upload_at": clock.now})

    (entry,) = await get_roster()

    assert (entry["lastCheckpointOrder"], entry["lastUploadAt"]) == (2, "2026-10-10T08:30:00Z")


async def test_flagged_finish_carries_its_figures(create_finisher, get_roster):
    await create_finisher(1500, is_flagged=True)

    (entry,) = await get_roster()

    assert entry["isUnderReview"]
    assert entry["review"]["flags"] == [{"kind": "short_distance", "distanceM": 320, "afterCheckpointIndex": 2}]


async def test_acceptance_of_another_run_leaves_a_finish_under_review(create_finisher, get_roster):
    await create_finisher(1500, is_flagged=True, accepted_run_id=uuid4())

    (entry,) = await get_roster()

    assert entry["isUnderReview"]


async def test_guest_gets_the_next_bib_and_a_category(race, create_registration, add_guest):
    await create_registration(race)

    response = await add_guest(race)

    assert response.json() == {
        "bib": 2,
        "name": "Edith Moor",
        "status": "registered",
        "isUnderReview": False,
        "isGuest": True,
        "categoryName": "F 30–44",
    }


async def test_guest_can_be_added_after_closing(create_race, add_guest, clock):
    race = await create_race(closed_at=clock.now)

    assert (await add_guest(race)).status_code == 201


async def test_guest_cannot_be_added_to_a_draft(create_race, add_guest):
    race = await create_race(published_at=None)

    assert get_error(await add_guest(race)) == (422, "race_is_draft")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        pytest.param(" Edith\u00a0 Moor\n", "Edith Moor", id="whitespace"),
        pytest.param("Rene\u0301e", "Renée", id="decomposed accent"),
        pytest.param("\ufeffEdith\u200b Moor", "Edith Moor", id="zero-width space"),
        pytest.param("Edith \u202eMoor", "Edith Moor", id="direction override"),
        pytest.param("נועה כהן", "נועה כהן", id="right-to-left"),
        pytest.param("🏃\u200d♀\ufe0f", "🏃\u200d♀\ufe0f", id="joined emoji"),
    ],
)
async def test_guest_name_is_normalized(race, add_guest, name, expected_name):
    assert (await add_guest(race, name=name)).json()["name"] == expected_name


@pytest.mark.parametrize("name", [" ", "\u200b", "\u200d \u200d", "Edith\x00", "Edith\x9b"])
async def test_invisible_name_or_control_character_is_refused(race, add_guest, name):
    assert (await add_guest(race, name=name)).json()["details"] == {"field": "name"}


@pytest.mark.parametrize("fields", [{"name": "x" * 81}, {"birthDate": "2027-01-01"}, {"sex": "any"}])
async def test_invalid_guest_is_refused(race, add_guest, fields):
    assert (await add_guest(race, **fields)).status_code == 422


async def test_guests_cannot_take_an_unpaid_race_past_the_free_limit(create_race, add_guest):
    race = await create_race(athlete_limit=120)
    for _ in range(49):
        await add_guest(race)

    responses = await asyncio.gather(*(add_guest(race) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
