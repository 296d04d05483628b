"""What the App Store and Google Play have in common, as the billing feature sees them."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class InvalidStoreDataError(Exception):
    """A purchase proof or notification is forged, malformed or meant for another app."""


class StoreUnavailableError(Exception):
    """The store did not answer, or refused this server's credentials."""


class StorePayload(BaseModel):
    """Base of the stores' camelCase JSON objects."""

    model_config = ConfigDict(alias_generator=to_camel)


@dataclass(frozen=True)
class RenewalState:
    will_renew: bool
    # Set while the store retries a failed payment and access continues.
    grace_expires_at: datetime | None
    observed_at: datetime


@dataclass(frozen=True)
class SubscriptionSnapshot:
    """One subscription as its store described it at `observed_at`."""

    # Constant across renewals: Apple's originalTransactionId, Play's purchase token.
    purchase_id: str
    product_id: str
    # The user id that the app attached to the purchase; None if bought outside the app.
    account_id: UUID | None
    is_sandbox: bool
    # Start of the billing period described; None if the store only describes the current one.
    period_started_at: datetime | None
    # None if the period gives no access: refunded, on hold, paused or not yet paid.
    expires_at: datetime | None
    observed_at: datetime
    # None if the source says nothing about renewal, as with a bare App Store transaction.
    renewal: RenewalState | None = None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class SubscriptionStore(Protocol):
    """Every method may raise InvalidStoreDataError or StoreUnavailableError."""

    async def verify_purchase(self, proof: str, current_time: datetime) -> SubscriptionSnapshot:
        """Verify the proof of purchase that the app received from the store."""

    async def verify_notification(
        self, body: bytes, authorization: str | None, current_time: datetime
    ) -> SubscriptionSnapshot | None:
        """Verify a webhook request. Return None if it concerns no subscription."""

    async def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """Confirm to the store that a snapshot with `needs_acknowledgement` was granted."""
