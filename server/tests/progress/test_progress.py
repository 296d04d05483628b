from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
async def account(create_account):
    return await create_account(timezone="Asia/Jerusalem")


@pytest.fixture
def get_progress(client, account):
    async def _get_progress(path=""):
        return (await client.get(f"/v1/progress{path}", headers=account.headers)).json()

    return _get_progress


@pytest.fixture
def complete_subtopic(account, create_lesson, complete_lesson):
    async def _complete_subtopic(topic_key, subtopic):
        lesson = await create_lesson(
            account, kind="extra", topic_key=topic_key, subtopic_key=subtopic, subtopic=subtopic
        )
        await complete_lesson(account, lesson)
        return lesson

    return _complete_subtopic


def list_week_counts(progress):
    return [week["lesson_count"] for week in progress["weeks"]]


async def test_unfinished_and_foreign_lessons_are_not_counted(
    account, create_account, create_lesson, complete_lesson, get_progress
):
    await create_lesson(account)
    await complete_lesson(await create_account())

    progress = await get_progress()

    assert (progress["lesson_count"], progress["best_streak"], progress["topics"]) == (0, 0, [])
    assert list_week_counts(progress) == [0] * 8


async def test_weeks_start_on_the_local_monday(clock, account, complete_lesson, get_progress):
    clock.set_time(datetime(2027, 3, 14, 21, 59, tzinfo=UTC))
    await complete_lesson(account)
    clock.advance(timedelta(minutes=1))
    await complete_lesson(account)
    await complete_lesson(account)

    assert (await get_progress())["weeks"][-2:] == [
        {"week_start": "2027-03-08", "lesson_count": 1},
        {"week_start": "2027-03-15", "lesson_count": 2},
    ]


async def test_retake_is_not_a_lesson(
    clock, account, complete_subtopic, complete_lesson, get_progress
):
    lesson = await complete_subtopic("space", "mars")
    clock.advance(timedelta(weeks=1))

    await complete_lesson(account, lesson)

    assert list_week_counts(await get_progress())[-2:] == [1, 0]


async def test_totals_outlast_the_chart(clock, account, complete_lesson, get_progress):
    for _ in range(2):
        await complete_lesson(account)
        clock.advance(timedelta(days=1))
    clock.advance(timedelta(weeks=8))

    progress = await get_progress()

    assert list_week_counts(progress) == [0] * 8
    assert (progress["lesson_count"], progress["best_streak"]) == (2, 2)


async def test_topics_count_lessons_and_distinct_subtopics(complete_subtopic, get_progress):
    await complete_subtopic("history", "rome")
    for subtopic in ("mars", "venus", "mars"):
        await complete_subtopic("space", subtopic)

    assert (await get_progress())["topics"] == [
        {"topic_key": "space", "lesson_count": 3, "subtopic_count": 2},
        {"topic_key": "history", "lesson_count": 1, "subtopic_count": 1},
    ]


async def test_subtopics_are_listed_once_newest_first(clock, complete_subtopic, get_progress):
    await complete_subtopic("history", "rome")
    for subtopic in ("venus", "mars", "venus"):
        clock.advance(timedelta(days=1))
        await complete_subtopic("space", subtopic)

    subtopics = (await get_progress("/topics/space"))["subtopics"]

    assert [entry["subtopic"] for entry in subtopics] == ["venus", "mars"]


async def test_unknown_topic_is_refused(get_progress):
    assert (await get_progress("/topics/cooking"))["code"] == "invalid_request"


async def test_progress_takes_three_statements(complete_subtopic, get_progress, statements):
    for topic_key in ("history", "space", "health"):
        await complete_subtopic(topic_key, topic_key)
    statements.clear()

    await get_progress()

    assert len(statements) == 3
