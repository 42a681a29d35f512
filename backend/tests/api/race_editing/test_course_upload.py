import pytest

from app.services.courses import course_upload
from app.services.courses.gpx_import import import_gpx
from dev.synthetic_tracks import build_gpx, build_straight_course, build_street_loop

MEBIBYTE = 1024 * 1024


async def test_5_km_gpx_gives_6_checkpoints(empty_draft_editor):
    race = (await empty_draft_editor.upload_points(build_street_loop(5000))).json()

    distances_m = [checkpoint["distanceFromStartM"] for checkpoint in race["checkpoints"]]
    assert distances_m == [0, 1000, 2000, 3000, 4000, pytest.approx(5000, abs=1)]


async def test_new_file_replaces_the_course_and_its_laps(editor):
    await editor.upload_points(build_street_loop(1500))
    await editor.set_lap_count(3)

    await editor.upload_points(build_straight_course(2000))

    race = await editor.get_race()
    assert (round(race["courseDistanceM"]), race["course"]["lapCount"], len(race["checkpoints"])) == (2000, 1, 3)


@pytest.mark.parametrize(
    ("data", "expected_details"),
    [
        (b"not a course", {"cause": "not_xml"}),
        (build_gpx(build_straight_course(500)[:1]), {"cause": "too_few_points", "value": 1, "limit": 2}),
    ],
    ids=["not_xml", "too_few_points"],
)
async def test_invalid_file_is_refused_with_its_cause(editor, data, expected_details):
    error = (await editor.upload_file(data)).json()

    assert error["message"].startswith("Course file invalid")
    assert (error["code"], error["details"]) == ("course_file_invalid", expected_details)


async def test_invalid_file_keeps_the_previous_course(editor):
    expected_race = await editor.get_race()

    await editor.upload_file(b"not a course")

    assert await editor.get_race() == expected_race


async def test_file_of_exactly_20_mb_is_accepted(editor):
    response = await editor.upload_file(build_gpx(build_straight_course(2000)).ljust(20 * MEBIBYTE))

    assert response.status_code == 200


async def test_file_one_byte_over_20_mb_is_refused_with_the_limit(editor):
    response = await editor.upload_file(bytes(20 * MEBIBYTE + 1))

    assert response.json()["details"] == {"cause": "too_large", "value": 20_971_521, "limit": 20_971_520}


async def test_body_far_over_20_mb_returns_413(editor):
    assert (await editor.upload_file(bytes(21 * MEBIBYTE))).status_code == 413


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("S%C3%A3o%20Jo%C3%A3o.gpx", "São João.gpx"),
        ("park%00.gpx", "park.gpx"),
        ("x" * 200, "x" * 80),
        (" ", "course.gpx"),
    ],
)
async def test_file_name_is_sanitized(editor, file_name, expected_name):
    response = await editor.upload_file(build_gpx(build_straight_course(2000)), file_name)

    assert response.json()["course"]["fileName"] == expected_name


async def test_parsing_holds_no_database_connection(editor, context, monkeypatch):
    connection_counts = []

    async def count_connections_and_import(data):
        connection_counts.append(context.engine.pool.checkedout())
        return await import_gpx(data)

    monkeypatch.setattr(course_upload, "import_gpx", count_connections_and_import)

    await editor.upload_points(build_straight_course(2000))

    assert connection_counts == [0]


async def test_upload_is_refused_when_an_athlete_starts_during_parsing(editor, create_registration, monkeypatch):
    async def start_athlete_and_import(data):
        await create_registration(editor.race, passage_times_s=[0])
        return await import_gpx(data)

    monkeypatch.setattr(course_upload, "import_gpx", start_athlete_and_import)

    response = await editor.upload_points(build_straight_course(2000))

    assert response.json()["code"] == "course_locked"


async def test_uploads_are_rate_limited(create_editor, create_user):
    editor = await create_editor(user=await create_user())

    status_codes = [(await editor.upload_file(b"")).status_code for _ in range(21)]

    assert status_codes[-2:] == [403, 429]


async def test_upload_without_a_token_gets_401_before_its_body_is_read(client, editor):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"--x--")
        yield b"--x--"

    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    response = await client.post(f"/races/{editor.race.id}/gpx", headers=headers, content=stream_body())

    assert (response.status_code, read_chunks) == (401, [])
