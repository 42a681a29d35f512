from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, UploadFile

from app.api.dependencies import Context, CurrentUserId, Database, Now
from app.api.rate_limits import limit_gpx_uploads
from app.api.route_classes import AuthenticatedRoute
from app.models.race import Race
from app.schemas.race import RaceDetail
from app.schemas.race_editing import (
    CategoryBands,
    CategoryPreset,
    CheckpointUpdate,
    CourseLaps,
    NewCheckpoint,
    RaceBasics,
    RegistrationSettings,
    VirtualDistance,
)
from app.services.courses.checkpoint_editing import change_checkpoint, delete_checkpoint, insert_checkpoint
from app.services.courses.course_editing import change_lap_count, change_virtual_distance
from app.services.courses.course_upload import store_course_file
from app.services.courses.gpx_parsing import MAX_GPX_SIZE_BYTES
from app.services.races.category_editing import replace_categories
from app.services.races.category_presets import CATEGORY_PRESETS
from app.services.races.race_access import load_organized_race
from app.services.races.race_details import build_race_detail
from app.services.races.race_editing import (
    change_basics,
    change_registration_settings,
    create_draft,
    delete_draft,
    publish_draft,
)

MULTIPART_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["race editing"], route_class=AuthenticatedRoute)


async def lock_organized_race(race_id: UUID, user_id: CurrentUserId, db: Database) -> Race:
    return await load_organized_race(db, race_id, user_id, lock=True)


LockedRace = Annotated[Race, Depends(lock_organized_race)]


@router.post("/races", status_code=HTTPStatus.CREATED)
async def create_race(basics: RaceBasics, user_id: CurrentUserId, db: Database, now: Now) -> RaceDetail:
    race = await create_draft(db, user_id, basics, now)
    return await build_race_detail(db, race, user_id, now)


@router.put("/races/{race_id}")
async def update_race(
    race: LockedRace, basics: RaceBasics, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    await change_basics(db, race, basics, now)
    return await build_race_detail(db, race, user_id, now)


@router.delete("/races/{race_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_race(race: LockedRace, db: Database, context: Context) -> None:
    await delete_draft(db, context.gateways.payment, race)


@router.post(
    "/races/{race_id}/gpx",
    max_body_size=MAX_GPX_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
    dependencies=[Depends(limit_gpx_uploads)],
)
async def upload_course(race_id: UUID, file: UploadFile, user_id: CurrentUserId, db: Database, now: Now) -> RaceDetail:
    """Replace the course, set the lap count to 1 and generate the checkpoints."""
    race = await store_course_file(db, race_id, user_id, file.filename or "", await file.read(), now)
    return await build_race_detail(db, race, user_id, now)


@router.put("/races/{race_id}/laps")
async def set_lap_count(
    race: LockedRace, laps: CourseLaps, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    """Repeat the uploaded loop and generate the checkpoints again."""
    await change_lap_count(db, race, laps.lap_count, now)
    return await build_race_detail(db, race, user_id, now)


@router.put("/races/{race_id}/distance")
async def set_virtual_distance(
    race: LockedRace, distance: VirtualDistance, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    await change_virtual_distance(db, race, distance.course_distance_m, now)
    return await build_race_detail(db, race, user_id, now)


@router.post("/races/{race_id}/checkpoints", status_code=HTTPStatus.CREATED)
async def add_checkpoint(
    race: LockedRace, checkpoint: NewCheckpoint, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    await insert_checkpoint(db, race, checkpoint, now)
    return await build_race_detail(db, race, user_id, now)


@router.put("/races/{race_id}/checkpoints/{checkpoint_id}")
async def update_checkpoint(
    race: LockedRace, checkpoint_id: UUID, update: CheckpointUpdate, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    await change_checkpoint(db, race, checkpoint_id, update, now)
    return await build_race_detail(db, race, user_id, now)


@router.delete("/races/{race_id}/checkpoints/{checkpoint_id}")
async def remove_checkpoint(
    race: LockedRace, checkpoint_id: UUID, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    await delete_checkpoint(db, race, checkpoint_id, now)
    return await build_race_detail(db, race, user_id, now)


@router.get("/category-presets")
async def list_category_presets(_user_id: CurrentUserId) -> list[CategoryPreset]:
    return CATEGORY_PRESETS


@router.put("/races/{race_id}/categories")
async def set_categories(
    race: LockedRace, bands: CategoryBands, user_id: CurrentUserId, db: Database, now: Now
) -> RaceDetail:
    """Replace all categories and reassign every registration."""
    await replace_categories(db, race, bands.categories)
    return await build_race_detail(db, race, user_id, now)


@router.put("/races/{race_id}/registration-settings")
async def set_registration_settings(
    race: LockedRace, settings: RegistrationSettings, user_id: CurrentUserId, db: Database, context: Context, now: Now
) -> RaceDetail:
    await change_registration_settings(db, context.gateways.payment, race, settings)
    return await build_race_detail(db, race, user_id, now)


@router.post("/races/{race_id}/publish")
async def publish_race(race: LockedRace, user_id: CurrentUserId, db: Database, now: Now) -> RaceDetail:
    await publish_draft(db, race, now)
    return await build_race_detail(db, race, user_id, now)
