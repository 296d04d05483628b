"""Loads a lesson with its questions and audio."""

from uuid import UUID

from sqlalchemy import JSON, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import AudioStatus, Lesson, LessonContent, QuizQuestion
from dayleaf.lessons.queries import CAN_EARN_POINTS, SUMMARY_COLUMNS
from dayleaf.lessons.schemas import LessonResponse

QUESTIONS = (
    select(
        func.coalesce(
            func.json_agg(
                aggregate_order_by(literal_column(QuizQuestion.__tablename__), QuizQuestion.order)
            ),
            func.json_build_array(),
            type_=JSON,
        )
    )
    .where(QuizQuestion.lesson_id == Lesson.id)
    .scalar_subquery()
)

SELECT_LESSON = (
    select(
        *SUMMARY_COLUMNS,
        Lesson.user_id,
        Lesson.body,
        Lesson.created_at,
        CAN_EARN_POINTS.label("can_earn_points"),
        LessonContent.audio_url,
        func.coalesce(LessonContent.audio_status, AudioStatus.DEVICE_VOICE).label("audio_status"),
        QUESTIONS.label("questions"),
    )
    .outerjoin_from(Lesson, LessonContent, LessonContent.id == Lesson.content_id)
    .where(Lesson.id == bindparam("lesson_id"), Lesson.user_id == bindparam("user_id"))
)


async def load_lesson(database: AsyncSession, user_id: UUID, lesson_id: UUID) -> LessonResponse:
    """Return the lesson, or raise `not_found` if it is missing or another user's."""
    result = await database.execute(SELECT_LESSON, {"lesson_id": lesson_id, "user_id": user_id})
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"lesson {lesson_id} does not exist")
    return LessonResponse.model_validate(row)
