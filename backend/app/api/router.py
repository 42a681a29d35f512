from fastapi import APIRouter

from app.api import (
    auth,
    challenges,
    health,
    organizer,
    payments,
    profile,
    progress,
    public_page,
    race_editing,
    races,
    rankings,
    runs,
)
from app.schemas.base import ErrorBody

router = APIRouter(responses={"4XX": {"model": ErrorBody}, "5XX": {"model": ErrorBody}})

# Routes are matched in order, and point uploads are most of the traffic.
router.include_router(runs.router)
router.include_router(rankings.router)
router.include_router(auth.router)
router.include_router(profile.router)
router.include_router(races.router)
router.include_router(race_editing.router)
router.include_router(organizer.router)
router.include_router(payments.router)
router.include_router(challenges.router)
router.include_router(progress.router)
router.include_router(public_page.router)
router.include_router(health.router)
