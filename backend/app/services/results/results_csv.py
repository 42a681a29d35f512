"""Writes a race's ranking as CSV that spreadsheet programs read correctly."""

import asyncio
import csv
import io
import re
from datetime import datetime
from functools import lru_cache
from itertools import pairwise
from math import floor
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.models.race import Race
from app.models.user import Units, User
from app.schemas.ranking import RankingSection, ResultSource
from app.services.races.race_access import load_organized_race
from app.services.rankings.ranking import Athlete, Ranking
from app.services.rankings.ranking_loader import load_ranking
from app.timing.track_filter import METERS_PER_KM, METERS_PER_MILE

# Without it, Excel decodes the file in the system's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
METERS_PER_UNIT = {Units.KILOMETERS: METERS_PER_KM, Units.MILES: METERS_PER_MILE}
# Excel splits cells at semicolons in many locales, so a formula can also start after one.
FORMULA_START_PATTERN = re.compile(r'(?:^|(?<=;))(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])')
# Text such as the category "10-14", which Excel would convert to a date or a number.
NUMERIC_TEXT_PATTERN = re.compile(r"\d[\d\s.,:/-]*")
# The 840,000 time cells of the largest marathon hold about 20,000 distinct durations.
MAX_CACHED_DURATION_COUNT = 30_000

STATUS_LABELS = {
    RankingSection.FINISHED: "Finished",
    RankingSection.ON_COURSE: "On course",
    RankingSection.UNDER_REVIEW: "Under review",
    RankingSection.DNF: "DNF",
    RankingSection.DQ: "DQ",
    RankingSection.NOT_STARTED: "Not started",
}
SOURCE_LABELS = {ResultSource.PHONE: "phone", ResultSource.IMPORT: "watch", ResultSource.MANUAL: "manual"}

Cell = str | int | None


async def export_results_csv(db: AsyncSession, race_id: UUID, organizer: User, now: datetime) -> str:
    race = await load_organized_race(db, race_id, organizer.id)
    ranking = await load_ranking(db, race, now)
    # Writing 10,000 rows on the event loop would stall this worker's uploads.
    return await asyncio.to_thread(_write_csv, race, ranking, organizer.units)


def _write_csv(race: Race, ranking: Ranking, units: Units) -> str:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(_build_header(race, units))
    writer.writerows(_build_row(race, ranking, athlete, units) for athlete in ranking.athletes)
    return BYTE_ORDER_MARK + output.getvalue()


def _escape_text(text: str) -> str:
    """Insert an apostrophe wherever a spreadsheet would evaluate or convert `text`."""
    return f"'{text}" if NUMERIC_TEXT_PATTERN.fullmatch(text) else FORMULA_START_PATTERN.sub("'", text)


@lru_cache(MAX_CACHED_DURATION_COUNT)
def _format_duration(duration_s: int | None) -> str | None:
    """Always write hours: Excel reads 24:12 as 24 hours and 12 minutes."""
    if duration_s is None:
        return None
    return f"{duration_s // 3600}:{duration_s // 60 % 60:02}:{duration_s % 60:02}"


def _format_distance_mark(distance_m: float, units: Units) -> str:
    """Format "Km 2.5" or "Mi 1.86", truncated to two decimals as in the app."""
    return f"{units.capitalize()} {floor(round(100 * distance_m / METERS_PER_UNIT[units], 3)) / 100:g}"


def _build_header(race: Race, units: Units) -> list[str]:
    checkpoint_names = [
        *(_format_distance_mark(checkpoint.distance_from_start_m, units) for checkpoint in race.checkpoints[1:-1]),
        "Finish",
    ]
    return [
        "Position",
        "Category position",
        "Bib",
        "Name",
        "Category",
        "Status",
        "Time",
        f"Pace per {units}",
        "Timing",
        *(f"{name} {column}" for name in checkpoint_names for column in ("time", "split")),
    ]


def _build_row(race: Race, ranking: Ranking, athlete: Athlete, units: Units) -> list[Cell]:
    category_name = next((category.name for category in race.categories if category.id == athlete.category_id), "")
    return [
        ranking.find_position(athlete),
        ranking.find_category_position(athlete),
        athlete.bib,
        _escape_text(athlete.name),
        _escape_text(category_name),
        STATUS_LABELS[athlete.section],
        _format_duration(athlete.result.race_time_s),
        _format_duration(_calculate_pace_s(athlete.result.race_time_s, race.course_distance_m, units)),
        SOURCE_LABELS[athlete.source] if athlete.source else None,
        *_build_checkpoint_cells(athlete, len(race.checkpoints)),
    ]


def _calculate_pace_s(race_time_s: int | None, distance_m: float | None, units: Units) -> int | None:
    if race_time_s is None or distance_m is None:
        return None
    # The app rounds a half up, whereas round() would round it to even.
    return floor(race_time_s * METERS_PER_UNIT[units] / distance_m + 0.5)


def _build_checkpoint_cells(athlete: Athlete, checkpoint_count: int) -> list[Cell]:
    """Return the race time at each checkpoint after the start, and the split from the checkpoint before it."""
    # Race time counts from 0 even if the start passage was missed.
    times_s = [0, *athlete.passage_times_s[1:]]
    times_s += [None] * (checkpoint_count - len(times_s))
    cells: list[Cell] = []
    for previous_time_s, time_s in pairwise(times_s):
        split_s = None if previous_time_s is None or time_s is None else time_s - previous_time_s
        cells += [_format_duration(time_s), _format_duration(split_s)]
    return cells
