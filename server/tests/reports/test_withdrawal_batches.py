import pytest
from sqlalchemy import func, select

from dayleaf.lessons import withdrawal
from dayleaf.lessons.models import Lesson

COUNT_WITHDRAWN_COPIES = select(func.count(Lesson.withdrawn_at))


@pytest.fixture
async def reported_content(content, create_reader, send_report, monkeypatch):
    """A content that its 3 readers have reported, before the job runs with batches of 2."""
    monkeypatch.setattr(withdrawal, "BATCH_SIZE", 2)
    for _ in range(3):
        account, lesson = await create_reader(content)
        await send_report(account, lesson.id)
    return content


async def test_report_updates_no_copy(reported_content, database, is_withdrawn):
    assert await is_withdrawn(reported_content)
    assert await database.scalar(COUNT_WITHDRAWN_COPIES) == 0


@pytest.mark.usefixtures("reported_content")
async def test_job_updates_the_copies_of_every_batch(context, database):
    await withdrawal.propagate_withdrawals(context)

    assert await database.scalar(COUNT_WITHDRAWN_COPIES) == 3


async def test_restoring_between_two_batches_leaves_no_copy_withdrawn(
    reported_content, context, database
):
    async with context.session_factory.begin() as session:
        content = await withdrawal.lock_content(session, reported_content.id)
        await withdrawal.update_copy_batch(session, content)
        withdrawal.restore_content(content)

    await withdrawal.propagate_withdrawals(context)

    assert await database.scalar(COUNT_WITHDRAWN_COPIES) == 0
