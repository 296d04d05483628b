"""Sends alerts to the Apple Push Notification service with token-based authentication."""

import time
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from http import HTTPStatus

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from dayleaf.integrations.push import (
    PUSH_REQUEST_TIMEOUT_SECONDS,
    ApnsEnvironment,
    PushMessage,
    PushOutcome,
    PushResult,
)

APNS_BASE_URLS = {
    ApnsEnvironment.PRODUCTION: "https://api.push.apple.com",
    ApnsEnvironment.SANDBOX: "https://api.sandbox.push.apple.com",
}
# APNs refuses a provider token older than 60 minutes, and rotation within 20 minutes.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
THROTTLED_RETRY_DELAY = timedelta(minutes=1)
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


@dataclass(frozen=True)
class ApnsCredentials:
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    bundle_id: str


class _ErrorResponse(BaseModel):
    reason: str


def create_apns_http_client(timeout: float = PUSH_REQUEST_TIMEOUT_SECONDS) -> httpx2.AsyncClient:
    """APNs speaks only HTTP/2."""
    return httpx2.AsyncClient(http1=False, http2=True, timeout=timeout)


class ApnsSender:
    def __init__(
        self,
        credentials: ApnsCredentials,
        http_client: httpx2.AsyncClient,
        base_urls: Mapping[ApnsEnvironment, str],
    ) -> None:
        self._credentials = credentials
        self._http_client = http_client
        self._base_urls = base_urls
        # Signing here makes an unusable private key fail at startup.
        self._sign_provider_token()

    async def send_message(self, message: PushMessage) -> PushResult:
        if time.time() - self._provider_token_issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
            self._sign_provider_token()
        provider_token = self._provider_token
        try:
            response = await self._http_client.post(
                f"{self._base_urls[message.apns_environment]}/3/device/{message.device_token}",
                headers={
                    "authorization": f"bearer {provider_token}",
                    "apns-topic": self._credentials.bundle_id,
                    "apns-push-type": "alert",
                    "apns-priority": "10",
                    "apns-collapse-id": message.collapse_id,
                    "apns-expiration": str(int(time.time() + message.time_to_live.total_seconds())),
                },
                json={
                    "aps": {
                        "alert": {"title": message.title, "body": message.body},
                        "sound": "default",
                    },
                    # expo-notifications reads `content.data` only from this key.
                    "body": dict(message.data),
                },
            )
        except httpx2.HTTPError as error:
            return PushResult(PushOutcome.TRANSIENT_FAILURE, type(error).__name__)

        result = _interpret_response(response)
        if result.reason == "ExpiredProviderToken" and provider_token == self._provider_token:
            self._sign_provider_token()
        return result

    def _sign_provider_token(self) -> None:
        self._provider_token_issued_at = int(time.time())
        self._provider_token = jwt.encode(
            {"iss": self._credentials.team_id, "iat": self._provider_token_issued_at},
            self._credentials.private_key,
            algorithm="ES256",
            headers={"kid": self._credentials.key_id},
        )


def _interpret_response(response: httpx2.Response) -> PushResult:
    if response.is_success:
        return PushResult(PushOutcome.ACCEPTED)
    try:
        reason = _ErrorResponse.model_validate_json(response.content).reason
    except ValidationError:
        reason = f"HTTP {response.status_code}"

    if response.status_code == HTTPStatus.GONE or reason == "BadDeviceToken":
        return PushResult(PushOutcome.TOKEN_INVALID, reason)
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, THROTTLED_RETRY_DELAY)
    if response.is_server_error:
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason, SERVER_ERROR_RETRY_DELAY)
    if reason in ("ExpiredProviderToken", "IdleTimeout"):
        return PushResult(PushOutcome.TRANSIENT_FAILURE, reason)
    return PushResult(PushOutcome.PERMANENT_FAILURE, reason)
