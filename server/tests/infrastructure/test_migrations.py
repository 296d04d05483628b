import asyncio

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, select, text

from dayleaf.lessons.models import LessonContent
from dev.database import ALEMBIC_CONFIG_PATH, connect_database, create_temporary_database

INSERT_0001_CONTENT = text("""
INSERT INTO lesson_contents (id, source, topic_key, subtopic_key, language, subtopic, title, body,
    questions, audio_status, created_at, withdrawn_at)
VALUES (gen_random_uuid(), 'generated', 'history', '', 'en', '', '', '', '[]', 'ready',
    now(), now())
""")


async def test_content_withdrawn_under_0001_has_no_outdated_copies():
    async with (
        create_temporary_database(has_schema=False) as database_url,
        connect_database(make_url(database_url)) as connection,
    ):
        config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
        await asyncio.to_thread(command.upgrade, config, "0001")
        await connection.execute(INSERT_0001_CONTENT)

        await asyncio.to_thread(command.upgrade, config, "0002")

        assert await connection.scalar(select(LessonContent.has_outdated_copies)) is False
