"""The history computes positions in SQL, and the detail reads them from the ranking. Both must agree."""

from uuid import uuid4

import pytest

from tests.run_client import FINISH_PASSAGE_TIMES_S

FASTER_TIMES_S = [0, 200, 400, 600, 800, 1000]
FLAGGED_RUN = {"id": uuid4(), "review_flags": [{"kind": "mock_location"}]}

RIVALS = {
    "faster": ({"passage_times_s": FASTER_TIMES_S}, 2),
    "equal time": ({"passage_times_s": FINISH_PASSAGE_TIMES_S}, 1),
    "on the course": ({"passage_times_s": [0, 200]}, 1),
    "not started": ({}, 1),
    "disqualified": ({"passage_times_s": FASTER_TIMES_S, "dq_reason": "Shortcut"}, 1),
    "faster manual time": ({"manual_time_s": 1000}, 2),
    "slower manual time": ({"passage_times_s": FASTER_TIMES_S, "manual_time_s": 2000}, 1),
    "under review": ({"passage_times_s": FASTER_TIMES_S, "run_fields": FLAGGED_RUN}, 1),
    "accepted": (
        {"passage_times_s": FASTER_TIMES_S, "run_fields": FLAGGED_RUN, "accepted_run_id": FLAGGED_RUN["id"]},
        2,
    ),
}


@pytest.mark.parametrize(("rival_fields", "expected_position"), RIVALS.values(), ids=RIVALS.keys())
async def test_history_position_equals_the_ranking(
    record_run, race, create_registration, list_runs, rival_fields, expected_position
):
    await create_registration(race, **rival_fields)
    run = await record_run(5000, race)

    history_result = (await list_runs())["items"][0]["race"]
    detail_result = (await run.get_detail())["race"]

    assert history_result["position"] == detail_result["position"] == expected_position
    assert history_result["athleteCount"] == 2


async def test_result_under_review_has_no_position_in_the_history(record_run, race, list_runs):
    await record_run(5000, race, mocked=True)

    assert (await list_runs())["items"][0]["race"]["position"] is None
