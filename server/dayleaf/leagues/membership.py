"""Assigns users to groups and keeps their points current. Callers hold the user's lock.

A member who disables the league is hidden but stays ranked until the week ends, so that leaving
neither avoids a demotion nor changes another member's result.
"""

from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Date, Row, Uuid, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.queries import select_reach_time, select_weekly_points
from dayleaf.clock import get_week_start
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LeagueChangedEvent
from dayleaf.leagues.models import LeagueMember, LeagueWeek
from dayleaf.leagues.queries import SELECT_STANDINGS, Peer, read_standing
from dayleaf.leagues.rules import GROUP_SIZE, get_tier
from dayleaf.users.models import User

PEER_IDS = (
    select(func.array_agg(Peer.user_id))
    .where(Peer.group_id == LeagueMember.group_id)
    .correlate(LeagueMember)
    .scalar_subquery()
)

MEMBER_ID = bindparam("member_id", type_=Uuid)
WEEK = bindparam("week", type_=Date)
POINTS = {
    "weekly_points": select_weekly_points(MEMBER_ID, WEEK),
    "reached_at": select_reach_time(MEMBER_ID, WEEK),
}

UPDATE_POINTS = (
    update(LeagueMember)
    .where(
        LeagueMember.user_id == MEMBER_ID,
        LeagueMember.week_start == WEEK,
        LeagueMember.final_rank.is_(None),
    )
    .values(**POINTS)
    .returning(PEER_IDS)
)
INSERT_MEMBER = insert(LeagueMember).values(
    user_id=MEMBER_ID, week_start=WEEK, group_id=bindparam("group"), **POINTS
)
SELECT_LATEST_STANDING = SELECT_STANDINGS.limit(1)

SELECT_LAST_GROUP = (
    select(
        LeagueWeek.group_id,
        LeagueWeek.group_number,
        LeagueWeek.closed_at,
        select(func.array_agg(LeagueMember.user_id))
        .where(LeagueMember.group_id == LeagueWeek.group_id)
        .label("member_ids"),
    )
    .where(LeagueWeek.week_start == bindparam("week_start"), LeagueWeek.tier == bindparam("tier"))
    .order_by(LeagueWeek.group_number.desc())
    .limit(1)
    # Keeps the closing job away from the group until the new member is committed.
    .with_for_update(read=True, of=LeagueWeek)
)


async def record_league_points(database: AsyncSession, user: User, week_start: date) -> None:
    """Copy the user's weekly points, which are not 0, to their group, joining one if needed."""
    # The connection skips the ORM, which would copy the statement on every call.
    connection = await database.connection()
    member_ids = await connection.scalar(UPDATE_POINTS, {"member_id": user.id, "week": week_start})
    if member_ids is None and user.league_enabled:
        member_ids = await join_group(database, user.id, week_start)
    await publish_event(database, member_ids or [], LeagueChangedEvent())


async def join_group(database: AsyncSession, user_id: UUID, week_start: date) -> list[UUID]:
    """Add the user to a group of their tier and return the ids of its members."""
    standings = await database.execute(
        SELECT_LATEST_STANDING, {"user_id": user_id, "week_start": week_start}
    )
    standing = read_standing(standings.first())
    if standing is not None and standing.week_start == week_start:
        # The week was closed while the attempt was in flight.
        return []

    tier = get_tier(standing, week_start)
    group_id, member_ids = await reserve_group(database, week_start, tier)
    connection = await database.connection()
    await connection.execute(
        INSERT_MEMBER, {"member_id": user_id, "week": week_start, "group": group_id}
    )
    return [*member_ids, user_id]


def has_vacancy(group: Row[*tuple[Any, ...]]) -> bool:
    return group.closed_at is None and len(group.member_ids or []) < GROUP_SIZE


async def reserve_group(
    database: AsyncSession, week_start: date, tier: int
) -> tuple[UUID, list[UUID]]:
    """Return the id and members of a group with a vacancy, reserved until the transaction ends."""
    await database.execute(select(func.pg_advisory_xact_lock(week_start.toordinal(), tier)))
    parameters = {"week_start": week_start, "tier": tier}
    last_group = (await database.execute(SELECT_LAST_GROUP, parameters)).first()
    if last_group and has_vacancy(last_group):
        return last_group.group_id, last_group.member_ids or []

    group_id = uuid4()
    group_number = last_group.group_number + 1 if last_group else 1
    await database.execute(
        insert(LeagueWeek).values(
            week_start=week_start, tier=tier, group_id=group_id, group_number=group_number
        )
    )
    return group_id, []


async def apply_league_setting(database: AsyncSession, user: User, current_time: datetime) -> None:
    """After a change of `user.league_enabled`, notify the user's group or join one."""
    week_start = get_week_start(current_time)
    if await database.scalar(select(select_weekly_points(user.id, week_start))):
        await record_league_points(database, user, week_start)
