"""Each service sits behind a proxy that accepts connections and never answers on them."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from dayleaf.auth.models import EmailChallenge
from dayleaf.lessons.models import Lesson, LessonContent
from tests.mocks.apns import serve_mock_apns, write_apns_settings
from tests.mocks.fcm import MockFcm
from tests.mocks.google_oauth import write_service_account_file
from tests.mocks.http_server import serve_on_loopback
from tests.mocks.smtp_listener import run_smtp_listener
from tests.mocks.tcp_proxy import serve_url_proxy
from tests.support.friends import FriendsApi
from tests.support.running_api import open_daily_lesson, wait_for_lesson


@pytest.fixture
async def canned_proxy(canned_server_url):
    async with serve_url_proxy(canned_server_url) as proxy:
        proxy.silence_connections()
        yield proxy


@pytest.fixture
def model_variables(canned_proxy):
    return {
        "model_base_url": f"http://127.0.0.1:{canned_proxy.port}/v1",
        "model_name": "canned",
        "content_reserve_count": 0,
    }


async def test_lesson_fails_while_the_model_hangs_and_is_generated_afterwards(
    start_api, start_worker, database, create_account, canned_proxy, model_variables
):
    account = await create_account(language="he")
    worker, api = await asyncio.gather(
        start_worker(**model_variables, model_timeout_seconds=15), start_api(**model_variables)
    )
    await worker.wait_for_log("worker_started")

    async def is_ready_after_trying_again():
        return (await open_daily_lesson(api, account))["status"] == "ready"

    lesson = await open_daily_lesson(api, account)
    await wait_for_lesson(api, account, lesson["id"], status="failed")
    canned_proxy.restore_forwarding()
    await api.wait_until(is_ready_after_trying_again)

    assert canned_proxy.dropped_byte_count > 0
    assert await database.scalar(select(LessonContent.source).join(Lesson)) == "generated"


async def test_question_is_refused_while_the_model_hangs_and_answered_afterwards(
    start_api, create_account, create_lesson, canned_proxy, model_variables
):
    api = await start_api(**model_variables)
    account = await create_account(is_premium=True)
    path = f"/v1/lessons/{(await create_lesson(account)).id}/messages"
    question = {"id": str(uuid4()), "text": "Why does this matter?"}

    async def ask_question():
        return await api.client.post(path, json=question, headers=account.headers)

    async def is_answered():
        return (await ask_question()).is_success

    refusal = await ask_question()
    canned_proxy.restore_forwarding()
    await api.wait_until(is_answered)
    chat = await api.client.get(path, headers=account.headers)

    assert refusal.json()["code"] == "companion_unavailable"
    assert len(chat.json()["messages"]) == 2


async def test_lesson_is_readable_while_speech_hangs_and_narrated_afterwards(
    start_api, start_worker, create_account, canned_proxy
):
    variables = {
        "speech_base_url": f"http://127.0.0.1:{canned_proxy.port}/v1",
        "speech_model": "canned",
        "speech_voices": '{"en": "emma"}',
        "speech_timeout_seconds": 10,
    }
    account = await create_account()
    _, api = await asyncio.gather(start_worker(**variables), start_api(**variables))

    lesson = await open_daily_lesson(api, account)
    silent_lesson = await wait_for_lesson(api, account, lesson["id"], audio_status="failed")
    canned_proxy.restore_forwarding()
    narrated_lesson = await wait_for_lesson(api, account, lesson["id"], audio_status="ready")

    assert silent_lesson["status"] == "ready"
    assert (await api.client.get(narrated_lesson["audio_url"])).status_code == 200


async def test_code_requested_while_smtp_hangs_is_delivered_afterwards(
    start_api, start_worker, database, tmp_path
):
    async def is_outbox_empty():
        return await database.scalar(select(EmailChallenge.next_delivery_at)) is None

    with run_smtp_listener(tmp_path) as smtp:
        async with serve_url_proxy(f"smtp://127.0.0.1:{smtp.options.port}") as proxy:
            proxy.silence_connections()
            variables = {"smtp_host": "127.0.0.1", "smtp_port": proxy.port, "smtp_security": "none"}
            worker, api = await asyncio.gather(start_worker(**variables), start_api(**variables))

            body = {"email": "ada@example.com", "language": "en"}
            response = await api.client.post("/v1/auth/codes", json=body)
            await worker.wait_until(lambda: proxy.dropped_byte_count > 0)
            proxy.restore_forwarding()
            await worker.wait_until(is_outbox_empty)

        assert response.status_code == 204
        assert smtp.read_delivery()["recipients"] == ["ada@example.com"]


@pytest.fixture
def cheer_during_outage(start_api, start_worker, ada, ben):
    """Cheer while the provider hangs, end the outage, and wait until `deliveries` has an item."""

    async def _cheer_during_outage(platform, provider_url, deliveries, **settings):
        async with serve_url_proxy(provider_url) as proxy:
            proxy.silence_connections()
            worker, api = await asyncio.gather(
                start_worker(
                    "tests.faults.worker_with_mock_push",
                    mock_push_url=f"http://127.0.0.1:{proxy.port}",
                    **settings,
                ),
                start_api(),
            )
            friends_api = FriendsApi(api.client)
            await friends_api.create_friendship(ada, ben)
            await friends_api.save_device_token(ben, "phone-of-ben", platform)
            (await friends_api.send_cheer(ada, ben)).raise_for_status()
            await worker.wait_for_log("push_not_sent")
            proxy.restore_forwarding()
            await worker.wait_until(lambda: deliveries)
            await worker.kill()

    return _cheer_during_outage


async def test_cheer_sent_while_fcm_hangs_is_pushed_afterwards(cheer_during_outage, tmp_path):
    fcm = MockFcm()
    async with serve_on_loopback(fcm.app) as fcm_url:
        key_file = write_service_account_file(tmp_path, fcm_url)

        await cheer_during_outage(
            "android", fcm_url, fcm.messages, fcm_service_account_file=key_file
        )

    assert [message["token"] for message in fcm.messages] == ["phone-of-ben"]


async def test_cheer_sent_while_apns_hangs_is_pushed_afterwards(cheer_during_outage, tmp_path):
    async with serve_mock_apns() as apns:
        settings = write_apns_settings(tmp_path)

        await cheer_during_outage("ios", apns.base_url, apns.requests, **settings)

    assert [request.headers[":path"] for request in apns.requests] == ["/3/device/phone-of-ben"]
