from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Exists, SQLColumnExpression, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.models import Entitlement
from dayleaf.statements import USER_ID


def select_is_premium(
    user_id: UUID | SQLColumnExpression[UUID],
    current_time: datetime | SQLColumnExpression[datetime],
) -> Exists:
    return exists().where(
        Entitlement.user_id == user_id,
        Entitlement.premium,
        or_(Entitlement.expires_at.is_(None), Entitlement.expires_at > current_time),
    )


IS_PREMIUM = select_is_premium(USER_ID, bindparam("current_time", type_=DateTime(timezone=True)))
SELECT_IS_PREMIUM = select(IS_PREMIUM)


async def has_premium(database: AsyncSession, user_id: UUID, current_time: datetime) -> bool:
    parameters = {"user_id": user_id, "current_time": current_time}
    return bool(await database.scalar(SELECT_IS_PREMIUM, parameters))
