from sqlalchemy.dialects.postgresql import insert

from dayleaf.context import AppContext
from dayleaf.generation.catalog import load_catalog
from dayleaf.lessons.models import ContentSource, LessonContent


async def store_stock_contents(context: AppContext) -> None:
    """Insert the catalog's lessons that the database lacks."""
    current_time = context.services.clock.get_current_time()
    rows = [
        {
            "source": ContentSource.STOCK,
            "topic_key": lesson.topic_key,
            "subtopic_key": lesson.subtopic_key,
            "language": lesson.language,
            "created_at": current_time,
            **lesson.draft.model_dump(),
        }
        for lesson in load_catalog()
    ]
    async with context.session_factory.begin() as database:
        await database.execute(insert(LessonContent).on_conflict_do_nothing(), rows)
