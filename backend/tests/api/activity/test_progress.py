from datetime import datetime

import pytest


async def test_user_without_runs_has_twelve_empty_weeks(user, list_weeks):
    weeks = await list_weeks(user)

    assert [(week["distanceM"], week["movingTimeS"], week["runCount"]) for week in weeks] == [(0, 0, 0)] * 12


@pytest.mark.parametrize(
    ("today", "expected_mondays"),
    [
        ("2026-10-11", ("2026-07-20", "2026-10-05")),
        ("2026-10-12", ("2026-07-27", "2026-10-12")),
        ("2027-01-01", ("2026-10-12", "2026-12-28")),
    ],
)
async def test_weeks_end_with_the_week_of_the_phone_date(user, list_weeks, today, expected_mondays):
    weeks = await list_weeks(user, today)

    assert (weeks[0]["startDate"], weeks[-1]["startDate"]) == expected_mondays


async def test_week_sums_its_runs(user, create_run, list_weeks):
    await create_run(user, datetime.fromisoformat("2026-10-06T07:00Z"), moving_time_s=240, distance_m=1000)
    await create_run(user, datetime.fromisoformat("2026-10-08T07:00Z"), moving_time_s=3240, distance_m=9000)

    weeks = await list_weeks(user)

    assert weeks[-1] == {"startDate": "2026-10-05", "distanceM": 10_000, "movingTimeS": 3480, "runCount": 2}


async def test_run_on_monday_at_0030_in_utc_plus_9_falls_in_that_week(user, create_run, list_weeks):
    await create_run(user, datetime.fromisoformat("2026-10-05T00:30+09:00"), utc_offset_minutes=540)

    weeks = await list_weeks(user)

    assert [week["distanceM"] for week in weeks[-2:]] == [0, 5000]


async def test_run_on_sunday_at_2330_in_utc_minus_3_falls_in_that_week(user, create_run, list_weeks):
    await create_run(user, datetime.fromisoformat("2026-10-04T23:30-03:00"), utc_offset_minutes=-180)

    weeks = await list_weeks(user)

    assert [week["distanceM"] for week in weeks[-2:]] == [5000, 0]


async def test_first_week_begins_at_local_midnight(user, create_run, list_weeks):
    await create_run(user, datetime.fromisoformat("2026-07-19T23:00+14:00"), utc_offset_minutes=840, distance_m=3000)
    await create_run(user, datetime.fromisoformat("2026-07-20T00:00+14:00"), utc_offset_minutes=840)

    weeks = await list_weeks(user)

    assert [week["distanceM"] for week in weeks] == [5000] + [0] * 11


async def test_run_after_the_last_week_is_left_out(user, create_run, list_weeks):
    await create_run(user, datetime.fromisoformat("2026-10-05T00:00Z"))

    weeks = await list_weeks(user, today="2026-10-04")

    assert [week["runCount"] for week in weeks] == [0] * 12


@pytest.mark.parametrize("today", ["0001-01-01", "9999-12-31", "Saturday", ""])
async def test_invalid_date_is_refused(client, user, today):
    response = await client.get("/me/progress", params={"today": today}, headers=user.auth_headers)

    assert response.status_code == 422
