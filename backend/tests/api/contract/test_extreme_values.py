"""Values that PostgreSQL, UTF-8 or date arithmetic cannot hold, in each input of an otherwise valid request."""

import json

from tests.openapi_document import VALID_BODY, parametrize_operations

EXTREME_FIELD_VALUES = [
    "text\x00text",
    "text\ud800text",
    float("nan"),
    1e308,
    10**30,
    -(10**30),
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]
# The first two are NUL and a lone surrogate, percent-encoded.
EXTREME_PARAMETER_VALUES = ["text%00", "text%ED%A0%80", str(10**30), "-1", "0001-01-01", "9999-12-31"]


@parametrize_operations(lambda operation: operation.media_type == "application/json")
async def test_extreme_body_field_gets_no_server_error(client, organizer, create_resources, operation):
    path = operation.path.format_map(await create_resources(organizer, is_draft=True))
    headers = organizer.auth_headers | {"Content-Type": "application/json"}

    for name in operation.body_field_names:
        for value in EXTREME_FIELD_VALUES:
            content = json.dumps(VALID_BODY | {name: value})

            response = await client.request(operation.method, path, headers=headers, content=content)

            assert response.status_code < 500, (name, value)


@parametrize_operations(lambda operation: set(operation.parameter_names) - {"race_id", "run_id"})
async def test_extreme_parameter_gets_no_server_error(client, organizer, create_resources, operation):
    resources = await create_resources(organizer)

    for name in operation.parameter_names:
        for value in EXTREME_PARAMETER_VALUES:
            # The route reads the value from the path or from the query, and ignores the other.
            url = f"{operation.path.format_map(resources | {name: value})}?{name}={value}"

            response = await client.request(operation.method, url, headers=organizer.auth_headers, json=VALID_BODY)

            assert response.status_code < 500, url
