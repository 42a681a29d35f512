import pytest


@pytest.fixture
async def race(create_race):
    return await create_race()


@pytest.fixture
def send_request(client, race):
    """Call a route under /races/{race_id} as the organizer."""

    def send_request(method, path, body=None):
        return client.request(method, f"/races/{race.id}{path}", json=body, headers=race.organizer.auth_headers)

    return send_request


@pytest.fixture
def create_finisher(race, create_registration):
    """Register an athlete who finished in time_s at an even pace."""

    def create_finisher(time_s, is_flagged=False, **fields):
        flags = [{"kind": "short_distance", "distance_m": 320, "after_checkpoint_index": 2}] if is_flagged else []
        passage_times_s = [time_s * order // 5 for order in range(6)]
        return create_registration(race, passage_times_s=passage_times_s, run_fields={"review_flags": flags}, **fields)

    return create_finisher


@pytest.fixture
def get_roster(send_request):
    async def get_roster():
        return (await send_request("GET", "/registrations")).json()

    return get_roster
