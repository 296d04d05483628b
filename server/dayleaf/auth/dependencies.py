from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dayleaf.auth.sessions import Authentication, Caller, authenticate_caller, authenticate_token
from dayleaf.dependencies import Database, ReadConnection, get_context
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


async def get_current_caller(
    credentials: BearerCredentials, connection: HTTPConnection, read_connection: ReadConnection
) -> Caller:
    context = await get_context(connection)
    current_time = context.services.clock.get_current_time()
    return await authenticate_caller(
        read_connection, context.settings, credentials.credentials, current_time
    )


# What CurrentUser is to a route with a Database, this is to one with a ReadConnection.
CurrentCaller = Annotated[Caller, Depends(get_current_caller)]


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
