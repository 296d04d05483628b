import asyncio
from contextlib import aclosing
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dayleaf.context import AppContext
from dayleaf.dependencies import Context, Database
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.jobs import delete_expired_counters
from dayleaf.rate_limits.models import RateLimitCounter
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit

LIMIT = RateLimit("test", 2, timedelta(minutes=15))


async def is_allowed(context, key="key"):
    try:
        await consume_rate_limit(context, LIMIT, key)
    except ApiError:
        return False
    return True


@pytest.fixture
async def exhausted_context(context):
    for _ in range(LIMIT.max_count):
        await consume_rate_limit(context, LIMIT, "key")
    return context


async def test_limit_holds_across_processes(context, settings, services):
    async with aclosing(AppContext(settings, services)) as other_context:
        results = await asyncio.gather(*map(is_allowed, [context, other_context] * 10))

    assert sum(results) == LIMIT.max_count


async def test_keys_are_independent(exhausted_context):
    assert await is_allowed(exhausted_context, "other key")


async def test_limit_resets_after_its_window(exhausted_context, clock):
    clock.advance(LIMIT.window)

    assert await is_allowed(exhausted_context)


async def test_window_from_before_a_clock_correction_does_not_block(exhausted_context, clock):
    clock.advance(-timedelta(days=365))

    assert await is_allowed(exhausted_context)


async def test_clock_skew_between_processes_does_not_reset_the_limit(exhausted_context, clock):
    clock.advance(-timedelta(seconds=5))

    assert not await is_allowed(exhausted_context)


async def test_refund_allows_one_more_request(exhausted_context):
    await refund_rate_limit(exhausted_context, LIMIT, "key")

    assert [await is_allowed(exhausted_context) for _ in range(2)] == [True, False]


async def test_refused_requests_count_and_end_in_429_with_retry_after(app, client, clock):
    @app.post("/limited")
    async def refuse_request(context: Context, _database: Database) -> None:
        await consume_rate_limit(context, LIMIT, "key")
        raise ApiError(ErrorCode.FORBIDDEN, "refused")

    for _ in range(LIMIT.max_count):
        await client.post("/limited")
    clock.advance(timedelta(minutes=5))

    response = await client.post("/limited")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_job_deletes_only_expired_counters(exhausted_context, clock, database):
    clock.advance(LIMIT.window)
    await consume_rate_limit(exhausted_context, LIMIT, "other key")

    await delete_expired_counters(exhausted_context)

    assert await database.scalar(select(func.sum(RateLimitCounter.request_count))) == 1
