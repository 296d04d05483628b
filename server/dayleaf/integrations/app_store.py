"""App Store subscriptions: signed transactions and Server Notifications V2."""

from dataclasses import replace
from datetime import datetime
from typing import Literal
from uuid import UUID

from cryptography import x509
from pydantic import AwareDatetime, ValidationError

from dayleaf.integrations.app_store_signature import AppStoreSignatureVerifier, SignedPayload
from dayleaf.integrations.subscription_store import (
    InvalidStoreDataError,
    RenewalState,
    StorePayload,
    SubscriptionSnapshot,
)


class _Transaction(SignedPayload):
    bundle_id: str
    environment: Literal["Production", "Sandbox"]
    original_transaction_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None
    # Empty or absent for a purchase outside the app, such as a redeemed offer code.
    app_account_token: UUID | Literal[""] = ""


class _RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class _NotificationData(StorePayload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class _Notification(SignedPayload):
    data: _NotificationData | None = None


class _NotificationBody(StorePayload):
    signed_payload: str


class AppStore:
    """Makes no network call: everything it needs is in the signed data."""

    def __init__(self, bundle_id: str, root_certificate: x509.Certificate) -> None:
        self._bundle_id = bundle_id
        self._verifier = AppStoreSignatureVerifier(root_certificate)

    async def verify_purchase(self, proof: str, current_time: datetime) -> SubscriptionSnapshot:
        return self._verify_transaction(proof)

    async def verify_notification(
        self, body: bytes, authorization: str | None, current_time: datetime
    ) -> SubscriptionSnapshot | None:
        """Ignores `notificationType`: the nested objects state its effect in full."""
        try:
            signed_payload = _NotificationBody.model_validate_json(body).signed_payload
        except ValidationError as error:
            raise InvalidStoreDataError("the body has no signedPayload") from error
        data = self._verifier.verify_payload(signed_payload, _Notification).data
        if data is None or data.signed_transaction_info is None:
            return None
        snapshot = self._verify_transaction(data.signed_transaction_info)
        if data.signed_renewal_info is None:
            return snapshot
        return replace(snapshot, renewal=self._verify_renewal_info(data.signed_renewal_info))

    async def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        """Nothing to do: the app finishes App Store transactions on the device."""

    def _verify_transaction(self, jws: str) -> SubscriptionSnapshot:
        transaction = self._verifier.verify_payload(jws, _Transaction)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidStoreDataError(
                f"bundleId is {transaction.bundle_id!r}, expected {self._bundle_id!r}"
            )
        return SubscriptionSnapshot(
            purchase_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            account_id=transaction.app_account_token or None,
            is_sandbox=transaction.environment == "Sandbox",
            period_started_at=transaction.purchase_date,
            expires_at=None if transaction.revocation_date else transaction.expires_date,
            observed_at=transaction.signed_date,
        )

    def _verify_renewal_info(self, jws: str) -> RenewalState:
        renewal_info = self._verifier.verify_payload(jws, _RenewalInfo)
        return RenewalState(
            will_renew=renewal_info.auto_renew_status,
            grace_expires_at=renewal_info.grace_period_expires_date,
            observed_at=renewal_info.signed_date,
        )
