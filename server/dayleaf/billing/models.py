from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class EntitlementSource(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class RenewalStatus(StrEnum):
    RENEWING = "renewing"
    ENDING = "ending"
    PAYMENT_FAILED = "payment_failed"


class Entitlement(Base):
    """A user's Premium access, derived from the longest-lasting of their store purchases."""

    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    premium: Mapped[bool]
    product_id: Mapped[str]
    expires_at: Mapped[datetime | None]
    source: Mapped[EntitlementSource]
    renewal_status: Mapped[RenewalStatus] = mapped_column(default=RenewalStatus.RENEWING)


class StorePurchase(Base):
    """The latest known state of one store subscription. Fields follow SubscriptionSnapshot."""

    __tablename__ = "store_purchases"

    source: Mapped[EntitlementSource] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    # The row outlives its owner, so that a refunded purchase cannot be replayed on a new account.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    product_id: Mapped[str]
    period_started_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    observed_at: Mapped[datetime]
    will_renew: Mapped[bool]
    grace_expires_at: Mapped[datetime | None]
    renewal_observed_at: Mapped[datetime | None]
    replaced_purchase_id: Mapped[str | None] = mapped_column(index=True)
