from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.statements import ANY_USER_ID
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


async def lock_users(
    database: AsyncSession, user_ids: Sequence[UUID], *, skip_locked: bool = False
) -> Sequence[UUID]:
    """Take the lock of `lock_user` for each user, in id order; return the ids that were locked."""
    statement = (
        select(User.id)
        .where(User.id == ANY_USER_ID)
        .order_by(User.id)
        .with_for_update(key_share=True, skip_locked=skip_locked)
    )
    return (await database.scalars(statement, {"user_ids": user_ids})).all()
