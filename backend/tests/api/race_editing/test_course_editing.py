import pytest

from app.models.race import RaceMode
from dev.synthetic_tracks import build_circular_loop


async def test_laps_multiply_the_distance_and_regenerate_checkpoints(editor):
    await editor.upload_points(build_circular_loop(1670))

    race = (await editor.set_lap_count(3)).json()

    assert (race["courseDistanceM"], len(race["checkpoints"])) == (pytest.approx(5010, abs=1), 6)


async def test_generated_checkpoints_have_the_index_of_their_lap(editor):
    await editor.upload_points(build_circular_loop(1670))

    race = (await editor.set_lap_count(3)).json()

    assert [checkpoint["lapIndex"] for checkpoint in race["checkpoints"]] == [0, 0, 1, 1, 2, 2]


async def test_added_checkpoint_has_the_index_of_its_lap(editor):
    await editor.upload_points(build_circular_loop(1670))
    await editor.set_lap_count(3)

    race = (await editor.add_checkpoint(3500)).json()

    assert race["checkpoints"][4]["lapIndex"] == 2


async def test_unchanged_lap_count_keeps_edited_checkpoints(editor):
    await editor.remove_checkpoint(2)

    assert len((await editor.set_lap_count(1)).json()["checkpoints"]) == 5


async def test_laps_need_a_loop(editor):
    assert (await editor.set_lap_count(2)).json()["code"] == "course_not_loop"


async def test_laps_need_a_course_file(empty_draft_editor):
    assert (await empty_draft_editor.set_lap_count(2)).json()["code"] == "course_required"


async def test_laps_cannot_exceed_250_km(editor):
    await editor.upload_points(build_circular_loop(10_000))

    error = (await editor.set_lap_count(26)).json()

    assert (error["code"], error["details"]) == ("course_too_long", {"limit": 250_000})


async def test_virtual_distance_replaces_the_course_file(create_editor):
    editor = await create_editor(mode=RaceMode.VIRTUAL)

    await editor.set_distance(2500)

    race = await editor.get_race()
    assert race["course"] is None
    assert [checkpoint["distanceFromStartM"] for checkpoint in race["checkpoints"]] == [0, 1000, 2000, 2500]


@pytest.mark.parametrize("distance_m", [99, 250_001])
async def test_virtual_distance_stays_within_the_course_limits(create_editor, distance_m):
    editor = await create_editor(mode=RaceMode.VIRTUAL)

    assert (await editor.set_distance(distance_m)).json()["details"] == {"field": "courseDistanceM"}


async def test_live_race_refuses_a_distance_without_a_file(editor):
    assert (await editor.set_distance(5000)).json()["code"] == "live_race_needs_file"


async def test_live_race_keeps_its_course_when_it_becomes_virtual(editor):
    race = (await editor.update_basics(mode="virtual")).json()

    assert (race["mode"], race["courseDistanceM"]) == ("virtual", 5000)


async def test_draft_without_a_file_loses_its_distance_when_it_becomes_live(create_editor):
    editor = await create_editor(mode=RaceMode.VIRTUAL, course=None, published_at=None)

    race = (await editor.update_basics(mode="live")).json()

    assert (race["courseDistanceM"], race["checkpoints"]) == (None, [])


async def test_published_race_without_a_file_cannot_become_live(create_editor):
    editor = await create_editor(mode=RaceMode.VIRTUAL, course=None)

    assert (await editor.update_basics(mode="live")).json()["code"] == "live_race_needs_file"
