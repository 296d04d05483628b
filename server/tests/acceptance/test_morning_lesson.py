"""The whole pipeline, with the canned model and eSpeak NG."""

import io

import pytest
import soundfile


@pytest.fixture
def settings(model_settings):
    return model_settings


async def test_check_3_morning_lesson_is_ready_with_playable_audio(
    client, lessons_api, create_account
):
    account = await create_account(topic_keys=["history"])

    await client.post("/dev/jobs/run")

    summary = await lessons_api.get_home_lesson(account)
    lesson = await lessons_api.get_lesson(account, summary["id"])
    audio = await client.get(lesson["audio_url"])
    assert (summary["topic_key"], summary["status"]) == ("history", "ready")
    assert soundfile.info(io.BytesIO(audio.content)).duration > 60
