from types import SimpleNamespace

import pytest

from dayleaf.topics import TopicKey


@pytest.fixture
async def account(create_account, create_content):
    for language in ("en", "de"):
        await create_content(subtopic_key="rome", language=language)
        await create_content(subtopic_key="mars", language=language, topic_key=TopicKey.SPACE)
    return await create_account(topic_keys=["history"])


@pytest.fixture
def load_lesson_after(client, account):
    async def _load_lesson_after(**profile_changes):
        await client.patch("/v1/me", json=profile_changes, headers=account.headers)
        response = await client.post("/v1/lessons/daily", headers=account.headers)
        return SimpleNamespace(**response.json())

    return _load_lesson_after


async def test_language_change_replaces_the_lesson(load_lesson_after):
    original = await load_lesson_after()

    replacement = await load_lesson_after(language="de")

    assert replacement.id != original.id
    assert (replacement.language, replacement.topic_key) == ("de", original.topic_key)


async def test_dropping_the_topic_replaces_the_lesson(load_lesson_after):
    await load_lesson_after()

    assert (await load_lesson_after(topic_keys=["space"])).topic_key == "space"


async def test_adding_a_topic_keeps_the_lesson(load_lesson_after):
    original = await load_lesson_after()

    assert (await load_lesson_after(topic_keys=["history", "space"])).id == original.id


async def test_completed_lesson_is_kept(account, load_lesson_after, complete_lesson):
    original = await load_lesson_after()
    await complete_lesson(account, original)

    assert (await load_lesson_after(language="de")).id == original.id


async def test_lesson_is_replaced_at_most_twice_a_date(load_lesson_after):
    await load_lesson_after()
    await load_lesson_after(language="de")
    second_replacement = await load_lesson_after(language="en")

    assert (await load_lesson_after(language="de")).id == second_replacement.id


async def test_attempt_for_a_superseded_lesson_counts(account, load_lesson_after, complete_lesson):
    original = await load_lesson_after()
    await load_lesson_after(language="de")

    result = await complete_lesson(account, original)

    assert result["points"] > 0
    assert result["streak"]["is_today_done"]


async def test_daily_lessons_of_one_date_earn_points_once(
    account, load_lesson_after, complete_lesson
):
    original = await load_lesson_after()
    await load_lesson_after(language="de")
    await complete_lesson(account, original)

    replacement = await load_lesson_after()

    assert not replacement.can_earn_points
    assert (await complete_lesson(account, replacement))["points"] == 0
