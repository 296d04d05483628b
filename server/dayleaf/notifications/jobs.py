"""Drains the push queue. Each platform is its own job, so one provider cannot delay the other."""

import asyncio

import structlog
from sqlalchemy import delete

from dayleaf.context import AppContext
from dayleaf.integrations.push import (
    DevicePlatform,
    PushMessage,
    PushOutcome,
    PushResult,
    PushSender,
)
from dayleaf.notifications.models import PushDelivery
from dayleaf.notifications.queue import (
    ClaimedPush,
    claim_due_pushes,
    delete_deliveries,
    record_push_failure,
)

# Bounds a whole attempt, which the per-read timeouts do not. Shorter than CLAIM_LEASE.
SEND_TIMEOUT_SECONDS = 30

logger = structlog.get_logger()


async def send_ios_pushes(context: AppContext) -> None:
    await send_due_pushes(context, DevicePlatform.IOS)


async def send_android_pushes(context: AppContext) -> None:
    await send_due_pushes(context, DevicePlatform.ANDROID)


async def delete_expired_pushes(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        await database.execute(delete(PushDelivery).where(PushDelivery.expires_at <= current_time))


async def send_due_pushes(context: AppContext, platform: DevicePlatform) -> None:
    sender = context.services.push_senders.get(platform)
    if sender is None:
        return
    while True:
        current_time = context.services.clock.get_current_time()
        async with context.session_factory.begin() as database:
            pushes = await claim_due_pushes(database, platform, current_time)
        if not pushes:
            return
        results = await asyncio.gather(*(send_push(context, sender, push) for push in pushes))
        await record_results(context, list(zip(pushes, results, strict=True)))


async def record_results(
    context: AppContext, attempts: list[tuple[ClaimedPush, PushResult]]
) -> None:
    current_time = context.services.clock.get_current_time()
    accepted_ids = [
        push.delivery.id for push, result in attempts if result.outcome is PushOutcome.ACCEPTED
    ]
    async with context.session_factory.begin() as database:
        await delete_deliveries(database, accepted_ids)
    for push, result in attempts:
        if result.outcome is not PushOutcome.ACCEPTED:
            # One transaction each, so that no row lock is held while waiting for another.
            async with context.session_factory.begin() as database:
                await record_push_failure(database, push, result, current_time)


async def send_push(context: AppContext, sender: PushSender, push: ClaimedPush) -> PushResult:
    message = PushMessage(
        device_token=push.device.token,
        apns_environment=push.device.apns_environment,
        collapse_id=str(push.delivery.id),
        title=push.delivery.title,
        body=push.delivery.body,
        data={"type": "cheer"},
        time_to_live=push.delivery.expires_at - context.services.clock.get_current_time(),
    )
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            result = await sender.send_message(message)
    except TimeoutError:
        result = PushResult(PushOutcome.TRANSIENT_FAILURE, "TimeoutError")
    if result.outcome is not PushOutcome.ACCEPTED:
        logger.warning(
            "push_not_sent",
            platform=push.device.platform,
            outcome=result.outcome,
            reason=result.reason,
            attempt_count=push.delivery.attempt_count,
        )
    return result
