"""Sign in with Apple or Google."""

from datetime import datetime

import structlog
from pydantic_core import PydanticCustomError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.email_proof import prove_email, start_proven_session
from dayleaf.auth.identity_links import find_linked_user, save_identity_link
from dayleaf.auth.mail_requests import MailRequester
from dayleaf.auth.models import UsedNonce
from dayleaf.auth.schemas import IdentitySignInRequest, ProofResponse, normalize_email
from dayleaf.auth.service import start_session
from dayleaf.auth.sessions import Authentication
from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.integrations.identity_tokens import (
    IdentityProviderName,
    IdentityProviderUnavailableError,
    InvalidIdentityTokenError,
    VerifiedIdentity,
    hash_nonce,
)
from dayleaf.services import Services
from dayleaf.users.service import create_user

logger = structlog.get_logger()


async def verify_with_provider(
    services: Services, body: IdentitySignInRequest, current_time: datetime
) -> tuple[VerifiedIdentity, str | None]:
    """Return the identity and, for Apple, the refresh token that deletion must revoke."""
    verifier = services.identity_verifiers.get(body.provider)
    if verifier is None:
        raise ApiError(ErrorCode.IDENTITY_UNAVAILABLE, f"{body.provider} is not configured")
    try:
        identity = await verifier.verify_token(body.identity_token, body.nonce, current_time)
        if body.provider is not IdentityProviderName.APPLE or services.apple_tokens is None:
            return identity, None
        if not body.authorization_code:
            raise InvalidIdentityTokenError("authorization_code is required for apple")
        return identity, await services.apple_tokens.exchange_code(
            body.authorization_code, current_time
        )
    except InvalidIdentityTokenError as error:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, str(error)) from error
    except IdentityProviderUnavailableError as error:
        logger.warning("identity_provider_unavailable", provider=body.provider, reason=str(error))
        raise ApiError(ErrorCode.IDENTITY_UNAVAILABLE, f"{body.provider} did not answer") from error


async def consume_nonce(database: AsyncSession, nonce: str, expires_at: datetime) -> None:
    inserted_hash = await database.scalar(
        insert(UsedNonce)
        .values(nonce_hash=hash_nonce(nonce), expires_at=expires_at)
        .on_conflict_do_nothing()
        .returning(UsedNonce.nonce_hash)
    )
    if inserted_hash is None:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "nonce was already used")


def parse_identity_email(identity: VerifiedIdentity) -> str | None:
    try:
        return normalize_email(identity.email or "")
    except PydanticCustomError:
        return None


async def sign_in_identity(
    context: AppContext,
    database: AsyncSession,
    body: IdentitySignInRequest,
    authentication: Authentication | None,
    mail_requester: MailRequester,
    current_time: datetime,
) -> ProofResponse:
    # Ends the authentication's transaction before the provider is called.
    await database.commit()
    identity, refresh_token = await verify_with_provider(context.services, body, current_time)
    await consume_nonce(database, body.nonce, identity.expires_at)
    email = parse_identity_email(identity)
    user = await find_linked_user(database, body.provider, identity.subject)

    if email and identity.is_email_proven and (user is None or user.email == email):
        proof = await prove_email(database, email, body, authentication, current_time)
        await save_identity_link(
            database, proof.user.id, body.provider, identity.subject, refresh_token
        )
        return await start_proven_session(
            database, context.settings, proof, authentication, current_time
        )

    if user is None:
        if email is None:
            raise ApiError(ErrorCode.IDENTITY_EMAIL_MISSING, "identity_token has no valid email")
        # An unproven address never joins an existing account: `create_user` raises `email_taken`.
        user = await create_user(
            database,
            email=email,
            password_hash=None,
            language=body.language,
            timezone=body.timezone,
            current_time=current_time,
        )
        await mail_requester.request_verification(user)
    await save_identity_link(database, user.id, body.provider, identity.subject, refresh_token)
    session = await start_session(database, context.settings, user, current_time)
    return ProofResponse(
        session_token=session.session_token, user=session.user, were_credentials_removed=False
    )
