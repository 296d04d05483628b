"""Revokes the Apple refresh tokens of removed identity links."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select

from dayleaf.auth.models import AppleRevocation
from dayleaf.context import AppContext
from dayleaf.integrations.identity_tokens import (
    IdentityProviderUnavailableError,
)

REVOCATION_RETRY_DELAY = timedelta(minutes=5)

logger = structlog.get_logger()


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
