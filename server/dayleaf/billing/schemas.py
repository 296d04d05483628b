from datetime import datetime

from pydantic import Field

from dayleaf.billing.models import EntitlementSource, RenewalStatus
from dayleaf.schemas import RequestModel, ResponseModel

MAX_PROOF_LENGTH = 16_384


class PurchaseRequest(RequestModel):
    store: EntitlementSource
    proof: str = Field(
        min_length=1,
        max_length=MAX_PROOF_LENGTH,
        description="The App Store's signed transaction, or Play's purchase token.",
    )


class SubscriptionResponse(ResponseModel):
    product_id: str
    source: EntitlementSource
    expires_at: datetime | None
    renewal_status: RenewalStatus


class PremiumStatusResponse(ResponseModel):
    subscription: SubscriptionResponse | None = Field(description="Null unless Premium is active.")
    purchasable_stores: list[EntitlementSource]
    max_extra_lessons_per_day: int
    max_questions_per_lesson: int
