"""Sending, answering and ending friend requests."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import FriendRequestReceivedEvent, FriendsChangedEvent
from dayleaf.friends.codes import normalize_friend_code
from dayleaf.friends.locking import lock_user_pair
from dayleaf.friends.models import Block, Friendship, FriendshipStatus
from dayleaf.friends.queries import select_friend_ids
from dayleaf.friends.schemas import FriendRequest
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from dayleaf.users.models import User

MAX_FRIEND_COUNT = 200
UNKNOWN_CODE_LIMIT = RateLimit("unknown_friend_code", 30, timedelta(hours=1))


def create_unknown_code_error() -> ApiError:
    return ApiError(ErrorCode.FRIEND_CODE_NOT_FOUND, "friend_code belongs to no user")


def create_unknown_request_error() -> ApiError:
    return ApiError(ErrorCode.FRIEND_REQUEST_NOT_FOUND, "request_id names no open request")


async def request_friendship(
    context: AppContext, database: AsyncSession, user: User, code_text: str, current_time: datetime
) -> FriendRequest:
    """Create a pending request, or accept the crossing request from the code's owner."""
    friend_code = normalize_friend_code(code_text)
    if friend_code is None:
        raise ApiError(ErrorCode.INVALID_FRIEND_CODE, "friend_code is not a code or a link")
    if friend_code == user.friend_code:
        raise ApiError(ErrorCode.OWN_FRIEND_CODE, "friend_code is the caller's own")

    await consume_rate_limit(context, UNKNOWN_CODE_LIMIT, user.id)
    addressee = await database.scalar(select(User).where(User.friend_code == friend_code))
    if addressee is None:
        raise create_unknown_code_error()
    friendship = await lock_user_pair(database, user.id, addressee.id)
    # To a blocked user, the blocker's code behaves exactly like an unknown one.
    if await database.get(Block, (addressee.id, user.id)):
        raise create_unknown_code_error()
    await refund_rate_limit(context, UNKNOWN_CODE_LIMIT, user.id)
    if await database.get(Block, (user.id, addressee.id)):
        raise ApiError(ErrorCode.USER_BLOCKED, "the caller has blocked the owner of friend_code")

    if friendship is None or friendship.status is FriendshipStatus.DECLINED:
        friendship = await create_request(database, user.id, addressee.id, friendship, current_time)
    elif friendship.status is FriendshipStatus.ACCEPTED:
        raise ApiError(ErrorCode.ALREADY_FRIENDS, "the owner of friend_code is already a friend")
    elif friendship.requester_id == user.id:
        raise ApiError(ErrorCode.FRIEND_REQUEST_EXISTS, "a request to friend_code is pending")
    else:
        await accept_friendship(database, friendship)
    return describe_request(friendship, addressee)


async def create_request(
    database: AsyncSession,
    requester_id: UUID,
    addressee_id: UUID,
    declined_request: Friendship | None,
    current_time: datetime,
) -> Friendship:
    await check_friend_limits(database, requester_id, addressee_id)
    if declined_request is not None:
        await database.delete(declined_request)
        await database.flush()
    friendship = Friendship(
        id=uuid4(),
        requester_id=requester_id,
        addressee_id=addressee_id,
        status=FriendshipStatus.PENDING,
        created_at=current_time,
    )
    database.add(friendship)
    await publish_event(database, [addressee_id], FriendRequestReceivedEvent())
    await publish_event(database, [requester_id], FriendsChangedEvent())
    return friendship


async def answer_request(
    database: AsyncSession, user_id: UUID, request_id: UUID, *, is_accepted: bool
) -> FriendRequest:
    """Accept or decline a request addressed to `user_id`. Repeating an answer changes nothing."""
    requester = await database.scalar(
        select(User)
        .join(Friendship, Friendship.requester_id == User.id)
        .where(Friendship.id == request_id, Friendship.addressee_id == user_id)
    )
    if requester is None:
        raise create_unknown_request_error()
    friendship = await lock_user_pair(database, user_id, requester.id)
    if friendship is None or friendship.id != request_id:
        raise create_unknown_request_error()

    if friendship.status is not FriendshipStatus.PENDING:
        if is_accepted != (friendship.status is FriendshipStatus.ACCEPTED):
            raise create_unknown_request_error()
    elif is_accepted:
        await accept_friendship(database, friendship)
    else:
        friendship.status = FriendshipStatus.DECLINED
        await publish_friendship_change(database, friendship)
    return describe_request(friendship, requester)


async def accept_friendship(database: AsyncSession, friendship: Friendship) -> None:
    await check_friend_limits(database, friendship.addressee_id, friendship.requester_id)
    friendship.status = FriendshipStatus.ACCEPTED
    await publish_friendship_change(database, friendship)


async def cancel_request(database: AsyncSession, user_id: UUID, request_id: UUID) -> None:
    """Delete a request that `user_id` sent, unless it has been answered or deleted."""
    addressee_id = await database.scalar(
        select(Friendship.addressee_id).where(
            Friendship.id == request_id, Friendship.requester_id == user_id
        )
    )
    if addressee_id is None:
        return
    friendship = await lock_user_pair(database, user_id, addressee_id)
    if friendship and friendship.id == request_id and friendship.status is FriendshipStatus.PENDING:
        await delete_friendship(database, friendship)


async def end_friendship(database: AsyncSession, user_id: UUID, friend_id: UUID) -> None:
    friendship = await lock_user_pair(database, user_id, friend_id)
    if friendship and friendship.status is FriendshipStatus.ACCEPTED:
        await delete_friendship(database, friendship)


async def delete_friendship(database: AsyncSession, friendship: Friendship) -> None:
    await database.delete(friendship)
    await publish_friendship_change(database, friendship)


async def check_friend_limits(database: AsyncSession, caller_id: UUID, other_id: UUID) -> None:
    for user_id, error_code in (
        (caller_id, ErrorCode.FRIEND_LIMIT_REACHED),
        (other_id, ErrorCode.OTHER_FRIEND_LIMIT_REACHED),
    ):
        friend_count = await database.execute(
            select(func.count()).select_from(select_friend_ids(user_id).subquery())
        )
        if friend_count.scalar_one() >= MAX_FRIEND_COUNT:
            raise ApiError(error_code, f"a user can have at most {MAX_FRIEND_COUNT} friends")


async def publish_friendship_change(database: AsyncSession, friendship: Friendship) -> None:
    user_ids = [friendship.requester_id, friendship.addressee_id]
    await publish_event(database, user_ids, FriendsChangedEvent())


def describe_request(friendship: Friendship, other_user: User) -> FriendRequest:
    return FriendRequest(
        id=friendship.id,
        status=friendship.status,
        user_id=other_user.id,
        display_name=other_user.display_name,
    )
