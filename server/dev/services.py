"""The stand-ins that development and tests pass to the application."""

from dayleaf.clock import Clock
from dayleaf.services import Services
from dayleaf.settings import Settings


def create_dev_services(settings: Settings, clock: Clock) -> Services:
    return Services(
        clock=clock,
    )
