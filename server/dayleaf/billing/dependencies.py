from typing import Annotated

from fastapi import Depends

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.billing.entitlements import has_premium
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.users.models import User


async def get_premium_user(
    user: CurrentUser, database: Database, current_time: CurrentTime
) -> User:
    if not await has_premium(database, user.id, current_time):
        raise ApiError(ErrorCode.PREMIUM_REQUIRED, "the user has no active Premium entitlement")
    return user


PremiumUser = Annotated[User, Depends(get_premium_user)]
