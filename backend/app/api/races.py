from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentUserId, Database, Now
from app.schemas.race import RaceDetail
from app.services.race_access import load_visible_race
from app.services.race_details import build_race_detail

router = APIRouter(tags=["races"])


@router.get("/races/{race_id}")
async def get_race(race_id: UUID, user_id: CurrentUserId, db: Database, now: Now) -> RaceDetail:
    race = await load_visible_race(db, race_id, user_id)
    return await build_race_detail(db, race, user_id, now)
