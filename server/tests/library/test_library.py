from datetime import timedelta
from uuid import uuid4

import pytest

from dayleaf.lessons.search_text import normalize_search_text
from dayleaf.library.service import PAGE_SIZE


@pytest.fixture
def add_lesson(account, create_content, create_lesson, clock):
    async def _add_lesson(title, **content_columns):
        clock.advance(timedelta(seconds=1))
        content = await create_content(title=title, **content_columns)
        return await create_lesson(account, content=content, kind="extra")

    return _add_lesson


@pytest.fixture
def get_page(client, account):
    return lambda **params: client.get("/v1/library", params=params, headers=account.headers)


@pytest.fixture
def list_titles(get_page):
    async def list_page_titles(**params):
        return [lesson["title"] for lesson in (await get_page(**params)).json()["lessons"]]

    return list_page_titles


@pytest.mark.parametrize(
    ("stored", "typed"),
    [
        ("The Silk Road", "  the SILK   road "),
        ("¿Por qué sueñan los pájaros?", "por que suenan los pajaros"),
        ("Die Größe der Straße", "DIE GROSSE DER STRASSE"),
        ("L\u2019œil et le cœur", "l'oeil et le coeur"),
        ("Coração e emoções", "corac\u0327a\u0303o e emocoes"),
        ("שָׁלוֹם", "שלומ"),
        ("התנ״ך", '\u200fהתנ"ך'),
        ("בית־ספר", "בית-ספר"),
    ],
)
def test_typed_and_stored_text_normalize_alike(stored, typed):
    assert normalize_search_text(typed) == normalize_search_text(stored)


async def test_lists_newest_first(add_lesson, list_titles):
    await add_lesson("Older")
    await add_lesson("Newer")

    assert await list_titles() == ["Newer", "Older"]


async def test_leaves_out_lessons_that_were_never_the_users(
    account, create_account, create_lesson, list_titles, clock
):
    await create_lesson(await create_account())
    await create_lesson(account, kind="extra", status="generating")
    await create_lesson(account, superseded_at=clock.get_current_time())

    assert await list_titles() == []


async def test_lists_a_superseded_lesson_that_has_an_attempt(
    account, create_lesson, complete_lesson, list_titles, clock
):
    lesson = await create_lesson(account, superseded_at=clock.get_current_time())
    await complete_lesson(account, lesson)

    assert await list_titles() == [lesson.title]


async def test_filters_by_topic_and_search_together(add_lesson, list_titles):
    await add_lesson("Moon landing", topic_key="history")
    await add_lesson("Moon phases", topic_key="space")
    await add_lesson("Comets", topic_key="space")

    assert await list_titles(topic_key="space", search="moon") == ["Moon phases"]


async def test_search_needs_every_word_in_any_order(add_lesson, list_titles):
    await add_lesson("Überleben im Eis", subtopic="Bärtierchen")
    await add_lesson("Überleben in der Wüste")

    assert await list_titles(search="tierchen UBERLEBEN") == ["Überleben im Eis"]


@pytest.mark.parametrize(("search", "expected"), [("%", ["10% of it"]), ("_", []), ("\\", [])])
async def test_search_treats_wildcards_as_text(add_lesson, list_titles, search, expected):
    await add_lesson("10% of it")
    await add_lesson("All of it")

    assert await list_titles(search=search) == expected


async def test_pages_neither_repeat_nor_skip_when_a_lesson_is_added(
    account, create_lesson, add_lesson, get_page
):
    lessons = [await create_lesson(account, kind="extra") for _ in range(PAGE_SIZE + 2)]
    first_page = (await get_page()).json()
    await add_lesson("Added between pages")

    second_page = (await get_page(cursor=first_page["next_cursor"])).json()

    listed_ids = [lesson["id"] for lesson in first_page["lessons"] + second_page["lessons"]]
    assert sorted(listed_ids) == sorted(str(lesson.id) for lesson in lessons)
    assert second_page["next_cursor"] is None


@pytest.mark.parametrize(
    ("params", "expected_status"),
    [
        ({"search": "a" * 101}, 422),
        ({"search": "a\x00"}, 422),
        ({"topic_key": "sport"}, 422),
        ({"cursor": str(uuid4())}, 404),
    ],
    ids=["long search", "NUL", "unknown topic", "unknown cursor"],
)
async def test_refuses_bad_parameters(get_page, params, expected_status):
    assert (await get_page(**params)).status_code == expected_status
