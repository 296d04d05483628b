"""Creates or retries a Premium user's extra lesson, within the daily cap."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.limits import MAX_EXTRA_LESSONS_PER_DAY
from dayleaf.clock import get_local_date
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import Lesson, LessonKind, LessonStatus
from dayleaf.lessons.on_demand import create_lesson, resume_lesson
from dayleaf.topics import TopicKey
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User


async def ensure_extra_lesson(
    database: AsyncSession,
    user: User,
    lesson_id: UUID | None,
    topic_key: TopicKey | None,
    current_time: datetime,
    *,
    can_generate: bool,
) -> UUID:
    """Return the id of an extra lesson, which is created if missing and retried if failed."""
    await lock_user(database, user.id)
    lesson = await _find_requested_lesson(database, user, lesson_id, topic_key, current_time)
    if lesson is None:
        await _check_daily_cap(database, user, current_time)
        return await create_lesson(
            database,
            user,
            LessonKind.EXTRA,
            topic_key,
            current_time,
            can_generate=can_generate,
            lesson_id=lesson_id,
        )
    if lesson.status is LessonStatus.FAILED:
        await _check_daily_cap(database, user, current_time)
        # It counts towards the date of the retry.
        lesson.local_date = max(lesson.local_date, get_local_date(current_time, user.timezone))
    if lesson.status is not LessonStatus.READY:
        await resume_lesson(database, lesson, current_time, can_generate=can_generate)
    return lesson.id


async def _find_requested_lesson(
    database: AsyncSession,
    user: User,
    lesson_id: UUID | None,
    topic_key: TopicKey | None,
    current_time: datetime,
) -> Lesson | None:
    """Without `lesson_id`, a request retries today's failed lesson on its topic, if any."""
    if lesson_id is not None:
        lesson = await database.get(Lesson, lesson_id)
        if lesson and (lesson.user_id != user.id or lesson.kind is not LessonKind.EXTRA):
            raise ApiError(ErrorCode.INVALID_REQUEST, f"id {lesson_id} names another lesson")
        return lesson
    statement = select(Lesson).where(
        Lesson.user_id == user.id,
        Lesson.kind == LessonKind.EXTRA,
        Lesson.status == LessonStatus.FAILED,
        Lesson.local_date >= get_local_date(current_time, user.timezone),
    )
    if topic_key is not None:
        statement = statement.where(Lesson.topic_key == topic_key)
    return (await database.scalars(statement.limit(1))).first()


async def _check_daily_cap(database: AsyncSession, user: User, current_time: datetime) -> None:
    today = get_local_date(current_time, user.timezone)
    day_start = datetime.combine(today, time.min, ZoneInfo(user.timezone))
    result = await database.execute(
        select(func.count()).where(
            Lesson.user_id == user.id,
            Lesson.kind == LessonKind.EXTRA,
            Lesson.status != LessonStatus.FAILED,
            Lesson.superseded_at.is_(None),
            # After a time zone change, today's lessons can carry a later or an earlier date.
            or_(Lesson.local_date >= today, Lesson.created_at >= day_start),
        )
    )
    if result.scalar_one() >= MAX_EXTRA_LESSONS_PER_DAY:
        message = f"a day allows {MAX_EXTRA_LESSONS_PER_DAY} extra lessons"
        raise ApiError(ErrorCode.EXTRA_LESSON_LIMIT_REACHED, message)
