import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dayleaf.lessons.morning_run import create_morning_lessons
from dayleaf.topics import TopicKey
from tests.support.responses import get_error


async def test_20_simultaneous_requests_create_one_lesson(
    lessons_api, create_account, create_content
):
    await create_content()
    account = await create_account()

    lessons = await asyncio.gather(*(lessons_api.request_daily(account) for _ in range(20)))

    assert len({lesson["id"] for lesson in lessons}) == 1


async def test_new_lesson_starts_at_local_midnight(
    lessons_api, clock, create_account, create_content
):
    await create_content()
    await create_content()
    account = await create_account(timezone="Asia/Jerusalem")
    clock.set_time(datetime(2027, 3, 10, 21, 59, tzinfo=UTC))
    first = await lessons_api.request_daily(account)

    clock.advance(timedelta(minutes=1))
    second = await lessons_api.request_daily(account)

    assert (first["local_date"], second["local_date"]) == ("2027-03-10", "2027-03-11")
    assert first["title"] != second["title"]


@pytest.mark.parametrize(
    "local_midnight", ["2027-03-28T00:00:00+02:00", "2027-10-31T00:00:00+03:00"]
)
async def test_daylight_saving_day_has_one_lesson(
    lessons_api, clock, create_account, create_content, local_midnight
):
    clock.set_time(datetime.fromisoformat(local_midnight))
    await create_content()
    account = await create_account(timezone="Europe/Athens")

    lesson_ids = set()
    for _ in range(12):
        lesson_ids.add((await lessons_api.request_daily(account))["id"])
        clock.advance(timedelta(hours=2))

    assert len(lesson_ids) == 1


async def test_westward_travel_yields_no_second_lesson(
    client, lessons_api, clock, create_account, create_content
):
    clock.set_time(datetime(2027, 6, 2, 22, tzinfo=UTC))
    await create_content()
    account = await create_account(timezone="Australia/Sydney")
    first = await lessons_api.request_daily(account)

    await client.patch("/v1/me", json={"timezone": "America/Los_Angeles"}, headers=account.headers)

    assert (await lessons_api.request_daily(account))["id"] == first["id"]


async def test_shuffled_options_keep_the_correct_answer(
    lessons_api, create_account, create_content
):
    await create_content()

    lessons = [await lessons_api.request_daily(await create_account()) for _ in range(6)]

    questions = [question for lesson in lessons for question in lesson["questions"]]
    assert {question["options"][question["correct_index"]] for question in questions} == {"Right"}
    assert len({question["correct_index"] for question in questions}) > 1


async def test_lesson_of_another_topic_is_marked(lessons_api, create_account, create_content):
    await create_content(topic_key=TopicKey.SPACE)

    lesson = await lessons_api.request_daily(await create_account(topic_keys=["history"]))

    assert lesson["is_off_topic"]


async def test_language_without_stock_lessons_gets_english(
    lessons_api, create_account, create_content
):
    await create_content(language="en")

    lesson = await lessons_api.request_daily(await create_account(language="he"))

    assert lesson["language"] == "en"


async def test_served_text_does_not_follow_its_content(
    lessons_api, database, create_account, create_content
):
    content = await create_content(title="Original")
    account = await create_account()
    await lessons_api.request_daily(account)

    content.title = "Edited"
    await database.flush()

    assert (await lessons_api.request_daily(account))["title"] == "Original"


async def test_user_without_topics_is_refused(lessons_api, create_account):
    response = await lessons_api.request_daily(await create_account(topic_keys=[]))

    assert response["code"] == "topics_required"


async def test_lesson_is_unavailable_without_a_catalog_or_a_model(lessons_api, create_account):
    response = await lessons_api.request_daily(await create_account())

    assert response["code"] == "lesson_unavailable"


async def test_morning_lesson_without_a_content_gets_one_once_the_catalog_is_loaded(
    context, lessons_api, create_account, create_content
):
    account = await create_account()
    await create_morning_lessons(context)

    await create_content()

    assert (await lessons_api.request_daily(account))["status"] == "ready"


async def test_another_users_lesson_is_not_found(client, create_account, create_lesson):
    lesson = await create_lesson(await create_account())
    other_account = await create_account()

    response = await client.get(f"/v1/lessons/{lesson.id}", headers=other_account.headers)

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("lesson_id", "expected_status"), [(uuid4(), 404), ("1", 422), ("%00", 422)], ids=range(3)
)
async def test_invalid_lesson_id_is_refused(client, create_account, lesson_id, expected_status):
    account = await create_account()

    response = await client.get(f"/v1/lessons/{lesson_id}", headers=account.headers)

    assert response.status_code == expected_status
