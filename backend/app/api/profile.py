from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from app.api.dependencies import Context, CurrentSessionId, CurrentUser, CurrentUserId, Database, Now
from app.schemas.user import ConsentWithdrawal, Profile, ProfileUpdate
from app.services.accounts.account_deletion import delete_user
from app.services.accounts.accounts import apply_profile_update
from app.services.accounts.consent import record_consent, record_withdrawal
from app.services.accounts.data_export import stream_export
from app.services.accounts.sessions import renew_session

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser, session_id: CurrentSessionId, db: Database, now: Now) -> Profile:
    """Also renews the session. The app calls this when it opens, so a session in use does not expire."""
    await renew_session(db, session_id, now)
    return Profile.model_validate(user)


@router.patch("/me")
async def update_profile(body: ProfileUpdate, user: CurrentUser, db: Database) -> Profile:
    await apply_profile_update(db, user, body)
    return Profile.model_validate(user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(session_id: CurrentSessionId, context: Context) -> None:
    await delete_user(context, session_id)


@router.put("/me/consent")
async def give_consent(user: CurrentUser, now: Now) -> Profile:
    record_consent(user, now)
    return Profile.model_validate(user)


@router.post("/me/consent/withdraw")
async def withdraw_consent(body: ConsentWithdrawal, user: CurrentUser, now: Now) -> Profile:
    record_withdrawal(user, body.withdrawn_at, now)
    return Profile.model_validate(user)


@router.get("/me/export")
async def export_account_data(user_id: CurrentUserId, context: Context) -> StreamingResponse:
    """Stream everything stored about the caller as one JSON document, which docs/privacy.md describes."""
    return StreamingResponse(stream_export(context, user_id), media_type="application/json")
