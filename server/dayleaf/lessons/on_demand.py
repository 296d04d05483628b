"""Finds, creates or retries the lesson that a user is waiting for."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_local_date
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.lifecycle import (
    ON_DEMAND_TIMEOUT,
    assign_contents,
    build_generating_lesson,
    resume_on_demand,
)
from dayleaf.lessons.models import Lesson, LessonKind, LessonStatus
from dayleaf.lessons.queries import IS_CURRENT
from dayleaf.lessons.rules import choose_topic
from dayleaf.lessons.selection import Learner, load_learners
from dayleaf.topics import TopicKey
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User

SELECT_DAILY_LESSON = (
    select(Lesson)
    .where(Lesson.user_id == bindparam("user_id"), Lesson.kind == LessonKind.DAILY, IS_CURRENT)
    .order_by(Lesson.local_date)
    .limit(1)
)


async def ensure_daily_lesson(
    database: AsyncSession, user: User, current_time: datetime, *, can_generate: bool
) -> UUID:
    """Return the id of today's daily lesson, which is created if missing and retried if failed."""
    await lock_user(database, user.id)
    today = get_local_date(current_time, user.timezone)
    lesson = await database.scalar(SELECT_DAILY_LESSON, {"user_id": user.id, "today": today})
    if lesson is None:
        return await create_lesson(
            database, user, LessonKind.DAILY, None, current_time, can_generate=can_generate
        )
    if lesson.status is not LessonStatus.READY:
        await resume_lesson(database, lesson, current_time, can_generate=can_generate)
    return lesson.id


async def create_lesson(
    database: AsyncSession,
    user: User,
    kind: LessonKind,
    topic_key: TopicKey | None,
    current_time: datetime,
    *,
    can_generate: bool,
    lesson_id: UUID | None = None,
) -> UUID:
    """Create a lesson for today, on `topic_key` or else the next topic of the user's rotation.

    It is ready at once if a content suits the user, and is otherwise left for the worker to
    generate. The caller holds the user's lock.
    """
    learners = await load_learners(database, [user.id])
    learner = learners[user.id]
    if topic_key is None and not learner.topic_keys:
        raise ApiError(ErrorCode.TOPICS_REQUIRED, "topic_keys is empty; set it with PATCH /v1/me")
    lesson = build_generating_lesson(
        user_id=user.id,
        kind=kind,
        local_date=get_local_date(current_time, user.timezone),
        language=user.language,
        topic_key=topic_key or choose_topic(learner.topic_keys, learner.history),
        current_time=current_time,
        timeout=ON_DEMAND_TIMEOUT,
        lesson_id=lesson_id,
    )
    await assign_content(database, lesson, learners, current_time, can_generate=can_generate)
    return lesson.id


async def resume_lesson(
    database: AsyncSession, lesson: Lesson, current_time: datetime, *, can_generate: bool
) -> None:
    """Retry a failed lesson, or keep waiting for a generating one, under its user's lock."""
    learners = await load_learners(database, [lesson.user_id])
    resume_on_demand(lesson, current_time)
    await assign_content(database, lesson, learners, current_time, can_generate=can_generate)


async def assign_content(
    database: AsyncSession,
    lesson: Lesson,
    learners: dict[UUID, Learner],
    current_time: datetime,
    *,
    can_generate: bool,
) -> None:
    """Raise `lesson_unavailable` if there is neither a content nor a model to wait for."""
    await assign_contents(database, [lesson], learners, current_time, can_generate=can_generate)
    if lesson.status is not LessonStatus.READY and not can_generate:
        raise ApiError(ErrorCode.LESSON_UNAVAILABLE, "the stock catalog is not loaded")
