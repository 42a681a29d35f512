"""Converts the local dates and times of a start window to instants."""

from datetime import UTC, date, datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

from app.core.errors import RuleViolationError
from app.schemas.race_editing import RaceBasics

MAX_WINDOW_DAY_COUNT = 366


class StartWindow(NamedTuple):
    start: datetime
    end: datetime


def build_start_window(basics: RaceBasics) -> StartWindow:
    start = _convert_to_utc(basics.date, basics.start_time, basics.time_zone)
    end = _convert_to_utc(basics.end_date, basics.end_time, basics.time_zone)
    if end <= start:
        message = f"The window ends at {end.isoformat()}, which is not after its start at {start.isoformat()}"
        raise RuleViolationError("window_empty", message)
    day_count = (basics.end_date - basics.date).days + 1
    if day_count > MAX_WINDOW_DAY_COUNT:
        message = f"The window spans {day_count} days, maximum is {MAX_WINDOW_DAY_COUNT}"
        raise RuleViolationError("window_too_long", message, {"limit": MAX_WINDOW_DAY_COUNT})
    return StartWindow(start, end)


def validate_window_end(window_end: datetime, now: datetime) -> None:
    if window_end <= now:
        raise RuleViolationError("window_in_past", f"The window ended at {window_end.isoformat()}")


def _convert_to_utc(local_date: date, local_time: str, time_zone: str) -> datetime:
    """A time that daylight saving skips moves forward; a time that it repeats means the first occurrence."""
    return datetime.combine(local_date, time.fromisoformat(local_time), ZoneInfo(time_zone)).astimezone(UTC)
