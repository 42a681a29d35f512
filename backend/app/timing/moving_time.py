"""Moving time: the time since a run's start, less its pauses. Mirrors src/domain/movingTime.ts."""

import sys
from bisect import bisect_left
from collections.abc import Iterable
from typing import NamedTuple


class Pause(NamedTuple):
    """Offsets from the run's start. end_ms is None while the pause is open."""

    start_ms: int
    end_ms: int | None


class MovingClock:
    """Converts offsets from the run's start to moving time. Pauses may overlap and come in any order."""

    def __init__(self, pauses: Iterable[Pause]) -> None:
        # An empty pause at offset 0 gives every positive offset a preceding pause.
        self._starts_ms = [0]
        self._ends_ms = [0]
        self._moving_times_ms = [0]
        for pause in sorted(pauses, key=lambda pause: pause.start_ms):
            end_ms = sys.maxsize if pause.end_ms is None else max(pause.start_ms, pause.end_ms)
            if pause.start_ms < self._ends_ms[-1]:
                self._ends_ms[-1] = max(self._ends_ms[-1], end_ms)
                continue
            self._moving_times_ms.append(self._moving_times_ms[-1] + pause.start_ms - self._ends_ms[-1])
            self._starts_ms.append(pause.start_ms)
            self._ends_ms.append(end_ms)

    def is_paused(self, time_ms: int) -> bool:
        """Return whether time_ms is strictly inside a pause."""
        return time_ms > 0 and time_ms < self._ends_ms[bisect_left(self._starts_ms, time_ms) - 1]

    def has_pause_between(self, start_ms: int, end_ms: int) -> bool:
        """Return whether a pause begins at or after start_ms and before end_ms."""
        index = bisect_left(self._starts_ms, start_ms, 1)
        return index < len(self._starts_ms) and self._starts_ms[index] < end_ms

    def calculate_moving_time_ms(self, time_ms: int) -> int:
        if time_ms <= 0:
            return 0
        index = bisect_left(self._starts_ms, time_ms) - 1
        return self._moving_times_ms[index] + max(0, time_ms - self._ends_ms[index])
