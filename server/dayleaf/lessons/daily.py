"""Finds or creates a user's daily lesson."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_local_date
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.copying import build_lesson_values, build_question_values
from dayleaf.lessons.models import Lesson, LessonKind, QuizQuestion
from dayleaf.lessons.queries import IS_CURRENT
from dayleaf.lessons.selection import select_stock_content
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User
from dayleaf.users.topic_choices import load_topic_keys

SELECT_DAILY_LESSON_ID = (
    select(Lesson.id)
    .where(Lesson.user_id == bindparam("user_id"), Lesson.kind == LessonKind.DAILY, IS_CURRENT)
    .order_by(Lesson.local_date)
    .limit(1)
)


async def find_daily_lesson_id(database: AsyncSession, user_id: UUID, today: date) -> UUID | None:
    return await database.scalar(SELECT_DAILY_LESSON_ID, {"user_id": user_id, "today": today})


async def ensure_daily_lesson(database: AsyncSession, user: User, current_time: datetime) -> UUID:
    """Return the id of today's daily lesson, which is created if there is none."""
    await lock_user(database, user.id)
    today = get_local_date(current_time, user.timezone)
    if lesson_id := await find_daily_lesson_id(database, user.id, today):
        return lesson_id

    topic_keys = await load_topic_keys(database, user.id)
    if not topic_keys:
        raise ApiError(ErrorCode.TOPICS_REQUIRED, "topic_keys is empty; set it with PATCH /v1/me")
    content = await select_stock_content(database, user, topic_keys)
    lesson = Lesson(
        id=uuid4(),
        user_id=user.id,
        kind=LessonKind.DAILY,
        local_date=today,
        is_off_topic=content.topic_key not in topic_keys,
        created_at=current_time,
        **build_lesson_values(content),
    )
    database.add(lesson)
    await database.flush()
    await database.execute(insert(QuizQuestion), build_question_values(content, lesson.id))
    return lesson.id
