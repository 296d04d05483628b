from sqlalchemy import delete

from dayleaf.auth.challenges import CHALLENGE_LIFETIME
from dayleaf.auth.mail_delivery import DELIVERY_WINDOW
from dayleaf.auth.models import EmailChallenge, UsedNonce, UserSession
from dayleaf.auth.sessions import SESSION_LIFETIME
from dayleaf.context import AppContext


async def delete_expired_sessions(context: AppContext) -> None:
    cutoff_time = context.services.clock.get_current_time() - SESSION_LIFETIME
    async with context.session_factory.begin() as database:
        await database.execute(delete(UserSession).where(UserSession.last_used_at <= cutoff_time))


async def delete_expired_challenges(context: AppContext) -> None:
    """Delete the e-mail challenges and identity nonces that can no longer be used."""
    current_time = context.services.clock.get_current_time()
    cutoff_time = current_time - DELIVERY_WINDOW - CHALLENGE_LIFETIME
    async with context.session_factory.begin() as database:
        await database.execute(
            delete(EmailChallenge).where(EmailChallenge.created_at <= cutoff_time)
        )
        await database.execute(delete(UsedNonce).where(UsedNonce.expires_at <= current_time))
