"""Changes a race's course: its GPX file, lap count, virtual distance and mode."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import RuleViolationError
from app.core.offloading import offload_computation
from app.models.race import Checkpoint, Course, Race, RaceMode
from app.models.registration import HAS_STARTED, Registration
from app.services.courses.gpx_import import ImportedCourse
from app.services.races.race_access import validate_not_closed
from app.services.rankings.ranking_events import notify_ranking_changed
from app.timing.checkpoints import DEFAULT_RADIUS_M, generate_checkpoint_distances_m, generate_checkpoints
from app.timing.course import MAX_COURSE_DISTANCE_M, MAX_LOOP_OPENING_M, is_loop, measure_course, repeat_laps
from app.timing.course import Course as CourseGeometry
from app.timing.geo import Coordinate


async def validate_course_editable(db: AsyncSession, race: Race, now: datetime) -> None:
    validate_not_closed(race, now)
    if await db.scalar(select(exists().where(Registration.race_id == race.id, HAS_STARTED))):
        message = f"An athlete has started race id={race.id}, so its course, checkpoints and mode are fixed"
        raise RuleViolationError("course_locked", message)


async def begin_course_change(db: AsyncSession, race: Race, now: datetime) -> None:
    """Call before any change of course, checkpoints or mode, in the same transaction.

    A starting run holds FOR KEY SHARE on the race, which conflicts with FOR UPDATE. So either the run commits
    first and the change is refused, or the run waits and is timed against the new course_version.
    """
    await db.execute(select(Race.id).where(Race.id == race.id).with_for_update())
    await validate_course_editable(db, race, now)
    race.course_version += 1
    await notify_ranking_changed(db, race.id)


async def replace_course(db: AsyncSession, race: Race, course: ImportedCourse, file_name: str, now: datetime) -> None:
    await begin_course_change(db, race, now)
    race.course = race.course or Course()
    race.course.file_name = file_name
    race.course.point_count = len(course.points)
    race.course.lap_count = 1
    race.course.points = [list(point) for point in course.points]
    race.course.outline = [list(point) for point in course.outline]
    _apply_geometry(race, await measure_laps(course.points, lap_count=1), lap_count=1)


async def change_lap_count(db: AsyncSession, race: Race, lap_count: int, now: datetime) -> None:
    if race.course is None:
        raise RuleViolationError("course_required", f"Race id={race.id} has no course file")
    if lap_count == race.course.lap_count:
        return
    await begin_course_change(db, race, now)
    lap_points = await load_lap_points(db, race.id)
    if not is_loop(lap_points):
        message = f"lapCount={lap_count} needs a course that ends within {MAX_LOOP_OPENING_M} m of its start"
        raise RuleViolationError("course_not_loop", message, {"limit": MAX_LOOP_OPENING_M})
    geometry = await measure_laps(lap_points, lap_count)
    if round(geometry.distance_m) > MAX_COURSE_DISTANCE_M:
        message = f"lapCount={lap_count} gives {geometry.distance_m:.0f} m, maximum is {MAX_COURSE_DISTANCE_M} m"
        raise RuleViolationError("course_too_long", message, {"limit": MAX_COURSE_DISTANCE_M})
    race.course.lap_count = lap_count
    _apply_geometry(race, geometry, lap_count)


async def change_virtual_distance(db: AsyncSession, race: Race, course_distance_m: float, now: datetime) -> None:
    """Give a virtual race a distance without a route. A course file is removed."""
    if race.mode is not RaceMode.VIRTUAL:
        raise RuleViolationError("live_race_needs_file", f"Race id={race.id} is live, so it needs a course file")
    await begin_course_change(db, race, now)
    race.course = None
    race.course_distance_m = course_distance_m
    race.checkpoints = [
        Checkpoint(order=order, distance_from_start_m=distance_m, lat=None, lon=None, radius_m=DEFAULT_RADIUS_M)
        for order, distance_m in enumerate(generate_checkpoint_distances_m(course_distance_m))
    ]


async def change_mode(db: AsyncSession, race: Race, mode: RaceMode, now: datetime) -> None:
    await begin_course_change(db, race, now)
    if mode is RaceMode.LIVE and race.course is None:
        if race.published_at is not None:
            raise RuleViolationError("live_race_needs_file", f"Published race id={race.id} has no course file")
        race.course_distance_m = None
        race.checkpoints = []
    race.mode = mode


async def load_lap_points(db: AsyncSession, race_id: UUID) -> list[Coordinate]:
    rows = await db.execute(select(Course.points).where(Course.race_id == race_id))
    return [Coordinate(lat, lon) for lat, lon in rows.scalar_one()]


async def measure_laps(lap_points: list[Coordinate], lap_count: int) -> CourseGeometry:
    points = repeat_laps(lap_points, lap_count)
    return await offload_computation(partial(measure_course, points), point_count=len(points))


def calculate_lap_index(geometry: CourseGeometry, lap_count: int, distance_m: float) -> int:
    """The finish belongs to the last lap."""
    return min(int(distance_m / geometry.distance_m * lap_count), lap_count - 1)


def _apply_geometry(race: Race, geometry: CourseGeometry, lap_count: int) -> None:
    race.course_distance_m = geometry.distance_m
    race.checkpoints = [
        Checkpoint(
            order=order,
            lap_index=calculate_lap_index(geometry, lap_count, checkpoint.distance_from_start_m),
            **checkpoint._asdict(),
        )
        for order, checkpoint in enumerate(generate_checkpoints(geometry))
    ]
