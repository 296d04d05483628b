from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from dayleaf.dependencies import Context
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.narration.storage import AUDIO_URL_PREFIX, get_audio_path

router = APIRouter(prefix=AUDIO_URL_PREFIX, include_in_schema=False)


@router.api_route("/{content_id}.mp3", methods=["GET", "HEAD"])
async def get_audio(content_id: UUID, context: Context) -> FileResponse:
    """Serve narration with Range support. It needs no session: contents hold no personal data."""
    path = get_audio_path(context.settings.audio_directory, content_id)
    try:
        file_status = await aiofiles.os.stat(path)
    except FileNotFoundError:
        raise ApiError(ErrorCode.NOT_FOUND, "the audio file does not exist") from None
    return FileResponse(
        path,
        media_type="audio/mpeg",
        stat_result=file_status,
        headers={"Cache-Control": "public, max-age=86400"},
    )
