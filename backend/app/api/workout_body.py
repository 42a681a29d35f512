"""Reads the body of a workout import. FastAPI would parse it on the event loop, and before authentication."""

from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from fastapi.openapi.constants import REF_TEMPLATE
from pydantic import ValidationError

from app.api.dependencies import Context, CurrentSessionId
from app.api.route_classes import read_body
from app.core.limits import MAX_RUN_POINT_COUNT
from app.core.offloading import offload_computation
from app.db.base import JsonObject
from app.schemas.run_upload import Workout, WorkoutImport
from app.services.runs.track_storage import pack_track
from app.services.runs.workout_import import PackedWorkout

TYPICAL_POINT_BYTES = 100
MAX_POINT_BYTES = 150
MAX_WORKOUT_BODY_BYTES = MAX_RUN_POINT_COUNT * MAX_POINT_BYTES


def describe_workout_body() -> JsonObject:
    """Return the OpenAPI request body. The point and pause schemas are components through upload_points."""
    schema = WorkoutImport.model_json_schema(ref_template=REF_TEMPLATE)
    del schema["$defs"]
    return {"requestBody": {"required": True, "content": {"application/json": {"schema": schema}}}}


def parse_workout(body: bytes) -> PackedWorkout:
    try:
        workout = WorkoutImport.model_validate_json(body)
    except ValidationError as error:
        first_error = error.errors(include_input=False, include_context=False)[0]
        raise RequestValidationError([{**first_error, "loc": ("body", *first_error["loc"])}]) from None
    return PackedWorkout(
        Workout.model_validate(workout.model_dump(exclude={"points"})), pack_track(workout.points, workout.started_at)
    )


async def read_workout(
    request: Request, _session_id: CurrentSessionId, context: Context
) -> AsyncIterator[PackedWorkout]:
    """Hold a track slot until the route returns. It is taken after the body has arrived, which can be slow."""
    body = await read_body(request)
    async with context.track_queue.hold_slot():
        yield await offload_computation(partial(parse_workout, body), point_count=len(body) // TYPICAL_POINT_BYTES)


WorkoutBody = Annotated[PackedWorkout, Depends(read_workout, scope="function")]
