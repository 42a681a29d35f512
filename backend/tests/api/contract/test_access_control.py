"""Each test covers every matching route of the OpenAPI file, so a new route is checked without a new test."""

import pytest
from sqlalchemy import text

from app.db.base import Base
from dev.synthetic_tracks import build_circular_loop, build_gpx
from tests.openapi_document import UNKNOWN_RESOURCES, VALID_BODY, parametrize_operations
from tests.run_client import get_error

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
# What create_resources stores: e-mail addresses, a track longitude and the name of a challenge.
OWNER_ONLY_VALUES = ["@example.com", "5.0001", "October 100"]
# A birth date, a disqualification reason and a checkout id.
ORGANIZER_VALUES = ["1999-04-17", "Cut the course", "cs_test_"]


def is_protected(operation):
    return operation.id not in PUBLIC_OPERATION_IDS


def is_shared_read(operation):
    return operation.method == "GET" and operation.id not in ("get_profile", "export_account_data")


@pytest.fixture
def send_request(client):
    async def send_request(operation, path_parameters, headers=None):
        bodies = {
            None: {},
            "application/json": {"json": VALID_BODY},
            "multipart/form-data": {"files": {"file": ("course.gpx", build_gpx(build_circular_loop(1000)))}},
        }
        path = operation.path.format_map(path_parameters)
        return await client.request(operation.method, path, headers=headers, **bodies[operation.media_type])

    return send_request


@pytest.fixture
async def other_user(create_user):
    return await create_user()


async def dump_tables(db):
    return {name: set(await db.scalars(text(f"SELECT {name}::text FROM {name}"))) for name in Base.metadata.tables}


@parametrize_operations(is_protected)
async def test_route_refuses_anonymous_calls(send_request, operation):
    response = await send_request(operation, UNKNOWN_RESOURCES)

    assert get_error(response) == (401, "unauthenticated")


@parametrize_operations(lambda operation: is_protected(operation) and operation.id != "sign_out")
async def test_route_refuses_a_revoked_token(client, send_request, other_user, operation):
    await client.post("/auth/logout", headers=other_user.auth_headers)

    response = await send_request(operation, UNKNOWN_RESOURCES, other_user.auth_headers)

    assert get_error(response) == (401, "unauthenticated")


@parametrize_operations(lambda operation: operation.path.startswith(("/races/", "/race-codes/", "/public/")))
async def test_draft_does_not_exist_for_another_user(send_request, create_resources, other_user, operation):
    response = await send_request(operation, await create_resources(is_draft=True), other_user.auth_headers)

    assert response.status_code == 404


@parametrize_operations(
    lambda operation: operation.method != "GET" and "{" in operation.path and operation.id != "register_for_race"
)
async def test_another_user_changes_nothing(db, send_request, create_resources, other_user, operation):
    path_parameters = await create_resources()
    expected_rows = await dump_tables(db)

    response = await send_request(operation, path_parameters, other_user.auth_headers)

    assert "invalid_request" not in response.text
    assert await dump_tables(db) == expected_rows


@parametrize_operations(is_shared_read)
async def test_another_user_reads_no_private_value(send_request, create_resources, other_user, operation):
    response = await send_request(operation, await create_resources(), other_user.auth_headers)

    assert [value for value in OWNER_ONLY_VALUES + ORGANIZER_VALUES if value in response.text] == []


@parametrize_operations(is_shared_read)
async def test_organizer_reads_no_address_or_track(send_request, create_resources, organizer, operation):
    response = await send_request(operation, await create_resources(), organizer.auth_headers)

    assert [value for value in OWNER_ONLY_VALUES if value in response.text] == []
