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


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    # None for an operation without a request body.
    media_type: str | None


def get_media_type(definition):
    return next(iter(definition["requestBody"]["content"])) if "requestBody" in definition else None


OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path, get_media_type(definition))
    for path, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
]


def parametrize_operations(predicate=None):
    return pytest.mark.parametrize("operation", list(filter(predicate, OPERATIONS)), ids=lambda operation: operation.id)
