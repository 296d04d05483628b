from fastapi import APIRouter

from dayleaf.auth.dependencies import AuthenticatedRead
from dayleaf.progress.schemas import ProgressResponse, SubtopicsResponse
from dayleaf.progress.service import load_progress, load_subtopics
from dayleaf.topics import TopicKey

router = APIRouter(prefix="/v1/progress", tags=["progress"])


@router.get("")
async def get_progress(read: AuthenticatedRead) -> ProgressResponse:
    return await load_progress(read.connection, read.caller, read.current_time)


@router.get("/topics/{topic_key}")
async def get_explored_subtopics(topic_key: TopicKey, read: AuthenticatedRead) -> SubtopicsResponse:
    return SubtopicsResponse(
        subtopics=await load_subtopics(read.connection, read.caller.id, topic_key)
    )
