"""Measures distance and speed in steps long enough to ignore GPS jitter."""

from typing import NamedTuple

from app.timing.geo import calculate_distance_m
from app.timing.track_filter import TrackPoint

MIN_STEP_M = 25
SPEED_WINDOW_MS = 90_000
MAX_READING_COUNT = 64
MIN_MOVING_SPEED_MPS = 0.4
DEFAULT_SPEED_MPS = 3.0
SPEED_SMOOTHING_FACTOR = 0.15


class Reading(NamedTuple):
    moving_time_ms: int
    distance_m: float


class Odometer(NamedTuple):
    # The end of the last step.
    point: TrackPoint
    # One reading per step, reaching back just over SPEED_WINDOW_MS.
    readings: tuple[Reading, ...]
    # Exponential average over the steps in which the runner moved.
    speed_mps: float = DEFAULT_SPEED_MPS

    def measure_step_m(self, point: TrackPoint, moving_time_ms: int) -> float:
        """Return the straight line from the last step to point, or 0 across a pause."""
        has_paused = point.time_ms - self.point.time_ms > moving_time_ms - self.readings[-1].moving_time_ms
        return 0 if has_paused else calculate_distance_m(self.point, point)

    def estimate_distance_m(self, moving_time_ms: int) -> float:
        """Return the distance from the last step until moving_time_ms at the runner's recent speed."""
        return self.speed_mps * (moving_time_ms - self.readings[-1].moving_time_ms) / 1000


def start_odometer(point: TrackPoint, moving_time_ms: int) -> Odometer:
    return Odometer(point, (Reading(moving_time_ms, 0),))


def is_step_due(odometer: Odometer | None, point: TrackPoint) -> bool:
    return odometer is None or calculate_distance_m(odometer.point, point) >= MIN_STEP_M


def advance_odometer(
    odometer: Odometer, point: TrackPoint, moving_time_ms: int, step_m: float, *, is_continuous: bool
) -> Odometer:
    """Add the step to point. is_continuous is False across a pause or a signal gap."""
    last_reading = odometer.readings[-1]
    duration_ms = moving_time_ms - last_reading.moving_time_ms
    readings = (*odometer.readings, Reading(moving_time_ms, last_reading.distance_m + step_m))
    while moving_time_ms - readings[1].moving_time_ms >= SPEED_WINDOW_MS or len(readings) > MAX_READING_COUNT:
        readings = readings[1:]

    speed_mps = odometer.speed_mps
    if is_continuous and step_m >= max(MIN_STEP_M, MIN_MOVING_SPEED_MPS * duration_ms / 1000):
        speed_mps += SPEED_SMOOTHING_FACTOR * (step_m * 1000 / duration_ms - speed_mps)
    return Odometer(point, readings, speed_mps)
