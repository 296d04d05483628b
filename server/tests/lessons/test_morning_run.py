import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select, text

from dayleaf.lessons.models import Lesson, LessonContent
from dayleaf.lessons.morning_run import create_morning_lessons
from dayleaf.users.locking import lock_user
from tests.support.polling import wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture(autouse=True)
async def stock_content(create_content):
    return await create_content()


@pytest.fixture
def run_and_list_dates(context, database):
    async def _run_and_list_dates():
        await create_morning_lessons(context)
        statement = select(Lesson.local_date).order_by(Lesson.local_date)
        return [str(local_date) for local_date in await database.scalars(statement)]

    return _run_and_list_dates


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("02:59", []), ("03:00", ["2027-03-11"]), ("23:59", ["2027-03-11"])],
)
async def test_lesson_is_created_from_three_local_time(
    clock, create_account, run_and_list_dates, local_time, expected
):
    await create_account(timezone="Asia/Kathmandu")

    clock.set_time(datetime.fromisoformat(f"2027-03-11T{local_time}+05:45"))

    assert await run_and_list_dates() == expected


async def test_each_zone_gets_its_own_date(clock, create_account, run_and_list_dates):
    await create_account(timezone="Pacific/Kiritimati")
    await create_account(timezone="America/Los_Angeles")

    clock.set_time(datetime(2027, 3, 10, 18, tzinfo=UTC))

    assert await run_and_list_dates() == ["2027-03-10", "2027-03-11"]


@pytest.mark.parametrize("midnight", ["2027-03-28T00:00+02:00", "2027-10-31T00:00+03:00"])
async def test_athens_gets_one_lesson_on_a_daylight_saving_day(
    clock, create_account, run_and_list_dates, midnight
):
    clock.set_time(datetime.fromisoformat(midnight))
    await create_account(timezone="Europe/Athens")

    for _ in range(12):
        dates = await run_and_list_dates()
        clock.advance(timedelta(minutes=30))

    assert dates == [midnight[:10]]


@pytest.mark.parametrize(("inactive_days", "expected_count"), [(14, 1), (15, 0)])
async def test_only_users_active_within_14_days_get_a_lesson(
    clock, create_account, run_and_list_dates, inactive_days, expected_count
):
    await create_account(last_active_at=clock.get_current_time() - timedelta(days=inactive_days))

    assert len(await run_and_list_dates()) == expected_count


async def test_user_without_topics_gets_no_lesson(create_account, run_and_list_dates):
    await create_account(topic_keys=[])

    assert await run_and_list_dates() == []


async def test_lesson_requested_earlier_is_kept(lessons_api, create_account, run_and_list_dates):
    await lessons_api.request_daily(await create_account())

    assert await run_and_list_dates() == ["2027-03-10"]


async def test_locked_user_gets_a_lesson_in_the_same_run(context, database, create_account):
    account = await create_account()

    async with context.session_factory.begin() as blocker:
        await lock_user(blocker, account.id)
        run = asyncio.create_task(create_morning_lessons(context))
        await wait_until(lambda: database.scalar(COUNT_LOCK_WAITS))
    await run

    assert await database.scalar(select(Lesson.user_id)) == account.id


async def test_run_requests_narration_before_the_user_opens_the_lesson(
    database, create_account, run_and_list_dates
):
    await create_account()

    await run_and_list_dates()

    assert await database.scalar(select(LessonContent.narration_due_at)) is not None


async def test_statement_count_does_not_grow_with_the_users_of_a_batch(
    context, clock, statements, create_account
):
    counts = []
    for user_count in (2, 20):
        for _ in range(user_count):
            await create_account()
        statements.clear()
        await create_morning_lessons(context)
        counts.append(len(statements))
        clock.advance(timedelta(days=1))

    assert counts[0] == counts[1]
