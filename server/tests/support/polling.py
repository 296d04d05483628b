import asyncio
import inspect


async def wait_until(predicate, timeout_seconds=30):
    """Poll `predicate`, a plain or an async function, until its result is truthy."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.02)
