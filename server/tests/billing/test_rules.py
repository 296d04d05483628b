from datetime import UTC, datetime, timedelta

from hypothesis import given
from hypothesis import strategies as st

from dayleaf.billing.models import RenewalStatus, StorePurchase
from dayleaf.billing.rules import apply_snapshot, get_access_end, get_renewal_status
from dayleaf.integrations.subscription_store import RenewalState, SubscriptionSnapshot


def get_day(day_index):
    return datetime(2027, 1, 1, tzinfo=UTC) + timedelta(days=day_index)


def build_snapshot(observed_day, start_day, *, is_refunded=False, will_renew=None, grace_day=None):
    grace_expires_at = get_day(grace_day) if grace_day else None
    renewal = RenewalState(will_renew, grace_expires_at, get_day(observed_day))
    return SubscriptionSnapshot(
        purchase_id="1000",
        product_id="dayleaf_premium_monthly",
        account_id=None,
        is_sandbox=False,
        period_started_at=get_day(start_day),
        expires_at=None if is_refunded else get_day(start_day + 30),
        observed_at=get_day(observed_day),
        renewal=None if will_renew is None else renewal,
    )


def apply_snapshots(snapshots):
    purchase = StorePurchase(observed_at=snapshots[0].observed_at)
    for snapshot in snapshots:
        apply_snapshot(purchase, snapshot)
    return get_access_end(purchase), get_renewal_status(purchase)


HISTORY = [
    build_snapshot(0, 0),
    build_snapshot(0, 0, will_renew=True),
    build_snapshot(30, 0, will_renew=True, grace_day=46),
    build_snapshot(32, 30, will_renew=True),
    build_snapshot(40, 30, will_renew=False),
    build_snapshot(41, 0, is_refunded=True, will_renew=False),
    build_snapshot(42, 30),
]


@given(st.permutations(HISTORY * 2))
def test_result_does_not_depend_on_order_or_repetition(snapshots):
    assert apply_snapshots(snapshots) == (get_day(60), RenewalStatus.ENDING)


def test_resubscribing_clears_an_earlier_cancellation():
    snapshots = [build_snapshot(30, 0, will_renew=False), build_snapshot(50, 50)]

    assert apply_snapshots(snapshots) == (get_day(80), RenewalStatus.RENEWING)
