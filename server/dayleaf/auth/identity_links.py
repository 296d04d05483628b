"""Links between accounts and Apple or Google identities."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.models import AppleRevocation, IdentityLink
from dayleaf.integrations.identity_tokens import (
    IdentityProviderName,
)
from dayleaf.users.models import User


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
