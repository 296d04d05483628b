"""Fixtures that create league groups and read the league as an account."""

from itertools import count

import pytest

from dayleaf.clock import get_week_start
from dayleaf.leagues.models import LeagueMember, LeagueWeek
from dayleaf.users.models import User
from tests.support.factories import build_user_values


@pytest.fixture
def get_league(client):
    async def _get_league(account):
        return (await client.get("/v1/league", headers=account.headers)).json()

    return _get_league


@pytest.fixture
def create_group(database, clock):
    """Create a group of the current week in which `account` has `rank`."""
    group_numbers = count(1)

    async def _create_group(account, *, tier=2, rank=1, size=30):
        current_time = clock.get_current_time()
        week_start = get_week_start(current_time)
        group = LeagueWeek(week_start=week_start, tier=tier, group_number=next(group_numbers))
        rivals = [User(**build_user_values(current_time)) for _ in range(size - 1)]
        database.add_all([group, *rivals])
        await database.flush()
        ranked_users = [*rivals[: rank - 1], account.user, *rivals[rank - 1 :]]
        database.add_all(
            LeagueMember(
                user_id=user.id,
                week_start=week_start,
                group_id=group.group_id,
                weekly_points=10 * (size - index),
                reached_at=current_time,
            )
            for index, user in enumerate(ranked_users)
        )
        await database.flush()
        return rivals

    return _create_group
