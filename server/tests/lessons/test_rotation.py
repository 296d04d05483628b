from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from dayleaf.generation.jobs import generate_awaited_contents
from dayleaf.lessons.models import Lesson
from dayleaf.lessons.morning_run import create_morning_lessons
from dayleaf.lessons.rules import (
    ContentCandidate,
    LessonHistory,
    choose_generated_content,
)
from dayleaf.topics import TopicKey
from dayleaf.users.models import User

CURRENT_TIME = datetime(2027, 6, 1, tzinfo=UTC)
ROME, SILK_ROAD = (
    ContentCandidate(uuid4(), TopicKey.HISTORY, key) for key in ("rome", "silk_road")
)


@pytest.fixture
def settings(model_settings):
    return model_settings


def build_history_with_rome(days_ago):
    return LessonHistory(subtopic_times={"rome": CURRENT_TIME - timedelta(days=days_ago)})


def test_unseen_subtopic_goes_before_a_repeatable_one():
    history = build_history_with_rome(days_ago=200)

    assert choose_generated_content([ROME, SILK_ROAD], history, CURRENT_TIME) == SILK_ROAD


@pytest.mark.parametrize(("days_ago", "expected"), [(90, None), (92, ROME)])
def test_subtopic_is_repeated_only_after_90_days(days_ago, expected):
    history = build_history_with_rome(days_ago)

    assert choose_generated_content([ROME], history, CURRENT_TIME) == expected


async def test_120_days_break_no_topic_or_subtopic_rule(
    context, database, clock, create_account, create_content
):
    # Enough for most of the days. The rest are generated, or repeated after 90 days.
    for topic_key, content_count in zip(TopicKey, [85, 55, 28, 28, 20], strict=False):
        for _ in range(content_count):
            await create_content(source="generated", topic_key=topic_key)
    topic_choices = {}
    for topic_count, timezone in [(1, "UTC"), (2, "Europe/Athens"), (4, "Asia/Tokyo"), (5, "UTC")]:
        topic_keys = list(TopicKey)[:topic_count]
        account = await create_account(topic_keys=topic_keys, timezone=timezone)
        topic_choices[account.id] = topic_keys

    for _ in range(120):
        await database.execute(update(User).values(last_active_at=clock.get_current_time()))
        await create_morning_lessons(context)
        await generate_awaited_contents(context)
        clock.advance(timedelta(days=1))

    for user_id, topic_keys in topic_choices.items():
        statement = select(Lesson).where(Lesson.user_id == user_id).order_by(Lesson.local_date)
        lessons = (await database.scalars(statement)).all()
        assert [lesson.status for lesson in lessons] == ["ready"] * 120
        avoided_count = min(3, len(topic_keys) - 1)
        for day, lesson in enumerate(lessons):
            recent_topics = [item.topic_key for item in lessons[max(0, day - avoided_count) : day]]
            recent_subtopics = [item.subtopic_key for item in lessons[max(0, day - 90) : day]]
            assert lesson.topic_key in set(topic_keys) - set(recent_topics)
            assert lesson.subtopic_key not in recent_subtopics
