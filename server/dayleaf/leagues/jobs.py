"""Closes finished weeks by storing each member's final rank."""

from datetime import datetime

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_week_start
from dayleaf.context import AppContext
from dayleaf.leagues.models import LeagueMember, LeagueWeek
from dayleaf.leagues.queries import Peer, get_rank_key

GROUPS_PER_TRANSACTION = 100


async def close_finished_weeks(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    while True:
        async with context.session_factory.begin() as database:
            if not await close_group_batch(database, current_time):
                return


async def close_group_batch(database: AsyncSession, current_time: datetime) -> int:
    """Close up to GROUPS_PER_TRANSACTION groups that no other worker holds; return their count."""
    claimed_ids = await database.scalars(
        select(LeagueWeek.group_id)
        .where(LeagueWeek.closed_at.is_(None), LeagueWeek.week_start < get_week_start(current_time))
        .limit(GROUPS_PER_TRANSACTION)
        .with_for_update(key_share=True, skip_locked=True)
    )
    group_ids = claimed_ids.all()
    if not group_ids:
        return 0

    ranks = (
        select(
            Peer.user_id,
            Peer.week_start,
            func.row_number()
            .over(partition_by=Peer.group_id, order_by=get_rank_key(Peer))
            .label("rank"),
            func.count().over(partition_by=Peer.group_id).label("group_size"),
        )
        .where(Peer.group_id.in_(group_ids))
        .subquery()
    )
    await database.execute(
        update(LeagueMember)
        .where(
            # Repeated here so that the planner reads the batch by index instead of the table.
            LeagueMember.group_id.in_(group_ids),
            LeagueMember.user_id == ranks.c.user_id,
            LeagueMember.week_start == ranks.c.week_start,
        )
        .values(final_rank=ranks.c.rank, final_group_size=ranks.c.group_size)
        .execution_options(synchronize_session=False)
    )
    await database.execute(
        update(LeagueWeek)
        .where(LeagueWeek.group_id.in_(group_ids))
        .values(closed_at=current_time)
        .execution_options(synchronize_session=False)
    )
    return len(group_ids)
