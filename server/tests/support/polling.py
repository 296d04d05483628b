import asyncio
import inspect


async def wait_until(predicate, timeout_seconds=30, interval_seconds=0.02):
    """Poll `predicate`, a plain or an async function, until its result is truthy."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(interval_seconds)
