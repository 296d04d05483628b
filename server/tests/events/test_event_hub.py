from contextlib import ExitStack
from uuid import uuid4

from dayleaf.events.hub import (
    MAX_QUEUED_MESSAGE_COUNT,
    MAX_SUBSCRIPTIONS_PER_USER,
    CloseCode,
    EventHub,
)
from dayleaf.events.schemas import EventEnvelope, LeagueChangedEvent

USER_ID = uuid4()


def drain_messages(subscription):
    return [subscription.messages.get_nowait() for _ in range(subscription.messages.qsize())]


def test_slow_reader_is_closed_instead_of_queueing_without_bound():
    hub = EventHub()
    with hub.subscribe(USER_ID, uuid4()) as subscription:
        for _ in range(MAX_QUEUED_MESSAGE_COUNT * 2):
            hub.dispatch_envelope(EventEnvelope(user_ids=[USER_ID], event=LeagueChangedEvent()))

    assert drain_messages(subscription)[MAX_QUEUED_MESSAGE_COUNT:] == [CloseCode.TRY_AGAIN_LATER]


def test_oldest_subscription_is_closed_past_the_limit_per_user():
    hub = EventHub()
    with ExitStack() as stack:
        oldest, second_oldest, *_ = [
            stack.enter_context(hub.subscribe(USER_ID, uuid4()))
            for _ in range(MAX_SUBSCRIPTIONS_PER_USER + 1)
        ]

    assert drain_messages(oldest) == [CloseCode.TRY_AGAIN_LATER]
    assert drain_messages(second_oldest) == []
