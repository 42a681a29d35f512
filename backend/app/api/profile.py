from fastapi import APIRouter

from app.api.dependencies import CurrentUser
from app.schemas.user import Profile

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> Profile:
    return Profile.model_validate(user)
