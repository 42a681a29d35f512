import pytest


@pytest.mark.parametrize(
    ("path", "expected_header"),
    [("", "no-store"), ("/registrations", "no-store"), ("/results.csv", "no-store"), ("/ranking", "no-cache")],
)
async def test_only_a_ranking_may_enter_an_http_cache(client, create_race, path, expected_header):
    race = await create_race()

    response = await client.get(f"/races/{race.id}{path}", headers=race.organizer.auth_headers)

    assert response.raise_for_status().headers.get("Cache-Control") == expected_header
