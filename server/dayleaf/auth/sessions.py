"""Session tokens: a JWT names a `sessions` row, which decides expiry and revocation."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import jwt
from sqlalchemy import Row, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from dayleaf.auth.models import UserSession
from dayleaf.auth.settings import SessionSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import SessionRevokedEvent
from dayleaf.users.models import User

SESSION_LIFETIME = timedelta(days=180)
# Use is recorded at this resolution, which keeps nearly all authentications read-only.
USE_RECORDING_INTERVAL = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

# Has the user's `id` and the session's `last_used_at`.
SessionRow = Row[*tuple[Any, ...]]

SELECT_SESSION_USER = (
    select(User, User.id, UserSession.last_used_at)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"))
)
SELECT_SESSION_CALLER = SELECT_SESSION_USER.with_only_columns(
    User.id, User.timezone, UserSession.last_used_at
)
UPDATE_LAST_ACTIVE = (
    update(User)
    .where(User.id == bindparam("user_id"))
    .values(last_active_at=bindparam("current_time"))
    .execution_options(synchronize_session=False)
)
UPDATE_LAST_USED = (
    update(UserSession)
    .where(UserSession.id == bindparam("session_id"))
    .values(last_used_at=bindparam("current_time"))
    .execution_options(synchronize_session=False)
)


@dataclass(frozen=True)
class Caller:
    """The columns of the signed-in user that most reads need."""

    id: UUID
    timezone: str


@dataclass(frozen=True)
class Authentication:
    user: User
    session_id: UUID


def encode_session_token(settings: SessionSettings, session_id: UUID) -> str:
    secret = settings.session_secret.get_secret_value()
    return jwt.encode({"sid": str(session_id)}, secret, TOKEN_ALGORITHM)


def decode_session_token(settings: SessionSettings, token: str) -> UUID:
    secret = settings.session_secret.get_secret_value()
    try:
        claims = jwt.decode(token, secret, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError):
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session token is invalid") from None
    return UUID(claims["sid"])


async def create_session(
    database: AsyncSession,
    settings: SessionSettings,
    user_id: UUID,
    current_time: datetime,
    *,
    email_proven_at: datetime | None = None,
) -> str:
    """Store a new session and return its token."""
    session = UserSession(
        id=uuid4(),
        user_id=user_id,
        created_at=current_time,
        last_used_at=current_time,
        email_proven_at=email_proven_at,
    )
    database.add(session)
    await database.execute(UPDATE_LAST_ACTIVE, {"user_id": user_id, "current_time": current_time})
    return encode_session_token(settings, session.id)


async def authenticate_token(
    database: AsyncSession, settings: SessionSettings, token: str, current_time: datetime
) -> Authentication:
    """Return the token's user, or raise `unauthenticated`. Call it before any other write."""
    session_id = decode_session_token(settings, token)
    row = (await database.execute(SELECT_SESSION_USER, {"session_id": session_id})).one_or_none()
    row = await accept_session(database, session_id, row, current_time)
    return Authentication(row.User, session_id)


async def authenticate_caller(
    connection: AsyncConnection, settings: SessionSettings, token: str, current_time: datetime
) -> Caller:
    """Do what `authenticate_token` does, without the cost of loading a `User`."""
    session_id = decode_session_token(settings, token)
    result = await connection.execute(SELECT_SESSION_CALLER, {"session_id": session_id})
    row = await accept_session(connection, session_id, result.one_or_none(), current_time)
    return Caller(row.id, row.timezone)


async def accept_session(
    database: AsyncSession | AsyncConnection,
    session_id: UUID,
    row: SessionRow | None,
    current_time: datetime,
) -> SessionRow:
    """Return `row` if its session is valid, and record the use."""
    if row is None or current_time - row.last_used_at >= SESSION_LIFETIME:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "session has expired or was revoked")
    if current_time - row.last_used_at >= USE_RECORDING_INTERVAL:
        await record_session_use(database, row.id, session_id, current_time)
    return row


async def record_session_use(
    database: AsyncSession | AsyncConnection,
    user_id: UUID,
    session_id: UUID,
    current_time: datetime,
) -> None:
    await database.execute(UPDATE_LAST_ACTIVE, {"user_id": user_id, "current_time": current_time})
    await database.execute(
        UPDATE_LAST_USED, {"session_id": session_id, "current_time": current_time}
    )
    # Releases the row locks before the route takes its own, in its own order.
    await database.commit()


async def revoke_sessions(
    database: AsyncSession,
    user_id: UUID,
    session_id: UUID | None = None,
    *,
    kept_session_id: UUID | None = None,
) -> None:
    """Delete one session of the user, or all but `kept_session_id` when `session_id` is None."""
    statement = delete(UserSession).where(
        UserSession.user_id == user_id, UserSession.id != kept_session_id
    )
    if session_id is not None:
        statement = statement.where(UserSession.id == session_id)
    for revoked_id in await database.scalars(statement.returning(UserSession.id)):
        await publish_event(database, [user_id], SessionRevokedEvent(session_id=revoked_id))
