"""The worker's updates of lessons that still have no content."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy import ColumnElement, select

from dayleaf.context import AppContext
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import LessonReadyEvent
from dayleaf.lessons.batches import split_batches
from dayleaf.lessons.lifecycle import assign_contents, expire_status
from dayleaf.lessons.models import Lesson
from dayleaf.lessons.queries import IS_AWAITING_CONTENT
from dayleaf.lessons.selection import load_learners
from dayleaf.narration.requests import request_narration
from dayleaf.statements import ANY_USER_ID
from dayleaf.users.locking import lock_users


async def update_awaiting_lessons(
    context: AppContext,
    condition: ColumnElement[bool],
    transition: Callable[[Lesson, datetime], None] | None = None,
) -> None:
    """Apply `transition` to the matching lessons, then give each a content if one suits."""
    async with context.session_factory() as database:
        statement = select(Lesson.user_id).where(IS_AWAITING_CONTENT, condition).distinct()
        user_ids = (await database.scalars(statement)).all()

    for batch in split_batches(user_ids):
        current_time = context.services.clock.get_current_time()
        async with context.session_factory.begin() as database:
            await lock_users(database, batch)
            learners = await load_learners(database, batch)
            result = await database.scalars(
                select(Lesson).where(Lesson.user_id == ANY_USER_ID, IS_AWAITING_CONTENT, condition),
                {"user_ids": batch},
            )
            lessons = result.all()
            if transition is not None:
                for lesson in lessons:
                    transition(lesson, current_time)
            ready_lessons = await assign_contents(
                database,
                lessons,
                learners,
                current_time,
                can_generate=context.services.can_generate,
            )
            await request_narration(database, [lesson.id for lesson in ready_lessons], current_time)
            for lesson in ready_lessons:
                await publish_event(
                    database, [lesson.user_id], LessonReadyEvent(lesson_id=lesson.id)
                )


async def expire_lesson_statuses(context: AppContext) -> None:
    """Fail the lessons whose generation is overdue, and retry failed daily lessons."""
    current_time = context.services.clock.get_current_time()
    await update_awaiting_lessons(context, Lesson.status_expires_at <= current_time, expire_status)
