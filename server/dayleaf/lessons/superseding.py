from collections.abc import Collection
from datetime import datetime

from sqlalchemy import and_, func, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.clock import get_local_date
from dayleaf.lessons.models import Lesson, LessonKind
from dayleaf.lessons.queries import CAN_EARN_POINTS, IS_CURRENT, SameDateLesson
from dayleaf.topics import TopicKey
from dayleaf.users.models import User

MAX_SUPERSEDED_PER_DATE = 2

SUPERSEDED_COUNT = (
    select(func.count(SameDateLesson.superseded_at))
    .where(SameDateLesson.user_id == Lesson.user_id, SameDateLesson.local_date == Lesson.local_date)
    .scalar_subquery()
)


async def supersede_outdated_lessons(
    database: AsyncSession,
    user: User,
    current_time: datetime,
    *,
    is_language_changed: bool,
    dropped_topic_keys: Collection[TopicKey],
) -> None:
    """Withdraw today's daily lesson after a profile change, unless it has an attempt.

    The next request for the daily lesson creates its replacement. The caller holds the user's lock.
    """
    is_outdated = or_(
        Lesson.topic_key.in_(dropped_topic_keys),
        and_(literal(is_language_changed), Lesson.language != user.language),
    )
    await database.execute(
        update(Lesson)
        .where(
            Lesson.user_id == user.id,
            Lesson.kind == LessonKind.DAILY,
            IS_CURRENT,
            CAN_EARN_POINTS,
            SUPERSEDED_COUNT < MAX_SUPERSEDED_PER_DATE,
            is_outdated,
        )
        .values(superseded_at=current_time)
        .execution_options(synchronize_session=False),
        {"today": get_local_date(current_time, user.timezone)},
    )
