"""Mounting a small file system needs root, so Linux refuses the worker's writes in other ways."""

import asyncio
import resource
from datetime import timedelta

import pytest
from sqlalchemy import update

from dayleaf.lessons.models import AudioStatus, LessonContent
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


@pytest.fixture
async def processes(start_api, start_worker):
    worker, api = await asyncio.gather(start_worker(), start_api())
    await worker.wait_for_log("worker_started")
    return api, worker


def limit_file_size(worker, byte_count):
    resource.prlimit(
        worker.process.pid, resource.RLIMIT_FSIZE, (byte_count, resource.RLIM_INFINITY)
    )


async def test_lesson_is_readable_while_writes_fail_and_gets_complete_audio_afterwards(
    processes, create_account, process_settings
):
    api, worker = processes
    account = await create_account()
    limit_file_size(worker, FREE_BYTE_COUNT)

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
    processes, database, create_account, create_content, create_lesson, clock, process_settings
):
    api, worker = processes
    directory = process_settings["audio_directory"]
    idle_content = await create_content(narration_due_at=clock.get_current_time(), language="fr")
    await write_audio(directory, idle_content.id, b"idle audio")
    await database.execute(
        update(LessonContent)
        .where(LessonContent.id == idle_content.id)
        .values(
            audio_status=AudioStatus.READY,
            narration_due_at=None,
            narrated_at=clock.get_current_time() - timedelta(days=3),
        )
    )
    account = await create_account()
    lesson = await create_lesson(account)
    # Every write to /dev/full fails with ENOSPC.
    get_audio_path(directory, lesson.content_id).with_suffix(".tmp").symlink_to("/dev/full")

    await wait_for_lesson(api, account, lesson.id, audio_status="ready")

    await worker.wait_for_log("audio_disk_full")
    assert list(directory.iterdir()) == [get_audio_path(directory, lesson.content_id)]
