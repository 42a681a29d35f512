"""Turns an uploaded GPX file into a race's course."""

from datetime import datetime
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ErrorDetails, RuleViolationError
from app.core.limits import MAX_NAME_LENGTH
from app.models.race import Race
from app.services.courses.course_editing import replace_course, validate_course_editable
from app.services.courses.gpx_import import ImportedCourse, import_gpx
from app.services.courses.gpx_parsing import InvalidGpxError
from app.services.races.race_access import load_organized_race

DEFAULT_FILE_NAME = "course.gpx"


async def store_course_file(
    db: AsyncSession, race_id: UUID, user_id: UUID, file_name: str, data: bytes, now: datetime
) -> Race:
    await validate_course_editable(db, await load_organized_race(db, race_id, user_id), now)
    # Parsing can take seconds. Ending the transaction returns its connection to the pool meanwhile.
    await db.commit()
    course = await _parse_course_file(data)

    race = await load_organized_race(db, race_id, user_id, lock=True)
    await replace_course(db, race, course, _sanitize_file_name(file_name), now)
    return race


async def _parse_course_file(data: bytes) -> ImportedCourse:
    try:
        return await import_gpx(data)
    except InvalidGpxError as error:
        details: ErrorDetails = {"cause": error.cause}
        if error.value is not None:
            details["value"] = error.value
        if error.limit is not None:
            details["limit"] = error.limit
        raise RuleViolationError("course_file_invalid", f"Course file invalid: {error.message}", details) from error


def _sanitize_file_name(file_name: str) -> str:
    # React Native percent-encodes the file name of a multipart upload.
    printable_name = "".join(character for character in unquote(file_name) if character.isprintable())
    return printable_name.strip()[:MAX_NAME_LENGTH] or DEFAULT_FILE_NAME
