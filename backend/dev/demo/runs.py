"""Simulated runs, uploaded as a phone uploads them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import sin
from uuid import UUID, uuid5

from app.core.limits import MAX_BATCH_POINT_COUNT
from app.models.run import RunKind
from app.schemas.run_upload import NewRun, PointBatch, RunEnd, RunPoint, UploadStatus
from app.timing.geo import Coordinate
from dev.demo.api import DemoApi, DemoUser
from dev.synthetic_tracks import simulate_run

POINT_INTERVAL_MS = 4000
# Each runner drifts ahead of and behind an even pace, so that splits differ and positions change.
PACE_DRIFT_AMPLITUDE_MS = 9000
PACE_DRIFT_SCALE_MS = 200_000


@dataclass(frozen=True)
class PlannedRun:
    user: DemoUser
    run: NewRun
    points: list[RunPoint]


def plan_run(
    user: DemoUser,
    path: Sequence[Coordinate],
    started_at: datetime,
    race_id: UUID | None = None,
    pace_factor: float = 1,
) -> PlannedRun:
    """Equal arguments give the same id and points, so a restarted server continues the run."""
    run_id = uuid5(user.id, str(started_at.timestamp()))
    phase = run_id.int % 100
    start_ms = round(started_at.timestamp() * 1000)
    points = []
    for point in simulate_run(
        path, user.pace_s_per_km * pace_factor, interval_ms=POINT_INTERVAL_MS, noise_m=2, seed=run_id.int
    ):
        drift_ms = round(PACE_DRIFT_AMPLITUDE_MS * (sin(phase + point.time_ms / PACE_DRIFT_SCALE_MS) - sin(phase)))
        points.append(RunPoint(t=start_ms + point.time_ms + drift_ms, lat=point.lat, lon=point.lon, accuracy_m=5))
    run = NewRun(
        id=run_id,
        kind=RunKind.RACE if race_id else RunKind.FREE,
        race_id=race_id,
        started_at=started_at,
        utc_offset_minutes=(started_at.utcoffset() or timedelta()) // timedelta(minutes=1),
    )
    return PlannedRun(user, run, points)


async def upload_due_points(api: DemoApi, plan: PlannedRun) -> bool:
    """Upload the points up to the clock's time, and finish after the last one. Return whether the run is complete."""
    now_ms = api.clock.get_time().timestamp() * 1000
    due_points = [point for point in plan.points if point.t <= now_ms]
    if not due_points:
        return False
    status = UploadStatus.model_validate(await api.send_request(plan.user, "POST", "/runs", plan.run))
    for index in range(status.next_point_index, len(due_points), MAX_BATCH_POINT_COUNT):
        points = due_points[index : index + MAX_BATCH_POINT_COUNT]
        batch = PointBatch(first_point_index=index, points=points, pause_intervals=[])
        await api.send_request(plan.user, "POST", f"/runs/{plan.run.id}/points", batch)
    if len(due_points) < len(plan.points):
        return False
    ended_at = plan.run.started_at + timedelta(milliseconds=plan.points[-1].t - plan.points[0].t)
    end = RunEnd(ended_at=ended_at, point_count=len(plan.points), pause_intervals=[])
    await api.send_request(plan.user, "POST", f"/runs/{plan.run.id}/finish", end)
    return True
