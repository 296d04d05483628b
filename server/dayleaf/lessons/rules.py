"""Topic rotation and content selection, as pure functions of a user's history."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from dayleaf.topics import TopicKey

# The local dates of two time zones differ by at most two days (UTC-12 to UTC+14).
MAX_DATE_DIFFERENCE = timedelta(days=2)
# No subtopic repeats within 90 days; the extra day makes that hold for local dates too.
SUBTOPIC_REPEAT_INTERVAL = timedelta(days=91)
NEVER = datetime.min.replace(tzinfo=UTC)


class ContentCandidate(NamedTuple):
    id: UUID
    topic_key: TopicKey
    subtopic_key: str


@dataclass(frozen=True)
class LessonHistory:
    """When a user was last served each topic and subtopic."""

    topic_times: dict[TopicKey, datetime] = field(default_factory=dict)
    subtopic_times: dict[str, datetime] = field(default_factory=dict)

    def get_topic_time(self, topic_key: TopicKey) -> datetime:
        return self.topic_times.get(topic_key, NEVER)

    def get_subtopic_time(self, subtopic_key: str) -> datetime:
        return self.subtopic_times.get(subtopic_key, NEVER)

    def add_content(self, content: ContentCandidate, served_at: datetime) -> None:
        self.topic_times[content.topic_key] = served_at
        self.subtopic_times[content.subtopic_key] = served_at


def choose_topic(topic_keys: Iterable[TopicKey], history: LessonHistory) -> TopicKey:
    """Return the least recently served topic, which is never one of the last n-1 of n topics."""
    return min(topic_keys, key=history.get_topic_time)


def choose_generated_content(
    candidates: Sequence[ContentCandidate], history: LessonHistory, current_time: datetime
) -> ContentCandidate | None:
    """Prefer the first unseen content, then the least recently seen one that may be repeated."""
    for candidate in candidates:
        if candidate.subtopic_key not in history.subtopic_times:
            return candidate
    oldest = min(
        candidates, key=lambda item: history.get_subtopic_time(item.subtopic_key), default=None
    )
    cutoff_time = current_time - SUBTOPIC_REPEAT_INTERVAL
    if oldest and history.get_subtopic_time(oldest.subtopic_key) < cutoff_time:
        return oldest
    return None


def choose_stock_content(
    candidates: Sequence[ContentCandidate],
    topic_keys: Collection[TopicKey],
    history: LessonHistory,
    preferred_topic_key: TopicKey | None = None,
) -> ContentCandidate | None:
    """Prefer an unseen content of `topic_keys`, then any unseen one, then the least recently seen.

    Among unseen contents `preferred_topic_key` comes first, then the topic rotation applies.
    Remaining ties keep the order of `candidates`.
    """
    return min(
        candidates,
        key=lambda candidate: (
            history.get_subtopic_time(candidate.subtopic_key),
            candidate.topic_key != preferred_topic_key,
            candidate.topic_key not in topic_keys,
            history.get_topic_time(candidate.topic_key),
        ),
        default=None,
    )
