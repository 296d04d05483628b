"""Finds what a report is about, among the things that its reporter can see."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.chat.models import ChatMessage, ChatRole
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import Lesson, LessonStatus, QuizQuestion
from dayleaf.reports.models import ReportTargetType
from dayleaf.users.models import User

TARGET_ID = bindparam("target_id", type_=Uuid)
REPORTER_ID = bindparam("reporter_id", type_=Uuid)
IS_OWN_LESSON = (Lesson.user_id == REPORTER_ID) & (Lesson.status == LessonStatus.READY)
# PostgreSQL arrays start at index 1.
CORRECT_OPTION = QuizQuestion.options[QuizQuestion.correct_index + 1]

# Each statement selects the target's text and the content that a report of it counts against.
SELECT_TARGET_BY_TYPE = {
    ReportTargetType.USER: select(User.display_name, null()).where(
        User.id == TARGET_ID, User.id != REPORTER_ID
    ),
    ReportTargetType.LESSON: select(Lesson.title, Lesson.content_id).where(
        Lesson.id == TARGET_ID, IS_OWN_LESSON
    ),
    ReportTargetType.QUESTION: (
        select(func.concat_ws(" | ", QuizQuestion.prompt, CORRECT_OPTION), Lesson.content_id)
        .join_from(QuizQuestion, Lesson)
        .where(QuizQuestion.id == TARGET_ID, IS_OWN_LESSON)
    ),
    # A reply is written for one user, so its report says nothing about the lesson's content.
    ReportTargetType.REPLY: (
        select(ChatMessage.text, null())
        .join_from(ChatMessage, Lesson)
        .where(ChatMessage.id == TARGET_ID, ChatMessage.role == ChatRole.COMPANION, IS_OWN_LESSON)
    ),
}


@dataclass(frozen=True)
class ReportTarget:
    type: ReportTargetType
    id: UUID
    text: str
    content_id: UUID | None


async def load_target(
    database: AsyncSession, reporter_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> ReportTarget:
    result = await database.execute(
        SELECT_TARGET_BY_TYPE[target_type], {"target_id": target_id, "reporter_id": reporter_id}
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"{target_type} {target_id} cannot be reported")
    text, content_id = row
    return ReportTarget(target_type, target_id, text, content_id)
