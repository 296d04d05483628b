import asyncio
import errno
import os
from datetime import timedelta
from uuid import uuid4

import pytest

from dayleaf.backoff import FIRST_RETRY_DELAY, calculate_backoff
from dayleaf.narration.jobs import MAX_RETRY_DOUBLINGS, find_due_content_id, narrate_due_contents
from dev.canned_server.faults import Fault


@pytest.fixture
def limit_disk(settings, monkeypatch):
    """Make the audio directory report a full disk beyond `file_count` files."""

    def _limit_disk(file_count):
        def check_capacity(file_descriptor):
            if len(os.listdir(settings.audio_directory)) > file_count:
                raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

        monkeypatch.setattr(os, "fsync", check_capacity)

    return _limit_disk


async def test_text_is_served_before_its_audio(lessons_api, account, lesson):
    served = await lessons_api.get_lesson(account, lesson.id)

    assert (served["status"], served["audio_status"], served["audio_url"]) == (
        "ready",
        "pending",
        None,
    )


async def test_late_audio_reaches_the_lesson_and_is_announced(
    account, lesson, published_events, open_and_narrate
):
    served = await open_and_narrate(lesson)

    envelope = await asyncio.wait_for(published_events.get(), 5)
    assert served["audio_status"] == "ready"
    assert (envelope.user_ids, envelope.event.type) == ([account.id], "audio_ready")


async def test_audio_is_served_in_ranges_without_a_session(client, lesson, open_and_narrate):
    audio_url = (await open_and_narrate(lesson))["audio_url"]

    response = await client.get(audio_url, headers={"Range": "bytes=0-99"})

    assert (response.status_code, len(response.content)) == (206, 100)
    assert response.headers["Content-Type"] == "audio/mpeg"


async def test_head_request_gives_the_audio_size(client, lesson, open_and_narrate):
    audio_url = (await open_and_narrate(lesson))["audio_url"]

    response = await client.head(audio_url)

    assert int(response.headers["Content-Length"]) == len((await client.get(audio_url)).content)


@pytest.mark.parametrize(
    ("name", "expected_status"), [(uuid4().hex, 404), ("lesson", 422)], ids=["unknown", "malformed"]
)
async def test_invalid_audio_name_is_refused(client, name, expected_status):
    assert (await client.get(f"/audio/{name}.mp3")).status_code == expected_status


async def test_unused_content_is_not_narrated(context, canned_server, create_content):
    await create_content()

    await narrate_due_contents(context)

    assert canned_server.call_counts == {}


async def test_concurrent_runs_narrate_a_content_once(
    context, canned_server, lessons_api, account, create_content, create_lesson
):
    lesson = await create_lesson(account, content=await create_content(body="One paragraph."))
    await lessons_api.get_lesson(account, lesson.id)

    await asyncio.gather(*(narrate_due_contents(context) for _ in range(3)))

    # The title and the paragraph.
    assert canned_server.call_counts["speech"] == 2


async def test_opened_lesson_goes_before_the_queued_contents(
    context, clock, lessons_api, account, create_content, create_lesson
):
    first_queued = await create_content(narration_due_at=clock.get_current_time())
    clock.advance(timedelta(seconds=1))
    await create_content(narration_due_at=clock.get_current_time())
    lesson = await create_lesson(account, content=first_queued)
    clock.advance(timedelta(seconds=1))

    await lessons_api.get_lesson(account, lesson.id)

    assert await find_due_content_id(context, excluded_ids=set()) == first_queued.id


async def test_failed_narration_leaves_the_lesson_readable(canned_server, lesson, open_and_narrate):
    canned_server.faults.set_fault(Fault(kind="unavailable"))

    served = await open_and_narrate(lesson)

    assert (served["audio_status"], served["audio_url"]) == ("failed", None)
    assert served["body"] == lesson.body


async def test_failed_narration_is_retried_after_a_delay(
    clock, canned_server, lesson, open_and_narrate
):
    canned_server.faults.set_fault(Fault(kind="unavailable", count=1))
    await open_and_narrate(lesson)
    before_delay = await open_and_narrate(lesson)

    clock.advance(FIRST_RETRY_DELAY)
    after_delay = await open_and_narrate(lesson)

    assert (before_delay["audio_status"], after_delay["audio_status"]) == ("failed", "ready")


def test_retry_delay_doubles_up_to_a_limit():
    seconds = [
        calculate_backoff(count, max_doubling_count=MAX_RETRY_DOUBLINGS).total_seconds()
        for count in (1, 2, 3, 7, 5000)
    ]

    assert seconds == [10, 20, 40, 640, 640]


async def test_hanging_speech_server_times_out(settings, canned_server, lesson, open_and_narrate):
    settings.speech_timeout_seconds = 0.2
    canned_server.faults.set_fault(Fault(kind="slow", delay_seconds=600))

    assert (await open_and_narrate(lesson))["audio_status"] == "failed"


async def test_full_disk_leaves_no_partial_file(settings, lesson, limit_disk, open_and_narrate):
    limit_disk(0)

    served = await open_and_narrate(lesson)

    assert (served["audio_status"], os.listdir(settings.audio_directory)) == ("failed", [])


async def test_narration_recovers_when_the_disk_has_space_again(
    clock, lesson, limit_disk, open_and_narrate
):
    limit_disk(0)
    await open_and_narrate(lesson)

    limit_disk(1)
    clock.advance(FIRST_RETRY_DELAY)

    assert (await open_and_narrate(lesson))["audio_status"] == "ready"


async def test_full_disk_evicts_older_audio_for_todays(
    clock, account, lesson, create_lesson, limit_disk, open_and_narrate
):
    limit_disk(1)
    await open_and_narrate(lesson)
    clock.advance(timedelta(days=3))

    served = await open_and_narrate(await create_lesson(account))

    assert served["audio_status"] == "ready"
