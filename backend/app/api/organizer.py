from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request, Response
from fastapi.responses import PlainTextResponse
from pydantic import TypeAdapter

from app.api import awards
from app.api.dependencies import Context, CurrentUser, CurrentUserId, Database, Now
from app.api.encoded_responses import build_json_response
from app.models.registration import Registration
from app.schemas.roster import Disqualification, ManualTime, NewGuest, ResultAcceptance, RosterEntry
from app.services.rankings.ranking_encoder import EncodedBody
from app.services.results.organizer_decisions import (
    close_organized_race,
    delete_registration,
    lock_organized_registration,
    save_accepted_run,
    save_dq_reason,
    save_manual_time,
)
from app.services.results.results_csv import export_results_csv
from app.services.results.roster import load_roster, register_guest

# The range of the integer column.
MAX_BIB = 2**31 - 1

ROSTER_ADAPTER = TypeAdapter(list[RosterEntry])

router = APIRouter(tags=["organizer"])
router.include_router(awards.router)


class CsvResponse(PlainTextResponse):
    media_type = "text/csv"


async def get_organized_registration(
    race_id: UUID, bib: Annotated[int, Path(ge=1, le=MAX_BIB)], user_id: CurrentUserId, db: Database
) -> Registration:
    return await lock_organized_registration(db, race_id, bib, user_id)


OrganizedRegistration = Annotated[Registration, Depends(get_organized_registration)]


@router.get("/races/{race_id}/registrations", response_model=list[RosterEntry])
async def list_registrations(
    race_id: UUID, user_id: CurrentUserId, db: Database, now: Now, request: Request
) -> Response:
    """The app polls the whole list, so it is compressed and omits null fields."""
    roster = await load_roster(db, race_id, user_id, now)
    json_text = ROSTER_ADAPTER.dump_json(roster, exclude_none=True).decode()
    return build_json_response(request, EncodedBody(json_text))


@router.post("/races/{race_id}/registrations", status_code=HTTPStatus.CREATED, response_model_exclude_none=True)
async def add_guest(race_id: UUID, guest: NewGuest, user_id: CurrentUserId, db: Database, now: Now) -> RosterEntry:
    return await register_guest(db, race_id, user_id, guest, now)


@router.delete("/races/{race_id}/registrations/{bib}", status_code=HTTPStatus.NO_CONTENT)
async def remove_registration(registration: OrganizedRegistration, db: Database) -> None:
    await delete_registration(db, registration)


@router.put("/races/{race_id}/registrations/{bib}/disqualification", status_code=HTTPStatus.NO_CONTENT)
async def disqualify_athlete(registration: OrganizedRegistration, body: Disqualification, db: Database) -> None:
    await save_dq_reason(db, registration, body.reason)


@router.delete("/races/{race_id}/registrations/{bib}/disqualification", status_code=HTTPStatus.NO_CONTENT)
async def undo_disqualification(registration: OrganizedRegistration, db: Database) -> None:
    await save_dq_reason(db, registration, None)


@router.put("/races/{race_id}/registrations/{bib}/manual-time", status_code=HTTPStatus.NO_CONTENT)
async def set_manual_time(registration: OrganizedRegistration, body: ManualTime, db: Database) -> None:
    await save_manual_time(db, registration, body)


@router.delete("/races/{race_id}/registrations/{bib}/manual-time", status_code=HTTPStatus.NO_CONTENT)
async def undo_manual_time(registration: OrganizedRegistration, db: Database) -> None:
    await save_manual_time(db, registration, None)


@router.put("/races/{race_id}/registrations/{bib}/acceptance", status_code=HTTPStatus.NO_CONTENT)
async def accept_result(registration: OrganizedRegistration, body: ResultAcceptance, db: Database) -> None:
    await save_accepted_run(db, registration, body.run_id)


@router.delete("/races/{race_id}/registrations/{bib}/acceptance", status_code=HTTPStatus.NO_CONTENT)
async def undo_acceptance(registration: OrganizedRegistration, db: Database) -> None:
    await save_accepted_run(db, registration, None)


@router.post("/races/{race_id}/close", status_code=HTTPStatus.NO_CONTENT)
async def close_race(race_id: UUID, user_id: CurrentUserId, db: Database, context: Context, now: Now) -> None:
    await close_organized_race(db, context.gateways.payment, race_id, user_id, now)


@router.get("/races/{race_id}/results.csv", response_class=CsvResponse)
async def export_results(race_id: UUID, user: CurrentUser, db: Database, now: Now) -> str:
    return await export_results_csv(db, race_id, user, now)
