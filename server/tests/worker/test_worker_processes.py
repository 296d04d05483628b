"""Runs the production entry point, `python -m dayleaf.worker`, on the system clock."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, insert, select, text

from dayleaf.lessons.batches import BATCH_SIZE
from dayleaf.lessons.models import Lesson, QuizQuestion
from dayleaf.lessons.morning_run import create_morning_lessons
from dayleaf.users.models import TopicChoice, User
from tests.support.polling import wait_until

USER_COUNT = 2 * BATCH_SIZE + 100
COUNT_BLOCKED_INSERTS = text(
    "SELECT count(*) FROM pg_locks WHERE relation = 'quiz_questions'::regclass AND NOT granted"
    " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


@pytest.fixture
async def due_users(database, clock):
    """Users for whom it is noon. They learn in Hebrew, so the workers narrate nothing."""
    current_time = datetime.now(UTC)
    clock.set_time(current_time)
    user_ids = [uuid4() for _ in range(USER_COUNT)]
    await database.execute(
        insert(User).values(
            display_name="User",
            language="he",
            timezone=f"Etc/GMT{current_time.hour - 12:+d}",
            created_at=current_time,
            last_active_at=current_time,
        ),
        [{"id": key, "email": f"{key}@example.com", "friend_code": key.hex} for key in user_ids],
    )
    await database.execute(
        insert(TopicChoice).values(topic_key="history", added_at=current_time),
        [{"user_id": user_id} for user_id in user_ids],
    )


@pytest.mark.usefixtures("due_users")
async def test_two_workers_and_a_kill_leave_one_daily_lesson_per_user(
    context, database, start_worker
):
    async def count_lessons():
        return await database.scalar(select(func.count(Lesson.id)))

    async def are_both_workers_mid_batch():
        return await database.scalar(COUNT_BLOCKED_INSERTS) == 2

    async def has_survivor_finished():
        return await count_lessons() >= USER_COUNT - BATCH_SIZE

    async def has_next_run_finished():
        await create_morning_lessons(context)
        return await count_lessons() >= USER_COUNT

    # The lock stops each worker after it has inserted a batch of lessons and before it commits.
    async with context.session_factory.begin() as blocker:
        await blocker.execute(text("LOCK TABLE quiz_questions IN SHARE MODE"))
        killed_worker, surviving_worker = await start_worker(), await start_worker()
        await wait_until(are_both_workers_mid_batch, timeout_seconds=90)
        await killed_worker.kill()
    await wait_until(has_survivor_finished)
    await wait_until(has_next_run_finished)

    assert await surviving_worker.terminate() == 0
    assert await count_lessons() == USER_COUNT
    assert await database.scalar(select(func.count(Lesson.user_id.distinct()))) == USER_COUNT
    assert await database.scalar(select(func.count(QuizQuestion.id))) == 4 * USER_COUNT
