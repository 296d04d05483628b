from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.events.schemas import EventEnvelope, ServerEvent

EVENT_CHANNEL = "dayleaf_events"
# Keeps a payload under PostgreSQL's limit of 8,000 bytes.
MAX_RECIPIENTS_PER_PAYLOAD = 150

NOTIFY_STATEMENT = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


async def publish_event(
    database: AsyncSession, user_ids: Iterable[UUID], event: ServerEvent
) -> None:
    """Send `event` to every API process when the transaction commits; a rollback discards it."""
    recipients = list(user_ids)
    payloads = [
        EventEnvelope(
            user_ids=recipients[start : start + MAX_RECIPIENTS_PER_PAYLOAD], event=event
        ).model_dump_json()
        for start in range(0, len(recipients), MAX_RECIPIENTS_PER_PAYLOAD)
    ]
    if payloads:
        await database.execute(NOTIFY_STATEMENT, {"channel": EVENT_CHANNEL, "payloads": payloads})
