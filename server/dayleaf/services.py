"""Everything outside the process and its database, injected by the entry point."""

from collections.abc import Mapping
from dataclasses import dataclass

from dayleaf.clock import Clock, SystemClock
from dayleaf.integrations.push import DevicePlatform, PushSender
from dayleaf.notifications.senders import create_push_senders
from dayleaf.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock
    push_senders: Mapping[DevicePlatform, PushSender]


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        push_senders=create_push_senders(settings),
    )
