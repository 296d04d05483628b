"""What happens when a link, a code or an identity provider proves an e-mail address."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.identity_links import remove_identity_links
from dayleaf.auth.models import UserSession
from dayleaf.auth.schemas import NewAccountDefaults, ProofResponse
from dayleaf.auth.sessions import (
    Authentication,
    create_session,
    encode_session_token,
    revoke_sessions,
)
from dayleaf.auth.settings import SessionSettings
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.reports.service import apply_earlier_reports
from dayleaf.users.models import User
from dayleaf.users.service import create_user, load_user_response


@dataclass(frozen=True)
class EmailProof:
    user: User
    were_credentials_removed: bool = False


async def prove_email(
    database: AsyncSession,
    email: str,
    defaults: NewAccountDefaults,
    authentication: Authentication | None,
    current_time: datetime,
) -> EmailProof:
    """Mark `email` as verified, creating its account if there is none."""
    user = await database.scalar(
        select(User)
        .where(User.email == email)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    # Checked under the lock, because the session's address can change during this request.
    if authentication is not None and (user is None or user.id != authentication.user.id):
        raise ApiError(ErrorCode.OTHER_ACCOUNT, "the session belongs to another e-mail address")

    # Whoever registered an unverified address may not be its owner, so their access ends.
    must_remove_credentials = (
        user is not None and user.email_verified_at is None and authentication is None
    )
    if user is None:
        user = await create_user(
            database,
            email=email,
            password_hash=None,
            language=defaults.language,
            timezone=defaults.timezone,
            current_time=current_time,
        )
    if must_remove_credentials:
        await remove_credentials(database, user, current_time)
    if user.email_verified_at is None:
        user.email_verified_at = current_time
        await apply_earlier_reports(database, user.id, current_time)
    return EmailProof(user, were_credentials_removed=must_remove_credentials)


async def remove_credentials(database: AsyncSession, user: User, current_time: datetime) -> None:
    user.password_hash = None
    # Device tokens belong to sessions and are deleted with them.
    await revoke_sessions(database, user.id)
    await remove_identity_links(database, user.id, current_time)


async def start_proven_session(
    database: AsyncSession,
    settings: SessionSettings,
    proof: EmailProof,
    authentication: Authentication | None,
    current_time: datetime,
) -> ProofResponse:
    """Keep the caller's session or start one, and record the proof that lets it set a password."""
    if authentication is None:
        token = await create_session(
            database, settings, proof.user.id, current_time, email_proven_at=current_time
        )
    else:
        token = encode_session_token(settings, authentication.session_id)
        await database.execute(
            update(UserSession)
            .where(UserSession.id == authentication.session_id)
            .values(email_proven_at=current_time)
        )
    return ProofResponse(
        session_token=token,
        user=await load_user_response(database, proof.user),
        were_credentials_removed=proof.were_credentials_removed,
    )
