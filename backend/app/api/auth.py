from fastapi import APIRouter

from app.api.dependencies import Context, CurrentUser, Database, Now
from app.schemas.user import SignInResult
from app.services.sessions import create_session

router = APIRouter(tags=["auth"])


@router.post("/auth/refresh")
async def refresh_session(user: CurrentUser, db: Database, context: Context, now: Now) -> SignInResult:
    return await create_session(db, user, context.settings, now)
