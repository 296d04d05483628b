"""Loads a lesson with its questions and audio."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, bindparam, case, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import AudioStatus, Lesson, LessonContent, LessonStatus, QuizQuestion
from dayleaf.lessons.queries import CAN_EARN_POINTS, SUMMARY_COLUMNS
from dayleaf.lessons.schemas import LessonResponse
from dayleaf.narration.requests import request_narration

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

# A ready lesson has no content row once that was deleted or replaced.
AUDIO_STATUS = func.coalesce(
    LessonContent.audio_status,
    case(
        (Lesson.status == LessonStatus.READY, AudioStatus.DEVICE_VOICE.value),
        else_=AudioStatus.PENDING.value,
    ),
)

SELECT_LESSON = (
    select(
        *SUMMARY_COLUMNS,
        Lesson.user_id,
        Lesson.body,
        Lesson.created_at,
        CAN_EARN_POINTS.label("can_earn_points"),
        LessonContent.audio_url,
        AUDIO_STATUS.label("audio_status"),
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


async def serve_lesson(
    database: AsyncSession, user_id: UUID, lesson_id: UUID, current_time: datetime
) -> LessonResponse:
    """Load the lesson for its user, and have its audio narrated if that is still missing."""
    lesson = await load_lesson(database, user_id, lesson_id)
    if lesson.status is LessonStatus.READY and lesson.audio_status is AudioStatus.PENDING:
        await request_narration(database, [lesson_id], current_time)
    return lesson
