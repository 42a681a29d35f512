from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import Context, CurrentSessionId, CurrentUserId, Database
from app.schemas.awards import Awards, AwardSettings
from app.services.results.awards import load_public_awards, load_visible_awards, save_award_settings

router = APIRouter()


@router.get("/races/{race_id}/awards")
async def get_awards(race_id: UUID, session_id: CurrentSessionId, context: Context) -> Awards:
    return await load_visible_awards(context, session_id, race_id)


@router.get("/public/{slug}/awards")
async def get_public_awards(slug: str, context: Context) -> Awards:
    return await load_public_awards(context, slug)


@router.put("/races/{race_id}/award-settings", status_code=HTTPStatus.NO_CONTENT)
async def update_award_settings(race_id: UUID, settings: AwardSettings, user_id: CurrentUserId, db: Database) -> None:
    await save_award_settings(db, race_id, user_id, settings)
