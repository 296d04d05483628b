"""Mounting a small file system needs root, so Linux refuses the worker's writes in other ways."""

import asyncio
import resource
from datetime import timedelta

import pytest
from sqlalchemy import select

from dayleaf.lessons.models import AudioStatus, ContentSource, LessonContent
from dayleaf.narration.storage import get_audio_path, write_audio
from tests.support.running_api import open_daily_lesson, wait_for_lesson

# Smaller than any narration, so a write fails part-way.
FREE_BYTE_COUNT = 512


@pytest.fixture
def process_settings(process_settings, canned_server_url):
    return process_settings | {
        "speech_base_url": canned_server_url,
        "speech_model": "canned",
        "speech_voices": '{"en": "emma"}',
    }


def limit_file_size(worker, byte_count):
    resource.prlimit(
        worker.process.pid, resource.RLIMIT_FSIZE, (byte_count, resource.RLIM_INFINITY)
    )


async def test_lesson_is_readable_while_writes_fail_and_gets_complete_audio_afterwards(
    start_api, start_worker, create_account, process_settings
):
    # Under the limit, Python would leave truncated bytecode files behind.
    worker, api = await asyncio.gather(start_worker(pythondontwritebytecode=1), start_api())
    limit_file_size(worker, FREE_BYTE_COUNT)
    account = await create_account()

    lesson = await open_daily_lesson(api, account)
    silent_lesson = await wait_for_lesson(api, account, lesson["id"], audio_status="failed")
    partial_files = list(process_settings["audio_directory"].glob("*.mp3"))
    limit_file_size(worker, resource.RLIM_INFINITY)
    narrated_lesson = await wait_for_lesson(api, account, lesson["id"], audio_status="ready")
    audio = await api.client.get(narrated_lesson["audio_url"])

    assert silent_lesson["status"] == "ready"
    assert partial_files == []
    assert len(audio.content) > FREE_BYTE_COUNT


async def test_no_space_error_deletes_idle_audio_and_stores_the_new_one(
    start_worker, database, create_content, clock, process_settings
):
    directory, current_time = process_settings["audio_directory"], clock.get_current_time()
    idle_content = await create_content(
        source=ContentSource.GENERATED,
        audio_status=AudioStatus.READY,
        narrated_at=current_time - timedelta(days=3),
    )
    await write_audio(directory, idle_content.id, b"idle audio")
    content = await create_content(source=ContentSource.GENERATED, narration_due_at=current_time)
    audio_path = get_audio_path(directory, content.id)
    # Every write to /dev/full fails with ENOSPC.
    audio_path.with_suffix(".tmp").symlink_to("/dev/full")

    worker = await start_worker()
    select_audio_url = select(LessonContent.audio_url).where(LessonContent.id == content.id)
    await worker.wait_until(lambda: database.scalar(select_audio_url))

    assert list(directory.iterdir()) == [audio_path]
