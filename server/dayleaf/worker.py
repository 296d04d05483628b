"""The production worker entry point: `python -m dayleaf.worker`. Any number may run."""

import asyncio
import signal

import structlog

from dayleaf.context import AppContext, open_production_context
from dayleaf.error_handlers import is_transient_failure
from dayleaf.jobs import JOBS
from dayleaf.lessons.stock import store_stock_contents
from dayleaf.logs import configure_logging
from dayleaf.scheduler import JobScheduler

STARTUP_RETRY_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def store_catalog_with_retries(context: AppContext, stop_requested: asyncio.Event) -> None:
    """Wait for a database that is down. Any other failure, such as a missing table, is fatal."""
    while not stop_requested.is_set():
        try:
            await store_stock_contents(context)
            return
        except Exception as error:
            if not is_transient_failure(error):
                raise
            logger.warning("stock_catalog_not_stored", error=repr(error))
            await asyncio.sleep(STARTUP_RETRY_DELAY_SECONDS)


async def run_worker() -> None:
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)

    async with open_production_context() as context:
        configure_logging(context.settings.log_level)
        await store_catalog_with_retries(context, stop_requested)
        async with JobScheduler(context, JOBS):
            logger.info("worker_started", job_count=len(JOBS))
            await stop_requested.wait()


if __name__ == "__main__":
    asyncio.run(run_worker())
