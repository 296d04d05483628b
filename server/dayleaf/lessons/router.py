from uuid import UUID

from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.lessons.on_demand import ensure_daily_lesson
from dayleaf.lessons.reading import serve_lesson
from dayleaf.lessons.schemas import LessonResponse

router = APIRouter(prefix="/v1/lessons", tags=["lessons"])


@router.post("/daily")
async def create_daily_lesson(
    user: CurrentUser, database: Database, context: Context, current_time: CurrentTime
) -> LessonResponse:
    """Return today's daily lesson. It is created if missing, and retried if it has failed."""
    lesson_id = await ensure_daily_lesson(
        database, user, current_time, can_generate=context.services.can_generate
    )
    return await serve_lesson(database, user.id, lesson_id, current_time)


@router.get("/{lesson_id}")
async def get_lesson(
    lesson_id: UUID, user: CurrentUser, database: Database, current_time: CurrentTime
) -> LessonResponse:
    return await serve_lesson(database, user.id, lesson_id, current_time)
