"""The reasons to hold a finish for the organizer's review, each with its figures."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from math import ceil

from app.timing.geo import calculate_distance_m
from app.timing.moving_time import MovingClock
from app.timing.odometer import SPEED_WINDOW_MS, Odometer
from app.timing.track_filter import TrackPoint

MAX_PAUSE_DISPLACEMENT_M = 60
POSITION_ERROR_MARGIN_M = 12
MAX_SHORTFALL_M = 150
MAX_SHORTFALL_RATIO = 0.15
MAX_LEG_SPEED_MPS = 7
MIN_SPEED_CHECK_LEG_M = 400
MAX_WINDOW_SPEED_MPS = 7.7


class ReviewFlagKind(StrEnum):
    MOVED_WHILE_PAUSED = "moved_while_paused"
    SHORT_DISTANCE = "short_distance"
    IMPLAUSIBLE_PACE = "implausible_pace"
    MOCK_LOCATION = "mock_location"
    LATE_UPLOAD = "late_upload"


@dataclass(frozen=True, slots=True)
class ReviewFlag:
    """The figures that each kind sets:

    moved_while_paused: distance_m moved, duration_s of those pauses, after_checkpoint_index of the first
    short_distance: distance_m missing, after_checkpoint_index of the first short leg
    implausible_pace: speed_mps, distance_m, duration_s and after_checkpoint_index of the fastest stretch
    mock_location: point_count
    late_upload: duration_s since the race closed
    """

    kind: ReviewFlagKind
    distance_m: int | None = None
    duration_s: int | None = None
    speed_mps: float | None = None
    point_count: int | None = None
    after_checkpoint_index: int | None = None


def check_pause(
    before: TrackPoint, after: TrackPoint, clock: MovingClock, speed_mps: float, checkpoint_index: int
) -> ReviewFlag | None:
    """Return the displacement between consecutive points that neither unpaused running nor position error explains."""
    unpaused_ms = clock.calculate_moving_time_ms(after.time_ms) - clock.calculate_moving_time_ms(before.time_ms)
    paused_ms = after.time_ms - before.time_ms - unpaused_ms
    displacement_m = calculate_distance_m(before, after) - speed_mps * unpaused_ms / 1000
    error_m = sum((point.accuracy_m or 0) + POSITION_ERROR_MARGIN_M for point in (before, after))
    if displacement_m <= error_m:
        return None
    return ReviewFlag(
        ReviewFlagKind.MOVED_WHILE_PAUSED,
        distance_m=round(displacement_m),
        duration_s=round(paused_ms / 1000),
        after_checkpoint_index=checkpoint_index,
    )


def check_shortfall(shortfall_m: float, course_leg_m: float, checkpoint_index: int) -> ReviewFlag | None:
    if shortfall_m <= max(MAX_SHORTFALL_M, MAX_SHORTFALL_RATIO * course_leg_m):
        return None
    return ReviewFlag(
        ReviewFlagKind.SHORT_DISTANCE, distance_m=round(shortfall_m), after_checkpoint_index=checkpoint_index
    )


def check_leg_speed(distance_m: float, duration_ms: int, checkpoint_index: int) -> ReviewFlag | None:
    if distance_m < MIN_SPEED_CHECK_LEG_M:
        return None
    return _check_speed(distance_m, duration_ms, MAX_LEG_SPEED_MPS, checkpoint_index)


def check_window_speed(odometer: Odometer, checkpoint_index: int) -> ReviewFlag | None:
    first, last = odometer.readings[0], odometer.readings[-1]
    duration_ms = max(last.moving_time_ms - first.moving_time_ms, SPEED_WINDOW_MS)
    return _check_speed(last.distance_m - first.distance_m, duration_ms, MAX_WINDOW_SPEED_MPS, checkpoint_index)


def check_late_upload(closed_at: datetime | None, uploaded_at: datetime) -> ReviewFlag | None:
    """uploaded_at is when the finish reached the server. closed_at is None while the race is not closed."""
    if closed_at is None or uploaded_at < closed_at:
        return None
    return ReviewFlag(ReviewFlagKind.LATE_UPLOAD, duration_s=ceil((uploaded_at - closed_at).total_seconds()))


def _check_speed(distance_m: float, duration_ms: int, max_speed_mps: float, checkpoint_index: int) -> ReviewFlag | None:
    duration_s = max(duration_ms / 1000, 1)
    if distance_m / duration_s <= max_speed_mps:
        return None
    return ReviewFlag(
        ReviewFlagKind.IMPLAUSIBLE_PACE,
        distance_m=round(distance_m),
        duration_s=round(duration_s),
        speed_mps=round(distance_m / duration_s, 2),
        after_checkpoint_index=checkpoint_index,
    )


def merge_flags(earlier: ReviewFlag, later: ReviewFlag) -> ReviewFlag:
    """Combine two flags of one kind: the faster of two speeds, otherwise the sum of the figures."""
    if earlier.kind is ReviewFlagKind.IMPLAUSIBLE_PACE:
        return max(earlier, later, key=lambda flag: flag.speed_mps or 0)
    return ReviewFlag(
        earlier.kind,
        distance_m=_add_figures(earlier.distance_m, later.distance_m),
        duration_s=_add_figures(earlier.duration_s, later.duration_s),
        after_checkpoint_index=earlier.after_checkpoint_index,
    )


def is_reportable(flag: ReviewFlag) -> bool:
    """Displacement accumulates over pauses, and is reported only once its sum passes the threshold."""
    return flag.kind is not ReviewFlagKind.MOVED_WHILE_PAUSED or (flag.distance_m or 0) > MAX_PAUSE_DISPLACEMENT_M


def _add_figures(first: int | None, second: int | None) -> int | None:
    return None if first is None or second is None else first + second
