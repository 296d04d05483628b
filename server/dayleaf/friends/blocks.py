from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dayleaf.friends.friendships import delete_friendship
from dayleaf.friends.locking import lock_user_pair
from dayleaf.friends.models import Block
from dayleaf.friends.schemas import UserSummary
from dayleaf.statements import USER_ID
from dayleaf.users.models import User

SELECT_BLOCKED_USERS = (
    select(User.id.label("user_id"), User.display_name)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == USER_ID)
    .order_by(Block.created_at.desc(), User.id)
)


async def create_block(
    database: AsyncSession, blocker_id: UUID, blocked_id: UUID, current_time: datetime
) -> None:
    """Block a user, ending any friendship or request between the two."""
    if friendship := await lock_user_pair(database, blocker_id, blocked_id):
        await delete_friendship(database, friendship)
    await database.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=current_time)
        .on_conflict_do_nothing()
    )


async def delete_block(database: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await database.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def load_blocked_users(connection: AsyncConnection, blocker_id: UUID) -> list[UserSummary]:
    rows = await connection.execute(SELECT_BLOCKED_USERS, {"user_id": blocker_id})
    return [UserSummary.model_validate(row) for row in rows]
