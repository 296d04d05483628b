"""SQL expressions for ranks. They give the same result before and after a week is closed."""

from typing import Any

from sqlalchemy import Date, Row, SQLColumnExpression, bindparam, func, select, tuple_
from sqlalchemy.orm import aliased

from dayleaf.leagues.models import LeagueMember, LeagueWeek
from dayleaf.leagues.rules import Standing

Peer = aliased(LeagueMember)


def get_rank_key(member: type[LeagueMember]) -> list[SQLColumnExpression[Any]]:
    """Return the ascending sort key of a ranking."""
    return [-member.weekly_points, member.reached_at, member.user_id]


PEER_COUNT = select(func.count()).where(Peer.group_id == LeagueMember.group_id)
LIVE_RANK = PEER_COUNT.where(tuple_(*get_rank_key(Peer)) <= tuple_(*get_rank_key(LeagueMember)))

# The standings of `user_id` up to the week of `week_start`, newest first.
SELECT_STANDINGS = (
    select(
        LeagueMember.week_start,
        LeagueWeek.tier,
        func.coalesce(LeagueMember.final_rank, LIVE_RANK.scalar_subquery()).label("rank"),
        func.coalesce(LeagueMember.final_group_size, PEER_COUNT.scalar_subquery()).label(
            "group_size"
        ),
    )
    .join_from(LeagueMember, LeagueWeek)
    .where(
        LeagueMember.user_id == bindparam("user_id"),
        LeagueMember.week_start <= bindparam("week_start", type_=Date),
    )
    .order_by(LeagueMember.week_start.desc())
)


def read_standing(row: Row[*tuple[Any, ...]] | None) -> Standing | None:
    """Convert a row with the columns of `SELECT_STANDINGS`, which an outer join can leave null."""
    if row is None or row.week_start is None:
        return None
    return Standing(row.week_start, row.tier, row.rank, row.group_size)
