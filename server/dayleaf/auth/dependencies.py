from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.auth.sessions import Authentication, Caller, authenticate_caller, authenticate_token
from dayleaf.dependencies import Database, get_context
from dayleaf.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def get_current_session(
    credentials: BearerCredentials, connection: HTTPConnection, database: Database
) -> Authentication:
    context = await get_context(connection)
    current_time = context.services.clock.get_current_time()
    return await authenticate_token(
        database, context.settings, credentials.credentials, current_time
    )


CurrentSession = Annotated[Authentication, Depends(get_current_session)]


async def get_current_user(authentication: CurrentSession) -> User:
    return authentication.user


CurrentUser = Annotated[User, Depends(get_current_user)]


@dataclass(frozen=True)
class ReadScope:
    caller: Caller
    connection: AsyncConnection
    current_time: datetime


async def open_read_scope(
    credentials: BearerCredentials, connection: HTTPConnection
) -> AsyncIterator[ReadScope]:
    context = await get_context(connection)
    current_time = context.services.clock.get_current_time()
    async with context.read_engine.connect() as read_connection:
        caller = await authenticate_caller(
            read_connection, context.settings, credentials.credentials, current_time
        )
        yield ReadScope(caller, read_connection, current_time)


# For a read that loads no ORM object; it takes less CPU time than CurrentUser and Database. A route
# never uses both, because requests that each wait for a second connection can deadlock.
AuthenticatedRead = Annotated[ReadScope, Depends(open_read_scope, scope="function")]


async def get_optional_session(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    connection: HTTPConnection,
    database: Database,
) -> Authentication | None:
    """A request without a token is a guest's; one with an invalid token is still refused."""
    return await get_current_session(credentials, connection, database) if credentials else None


OptionalSession = Annotated[Authentication | None, Depends(get_optional_session)]
