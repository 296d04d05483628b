"""Queues the requests that hash a password, so that a burst of them stalls no other route.

A queued request holds no database connection and takes no time on the event loop.
"""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Depends

from dayleaf.dependencies import Context
from dayleaf.errors import ApiError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 10


async def admit_password_request(context: Context) -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(QUEUE_TIMEOUT_SECONDS):
            await context.password_semaphore.acquire()
    except TimeoutError:
        raise ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"password request was queued for {QUEUE_TIMEOUT_SECONDS} s",
            retry_after_seconds=QUEUE_TIMEOUT_SECONDS,
        ) from None
    try:
        yield
    finally:
        context.password_semaphore.release()


# Function scope releases the semaphore before the response and its background mail are sent.
PASSWORD_ADMISSION = Depends(admit_password_request, scope="function")
