import asyncio
import os

from sqlalchemy import func, select

from dayleaf.lessons.models import Lesson
from tests.faults.attempt_load import DAY_COUNT, AttemptLoad, seed_attempt_requests

ATTEMPT_COUNT = int(os.environ.get("FAULT_ATTEMPT_COUNT", 10_000))
KILL_COUNT = 4
# One attempt in this many is sent again after its acknowledgement, as if that had been lost.
REPLAY_INTERVAL = 20


async def test_killed_processes_lose_no_attempt_and_count_none_twice(
    database, create_account, clock, start_api, start_worker
):
    requests = await seed_attempt_requests(
        database, create_account, clock.get_current_time(), ATTEMPT_COUNT
    )
    worker, api = await asyncio.gather(start_worker(), start_api())
    load = AttemptLoad(api, requests)
    count_new_lessons = select(func.count(Lesson.id), func.count(Lesson.user_id.distinct())).where(
        Lesson.content_id.is_not(None)
    )
    user_count = ATTEMPT_COUNT // DAY_COUNT

    async def has_morning_run_finished():
        return (await database.execute(count_new_lessons)).one()[1] == user_count

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(load.submit_attempts())
        for kill_number in range(1, KILL_COUNT + 1):
            await load.wait_for_acknowledgements(ATTEMPT_COUNT * kill_number // (KILL_COUNT + 1))
            await asyncio.gather(api.kill(), worker.kill())
            await asyncio.gather(api.start(), worker.start())
    for account, body in requests[::REPLAY_INTERVAL]:
        await load.submit_attempt(account, body)
    await worker.wait_until(has_morning_run_finished)

    assert load.failure_count >= KILL_COUNT
    await load.assert_counted_once(database)
    assert (await database.execute(count_new_lessons)).one() == (user_count, user_count)
