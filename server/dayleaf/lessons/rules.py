"""Topic rotation and content selection, as pure functions of a user's history."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from dayleaf.topics import TopicKey

# The local dates of two time zones differ by at most two days (UTC-12 to UTC+14).
MAX_DATE_DIFFERENCE = timedelta(days=2)
NEVER = datetime.min.replace(tzinfo=UTC)


class ServedLesson(NamedTuple):
    topic_key: TopicKey
    subtopic_key: str
    served_at: datetime


class ContentCandidate(NamedTuple):
    id: UUID
    topic_key: TopicKey
    subtopic_key: str


@dataclass(frozen=True)
class LessonHistory:
    """When a user was last served each topic and subtopic."""

    topic_times: dict[TopicKey, datetime]
    subtopic_times: dict[str, datetime]

    def get_topic_time(self, topic_key: TopicKey) -> datetime:
        return self.topic_times.get(topic_key, NEVER)

    def get_subtopic_time(self, subtopic_key: str) -> datetime:
        return self.subtopic_times.get(subtopic_key, NEVER)


def build_history(served_lessons: Iterable[ServedLesson]) -> LessonHistory:
    ordered_lessons = sorted(served_lessons, key=lambda lesson: lesson.served_at)
    return LessonHistory(
        topic_times={lesson.topic_key: lesson.served_at for lesson in ordered_lessons},
        subtopic_times={lesson.subtopic_key: lesson.served_at for lesson in ordered_lessons},
    )


def choose_stock_content(
    candidates: Sequence[ContentCandidate], topic_keys: Collection[TopicKey], history: LessonHistory
) -> ContentCandidate | None:
    """Prefer an unseen content of `topic_keys`, then any unseen one, then the least recently seen.

    Unseen contents follow the topic rotation. Remaining ties keep the order of `candidates`.
    """
    return min(
        candidates,
        key=lambda candidate: (
            history.get_subtopic_time(candidate.subtopic_key),
            candidate.topic_key not in topic_keys,
            history.get_topic_time(candidate.topic_key),
        ),
        default=None,
    )
