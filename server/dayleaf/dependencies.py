"""Dependency aliases for route signatures.

FastAPI resolves a sub-dependency again for each dependant, so the dependencies that run on every
request call `get_context` directly.
"""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]


async def get_current_time(connection: HTTPConnection) -> datetime:
    context = await get_context(connection)
    return context.services.clock.get_current_time()


async def open_database_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """A GET request commits each statement by itself; any other request is one transaction."""
    context = await get_context(connection)
    is_read = connection.scope.get("method") == "GET"
    session_factory = context.read_session_factory if is_read else context.session_factory
    async with session_factory() as database:
        yield database
        await database.commit()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# Function scope commits before the response is sent, so a failed commit is reported as an error.
Database = Annotated[AsyncSession, Depends(open_database_session, scope="function")]
