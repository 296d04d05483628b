import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from dayleaf.integrations.push import ApnsEnvironment, PushOutcome, PushResult
from tests.mocks.apns import serve_mock_apns
from tests.mocks.push_message import PUSH_MESSAGE


@pytest.fixture
async def apns():
    async with serve_mock_apns() as mock:
        yield mock


def get_provider_tokens(apns):
    return {request.headers["authorization"] for request in apns.requests}


async def test_alert_is_sent_in_the_format_the_app_reads(apns):
    result = await apns.sender.send_message(PUSH_MESSAGE)

    [request] = apns.requests
    assert result.outcome == PushOutcome.ACCEPTED
    assert request.headers[":path"] == "/production/3/device/a1b2c3"
    assert request.headers["apns-topic"] == "app.dayleaf"
    assert request.headers["apns-push-type"] == "alert"
    assert request.payload == {
        "aps": {"alert": {"title": "עידוד", "body": "Keep going!"}, "sound": "default"},
        "body": {"type": "cheer"},
    }


async def test_sandbox_token_is_sent_to_the_sandbox(apns):
    await apns.sender.send_message(replace(PUSH_MESSAGE, apns_environment=ApnsEnvironment.SANDBOX))

    assert apns.requests[0].headers[":path"] == "/sandbox/3/device/a1b2c3"


async def test_concurrent_messages_share_one_connection_and_provider_token(apns):
    results = await asyncio.gather(*(apns.sender.send_message(PUSH_MESSAGE) for _ in range(20)))

    assert {result.outcome for result in results} == {PushOutcome.ACCEPTED}
    assert len(apns.writers) == 1
    assert len(get_provider_tokens(apns)) == 1


async def test_expired_provider_token_is_replaced(apns):
    apns.scripted_errors.append((403, "ExpiredProviderToken"))

    await apns.sender.send_message(PUSH_MESSAGE)
    await apns.sender.send_message(PUSH_MESSAGE)

    assert len(get_provider_tokens(apns)) == 2


@pytest.mark.parametrize(
    ("status", "reason", "outcome", "retry_after_minutes"),
    [
        (410, "Unregistered", PushOutcome.TOKEN_INVALID, 0),
        (410, "ExpiredToken", PushOutcome.TOKEN_INVALID, 0),
        (400, "BadDeviceToken", PushOutcome.TOKEN_INVALID, 0),
        (400, "DeviceTokenNotForTopic", PushOutcome.PERMANENT_FAILURE, 0),
        (403, "InvalidProviderToken", PushOutcome.PERMANENT_FAILURE, 0),
        (403, "ExpiredProviderToken", PushOutcome.TRANSIENT_FAILURE, 0),
        (429, "TooManyRequests", PushOutcome.TRANSIENT_FAILURE, 1),
        (503, "ServiceUnavailable", PushOutcome.TRANSIENT_FAILURE, 15),
    ],
)
async def test_error_is_classified(apns, status, reason, outcome, retry_after_minutes):
    apns.scripted_errors.append((status, reason))

    result = await apns.sender.send_message(PUSH_MESSAGE)

    assert result == PushResult(outcome, reason, timedelta(minutes=retry_after_minutes))


async def test_hanging_connection_times_out_and_is_replaced():
    async with serve_mock_apns(timeout_seconds=1.0) as apns:
        await apns.sender.send_message(PUSH_MESSAGE)
        apns.is_hanging = True
        result_while_hanging = await apns.sender.send_message(PUSH_MESSAGE)
        apns.is_hanging = False
        result_after_recovery = await apns.sender.send_message(PUSH_MESSAGE)

    assert result_while_hanging == PushResult(PushOutcome.TRANSIENT_FAILURE, "ReadTimeout")
    assert result_after_recovery.outcome == PushOutcome.ACCEPTED


async def test_connection_closed_by_the_server_is_replaced(apns):
    await apns.sender.send_message(PUSH_MESSAGE)
    apns.writers[0].close()

    await apns.sender.send_message(PUSH_MESSAGE)
    result = await apns.sender.send_message(PUSH_MESSAGE)

    assert result.outcome == PushOutcome.ACCEPTED
