from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.entitlements import IS_PREMIUM
from dayleaf.billing.limits import MAX_EXTRA_LESSONS_PER_DAY, MAX_QUESTIONS_PER_LESSON
from dayleaf.billing.models import Entitlement, EntitlementSource
from dayleaf.billing.purchases import PurchaseRefusedError, record_purchase
from dayleaf.billing.schemas import PremiumStatusResponse, PurchaseRequest, SubscriptionResponse
from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.integrations.subscription_store import (
    InvalidStoreDataError,
    StoreUnavailableError,
    SubscriptionStore,
)
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit
from dayleaf.statements import USER_ID

logger = structlog.get_logger()

# Each Play verification spends the app's daily API quota.
PURCHASE_LIMIT = RateLimit("purchase", 120, timedelta(hours=1))

SELECT_ACTIVE_ENTITLEMENT = select(Entitlement).where(
    Entitlement.user_id == USER_ID, IS_PREMIUM.correlate(None)
)


def get_store(context: AppContext, source: EntitlementSource) -> SubscriptionStore:
    store = context.services.subscription_stores.get(source)
    if store is None:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, f"store {source} is not configured")
    return store


async def load_premium_status(
    context: AppContext, database: AsyncSession, user_id: UUID, current_time: datetime
) -> PremiumStatusResponse:
    entitlement = await database.scalar(
        SELECT_ACTIVE_ENTITLEMENT, {"user_id": user_id, "current_time": current_time}
    )
    # Premium is not sold while the companion has no language model to answer with.
    stores = list(context.services.subscription_stores) if context.services.can_generate else []
    return PremiumStatusResponse(
        subscription=SubscriptionResponse.model_validate(entitlement) if entitlement else None,
        purchasable_stores=stores,
        max_extra_lessons_per_day=MAX_EXTRA_LESSONS_PER_DAY,
        max_questions_per_lesson=MAX_QUESTIONS_PER_LESSON,
    )


async def claim_purchase(
    context: AppContext,
    database: AsyncSession,
    user_id: UUID,
    request: PurchaseRequest,
    current_time: datetime,
) -> None:
    store = get_store(context, request.store)
    await database.commit()
    await consume_rate_limit(context, PURCHASE_LIMIT, user_id)
    try:
        snapshot = await store.verify_purchase(request.proof, current_time)
        owner_id = await record_purchase(
            database,
            request.store,
            snapshot,
            claimant_id=user_id,
            review_account_emails=context.settings.review_account_emails,
        )
    except (InvalidStoreDataError, PurchaseRefusedError) as error:
        logger.warning("purchase_refused", store=request.store, reason=str(error))
        raise ApiError(ErrorCode.PURCHASE_INVALID, str(error)) from error
    except StoreUnavailableError as error:
        raise create_unavailable_error(request.store, error) from error
    await database.commit()

    if snapshot.needs_acknowledgement:
        try:
            await store.acknowledge_purchase(snapshot)
        except StoreUnavailableError as error:
            # Premium is granted. The store's notification and the next app launch both retry.
            logger.error("acknowledgement_failed", store=request.store, reason=str(error))
    if owner_id != user_id:
        raise ApiError(ErrorCode.PURCHASE_OWNED_BY_OTHER_ACCOUNT, "another account owns proof")


async def process_notification(
    context: AppContext,
    database: AsyncSession,
    source: EntitlementSource,
    body: bytes,
    authorization: str | None,
    current_time: datetime,
) -> None:
    """Idempotent. Raises whenever the store should deliver the notification again."""
    store = get_store(context, source)
    try:
        snapshot = await store.verify_notification(body, authorization, current_time)
        if snapshot is None:
            return
        owner_id = await record_purchase(
            database,
            source,
            snapshot,
            claimant_id=None,
            review_account_emails=context.settings.review_account_emails,
        )
        await database.commit()
        # A purchase that no account received stays unacknowledged, so Play refunds it.
        if owner_id and snapshot.needs_acknowledgement:
            await store.acknowledge_purchase(snapshot)
    except PurchaseRefusedError as error:
        logger.info("store_notification_ignored", store=source, reason=str(error))
    except InvalidStoreDataError as error:
        logger.warning("store_notification_refused", store=source, reason=str(error))
        raise ApiError(ErrorCode.FORBIDDEN, str(error)) from error
    except StoreUnavailableError as error:
        raise create_unavailable_error(source, error) from error


def create_unavailable_error(source: EntitlementSource, cause: StoreUnavailableError) -> ApiError:
    logger.error("store_unavailable", store=source, reason=str(cause))
    return ApiError(ErrorCode.STORE_UNAVAILABLE, f"store {source} did not answer")
