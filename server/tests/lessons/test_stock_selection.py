from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dayleaf.lessons.rules import (
    ContentCandidate,
    LessonHistory,
    choose_stock_content,
)
from dayleaf.topics import TopicKey

CATALOG = [
    ContentCandidate(uuid4(), topic_key, f"{topic_key}_{number}")
    for topic_key in TopicKey
    for number in range(4)
]


def simulate_days(topic_keys, day_count):
    served, history = [], LessonHistory()
    for day in range(day_count):
        content = choose_stock_content(CATALOG, topic_keys, history)
        history.add_content(content, datetime(2027, 1, 1, tzinfo=UTC) + timedelta(days=day))
        served.append(content)
    return served


@pytest.mark.parametrize("topic_count", [2, 3, 4, 12])
def test_rotation_avoids_the_last_topics(topic_count):
    served = simulate_days(list(TopicKey)[:topic_count], topic_count * 4)

    topics = [lesson.topic_key for lesson in served]
    avoided_count = min(3, topic_count - 1)
    for day, topic in enumerate(topics):
        assert topic not in topics[max(0, day - avoided_count) : day]


def test_chosen_topics_are_used_up_before_other_topics():
    served = simulate_days([TopicKey.SPACE], 5)

    assert [lesson.topic_key is TopicKey.SPACE for lesson in served] == [True] * 4 + [False]


def test_nothing_repeats_until_the_catalog_is_used_up():
    served = simulate_days([TopicKey.SPACE], len(CATALOG))

    assert len({lesson.subtopic_key for lesson in served}) == len(CATALOG)


def test_used_up_catalog_repeats_the_least_recently_seen():
    keys = [lesson.subtopic_key for lesson in simulate_days([TopicKey.SPACE], len(CATALOG) + 6)]

    assert keys[len(CATALOG) :] == keys[:6]


def test_requested_topic_goes_before_the_users_own():
    content = choose_stock_content(CATALOG, [TopicKey.HISTORY], LessonHistory(), TopicKey.SPACE)

    assert content.topic_key is TopicKey.SPACE
