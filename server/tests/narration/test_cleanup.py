import shutil
from datetime import timedelta

import pytest

from dayleaf.narration.cleanup import clean_up_audio
from dayleaf.users.deletion import delete_account


@pytest.fixture
def clean_up_and_request(context, client):
    async def _clean_up_and_request(audio_url):
        await clean_up_audio(context)
        return (await client.get(audio_url)).status_code

    return _clean_up_and_request


@pytest.mark.parametrize(("idle_days", "expected_status"), [(89, 200), (91, 404)])
async def test_audio_is_deleted_after_90_idle_days(
    clock, lesson, open_and_narrate, clean_up_and_request, idle_days, expected_status
):
    audio_url = (await open_and_narrate(lesson))["audio_url"]

    clock.advance(timedelta(days=idle_days))

    assert await clean_up_and_request(audio_url) == expected_status


async def test_deleted_audio_returns_when_its_lesson_is_opened(
    context, clock, lesson, open_and_narrate, clean_up_and_request
):
    await open_and_narrate(lesson)
    clock.advance(timedelta(days=91))
    await clean_up_audio(context)

    served = await open_and_narrate(lesson)

    assert await clean_up_and_request(served["audio_url"]) == 200


@pytest.mark.parametrize(("is_shared", "expected_status"), [(False, 404), (True, 200)])
async def test_audio_is_deleted_with_the_only_user_of_a_generated_content(
    context,
    clock,
    account,
    create_account,
    create_content,
    create_lesson,
    open_and_narrate,
    clean_up_and_request,
    is_shared,
    expected_status,
):
    content = await create_content(source="generated")
    served = await open_and_narrate(await create_lesson(account, content=content))
    if is_shared:
        await create_lesson(await create_account(), content=content)

    async with context.session_factory.begin() as database:
        await delete_account(database, account.user, clock.get_current_time())

    assert await clean_up_and_request(served["audio_url"]) == expected_status


async def test_lost_file_is_narrated_again(client, context, settings, lesson, open_and_narrate):
    await open_and_narrate(lesson)
    shutil.rmtree(settings.audio_directory)

    await clean_up_audio(context)

    served = await open_and_narrate(lesson)
    assert (await client.get(served["audio_url"])).status_code == 200


async def test_foreign_file_is_kept(context, settings):
    settings.audio_directory.mkdir()
    foreign_path = settings.audio_directory / "jingle.mp3"
    foreign_path.touch()

    await clean_up_audio(context)

    assert foreign_path.exists()


@pytest.mark.parametrize(
    ("language", "stored_status", "expected_status"),
    [("he", "device_voice", "ready"), ("de", "pending", "device_voice")],
    ids=["voice_added", "voice_removed"],
)
async def test_audio_status_follows_the_configured_voices(
    context,
    account,
    create_content,
    create_lesson,
    open_and_narrate,
    language,
    stored_status,
    expected_status,
):
    content = await create_content(language=language, audio_status=stored_status)

    await clean_up_audio(context)

    served = await open_and_narrate(await create_lesson(account, content=content))
    assert served["audio_status"] == expected_status
