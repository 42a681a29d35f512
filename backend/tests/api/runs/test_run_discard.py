from tests.run_client import RunClient, load_points


async def test_discard_withdraws_the_result(record_run, race, get_result):
    run = await record_run(5000, race)

    await run.discard_run()

    assert await get_result(race) == ("registered", None)


async def test_discard_deletes_the_track(record_run, db):
    run = await record_run(400)

    await run.discard_run()

    assert await load_points(db, run.id) == []


async def test_discard_keeps_the_tracks_of_other_runs(record_run, db):
    other_run = await record_run(400)
    run = await record_run(400)

    await run.discard_run()

    assert len(await load_points(db, other_run.id)) == 101


async def test_discard_keeps_a_dq(record_run, race, get_result, update_registration):
    run = await record_run(5000, race)
    await update_registration(dq_reason="Cycled")

    await run.discard_run()

    assert await get_result(race) == ("dq", None)


async def test_discard_keeps_the_result_of_a_closed_race(record_run, race, close_race, get_result):
    run = await record_run(5000, race)
    await close_race(race)

    await run.discard_run()

    assert await get_result(race) == ("finished", 1243)


async def test_discarding_an_uncounted_run_keeps_the_result(record_run, race, get_result):
    await record_run(5000, race)
    second_run = await record_run(400, race)

    await second_run.discard_run()

    assert await get_result(race) == ("finished", 1243)


async def test_repeated_discard_succeeds(record_run):
    run = await record_run(400)
    await run.discard_run()

    assert (await run.discard_run()).status_code == 204


async def test_discarding_a_run_that_was_never_uploaded_succeeds(client, athlete):
    assert (await RunClient(client, athlete).discard_run()).status_code == 204


async def test_delayed_upload_does_not_restore_a_discarded_run(start_run, list_runs, db):
    run = await start_run()
    await run.discard_run()

    await run.create_run()
    response = await run.complete_run(400)

    assert response.json() == {"nextPointIndex": 101, "isComplete": True, "race": None}
    assert ((await list_runs())["items"], await load_points(db, run.id)) == ([], [])
