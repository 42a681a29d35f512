"""Each test covers every matching route of the OpenAPI file, so a new route is checked without a new test."""

import pytest
from sqlalchemy import text

from app.db.base import Base
from app.models.challenge import ChallengeEntry
from dev.synthetic_tracks import build_circular_loop, build_gpx
from tests.openapi_document import OPERATIONS, UNKNOWN_RESOURCES, VALID_BODY

PUBLIC_OPERATION_IDS = {
    "check_health",
    "get_public_race",
    "get_public_ranking",
    "get_public_athlete_splits",
    "get_public_awards",
    "sign_in_with_password",
    "start_sign_up",
    "request_code",
    "resend_code",
    "confirm_code",
    "reset_password",
    "list_identity_providers",
    "create_apple_nonce",
    "sign_in_with_apple",
    "sign_in_with_google",
}
PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.id not in PUBLIC_OPERATION_IDS]
RACE_OPERATIONS = [
    operation for operation in OPERATIONS if operation.path.startswith(("/races/", "/race-codes/", "/public/"))
]
OWNER_WRITE_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method != "GET" and "{" in operation.path and operation.id != "register_for_race"
]
SHARED_READ_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.method == "GET" and operation.id not in ("get_profile", "export_account_data")
]
# What create_resources stores: e-mail addresses, a birth date and a track longitude.
ATHLETE_VALUES = ["@example.com", "1999-04-17", "5.0001"]
# A disqualification reason and a checkout id.
ORGANIZER_VALUES = ["Cut the course", "cs_test_"]
CHALLENGE_MEMBER_VALUES = ["Leaf Fall 100"]


@pytest.fixture
def send_requests(client):
    """Send a valid request for each operation, and return the responses by operation id."""
    bodies = {
        None: {},
        "application/json": {"json": VALID_BODY},
        "multipart/form-data": {"files": {"file": ("course.gpx", build_gpx(build_circular_loop(1000)))}},
    }

    async def send_requests(operations, path_parameters, headers=None):
        responses = {}
        for operation in operations:
            path = operation.path.format_map(path_parameters)
            body = bodies[operation.media_type]
            responses[operation.id] = await client.request(operation.method, path, headers=headers, **body)
        return responses

    return send_requests


@pytest.fixture
async def other_user(create_user):
    return await create_user()


async def dump_tables(db):
    return {name: set(await db.scalars(text(f"SELECT {name}::text FROM {name}"))) for name in Base.metadata.tables}


def find_other_statuses(responses, expected_status):
    statuses = {operation_id: response.status_code for operation_id, response in responses.items()}
    return {operation_id: status for operation_id, status in statuses.items() if status != expected_status}


def find_values(responses, values):
    return [
        (operation_id, value)
        for operation_id, response in responses.items()
        for value in values
        if value in response.text
    ]


async def test_routes_refuse_anonymous_calls(send_requests):
    responses = await send_requests(PROTECTED_OPERATIONS, UNKNOWN_RESOURCES)

    assert find_other_statuses(responses, 401) == {}


async def test_routes_refuse_a_revoked_token(client, send_requests, other_user):
    await client.post("/auth/logout", headers=other_user.auth_headers)

    responses = await send_requests(PROTECTED_OPERATIONS, UNKNOWN_RESOURCES, other_user.auth_headers)

    assert find_other_statuses(responses, 401) == {"sign_out": 204}


async def test_routes_refuse_the_token_of_a_deleted_account(client, send_requests, other_user):
    await client.delete("/me", headers=other_user.auth_headers)
    operations = [operation for operation in PROTECTED_OPERATIONS if operation.id != "sign_out"]

    responses = await send_requests(operations, UNKNOWN_RESOURCES, other_user.auth_headers)

    assert find_other_statuses(responses, 401) == {}


async def test_draft_does_not_exist_for_another_user(send_requests, create_resources, other_user):
    responses = await send_requests(RACE_OPERATIONS, await create_resources(is_draft=True), other_user.auth_headers)

    assert find_other_statuses(responses, 404) == {}


async def test_another_user_changes_nothing(db, send_requests, create_resources, other_user):
    path_parameters = await create_resources()
    expected_rows = await dump_tables(db)

    responses = await send_requests(OWNER_WRITE_OPERATIONS, path_parameters, other_user.auth_headers)

    assert find_values(responses, ["invalid_request"]) == []
    assert await dump_tables(db) == expected_rows


async def test_another_user_reads_no_private_value(send_requests, create_resources, other_user):
    responses = await send_requests(SHARED_READ_OPERATIONS, await create_resources(), other_user.auth_headers)

    assert find_values(responses, ATHLETE_VALUES + ORGANIZER_VALUES + CHALLENGE_MEMBER_VALUES) == []


async def test_member_of_the_same_race_and_challenge_reads_no_private_value(
    client, send_requests, create_resources, insert_row, other_user
):
    path_parameters = await create_resources()
    await insert_row(ChallengeEntry(challenge_id=path_parameters["challenge_id"], user_id=other_user.id))
    registration_path = f"/races/{path_parameters['race_id']}/register"
    (await client.post(registration_path, json=VALID_BODY, headers=other_user.auth_headers)).raise_for_status()

    responses = await send_requests(SHARED_READ_OPERATIONS, path_parameters, other_user.auth_headers)

    assert find_values(responses, ATHLETE_VALUES + ORGANIZER_VALUES) == []


async def test_organizer_reads_no_address_birth_date_or_track(send_requests, create_resources, organizer):
    responses = await send_requests(SHARED_READ_OPERATIONS, await create_resources(), organizer.auth_headers)

    assert find_values(responses, ATHLETE_VALUES + CHALLENGE_MEMBER_VALUES) == []
