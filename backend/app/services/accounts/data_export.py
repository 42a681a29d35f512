"""Streams a user's data as JSON.

Tracks are read one page at a time, and no connection is held while a chunk waits for the client.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import AppContext
from app.models.challenge import Challenge, ChallengeEntry
from app.models.payment import Payment
from app.models.race import Race
from app.models.registration import Registration
from app.models.run import Run, TrackBatch
from app.models.user import PlatformIdentity, User
from app.schemas.base import Schema
from app.schemas.data_export import ExportedAccount, ExportedChallenge, ExportedPoint, ExportedRegistration, ExportedRun
from app.services.races.race_access import select_races
from app.services.races.race_details import build_own_registration, build_race_details
from app.services.results.derivation import select_result_rows
from app.services.runs.track_storage import convert_to_unix_ms, is_track_expired, load_batches, unpack_points

PAGE_POINT_COUNT = 2000


async def stream_export(context: AppContext, user_id: UUID) -> AsyncIterator[str]:
    async with context.session_factory() as db:
        account = await _load_account(db, user_id, context.get_time())
        runs = list(await db.scalars(select(Run).where(Run.user_id == user_id).order_by(Run.started_at)))

    yield _open_array_member(account, "runs")
    for index, run in enumerate(runs):
        yield ("," if index else "") + _open_array_member(ExportedRun.model_validate(run), "trackPoints")
        if not is_track_expired(run.track_expires_at, context.get_time()):
            async for chunk in _stream_points(context, run):
                yield chunk
        yield "]}"
    yield "]}"


def _open_array_member(schema: Schema, key: str) -> str:
    """Serialize `schema` followed by the start of one more member, an array that the caller closes with `]}`."""
    return f'{schema.model_dump_json().removesuffix("}")},"{key}":['


async def _stream_points(context: AppContext, run: Run) -> AsyncIterator[str]:
    separator = ""
    for start_index in range(0, run.point_count, PAGE_POINT_COUNT):
        async with context.session_factory() as db:
            points = await _load_point_page(db, run, start_index)
        if points:
            yield separator + ",".join(point.model_dump_json() for point in points)
            separator = ","


async def _load_point_page(db: AsyncSession, run: Run, start_index: int) -> list[ExportedPoint]:
    """Return the points of the batches that begin in the page at start_index."""
    is_in_page = TrackBatch.first_point_index.between(start_index, start_index + PAGE_POINT_COUNT - 1)
    batches = await load_batches(db, run.id, is_in_page)
    origin_ms = convert_to_unix_ms(run.started_at)
    return [
        ExportedPoint(
            t=origin_ms + point.time_ms,
            lat=point.lat,
            lon=point.lon,
            # The column has single precision, so 5.3 reads back as 5.300000190734863.
            accuracy_m=None if point.accuracy_m is None else round(point.accuracy_m, 2),
            mocked=point.is_mocked,
        )
        for point in unpack_points(batches)
    ]


async def _load_account(db: AsyncSession, user_id: UUID, now: datetime) -> ExportedAccount:
    identities = await db.scalars(select(PlatformIdentity).where(PlatformIdentity.user_id == user_id))
    races = await db.scalars(select_races().where(Race.organizer_id == user_id).order_by(Race.window_start))
    payments = await db.scalars(select(Payment).join(Race).where(Race.organizer_id == user_id))
    return ExportedAccount(
        exported_at=now,
        profile=await db.get_one(User, user_id),
        platform_identities=identities.all(),
        registrations=await _load_registrations(db, user_id, now),
        organized_races=await build_race_details(db, races.all(), user_id, now),
        challenges=await _load_challenges(db, user_id),
        payments=payments.all(),
    )


async def _load_registrations(db: AsyncSession, user_id: UUID, now: datetime) -> list[ExportedRegistration]:
    rows = await db.execute(
        select_result_rows()
        .add_columns(Registration, Race)
        .join(Race, Race.id == Registration.race_id)
        .where(Registration.user_id == user_id)
        .order_by(Registration.created_at)
    )
    return [
        ExportedRegistration(
            **vars(build_own_registration(row, row.Race.is_closed(now))),
            race_id=row.Race.id,
            race_name=row.Race.name,
            birth_date=row.Registration.birth_date,
            sex=row.Registration.sex,
            manual_time_reason=row.Registration.manual_time_reason,
            created_at=row.Registration.created_at,
        )
        for row in rows
    ]


async def _load_challenges(db: AsyncSession, user_id: UUID) -> list[ExportedChallenge]:
    is_owner = Challenge.owner_id.is_not_distinct_from(user_id)
    is_joined = exists().where(ChallengeEntry.challenge_id == Challenge.id, ChallengeEntry.user_id == user_id)
    rows = await db.execute(
        select(Challenge.__table__, is_owner.label("is_owner"), is_joined.label("is_joined"))
        .where(or_(is_owner, is_joined))
        .order_by(Challenge.start_date)
    )
    return [ExportedChallenge.model_validate(row) for row in rows]
