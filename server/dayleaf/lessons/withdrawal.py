"""Withdraws and restores a content.

A content can have a copy for every user, so the worker updates the copies, in batches.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import case, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LessonWithdrawnEvent
from dayleaf.lessons.batches import BATCH_SIZE
from dayleaf.lessons.models import Lesson, LessonContent

LOCK_PENDING_CONTENT = (
    select(LessonContent)
    .where(LessonContent.has_outdated_copies)
    .limit(1)
    .with_for_update(key_share=True)
)
IS_UNATTEMPTED = Lesson.completed_at.is_(None) & Lesson.superseded_at.is_(None)


async def lock_content(database: AsyncSession, content_id: UUID) -> LessonContent:
    """Wait for copies in progress, and block new ones until the transaction ends."""
    content = await database.scalar(
        select(LessonContent).where(LessonContent.id == content_id).with_for_update()
    )
    if content is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"content {content_id} does not exist")
    return content


def withdraw_content(content: LessonContent, current_time: datetime) -> None:
    """Give the locked `content` to no further lesson."""
    if content.withdrawn_at is None:
        content.withdrawn_at = current_time
        content.has_outdated_copies = True


def restore_content(content: LessonContent) -> None:
    """Serve the locked `content` again. Superseded copies have been replaced, and stay so."""
    content.withdrawn_at = None
    content.has_outdated_copies = True


async def propagate_withdrawals(context: AppContext) -> None:
    """Give every copy the `withdrawn_at` of its content."""
    while True:
        async with context.session_factory.begin() as database:
            content = await database.scalar(LOCK_PENDING_CONTENT)
            if content is None:
                return
            await update_copy_batch(database, content)


async def update_copy_batch(database: AsyncSession, content: LessonContent) -> None:
    """A withdrawal also supersedes the copies without an attempt."""
    withdrawn_at = content.withdrawn_at
    select_outdated_ids = select(Lesson.id).where(
        Lesson.content_id == content.id, Lesson.withdrawn_at.is_distinct_from(withdrawn_at)
    )
    lesson_ids = (await database.scalars(select_outdated_ids.limit(BATCH_SIZE))).all()
    content.has_outdated_copies = len(lesson_ids) == BATCH_SIZE
    user_ids = await database.scalars(
        update(Lesson)
        .where(Lesson.id.in_(lesson_ids))
        .values(
            withdrawn_at=withdrawn_at,
            superseded_at=case((IS_UNATTEMPTED, withdrawn_at), else_=Lesson.superseded_at),
        )
        .returning(Lesson.user_id)
    )
    if withdrawn_at is not None:
        await publish_event(database, set(user_ids), LessonWithdrawnEvent())
