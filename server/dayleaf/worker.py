"""The production worker entry point: `python -m dayleaf.worker`. Any number may run."""

import asyncio
import signal

import structlog

from dayleaf.context import open_production_context
from dayleaf.jobs import JOBS
from dayleaf.lessons.stock import store_stock_contents
from dayleaf.logs import configure_logging
from dayleaf.scheduler import JobScheduler


async def run_worker() -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_production_context() as context:
        configure_logging(context.settings.log_level)
        await store_stock_contents(context)
        async with JobScheduler(context, JOBS):
            structlog.get_logger().info("worker_started", job_count=len(JOBS))
            await stop_requested.wait()


if __name__ == "__main__":
    asyncio.run(run_worker())
