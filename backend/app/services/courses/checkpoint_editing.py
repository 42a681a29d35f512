"""Adds, moves and removes checkpoints. The start and the finish stay at the ends of the course."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import MissingResourceError, RuleViolationError
from app.models.race import Checkpoint, Race
from app.schemas.race_editing import CheckpointUpdate, NewCheckpoint
from app.services.courses.course_editing import begin_course_change, calculate_lap_index, load_lap_points, measure_laps
from app.timing.course import find_position
from app.timing.course_index import SAMPLE_SPACING_M
from app.timing.geo import Coordinate, calculate_distance_m

MAX_CHECKPOINT_COUNT = 300
MIN_CHECKPOINT_SPACING_M = 50


async def insert_checkpoint(db: AsyncSession, race: Race, new_checkpoint: NewCheckpoint, now: datetime) -> None:
    if len(race.checkpoints) >= MAX_CHECKPOINT_COUNT:
        message = f"Race id={race.id} has the maximum of {MAX_CHECKPOINT_COUNT} checkpoints"
        raise RuleViolationError("too_many_checkpoints", message, {"limit": MAX_CHECKPOINT_COUNT})
    await begin_course_change(db, race, now)
    checkpoint = Checkpoint(lat=None, lon=None, radius_m=new_checkpoint.radius_m)
    await _set_distance(db, race, checkpoint, new_checkpoint.distance_from_start_m)
    _validate_radius(race, checkpoint)
    race.checkpoints.append(checkpoint)
    _renumber_checkpoints(race)


async def change_checkpoint(
    db: AsyncSession, race: Race, checkpoint_id: UUID, update: CheckpointUpdate, now: datetime
) -> None:
    checkpoint = _get_checkpoint(race, checkpoint_id)
    await begin_course_change(db, race, now)
    checkpoint.radius_m = update.radius_m
    distance_m = update.distance_from_start_m
    if distance_m is not None and distance_m != checkpoint.distance_from_start_m:
        _validate_intermediate(race, checkpoint)
        await _set_distance(db, race, checkpoint, distance_m)
        _renumber_checkpoints(race)
    _validate_radius(race, checkpoint)


async def delete_checkpoint(db: AsyncSession, race: Race, checkpoint_id: UUID, now: datetime) -> None:
    checkpoint = _get_checkpoint(race, checkpoint_id)
    _validate_intermediate(race, checkpoint)
    await begin_course_change(db, race, now)
    race.checkpoints.remove(checkpoint)
    _renumber_checkpoints(race)


def _get_checkpoint(race: Race, checkpoint_id: UUID) -> Checkpoint:
    for checkpoint in race.checkpoints:
        if checkpoint.id == checkpoint_id:
            return checkpoint
    raise MissingResourceError("checkpoint_not_found", f"Race id={race.id} has no checkpoint with id={checkpoint_id}")


def _validate_intermediate(race: Race, checkpoint: Checkpoint) -> None:
    if checkpoint in (race.checkpoints[0], race.checkpoints[-1]):
        raise RuleViolationError("checkpoint_fixed", "The start and the finish cannot be moved or removed")


def _validate_distance(race: Race, checkpoint: Checkpoint, distance_m: float) -> None:
    if race.course_distance_m is None:
        raise RuleViolationError("course_required", f"Race id={race.id} has no course")
    if distance_m > race.course_distance_m:
        message = f"distanceFromStartM={distance_m:.0f} exceeds courseDistanceM={race.course_distance_m:.0f}"
        raise RuleViolationError("checkpoint_past_finish", message)
    gaps_m = [abs(other.distance_from_start_m - distance_m) for other in race.checkpoints if other is not checkpoint]
    if min(gaps_m) < MIN_CHECKPOINT_SPACING_M:
        message = f"distanceFromStartM={distance_m:.0f} is within {MIN_CHECKPOINT_SPACING_M} m of another checkpoint"
        raise RuleViolationError("checkpoint_too_close", message, {"limit": MIN_CHECKPOINT_SPACING_M})


def _validate_radius(race: Race, checkpoint: Checkpoint) -> None:
    """The timing engine can count laps only if a course sample lies outside the radius."""
    if race.course is None or checkpoint.lat is None or checkpoint.lon is None:
        return
    center = Coordinate(checkpoint.lat, checkpoint.lon)
    max_distance_m = max(calculate_distance_m(center, Coordinate(lat, lon)) for lat, lon in race.course.outline)
    if checkpoint.radius_m + SAMPLE_SPACING_M > max_distance_m:
        message = f"radiusM={checkpoint.radius_m} covers a course that stays within {max_distance_m:.0f} m"
        raise RuleViolationError("checkpoint_radius_too_large", message)


async def _set_distance(db: AsyncSession, race: Race, checkpoint: Checkpoint, distance_m: float) -> None:
    _validate_distance(race, checkpoint, distance_m)
    if race.course is not None:
        geometry = await measure_laps(await load_lap_points(db, race.id), race.course.lap_count)
        checkpoint.lat, checkpoint.lon = find_position(geometry, distance_m)
        checkpoint.lap_index = calculate_lap_index(geometry, race.course.lap_count, distance_m)
    checkpoint.distance_from_start_m = distance_m


def _renumber_checkpoints(race: Race) -> None:
    race.checkpoints.sort(key=lambda checkpoint: checkpoint.distance_from_start_m)
    for order, checkpoint in enumerate(race.checkpoints):
        checkpoint.order = order
