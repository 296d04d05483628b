from dataclasses import replace

import pytest
from sqlalchemy import select

from dayleaf.generation.catalog import load_catalog
from dayleaf.lessons import stock
from dayleaf.lessons.models import Lesson, LessonContent
from dayleaf.lessons.withdrawal import withdraw_content

ENGLISH_LESSON, HEBREW_LESSON = (
    next(lesson for lesson in load_catalog() if lesson.language == code) for code in ("en", "he")
)


@pytest.fixture
def store_catalog(context, database, monkeypatch):
    async def _store_catalog(*lessons):
        monkeypatch.setattr(stock, "load_catalog", lambda: lessons)
        await stock.store_stock_contents(context)
        return (await database.scalars(select(LessonContent))).all()

    return _store_catalog


async def test_unchanged_file_keeps_its_row(store_catalog):
    [first] = await store_catalog(ENGLISH_LESSON)

    [second] = await store_catalog(ENGLISH_LESSON)

    assert second.id == first.id


async def test_edited_file_does_not_share_its_audio_with_earlier_copies(
    lessons_api, create_account, store_catalog
):
    await store_catalog(ENGLISH_LESSON)
    account = await create_account()
    await lessons_api.request_daily(account)
    edited_draft = ENGLISH_LESSON.draft.model_copy(update={"title": "Edited"})

    [content] = await store_catalog(replace(ENGLISH_LESSON, draft=edited_draft))

    lesson = await lessons_api.request_daily(account)
    assert content.title == "Edited"
    assert (lesson["title"], lesson["audio_status"]) == (ENGLISH_LESSON.draft.title, "device_voice")


async def test_removed_file_passes_a_pending_withdrawal_to_its_copies(
    lessons_api, create_account, store_catalog, database, clock
):
    [content] = await store_catalog(ENGLISH_LESSON)
    await lessons_api.request_daily(await create_account())
    withdraw_content(content, clock.get_current_time())
    await database.flush()

    await store_catalog()

    assert await database.scalar(select(Lesson.withdrawn_at)) == clock.get_current_time()


async def test_generated_contents_are_kept(create_content, store_catalog):
    generated = await create_content(source="generated")

    assert [content.id for content in await store_catalog()] == [generated.id]


async def test_hebrew_is_read_by_the_device_without_a_speech_server(store_catalog):
    [content] = await store_catalog(HEBREW_LESSON)

    assert content.audio_status == "device_voice"
