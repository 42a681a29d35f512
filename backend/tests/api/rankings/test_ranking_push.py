"""Sockets connect to a second worker, which uvicorn serves on loopback. Changes are committed by the first."""

import asyncio
import json
import socket

import pytest
import uvicorn
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from app.application import create_app
from app.schemas.ranking import RankingQuery
from app.services.rankings import socket_limits
from app.services.rankings.ranking_stream import stream_view_messages
from tests.run_client import RunClient

RECEIVE_TIMEOUT_S = 30
TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


@pytest.fixture
async def open_socket(app, settings, gateways, clock):
    server = uvicorn.Server(uvicorn.Config(create_app(settings, gateways, clock.get_time), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        port = server_socket.getsockname()[1]
        server_task = asyncio.create_task(server.serve([server_socket]))
        yield lambda race, query="": connect(
            f"ws://127.0.0.1:{port}/public/{race.public_slug}/ranking/live?{query}", proxy=None
        )
        server.should_exit = True
        await server_task


async def receive_change(websocket):
    """Return the next message that is not a heartbeat."""
    async with asyncio.timeout(RECEIVE_TIMEOUT_S):
        while True:
            if message := json.loads(await websocket.recv()):
                return message


async def test_first_message_equals_the_http_view(race, create_registration, open_socket, fetch_view):
    await create_registration(race, passage_times_s=[0, 300])

    async with open_socket(race, "pinnedBib=1") as websocket:
        assert await receive_change(websocket) == await fetch_view(pinnedBib=1)


async def test_passage_uploaded_to_another_worker_is_pushed(client, race, create_registration, open_socket):
    await create_registration(race, passage_times_s=[0, 200])
    run = RunClient(client, (await create_registration(race)).user, race)
    await run.create_run()

    async with open_socket(race) as websocket:
        await receive_change(websocket)
        await run.upload_track(2100)

        assert [row["bib"] for row in (await receive_change(websocket))["page"]["rows"]] == [2, 1]


async def test_message_omits_the_fields_that_did_not_change(race, create_registration, store_passages, open_socket):
    await create_registration(race, passage_times_s=[0, 200])
    registration = await create_registration(race, passage_times_s=[0])

    async with open_socket(race, "limit=1&pinnedBib=2") as websocket:
        await receive_change(websocket)
        await store_passages(registration, [0, 300])

        assert (await receive_change(websocket)).keys() == {"summary", "pinnedRow"}


async def test_unchanged_row_is_sent_as_its_bib(race, create_registration, store_passages, open_socket):
    await create_registration(race, passage_times_s=[0, 200])
    registration = await create_registration(race, passage_times_s=[0])

    async with open_socket(race) as websocket:
        await receive_change(websocket)
        await store_passages(registration, [0, 300])
        unchanged_row, changed_row = (await receive_change(websocket))["page"]["rows"]

    assert unchanged_row == 1
    assert changed_row["timeS"] == 300


async def test_push_resumes_after_every_database_connection_is_cut(
    context, race, create_registration, store_passages, open_socket
):
    registration = await create_registration(race, passage_times_s=[0])

    async with open_socket(race) as websocket:
        await receive_change(websocket)
        async with context.engine.connect() as connection:
            await connection.execute(TERMINATE_OTHER_CONNECTIONS)
        await context.engine.dispose()
        await store_passages(registration, [0, 300])

        assert (await receive_change(websocket))["page"]["rows"][0]["timeS"] == 300


async def test_socket_of_a_draft_is_closed_as_not_found(create_race, open_socket):
    async with open_socket(await create_race(published_at=None)) as websocket:
        with pytest.raises(ConnectionClosed):
            await receive_change(websocket)

    assert websocket.close_code == 4404


async def test_slow_consumer_skips_to_the_newest_view(context, race, create_registration, store_passages, fetch_view):
    registration = await create_registration(race, passage_times_s=[0])
    messages = stream_view_messages(context.ranking_cache, race.public_slug, RankingQuery())
    await anext(messages)

    for passage_times_s in ([0, 300], [0, 300, 600]):
        await store_passages(registration, passage_times_s)
        await fetch_view()

    assert json.loads(await anext(messages))["page"]["rows"][0]["timeS"] == 600


@pytest.mark.parametrize("limit_name", ["MAX_SOCKET_COUNT", "MAX_SOCKET_COUNT_PER_ADDRESS"])
async def test_socket_past_a_limit_is_told_to_try_later(race, open_socket, monkeypatch, limit_name):
    monkeypatch.setattr(socket_limits, limit_name, 1)

    async with open_socket(race), open_socket(race) as refused_socket:
        with pytest.raises(ConnectionClosed):
            await receive_change(refused_socket)

    assert refused_socket.close_code == 1013
