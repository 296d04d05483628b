from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentCaller
from dayleaf.dependencies import CurrentTime, ReadConnection
from dayleaf.progress.schemas import ProgressResponse, SubtopicsResponse
from dayleaf.progress.service import load_progress, load_subtopics
from dayleaf.topics import TopicKey

router = APIRouter(prefix="/v1/progress", tags=["progress"])


@router.get("")
async def get_progress(
    caller: CurrentCaller, connection: ReadConnection, current_time: CurrentTime
) -> ProgressResponse:
    return await load_progress(connection, caller, current_time)


@router.get("/topics/{topic_key}")
async def get_explored_subtopics(
    topic_key: TopicKey, caller: CurrentCaller, connection: ReadConnection
) -> SubtopicsResponse:
    return SubtopicsResponse(subtopics=await load_subtopics(connection, caller.id, topic_key))
