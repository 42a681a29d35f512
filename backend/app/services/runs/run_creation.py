"""Creates a run that a phone has started."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.context import AppContext
from app.models.challenge import ChallengeEntry
from app.models.run import Run, RunKind, RunSource, RunState
from app.schemas.run_upload import NewRun, UploadStatus
from app.services.accounts.consent import validate_consent
from app.services.accounts.sessions import load_session_user_id
from app.services.runs.race_entries import claim_registration, validate_entry
from app.services.runs.run_access import lock_run
from app.services.runs.run_results import build_upload_status

# Every phone runs these statements within seconds of a mass start, so they are built once.
SELECT_RUN_ID = select(Run.id).where(Run.id == bindparam("run_id"))
INSERT_RUN = insert(Run).on_conflict_do_nothing()


async def start_run(context: AppContext, session_id: UUID, new_run: NewRun) -> UploadStatus:
    """A run that exists is not validated again, so a retry succeeds whatever has changed since."""
    now = context.get_time()
    async with context.engine.begin() as connection:
        is_new_run = await connection.scalar(SELECT_RUN_ID, {"run_id": new_run.id}) is None
        if is_new_run:
            await _insert_run(connection, await load_session_user_id(connection, session_id, now), new_run, now)
        run = await lock_run(connection, session_id, new_run.id, now)
        if is_new_run:
            run.is_counted = await claim_registration(connection, run, now)
    return await build_upload_status(context, run, now)


async def _insert_run(connection: AsyncConnection, user_id: UUID, new_run: NewRun, now: datetime) -> None:
    await validate_consent(connection, user_id, new_run.started_at)
    values = {
        "id": new_run.id,
        "user_id": user_id,
        "source": RunSource.PHONE,
        "state": RunState.RECORDING,
        "started_at": new_run.started_at,
        "utc_offset_minutes": new_run.utc_offset_minutes,
        "last_upload_at": now,
        **await _resolve_kind(connection, user_id, new_run, now),
    }
    await connection.execute(INSERT_RUN, values)


async def _resolve_kind(
    connection: AsyncConnection, user_id: UUID, new_run: NewRun, now: datetime
) -> dict[str, object]:
    """Return the run's kind, with the columns that belong to that kind."""
    if new_run.kind is RunKind.RACE and new_run.race_id is not None:
        entry = await validate_entry(connection, new_run.race_id, user_id, RunSource.PHONE, new_run.started_at, now)
        return {"kind": RunKind.RACE, "race_id": new_run.race_id, "timed_course_version": entry.course_version}
    if new_run.kind is RunKind.CHALLENGE:
        challenge_id = await connection.scalar(
            select(ChallengeEntry.challenge_id)
            .where(ChallengeEntry.challenge_id == new_run.challenge_id, ChallengeEntry.user_id == user_id)
            .with_for_update(read=True, key_share=True)
        )
        if challenge_id is not None:
            return {"kind": RunKind.CHALLENGE, "challenge_id": challenge_id}
    return {"kind": RunKind.FREE}
