import pytest
from sqlalchemy import select

from app.gateways.identity import ProviderUnavailableError
from app.models.challenge import Challenge, ChallengeEntry
from tests.run_client import RunClient, get_error


@pytest.fixture
def delete_account(client, user):
    return lambda: client.delete("/me", headers=user.auth_headers)


async def test_only_anonymous_sessions_remain_after_the_only_user_is_deleted(
    auth, user, record_run, create_draft_with_checkout, create_registration, find_tables, delete_account
):
    await auth.sign_in_with_apple()
    await auth.sign_in(password="wrong")
    await auth.request_code()
    await record_run(user, 400)
    await create_registration(await create_draft_with_checkout(user), user)

    await delete_account()

    assert (await find_tables(), await find_tables(user.id)) == ({"auth_sessions"}, set())


async def test_shared_races_and_challenges_hold_no_data_of_the_deleted_user(
    user, create_user, create_race, create_registration, record_run, insert_challenge, find_tables, delete_account
):
    race = await create_race(organizer=user)
    await create_registration(race, user)
    run = await record_run(user, 5000, race)
    await insert_challenge(user, await create_user())

    await delete_account()

    for value in (user.id, run.id, "ada@example.com", "Ada Brandt"):
        assert await find_tables(value) == set()


async def test_published_race_loses_the_name_of_its_course_file(user, create_race, find_tables, delete_account):
    await create_race(organizer=user)

    await delete_account()

    assert await find_tables("canal.gpx") == set()


async def test_draft_of_another_organizer_is_unchanged(client, create_race, delete_account):
    draft = await create_race(published_at=None)

    await delete_account()

    response = await client.get(f"/races/{draft.id}", headers=draft.organizer.auth_headers)
    assert response.raise_for_status().json()["course"]["fileName"] == "canal.gpx"


async def test_published_race_and_results_of_other_athletes_remain(
    client, user, create_race, create_registration, delete_account
):
    race = await create_race(organizer=user)
    other = await create_registration(race, passage_times_s=[0, 300, 600, 900, 1200, 1500])

    await delete_account()

    registration = (await client.get(f"/races/{race.id}", headers=other.user.auth_headers)).json()["registration"]
    assert (registration["status"], registration["raceTimeS"]) == ("finished", 1500)


async def test_challenge_remains_for_its_other_members(db, user, create_user, insert_challenge, delete_account):
    member = await create_user()
    await insert_challenge(user, member)

    await delete_account()

    rows = await db.execute(select(Challenge.owner_id, ChallengeEntry.user_id).join(ChallengeEntry))
    assert rows.all() == [(None, member.id)]


async def test_ranking_drops_the_user(client, user, create_user, create_race, create_registration, delete_account):
    race = await create_race()
    await create_registration(race, user, passage_times_s=[0, 200])
    await create_registration(race, await create_user(display_name="Ben Okafor"), passage_times_s=[0, 300])

    await delete_account()

    ranking = (await client.get(f"/public/{race.public_slug}/ranking")).text
    assert ("Ada Brandt" in ranking, "Ben Okafor" in ranking) == (False, True)


async def test_deletion_notifies_the_rankings(
    user, create_race, create_registration, notified_race_ids, delete_account
):
    race = await create_race()
    await create_registration(race, user)

    await delete_account()

    assert notified_race_ids == [race.id]


async def test_deletion_revokes_the_session(client, user, delete_account):
    await delete_account()

    assert get_error(await client.get("/me", headers=user.auth_headers)) == (401, "account_deleted")


async def test_upload_from_another_phone_reports_the_deletion(client, user, delete_account):
    run = RunClient(client, user)
    await run.create_run()

    await delete_account()

    assert get_error(await run.upload_points([])) == (401, "account_deleted")


async def test_deletion_revokes_the_apple_token(auth, user, gateways, delete_account):
    await auth.sign_in_with_apple()

    await delete_account()

    assert gateways.identity.revoked_tokens == ["refresh-token-for-code-1"]


async def test_deletion_succeeds_while_apple_is_unavailable(auth, user, gateways, monkeypatch, delete_account):
    async def refuse_revocation(_):
        raise ProviderUnavailableError("POST /auth/revoke to Apple failed")

    await auth.sign_in_with_apple()
    monkeypatch.setattr(gateways.identity, "revoke_apple_token", refuse_revocation)

    assert (await delete_account()).status_code == 204


async def test_deletion_expires_the_checkout_of_a_draft(user, gateways, create_draft_with_checkout, delete_account):
    await create_draft_with_checkout(user)

    await delete_account()

    assert [checkout.session.status for checkout in gateways.payment.checkouts.values()] == ["expired"]


async def test_deletion_expires_the_checkout_of_a_published_race(client, user, gateways, create_race, delete_account):
    race = await create_race(user, athlete_limit=51)
    await client.post(f"/races/{race.id}/checkout", headers=user.auth_headers)

    await delete_account()

    assert [checkout.session.status for checkout in gateways.payment.checkouts.values()] == ["expired"]


async def test_deletion_succeeds_while_the_card_processor_is_unavailable(
    user, gateways, create_draft_with_checkout, delete_account
):
    await create_draft_with_checkout(user)
    gateways.payment.is_available = False

    assert (await delete_account()).status_code == 204
