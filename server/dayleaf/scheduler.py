"""Runs the jobs on their intervals, with APScheduler."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Self

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from dayleaf.context import AppContext
from dayleaf.jobs import Job, run_job


class JobScheduler:
    """Starts every job on entry, which catches up after downtime, and cancels them on exit."""

    def __init__(self, context: AppContext, jobs: Sequence[Job]) -> None:
        self._context = context
        self._jobs = jobs
        self._scheduler = AsyncIOScheduler(timezone=UTC)
        self._running_tasks: dict[str, set[asyncio.Task[None]]] = defaultdict(set)

    async def __aenter__(self) -> Self:
        # APScheduler warns whenever a run outlasts its interval, which is normal for queues.
        logging.getLogger("apscheduler").setLevel(logging.ERROR)
        for job in self._jobs:
            self._scheduler.add_job(
                self._run_tracked_job,
                "interval",
                args=[job],
                id=job.name,
                seconds=job.interval.total_seconds(),
                next_run_time=datetime.now(UTC),
                max_instances=job.max_concurrent_runs,
                coalesce=True,
                misfire_grace_time=None,
            )
        self._scheduler.start()
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        self._scheduler.pause()
        for job in self._jobs:
            for task in self._running_tasks[job.name]:
                task.cancel()
        for job in self._jobs:
            await self.wait_for_job(job)
        self._scheduler.shutdown()

    async def wait_for_job(self, job: Job) -> None:
        """Wait until the runs of `job` that are in progress have ended."""
        if tasks := self._running_tasks[job.name]:
            await asyncio.wait(tasks)

    async def _run_tracked_job(self, job: Job) -> None:
        task = asyncio.create_task(run_job(job, self._context))
        self._running_tasks[job.name].add(task)
        task.add_done_callback(self._running_tasks[job.name].discard)
        await asyncio.wait([task])
