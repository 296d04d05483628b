"""Everything outside the process and its database, injected by the entry point."""

from dataclasses import dataclass

from dayleaf.clock import Clock, SystemClock
from dayleaf.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Services:
    clock: Clock


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
    )
