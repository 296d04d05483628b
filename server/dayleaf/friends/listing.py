"""The read side of the Friends screen. Each function runs one SQL statement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dayleaf.attempts.models import Streak
from dayleaf.attempts.queries import select_weekly_points
from dayleaf.attempts.rules import get_displayed_streak
from dayleaf.clock import get_local_date, get_week_start
from dayleaf.friends.cheers import select_cheered_ids
from dayleaf.friends.models import Friendship, FriendshipStatus
from dayleaf.friends.queries import match_participant, select_friend_ids, select_other_user_id
from dayleaf.friends.schemas import Friend, FriendRequest
from dayleaf.statements import USER_ID
from dayleaf.users.models import User

MAX_LISTED_REQUEST_COUNT = 400

WEEKLY_POINTS = select_weekly_points(User.id, bindparam("week_start")).label("weekly_points")
SELECT_FRIENDS = (
    select(
        User.id,
        User.display_name,
        User.timezone,
        func.coalesce(Streak.current, 0),
        Streak.last_completed_date,
        WEEKLY_POINTS,
        User.id.not_in(select_cheered_ids(USER_ID, bindparam("today"))),
    )
    .outerjoin(Streak, Streak.user_id == User.id)
    .where(User.id.in_(select_friend_ids(USER_ID)))
    .order_by(WEEKLY_POINTS.desc(), User.display_name, User.id)
)
IS_PENDING = Friendship.status == FriendshipStatus.PENDING
SELECT_PENDING_REQUESTS = (
    select(
        Friendship.id,
        Friendship.status,
        User.id.label("user_id"),
        User.display_name,
        (Friendship.addressee_id == USER_ID).label("is_incoming"),
    )
    .join(User, User.id == select_other_user_id(USER_ID))
    .where(match_participant(USER_ID), IS_PENDING)
    .order_by(Friendship.created_at.desc(), Friendship.id)
    .limit(MAX_LISTED_REQUEST_COUNT)
)
COUNT_INCOMING_REQUESTS = select(func.count()).where(Friendship.addressee_id == USER_ID, IS_PENDING)


async def load_friends(database: AsyncSession, user: User, current_time: datetime) -> list[Friend]:
    """Return the user's friends, with the most weekly points first."""
    parameters = {
        "user_id": user.id,
        "today": get_local_date(current_time, user.timezone),
        "week_start": get_week_start(current_time),
    }
    rows = await database.execute(SELECT_FRIENDS, parameters)
    return [
        Friend(
            user_id=friend_id,
            display_name=name,
            current_streak=get_displayed_streak(
                streak, last_completed_date, get_local_date(current_time, timezone)
            ),
            weekly_points=weekly_points,
            can_cheer=can_cheer,
        )
        for friend_id, name, timezone, streak, last_completed_date, weekly_points, can_cheer in rows
    ]


async def load_pending_requests(
    database: AsyncSession, user_id: UUID
) -> tuple[list[FriendRequest], list[FriendRequest]]:
    """Return the incoming and the outgoing requests, newest first."""
    result = await database.execute(SELECT_PENDING_REQUESTS, {"user_id": user_id})
    rows = result.all()
    return (
        [FriendRequest.model_validate(row) for row in rows if row.is_incoming],
        [FriendRequest.model_validate(row) for row in rows if not row.is_incoming],
    )


async def count_incoming_requests(connection: AsyncConnection, user_id: UUID) -> int:
    result = await connection.execute(COUNT_INCOMING_REQUESTS, {"user_id": user_id})
    return result.scalar_one()
