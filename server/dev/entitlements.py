from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.models import Entitlement, EntitlementSource


async def set_premium(database: AsyncSession, user_id: UUID, *, is_premium: bool) -> None:
    await database.merge(
        Entitlement(
            user_id=user_id,
            premium=is_premium,
            product_id="dev_grant",
            expires_at=None,
            source=EntitlementSource.IOS,
        )
    )
