"""Exits with an error unless the role of DATABASE_URL can create a database."""

import asyncio

from dev.database import create_temporary_database


async def check_database() -> None:
    async with create_temporary_database(has_schema=False):
        pass


asyncio.run(check_database())
