"""Gives seed users a past, through the same services that the API uses."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.schemas import AttemptRequest
from dayleaf.attempts.service import submit_attempt
from dayleaf.lessons.on_demand import ensure_daily_lesson
from dayleaf.lessons.reading import load_lesson
from dayleaf.users.models import User


async def complete_daily_lesson(
    database: AsyncSession, user: User, completed_at: datetime, *, wrong_count: int
) -> None:
    lesson_id = await ensure_daily_lesson(database, user, completed_at, can_generate=False)
    lesson = await load_lesson(database, user.id, lesson_id)
    answers = [
        (question.correct_index + (question.order < wrong_count)) % len(question.options)
        for question in lesson.questions
    ]
    request = AttemptRequest(
        id=uuid4(),
        lesson_id=lesson_id,
        answers=answers,
        completed_at=completed_at,
        timezone=user.timezone,
    )
    await submit_attempt(database, user, request, completed_at)
