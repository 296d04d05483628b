"""Keeps the audio directory small and in step with the database."""

from datetime import timedelta

from sqlalchemy import exists, select, update

from dayleaf.context import AppContext
from dayleaf.languages import Language
from dayleaf.lessons.models import AudioStatus, Lesson, LessonContent
from dayleaf.narration.storage import delete_file, get_audio_path, list_audio_files

IDLE_DURATION = timedelta(days=90)

IS_READY = LessonContent.audio_status == AudioStatus.READY
# The content is narrated again when one of its lessons is next served.
RESET_AUDIO = update(LessonContent).values(
    audio_status=AudioStatus.PENDING, audio_url=None, narrated_at=None
)


async def clean_up_audio(context: AppContext) -> None:
    await apply_available_voices(context)
    await reset_missing_audio(context)
    await delete_idle_audio(context, IDLE_DURATION)


async def apply_available_voices(context: AppContext) -> None:
    """Follow a change of the configured voices in the contents that have no audio."""
    has_voice = LessonContent.language.in_(
        list(filter(context.services.speech.has_voice, Language))
    )
    is_device_voice = LessonContent.audio_status == AudioStatus.DEVICE_VOICE
    async with context.session_factory.begin() as database:
        await database.execute(RESET_AUDIO.where(has_voice, is_device_voice))
        await database.execute(
            update(LessonContent)
            .where(~has_voice, ~is_device_voice, ~IS_READY)
            .values(audio_status=AudioStatus.DEVICE_VOICE, narration_due_at=None)
        )


async def reset_missing_audio(context: AppContext) -> None:
    """Recover from lost files, such as after a database restore on a new disk."""
    directory = context.settings.audio_directory
    # Rows are read before files, because a file is written before its row turns ready.
    async with context.session_factory() as database:
        ready_ids = (await database.scalars(select(LessonContent.id).where(IS_READY))).all()
    files = await list_audio_files(directory)
    async with context.session_factory.begin() as database:
        for content_id in ready_ids:
            if get_audio_path(directory, content_id) not in files:
                await database.execute(RESET_AUDIO.where(LessonContent.id == content_id))


async def delete_idle_audio(context: AppContext, idle_duration: timedelta) -> None:
    """Delete the audio of deleted contents, and of those not served for `idle_duration`."""
    cutoff_time = context.services.clock.get_current_time() - idle_duration
    has_recent_lesson = exists().where(
        Lesson.content_id == LessonContent.id, Lesson.created_at > cutoff_time
    )
    # Files are read before rows, because a narration is due before its file is written.
    files = await list_audio_files(context.settings.audio_directory)
    async with context.session_factory.begin() as database:
        await database.execute(
            RESET_AUDIO.where(
                IS_READY, LessonContent.narrated_at <= cutoff_time, ~has_recent_lesson
            )
        )
        kept_ids = set(
            await database.scalars(
                select(LessonContent.id).where(
                    IS_READY | LessonContent.narration_due_at.is_not(None)
                )
            )
        )
    for path, content_id in files.items():
        if content_id not in kept_ids:
            await delete_file(path)
