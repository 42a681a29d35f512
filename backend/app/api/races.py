from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentUserId, Database, Now
from app.api.rate_limits import JoinCodeQuota
from app.schemas.base import Name
from app.schemas.race import (
    AthleteDetails,
    CategoryPreview,
    MyRaces,
    OwnRegistration,
    RaceDetail,
    RacePage,
    RaceSummary,
)
from app.services.races.own_races import load_my_races, load_past_races
from app.services.races.race_access import load_visible_race
from app.services.races.race_details import build_race_detail
from app.services.races.race_registration import build_category_preview, register_user, withdraw_user
from app.services.races.race_search import load_matching_races, load_open_races, load_race_by_code

MAX_PAGE_OFFSET = 1_000_000

router = APIRouter(tags=["races"])


@router.get("/me/races")
async def get_my_races(user_id: CurrentUserId, db: Database, now: Now) -> MyRaces:
    return await load_my_races(db, user_id, now)


@router.get("/me/past-races")
async def list_past_races(
    user_id: CurrentUserId, db: Database, now: Now, offset: Annotated[int, Query(ge=0, le=MAX_PAGE_OFFSET)] = 0
) -> RacePage:
    return await load_past_races(db, user_id, offset, now)


@router.get("/races")
async def list_open_races(user_id: CurrentUserId, db: Database, now: Now) -> list[RaceSummary]:
    return await load_open_races(db, user_id, now)


@router.get("/race-search")
async def search_races(
    text: Name, user_id: CurrentUserId, quota: JoinCodeQuota, db: Database, now: Now
) -> list[RaceSummary]:
    return await load_matching_races(db, text, user_id, quota, now)


@router.get("/race-codes/{code}")
async def get_race_by_code(
    code: Name, user_id: CurrentUserId, quota: JoinCodeQuota, db: Database, now: Now
) -> RaceSummary:
    return await load_race_by_code(db, code, user_id, quota, now)


@router.get("/races/{race_id}")
async def get_race(race_id: UUID, user_id: CurrentUserId, db: Database, now: Now) -> RaceDetail:
    race = await load_visible_race(db, race_id, user_id)
    return await build_race_detail(db, race, user_id, now)


@router.post("/races/{race_id}/category-preview")
async def preview_category(
    race_id: UUID, athlete: AthleteDetails, user_id: CurrentUserId, db: Database, now: Now
) -> CategoryPreview:
    """Changes nothing. It is a POST so that the birth date stays out of URLs and access logs."""
    return await build_category_preview(db, race_id, user_id, athlete, now)


@router.post("/races/{race_id}/register")
async def register_for_race(
    race_id: UUID, athlete: AthleteDetails, user_id: CurrentUserId, db: Database, now: Now
) -> OwnRegistration:
    return await register_user(db, race_id, user_id, athlete, now)


@router.delete("/races/{race_id}/register", status_code=HTTPStatus.NO_CONTENT)
async def withdraw_from_race(race_id: UUID, user_id: CurrentUserId, db: Database, now: Now) -> None:
    await withdraw_user(db, race_id, user_id, now)
