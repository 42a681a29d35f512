"""Reads a user's runs: one in detail, or a page of the history."""

from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from math import ceil
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased, selectinload

from app.context import AppContext
from app.models.challenge import Challenge
from app.models.race import Race, RaceMode
from app.models.registration import Registration, RegistrationStatus
from app.models.run import Run, RunKind, RunState, Segments
from app.schemas.base import Coordinate
from app.schemas.race import RaceCheckpoint
from app.schemas.review_flag import RunReviewFlag
from app.schemas.run import RunDetail, RunFigures, RunListItem, RunPage, RunRace, RunRaceDetail, RunSplit
from app.services.accounts.sessions import load_session_user_id
from app.services.results.finish_standings import Standing, load_finish_standings
from app.services.runs.run_access import MissingRunError, RunRow, select_runs
from app.services.runs.run_results import build_run_result, find_standing
from app.timing.track_filter import METERS_PER_KM, METERS_PER_MILE

MIN_PACE_DISTANCE_M = 50


@dataclass(slots=True)
class HistoryRun(RunRow):
    utc_offset_minutes: int
    distance_m: float
    moving_time_s: int
    km_times_s: list[int]
    mile_times_s: list[int]
    challenge_id: UUID | None
    challenge_name: str | None
    bib: int | None
    segments: Segments | None
    race: Race | None


RACE = aliased(Race, Race.__table__, name="race")


async def load_run_detail(context: AppContext, session_id: UUID, run_id: UUID) -> RunDetail:
    now = context.get_time()
    statement = _select_history(Run.route).where(Run.id == run_id).options(selectinload(RACE.checkpoints))
    async with context.session_factory() as db:
        runs = await _load_own_runs(db, session_id, statement, now)
    if not runs:
        raise MissingRunError(run_id)
    (run,) = runs
    standing = await find_standing(context.ranking_cache.get_fresh_encoder, run, now)
    return RunDetail(
        **vars(_build_figures(run, now)),
        km_splits=_build_splits(run, run.km_times_s, METERS_PER_KM),
        mile_splits=_build_splits(run, run.mile_times_s, METERS_PER_MILE),
        segments=_build_segments(run, now),
        race=_build_race_detail(run, standing, now),
    )


async def load_run_page(context: AppContext, session_id: UUID, cursor: UUID | None, limit: int) -> RunPage:
    """Return ended runs, newest first. `cursor` is the id of the last run of the previous page."""
    now = context.get_time()
    statement = (
        _select_history(Run.thumbnail)
        .where(Run.ended_at.is_not(None))
        .order_by(Run.started_at.desc(), Run.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        cursor_run = aliased(Run)
        cursor_started_at = select(cursor_run.started_at).where(cursor_run.id == cursor).scalar_subquery()
        statement = statement.where(tuple_(Run.started_at, Run.id) < tuple_(cursor_started_at, cursor))
    async with context.session_factory() as db:
        runs = await _load_own_runs(db, session_id, statement, now)
        standings = await load_finish_standings(db, [run.run_id for run in runs[:limit] if run.is_counted])
    items = [
        RunListItem(
            **vars(_build_figures(run, now)),
            thumbnail=_build_segments(run, now),
            race=_build_race(run, standings.get(run.run_id), now),
        )
        for run in runs[:limit]
    ]
    return RunPage(items=items, next_cursor=items[-1].id if len(runs) > limit else None)


def _select_history(segments_column: InstrumentedAttribute[Segments | None]) -> Select[*tuple[Any, ...]]:
    return (
        select_runs()
        .add_columns(
            Run.utc_offset_minutes,
            Run.distance_m,
            Run.moving_time_s,
            Run.km_times_s,
            Run.mile_times_s,
            Run.challenge_id,
            Challenge.name.label("challenge_name"),
            Registration.bib,
            segments_column.label("segments"),
            RACE,
        )
        .outerjoin(Challenge, Challenge.id == Run.challenge_id)
        .where(Run.state != RunState.DISCARDED)
    )


async def _load_own_runs(
    db: AsyncSession, session_id: UUID, statement: Select[*tuple[Any, ...]], now: datetime
) -> list[HistoryRun]:
    user_id = await load_session_user_id(db, session_id, now)
    rows = await db.execute(statement.where(Run.user_id == user_id))
    return [HistoryRun(**row._asdict()) for row in rows]


def _build_figures(run: HistoryRun, now: datetime) -> RunFigures:
    has_pace = run.distance_m >= MIN_PACE_DISTANCE_M
    return RunFigures(
        id=run.run_id,
        kind=_derive_kind(run),
        source=run.source,
        state=run.state,
        started_at=run.started_at,
        ended_at=run.ended_at,
        utc_offset_minutes=run.utc_offset_minutes,
        distance_m=run.distance_m,
        moving_time_s=run.moving_time_s,
        avg_pace_s_per_km=run.moving_time_s * METERS_PER_KM / run.distance_m if has_pace else None,
        challenge_id=run.challenge_id,
        challenge_name=run.challenge_name,
        track_expires_at=run.track_expires_at,
        is_track_expired=not run.has_track(now),
    )


def _derive_kind(run: HistoryRun) -> RunKind:
    """A run whose registration, race or challenge was deleted reads as a free run."""
    if run.registration_id is not None:
        return RunKind.RACE
    return RunKind.FREE if run.challenge_id is None else RunKind.CHALLENGE


def _build_splits(run: HistoryRun, unit_times_s: list[int], unit_m: float) -> list[RunSplit]:
    """A remainder that is too short to have a pace gets no split."""
    if run.ended_at is None:
        return []
    times_s = [0, *unit_times_s]
    splits = [RunSplit(distance_m=unit_m, duration_s=end_s - start_s) for start_s, end_s in pairwise(times_s)]
    remainder_m = run.distance_m - len(splits) * unit_m
    if remainder_m >= MIN_PACE_DISTANCE_M:
        splits.append(RunSplit(distance_m=remainder_m, duration_s=max(0, run.moving_time_s - times_s[-1])))
    return splits


def _build_segments(run: HistoryRun, now: datetime) -> list[list[Coordinate]]:
    if run.segments is None or not run.has_track(now):
        return []
    return [[Coordinate(lat=lat, lon=lon) for lat, lon in segment] for segment in run.segments]


def _build_race(run: HistoryRun, standing: Standing | None, now: datetime) -> RunRace | None:
    result = build_run_result(run, standing, now)
    if result is None or run.race is None:
        return None
    return RunRace(
        **vars(result),
        id=run.race.id,
        name=run.race.name,
        mode=run.race.mode,
        race_status=run.race.get_status(now),
        course_distance_m=run.race.course_distance_m,
        registration_id=run.registration_id,
        bib=run.bib,
    )


def _build_race_detail(run: HistoryRun, standing: Standing | None, now: datetime) -> RunRaceDetail | None:
    race = _build_race(run, standing, now)
    if race is None or run.race is None:
        return None
    is_virtual_dnf = race.mode is RaceMode.VIRTUAL and race.status is RegistrationStatus.DNF
    return RunRaceDetail(
        **vars(race),
        checkpoints=[RaceCheckpoint.model_validate(checkpoint) for checkpoint in run.race.checkpoints],
        review_flags=[RunReviewFlag.model_validate(flag) for flag in run.review_flags],
        dq_reason=run.dq_reason,
        missing_distance_m=ceil(race.course_distance_m - run.progress_m) if is_virtual_dnf else None,
    )
