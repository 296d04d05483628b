from sqlalchemy import delete

from dayleaf.context import AppContext
from dayleaf.rate_limits.models import RateLimitCounter


async def delete_expired_counters(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        await database.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time)
        )
