import asyncio
import json
from contextlib import suppress

import pytest
from sqlalchemy import select
from websockets import ConnectionClosed, connect

from dayleaf.lessons.models import Lesson, LessonContent
from tests.faults.attempt_load import AttemptLoad, seed_attempt_requests
from tests.mocks.tcp_proxy import TcpProxy

ATTEMPT_COUNT = 300
OUTAGES = pytest.mark.parametrize(
    "begin_outage", [TcpProxy.reset_connections, TcpProxy.silence_connections]
)


@pytest.fixture
def process_settings(process_settings, proxied_database_url):
    return process_settings | {"database_url": proxied_database_url, "database_timeout_seconds": 5}


async def wait_for_health_status(api, expected_status):
    async def has_status():
        return (await api.client.get("/health")).status_code == expected_status

    await api.wait_until(has_status)


@OUTAGES
async def test_outage_loses_no_attempt_and_counts_none_twice(
    database, create_account, clock, start_api, database_proxy, begin_outage
):
    requests = await seed_attempt_requests(
        database, create_account, clock.get_current_time(), ATTEMPT_COUNT
    )
    api = await start_api()
    load = AttemptLoad(api, requests)

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(load.submit_attempts())
        await load.wait_for_acknowledgements(ATTEMPT_COUNT // 3)
        begin_outage(database_proxy)
        await wait_for_health_status(api, 503)
        await api.wait_until(lambda: load.failure_count > 0)
        database_proxy.restore_forwarding()

    await load.assert_counted_once(database)


@OUTAGES
async def test_worker_resumes_its_jobs_after_an_outage(
    database,
    create_account,
    create_lesson,
    clock,
    start_worker,
    database_proxy,
    canned_server_url,
    begin_outage,
):
    worker = await start_worker(
        speech_base_url=canned_server_url, speech_model="canned", speech_voices='{"en": "emma"}'
    )
    await worker.wait_for_log("worker_started")

    begin_outage(database_proxy)
    await worker.wait_for_log("job_failed")
    lesson = await create_lesson(await create_account())
    content = await database.get(LessonContent, lesson.content_id)
    content.narration_due_at = clock.get_current_time()
    await database.flush()
    database_proxy.restore_forwarding()
    select_audio_url = select(LessonContent.audio_url).where(LessonContent.id == content.id)
    await worker.wait_until(lambda: database.scalar(select_audio_url))

    assert await worker.terminate() == 0


@OUTAGES
async def test_live_updates_resume_after_an_outage(
    create_account, start_api, database_proxy, begin_outage
):
    account, sender = await create_account(), await create_account()
    api = await start_api()
    socket_url = str(api.client.base_url.copy_with(scheme="ws", path="/v1/events"))
    sockets = []

    async def subscribe_to_events():
        socket = await connect(socket_url, proxy=None, open_timeout=None, ping_interval=None)
        with suppress(ConnectionClosed):
            await socket.send(json.dumps({"session_token": account.token}))
            await socket.recv()
            sockets.append(socket)
            return True

    async def send_friend_request():
        body = {"friend_code": account.user.friend_code}
        response = await api.client.post("/v1/friend-requests", json=body, headers=sender.headers)
        return response.status_code != 503

    await api.wait_until(subscribe_to_events)
    begin_outage(database_proxy)
    await api.wait_until(lambda: sockets[0].close_code)
    database_proxy.restore_forwarding()
    await api.wait_until(subscribe_to_events)
    await api.wait_until(send_friend_request)

    async with sockets[1] as socket, asyncio.timeout(60):
        assert json.loads(await socket.recv())["type"] == "friend_request_received"


async def test_processes_started_during_an_outage_serve_lessons_after_it(
    database, create_account, start_api, start_worker, database_proxy
):
    account = await create_account(language="he")
    database_proxy.reset_connections()
    worker, api = await asyncio.gather(start_worker(), start_api())
    await wait_for_health_status(api, 503)
    await worker.wait_for_log("stock_catalog_not_stored")

    database_proxy.restore_forwarding()
    await worker.wait_for_log("worker_started")
    await wait_for_health_status(api, 200)
    response = await api.client.post("/v1/lessons/daily", headers=account.headers)

    assert response.json()["status"] == "ready"
    assert await database.scalar(select(Lesson.user_id)) == account.id
