from datetime import datetime
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.models import Entitlement


def select_is_premium(
    user_id: UUID | SQLColumnExpression[UUID],
    current_time: datetime | SQLColumnExpression[datetime],
) -> Exists:
    return exists().where(
        Entitlement.user_id == user_id,
        Entitlement.premium,
        or_(Entitlement.expires_at.is_(None), Entitlement.expires_at > current_time),
    )


async def has_premium(database: AsyncSession, user_id: UUID, current_time: datetime) -> bool:
    return bool(await database.scalar(select(select_is_premium(user_id, current_time))))
