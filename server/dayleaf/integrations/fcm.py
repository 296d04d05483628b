"""Sends data messages to Firebase Cloud Messaging's HTTP v1 API."""

import json
from datetime import timedelta
from http import HTTPStatus

import httpx2
from pydantic import BaseModel, Field, ValidationError

from dayleaf.integrations.google_service_account import (
    GoogleAccessTokenError,
    GoogleAccessTokenProvider,
    GoogleServiceAccount,
)
from dayleaf.integrations.push import PushMessage, PushOutcome, PushResult

FCM_BASE_URL = "https://fcm.googleapis.com"
FCM_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# Must match a channel that the app creates in services/device-push.ts.
ANDROID_CHANNEL_ID = "friends"
THROTTLED_RETRY_DELAY = timedelta(minutes=1)


class _ErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")


class _Error(BaseModel):
    status: str
    details: list[_ErrorDetail] = []


class _ErrorResponse(BaseModel):
    error: _Error


class FcmSender:
    def __init__(
        self, account: GoogleServiceAccount, http_client: httpx2.AsyncClient, base_url: str
    ) -> None:
        self._send_url = f"{base_url}/v1/projects/{account.project_id}/messages:send"
        self._http_client = http_client
        self._token_provider = GoogleAccessTokenProvider(account, FCM_SCOPE, http_client)

    async def send_message(self, message: PushMessage) -> PushResult:
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._http_client.post(
                self._send_url,
                headers={"authorization": f"Bearer {access_token}"},
                json={"message": _build_message_resource(message)},
            )
        except (httpx2.HTTPError, GoogleAccessTokenError) as error:
            return PushResult(PushOutcome.TRANSIENT_FAILURE, type(error).__name__)

        result = _interpret_response(response)
        if result.reason == "UNAUTHENTICATED":
            self._token_provider.invalidate_access_token()
        return result


def _build_message_resource(message: PushMessage) -> dict[str, object]:
    return {
        "token": message.device_token,
        "android": {"priority": "HIGH", "ttl": f"{int(message.time_to_live.total_seconds())}s"},
        # The keys that expo-notifications displays; `body` becomes `content.data`.
        "data": {
            "title": message.title,
            "message": message.body,
            "body": json.dumps(dict(message.data)),
            "channelId": ANDROID_CHANNEL_ID,
            "tag": message.collapse_id,
        },
    }


def _interpret_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    reason = _parse_error_code(response)
    if reason == "UNREGISTERED":
        return PushResult(PushOutcome.TOKEN_INVALID, reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        retry_after = _parse_retry_after(response, default=THROTTLED_RETRY_DELAY)
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, retry_after)
    # UNAUTHENTICATED refers to the access token, which the next attempt replaces.
    if response.is_server_error or reason == "UNAUTHENTICATED":
        retry_after = _parse_retry_after(response, default=timedelta())
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, retry_after)
    return PushResult(PushOutcome.PERMANENT_FAILURE, reason)


def _parse_error_code(response: httpx2.Response) -> str:
    """Return FCM's own error code, else Google's canonical status, else the HTTP status."""
    try:
        error = _ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return f"HTTP {response.status_code}"
    return next((detail.error_code for detail in error.details if detail.error_code), error.status)


def _parse_retry_after(response: httpx2.Response, default: timedelta) -> timedelta:
    seconds = response.headers.get("retry-after", "")
    return timedelta(seconds=int(seconds)) if seconds.isdecimal() else default
