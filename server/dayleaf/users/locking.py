from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.users.models import User

# FOR NO KEY UPDATE, which does not block inserts of rows that reference the user.
LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_user(database: AsyncSession, user_id: UUID) -> None:
    """Serialize the user's writes until the transaction ends, and refresh the loaded `User`."""
    if await database.scalar(LOCK_USER, {"user_id": user_id}) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the account was deleted")
