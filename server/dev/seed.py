"""Fills the dev database. Every seeder runs on each start, and is idempotent."""

from collections.abc import Awaitable, Callable

from dayleaf.context import AppContext
from dayleaf.lessons.stock import store_stock_contents
from dev.friend_seed import seed_friends
from dev.league_seed import seed_league
from dev.logins import seed_test_logins

SEEDERS: list[Callable[[AppContext], Awaitable[None]]] = [
    store_stock_contents,
    seed_test_logins,
    seed_friends,
    seed_league,
]


async def seed_database(context: AppContext) -> None:
    for seeder in SEEDERS:
        await seeder(context)
