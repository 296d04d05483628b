"""Loads the inputs of the selection rules and applies them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.languages import Language
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent, LessonStatus
from dayleaf.lessons.rules import (
    ContentCandidate,
    LessonHistory,
    ServedLesson,
    build_history,
    choose_stock_content,
)
from dayleaf.topics import TopicKey
from dayleaf.users.models import User

# A lesson that was superseded before its quiz stays unseen, so that a language change serves the
# same subtopic in the new language.
IS_SEEN = (Lesson.status == LessonStatus.READY) & or_(
    Lesson.superseded_at.is_(None), Lesson.completed_at.is_not(None)
)


async def load_history(database: AsyncSession, user_id: UUID) -> LessonHistory:
    rows = await database.execute(
        select(Lesson.topic_key, Lesson.subtopic_key, func.max(Lesson.created_at))
        .where(Lesson.user_id == user_id, IS_SEEN)
        .group_by(Lesson.topic_key, Lesson.subtopic_key)
    )
    return build_history(map(ServedLesson._make, rows))


async def load_stock_candidates(
    database: AsyncSession, language: Language
) -> list[ContentCandidate]:
    """Return the stock contents in `language`, or the English ones if it has none."""
    rows = await database.execute(
        select(LessonContent.id, LessonContent.topic_key, LessonContent.subtopic_key)
        .where(LessonContent.source == ContentSource.STOCK, LessonContent.language == language)
        .order_by(LessonContent.subtopic_key)
    )
    candidates = list(map(ContentCandidate._make, rows))
    if not candidates and language is not Language.EN:
        return await load_stock_candidates(database, Language.EN)
    return candidates


async def select_stock_content(
    database: AsyncSession, user: User, topic_keys: Collection[TopicKey]
) -> LessonContent:
    candidate = choose_stock_content(
        await load_stock_candidates(database, user.language),
        topic_keys,
        await load_history(database, user.id),
    )
    if candidate is None:
        raise ApiError(ErrorCode.LESSON_UNAVAILABLE, "the stock catalog is not loaded")
    return await database.get_one(LessonContent, candidate.id)
