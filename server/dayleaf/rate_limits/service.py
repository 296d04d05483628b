"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, case, or_, update
from sqlalchemy.dialects.postgresql import insert

from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.models import RateLimitCounter

COUNTER_KEY = bindparam("counter_key", type_=RateLimitCounter.key_hash.type)
WINDOW_END = bindparam("window_end", type_=RateLimitCounter.expires_at.type)
IS_EXPIRED = or_(
    RateLimitCounter.expires_at <= bindparam("current_time"),
    # The clock has been set back since the window started.
    RateLimitCounter.expires_at > bindparam("latest_window_end"),
)
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_hash=COUNTER_KEY, request_count=1, expires_at=WINDOW_END)
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)
DECREMENT_COUNTER = (
    update(RateLimitCounter)
    .where(RateLimitCounter.key_hash == COUNTER_KEY, RateLimitCounter.request_count > 0)
    .values(request_count=RateLimitCounter.request_count - 1)
)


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
    parameters = {
        "counter_key": hash_key(context, limit, key),
        "current_time": current_time,
        "window_end": current_time + limit.window,
        "latest_window_end": current_time + 2 * limit.window,
    }
    async with context.autocommit_engine.connect() as connection:
        request_count, expires_at = (await connection.execute(INCREMENT_COUNTER, parameters)).one()
    if request_count > limit.max_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} allows {limit.max_count} requests in {limit.window.total_seconds():g} s",
            retry_after_seconds=math.ceil((expires_at - current_time).total_seconds()),
        )


async def refund_rate_limit(context: AppContext, limit: RateLimit, key: str | UUID) -> None:
    """Undo one `consume_rate_limit`, for a limit that counts only failures."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(DECREMENT_COUNTER, {"counter_key": hash_key(context, limit, key)})
