import pytest

from dayleaf.languages import Language
from dayleaf.narration.jobs import narrate_due_contents
from dev.settings import create_dev_settings


@pytest.fixture
def settings(database_url, tmp_path, canned_server_url):
    return create_dev_settings(
        database_url=database_url,
        audio_directory=tmp_path / "audio",
        speech_base_url=canned_server_url,
        speech_model="canned",
        speech_voices={Language.EN: "emma", Language.HE: "noa"},
        speech_max_retries=0,
    )


@pytest.fixture
async def lesson(account, create_lesson):
    return await create_lesson(account)


@pytest.fixture
def open_and_narrate(context, lessons_api, account):
    """Serve the lesson, run the narration job, and return the lesson as it is served then."""

    async def _open_and_narrate(lesson):
        await lessons_api.get_lesson(account, lesson.id)
        await narrate_due_contents(context)
        return await lessons_api.get_lesson(account, lesson.id)

    return _open_and_narrate
