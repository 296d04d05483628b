"""Counts a user's completed lessons by week and by topic."""

from collections import Counter
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.auth.sessions import Caller
from dayleaf.clock import get_local_date, get_monday
from dayleaf.lessons.models import Lesson
from dayleaf.progress.schemas import ExploredSubtopic, ProgressResponse, TopicProgress, WeekProgress
from dayleaf.review.queries import RETAINED_FACT_COUNT
from dayleaf.statements import USER_ID
from dayleaf.topics import TopicKey

WEEK_COUNT = 8
IS_COMPLETED = (Lesson.user_id == USER_ID) & Lesson.completed_at.is_not(None)

# Grouping twice lets PostgreSQL hash the rows; count(DISTINCT) would sort them.
SUBTOPIC_COUNTS = (
    select(Lesson.topic_key, func.count().label("lesson_count"))
    .where(IS_COMPLETED)
    .group_by(Lesson.topic_key, Lesson.subtopic_key)
    .subquery()
)
TOPIC_LESSON_COUNT = func.sum(SUBTOPIC_COUNTS.c.lesson_count).cast(Integer).label("lesson_count")
SELECT_TOPICS = (
    select(SUBTOPIC_COUNTS.c.topic_key, TOPIC_LESSON_COUNT, func.count().label("subtopic_count"))
    .group_by(SUBTOPIC_COUNTS.c.topic_key)
    .order_by(TOPIC_LESSON_COUNT.desc(), SUBTOPIC_COUNTS.c.topic_key)
)

SELECT_TOTALS = select(
    RETAINED_FACT_COUNT,
    select(Streak.best).where(Streak.user_id == USER_ID).scalar_subquery(),
    select(func.array_agg(Attempt.local_date))
    .where(
        Attempt.user_id == USER_ID,
        Attempt.local_date >= bindparam("first_date"),
        ~Attempt.is_retake,
    )
    .scalar_subquery(),
)

LATEST_SUBTOPIC_LESSONS = (
    select(Lesson.id.label("lesson_id"), Lesson.subtopic, Lesson.language, Lesson.completed_at)
    .where(IS_COMPLETED, Lesson.topic_key == bindparam("topic_key"))
    .ext(distinct_on(Lesson.subtopic_key))
    .order_by(Lesson.subtopic_key, Lesson.completed_at.desc())
    .subquery()
)
SELECT_SUBTOPICS = select(LATEST_SUBTOPIC_LESSONS).order_by(
    LATEST_SUBTOPIC_LESSONS.c.completed_at.desc()
)


def count_by_week(completed_dates: Iterable[date], week_starts: list[date]) -> list[WeekProgress]:
    # After westward travel a date can fall in next week; it is shown in the current one.
    counts = Counter(min(get_monday(day), week_starts[-1]) for day in completed_dates)
    return [WeekProgress(week_start=start, lesson_count=counts[start]) for start in week_starts]


async def load_progress(
    connection: AsyncConnection, caller: Caller, current_time: datetime
) -> ProgressResponse:
    monday = get_monday(get_local_date(current_time, caller.timezone))
    week_starts = [monday - timedelta(weeks=age) for age in reversed(range(WEEK_COUNT))]
    result = await connection.execute(
        SELECT_TOTALS, {"user_id": caller.id, "first_date": week_starts[0]}
    )
    retained_fact_count, best_streak, completed_dates = result.one()
    topic_rows = await connection.execute(SELECT_TOPICS, {"user_id": caller.id})
    topics = [TopicProgress.model_validate(row) for row in topic_rows]
    return ProgressResponse(
        best_streak=best_streak or 0,
        lesson_count=sum(topic.lesson_count for topic in topics),
        retained_fact_count=retained_fact_count,
        weeks=count_by_week(completed_dates or [], week_starts),
        topics=topics,
    )


async def load_subtopics(
    connection: AsyncConnection, user_id: UUID, topic_key: TopicKey
) -> list[ExploredSubtopic]:
    rows = await connection.execute(SELECT_SUBTOPICS, {"user_id": user_id, "topic_key": topic_key})
    return [ExploredSubtopic.model_validate(row) for row in rows]
