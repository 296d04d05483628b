"""Reads the group's ranking, the friends' ranking and the last result."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Date, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dayleaf.attempts.queries import select_reach_time, select_weekly_points
from dayleaf.clock import get_week_start
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.friends.models import Block
from dayleaf.friends.queries import select_friend_ids
from dayleaf.leagues.models import LeagueMember
from dayleaf.leagues.queries import SELECT_STANDINGS, Peer, get_rank_key, read_standing
from dayleaf.leagues.rules import get_rank_zone, get_tier
from dayleaf.leagues.schemas import LeagueMemberResponse, LeagueResponse, LeagueResult, RankedUser
from dayleaf.statements import USER_ID
from dayleaf.users.models import User

# This week's standing, if there is one, and the standing before it.
SELECT_RECENT_STANDINGS = SELECT_STANDINGS.add_columns(
    LeagueMember.group_id, LeagueMember.is_result_seen
).limit(2)

SELECT_MEMBERS = (
    select(
        Peer.user_id,
        User.display_name,
        User.league_enabled,
        Peer.weekly_points,
        exists().where(Block.blocker_id == USER_ID, Block.blocked_id == Peer.user_id),
    )
    .join_from(Peer, User, User.id == Peer.user_id)
    .where(Peer.group_id == bindparam("group_id"))
    .order_by(*get_rank_key(Peer))
)

WEEK_START = bindparam("week_start", type_=Date)
FRIEND_POINTS = select_weekly_points(User.id, WEEK_START).label("weekly_points")
SELECT_FRIENDS = (
    select(User.id, User.display_name, FRIEND_POINTS)
    .where(User.id.in_(select_friend_ids(USER_ID).union_all(select(USER_ID))))
    .order_by(FRIEND_POINTS.desc(), select_reach_time(User.id, WEEK_START), User.id)
)


async def load_league(database: AsyncSession, user: User, current_time: datetime) -> LeagueResponse:
    week_start = get_week_start(current_time)
    result = await database.execute(
        SELECT_RECENT_STANDINGS, {"user_id": user.id, "week_start": week_start}
    )
    standings = result.all()
    current = next((row for row in standings if row.week_start == week_start), None)
    finished = next((row for row in standings if row.week_start < week_start), None)
    tier = get_tier(read_standing(current or finished), week_start)

    last_result = None
    if finished is not None and not finished.is_result_seen and user.league_enabled:
        last_result = LeagueResult(
            week_start=finished.week_start,
            rank=finished.rank,
            rank_zone=get_rank_zone(finished.tier, finished.rank, finished.group_size),
            new_tier=tier,
        )
    members = []
    if current is not None and user.league_enabled:
        members = await load_members(database, user.id, current.group_id, tier)
    return LeagueResponse(
        tier=tier,
        ends_at=datetime.combine(week_start + timedelta(weeks=1), time(), UTC),
        current_time=current_time,
        is_enabled=user.league_enabled,
        members=members,
        last_result=last_result,
    )


async def load_members(
    database: AsyncSession, viewer_id: UUID, group_id: UUID, tier: int
) -> list[LeagueMemberResponse]:
    """Omit the members who have disabled the league. They keep their ranks."""
    result = await database.execute(SELECT_MEMBERS, {"user_id": viewer_id, "group_id": group_id})
    rows = result.all()
    return [
        LeagueMemberResponse(
            user_id=user_id,
            display_name="" if is_blocked else name,
            weekly_points=weekly_points,
            rank=rank,
            rank_zone=get_rank_zone(tier, rank, len(rows)),
            is_blocked=is_blocked,
        )
        for rank, (user_id, name, is_visible, weekly_points, is_blocked) in enumerate(rows, start=1)
        if is_visible
    ]


async def load_friend_ranking(
    connection: AsyncConnection, user_id: UUID, week_start: date
) -> list[RankedUser]:
    rows = await connection.execute(SELECT_FRIENDS, {"user_id": user_id, "week_start": week_start})
    return [
        RankedUser(user_id=ranked_id, display_name=name, weekly_points=weekly_points, rank=rank)
        for rank, (ranked_id, name, weekly_points) in enumerate(rows, start=1)
    ]


async def store_result_seen(
    database: AsyncSession, user_id: UUID, week_start: date, current_time: datetime
) -> None:
    updated_id = await database.scalar(
        update(LeagueMember)
        .where(
            LeagueMember.user_id == user_id,
            LeagueMember.week_start == week_start,
            LeagueMember.week_start < get_week_start(current_time),
        )
        .values(is_result_seen=True)
        .returning(LeagueMember.user_id)
    )
    if updated_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no league result has week_start {week_start}")
