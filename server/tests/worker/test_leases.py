import asyncio
from datetime import timedelta

from sqlalchemy import select

from dayleaf.leases import service
from dayleaf.leases.models import Lease
from dayleaf.leases.service import LEASE_DURATION, hold_lease
from tests.support.polling import wait_until


async def can_acquire(context, name="work"):
    async with hold_lease(context, name) as is_acquired:
        return is_acquired


async def test_lease_excludes_others_until_it_is_released(context):
    async with hold_lease(context, "work"):
        assert not await can_acquire(context)

    assert await can_acquire(context)


async def test_live_holder_keeps_its_lease(context, database, clock, monkeypatch):
    async def is_renewed():
        return await database.scalar(select(Lease.expires_at)) > clock.get_current_time()

    monkeypatch.setattr(service, "RENEWAL_INTERVAL_SECONDS", 0.01)
    async with hold_lease(context, "work"):
        clock.advance(LEASE_DURATION)
        await wait_until(is_renewed)

        assert not await can_acquire(context)


async def test_lease_from_before_a_clock_correction_does_not_block(context, clock):
    async with hold_lease(context, "work"):
        clock.advance(timedelta(hours=-1))

        assert await can_acquire(context)


async def test_release_returns_at_any_step_of_a_renewal(context, monkeypatch):
    async def hold_for_steps(step_count):
        # Only a pool that has opened all its connections waits with `asyncio.wait_for`.
        async with context.autocommit_engine.connect(), context.autocommit_engine.connect():
            pass
        async with hold_lease(context, "work"):
            for _ in range(step_count):
                await asyncio.sleep(0)

    monkeypatch.setattr(service, "RENEWAL_INTERVAL_SECONDS", 0)
    for step_count in range(12):
        async with asyncio.timeout(30):
            await hold_for_steps(step_count)

    assert await can_acquire(context)
