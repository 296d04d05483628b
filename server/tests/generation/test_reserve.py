from datetime import timedelta

import pytest
from sqlalchemy import select

from dayleaf.generation import jobs
from dayleaf.generation.contents import ContentPool, build_lesson_request
from dayleaf.generation.jobs import RESERVE_REJECTION_LIMIT, replenish_contents
from dayleaf.languages import Language
from dayleaf.lessons.models import LessonContent
from dayleaf.topics import TopicKey
from dev.canned_server.faults import Fault

POOLS = [ContentPool(Language.EN, TopicKey.HISTORY), ContentPool(Language.HE, TopicKey.SPACE)]


@pytest.fixture
def settings(model_settings, monkeypatch):
    monkeypatch.setattr(jobs, "ALL_POOLS", POOLS)
    return model_settings.model_copy(update={"content_reserve_count": 2})


async def list_requested_keys(database):
    return {(await build_lesson_request(database, POOLS[0])).subtopic_key for _ in range(30)}


async def test_reserve_is_filled_once(context, database):
    await replenish_contents(context)
    await replenish_contents(context)

    languages = await database.scalars(select(LessonContent.language))
    assert sorted(languages) == ["en", "en", "he", "he"]


async def test_content_taken_by_many_users_is_replaced_once(
    context, canned_server, lessons_api, create_account
):
    await replenish_contents(context)
    canned_server.call_counts.clear()
    for _ in range(3):
        await lessons_api.request_daily(await create_account())

    await replenish_contents(context)

    assert canned_server.call_counts["GeneratedLesson"] == 1


async def test_outage_ends_the_run_at_the_first_call(context, canned_server):
    canned_server.faults.set_fault(Fault(kind="unavailable"))

    await replenish_contents(context)

    assert canned_server.call_counts["GeneratedLesson"] == 1


async def test_rejections_pause_a_pool_for_an_hour(context, clock, canned_server):
    canned_server.faults.set_fault(Fault(kind="refusal"))
    for _ in range(5):
        await replenish_contents(context)
    paused_count = canned_server.call_counts["GeneratedLesson"]

    clock.advance(timedelta(hours=1))
    await replenish_contents(context)

    assert paused_count == RESERVE_REJECTION_LIMIT.max_count * len(POOLS)
    assert canned_server.call_counts["GeneratedLesson"] > paused_count


async def test_subtopic_of_another_language_is_requested_under_its_key(database, create_content):
    await create_content(source="generated", language="de", subtopic_key="silk_road")

    assert await list_requested_keys(database) == {None, "silk_road"}


async def test_withdrawn_subtopic_is_not_requested_in_another_language(
    database, clock, create_content
):
    await create_content(source="generated", language="de", withdrawn_at=clock.get_current_time())

    assert await list_requested_keys(database) == {None}


async def test_subtopic_that_a_waiting_user_has_had_is_not_requested(
    database, clock, lessons_api, create_account, create_content, create_lesson
):
    account = await create_account()
    await create_lesson(account, content=await create_content(source="generated", language="de"))
    clock.advance(timedelta(days=1))
    await lessons_api.request_daily(account)

    assert await list_requested_keys(database) == {None}


async def test_new_subtopic_must_differ_from_stored_ones(database, create_content):
    await create_content(source="stock", subtopic_key="rome")
    await create_content(source="generated", subtopic_key="silk_road")

    request = await build_lesson_request(database, POOLS[0])

    assert request.excluded_subtopic_keys == ["rome", "silk_road"]
