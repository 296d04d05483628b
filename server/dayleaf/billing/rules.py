"""How store snapshots change a purchase. The result does not depend on their arrival order."""

from datetime import datetime

from dayleaf.billing.models import RenewalStatus, StorePurchase
from dayleaf.integrations.subscription_store import SubscriptionSnapshot

PREMIUM_PRODUCT_IDS = frozenset({"dayleaf_premium_yearly", "dayleaf_premium_monthly"})


def is_latest_snapshot(purchase: StorePurchase, snapshot: SubscriptionSnapshot) -> bool:
    """A later period wins even if signed earlier: refunding January must not end February."""
    stored_start, snapshot_start = purchase.period_started_at, snapshot.period_started_at
    if stored_start and snapshot_start and stored_start != snapshot_start:
        return snapshot_start > stored_start
    return snapshot.observed_at >= purchase.observed_at


def starts_after_renewal_state(purchase: StorePurchase, snapshot: SubscriptionSnapshot) -> bool:
    started_at, renewal_observed_at = snapshot.period_started_at, purchase.renewal_observed_at
    if started_at is None or started_at == purchase.period_started_at:
        return False
    return renewal_observed_at is None or started_at >= renewal_observed_at


def apply_snapshot(purchase: StorePurchase, snapshot: SubscriptionSnapshot) -> None:
    if is_latest_snapshot(purchase, snapshot):
        if starts_after_renewal_state(purchase, snapshot):
            # A newly paid period ends a grace period and an earlier cancellation.
            purchase.will_renew = True
            purchase.grace_expires_at = None
        purchase.product_id = snapshot.product_id
        purchase.period_started_at = snapshot.period_started_at
        purchase.expires_at = snapshot.expires_at
        purchase.observed_at = snapshot.observed_at
    purchase.replaced_purchase_id = snapshot.replaced_purchase_id or purchase.replaced_purchase_id

    renewal, stored_observed_at = snapshot.renewal, purchase.renewal_observed_at
    if renewal and (stored_observed_at is None or renewal.observed_at >= stored_observed_at):
        purchase.will_renew = renewal.will_renew
        purchase.grace_expires_at = renewal.grace_expires_at
        purchase.renewal_observed_at = renewal.observed_at


def get_access_end(purchase: StorePurchase) -> datetime | None:
    """Return when the purchase stops giving Premium, or None if it gives none."""
    if purchase.expires_at is None:
        return None
    return max(purchase.expires_at, purchase.grace_expires_at or purchase.expires_at)


def get_renewal_status(purchase: StorePurchase) -> RenewalStatus:
    if not purchase.will_renew:
        return RenewalStatus.ENDING
    if purchase.grace_expires_at and purchase.grace_expires_at == get_access_end(purchase):
        return RenewalStatus.PAYMENT_FAILED
    return RenewalStatus.RENEWING
