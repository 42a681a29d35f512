"""Rules that hold for several kinds of edit."""

import asyncio

import pytest
from sqlalchemy import select, text

from app.models.race import Race, RaceMode
from app.models.run import RunSource
from app.services.courses.course_editing import begin_course_change
from app.services.runs.race_entries import validate_entry
from dev.synthetic_tracks import build_circular_loop

TIMEOUT_S = 30
COURSE_EDITS = {
    "file": lambda editor: editor.upload_points(build_circular_loop(2000)),
    "distance": lambda editor: editor.set_distance(3000),
    "mode": lambda editor: editor.update_basics(mode="live"),
    "added_checkpoint": lambda editor: editor.add_checkpoint(2500),
    "checkpoint_radius": lambda editor: editor.update_checkpoint(1, radius_m=40),
    "removed_checkpoint": lambda editor: editor.remove_checkpoint(1),
}
LOCKABLE_EDITS = COURSE_EDITS | {"laps": lambda editor: editor.set_lap_count(2)}
RANKING_EDITS = COURSE_EDITS | {
    "name": lambda editor: editor.update_basics(name="Park Run", mode="virtual"),
    "categories": lambda editor: editor.set_categories([]),
}
OTHER_EDITS = {
    "settings": lambda editor: editor.set_settings(),
    "publish": lambda editor: editor.publish_race(),
    "delete": lambda editor: editor.delete_race(),
}


def parametrize_edits(edits):
    return pytest.mark.parametrize("send_edit", edits.values(), ids=edits.keys())


@pytest.fixture
async def editor(create_editor):
    """A virtual race with a course file admits a distance as well as a file."""
    return await create_editor(mode=RaceMode.VIRTUAL)


async def wait_until_blocking(db):
    """Return once another connection waits for a lock that db holds."""
    statement = text(
        "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    async with asyncio.timeout(TIMEOUT_S):
        while not await db.scalar(statement):
            pass


@parametrize_edits(LOCKABLE_EDITS | RANKING_EDITS | OTHER_EDITS)
async def test_only_the_organizer_edits_a_race(create_editor, create_user, send_edit):
    editor = await create_editor(user=await create_user())

    assert (await send_edit(editor)).status_code == 403


@parametrize_edits(LOCKABLE_EDITS)
async def test_course_is_fixed_once_an_athlete_has_started(editor, create_registration, send_edit):
    await create_registration(editor.race, passage_times_s=[])

    assert (await send_edit(editor)).json()["code"] == "course_locked"


async def test_start_in_another_race_does_not_fix_the_course(editor, create_race, create_registration):
    await create_registration(await create_race(), passage_times_s=[])

    assert (await editor.set_distance(3000)).status_code == 200


async def test_course_is_fixed_once_an_athlete_has_a_manual_time(editor, create_registration):
    await create_registration(editor.race, manual_time_s=1452)

    assert (await editor.set_distance(3000)).json()["code"] == "course_locked"


@pytest.mark.parametrize(("manual_time_s", "expected_has_started"), [(None, False), (1452, True)])
async def test_race_reports_a_manual_time_as_a_start(editor, create_registration, manual_time_s, expected_has_started):
    await create_registration(editor.race, manual_time_s=manual_time_s)

    assert (await editor.get_race())["hasStartedAthlete"] is expected_has_started


async def test_course_of_a_closed_race_is_fixed(editor, clock):
    clock.advance_time(days=2)

    assert (await editor.add_checkpoint(2500)).json()["code"] == "race_closed"


@parametrize_edits(COURSE_EDITS)
async def test_course_edit_increments_course_version(editor, db, send_edit):
    await send_edit(editor)

    assert await db.scalar(select(Race.course_version)) == 1


@parametrize_edits(RANKING_EDITS)
async def test_edit_sends_a_ranking_event(editor, list_notified_race_ids, send_edit):
    await send_edit(editor)

    assert await list_notified_race_ids() == [editor.race.id]


async def test_starting_run_waits_for_a_course_change_to_commit(editor, create_registration, context, db, clock):
    registration = await create_registration(editor.race)
    await begin_course_change(db, await db.get_one(Race, editor.race.id), clock.now)

    async with context.engine.begin() as connection:
        entry_task = asyncio.create_task(
            validate_entry(connection, editor.race.id, registration.user_id, RunSource.PHONE, clock.now, clock.now)
        )
        await wait_until_blocking(db)
        await db.commit()
        entry = await entry_task

    assert entry.course_version == 1
