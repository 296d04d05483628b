from sqlalchemy import delete

from dayleaf.auth.models import UserSession
from dayleaf.auth.sessions import SESSION_LIFETIME
from dayleaf.context import AppContext


async def delete_expired_sessions(context: AppContext) -> None:
    cutoff_time = context.services.clock.get_current_time() - SESSION_LIFETIME
    async with context.session_factory.begin() as database:
        await database.execute(delete(UserSession).where(UserSession.last_used_at <= cutoff_time))
