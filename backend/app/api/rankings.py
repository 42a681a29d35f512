"""Rankings are served from the worker's cache as encoded bytes, so each route declares its response_model."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import SQLAlchemyError

from app.api.dependencies import Context, CurrentSessionId, IpAddress
from app.api.encoded_responses import build_cacheable_response
from app.core.errors import MissingResourceError
from app.db.engine import CONNECTION_ERRORS
from app.schemas.ranking import AthleteSplits, PublicRace, RankingQuery, RankingView
from app.services.rankings.ranking_access import load_public_ranking, load_visible_ranking
from app.services.rankings.ranking_stream import stream_view_messages

NOT_FOUND_CLOSE_CODE = 4404

ViewQuery = Annotated[RankingQuery, Query()]

router = APIRouter(tags=["rankings"])


@router.get("/races/{race_id}/ranking", response_model=RankingView)
async def get_ranking(
    race_id: UUID, query: ViewQuery, session_id: CurrentSessionId, context: Context, request: Request
) -> Response:
    encoder = await load_visible_ranking(context, session_id, race_id)
    return build_cacheable_response(request, encoder.encode_view(query))


@router.get("/races/{race_id}/athletes/{bib}", response_model=AthleteSplits)
async def get_athlete_splits(
    race_id: UUID, bib: int, session_id: CurrentSessionId, context: Context, request: Request
) -> Response:
    encoder = await load_visible_ranking(context, session_id, race_id)
    return build_cacheable_response(request, encoder.encode_splits(bib))


@router.get("/public/{slug}", response_model=PublicRace)
async def get_public_race(slug: str, context: Context, request: Request) -> Response:
    encoder = await load_public_ranking(context.ranking_cache, slug)
    return build_cacheable_response(request, encoder.encode_race())


@router.get("/public/{slug}/ranking", response_model=RankingView)
async def get_public_ranking(slug: str, query: ViewQuery, context: Context, request: Request) -> Response:
    encoder = await load_public_ranking(context.ranking_cache, slug)
    return build_cacheable_response(request, encoder.encode_view(query))


@router.get("/public/{slug}/athletes/{bib}", response_model=AthleteSplits)
async def get_public_athlete_splits(slug: str, bib: int, context: Context, request: Request) -> Response:
    encoder = await load_public_ranking(context.ranking_cache, slug)
    return build_cacheable_response(request, encoder.encode_splits(bib))


@router.websocket("/public/{slug}/ranking/live")
async def push_ranking(
    slug: str, query: ViewQuery, ip_address: IpAddress, context: Context, websocket: WebSocket
) -> None:
    await websocket.accept()
    if not context.socket_counter.has_capacity(ip_address):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "too_many_sockets")
        return
    with context.socket_counter.count_socket(ip_address):
        await send_until_disconnected(websocket, stream_view_messages(context.ranking_cache, slug, query))


async def send_until_disconnected(websocket: WebSocket, messages: AsyncIterator[str]) -> None:
    async with asyncio.TaskGroup() as tasks:
        sender = tasks.create_task(send_messages(websocket, messages))
        # Clients send nothing, so the first event is the disconnection or a protocol violation.
        await websocket.receive()
        sender.cancel()


async def send_messages(websocket: WebSocket, messages: AsyncIterator[str]) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async for message in messages:
                await websocket.send_text(message)
        except MissingResourceError as error:
            await websocket.close(NOT_FOUND_CLOSE_CODE, error.code)
        except (SQLAlchemyError, *CONNECTION_ERRORS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "unavailable")
