"""Feeds the hub from PostgreSQL's LISTEN, reconnecting for as long as the process runs."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncEngine

from dayleaf.database import CONNECT_TIMEOUT_SECONDS
from dayleaf.events.hub import EventHub
from dayleaf.events.publisher import EVENT_CHANNEL
from dayleaf.events.schemas import EventEnvelope

RECONNECT_DELAY_SECONDS = 1
# An idle connection does not notice a lost network path unless it sends something.
HEALTH_CHECK_INTERVAL_SECONDS = 15
APPLICATION_NAME = "dayleaf_event_listener"

logger = structlog.get_logger()


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.event_hub = hub = EventHub()
    task = asyncio.create_task(listen_with_reconnection(app.state.context.engine, hub))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def listen_with_reconnection(engine: AsyncEngine, hub: EventHub) -> None:
    while True:
        try:
            await listen_until_disconnected(engine, hub)
        except Exception as error:
            logger.warning("event_listener_disconnected", error=repr(error))
        # Events sent from now until the next LISTEN are lost, so every client must refetch.
        hub.is_listening.clear()
        hub.close_subscriptions()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(engine: AsyncEngine, hub: EventHub) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: str) -> None:
        hub.dispatch_envelope(EventEnvelope.model_validate_json(payload))

    # LISTEN holds its connection for good, so it does not come from the engine's pool.
    _, connect_options = engine.dialect.create_connect_args(engine.url)
    connection = await asyncpg.connect(
        **connect_options,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        is_terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()
