"""Links between accounts and Apple or Google identities, and revocation of Apple's tokens."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import AppleRevocation, IdentityLink
from dayleaf.context import AppContext
from dayleaf.integrations.identity_tokens import (
    IdentityProviderName,
    IdentityProviderUnavailableError,
)
from dayleaf.users.models import User

REVOCATION_RETRY_DELAY = timedelta(minutes=5)

logger = structlog.get_logger()


async def find_linked_user(
    database: AsyncSession, provider: IdentityProviderName, subject: str
) -> User | None:
    is_linked = (IdentityLink.provider == provider) & (IdentityLink.subject == subject)
    user_id = select(IdentityLink.user_id).where(is_linked).scalar_subquery()
    await database.execute(
        select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    )
    # Read after the lock: the link can have been removed while this request waited for it.
    return await database.scalar(select(User).where(User.id == user_id))


async def save_identity_link(
    database: AsyncSession,
    user_id: UUID,
    provider: IdentityProviderName,
    subject: str,
    refresh_token: str | None,
) -> None:
    await database.execute(
        insert(IdentityLink)
        .values(provider=provider, subject=subject, user_id=user_id, refresh_token=refresh_token)
        .on_conflict_do_update(
            index_elements=[IdentityLink.provider, IdentityLink.subject],
            set_={"refresh_token": refresh_token},
        )
    )


async def remove_identity_links(
    database: AsyncSession, user_id: UUID, current_time: datetime
) -> None:
    """Delete the user's links and queue their Apple tokens for `revoke_apple_tokens`."""
    refresh_tokens = await database.scalars(
        delete(IdentityLink)
        .where(IdentityLink.user_id == user_id)
        .returning(IdentityLink.refresh_token)
    )
    database.add_all(
        AppleRevocation(refresh_token=refresh_token, next_attempt_at=current_time)
        for refresh_token in refresh_tokens
        if refresh_token is not None
    )


async def claim_due_revocation(
    context: AppContext, current_time: datetime
) -> AppleRevocation | None:
    async with context.session_factory.begin() as database:
        revocation = await database.scalar(
            select(AppleRevocation)
            .where(AppleRevocation.next_attempt_at <= current_time)
            .order_by(AppleRevocation.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if revocation is not None:
            revocation.next_attempt_at = current_time + REVOCATION_RETRY_DELAY
        return revocation


async def revoke_apple_tokens(context: AppContext) -> None:
    """Revoke every queued token, stopping at the first failure; a later run retries it."""
    client = context.services.apple_tokens
    clock = context.services.clock
    while client and (revocation := await claim_due_revocation(context, clock.get_current_time())):
        try:
            await client.revoke_token(revocation.refresh_token, clock.get_current_time())
        except IdentityProviderUnavailableError as error:
            logger.warning("apple_revocation_deferred", reason=str(error))
            return
        async with context.session_factory.begin() as database:
            await database.execute(
                delete(AppleRevocation).where(AppleRevocation.id == revocation.id)
            )
