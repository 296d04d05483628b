"""Fills the free test login's league group in the current week."""

from datetime import UTC, datetime, time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_week_start
from dayleaf.context import AppContext
from dayleaf.leagues.membership import reserve_group
from dayleaf.leagues.models import LeagueMember
from dayleaf.leagues.rankings import load_league
from dayleaf.leagues.rules import GROUP_SIZE
from dayleaf.users.models import User
from dev.logins import load_test_logins
from dev.users import create_named_user

RIVAL_NAMES = [
    *("StarGazer", "MapLover", "Bookworm", "NightOwl", "TeaTime", "Wanderer", "ינשוף חכם"),
    *("Búho Sabio", "Schlauer Fuchs", "Loutre Curieuse", "Coruja Sábia", "EarlyBird"),
    *("Quizzical", "Fernweh", "סקרנית", "Girasol", "Papillon", "Saudade", "Trailblazer"),
    *("Flinkes Eichhörnchen 42", "Lighthouse", "Marigold", "Coquelicot", "Beija-flor"),
    *("Pebble", "Colibrí", "Riverbank", "Sunflower", "Acorn"),
]


async def get_or_create_rival(database: AsyncSession, index: int, current_time: datetime) -> UUID:
    email = f"league{index + 1}@example.com"
    if user_id := await database.scalar(select(User.id).where(User.email == email)):
        return user_id
    user = await create_named_user(database, email, RIVAL_NAMES[index], current_time)
    return user.id


def calculate_rival_points(index: int, weekday: int) -> int:
    """Return a multiple of 5 that a daily learner can have by `weekday` (0 is Monday)."""
    max_points = 32 * (weekday + 1)
    return 10 + round(max_points * (1 - index / len(RIVAL_NAMES)) ** 2 / 5) * 5


async def seed_league(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    week_start = get_week_start(current_time)
    async with context.session_factory.begin() as database:
        email = load_test_logins()["free"].email
        user = (await database.scalars(select(User).where(User.email == email))).one()
        first_rival_id = await get_or_create_rival(database, 0, current_time)
        if await database.get(LeagueMember, (first_rival_id, week_start)):
            return

        league = await load_league(database, user, current_time)
        group_id, member_ids = await reserve_group(database, week_start, league.tier)
        # Until the test login has points this week, the group keeps one vacancy for it.
        vacancy_count = GROUP_SIZE - len({*member_ids, user.id})
        for index in range(vacancy_count):
            database.add(
                LeagueMember(
                    user_id=await get_or_create_rival(database, index, current_time),
                    week_start=week_start,
                    group_id=group_id,
                    weekly_points=calculate_rival_points(index, current_time.weekday()),
                    reached_at=datetime.combine(week_start, time(), UTC),
                )
            )
