from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from dayleaf.billing.dependencies import PremiumUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.extra_lessons.service import ensure_extra_lesson
from dayleaf.lessons.reading import serve_lesson
from dayleaf.lessons.schemas import LessonResponse
from dayleaf.schemas import RequestModel
from dayleaf.topics import TopicKey

router = APIRouter(prefix="/v1/lessons/extra", tags=["lessons"])


class ExtraLessonRequest(RequestModel):
    id: UUID | None = Field(
        default=None,
        description="Becomes the lesson's id. Sending it again returns or retries that lesson.",
    )
    topic_key: TopicKey | None = Field(
        default=None, description="Any topic; null takes the next one of the user's rotation."
    )


@router.post("")
async def create_extra_lesson(
    user: PremiumUser,
    database: Database,
    context: Context,
    current_time: CurrentTime,
    body: ExtraLessonRequest = ExtraLessonRequest(),  # noqa: B008
) -> LessonResponse:
    lesson_id = await ensure_extra_lesson(
        database,
        user,
        body.id,
        body.topic_key,
        current_time,
        can_generate=context.services.can_generate,
    )
    return await serve_lesson(database, user.id, lesson_id, current_time)
