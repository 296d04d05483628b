"""The durable push queue. Requests enqueue; the worker claims, sends and records."""

import random
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.backoff import calculate_backoff
from dayleaf.integrations.push import DevicePlatform, PushOutcome, PushResult
from dayleaf.notifications.models import DeviceToken, PushDelivery

PUSH_LIFETIME = timedelta(hours=24)
# A claimed delivery becomes due again after this long, in case its worker died.
CLAIM_LEASE = timedelta(minutes=2)
CLAIM_BATCH_SIZE = 50
# The retry delay doubles up to about 21 minutes.
MAX_RETRY_DOUBLINGS = 7


@dataclass(frozen=True)
class ClaimedPush:
    delivery: PushDelivery
    device: DeviceToken


async def enqueue_push(
    database: AsyncSession,
    *,
    recipient_id: UUID,
    friendship_id: UUID,
    title: str,
    body: str,
    current_time: datetime,
) -> None:
    device_token_ids = await database.scalars(
        select(DeviceToken.id)
        .where(DeviceToken.user_id == recipient_id)
        # Keeps a concurrent sign-out from deleting a token before its delivery is inserted.
        .with_for_update(read=True, key_share=True)
    )
    database.add_all(
        PushDelivery(
            device_token_id=device_token_id,
            friendship_id=friendship_id,
            title=title,
            body=body,
            next_attempt_at=current_time,
            expires_at=current_time + PUSH_LIFETIME,
        )
        for device_token_id in device_token_ids
    )


async def claim_due_pushes(
    database: AsyncSession, platform: DevicePlatform, current_time: datetime
) -> Sequence[ClaimedPush]:
    rows = await database.execute(
        select(PushDelivery, DeviceToken)
        .join(DeviceToken)
        .where(
            DeviceToken.platform == platform,
            PushDelivery.next_attempt_at <= current_time,
            PushDelivery.expires_at > current_time,
        )
        .order_by(PushDelivery.next_attempt_at)
        .limit(CLAIM_BATCH_SIZE)
        .with_for_update(of=PushDelivery, skip_locked=True)
    )
    pushes = [ClaimedPush(delivery, device) for delivery, device in rows]
    for push in pushes:
        push.delivery.attempt_count += 1
        push.delivery.next_attempt_at = current_time + CLAIM_LEASE
    return pushes


def calculate_retry_delay(attempt_count: int, retry_after: timedelta) -> timedelta:
    """Return an exponential, jittered delay that is never shorter than `retry_after`."""
    backoff = calculate_backoff(attempt_count, max_doubling_count=MAX_RETRY_DOUBLINGS)
    return max(backoff, retry_after) * random.uniform(1, 1.25)


async def delete_deliveries(database: AsyncSession, delivery_ids: Sequence[UUID]) -> None:
    # A locked row is being deleted by a cascade, and waiting for it could deadlock.
    unlocked_ids = (
        select(PushDelivery.id)
        .where(PushDelivery.id.in_(delivery_ids))
        .with_for_update(skip_locked=True)
    )
    await database.execute(delete(PushDelivery).where(PushDelivery.id.in_(unlocked_ids)))


async def record_push_failure(
    database: AsyncSession, push: ClaimedPush, result: PushResult, current_time: datetime
) -> None:
    if result.outcome is PushOutcome.TRANSIENT_FAILURE:
        delay = calculate_retry_delay(push.delivery.attempt_count, result.retry_after)
        await database.execute(
            update(PushDelivery)
            .where(PushDelivery.id == push.delivery.id)
            .values(next_attempt_at=current_time + delay)
        )
        return
    if result.outcome is PushOutcome.TOKEN_INVALID:
        # A token that the app registered again after the claim is valid again.
        await database.execute(
            delete(DeviceToken).where(
                DeviceToken.id == push.device.id, DeviceToken.updated_at == push.device.updated_at
            )
        )
    await delete_deliveries(database, [push.delivery.id])
