from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentUserId
from app.schemas.run import RunDetail, RunPage
from app.schemas.run_upload import NewRun, PointBatch, RunEnd, RunSubmission, UploadStatus, WorkoutImport

router = APIRouter(tags=["runs"])


@router.post("/runs/{run_id}/points")
async def upload_points(run_id: UUID, body: PointBatch, user_id: CurrentUserId) -> UploadStatus:
    raise NotImplementedError


@router.post("/runs")
async def create_run(body: NewRun, user_id: CurrentUserId) -> UploadStatus:
    raise NotImplementedError


@router.post("/runs/{run_id}/finish")
async def finish_run(run_id: UUID, body: RunEnd, user_id: CurrentUserId) -> UploadStatus:
    raise NotImplementedError


@router.post("/runs/{run_id}/submit")
async def submit_run(run_id: UUID, body: RunSubmission, user_id: CurrentUserId) -> RunDetail:
    raise NotImplementedError


@router.delete("/runs/{run_id}", status_code=204)
async def discard_run(run_id: UUID, user_id: CurrentUserId) -> None:
    raise NotImplementedError


@router.post("/runs/import")
async def import_workout(body: WorkoutImport, user_id: CurrentUserId) -> RunDetail:
    raise NotImplementedError


@router.get("/runs/{run_id}")
async def get_run(run_id: UUID, user_id: CurrentUserId) -> RunDetail:
    raise NotImplementedError


@router.get("/runs")
async def list_runs(
    user_id: CurrentUserId, cursor: UUID | None = None, limit: Annotated[int, Query(ge=1, le=50)] = 20
) -> RunPage:
    raise NotImplementedError
