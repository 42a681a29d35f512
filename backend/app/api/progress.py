from fastapi import APIRouter

from app.api.dependencies import CurrentUserId, Database
from app.schemas.base import CalendarDate
from app.schemas.progress import Progress
from app.services.activity.progress import load_progress

router = APIRouter(tags=["progress"])


@router.get("/me/progress")
async def get_progress(today: CalendarDate, user_id: CurrentUserId, db: Database) -> Progress:
    """`today` is the date on the caller's phone."""
    return await load_progress(db, user_id, today)
