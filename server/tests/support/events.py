import asyncio

import pytest

from dayleaf.events.publisher import EVENT_CHANNEL
from dayleaf.events.schemas import EventEnvelope


@pytest.fixture
async def published_events(database_engine):
    """A queue of the `EventEnvelope` objects that reach the event channel."""
    queue = asyncio.Queue()

    def record_envelope(_connection, _process_id, _channel, payload):
        queue.put_nowait(EventEnvelope.model_validate_json(payload))

    async with database_engine.connect() as connection:
        driver_connection = (await connection.get_raw_connection()).driver_connection
        await driver_connection.add_listener(EVENT_CHANNEL, record_envelope)
        yield queue
        await driver_connection.remove_listener(EVENT_CHANNEL, record_envelope)
