"""Keeps each race's prepared course in the worker's memory, so that a batch does not read the course."""

import asyncio
from collections import OrderedDict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models.race import Checkpoint, Course, Race, RaceMode
from app.timing.checkpoints import CourseCheckpoint
from app.timing.course import repeat_laps
from app.timing.geo import Coordinate
from app.timing.prepared_course import PreparedCourse, prepare_live_course, prepare_virtual_course

MAX_CACHED_COURSE_COUNT = 64


class CourseKey(NamedTuple):
    race_id: UUID
    course_version: int


# Least recently used first. An entry is never stale.
_courses: OrderedDict[CourseKey, PreparedCourse] = OrderedDict()
# At the start of a race many batches miss the cache at once, and only the first should prepare the course.
_load_lock = asyncio.Lock()


def find_cached_course(key: CourseKey) -> PreparedCourse | None:
    if key in _courses:
        _courses.move_to_end(key)
    return _courses.get(key)


async def get_prepared_course(connection: AsyncConnection, key: CourseKey) -> PreparedCourse:
    if key not in _courses:
        async with _load_lock:
            if key not in _courses:
                _courses[key] = await _load_prepared_course(connection, key.race_id)
    _courses.move_to_end(key)
    if len(_courses) > MAX_CACHED_COURSE_COUNT:
        _courses.popitem(last=False)
    return _courses[key]


async def _load_prepared_course(connection: AsyncConnection, race_id: UUID) -> PreparedCourse:
    checkpoint_rows = await connection.execute(
        select(*Checkpoint.__table__.c[CourseCheckpoint._fields])
        .where(Checkpoint.race_id == race_id)
        .order_by(Checkpoint.order)
    )
    checkpoints = [CourseCheckpoint(*row) for row in checkpoint_rows]
    course_rows = await connection.execute(
        select(Course.points, Course.lap_count).join(Race).where(Race.id == race_id, Race.mode == RaceMode.LIVE)
    )
    live_course = course_rows.one_or_none()
    if live_course is None:
        return prepare_virtual_course([checkpoint.distance_from_start_m for checkpoint in checkpoints])
    lap_points = [Coordinate(lat, lon) for lat, lon in live_course.points]
    return await asyncio.to_thread(prepare_live_course, repeat_laps(lap_points, live_course.lap_count), checkpoints)
