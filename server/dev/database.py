"""Creates and migrates the databases of development, tests and benchmarks."""

import asyncio
import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.database import create_engine, load_metadata
from dev.settings import DEV_DEFAULTS

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
# Marks a database that the dev server may fill with test logins.
MARKER_SCHEMA = "dayleaf_dev"


@asynccontextmanager
async def connect_database(url: URL) -> AsyncIterator[AsyncConnection]:
    engine = create_engine(url.render_as_string(False), pool_size=1, isolation_level="AUTOCOMMIT")
    try:
        async with engine.connect() as connection:
            yield connection
    finally:
        await engine.dispose()


async def create_database_if_missing(url: URL) -> None:
    async with connect_database(url.set(database="postgres")) as connection:
        find_database = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(find_database, {"name": url.database}):
            name = connection.dialect.identifier_preparer.quote(str(url.database))
            await connection.exec_driver_sql(f"CREATE DATABASE {name}")


async def mark_dev_database(url: URL) -> None:
    """Mark an empty database as the dev server's, and exit if it holds someone else's tables."""
    async with connect_database(url) as connection:
        if await connection.scalar(text("SELECT to_regnamespace(:name)"), {"name": MARKER_SCHEMA}):
            return
        if await connection.scalar(text("SELECT count(*) FROM pg_stat_user_tables")):
            raise SystemExit(
                f"Database {url.database!r} has tables that the dev server did not create. "
                "Set DATABASE_URL to an empty or new database."
            )
        await connection.exec_driver_sql(f"CREATE SCHEMA {MARKER_SCHEMA}")


async def migrate_database(database_url: str) -> None:
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    await asyncio.to_thread(command.upgrade, config, "head")


async def prepare_dev_database(database_url: str) -> None:
    url = make_url(database_url)
    await create_database_if_missing(url)
    await mark_dev_database(url)
    await migrate_database(database_url)


@asynccontextmanager
async def create_temporary_database(*, has_schema: bool = True) -> AsyncIterator[str]:
    """Yield the URL of a new database on the server of DATABASE_URL, and drop it afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEV_DEFAULTS["database_url"])
    url = server_url.set(database=f"dayleaf_test_{secrets.token_hex(6)}")
    await create_database_if_missing(url)
    try:
        if has_schema:
            async with connect_database(url) as connection:
                await connection.run_sync(load_metadata().create_all)
        yield url.render_as_string(False)
    finally:
        async with connect_database(url.set(database="postgres")) as connection:
            await connection.exec_driver_sql(f"DROP DATABASE {url.database} WITH (FORCE)")
