import csv
import io

import pytest

from app.models.user import Units


def parse_rows(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


@pytest.fixture
def export_rows(send_request):
    async def export_rows():
        return parse_rows(await send_request("GET", "/results.csv"))

    return export_rows


async def test_file_is_utf8_with_a_byte_order_mark_and_every_column(
    race, create_user, create_registration, send_request
):
    user = await create_user(display_name="Zoë Müller")
    await create_registration(race, user, passage_times_s=[0, 290, 585, 879, 1170, 1452])

    response = await send_request("GET", "/results.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.decode() == (
        "\ufeffPosition,Category position,Bib,Name,Category,Status,Time,Pace per km,Timing,"
        "Km 1 time,Km 1 split,Km 2 time,Km 2 split,Km 3 time,Km 3 split,Km 4 time,Km 4 split,"
        "Finish time,Finish split\r\n"
        "1,1,1,Zoë Müller,F 18–29,Finished,0:24:12,0:04:50,phone,"
        "0:04:50,0:04:50,0:09:45,0:04:55,0:14:39,0:04:54,0:19:30,0:04:51,0:24:12,0:04:42\r\n"
    )


async def test_equal_times_share_a_position(create_finisher, export_rows):
    for time_s in [1320, 1260, 1200, 1260]:
        await create_finisher(time_s)

    assert [(row["Position"], row["Time"]) for row in await export_rows()] == [
        ("1", "0:20:00"),
        ("2", "0:21:00"),
        ("2", "0:21:00"),
        ("4", "0:22:00"),
    ]


async def test_category_position_counts_within_the_category(race, create_finisher, export_rows):
    await create_finisher(1200, category_id=None)
    await create_finisher(1300)

    assert [(row["Position"], row["Category position"]) for row in await export_rows()] == [("1", ""), ("2", "1")]


async def test_unranked_athletes_have_a_status_and_no_position(
    race, create_registration, create_finisher, export_rows, clock
):
    await create_registration(race)
    await create_finisher(1200, dq_reason="Rode a bicycle")
    await create_registration(race, passage_times_s=[0, 300], run_fields={"ended_at": clock.now})
    await create_finisher(1300, is_flagged=True)

    assert [(row["Position"], row["Status"]) for row in await export_rows()] == [
        ("", "Under review"),
        ("", "DNF"),
        ("", "DQ"),
        ("", "Not started"),
    ]


async def test_manual_time_is_marked(race, create_registration, export_rows):
    await create_registration(race, manual_time_s=36_065)

    (row,) = await export_rows()

    assert (row["Time"], row["Timing"]) == ("10:01:05", "manual")


async def test_missed_checkpoint_leaves_both_adjacent_splits_empty(race, create_registration, export_rows):
    await create_registration(race, passage_times_s=[0, 300, None, 900, 1200, 1500])

    (row,) = await export_rows()

    assert [row[name] for name in ("Km 2 time", "Km 2 split", "Km 3 time", "Km 3 split")] == ["", "", "0:15:00", ""]


async def test_pace_uses_the_units_of_the_organizer(client, create_user, create_race, create_registration):
    race = await create_race(await create_user(units=Units.MILES))
    await create_registration(race, manual_time_s=1500)

    (row,) = parse_rows(await client.get(f"/races/{race.id}/results.csv", headers=race.organizer.auth_headers))

    assert row["Pace per mi"] == "0:08:03"


async def test_checkpoint_names_use_the_units_of_the_organizer(client, create_user, create_race, create_registration):
    race = await create_race(await create_user(units=Units.MILES))
    await create_registration(race, passage_times_s=[0, 300])

    (row,) = parse_rows(await client.get(f"/races/{race.id}/results.csv", headers=race.organizer.auth_headers))

    assert row["Mi 0.62 time"] == "0:05:00"


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@ada", "'@ada"),
        ("Ada;=1+1", "Ada;'=1+1"),
        ("10-14", "'10-14"),
        ('Anne-Marie "Ace", Jr.', 'Anne-Marie "Ace", Jr.'),
    ],
)
async def test_name_stays_text(race, create_user, create_registration, export_rows, name, expected_cell):
    await create_registration(race, await create_user(display_name=name))

    (row,) = await export_rows()

    assert row["Name"] == expected_cell
