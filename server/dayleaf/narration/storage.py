"""Audio files, named after the random id of their content, which makes their URLs unguessable."""

import asyncio
import os
import re
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

AUDIO_URL_PREFIX = "/audio"

_FILE_NAME = re.compile(r"([0-9a-f]{32})\.(mp3|tmp)")


def get_audio_path(directory: Path, content_id: UUID) -> Path:
    return directory / f"{content_id.hex}.mp3"


def get_audio_url(content_id: UUID) -> str:
    return f"{AUDIO_URL_PREFIX}/{content_id.hex}.mp3"


async def write_audio(directory: Path, content_id: UUID, mp3: bytes) -> None:
    """Write atomically: a full disk or a crash leaves no partial file under the final name."""
    path = get_audio_path(directory, content_id)
    temporary_path = path.with_suffix(".tmp")
    await aiofiles.os.makedirs(directory, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(mp3)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        await delete_file(temporary_path)


async def list_audio_files(directory: Path) -> dict[Path, UUID]:
    """Return the content id of each file that `write_audio` created. Other files are ignored."""
    if not await aiofiles.os.path.exists(directory):
        return {}
    matches = map(_FILE_NAME.fullmatch, await aiofiles.os.listdir(directory))
    return {directory / match[0]: UUID(match[1]) for match in matches if match}


async def delete_file(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
