"""Schemathesis generates valid and invalid requests from the OpenAPI file. The in-process test client sends them."""

import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.openapi_document import DOCUMENT, parametrize_operations

SEED = 1
EXAMPLE_COUNT = 10
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG)


def generate_cases(operation):
    cases = []
    api_operation = SCHEMA[operation.path][operation.method]
    # An operation without a body or a query has no input that could be made invalid.
    modes = GenerationMode if api_operation.body or api_operation.query else [GenerationMode.POSITIVE]
    for mode in modes:

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            phases=[Phase.generate],
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(api_operation.as_strategy(mode))
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


async def send_case(client, case, headers):
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url), headers)).prepare()
    return await client.request(request.method, request.path_url, headers=dict(request.headers), content=request.body)


@parametrize_operations()
async def test_generated_requests_get_no_server_error(client, organizer, create_resources, operation):
    """Each case is sent with its generated path parameters, and with those of a published race and of a draft."""
    stored_resources = [await create_resources(organizer, is_draft=is_draft) for is_draft in (False, True)]

    for case in generate_cases(operation):
        for resources in [case.path_parameters, *stored_resources] if case.path_parameters else [{}]:
            case.path_parameters = {name: resources[name] for name in case.path_parameters}

            response = await send_case(client, case, organizer.auth_headers)

            assert response.status_code < 500, case
