from datetime import timedelta

import pytest
from fastapi.responses import HTMLResponse

from dayleaf.integrations.push import PushOutcome
from tests.mocks.fcm import build_fcm_error, serve_mock_fcm
from tests.mocks.push_message import PUSH_MESSAGE


@pytest.fixture
async def fcm():
    async with serve_mock_fcm() as mock:
        yield mock


async def test_message_is_sent_in_the_format_the_app_reads(fcm):
    result = await fcm.sender.send_message(PUSH_MESSAGE)

    assert result.outcome == PushOutcome.ACCEPTED
    assert fcm.messages == [
        {
            "token": "a1b2c3",
            "android": {"priority": "HIGH", "ttl": "3600s"},
            "data": {
                "title": "עידוד",
                "message": "Keep going!",
                "body": '{"type": "cheer"}',
                "channelId": "friends",
                "tag": "delivery-1",
            },
        }
    ]


@pytest.mark.parametrize(
    ("response", "outcome", "retry_after_seconds"),
    [
        (build_fcm_error(404, "NOT_FOUND", "UNREGISTERED"), PushOutcome.TOKEN_INVALID, 0),
        # A wrong project id also gives 404, and must not delete every token.
        (build_fcm_error(404, "NOT_FOUND"), PushOutcome.PERMANENT_FAILURE, 0),
        (build_fcm_error(400, "INVALID_ARGUMENT"), PushOutcome.PERMANENT_FAILURE, 0),
        (build_fcm_error(429, "RESOURCE_EXHAUSTED"), PushOutcome.TRANSIENT_FAILURE, 60),
        (
            build_fcm_error(429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED", {"Retry-After": "120"}),
            PushOutcome.TRANSIENT_FAILURE,
            120,
        ),
        (HTMLResponse("<h1>Bad gateway</h1>", 502), PushOutcome.TRANSIENT_FAILURE, 0),
    ],
)
async def test_error_is_classified(fcm, response, outcome, retry_after_seconds):
    fcm.scripted_errors.append(response)

    result = await fcm.sender.send_message(PUSH_MESSAGE)

    assert (result.outcome, result.retry_after) == (outcome, timedelta(seconds=retry_after_seconds))


async def test_revoked_access_token_is_replaced_for_the_next_attempt(fcm):
    await fcm.sender.send_message(PUSH_MESSAGE)
    fcm.oauth.scopes_by_token["access-token-1"] = None

    results = [await fcm.sender.send_message(PUSH_MESSAGE) for _ in range(2)]

    assert [result.outcome for result in results] == [
        PushOutcome.TRANSIENT_FAILURE,
        PushOutcome.ACCEPTED,
    ]


async def test_unavailable_token_endpoint_is_a_transient_failure(fcm):
    fcm.oauth.is_available = False

    result = await fcm.sender.send_message(PUSH_MESSAGE)

    assert result.outcome == PushOutcome.TRANSIENT_FAILURE
