import asyncio
from datetime import timedelta

from dayleaf.jobs import Job
from dayleaf.scheduler import JobScheduler
from tests.support.polling import wait_until

SHORT_INTERVAL = timedelta(milliseconds=10)


async def test_job_runs_at_start_without_waiting_for_its_interval():
    contexts = []

    async def record_run(context):
        contexts.append(context)

    async with JobScheduler("context", [Job("daily", timedelta(days=1), record_run)]):
        await wait_until(lambda: contexts)

    assert contexts == ["context"]


async def test_failing_job_runs_again():
    runs = []

    async def raise_error(context):
        runs.append(context)
        raise ConnectionError

    async with JobScheduler(None, [Job("failing", SHORT_INTERVAL, raise_error)]):
        await wait_until(lambda: len(runs) >= 2)

    assert len(runs) >= 2


async def test_concurrent_runs_are_bounded_and_cancelled_on_exit():
    tasks = []

    async def block_forever(context):
        tasks.append(asyncio.current_task())
        await asyncio.Event().wait()

    async with JobScheduler(None, [Job("blocked", SHORT_INTERVAL, block_forever, 3)]):
        await wait_until(lambda: len(tasks) >= 3)
        await asyncio.sleep(0.05)

    assert [task.cancelled() for task in tasks] == [True] * 3
