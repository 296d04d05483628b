"""Takes a content out of service, and puts it back."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LessonWithdrawnEvent
from dayleaf.lessons.models import Lesson, LessonContent


async def lock_content(database: AsyncSession, content_id: UUID) -> LessonContent:
    """Wait for copies in progress, and block new ones until the transaction ends."""
    content = await database.scalar(
        select(LessonContent).where(LessonContent.id == content_id).with_for_update()
    )
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"content {content_id} does not exist")
    return content


async def withdraw_content(
    database: AsyncSession, content: LessonContent, current_time: datetime
) -> None:
    """Mark the locked `content` and its copies, and supersede the copies without an attempt."""
    if content.withdrawn_at is not None:
        return
    content.withdrawn_at = current_time
    update_copies = update(Lesson).where(Lesson.content_id == content.id)
    user_ids = await database.scalars(
        update_copies.values(withdrawn_at=current_time).returning(Lesson.user_id)
    )
    await database.execute(
        update_copies.where(Lesson.completed_at.is_(None), Lesson.superseded_at.is_(None)).values(
            superseded_at=current_time
        )
    )
    await publish_event(database, set(user_ids), LessonWithdrawnEvent())


async def restore_content(database: AsyncSession, content: LessonContent) -> None:
    """Serve the locked `content` again. Superseded copies have been replaced, and stay so."""
    content.withdrawn_at = None
    await database.execute(
        update(Lesson).where(Lesson.content_id == content.id).values(withdrawn_at=None)
    )
