"""Stores verified purchases, binds each to one account and derives its entitlement."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dayleaf.billing.models import Entitlement, EntitlementSource, StorePurchase
from dayleaf.billing.rules import (
    PREMIUM_PRODUCT_IDS,
    apply_snapshot,
    get_access_end,
    get_renewal_status,
    is_latest_snapshot,
)
from dayleaf.integrations.subscription_store import SubscriptionSnapshot
from dayleaf.users.locking import lock_users
from dayleaf.users.models import User


class PurchaseRefusedError(Exception):
    """The purchase is authentic, but is not one that this server honours."""


async def record_purchase(
    database: AsyncSession,
    source: EntitlementSource,
    snapshot: SubscriptionSnapshot,
    *,
    claimant_id: UUID | None,
    review_account_emails: Collection[str],
) -> UUID | None:
    """Store `snapshot` and return the purchase's owner. A refusal writes nothing.

    The owner is the first existing account of: the one that paid for the latest period, the
    stored owner, the owner of the replaced purchase, and `claimant_id`.
    """
    if snapshot.product_id not in PREMIUM_PRODUCT_IDS:
        raise PurchaseRefusedError(f"product_id {snapshot.product_id!r} is not a Premium product")
    purchase = await lock_purchase(database, source, snapshot)
    candidate_ids = [
        snapshot.account_id if is_latest_snapshot(purchase, snapshot) else None,
        purchase.user_id,
        await find_replaced_owner_id(database, source, snapshot),
        claimant_id,
    ]
    user_ids = await lock_users(database, [id_ for id_ in candidate_ids if id_])
    owner_id = next((id_ for id_ in candidate_ids if id_ in user_ids), None)
    if snapshot.is_sandbox:
        owner_email = await database.scalar(select(User.email).where(User.id == owner_id))
        if owner_email not in review_account_emails:
            raise PurchaseRefusedError("sandbox purchases are accepted only for review accounts")

    apply_snapshot(purchase, snapshot)
    purchase.user_id = owner_id
    database.add(purchase)
    for user_id in user_ids:
        await refresh_entitlement(database, user_id)
    return owner_id


async def lock_purchase(
    database: AsyncSession, source: EntitlementSource, snapshot: SubscriptionSnapshot
) -> StorePurchase:
    """Return the stored purchase or an unsaved one. An advisory lock covers both cases."""
    lock_key = func.hashtextextended(f"store_purchase:{source}:{snapshot.purchase_id}", 0)
    await database.execute(select(func.pg_advisory_xact_lock(lock_key)))
    return await database.get(StorePurchase, (source, snapshot.purchase_id)) or StorePurchase(
        source=source,
        purchase_id=snapshot.purchase_id,
        observed_at=snapshot.observed_at,
        will_renew=True,
    )


async def find_replaced_owner_id(
    database: AsyncSession, source: EntitlementSource, snapshot: SubscriptionSnapshot
) -> UUID | None:
    if snapshot.replaced_purchase_id is None:
        return None
    replaced = await database.get(StorePurchase, (source, snapshot.replaced_purchase_id))
    return replaced.user_id if replaced else None


async def refresh_entitlement(database: AsyncSession, user_id: UUID) -> None:
    replacement = aliased(StorePurchase)
    purchases = await database.scalars(
        select(StorePurchase).where(
            StorePurchase.user_id == user_id,
            ~exists().where(
                replacement.source == StorePurchase.source,
                replacement.replaced_purchase_id == StorePurchase.purchase_id,
            ),
        )
    )
    purchases_by_end = {
        end: purchase for purchase in purchases if (end := get_access_end(purchase))
    }
    if not purchases_by_end:
        await database.execute(delete(Entitlement).where(Entitlement.user_id == user_id))
        return
    expires_at = max(purchases_by_end)
    purchase = purchases_by_end[expires_at]
    await database.merge(
        Entitlement(
            user_id=user_id,
            premium=True,
            product_id=purchase.product_id,
            expires_at=expires_at,
            source=purchase.source,
            renewal_status=get_renewal_status(purchase),
        )
    )
