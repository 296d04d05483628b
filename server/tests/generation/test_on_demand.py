import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dayleaf.generation.jobs import generate_awaited_contents
from dayleaf.leases.models import Lease
from dayleaf.leases.service import LEASE_DURATION
from dayleaf.lessons.awaiting import expire_lesson_statuses
from dayleaf.lessons.lifecycle import ON_DEMAND_TIMEOUT, RETRY_DELAY
from dayleaf.lessons.models import Lesson, LessonContent, LessonKind
from dayleaf.lessons.on_demand import create_lesson as create_lesson_on_demand
from dayleaf.topics import TopicKey
from dev.canned_server.faults import Fault, FaultKind
from tests.support.polling import wait_until


@pytest.fixture
def settings(model_settings):
    return model_settings


@pytest.fixture
async def account(create_account, create_content):
    await create_content(title="Stock lesson")
    return await create_account()


@pytest.fixture
def generate_daily_lesson(context, lessons_api):
    async def _generate_daily_lesson(account):
        lesson = await lessons_api.request_daily(account)
        await generate_awaited_contents(context)
        return await lessons_api.get_lesson(account, lesson["id"])

    return _generate_daily_lesson


@pytest.fixture
def create_extra_lesson(context, clock):
    async def _create_extra_lesson(account, topic_key):
        async with context.session_factory.begin() as database:
            current_time = clock.get_current_time()
            return await create_lesson_on_demand(
                database, account.user, LessonKind.EXTRA, topic_key, current_time, can_generate=True
            )

    return _create_extra_lesson


async def test_lesson_without_a_content_is_generating(lessons_api, account):
    lesson = await lessons_api.request_daily(account)

    assert (lesson["status"], lesson["body"], lesson["questions"]) == ("generating", "", [])


async def test_generated_lesson_is_ready_and_announced(
    account, published_events, generate_daily_lesson
):
    lesson = await generate_daily_lesson(account)

    envelope = await asyncio.wait_for(published_events.get(), 5)
    assert (lesson["status"], len(lesson["questions"])) == ("ready", 4)
    assert (envelope.user_ids, str(envelope.event.lesson_id)) == ([account.id], lesson["id"])


async def test_20_simultaneous_requests_create_one_generating_lesson(
    database, lessons_api, account
):
    await asyncio.gather(*(lessons_api.request_daily(account) for _ in range(20)))

    assert (await database.scalars(select(Lesson.failure_count))).all() == [0]


async def test_waiting_users_and_concurrent_runs_share_one_generation(
    context, canned_server, lessons_api, create_account
):
    accounts = [await create_account() for _ in range(5)]
    for account in accounts:
        await lessons_api.request_daily(account)

    await asyncio.gather(*(generate_awaited_contents(context) for _ in range(3)))

    statuses = {(await lessons_api.get_home_lesson(account))["status"] for account in accounts}
    assert (statuses, canned_server.call_counts["GeneratedLesson"]) == ({"ready"}, 1)


async def test_later_user_gets_the_stored_content_at_once(
    lessons_api, account, create_account, generate_daily_lesson
):
    first = await generate_daily_lesson(account)

    second = await lessons_api.request_daily(await create_account())

    assert (second["status"], second["title"]) == ("ready", first["title"])


async def test_withdrawn_content_is_not_served(clock, lessons_api, account, create_content):
    await create_content(source="generated", withdrawn_at=clock.get_current_time())

    assert (await lessons_api.request_daily(account))["status"] == "generating"


@pytest.mark.parametrize("fault_kind", sorted(set(FaultKind) - {FaultKind.SLOW}))
async def test_faulty_generation_fails_the_lesson_and_stores_nothing(
    database, canned_server, create_account, generate_daily_lesson, fault_kind
):
    canned_server.faults.set_fault(Fault(kind=fault_kind))

    lesson = await generate_daily_lesson(await create_account())

    assert (lesson["status"], lesson["body"], lesson["questions"]) == ("failed", "", [])
    assert await database.scalar(select(func.count(LessonContent.id))) == 0


async def test_try_again_generates_the_same_lesson(canned_server, account, generate_daily_lesson):
    canned_server.faults.set_fault(Fault(kind="unavailable", count=1))
    failed = await generate_daily_lesson(account)

    retried = await generate_daily_lesson(account)

    assert (retried["id"], retried["status"]) == (failed["id"], "ready")


async def test_third_failure_serves_a_stock_lesson(canned_server, account, generate_daily_lesson):
    canned_server.faults.set_fault(Fault(kind="unavailable"))

    lessons = [await generate_daily_lesson(account) for _ in range(3)]

    assert [lesson["status"] for lesson in lessons] == ["failed", "failed", "ready"]
    assert lessons[-1]["title"] == "Stock lesson"


@pytest.mark.parametrize(("seconds", "expected_status"), [(29, "generating"), (30, "failed")])
async def test_lesson_fails_after_30_seconds(
    context, clock, lessons_api, account, seconds, expected_status
):
    await lessons_api.request_daily(account)

    clock.advance(timedelta(seconds=seconds))
    await expire_lesson_statuses(context)

    assert (await lessons_api.get_home_lesson(account))["status"] == expected_status


async def test_user_reaches_a_stock_lesson_while_no_worker_runs(clock, lessons_api, account):
    statuses = []
    for _ in range(4):
        statuses.append((await lessons_api.request_daily(account))["status"])
        clock.advance(ON_DEMAND_TIMEOUT)

    assert statuses == ["generating", "generating", "generating", "ready"]


async def test_failed_daily_lesson_is_retried_without_its_user(
    context, clock, canned_server, lessons_api, account, generate_daily_lesson
):
    canned_server.faults.set_fault(Fault(kind="unavailable", count=1))
    await generate_daily_lesson(account)

    clock.advance(RETRY_DELAY)
    await expire_lesson_statuses(context)
    await generate_awaited_contents(context)

    assert (await lessons_api.get_home_lesson(account))["status"] == "ready"


async def test_generation_that_ends_after_the_timeout_still_fills_the_lesson(
    context, clock, canned_server, lessons_api, account
):
    canned_server.faults.set_fault(Fault(kind="slow", delay_seconds=0.5, count=1))
    await lessons_api.request_daily(account)
    generation = asyncio.create_task(generate_awaited_contents(context))
    await wait_until(lambda: canned_server.call_counts)

    clock.advance(ON_DEMAND_TIMEOUT)
    await expire_lesson_statuses(context)
    await generation

    assert (await lessons_api.get_home_lesson(account))["status"] == "ready"


async def test_hanging_generation_does_not_block_another_pool(
    context, canned_server, lessons_api, account, create_account, generate_daily_lesson
):
    canned_server.faults.set_fault(Fault(kind="slow", delay_seconds=600, count=1))
    await lessons_api.request_daily(account)
    hanging_run = asyncio.create_task(generate_awaited_contents(context))
    await wait_until(lambda: canned_server.call_counts)

    lesson = await generate_daily_lesson(await create_account(language="fr"))

    hanging_run.cancel()
    await asyncio.wait([hanging_run])
    assert lesson["status"] == "ready"


async def test_generation_of_a_killed_worker_is_taken_over(
    database, clock, account, generate_daily_lesson
):
    expires_at = clock.get_current_time() + LEASE_DURATION
    database.add(Lease(name="generation:en:history", holder_id=account.id, expires_at=expires_at))
    await database.flush()
    before_expiry = await generate_daily_lesson(account)

    clock.advance(LEASE_DURATION)
    after_expiry = await generate_daily_lesson(account)

    assert (before_expiry["status"], after_expiry["status"]) == ("generating", "ready")


async def test_superseded_lesson_is_not_generated(
    client, context, canned_server, lessons_api, account
):
    await lessons_api.request_daily(account)
    await client.patch("/v1/me", json={"language": "de"}, headers=account.headers)

    await generate_awaited_contents(context)

    assert canned_server.call_counts == {}


async def test_two_waiting_lessons_of_one_user_get_different_subtopics(
    context, database, lessons_api, account, create_extra_lesson
):
    await lessons_api.request_daily(account)
    await create_extra_lesson(account, TopicKey.HISTORY)

    await generate_awaited_contents(context)

    assert len(set(await database.scalars(select(Lesson.subtopic_key))) - {""}) == 2


async def test_failed_extra_lesson_is_not_retried_without_its_user(
    context, clock, canned_server, lessons_api, account, create_extra_lesson
):
    canned_server.faults.set_fault(Fault(kind="unavailable", count=1))
    lesson_id = await create_extra_lesson(account, TopicKey.SPACE)
    await generate_awaited_contents(context)

    clock.advance(RETRY_DELAY)
    await expire_lesson_statuses(context)

    assert (await lessons_api.get_lesson(account, lesson_id))["status"] == "failed"
