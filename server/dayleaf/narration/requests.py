"""Marks the contents whose audio a lesson needs. Unused contents are never narrated."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.lessons.models import AudioStatus, Lesson, LessonContent

SELECT_CONTENT_IDS = select(Lesson.content_id).where(
    Lesson.id == any_(bindparam("lesson_ids", type_=ARRAY(Uuid)))
)
# A locked row is being marked by another transaction; skipping it avoids waits and deadlocks.
LOCK_PENDING_CONTENTS = (
    select(LessonContent.id)
    .where(
        LessonContent.id.in_(SELECT_CONTENT_IDS),
        LessonContent.audio_status == AudioStatus.PENDING,
    )
    .with_for_update(key_share=True, skip_locked=True)
)
REQUEST_NARRATION = (
    update(LessonContent)
    .where(LessonContent.id.in_(LOCK_PENDING_CONTENTS))
    .values(narration_due_at=bindparam("due_at"))
    .execution_options(synchronize_session=False)
)


async def request_narration(
    database: AsyncSession, lesson_ids: Sequence[UUID], current_time: datetime
) -> None:
    """Put the lessons' pending contents at the front of the queue, even if already queued."""
    if lesson_ids:
        await database.execute(
            REQUEST_NARRATION, {"lesson_ids": lesson_ids, "due_at": current_time}
        )
