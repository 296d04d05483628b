"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, or_, update
from sqlalchemy.dialects.postgresql import insert

from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def hash_key(context: AppContext, limit: RateLimit, key: str | UUID) -> bytes:
    secret = context.settings.session_secret.get_secret_value()
    return hmac.digest(secret.encode(), f"rate_limit:{limit.name}:{key}".encode(), "sha256")


async def consume_rate_limit(context: AppContext, limit: RateLimit, key: str | UUID) -> None:
    """Count one request for `key`, or raise `rate_limited`. The count survives a rollback."""
    current_time = context.services.clock.get_current_time()
    window_end = current_time + limit.window
    is_expired = or_(
        RateLimitCounter.expires_at <= current_time,
        # The clock has been set back since the window started.
        RateLimitCounter.expires_at > window_end + limit.window,
    )
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=hash_key(context, limit, key), request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    async with context.autocommit_engine.connect() as connection:
        request_count, expires_at = (await connection.execute(statement)).one()
    if request_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} allows {limit.max_count} requests in {limit.window.total_seconds():g} s",
            retry_after_seconds=math.ceil((expires_at - current_time).total_seconds()),
        )


async def refund_rate_limit(context: AppContext, limit: RateLimit, key: str | UUID) -> None:
    """Undo one `consume_rate_limit`, for a limit that counts only failures."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(
                RateLimitCounter.key_hash == hash_key(context, limit, key),
                RateLimitCounter.request_count > 0,
            )
            .values(request_count=RateLimitCounter.request_count - 1)
        )
