from fastapi import APIRouter, Request

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.billing.models import EntitlementSource
from dayleaf.billing.schemas import PremiumStatusResponse, PurchaseRequest
from dayleaf.billing.service import claim_purchase, load_premium_status, process_notification
from dayleaf.dependencies import Context, CurrentTime, Database

router = APIRouter(prefix="/v1", tags=["billing"])


@router.get("/premium")
async def get_premium_status(
    user: CurrentUser, context: Context, database: Database, current_time: CurrentTime
) -> PremiumStatusResponse:
    return await load_premium_status(context, database, user.id, current_time)


@router.post("/purchases")
async def submit_purchase(
    body: PurchaseRequest,
    user: CurrentUser,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> PremiumStatusResponse:
    """Idempotent. An expired, refunded or unpaid purchase is recorded and grants nothing."""
    await claim_purchase(context, database, user.id, body, current_time)
    return await load_premium_status(context, database, user.id, current_time)


@router.post("/store-notifications/{source}", status_code=204, include_in_schema=False)
async def receive_store_notification(
    source: EntitlementSource,
    request: Request,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> None:
    authorization = request.headers.get("authorization")
    body = await request.body()
    await process_notification(context, database, source, body, authorization, current_time)
