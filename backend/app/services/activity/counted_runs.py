"""Decides which runs count toward a total. Challenges and weekly progress both read through this module."""

from datetime import date, datetime, timedelta

from sqlalchemy import (
    ColumnElement,
    Date,
    Exists,
    SQLColumnExpression,
    Subquery,
    cast,
    exists,
    func,
    or_,
    select,
    tuple_,
)

from app.models.run import Run, RunState

# Covers the length of the last date and the largest UTC offset.
SCAN_MARGIN = timedelta(days=2)

IS_FINISHED = Run.state.in_([RunState.FINISHED, RunState.SUBMITTED])
LOCAL_DATE = cast(func.timezone(Run.utc_offset_minutes * timedelta(minutes=1), Run.started_at), Date)


def select_counted_runs(
    user_filter: ColumnElement[bool], start_date: SQLColumnExpression[date], end_date: SQLColumnExpression[date]
) -> Subquery:
    """Select the finished runs that started on a local date from start_date to end_date.

    A run is left out if a longer run of the same user overlaps it in time.
    """
    candidates = _select_candidates(user_filter, start_date, end_date)
    return (
        select(candidates)
        .where(
            candidates.c.local_date.between(start_date, end_date),
            # The first operand spares nearly every run the index lookup of the second.
            or_(candidates.c.has_overlap.is_not(True), ~_build_longer_run_check(candidates)),
        )
        .correlate_except(candidates)
        .subquery("counted_runs")
    )


def _select_candidates(
    user_filter: ColumnElement[bool], start_date: SQLColumnExpression[date], end_date: SQLColumnExpression[date]
) -> Subquery:
    """Select the runs that intersect the scanned period. has_overlap is true for each that can overlap another."""
    scan_start: ColumnElement[datetime] = func.timezone("UTC", start_date - SCAN_MARGIN)
    scan_end: ColumnElement[datetime] = func.timezone("UTC", end_date + SCAN_MARGIN)
    latest_earlier_end = func.max(Run.ended_at).over(partition_by=Run.user_id, order_by=Run.started_at, rows=(None, -1))
    # The run after the last candidate is not scanned, and starts at scan_end at the earliest.
    next_start = func.lead(Run.started_at, 1, scan_end).over(partition_by=Run.user_id, order_by=Run.started_at)
    return (
        select(
            Run.id,
            Run.user_id,
            Run.source,
            Run.started_at,
            Run.ended_at,
            Run.distance_m,
            Run.moving_time_s,
            LOCAL_DATE.label("local_date"),
            or_(latest_earlier_end > Run.started_at, next_start < Run.ended_at).label("has_overlap"),
        )
        .where(user_filter, IS_FINISHED, Run.ended_at >= scan_start, Run.started_at < scan_end)
        .correlate_except(Run)
        .subquery("candidates")
    )


def _build_longer_run_check(candidates: Subquery) -> Exists:
    """The id decides between equal distances, so that exactly one of the two runs counts."""
    return exists().where(
        Run.user_id == candidates.c.user_id,
        IS_FINISHED,
        Run.started_at < candidates.c.ended_at,
        Run.ended_at > candidates.c.started_at,
        tuple_(Run.distance_m, Run.id) > tuple_(candidates.c.distance_m, candidates.c.id),
    )
