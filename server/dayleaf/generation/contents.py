"""Generates one content for a topic and language, and passes the outcome to waiting lessons."""

import random
from typing import NamedTuple

import structlog
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.generation.pipeline import LessonGenerator, LessonRejectedError, LessonRequest
from dayleaf.integrations.language_model import LanguageModel
from dayleaf.languages import Language
from dayleaf.lessons.awaiting import update_awaiting_lessons
from dayleaf.lessons.content_values import build_content_values
from dayleaf.lessons.lifecycle import record_failure
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent, LessonStatus
from dayleaf.lessons.queries import IS_AWAITING_CONTENT
from dayleaf.topics import TopicKey

IS_GENERATED = LessonContent.source == ContentSource.GENERATED
IS_GENERATING = IS_AWAITING_CONTENT & (Lesson.status == LessonStatus.GENERATING)

logger = structlog.get_logger()


class ContentPool(NamedTuple):
    """The generated contents of one language and topic. One generation runs for it at a time."""

    language: Language
    topic_key: TopicKey

    @property
    def lease_name(self) -> str:
        return f"generation:{self.language}:{self.topic_key}"

    def match_lessons(self) -> ColumnElement[bool]:
        return (Lesson.language == self.language) & (Lesson.topic_key == self.topic_key)


async def generate_content(
    context: AppContext, model: LanguageModel, pool: ContentPool
) -> str | None:
    """Return the reason for a rejection, or None on success. The caller holds the pool's lease."""
    async with context.session_factory() as database:
        request = await build_lesson_request(database, pool)
    generator = LessonGenerator(model, context.settings.model_timeout_seconds)
    log = logger.bind(language=pool.language, topic_key=pool.topic_key)
    try:
        lesson = await generator.generate_lesson(request)
    except LessonRejectedError as error:
        log.warning("content_rejected", reason=error.reason, detail=str(error))
        await update_awaiting_lessons(context, pool.match_lessons() & IS_GENERATING, record_failure)
        return error.reason

    values = build_content_values(
        context.services,
        ContentSource.GENERATED,
        pool.topic_key,
        lesson.subtopic_key,
        pool.language,
        lesson,
    )
    async with context.session_factory.begin() as database:
        await database.execute(insert(LessonContent).values(values).on_conflict_do_nothing())
    log.info("content_generated", subtopic_key=lesson.subtopic_key)
    await update_awaiting_lessons(context, pool.match_lessons())
    return None


async def build_lesson_request(database: AsyncSession, pool: ContentPool) -> LessonRequest:
    """Prefer a subtopic that another language has, so that one subject keeps one key."""
    waiting_user_ids = select(Lesson.user_id).where(IS_AWAITING_CONTENT, pool.match_lessons())
    seen_keys = select(Lesson.subtopic_key).where(Lesson.user_id.in_(waiting_user_ids))
    is_reusable = func.bool_or(IS_GENERATED) & ~func.bool_or(
        (IS_GENERATED & (LessonContent.language == pool.language))
        | LessonContent.withdrawn_at.is_not(None)
    )
    result = await database.execute(
        select(
            LessonContent.subtopic_key, is_reusable & LessonContent.subtopic_key.not_in(seen_keys)
        )
        .where(LessonContent.topic_key == pool.topic_key)
        .group_by(LessonContent.subtopic_key)
        .order_by(func.min(LessonContent.created_at), LessonContent.subtopic_key)
    )
    rows = result.all()
    # None stays a choice, so that a subject which the model keeps failing cannot block the pool.
    subtopic_key = random.choice([None, *(key for key, can_reuse in rows if can_reuse)])
    excluded_keys = [] if subtopic_key else [key for key, _ in rows]
    return LessonRequest(pool.topic_key, pool.language, excluded_keys, subtopic_key)
