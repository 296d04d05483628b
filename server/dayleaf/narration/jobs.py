"""Narrates the contents that lessons need, and retries failures without limit."""

import errno
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, select, update

from dayleaf.backoff import calculate_backoff
from dayleaf.context import AppContext
from dayleaf.events.publisher import publish_event
from dayleaf.events.schemas import AudioReadyEvent
from dayleaf.integrations.speech import SpeechError
from dayleaf.languages import Language
from dayleaf.leases.service import hold_lease
from dayleaf.lessons.models import AudioStatus, Lesson, LessonContent
from dayleaf.narration.cleanup import delete_idle_audio
from dayleaf.narration.encoding import narrate_script
from dayleaf.narration.segmentation import build_script
from dayleaf.narration.storage import get_audio_url, write_audio

# The retry delay doubles up to about 11 minutes.
MAX_RETRY_DOUBLINGS = 6
# On a full disk, audio that was unused for this long gives way to today's.
FULL_DISK_IDLE_DURATION = timedelta(days=2)

logger = structlog.get_logger()


async def narrate_due_contents(context: AppContext) -> None:
    # Each content is tried once a run, so that a run ends during an outage.
    attempted_ids: set[UUID] = set()
    while content_id := await find_due_content_id(context, attempted_ids):
        attempted_ids.add(content_id)
        async with hold_lease(context, f"narration:{content_id}") as is_acquired:
            if is_acquired:
                await narrate_content(context, content_id)


def match_due_contents(context: AppContext) -> ColumnElement[bool]:
    languages = list(filter(context.services.speech.has_voice, Language))
    current_time = context.services.clock.get_current_time()
    is_first_try = LessonContent.audio_status == AudioStatus.PENDING
    return and_(
        LessonContent.narration_due_at.is_not(None),
        is_first_try | (LessonContent.narration_due_at <= current_time),
        LessonContent.language.in_(languages),
    )


async def find_due_content_id(context: AppContext, excluded_ids: set[UUID]) -> UUID | None:
    """Put first tries before retries, and among them the latest, whose user may be waiting."""
    statement = (
        select(LessonContent.id)
        .where(match_due_contents(context), LessonContent.id.not_in(excluded_ids))
        .order_by(LessonContent.narration_failure_count, LessonContent.narration_due_at.desc())
        .limit(1)
    )
    async with context.session_factory() as database:
        return await database.scalar(statement)


async def narrate_content(context: AppContext, content_id: UUID) -> None:
    async with context.session_factory() as database:
        content = await database.scalar(
            select(LessonContent).where(LessonContent.id == content_id, match_due_contents(context))
        )
    if content is None:
        return
    try:
        mp3 = await narrate_script(
            context.services.speech,
            build_script(content.title, content.body),
            content.language,
            segment_timeout_seconds=context.settings.speech_timeout_seconds,
        )
        await store_audio(context, content_id, mp3)
    except (SpeechError, OSError) as error:
        logger.warning("narration_failed", language=content.language, detail=str(error))
        await record_narration_failure(context, content)
    else:
        await record_narration(context, content_id)


async def store_audio(context: AppContext, content_id: UUID, mp3: bytes) -> None:
    try:
        await write_audio(context.settings.audio_directory, content_id, mp3)
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.warning("audio_disk_full")
        await delete_idle_audio(context, FULL_DISK_IDLE_DURATION)
        await write_audio(context.settings.audio_directory, content_id, mp3)


async def record_narration(context: AppContext, content_id: UUID) -> None:
    async with context.session_factory.begin() as database:
        await database.execute(
            update(LessonContent)
            .where(LessonContent.id == content_id)
            .values(
                audio_status=AudioStatus.READY,
                audio_url=get_audio_url(content_id),
                narrated_at=context.services.clock.get_current_time(),
                narration_due_at=None,
                narration_failure_count=0,
            )
        )
        user_ids = select(Lesson.user_id).where(Lesson.content_id == content_id).distinct()
        await publish_event(database, await database.scalars(user_ids), AudioReadyEvent())


async def record_narration_failure(context: AppContext, content: LessonContent) -> None:
    """Report the failure at once, so that the app offers the phone's voice while retries go on."""
    failure_count = content.narration_failure_count + 1
    delay = calculate_backoff(failure_count, max_doubling_count=MAX_RETRY_DOUBLINGS)
    retry_time = context.services.clock.get_current_time() + delay
    async with context.session_factory.begin() as database:
        await database.execute(
            update(LessonContent)
            .where(LessonContent.id == content.id, LessonContent.audio_status != AudioStatus.READY)
            .values(
                audio_status=AudioStatus.FAILED,
                narration_due_at=retry_time,
                narration_failure_count=failure_count,
            )
        )
