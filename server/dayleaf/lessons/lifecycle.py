"""A lesson's status: generating, then ready or failed. Callers hold the locks of the users."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.languages import Language
from dayleaf.lessons.copying import build_lesson_values, build_question_values
from dayleaf.lessons.models import Lesson, LessonContent, LessonKind, LessonStatus, QuizQuestion
from dayleaf.lessons.selection import Learner, select_contents
from dayleaf.topics import TopicKey

ON_DEMAND_TIMEOUT = timedelta(seconds=30)
# Applies while no user is waiting.
BACKGROUND_TIMEOUT = timedelta(minutes=30)
RETRY_DELAY = timedelta(minutes=1)


def build_generating_lesson(
    *,
    user_id: UUID,
    kind: LessonKind,
    local_date: date,
    language: Language,
    topic_key: TopicKey,
    current_time: datetime,
    timeout: timedelta,
    lesson_id: UUID | None = None,
) -> Lesson:
    return Lesson(
        id=lesson_id or uuid4(),
        user_id=user_id,
        kind=kind,
        local_date=local_date,
        language=language,
        topic_key=topic_key,
        status=LessonStatus.GENERATING,
        status_expires_at=current_time + timeout,
        failure_count=0,
        created_at=current_time,
    )


def record_failure(lesson: Lesson, current_time: datetime) -> None:
    lesson.status = LessonStatus.FAILED
    lesson.failure_count += 1
    # Only its user retries an extra lesson, because a retry counts towards the daily cap.
    is_retried = lesson.kind is LessonKind.DAILY
    lesson.status_expires_at = current_time + RETRY_DELAY if is_retried else None


def expire_status(lesson: Lesson, current_time: datetime) -> None:
    if lesson.status is LessonStatus.GENERATING:
        record_failure(lesson, current_time)
    else:
        lesson.status = LessonStatus.GENERATING
        lesson.status_expires_at = current_time + BACKGROUND_TIMEOUT


def resume_on_demand(lesson: Lesson, current_time: datetime) -> None:
    """Keep an unfinished lesson generating for at most ON_DEMAND_TIMEOUT from now."""
    deadline = current_time + ON_DEMAND_TIMEOUT
    if lesson.status is LessonStatus.GENERATING and lesson.status_expires_at is not None:
        if lesson.status_expires_at > current_time:
            deadline = min(deadline, lesson.status_expires_at)
        else:
            # Counted here too, so that a user reaches a stock lesson while no worker runs.
            record_failure(lesson, current_time)
    lesson.status = LessonStatus.GENERATING
    lesson.status_expires_at = deadline


async def assign_contents(
    database: AsyncSession,
    lessons: Sequence[Lesson],
    learners: dict[UUID, Learner],
    current_time: datetime,
    *,
    can_generate: bool,
) -> list[Lesson]:
    """Store the unfinished `lessons`, and return those that received a content and are ready."""
    with database.no_autoflush:
        content_ids = await select_contents(
            database, lessons, learners, current_time, can_generate=can_generate
        )
        contents = await lock_contents(database, set(content_ids.values()))

    ready_lessons, question_rows = [], []
    for lesson in lessons:
        if lesson.id in content_ids and (content := contents.get(content_ids[lesson.id])):
            expected_topic_keys = {lesson.topic_key, *learners[lesson.user_id].topic_keys}
            lesson.is_off_topic = content.topic_key not in expected_topic_keys
            for name, value in build_lesson_values(content).items():
                setattr(lesson, name, value)
            question_rows += build_question_values(content, lesson.id)
            ready_lessons.append(lesson)

    # The ORM batches consecutive rows that set the same columns.
    database.add_all(ready_lessons)
    database.add_all(lessons)
    await database.flush()
    if question_rows:
        await database.execute(insert(QuizQuestion), question_rows)
    return ready_lessons


async def lock_contents(
    database: AsyncSession, content_ids: set[UUID]
) -> dict[UUID, LessonContent]:
    """Load the contents and keep them from being deleted or withdrawn before the commit."""
    if not content_ids:
        return {}
    contents = await database.scalars(
        select(LessonContent)
        .where(LessonContent.id.in_(content_ids), LessonContent.withdrawn_at.is_(None))
        .with_for_update(read=True, key_share=True)
    )
    return {content.id: content for content in contents}
