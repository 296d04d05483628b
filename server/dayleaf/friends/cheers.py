from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dayleaf.clock import get_local_date
from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import CheerReceivedEvent
from dayleaf.friends.locking import lock_user_pair
from dayleaf.friends.models import Cheer, FriendshipStatus
from dayleaf.friends.queries import select_friend_ids
from dayleaf.friends.schemas import ReceivedCheer
from dayleaf.friends.translations import CATALOG
from dayleaf.notifications.queue import enqueue_push
from dayleaf.statements import USER_ID
from dayleaf.users.models import User

CHEER_RETENTION = timedelta(days=14)

LATEST_CHEER_TIME = func.max(Cheer.created_at).label("created_at")
SELECT_UNSEEN_CHEERS = (
    select(User.id.label("user_id"), User.display_name, LATEST_CHEER_TIME)
    .join(Cheer, Cheer.from_id == User.id)
    .where(Cheer.to_id == USER_ID, ~Cheer.is_seen, User.id.in_(select_friend_ids(USER_ID)))
    .group_by(User.id)
    .order_by(LATEST_CHEER_TIME.desc(), User.id)
)


def select_cheered_ids(
    sender_id: UUID | SQLColumnExpression[UUID], today: date | SQLColumnExpression[date]
) -> Select[UUID]:
    """Select whom the sender cannot cheer today. A later date remains after westward travel."""
    return select(Cheer.to_id).where(Cheer.from_id == sender_id, Cheer.date >= today)


async def create_cheer(
    database: AsyncSession, sender: User, friend_id: UUID, current_time: datetime
) -> None:
    friendship = await lock_user_pair(database, sender.id, friend_id)
    if friendship is None or friendship.status is not FriendshipStatus.ACCEPTED:
        raise ApiError(ErrorCode.NOT_FRIENDS, "user_id is not a friend of the caller")
    today = get_local_date(current_time, sender.timezone)
    if await database.scalar(select_cheered_ids(sender.id, today).where(Cheer.to_id == friend_id)):
        raise ApiError(ErrorCode.ALREADY_CHEERED, f"user_id was already cheered on {today}")

    database.add(Cheer(from_id=sender.id, to_id=friend_id, date=today, created_at=current_time))
    await publish_event(
        database,
        [friend_id],
        CheerReceivedEvent(from_id=sender.id, display_name=sender.display_name),
    )
    friend = await database.get_one(User, friend_id)
    isolated_name = f"\N{FIRST STRONG ISOLATE}{sender.display_name}\N{POP DIRECTIONAL ISOLATE}"
    await enqueue_push(
        database,
        recipient_id=friend_id,
        friendship_id=friendship.id,
        title=CATALOG.translate(friend.language, "cheer.title", name=isolated_name),
        body=CATALOG.translate(friend.language, "cheer.body"),
        current_time=current_time,
    )


async def load_unseen_cheers(connection: AsyncConnection, user_id: UUID) -> list[ReceivedCheer]:
    rows = await connection.execute(SELECT_UNSEEN_CHEERS, {"user_id": user_id})
    return [ReceivedCheer.model_validate(row) for row in rows]


async def record_cheers_seen(database: AsyncSession, user_id: UUID, until: datetime) -> None:
    await database.execute(
        update(Cheer)
        .where(Cheer.to_id == user_id, ~Cheer.is_seen, Cheer.created_at <= until)
        .values(is_seen=True)
    )


async def delete_old_cheers(context: AppContext) -> None:
    cutoff_time = context.services.clock.get_current_time() - CHEER_RETENTION
    async with context.session_factory.begin() as database:
        await database.execute(delete(Cheer).where(Cheer.created_at < cutoff_time))
