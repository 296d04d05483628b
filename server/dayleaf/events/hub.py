"""Routes events to the WebSockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import IntEnum
from uuid import UUID

from dayleaf.events.schemas import EventEnvelope, SessionRevokedEvent

MAX_QUEUED_MESSAGE_COUNT = 100
MAX_SUBSCRIPTIONS_PER_USER = 10


class CloseCode(IntEnum):
    # The client reconnects and refetches whatever it may have missed.
    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401


class Subscription:
    """The outgoing JSON messages of one socket, ended by a close code."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self.messages: asyncio.Queue[str | CloseCode] = asyncio.Queue()
        self._is_closed = False

    def enqueue_message(self, message: str) -> None:
        if self.messages.qsize() >= MAX_QUEUED_MESSAGE_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        elif not self._is_closed:
            self.messages.put_nowait(message)

    def close(self, code: CloseCode) -> None:
        if not self._is_closed:
            self._is_closed = True
            self.messages.put_nowait(code)


class EventHub:
    def __init__(self) -> None:
        # Set while this process receives notifications from PostgreSQL.
        self.is_listening = asyncio.Event()
        self._subscriptions_by_user: dict[UUID, list[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_user.setdefault(user_id, [])
        subscriptions.append(subscription)
        for oldest in subscriptions[:-MAX_SUBSCRIPTIONS_PER_USER]:
            oldest.close(CloseCode.TRY_AGAIN_LATER)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    def dispatch_envelope(self, envelope: EventEnvelope) -> None:
        event = envelope.event
        message = event.model_dump_json()
        for user_id in envelope.user_ids:
            for subscription in self._subscriptions_by_user.get(user_id, ()):
                if not isinstance(event, SessionRevokedEvent):
                    subscription.enqueue_message(message)
                elif event.session_id == subscription.session_id:
                    subscription.close(CloseCode.UNAUTHENTICATED)

    def close_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_user.values():
            for subscription in subscriptions:
                subscription.close(CloseCode.TRY_AGAIN_LATER)
