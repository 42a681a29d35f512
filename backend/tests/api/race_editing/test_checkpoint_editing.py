import pytest

from app.models.race import RaceMode
from dev.synthetic_tracks import build_circular_loop
from tests.factories import build_checkpoint


def list_distances_m(race):
    return [checkpoint["distanceFromStartM"] for checkpoint in race["checkpoints"]]


async def test_added_checkpoint_is_ordered_by_distance(editor):
    await editor.add_checkpoint(2500)

    assert list_distances_m(await editor.get_race()) == [0, 1000, 2000, 2500, 3000, 4000, 5000]


async def test_moved_checkpoint_lies_on_the_course(editor):
    checkpoint = (await editor.update_checkpoint(1, distance_m=1112)).json()["checkpoints"][1]

    assert (checkpoint["lat"], checkpoint["lon"]) == pytest.approx((52.01, 5), abs=1e-5)


async def test_checkpoint_can_move_past_its_neighbors(editor):
    await editor.update_checkpoint(1, distance_m=3500)

    assert list_distances_m(await editor.get_race()) == [0, 2000, 3000, 3500, 4000, 5000]


async def test_checkpoint_at_the_end_of_a_lap_lies_at_the_start(editor):
    await editor.upload_points(build_circular_loop(1600))
    await editor.set_lap_count(3)

    checkpoint = (await editor.add_checkpoint(3200)).json()["checkpoints"][4]

    assert (checkpoint["lat"], checkpoint["lon"]) == pytest.approx((45.5152, -122.6784), abs=1e-5)


async def test_checkpoint_of_a_race_without_a_file_has_no_coordinate(create_editor):
    editor = await create_editor(mode=RaceMode.VIRTUAL, course=None)

    checkpoint = (await editor.add_checkpoint(500)).json()["checkpoints"][1]

    assert (checkpoint["distanceFromStartM"], checkpoint["lat"]) == (500, None)


async def test_removal_renumbers_the_remaining_checkpoints(editor):
    race = (await editor.remove_checkpoint(2)).json()

    assert list_distances_m(race) == [0, 1000, 3000, 4000, 5000]
    assert [checkpoint["order"] for checkpoint in race["checkpoints"]] == [0, 1, 2, 3, 4]


async def test_removed_checkpoint_is_not_found(editor):
    await editor.remove_checkpoint(2)

    assert (await editor.remove_checkpoint(2)).status_code == 404


async def test_finish_takes_a_radius(editor):
    assert (await editor.update_checkpoint(5, radius_m=45)).json()["checkpoints"][5]["radiusM"] == 45


@pytest.mark.parametrize("radius_m", [14, 101])
async def test_radius_outside_its_limits_is_refused(editor, radius_m):
    assert (await editor.update_checkpoint(1, radius_m=radius_m)).json()["details"] == {"field": "radiusM"}


@pytest.mark.parametrize("order", [0, 5])
async def test_start_and_finish_cannot_move(editor, order):
    assert (await editor.update_checkpoint(order, distance_m=2500)).json()["code"] == "checkpoint_fixed"


@pytest.mark.parametrize("order", [0, 5])
async def test_start_and_finish_cannot_be_removed(editor, order):
    assert (await editor.remove_checkpoint(order)).json()["code"] == "checkpoint_fixed"


@pytest.mark.parametrize(
    ("distance_m", "expected_code"),
    [(1049, "checkpoint_too_close"), (5000, "checkpoint_too_close"), (5100, "checkpoint_past_finish")],
)
async def test_unusable_checkpoint_distance_is_refused(editor, distance_m, expected_code):
    assert (await editor.add_checkpoint(distance_m)).json()["code"] == expected_code


async def test_checkpoints_may_be_exactly_50_m_apart(editor):
    assert (await editor.add_checkpoint(1050)).status_code == 201


async def test_checkpoint_needs_a_course(empty_draft_editor):
    assert (await empty_draft_editor.add_checkpoint(500)).json()["code"] == "course_required"


async def test_checkpoint_count_is_limited(create_editor):
    editor = await create_editor(checkpoints=[build_checkpoint(order) for order in range(300)])

    assert (await editor.add_checkpoint(500)).json()["code"] == "too_many_checkpoints"


@pytest.mark.parametrize(("radius_m", "expected_code"), [(80, None), (100, "checkpoint_radius_too_large")])
async def test_finish_radius_cannot_contain_a_whole_lap(editor, radius_m, expected_code):
    await editor.upload_points(build_circular_loop(300))
    finish = (await editor.set_lap_count(8)).json()["checkpoints"][-1]

    response = await editor.send_request("PUT", f"/checkpoints/{finish['id']}", json={"radiusM": radius_m})

    assert response.json().get("code") == expected_code


async def test_radius_of_an_added_checkpoint_cannot_contain_a_whole_lap(editor):
    await editor.upload_points(build_circular_loop(300))

    response = await editor.send_request("POST", "/checkpoints", json={"distanceFromStartM": 150, "radiusM": 100})

    assert response.json()["code"] == "checkpoint_radius_too_large"
