"""The operations of backend/openapi.json, for tests that must cover every route."""

import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import pytest

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
# Well-formed path parameters that match no row.
UNKNOWN_RESOURCES = defaultdict(uuid4, bib=1, slug="unknown-race", code="ABCDEF")
# Schemas ignore unknown fields, so this one body passes the validation of every route.
VALID_BODY = {
    "name": "Changed name",
    "mode": "live",
    "date": "2026-10-11",
    "startTime": "08:00",
    "endDate": "2026-10-11",
    "endTime": "10:00",
    "timeZone": "UTC",
    "lapCount": 1,
    "courseDistanceM": 3000,
    "distanceFromStartM": 2500,
    "radiusM": 40,
    "categories": [],
    "athleteLimit": 20,
    "isListed": False,
    "hasOnePrizePerAthlete": True,
    "birthDate": "2000-01-01",
    "sex": "F",
    "reason": "Changed reason",
    "timeS": 1500,
    "runId": str(uuid4()),
    "raceId": str(uuid4()),
    "firstPointIndex": 0,
    "points": [],
    "pauseIntervals": [],
    "endedAt": "2026-10-10T08:20:00Z",
    "pointCount": 0,
    "id": str(uuid4()),
    "kind": "free",
    "startedAt": "2026-10-10T08:00:00Z",
    "utcOffsetMinutes": 0,
    "workoutId": "workout-1",
    "targetKm": 100,
    "startDate": "2026-10-01",
    "displayName": "Ada Brandt",
    "email": "ada@example.com",
    "password": "correct horse",
    "purpose": "sign_in",
    "verificationId": str(uuid4()),
    "code": "123456",
    "identityToken": "token",
    "authorizationCode": "code",
    "withdrawnAt": "2026-10-10T08:00:00Z",
}


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    parameter_names: list[str]
    # None for an operation without a request body.
    media_type: str | None
    body_field_names: list[str]


def parse_operation(path, method, definition):
    media_type, schema = None, {}
    if "requestBody" in definition:
        ((media_type, content),) = definition["requestBody"]["content"].items()
        schema = content["schema"]
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]]
    return Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        parameter_names=[parameter["name"] for parameter in definition.get("parameters", [])],
        media_type=media_type,
        body_field_names=list(schema.get("properties", [])),
    )


OPERATIONS = [
    parse_operation(path, method, definition)
    for path, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
]


def parametrize_operations(predicate=None):
    return pytest.mark.parametrize("operation", list(filter(predicate, OPERATIONS)), ids=lambda operation: operation.id)
