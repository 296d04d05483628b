"""Splits work on many users into short transactions."""

from collections.abc import Iterator, Sequence
from uuid import UUID

# Bounds the worker's memory and the time that a request can wait for its user's lock.
BATCH_SIZE = 500


def split_batches(user_ids: Sequence[UUID]) -> Iterator[Sequence[UUID]]:
    for start in range(0, len(user_ids), BATCH_SIZE):
        yield user_ids[start : start + BATCH_SIZE]
