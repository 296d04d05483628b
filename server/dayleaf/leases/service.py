"""Claims work that outlasts a transaction, such as a call to the model or speech server."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert

from dayleaf.context import AppContext
from dayleaf.leases.models import Lease

LEASE_DURATION = timedelta(seconds=15)
RENEWAL_INTERVAL_SECONDS = 5


@asynccontextmanager
async def hold_lease(context: AppContext, name: str) -> AsyncIterator[bool]:
    """Yield whether the lease was acquired; if so, renew it until the block ends.

    A lease only avoids duplicate work. A stalled holder can lose it, so the block's writes must
    be safe to repeat.
    """
    holder_id = uuid4()
    if not await _acquire_lease(context, name, holder_id):
        yield False
        return
    is_released = asyncio.Event()
    renewal = asyncio.create_task(_renew_lease(context, name, holder_id, is_released))
    try:
        yield True
    finally:
        # Not a cancellation: Python 3.11 can swallow one during a pool checkout, and a cancelled
        # statement can still commit after the deletion below.
        is_released.set()
        await asyncio.gather(renewal, return_exceptions=True)
        async with context.autocommit_engine.connect() as connection:
            await connection.execute(
                delete(Lease).where(Lease.name == name, Lease.holder_id == holder_id)
            )


async def delete_expired_leases(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        await database.execute(delete(Lease).where(Lease.expires_at <= current_time))


async def _acquire_lease(context: AppContext, name: str, holder_id: UUID) -> bool:
    current_time = context.services.clock.get_current_time()
    values = {"holder_id": holder_id, "expires_at": current_time + LEASE_DURATION}
    is_available = or_(
        Lease.holder_id == holder_id,
        Lease.expires_at <= current_time,
        # The clock has been set back since the lease was written.
        Lease.expires_at > current_time + 2 * LEASE_DURATION,
    )
    statement = (
        insert(Lease)
        .values(name=name, **values)
        .on_conflict_do_update(index_elements=[Lease.name], set_=values, where=is_available)
        .returning(Lease.name)
    )
    async with context.autocommit_engine.connect() as connection:
        return await connection.scalar(statement) is not None


async def _renew_lease(
    context: AppContext, name: str, holder_id: UUID, is_released: asyncio.Event
) -> None:
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(is_released.wait(), RENEWAL_INTERVAL_SECONDS)
        if is_released.is_set():
            return
        await _acquire_lease(context, name, holder_id)
