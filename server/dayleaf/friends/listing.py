"""The read side of the Friends screen. Each function runs one SQL statement."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.models import Streak
from dayleaf.attempts.queries import select_weekly_points
from dayleaf.attempts.rules import get_displayed_streak
from dayleaf.clock import get_local_date, get_week_start
from dayleaf.friends.cheers import select_cheered_ids
from dayleaf.friends.models import Friendship, FriendshipStatus
from dayleaf.friends.queries import match_participant, select_friend_ids, select_other_user_id
from dayleaf.friends.schemas import Friend, FriendRequest
from dayleaf.users.models import User

MAX_LISTED_REQUEST_COUNT = 400


async def load_friends(database: AsyncSession, user: User, current_time: datetime) -> list[Friend]:
    """Return the user's friends, with the most weekly points first."""
    today = get_local_date(current_time, user.timezone)
    points = select_weekly_points(User.id, get_week_start(current_time)).label("weekly_points")
    rows = await database.execute(
        select(
            User.id,
            User.display_name,
            User.timezone,
            func.coalesce(Streak.current, 0),
            Streak.last_completed_date,
            points,
            User.id.not_in(select_cheered_ids(user.id, today)),
        )
        .outerjoin(Streak, Streak.user_id == User.id)
        .where(User.id.in_(select_friend_ids(user.id)))
        .order_by(points.desc(), User.display_name, User.id)
    )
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
    result = await database.execute(
        select(
            Friendship.id,
            Friendship.status,
            User.id.label("user_id"),
            User.display_name,
            (Friendship.addressee_id == user_id).label("is_incoming"),
        )
        .join(User, User.id == select_other_user_id(user_id))
        .where(match_participant(user_id), Friendship.status == FriendshipStatus.PENDING)
        .order_by(Friendship.created_at.desc(), Friendship.id)
        .limit(MAX_LISTED_REQUEST_COUNT)
    )
    rows = result.all()
    return (
        [FriendRequest.model_validate(row) for row in rows if row.is_incoming],
        [FriendRequest.model_validate(row) for row in rows if not row.is_incoming],
    )


async def count_incoming_requests(database: AsyncSession, user_id: UUID) -> int:
    result = await database.execute(
        select(func.count()).where(
            Friendship.addressee_id == user_id, Friendship.status == FriendshipStatus.PENDING
        )
    )
    return result.scalar_one()
