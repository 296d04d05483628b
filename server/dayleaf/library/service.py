"""Lists and searches a user's lessons."""

import re
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Executable,
    Text,
    Uuid,
    all_,
    any_,
    bindparam,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import IS_LISTED, Lesson
from dayleaf.lessons.queries import SUMMARY_COLUMNS
from dayleaf.lessons.schemas import LessonSummary
from dayleaf.lessons.search_text import normalize_search_text
from dayleaf.library.schemas import LibraryPage
from dayleaf.statements import USER_ID
from dayleaf.topics import TopicKey

PAGE_SIZE = 20
NEWEST_FIRST = (Lesson.created_at.desc(), Lesson.id.desc())
LIKE_SPECIAL_CHARACTER = re.compile(r"[%_\\]")
CURSOR = bindparam("cursor", type_=Uuid)


def select_page(*conditions: ColumnElement[bool]) -> Executable:
    # Reads only ix_lessons_library, so a search never visits the rows that it rejects.
    page_ids = (
        select(Lesson.id)
        .where(
            Lesson.user_id == USER_ID,
            IS_LISTED,
            Lesson.topic_key == any_(bindparam("topic_keys", type_=ARRAY(Text))),
            Lesson.search_text.like(all_(bindparam("patterns", type_=ARRAY(Text)))),
            *conditions,
        )
        .order_by(*NEWEST_FIRST)
        .limit(PAGE_SIZE + 1)
        .correlate(None)
    )
    return select(*SUMMARY_COLUMNS).where(Lesson.id.in_(page_ids)).order_by(*NEWEST_FIRST)


SELECT_FIRST_PAGE = select_page()
SELECT_NEXT_PAGE = select_page(
    tuple_(Lesson.created_at, Lesson.id)
    < tuple_(bindparam("cursor_time", type_=DateTime(timezone=True)), CURSOR)
)
SELECT_CURSOR_TIME = select(Lesson.created_at).where(Lesson.id == CURSOR, Lesson.user_id == USER_ID)


async def load_cursor_time(connection: AsyncConnection, user_id: UUID, cursor: UUID) -> datetime:
    cursor_time = await connection.scalar(
        SELECT_CURSOR_TIME, {"user_id": user_id, "cursor": cursor}
    )
    if cursor_time is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"cursor {cursor} names no lesson")
    return cursor_time


async def load_library_page(
    connection: AsyncConnection,
    user_id: UUID,
    *,
    topic_key: TopicKey | None,
    search: str,
    cursor: UUID | None,
) -> LibraryPage:
    """Return the lessons older than the lesson `cursor` that hold every word of `search`."""
    words = normalize_search_text(search).split()
    parameters: dict[str, object] = {
        "user_id": user_id,
        "topic_keys": [topic_key] if topic_key else list(TopicKey),
        "patterns": ["%" + LIKE_SPECIAL_CHARACTER.sub(r"\\\g<0>", word) + "%" for word in words],
        "cursor": cursor,
    }
    statement = SELECT_FIRST_PAGE
    if cursor is not None:
        statement = SELECT_NEXT_PAGE
        parameters["cursor_time"] = await load_cursor_time(connection, user_id, cursor)
    rows = (await connection.execute(statement, parameters)).all()
    lessons = [LessonSummary.model_validate(row._asdict()) for row in rows[:PAGE_SIZE]]
    return LibraryPage(
        lessons=lessons, next_cursor=lessons[-1].id if len(rows) > PAGE_SIZE else None
    )
