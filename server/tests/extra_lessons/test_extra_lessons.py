import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dayleaf.lessons.awaiting import expire_lesson_statuses
from dayleaf.lessons.models import Lesson, LessonKind, LessonStatus
from dayleaf.topics import TopicKey
from dev.entitlements import set_premium
from tests.support.responses import get_error


@pytest.fixture
async def account(create_account):
    return await create_account(is_premium=True)


@pytest.fixture
def request_lesson(client, account):
    async def _request_lesson(**body):
        return await client.post("/v1/lessons/extra", json=body or None, headers=account.headers)

    return _request_lesson


@pytest.fixture
def add_extra_lessons(account, create_content, create_lesson):
    async def _add_extra_lessons(count, **columns):
        content = await create_content()
        return [
            await create_lesson(account, content=content, kind=LessonKind.EXTRA, **columns)
            for _ in range(count)
        ]

    return _add_extra_lessons


async def test_acceptance_5_premium_user_gets_a_second_lesson_of_kind_extra(
    client, account, create_content, request_lesson
):
    await create_content()
    await create_content()
    daily_lesson = (await client.post("/v1/lessons/daily", headers=account.headers)).json()

    lesson = (await request_lesson()).json()

    assert (lesson["kind"], lesson["status"]) == ("extra", "ready")
    assert lesson["title"] != daily_lesson["title"]


async def test_free_user_is_refused(database, account, request_lesson):
    await set_premium(database, account.id, is_premium=False)
    await database.flush()

    response = await request_lesson()

    assert get_error(response) == (403, "premium_required")


async def test_topic_need_not_be_one_of_the_users(create_content, request_lesson):
    await create_content(topic_key=TopicKey.HISTORY)
    await create_content(topic_key=TopicKey.SPACE)

    lesson = (await request_lesson(topic_key="space")).json()

    assert (lesson["topic_key"], lesson["is_off_topic"]) == ("space", False)


async def test_30_simultaneous_requests_do_not_exceed_the_cap(
    database, create_content, request_lesson
):
    await create_content()

    responses = await asyncio.gather(*(request_lesson() for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 10}
    assert await database.scalar(select(func.count(Lesson.id))) == 20


async def test_retries_with_one_id_create_one_lesson(database, create_content, request_lesson):
    await create_content()
    lesson_id = str(uuid4())

    responses = await asyncio.gather(*(request_lesson(id=lesson_id) for _ in range(5)))

    assert {response.json()["id"] for response in responses} == {lesson_id}
    assert await database.scalar(select(func.count(Lesson.id))) == 1


async def test_retry_of_the_last_lesson_succeeds_at_the_cap(add_extra_lessons, request_lesson):
    lessons = await add_extra_lessons(20)

    assert (await request_lesson(id=str(lessons[-1].id))).status_code == 200


async def test_id_of_another_users_lesson_is_refused(create_account, create_lesson, request_lesson):
    lesson = await create_lesson(await create_account(), kind=LessonKind.EXTRA)

    assert (await request_lesson(id=str(lesson.id))).status_code == 422


async def test_failed_lesson_is_not_counted(add_extra_lessons, request_lesson):
    await add_extra_lessons(19)
    await add_extra_lessons(1, status=LessonStatus.FAILED)

    assert (await request_lesson(id=str(uuid4()))).status_code == 200


async def test_failed_lesson_is_not_retried_beyond_the_cap(add_extra_lessons, request_lesson):
    await add_extra_lessons(20)
    [lesson] = await add_extra_lessons(1, status=LessonStatus.FAILED)

    response = await request_lesson(id=str(lesson.id))

    assert response.json()["code"] == "extra_lesson_limit_reached"


async def test_cap_resets_at_local_midnight(clock, add_extra_lessons, request_lesson):
    await add_extra_lessons(20)

    clock.advance(timedelta(hours=12))

    assert (await request_lesson()).status_code == 200


@pytest.mark.parametrize(
    ("old_timezone", "new_timezone"), [("Pacific/Kiritimati", "UTC"), ("UTC", "Pacific/Kiritimati")]
)
async def test_time_zone_change_does_not_reset_the_cap(
    database, account, add_extra_lessons, request_lesson, old_timezone, new_timezone
):
    account.user.timezone = old_timezone
    await add_extra_lessons(20)

    account.user.timezone = new_timezone
    await database.flush()

    assert (await request_lesson()).status_code == 429


class TestWithModel:
    """No worker runs, so a generating lesson stays so until it times out."""

    @pytest.fixture
    def settings(self, model_settings):
        return model_settings

    async def test_generating_lessons_count_towards_the_cap(self, request_lesson):
        responses = await asyncio.gather(*(request_lesson() for _ in range(30)))

        outcomes = Counter(item.json().get("status", item.status_code) for item in responses)
        assert outcomes == {"generating": 20, 429: 10}

    @pytest.mark.parametrize("body", [{}, {"id": str(uuid4())}], ids=["no_id", "same_id"])
    async def test_third_failure_gives_a_stock_lesson(
        self, client, context, clock, account, create_content, request_lesson, body
    ):
        content = await create_content()
        lesson = (await request_lesson(**body)).json()

        for _ in range(2):
            clock.advance(timedelta(seconds=31))
            await expire_lesson_statuses(context)
            await request_lesson(**body)
        clock.advance(timedelta(seconds=31))
        await expire_lesson_statuses(context)

        response = await client.get(f"/v1/lessons/{lesson['id']}", headers=account.headers)
        assert response.json()["title"] == content.title
