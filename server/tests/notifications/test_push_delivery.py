"""Cheers, from the request through the queue to mock APNs and FCM servers."""

import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from dayleaf.integrations.push import DevicePlatform
from dayleaf.notifications.jobs import delete_expired_pushes, send_android_pushes, send_ios_pushes
from dayleaf.notifications.models import DeviceToken, PushDelivery
from dayleaf.notifications.queue import CLAIM_LEASE, claim_due_pushes
from tests.mocks.apns import serve_mock_apns
from tests.mocks.fcm import build_fcm_error, serve_mock_fcm


@pytest.fixture
async def apns():
    async with serve_mock_apns(timeout_seconds=1.5) as mock:
        yield mock


@pytest.fixture
async def fcm():
    async with serve_mock_fcm() as mock:
        yield mock


@pytest.fixture
def services(services, apns, fcm):
    senders = {DevicePlatform.IOS: apns.sender, DevicePlatform.ANDROID: fcm.sender}
    return replace(services, push_senders=senders)


@pytest.fixture
def queue_cheer(friends_api, create_account, ada):
    """Send a cheer from Ada to a new friend with one device, and return that friend."""

    async def _queue_cheer(platform, **user_columns):
        friend = await create_account(**user_columns)
        await friends_api.save_device_token(friend, friend.id.hex, platform)
        await friends_api.create_friendship(ada, friend)
        assert (await friends_api.send_cheer(ada, friend)).status_code == 204
        return friend

    return _queue_cheer


async def test_push_is_in_the_friends_language(queue_cheer, context, apns, fcm):
    await queue_cheer("ios", language="he")
    await queue_cheer("android", language="de")

    await send_ios_pushes(context)
    await send_android_pushes(context)

    assert apns.requests[0].payload["aps"]["alert"]["title"] == "קיבלת עידוד מאת \u2068Ada\u2069!"
    assert fcm.messages[0]["data"]["title"] == "\u2068Ada\u2069 feuert dich an!"


async def test_concurrent_workers_send_each_push_once(queue_cheer, context, apns):
    for _ in range(3):
        await queue_cheer("ios")

    await asyncio.gather(*(send_ios_pushes(context) for _ in range(4)))

    assert len(apns.requests) == 3


async def test_accepted_push_leaves_the_queue(queue_cheer, context, database):
    await queue_cheer("ios")

    await send_ios_pushes(context)

    assert await database.scalar(select(PushDelivery)) is None


async def test_dead_tokens_are_deleted(queue_cheer, context, database, apns, fcm):
    await queue_cheer("ios")
    await queue_cheer("android")
    apns.scripted_errors.append((410, "Unregistered"))
    fcm.scripted_errors.append(build_fcm_error(404, "NOT_FOUND", "UNREGISTERED"))

    await send_ios_pushes(context)
    await send_android_pushes(context)

    assert await database.scalar(select(DeviceToken)) is None


async def test_permanent_failure_keeps_the_token_and_is_not_retried(
    queue_cheer, context, database, apns
):
    await queue_cheer("ios")
    apns.scripted_errors.append((403, "InvalidProviderToken"))

    await send_ios_pushes(context)

    assert await database.scalar(select(PushDelivery)) is None
    assert await database.scalar(select(DeviceToken)) is not None


async def test_retry_waits_for_the_providers_delay(queue_cheer, context, clock, fcm):
    await queue_cheer("android")
    fcm.scripted_errors.append(build_fcm_error(503, "UNAVAILABLE", headers={"Retry-After": "600"}))
    await send_android_pushes(context)

    clock.advance(timedelta(seconds=599))
    await send_android_pushes(context)
    assert fcm.messages == []

    clock.advance(timedelta(seconds=151))
    await send_android_pushes(context)
    assert len(fcm.messages) == 1


@pytest.fixture
async def hanging_ios_job(queue_cheer, context, apns):
    await queue_cheer("ios")
    apns.is_hanging = True
    job = asyncio.create_task(send_ios_pushes(context))
    await apns.has_hung.wait()
    yield job
    job.cancel()
    await asyncio.wait([job])


async def test_hanging_provider_holds_no_database_connection(hanging_ios_job, context):
    assert context.engine.pool.checkedout() == 0


async def test_hanging_provider_does_not_delay_the_other(
    hanging_ios_job, queue_cheer, context, fcm
):
    await queue_cheer("android")

    await send_android_pushes(context)

    assert len(fcm.messages) == 1


async def test_push_is_retried_after_its_provider_hung(hanging_ios_job, context, clock, apns):
    await hanging_ios_job
    apns.is_hanging = False
    clock.advance(timedelta(seconds=13))

    await send_ios_pushes(context)

    assert len(apns.requests) == 1


async def test_push_claimed_by_a_dead_worker_is_sent_later(queue_cheer, context, clock, apns):
    await queue_cheer("ios")
    async with context.session_factory.begin() as database:
        await claim_due_pushes(database, DevicePlatform.IOS, clock.get_current_time())

    clock.advance(CLAIM_LEASE)
    await send_ios_pushes(context)

    assert len(apns.requests) == 1


async def test_push_expires_after_a_day(queue_cheer, context, database, clock, apns):
    await queue_cheer("ios")
    clock.advance(timedelta(days=1))

    await send_ios_pushes(context)
    await delete_expired_pushes(context)

    assert apns.requests == []
    assert await database.scalar(select(PushDelivery)) is None


async def test_block_discards_a_queued_push(queue_cheer, friends_api, context, apns, ada):
    friend = await queue_cheer("ios")

    await friends_api.block_user(friend, ada)
    await send_ios_pushes(context)

    assert apns.requests == []
