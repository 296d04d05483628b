"""Lists and searches a user's lessons."""

from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import IS_LISTED, Lesson
from dayleaf.lessons.queries import SUMMARY_COLUMNS
from dayleaf.lessons.schemas import LessonSummary
from dayleaf.lessons.search_text import normalize_search_text
from dayleaf.library.schemas import LibraryPage
from dayleaf.topics import TopicKey

PAGE_SIZE = 20
NEWEST_FIRST = (Lesson.created_at.desc(), Lesson.id.desc())


async def load_library_page(
    database: AsyncSession,
    user_id: UUID,
    *,
    topic_key: TopicKey | None,
    search: str,
    cursor: UUID | None,
) -> LibraryPage:
    """Return the lessons older than the lesson `cursor` that hold every word of `search`."""
    # Reads only ix_lessons_library, so a search never visits the rows that it rejects.
    matching_ids = select(Lesson.id).where(Lesson.user_id == user_id, IS_LISTED)
    if topic_key is not None:
        matching_ids = matching_ids.where(Lesson.topic_key == topic_key)
    for word in normalize_search_text(search).split():
        matching_ids = matching_ids.where(Lesson.search_text.contains(word, autoescape=True))
    if cursor is not None:
        created_at = await database.scalar(
            select(Lesson.created_at).where(Lesson.id == cursor, Lesson.user_id == user_id)
        )
        if created_at is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"cursor {cursor} names no lesson")
        matching_ids = matching_ids.where(
            tuple_(Lesson.created_at, Lesson.id) < (created_at, cursor)
        )

    page_ids = matching_ids.order_by(*NEWEST_FIRST).limit(PAGE_SIZE + 1).correlate(None)
    result = await database.execute(
        select(*SUMMARY_COLUMNS).where(Lesson.id.in_(page_ids)).order_by(*NEWEST_FIRST)
    )
    rows = result.all()
    lessons = [LessonSummary.model_validate(row) for row in rows[:PAGE_SIZE]]
    return LibraryPage(
        lessons=lessons, next_cursor=lessons[-1].id if len(rows) > PAGE_SIZE else None
    )
