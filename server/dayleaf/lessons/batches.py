"""Splits work on many users into short transactions."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.lessons.selection import ANY_USER_ID
from dayleaf.users.models import User

# Bounds the worker's memory and the time that a request can wait for its user's lock.
BATCH_SIZE = 500


def split_batches(user_ids: Sequence[UUID]) -> Iterator[Sequence[UUID]]:
    for start in range(0, len(user_ids), BATCH_SIZE):
        yield user_ids[start : start + BATCH_SIZE]


async def lock_users(
    database: AsyncSession, user_ids: Sequence[UUID], *, skip_locked: bool = False
) -> Sequence[UUID]:
    """Take the lock of `lock_user` for each user, and return the ids that were locked."""
    statement = (
        select(User.id)
        .where(User.id == ANY_USER_ID)
        .order_by(User.id)
        .with_for_update(key_share=True, skip_locked=skip_locked)
    )
    return (await database.scalars(statement, {"user_ids": user_ids})).all()
