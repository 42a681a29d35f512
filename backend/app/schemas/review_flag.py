from app.schemas.base import Schema
from app.timing.review_flags import ReviewFlagKind


class RunReviewFlag(Schema):
    """One element of Run.review_flags. timing.review_flags.ReviewFlag lists the figures of each kind."""

    kind: ReviewFlagKind
    distance_m: int | None = None
    duration_s: int | None = None
    speed_mps: float | None = None
    point_count: int | None = None
    after_checkpoint_index: int | None = None
