"""Google Play subscriptions: the Play Developer API and real-time developer notifications."""

from datetime import datetime
from typing import Annotated
from urllib.parse import quote
from uuid import UUID

import httpx2
from pydantic import AwareDatetime, Base64Bytes, BaseModel, Field, ValidationError

from dayleaf.integrations.google_service_account import (
    GoogleAccessTokenError,
    GoogleAccessTokenProvider,
)
from dayleaf.integrations.pubsub_push import PubSubPushVerifier
from dayleaf.integrations.subscription_store import (
    InvalidStoreDataError,
    RenewalState,
    StorePayload,
    StoreUnavailableError,
    SubscriptionSnapshot,
)

PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
PLAY_API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"

GRACE_PERIOD_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED", GRACE_PERIOD_STATE}
# Malformed, unknown to this package, or expired more than 60 days ago.
INVALID_TOKEN_STATUS_CODES = {400, 404, 410}


class _AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: UUID | None = None


class _OutOfAppPurchaseContext(StorePayload):
    expired_external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()


class _AutoRenewingPlan(StorePayload):
    auto_renew_enabled: bool = False


class _LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: _AutoRenewingPlan = _AutoRenewingPlan()


class _Subscription(StorePayload):
    subscription_state: str
    acknowledgement_state: str | None = None
    line_items: Annotated[list[_LineItem], Field(min_length=1)]
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    # Present when the user resubscribed from the Play Store app.
    out_of_app_purchase_context: _OutOfAppPurchaseContext = _OutOfAppPurchaseContext()
    test_purchase: dict[str, object] | None = None


class _PushMessage(BaseModel):
    data: Base64Bytes


class _PushBody(BaseModel):
    message: _PushMessage


class _PurchaseEvent(StorePayload):
    purchase_token: str


class _Notification(StorePayload):
    package_name: str
    subscription_notification: _PurchaseEvent | None = None
    voided_purchase_notification: _PurchaseEvent | None = None


class PlayStore:
    def __init__(
        self,
        *,
        package_name: str,
        token_provider: GoogleAccessTokenProvider,
        push_verifier: PubSubPushVerifier,
        http_client: httpx2.AsyncClient,
        api_url: str = PLAY_API_URL,
    ) -> None:
        self._package_name = package_name
        self._token_provider = token_provider
        self._push_verifier = push_verifier
        self._http_client = http_client
        self._purchases_url = f"{api_url}/applications/{package_name}/purchases"

    async def verify_purchase(self, proof: str, current_time: datetime) -> SubscriptionSnapshot:
        response = await self._send_request(
            "GET", f"subscriptionsv2/tokens/{_encode_path_segment(proof)}"
        )
        if response.status_code in INVALID_TOKEN_STATUS_CODES:
            raise InvalidStoreDataError(f"Play answered {response.status_code} for the token")
        _require_success(response)
        try:
            subscription = _Subscription.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Play's reply is not a SubscriptionPurchaseV2") from error
        return _create_snapshot(proof, subscription, current_time)

    async def verify_notification(
        self, body: bytes, authorization: str | None, current_time: datetime
    ) -> SubscriptionSnapshot | None:
        """A notification only names a purchase; its state is read from the API."""
        await self._push_verifier.verify_authorization(authorization, current_time)
        try:
            data = _PushBody.model_validate_json(body).message.data
            notification = _Notification.model_validate_json(data)
        except ValidationError as error:
            raise InvalidStoreDataError("message.data is not a DeveloperNotification") from error
        event = notification.subscription_notification or notification.voided_purchase_notification
        if event is None or notification.package_name != self._package_name:
            return None
        try:
            return await self.verify_purchase(event.purchase_token, current_time)
        except InvalidStoreDataError:
            # An error would make Pub/Sub redeliver a message that can never succeed.
            return None

    async def acknowledge_purchase(self, snapshot: SubscriptionSnapshot) -> None:
        product_id, token = (
            _encode_path_segment(snapshot.product_id),
            _encode_path_segment(snapshot.purchase_id),
        )
        path = f"subscriptions/{product_id}/tokens/{token}:acknowledge"
        _require_success(await self._send_request("POST", path, json={}))

    async def _send_request(self, method: str, path: str, json: object = None) -> httpx2.Response:
        try:
            access_token = await self._token_provider.get_access_token()
            response = await self._http_client.request(
                method,
                f"{self._purchases_url}/{path}",
                headers={"Authorization": f"Bearer {access_token}"},
                json=json,
            )
        except (GoogleAccessTokenError, httpx2.HTTPError) as error:
            raise StoreUnavailableError(f"Play is unreachable: {type(error).__name__}") from error
        if response.status_code == 401:
            self._token_provider.invalidate_access_token()
        return response


def _encode_path_segment(path_segment: str) -> str:
    if not path_segment.strip("."):
        raise InvalidStoreDataError(f"{path_segment!r} is not a valid path segment")
    return quote(path_segment, safe="")


def _require_success(response: httpx2.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"Play answered {response.status_code}")


def _create_snapshot(
    purchase_token: str, subscription: _Subscription, observed_at: datetime
) -> SubscriptionSnapshot:
    state = subscription.subscription_state
    is_entitled = state in ENTITLED_STATES
    # A deferred plan change lists the future plan too, without an expiry time.
    item = max(
        subscription.line_items,
        key=lambda item: item.expiry_time.timestamp() if item.expiry_time else 0,
    )
    current_ids = subscription.external_account_identifiers
    expired_ids = subscription.out_of_app_purchase_context.expired_external_account_identifiers
    is_unacknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return SubscriptionSnapshot(
        purchase_id=purchase_token,
        product_id=item.product_id,
        account_id=current_ids.obfuscated_external_account_id
        or expired_ids.obfuscated_external_account_id,
        is_sandbox=subscription.test_purchase is not None,
        period_started_at=None,
        expires_at=item.expiry_time if is_entitled else None,
        observed_at=observed_at,
        renewal=RenewalState(
            will_renew=any(
                item.auto_renewing_plan.auto_renew_enabled for item in subscription.line_items
            ),
            grace_expires_at=item.expiry_time if state == GRACE_PERIOD_STATE else None,
            observed_at=observed_at,
        ),
        # An unpaid plan change leaves the earlier purchase in force.
        replaced_purchase_id=subscription.linked_purchase_token if is_entitled else None,
        needs_acknowledgement=is_entitled and is_unacknowledged,
    )
