"""The interface that the APNs and FCM senders share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from typing import Protocol

PUSH_REQUEST_TIMEOUT_SECONDS = 10.0


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class ApnsEnvironment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


@dataclass(frozen=True)
class PushMessage:
    device_token: str
    apns_environment: ApnsEnvironment
    # Identical on every attempt, so that a retry replaces a notification that did arrive.
    collapse_id: str
    title: str
    body: str
    data: Mapping[str, str]
    time_to_live: timedelta


class PushOutcome(StrEnum):
    ACCEPTED = "accepted"
    TOKEN_INVALID = "token_invalid"
    PERMANENT_FAILURE = "permanent_failure"
    TRANSIENT_FAILURE = "transient_failure"


@dataclass(frozen=True)
class PushResult:
    outcome: PushOutcome
    reason: str = ""
    # The provider's lower bound on the delay before the next attempt.
    retry_after: timedelta = timedelta()


class PushSender(Protocol):
    async def send_message(self, message: PushMessage) -> PushResult:
        """Make one delivery attempt. Provider and network failures are results, not exceptions."""
        ...
