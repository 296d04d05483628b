"""The per-process resources that routes, jobs and commands share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from sqlalchemy.ext.asyncio import async_sessionmaker

from dayleaf.database import create_engine, load_metadata
from dayleaf.services import Services, create_production_services
from dayleaf.settings import Settings, load_settings

AUTOCOMMIT_POOL_SIZE = 2
# One request computes its hash while the other runs its statements.
MAX_CONCURRENT_PASSWORD_REQUESTS = 2


class AppContext:
    def __init__(self, settings: Settings, services: Services) -> None:
        load_metadata()
        self.settings = settings
        self.services = services
        self.engine = create_engine(
            settings.database_url,
            pool_size=settings.database_pool_size,
            timeout_seconds=settings.database_timeout_seconds,
        )
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        # Shares the pool of `engine`, and saves the round trips of BEGIN and COMMIT. Reads lose
        # nothing: under READ COMMITTED each statement has its own snapshot in a transaction too.
        self.read_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.read_session_factory = async_sessionmaker(self.read_engine, expire_on_commit=False)
        # For writes that must survive a request's rollback. The pool is separate because
        # requests that each wait for a second connection from their own pool can deadlock.
        self.autocommit_engine = create_engine(
            settings.database_url,
            pool_size=AUTOCOMMIT_POOL_SIZE,
            timeout_seconds=settings.database_timeout_seconds,
            isolation_level="AUTOCOMMIT",
        )
        self.password_semaphore = asyncio.Semaphore(MAX_CONCURRENT_PASSWORD_REQUESTS)

    async def aclose(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


@asynccontextmanager
async def open_production_context() -> AsyncIterator[AppContext]:
    settings = load_settings()
    async with aclosing(AppContext(settings, create_production_services(settings))) as context:
        yield context
