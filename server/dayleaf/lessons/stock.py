"""Keeps the stock contents in the database equal to the catalog's files."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.generation.catalog import StockLesson, load_catalog
from dayleaf.lessons.batches import BATCH_SIZE
from dayleaf.lessons.content_values import build_content_values
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent
from dayleaf.lessons.withdrawal import propagate_withdrawals
from dayleaf.services import Services

SELECT_STOCK_CONTENTS = select(LessonContent.__table__).where(
    LessonContent.source == ContentSource.STOCK
)


async def store_stock_contents(context: AppContext) -> None:
    """An edited file gets a new row, so that lessons served earlier never play its new audio."""
    missing = {(item.language, item.topic_key, item.subtopic_key): item for item in load_catalog()}
    outdated_ids = []
    async with context.session_factory() as database:
        for content in await database.execute(SELECT_STOCK_CONTENTS):
            key = (content.language, content.topic_key, content.subtopic_key)
            if key in missing and has_same_text(content, missing[key]):
                del missing[key]
            else:
                outdated_ids.append(content.id)
    for content_id in outdated_ids:
        await detach_copies(context, content_id)
    async with context.session_factory.begin() as database:
        await database.execute(delete(LessonContent).where(LessonContent.id.in_(outdated_ids)))
        await insert_contents(database, context.services, ContentSource.STOCK, missing.values())


async def detach_copies(context: AppContext, content_id: UUID) -> None:
    """Do in batches what deleting the content would do in one statement, which could time out."""
    # A detached copy no longer receives its content's `withdrawn_at`.
    await propagate_withdrawals(context)
    batch_ids = (
        select(Lesson.id)
        .where(Lesson.content_id == content_id)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    statement = update(Lesson).where(Lesson.id.in_(batch_ids)).values(content_id=None)
    async with context.autocommit_engine.connect() as connection:
        while (await connection.execute(statement)).rowcount:
            pass


def has_same_text(content: Row[Any], lesson: StockLesson) -> bool:
    return all(getattr(content, name) == value for name, value in lesson.draft.model_dump().items())


async def insert_contents(
    database: AsyncSession,
    services: Services,
    source: ContentSource,
    lessons: Iterable[StockLesson],
) -> None:
    rows = [
        build_content_values(
            services, source, lesson.topic_key, lesson.subtopic_key, lesson.language, lesson.draft
        )
        for lesson in lessons
    ]
    if rows:
        await database.execute(insert(LessonContent).on_conflict_do_nothing(), rows)
