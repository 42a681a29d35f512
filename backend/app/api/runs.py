"""These routes take the session id instead of Database and CurrentUserId.

Their services check the session in their own transaction, which ends before the ranking is read.
"""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import Context, CurrentSessionId
from app.api.route_classes import BatchRoute
from app.api.track_limits import SUBMISSION_LIMIT, TRACK_SLOT
from app.api.workout_body import MAX_WORKOUT_BODY_BYTES, WorkoutBody, describe_workout_body
from app.schemas.run import RunDetail, RunPage
from app.schemas.run_upload import NewRun, PointBatch, RunEnd, RunSubmission, UploadStatus
from app.services.runs.point_upload import store_batch
from app.services.runs.run_completion import complete_run, discard_own_run
from app.services.runs.run_creation import start_run
from app.services.runs.run_history import load_run_detail, load_run_page
from app.services.runs.run_submission import submit_own_run
from app.services.runs.workout_import import store_workout

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50

router = APIRouter(tags=["runs"])


async def upload_points(run_id: UUID, body: PointBatch, session_id: CurrentSessionId, context: Context) -> UploadStatus:
    return await store_batch(context, session_id, run_id, body)


router.add_api_route("/runs/{run_id}/points", upload_points, methods=["POST"], route_class_override=BatchRoute)


@router.post("/runs")
async def create_run(body: NewRun, session_id: CurrentSessionId, context: Context) -> UploadStatus:
    async with context.live_queue.hold_slot(), context.transaction_queue.hold_slot():
        return await start_run(context, session_id, body)


@router.post("/runs/{run_id}/finish", dependencies=[TRACK_SLOT])
async def finish_run(run_id: UUID, body: RunEnd, session_id: CurrentSessionId, context: Context) -> UploadStatus:
    return await complete_run(context, session_id, run_id, body)


@router.post("/runs/{run_id}/submit", dependencies=[SUBMISSION_LIMIT, TRACK_SLOT])
async def submit_run(run_id: UUID, body: RunSubmission, session_id: CurrentSessionId, context: Context) -> RunDetail:
    return await submit_own_run(context, session_id, run_id, body)


@router.delete("/runs/{run_id}", status_code=HTTPStatus.NO_CONTENT)
async def discard_run(run_id: UUID, session_id: CurrentSessionId, context: Context) -> None:
    await discard_own_run(context, session_id, run_id)


@router.post(
    "/runs/import",
    dependencies=[SUBMISSION_LIMIT],
    max_body_size=MAX_WORKOUT_BODY_BYTES,
    openapi_extra=describe_workout_body(),
)
async def import_workout(workout: WorkoutBody, session_id: CurrentSessionId, context: Context) -> RunDetail:
    return await store_workout(context, session_id, workout)


@router.get("/runs/{run_id}")
async def get_run(run_id: UUID, session_id: CurrentSessionId, context: Context) -> RunDetail:
    return await load_run_detail(context, session_id, run_id)


@router.get("/runs")
async def list_runs(
    session_id: CurrentSessionId,
    context: Context,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> RunPage:
    return await load_run_page(context, session_id, cursor, limit)
