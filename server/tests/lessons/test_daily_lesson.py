import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dayleaf.topics import TopicKey


async def request_daily_lesson(client, account):
    return (await client.post("/v1/lessons/daily", headers=account.headers)).json()


async def test_20_simultaneous_requests_create_one_lesson(client, create_account, create_content):
    await create_content()
    account = await create_account()

    lessons = await asyncio.gather(*(request_daily_lesson(client, account) for _ in range(20)))

    assert len({lesson["id"] for lesson in lessons}) == 1


async def test_new_lesson_starts_at_local_midnight(client, clock, create_account, create_content):
    await create_content()
    await create_content()
    account = await create_account(timezone="Asia/Jerusalem")
    clock.set_time(datetime(2027, 3, 10, 21, 59, tzinfo=UTC))
    first = await request_daily_lesson(client, account)

    clock.advance(timedelta(minutes=1))
    second = await request_daily_lesson(client, account)

    assert (first["local_date"], second["local_date"]) == ("2027-03-10", "2027-03-11")
    assert first["title"] != second["title"]


@pytest.mark.parametrize(
    "local_midnight", ["2027-03-28T00:00:00+02:00", "2027-10-31T00:00:00+03:00"]
)
async def test_daylight_saving_day_has_one_lesson(
    client, clock, create_account, create_content, local_midnight
):
    clock.set_time(datetime.fromisoformat(local_midnight))
    await create_content()
    account = await create_account(timezone="Europe/Athens")

    lesson_ids = set()
    for _ in range(12):
        lesson_ids.add((await request_daily_lesson(client, account))["id"])
        clock.advance(timedelta(hours=2))

    assert len(lesson_ids) == 1


async def test_westward_travel_yields_no_second_lesson(
    client, clock, create_account, create_content
):
    clock.set_time(datetime(2027, 6, 2, 22, tzinfo=UTC))
    await create_content()
    account = await create_account(timezone="Australia/Sydney")
    first = await request_daily_lesson(client, account)

    await client.patch("/v1/me", json={"timezone": "America/Los_Angeles"}, headers=account.headers)

    assert (await request_daily_lesson(client, account))["id"] == first["id"]


async def test_shuffled_options_keep_the_correct_answer(client, create_account, create_content):
    await create_content()

    lessons = [await request_daily_lesson(client, await create_account()) for _ in range(6)]

    questions = [question for lesson in lessons for question in lesson["questions"]]
    assert {question["options"][question["correct_index"]] for question in questions} == {"Right"}
    assert len({question["correct_index"] for question in questions}) > 1


async def test_lesson_of_another_topic_is_marked(client, create_account, create_content):
    await create_content(topic_key=TopicKey.SPACE)

    lesson = await request_daily_lesson(client, await create_account(topic_keys=["history"]))

    assert lesson["is_off_topic"]


async def test_language_without_stock_lessons_gets_english(client, create_account, create_content):
    await create_content(language="en")

    lesson = await request_daily_lesson(client, await create_account(language="he"))

    assert lesson["language"] == "en"


async def test_served_text_does_not_follow_its_content(
    client, database, create_account, create_content
):
    content = await create_content(title="Original")
    account = await create_account()
    await request_daily_lesson(client, account)

    content.title = "Edited"
    await database.flush()

    assert (await request_daily_lesson(client, account))["title"] == "Original"


async def test_user_without_topics_is_refused(client, create_account):
    response = await request_daily_lesson(client, await create_account(topic_keys=[]))

    assert response["code"] == "topics_required"


async def test_another_users_lesson_is_not_found(client, create_account, create_lesson):
    lesson = await create_lesson(await create_account())
    other_account = await create_account()

    response = await client.get(f"/v1/lessons/{lesson.id}", headers=other_account.headers)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("lesson_id", "expected_status"), [(uuid4(), 404), ("1", 422), ("%00", 422)], ids=range(3)
)
async def test_invalid_lesson_id_is_refused(client, create_account, lesson_id, expected_status):
    account = await create_account()

    response = await client.get(f"/v1/lessons/{lesson_id}", headers=account.headers)

    assert response.status_code == expected_status
