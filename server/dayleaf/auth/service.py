"""Password sign-up, sign-in and replacement."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import UserSession
from dayleaf.auth.passwords import hash_password, verify_password
from dayleaf.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from dayleaf.auth.sessions import Authentication, create_session, revoke_sessions
from dayleaf.auth.settings import SessionSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User
from dayleaf.users.service import create_user, load_user_response

EMAIL_PROOF_LIFETIME = timedelta(minutes=15)


async def register_user(
    database: AsyncSession, body: SignUpRequest, current_time: datetime
) -> User:
    return await create_user(
        database,
        email=body.email,
        password_hash=await hash_password(body.password),
        language=body.language,
        timezone=body.timezone,
        current_time=current_time,
    )


async def authenticate_password(database: AsyncSession, body: SignInRequest) -> User:
    password_hash = await database.scalar(
        select(User.password_hash).where(User.email == body.email)
    )
    # Returns the connection to the pool while the hash is computed.
    await database.commit()
    if await verify_password(body.password, password_hash):
        # The password can have been changed or removed in the meantime.
        user = await database.scalar(
            select(User)
            .where(User.email == body.email, User.password_hash == password_hash)
            .with_for_update(key_share=True)
        )
        if user is not None:
            return user
    raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


async def replace_password(
    database: AsyncSession, authentication: Authentication, password: str, current_time: datetime
) -> None:
    """Set the password and end the user's other sessions."""
    user, session_id = authentication.user, authentication.session_id
    await database.commit()
    password_hash = await hash_password(password)
    await lock_user(database, user.id)
    proven_at = await database.scalar(
        select(UserSession.email_proven_at).where(UserSession.id == session_id)
    )
    if proven_at is None or current_time - proven_at >= EMAIL_PROOF_LIFETIME:
        raise ApiError(
            ErrorCode.EMAIL_PROOF_REQUIRED, "verify a code or link in this session first"
        )
    user.password_hash = password_hash
    await revoke_sessions(database, user.id, kept_session_id=session_id)


async def start_session(
    database: AsyncSession, settings: SessionSettings, user: User, current_time: datetime
) -> SessionResponse:
    return SessionResponse(
        session_token=await create_session(database, settings, user.id, current_time),
        user=await load_user_response(database, user),
    )
