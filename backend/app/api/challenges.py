from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from app.api.dependencies import CurrentUserId, Database, Now
from app.api.rate_limits import JoinCodeQuota
from app.schemas.challenge import ChallengeCode, ChallengeDetail, ChallengeSummary, NewChallenge
from app.services.activity.challenge_membership import add_member_by_code, create_own_challenge, remove_member
from app.services.activity.challenge_views import load_challenge_detail, load_own_challenges

router = APIRouter(tags=["challenges"])


@router.get("/me/challenges")
async def list_challenges(user_id: CurrentUserId, db: Database) -> list[ChallengeSummary]:
    return await load_own_challenges(db, user_id)


@router.post("/challenges", status_code=HTTPStatus.CREATED)
async def create_challenge(body: NewChallenge, user_id: CurrentUserId, db: Database) -> ChallengeSummary:
    return await create_own_challenge(db, user_id, body)


@router.post("/me/challenges")
async def join_challenge(
    body: ChallengeCode, user_id: CurrentUserId, quota: JoinCodeQuota, db: Database, now: Now
) -> ChallengeSummary:
    return await add_member_by_code(db, body.code, user_id, quota, now)


@router.get("/challenges/{challenge_id}")
async def get_challenge(challenge_id: UUID, user_id: CurrentUserId, db: Database) -> ChallengeDetail:
    return await load_challenge_detail(db, challenge_id, user_id)


@router.delete("/me/challenges/{challenge_id}", status_code=HTTPStatus.NO_CONTENT)
async def leave_challenge(challenge_id: UUID, user_id: CurrentUserId, db: Database) -> None:
    await remove_member(db, challenge_id, user_id)
