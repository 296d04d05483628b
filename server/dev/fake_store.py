"""Stands in for both stores. It trusts the unsigned proofs that dev/fakeBilling.ts makes."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel, ValidationError

from dayleaf.integrations.subscription_store import InvalidStoreDataError, SubscriptionSnapshot


class FakeProof(BaseModel):
    purchase_id: str
    product_id: str
    account_id: UUID


class FakeSubscriptionStore:
    async def verify_purchase(self, proof: str, current_time: datetime) -> SubscriptionSnapshot:
        """Each verification starts a new period, like a subscription that keeps renewing."""
        try:
            purchase = FakeProof.model_validate_json(proof)
        except ValidationError as error:
            raise InvalidStoreDataError("proof was not made by the fake billing") from error
        day_count = 365 if purchase.product_id.endswith("yearly") else 30
        return SubscriptionSnapshot(
            purchase_id=purchase.purchase_id,
            product_id=purchase.product_id,
            account_id=purchase.account_id,
            is_sandbox=False,
            period_started_at=None,
            expires_at=current_time + timedelta(days=day_count),
            observed_at=current_time,
        )

    async def verify_notification(
        self, body: bytes, authorization: str | None, current_time: datetime
    ) -> SubscriptionSnapshot | None:
        raise InvalidStoreDataError("the fake store sends no notifications")

    async def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """Nothing to do: a fake purchase needs no acknowledgement."""
