from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.friends.models import Friendship
from dayleaf.friends.queries import match_pair
from dayleaf.users.locking import lock_users


async def lock_user_pair(
    database: AsyncSession, user_id: UUID, other_user_id: UUID
) -> Friendship | None:
    """Serialize changes between two users until commit, and return their current friendship.

    Both user rows are locked, in id order, because each side has a friend limit.
    """
    if len(await lock_users(database, [user_id, other_user_id])) != 2:
        raise ApiError(ErrorCode.NOT_FOUND, "user_id must name another existing user")
    return await database.scalar(select(Friendship).where(match_pair(user_id, other_user_id)))
