import pytest

from app.services.accounts.data_export import stream_export


@pytest.fixture
def export_data(client):
    async def export_data(user):
        return (await client.get("/me/export", headers=user.auth_headers)).raise_for_status().json()

    return export_data


async def test_profile_is_exported_without_the_password_hash(user, export_data):
    assert (await export_data(user))["profile"] == {
        "id": str(user.id),
        "displayName": "Ada Brandt",
        "email": "ada@example.com",
        "birthDate": None,
        "sex": None,
        "units": "km",
        "consentAt": "2025-10-10T08:30:00Z",
        "consentWithdrawnAt": None,
        "createdAt": "2025-10-10T08:30:00Z",
    }


async def test_platform_identity_is_exported_without_its_refresh_token(auth, user, export_data):
    await auth.sign_in_with_apple()

    assert (await export_data(user))["platformIdentities"] == [{"provider": "apple", "subject": "apple-1"}]


async def test_run_is_exported_with_its_track(user, record_run, export_data):
    await record_run(user, 400)

    (run,) = (await export_data(user))["runs"]

    assert (run["movingTimeS"], len(run["trackPoints"])) == (100, 101)
    assert run["trackPoints"][0] == {"t": 1_791_619_200_000, "lat": 52, "lon": 5, "accuracyM": 5, "mocked": False}


async def test_long_track_is_complete_and_in_order(user, record_run, export_data):
    await record_run(user, 18_000)

    (run,) = (await export_data(user))["runs"]

    assert [point["t"] for point in run["trackPoints"]] == list(range(1_791_619_200_000, 1_791_623_701_000, 1000))


async def test_chunks_hold_one_page_of_points_and_no_connection(context, user, record_run):
    await record_run(user, 18_000)

    chunks = [(chunk, context.engine.pool.checkedout()) async for chunk in stream_export(context, user.id)]

    assert max(chunk.count('"lat"') for chunk, _ in chunks) == 2000
    assert {connection_count for _, connection_count in chunks} == {0}


async def test_expired_tracks_are_omitted_before_the_nightly_job(user, record_run, clock, export_data):
    await record_run(user, 400)
    await record_run(user, 800)

    clock.advance_time(days=91)

    assert [run["trackPoints"] for run in (await export_data(user))["runs"]] == [[], []]


async def test_registration_is_exported(user, create_race, create_registration, export_data):
    await create_registration(await create_race(), user, dq_reason="Cut the course")

    (registration,) = (await export_data(user))["registrations"]

    expected = {"raceName": "Canal 5K", "bib": 1, "birthDate": "2000-01-01", "dqReason": "Cut the course"}
    assert expected.items() <= registration.items()


async def test_organized_race_is_exported_with_its_payment(user, create_draft_with_checkout, export_data):
    await create_draft_with_checkout(user)

    export = await export_data(user)

    assert [race["name"] for race in export["organizedRaces"]] == ["Draft 10K"]
    assert [(payment["amount"], payment["status"]) for payment in export["payments"]] == [(2900, "pending")]


async def test_joined_challenge_is_exported(user, create_user, insert_challenge, export_data):
    await insert_challenge(await create_user(), user)

    (challenge,) = (await export_data(user))["challenges"]

    assert (challenge["name"], challenge["isJoined"], challenge["isOwner"]) == ("Leaf Fall 100", True, False)


async def test_export_holds_nothing_of_another_user(
    auth, user, create_user, record_run, create_draft_with_checkout, create_registration, insert_challenge, export_data
):
    await auth.sign_in_with_apple()
    await record_run(user, 400)
    await create_registration(await create_draft_with_checkout(user), user)
    await insert_challenge(user)

    export = await export_data(await create_user())

    assert [key for key, value in export.items() if value] == ["exportedAt", "profile"]
