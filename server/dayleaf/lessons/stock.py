"""Keeps the stock contents in the database equal to the catalog's files."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import Row, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.context import AppContext
from dayleaf.generation.catalog import StockLesson, load_catalog
from dayleaf.lessons.content_values import build_content_values
from dayleaf.lessons.models import ContentSource, LessonContent
from dayleaf.services import Services

SELECT_STOCK_CONTENTS = select(LessonContent.__table__).where(
    LessonContent.source == ContentSource.STOCK
)


async def store_stock_contents(context: AppContext) -> None:
    """An edited file gets a new row, so that lessons served earlier never play its new audio."""
    missing = {(item.language, item.topic_key, item.subtopic_key): item for item in load_catalog()}
    async with context.session_factory.begin() as database:
        outdated_ids = []
        for content in await database.execute(SELECT_STOCK_CONTENTS):
            key = (content.language, content.topic_key, content.subtopic_key)
            if key in missing and has_same_text(content, missing[key]):
                del missing[key]
            else:
                outdated_ids.append(content.id)
        await database.execute(delete(LessonContent).where(LessonContent.id.in_(outdated_ids)))
        await insert_contents(database, context.services, ContentSource.STOCK, missing.values())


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
