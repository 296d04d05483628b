import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import make_url, text
from structlog.testing import capture_logs
from websockets.asyncio.client import connect

from dayleaf.auth.sessions import create_session
from dayleaf.events import listener, router
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LeagueChangedEvent
from dev.app import create_dev_app
from dev.database import connect_database
from tests.mocks.http_server import serve_on_loopback

RECEIVE_TIMEOUT_SECONDS = 10


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return socket.close_code


@pytest.fixture
async def open_socket(settings, services):
    """Connects to a second application, which shares only the database with `client`'s."""
    app = create_dev_app(settings, services)
    async with serve_on_loopback(app, lifespan="on") as base_url, AsyncExitStack() as stack:
        url = f"{base_url.replace('http', 'ws')}/v1/events"
        yield lambda: stack.enter_async_context(connect(url, proxy=None))


@pytest.fixture
def subscribe(open_socket):
    async def subscribe_with_token(session_token):
        socket = await open_socket()
        await socket.send(json.dumps({"session_token": session_token}))
        assert await receive_message(socket) == {"type": "subscribed"}
        return socket

    return subscribe_with_token


async def test_request_and_cheer_reach_a_socket_on_another_instance(
    subscribe, friends_api, ada, ben
):
    socket = await subscribe(ben.token)

    await friends_api.create_friendship(ada, ben)
    await friends_api.send_cheer(ada, ben)

    assert [await receive_message(socket) for _ in range(3)] == [
        {"type": "friend_request_received"},
        {"type": "friends_changed"},
        {"type": "cheer_received", "from_id": str(ada.id), "display_name": "Ada"},
    ]


async def test_event_reaches_only_its_recipients(subscribe, friends_api, database, ada, ben):
    socket = await subscribe(ben.token)

    await publish_event(database, [ada.id], LeagueChangedEvent())
    await friends_api.send_request(ada, ben)

    assert await receive_message(socket) == {"type": "friend_request_received"}


@pytest.mark.parametrize("frame", ['{"session_token": "wrong"}', "{}", "hello", b"\x00"])
async def test_socket_without_a_valid_token_is_closed(open_socket, frame):
    socket = await open_socket()

    await socket.send(frame)

    assert await wait_for_close_code(socket) == 4401


async def test_silent_socket_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.05)

    assert await wait_for_close_code(await open_socket()) == 1013


async def test_sign_out_closes_only_that_sessions_socket(
    subscribe, client, database, settings, clock, ada
):
    other_token = await create_session(database, settings, ada.id, clock.get_current_time())
    await database.flush()
    socket, other_socket = await subscribe(ada.token), await subscribe(other_token)

    await client.post("/v1/auth/sign-out", headers=ada.headers)
    await publish_event(database, [ada.id], LeagueChangedEvent())

    assert await wait_for_close_code(socket) == 4401
    assert await receive_message(other_socket) == {"type": "league_changed"}


async def test_account_deletion_closes_the_socket(subscribe, client, ada):
    socket = await subscribe(ada.token)

    await client.delete("/v1/me", headers=ada.headers)

    assert await wait_for_close_code(socket) == 4401


async def test_listener_recovers_after_the_database_refuses_connections(
    subscribe, database, database_url, ada, monkeypatch
):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0.02)
    socket = await subscribe(ada.token)
    url = make_url(database_url)
    allow_connections = f"ALTER DATABASE {url.database} ALLOW_CONNECTIONS"
    terminate_listeners = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = :database AND application_name = :name"
    ).bindparams(database=url.database, name=listener.APPLICATION_NAME)

    async with connect_database(url.set(database="postgres")) as maintenance:
        await maintenance.exec_driver_sql(f"{allow_connections} false")
        try:
            with capture_logs() as logs:
                await maintenance.execute(terminate_listeners)
                assert await wait_for_close_code(socket) == 1013
                async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
                    while "not currently accepting" not in str(logs):  # noqa: ASYNC110
                        await asyncio.sleep(0.01)
        finally:
            await maintenance.exec_driver_sql(f"{allow_connections} true")

    socket = await subscribe(ada.token)
    await publish_event(database, [ada.id], LeagueChangedEvent())
    assert await receive_message(socket) == {"type": "league_changed"}


async def test_plain_http_request_is_told_to_upgrade(client):
    assert (await client.get("/v1/events")).status_code == 426
