"""What the engine remembers about one run in one race."""

from dataclasses import dataclass

from app.timing.course_matching import START_HYPOTHESES, Hypothesis
from app.timing.odometer import Odometer
from app.timing.review_flags import ReviewFlag, merge_flags
from app.timing.track_filter import TrackPoint


@dataclass(slots=True)
class RaceState:
    """Every field holds an immutable value, so a shallow copy is a snapshot."""

    # Moving time at each checkpoint up to the last one passed; None where it was missed.
    passage_times_ms: tuple[int | None, ...] = ()
    flags: tuple[ReviewFlag, ...] = ()
    last_point: TrackPoint | None = None
    odometer: Odometer | None = None

    # Virtual races only: the distance run since the last passage.
    leg_distance_m: float = 0

    # The remaining fields apply to live races only.
    # The part of the leg that moved_while_paused reports, which short_distance does not report again.
    leg_paused_distance_m: float = 0
    hypotheses: tuple[Hypothesis, ...] = START_HYPOTHESES
    last_matched_point: TrackPoint | None = None
    # How far past the start line the run must have begun; None if its first point was off the course.
    start_offset_m: float | None = None

    @property
    def next_checkpoint_index(self) -> int:
        return len(self.passage_times_ms)

    @property
    def leg_start_index(self) -> int:
        """The last checkpoint passed, or the start before any passage."""
        return max(0, len(self.passage_times_ms) - 1)

    @property
    def leg_start_time_ms(self) -> int:
        return (self.passage_times_ms[-1] or 0) if self.passage_times_ms else 0

    def add_flag(self, flag: ReviewFlag | None) -> None:
        """Record the result of a check, keeping one flag per kind."""
        if flag is None:
            return
        flags_by_kind = {existing.kind: existing for existing in self.flags}
        earlier = flags_by_kind.get(flag.kind)
        flags_by_kind[flag.kind] = flag if earlier is None else merge_flags(earlier, flag)
        self.flags = tuple(flags_by_kind.values())
