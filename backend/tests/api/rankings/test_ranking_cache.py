import asyncio
from datetime import date
from unittest.mock import patch

import pytest
from sqlalchemy import delete

from app.models.registration import Registration
from app.models.user import Sex
from app.services.rankings import ranking_cache_entry
from app.services.rankings.ranking_cache_entry import RankingCacheEntry
from app.services.rankings.ranking_events import notify_ranking_changed
from tests.run_client import RunClient

WAIT_TIMEOUT_S = 30


@pytest.fixture
def add_guests(db, clock):
    async def add_guests(race, guest_count):
        fields = {"race_id": race.id, "birth_date": date(2000, 1, 1), "sex": Sex.MALE, "created_at": clock.now}
        db.add_all(Registration(bib=100 + index, guest_name=f"Guest {index}", **fields) for index in range(guest_count))
        await db.commit()

    return add_guests


async def test_small_race_reads_its_own_write(race, create_registration, store_passages, fetch_view):
    registration = await create_registration(race, passage_times_s=[0])
    await fetch_view()

    await store_passages(registration, [0, 300])

    assert (await fetch_view())["page"]["rows"][0]["timeS"] == 300


async def test_large_race_is_rebuilt_only_after_its_interval(
    context, clock, race, create_registration, add_guests, store_passages, fetch_view
):
    registration = await create_registration(race, passage_times_s=[0])
    await add_guests(race, 500)
    encoder = await context.ranking_cache.get_encoder(race.id)
    await store_passages(registration, [0, 300])

    view_before_interval = await fetch_view()
    clock.advance_time(seconds=1)
    await context.ranking_cache.wait_for_change(encoder, WAIT_TIMEOUT_S)

    assert view_before_interval["page"]["rows"][0]["timeS"] == 0
    assert (await fetch_view())["page"]["rows"][0]["timeS"] == 300


async def test_concurrent_readers_share_one_rebuild(context, clock, race):
    entry = RankingCacheEntry(context.engine, clock.get_time, race.id)

    encoders = await asyncio.gather(*(entry.rebuild_if_changed() for _ in range(30)))

    assert len(set(encoders)) == 1


async def test_failed_rebuild_is_repeated_for_the_changed_athletes_only(
    context, clock, race, create_registration, store_passages
):
    registration = await create_registration(race, passage_times_s=[0])
    await create_registration(race)
    entry = RankingCacheEntry(context.engine, clock.get_time, race.id)
    _, unchanged_athlete = (await entry.rebuild_if_changed()).snapshot.ranking.athletes
    await store_passages(registration, [0, 300])
    entry.mark_changed(registration.id)
    with patch.object(ranking_cache_entry, "load_athletes", side_effect=TimeoutError), pytest.raises(TimeoutError):
        await entry.rebuild_if_changed()

    athletes = (await entry.rebuild_if_changed()).snapshot.ranking.athletes

    assert athletes[0].passage_times_s == [0, 300]
    assert athletes[1] is unchanged_athlete


async def test_overtaken_athlete_gets_a_new_position_and_gap(race, create_registration, store_passages, fetch_view):
    await create_registration(race, passage_times_s=[0, 300])
    registration = await create_registration(race, passage_times_s=[0])
    await fetch_view()

    await store_passages(registration, [0, 280])

    row = (await fetch_view(pinnedBib=1))["pinnedRow"]
    assert (row["position"], row["gapS"]) == (2, 20)


async def test_removed_registration_leaves_the_ranking(db, race, create_registration, fetch_view):
    registration = await create_registration(race)
    await fetch_view(search="1")

    await db.execute(delete(Registration))
    await notify_ranking_changed(db, race.id, registration.id)
    await db.commit()

    assert (await fetch_view(search="1"))["page"]["rows"] == []


async def test_automatic_close_turns_started_into_dnf_without_an_event(clock, race, create_registration, fetch_view):
    await create_registration(race, passage_times_s=[0, 300])
    clock.now = race.closes_at
    clock.advance_time(seconds=-1)
    await fetch_view()

    clock.advance_time(seconds=1)
    view = await fetch_view()

    assert view["summary"]["status"] == "closed"
    assert view["page"]["rows"][0]["section"] == "dnf"


async def test_idle_race_is_evicted(context, clock, race):
    encoder = await context.ranking_cache.get_encoder(race.id)

    clock.advance_time(minutes=2)
    await context.ranking_cache.maintain_entries()

    assert await context.ranking_cache.get_encoder(race.id) is not encoder


async def test_upload_response_has_a_position_that_includes_its_passage(client, race, create_registration):
    await create_registration(race, passage_times_s=[0, 200])
    registration = await create_registration(race)
    run = RunClient(client, registration.user, race)
    await run.create_run()

    response = await run.upload_track(2100)

    assert response.json()["race"]["position"] == 1
    assert response.json()["race"]["athleteCount"] == 2


async def test_unchanged_view_answers_304(client, race):
    path = f"/public/{race.public_slug}/ranking"
    etag = (await client.get(path)).headers["ETag"]

    assert (await client.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_changed_view_has_another_etag(client, race, create_registration, store_passages):
    registration = await create_registration(race, passage_times_s=[0])
    path = f"/public/{race.public_slug}/ranking"
    etag = (await client.get(path)).headers["ETag"]

    await store_passages(registration, [0, 300])

    assert (await client.get(path, headers={"If-None-Match": etag})).status_code == 200


@pytest.mark.parametrize(("accepted_encoding", "expected_encoding"), [("gzip, br", "gzip"), ("identity", None)])
async def test_body_is_compressed_on_request(client, race, accepted_encoding, expected_encoding):
    response = await client.get(f"/public/{race.public_slug}", headers={"Accept-Encoding": accepted_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["name"] == "Canal 5K"
