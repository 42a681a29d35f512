from datetime import UTC, date, datetime, timedelta

import pytest


@pytest.fixture
def create_runner(create_user, create_run):
    async def create_runner(name, distance_m):
        runner = await create_user(display_name=name)
        await create_run(runner, distance_m=distance_m)
        return runner

    return create_runner


async def test_run_at_2330_in_utc_minus_3_on_the_last_day_counts(user, create_run, create_challenge, get_challenge):
    challenge = await create_challenge(user)
    await create_run(user, datetime.fromisoformat("2026-10-31T23:30-03:00"), utc_offset_minutes=-180)

    assert (await get_challenge(challenge, user))["accumulatedKm"] == 5


@pytest.mark.parametrize(
    ("started_at", "utc_offset_minutes"), [("2026-09-30T23:59-03:00", -180), ("2026-11-01T00:00+09:00", 540)]
)
async def test_run_on_a_local_date_outside_the_challenge_does_not_count(
    user, create_run, create_challenge, get_challenge, started_at, utc_offset_minutes
):
    challenge = await create_challenge(user)
    await create_run(user, datetime.fromisoformat(started_at), utc_offset_minutes=utc_offset_minutes)

    assert (await get_challenge(challenge, user))["accumulatedKm"] == 0


async def test_each_challenge_sums_the_runs_within_its_own_dates(user, create_run, create_challenge, list_challenges):
    await create_challenge(user)
    await create_challenge(user, name="Harvest 300", start_date=date(2026, 9, 7), end_date=date(2026, 11, 29))
    await create_run(user, datetime.fromisoformat("2026-09-10T07:00Z"), distance_m=8000)
    await create_run(user, datetime.fromisoformat("2026-10-01T07:00Z"), distance_m=5000)

    challenges = await list_challenges(user)

    assert [(item["name"], item["accumulatedKm"]) for item in challenges] == [("Harvest 300", 13), ("Leaf Fall 100", 5)]


async def test_leaderboard_shows_only_names_and_totals_of_members(create_runner, create_challenge, get_challenge):
    ada, ben = await create_runner("Ada", 5000), await create_runner("Ben", 7500)
    await create_challenge(await create_runner("Cleo", 9000))

    detail = await get_challenge(await create_challenge(ada, ben), ada)

    assert detail["leaderboard"] == [
        {"position": 1, "name": "Ben", "accumulatedKm": 7.5, "isOwn": False},
        {"position": 2, "name": "Ada", "accumulatedKm": 5, "isOwn": True},
    ]


async def test_totals_that_read_the_same_share_a_position(create_runner, create_challenge, get_challenge):
    members = [await create_runner("Runner", distance_m) for distance_m in [5010, 5009, 5000, 4999]]

    detail = await get_challenge(await create_challenge(*members), members[0])

    assert [row["position"] for row in detail["leaderboard"]] == [1, 2, 2, 4]


async def test_member_without_distance_has_no_position(user, create_challenge, get_challenge):
    detail = await get_challenge(await create_challenge(user), user)

    assert detail["leaderboard"] == [{"position": None, "name": "Ada Brandt", "accumulatedKm": 0, "isOwn": True}]


async def test_own_row_follows_the_first_50_rows(create_runner, create_challenge, get_challenge):
    members = [await create_runner("Runner", 1000 + index * 100) for index in range(53)]

    detail = await get_challenge(await create_challenge(*members), members[0])

    assert [(row["position"], row["isOwn"]) for row in detail["leaderboard"][49:]] == [(50, False), (53, True)]


async def test_runs_are_only_those_of_the_caller(user, create_run, create_runner, create_challenge, get_challenge):
    run = await create_run(user)
    challenge = await create_challenge(user, await create_runner("Ben", 7500))

    detail = await get_challenge(challenge, user)

    assert detail["runs"] == [
        {"id": str(run.id), "source": "phone", "localDate": "2026-10-10", "distanceM": 5000, "movingTimeS": 1500}
    ]


async def test_runs_are_limited_to_the_latest_50(user, create_run, create_challenge, get_challenge):
    runs = [await create_run(user, datetime(2026, 10, 1, tzinfo=UTC) + timedelta(hours=hour)) for hour in range(51)]

    detail = await get_challenge(await create_challenge(user), user)

    assert (detail["runCount"], len(detail["runs"]), detail["runs"][0]["id"]) == (51, 50, str(runs[-1].id))


async def test_challenge_is_hidden_from_a_user_who_is_not_a_member(client, user, create_user, create_challenge):
    challenge = await create_challenge(await create_user())

    response = await client.get(f"/challenges/{challenge.id}", headers=user.auth_headers)

    assert (response.status_code, response.json()["code"]) == (404, "challenge_not_found")


async def test_copy_of_a_run_that_began_before_the_first_day_does_not_count(
    user, create_run, create_challenge, get_challenge
):
    await create_run(user, datetime.fromisoformat("2026-09-30T23:59Z"), distance_m=5100)
    await create_run(user, datetime.fromisoformat("2026-10-01T00:00Z"), distance_m=5000)

    detail = await get_challenge(await create_challenge(user), user)

    assert detail["runs"] == []
