"""Which run supplies a registration's result when the runner confirms nothing."""

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from app.models.race import Race, RaceMode
from app.models.registration import Registration
from tests.factories import WINDOW_START
from tests.run_client import RunClient

LATER_START = WINDOW_START + timedelta(minutes=30)


async def test_result_counts_from_the_finish_passage(start_run, race, get_result):
    run = await start_run(race)

    await run.upload_track(5000)

    assert await get_result(race) == ("finished", 1243)


async def test_run_that_ends_before_the_finish_is_a_dnf(record_run, race, get_result):
    await record_run(4900, race)

    assert await get_result(race) == ("dnf", None)


async def test_run_recorded_offline_gets_its_result_on_upload(record_run, race, get_result, clock):
    clock.advance_time(hours=6)

    await record_run(5000, race)

    assert await get_result(race) == ("finished", 1243)


async def test_dnf_is_replaced_by_a_new_start(record_run, start_run, race, get_result):
    await record_run(400, race)

    await start_run(race, LATER_START)

    assert await get_result(race) == ("started", None)


async def test_finish_is_not_replaced_by_a_faster_run(record_run, race, get_result):
    await record_run(5000, race)

    second_run = await record_run(5000, race, LATER_START, speed_mps=5)

    assert (await second_run.get_detail())["race"]["isCounted"] is False
    assert await get_result(race) == ("finished", 1243)


async def test_earlier_start_does_not_replace_a_run_on_the_course(start_run, record_run, race, get_result):
    await start_run(race, LATER_START)

    await record_run(1200, race)

    assert await get_result(race) == ("started", None)


async def test_replaced_run_is_counted_again_when_it_finishes_first(start_run, race, get_result):
    first_run = await start_run(race)
    await start_run(race, LATER_START)

    await first_run.upload_track(5000)

    assert await get_result(race) == ("finished", 1243)


async def test_one_of_two_concurrent_finishes_is_counted(start_run, race):
    runs = [await start_run(race), await start_run(race, LATER_START)]

    responses = await asyncio.gather(*(run.upload_track(5000) for run in runs))

    assert sorted(response.json()["race"]["isCounted"] for response in responses) == [False, True]


async def test_new_finish_does_not_clear_a_dq(record_run, race, get_result, update_registration):
    await record_run(400, race)
    await update_registration(dq_reason="Cycled")

    await record_run(5000, race, LATER_START)

    assert await get_result(race) == ("dq", None)


async def test_finish_does_not_clear_a_manual_time(record_run, race, get_result, update_registration):
    await update_registration(manual_time_s=1500)

    await record_run(5000, race)

    assert await get_result(race) == ("finished", 1500)


@pytest.mark.parametrize("decision", [{"dq_reason": "Cycled"}, {"manual_time_s": 1500}])
async def test_new_start_does_not_replace_the_run_behind_a_decision(start_run, race, update_registration, decision):
    first_run = await start_run(race)
    await update_registration(**decision)

    await start_run(race, LATER_START)

    assert (await first_run.get_detail())["race"]["isCounted"] is True


async def test_manual_time_is_not_the_result_of_an_uncounted_run(record_run, race, update_registration, list_runs):
    await record_run(100, race)
    await record_run(2400, race, LATER_START)

    await update_registration(manual_time_s=1500)

    assert [item["race"]["raceTimeS"] for item in (await list_runs())["items"]] == [1500, None]


async def test_mocked_finish_is_under_review(start_run, race):
    run = await start_run(race)

    progress = (await run.upload_track(5000, mocked=True)).json()["race"]

    assert (progress["isUnderReview"], progress["position"]) == (True, None)


async def test_finish_uploaded_after_closing_is_flagged_late(record_run, race, close_race, clock):
    await close_race(race)
    clock.advance_time(minutes=5)

    run = await record_run(5000, race)

    result = (await run.get_detail())["race"]
    assert (result["isCounted"], result["isUnderReview"]) == (True, True)
    assert [(flag["kind"], flag["durationS"]) for flag in result["reviewFlags"]] == [("late_upload", 300)]


async def test_points_after_the_finish_are_not_late(start_run, race, close_race):
    run = await start_run(race)
    await run.upload_track(5000)
    await close_race(race)

    response = await run.complete_run(5200)

    assert response.json()["race"]["isUnderReview"] is False


async def test_dnf_uploaded_after_closing_changes_no_result(record_run, race, close_race, get_result):
    await close_race(race)

    await record_run(1200, race)

    assert await get_result(race) == ("registered", None)


@pytest.mark.parametrize("deleted_model", [Registration, Race])
async def test_deletion_in_mid_run_leaves_a_free_run(start_run, race, execute_statement, deleted_model):
    run = await start_run(race)
    await run.upload_track(400)
    await execute_statement(delete(deleted_model))

    await run.complete_run(1200)

    detail = await run.get_detail()
    assert (detail["kind"], detail["race"], round(detail["distanceM"])) == ("free", None, 1200)


async def test_repeated_creation_succeeds_after_the_registration_is_removed(client, athlete, race, execute_statement):
    run = RunClient(client, athlete, race)
    await run.create_run()
    await execute_statement(delete(Registration))

    response = await run.create_run()

    assert response.status_code == 200


async def test_run_is_timed_again_after_its_course_changes(start_run, race, execute_statement):
    run = await start_run(race)
    await run.upload_track(1200)
    await execute_statement(update(Race).values(mode=RaceMode.VIRTUAL, course_version=1))

    response = await run.upload_track(1600)

    assert response.json()["race"]["passageTimesS"] == [0, 250]


async def test_longer_run_in_a_virtual_race_is_timed_at_the_race_distance(record_run, virtual_race, get_result):
    await record_run(5300, virtual_race, speed_mps=3, lon=100)

    assert await get_result(virtual_race) == ("finished", 1666)


async def test_short_run_in_a_virtual_race_is_a_dnf_with_the_missing_distance(record_run, virtual_race):
    run = await record_run(4970, virtual_race, speed_mps=5)

    result = (await run.get_detail())["race"]

    assert (result["status"], result["missingDistanceM"]) == ("dnf", 30)
