from uuid import UUID

from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.lessons.daily import ensure_daily_lesson
from dayleaf.lessons.reading import load_lesson
from dayleaf.lessons.schemas import LessonResponse

router = APIRouter(prefix="/v1/lessons", tags=["lessons"])


@router.post("/daily")
async def create_daily_lesson(
    user: CurrentUser, database: Database, current_time: CurrentTime
) -> LessonResponse:
    """Return today's daily lesson, creating it on the first call of the user's local date."""
    lesson_id = await ensure_daily_lesson(database, user, current_time)
    return await load_lesson(database, user.id, lesson_id)


@router.get("/{lesson_id}")
async def get_lesson(lesson_id: UUID, user: CurrentUser, database: Database) -> LessonResponse:
    return await load_lesson(database, user.id, lesson_id)
