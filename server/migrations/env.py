"""Runs migrations against DATABASE_URL, or the `database_url` attribute of the Alembic config."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from dayleaf.database import create_engine, load_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url, pool_size=1)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
)
