import asyncio
from datetime import timedelta

import pytest

from tests.factories import WINDOW_START
from tests.run_client import FINISH_PASSAGE_TIMES_S, get_error


async def test_submit_confirms_a_race_run(record_run, race):
    run = await record_run(5000, race)

    detail = (await run.submit_run(race)).json()

    assert (detail["state"], detail["race"]["raceTimeS"]) == ("submitted", 1243)


async def test_free_run_is_timed_on_the_course(record_run, race):
    run = await record_run(5000)

    detail = (await run.submit_run(race)).json()

    assert (detail["kind"], detail["race"]["passageTimesS"]) == ("race", FINISH_PASSAGE_TIMES_S)


async def test_repeated_submit_needs_no_confirmation(record_run, race):
    run = await record_run(5000)
    await run.submit_run(race)

    response = await run.submit_run(race)

    assert response.status_code == 200


async def test_concurrent_copies_of_a_submit_need_no_confirmation(record_run, race):
    run = await record_run(5000)

    responses = await asyncio.gather(*(run.submit_run(race) for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_replacing_a_dnf_needs_no_confirmation(record_run, race, get_result):
    await record_run(400, race)
    run = await record_run(5000)

    await run.submit_run(race)

    assert await get_result(race) == ("finished", 1243)


async def test_replacing_a_finish_needs_confirmation(record_run, race):
    await record_run(5000, race)
    run = await record_run(5000, speed_mps=4.5)

    error = (await run.submit_run(race)).json()

    assert (error["code"], error["details"]) == ("finish_exists", {"raceTimeS": 1243, "newRaceTimeS": 1105})


async def test_confirmed_submit_replaces_a_finish(record_run, race, get_result):
    await record_run(5000, race)
    run = await record_run(5000, race, speed_mps=4.5)

    await run.submit_run(race, replaceFinish=True)

    assert await get_result(race) == ("finished", 1105)


async def test_dnf_never_replaces_a_finish(record_run, race, get_result):
    await record_run(5000, race)
    run = await record_run(400)

    response = await run.submit_run(race, replaceFinish=True)

    assert get_error(response) == (422, "run_does_not_finish")
    assert await get_result(race) == ("finished", 1243)


@pytest.mark.parametrize("decision", [{"dq_reason": "Cycled"}, {"manual_time_s": 1500}])
async def test_submit_cannot_override_the_organizer(record_run, race, update_registration, decision):
    await update_registration(**decision)
    run = await record_run(5000)

    response = await run.submit_run(race, replaceFinish=True)

    assert get_error(response) == (422, "result_decided")


async def test_run_outside_the_window_is_refused(record_run, race):
    run = await record_run(400, started_at=WINDOW_START - timedelta(minutes=3))

    assert get_error(await run.submit_run(race)) == (422, "outside_window")


async def test_run_that_has_not_ended_is_refused(start_run, race):
    run = await start_run()

    assert get_error(await run.submit_run(race)) == (422, "run_incomplete")


async def test_result_of_one_race_cannot_enter_another(record_run, race, virtual_race):
    run = await record_run(5000, race)

    assert get_error(await run.submit_run(virtual_race)) == (422, "run_in_another_race")


async def test_run_with_an_expired_track_is_refused(record_run, race, clock):
    run = await record_run(400)
    clock.advance_time(days=91)

    assert get_error(await run.submit_run(race)) == (422, "track_expired")


async def test_discarded_run_is_refused(record_run, race):
    run = await record_run(400)
    await run.discard_run()

    assert get_error(await run.submit_run(race)) == (404, "run_not_found")


async def test_finish_in_a_closed_race_cannot_be_replaced(record_run, race, close_race):
    await record_run(5000, race)
    run = await record_run(5000)
    await close_race(race)

    assert get_error(await run.submit_run(race, replaceFinish=True)) == (422, "race_closed")


async def test_first_finish_submitted_to_a_closed_race_is_under_review(record_run, race, close_race):
    run = await record_run(5000)
    await close_race(race)

    detail = (await run.submit_run(race)).json()

    assert detail["race"]["isUnderReview"] is True


async def test_confirming_a_result_after_closing_raises_no_flag(record_run, race, close_race):
    run = await record_run(5000, race)
    await close_race(race)

    detail = (await run.submit_run(race)).json()

    assert detail["race"]["reviewFlags"] == []
