from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dayleaf.auth.dependencies import AuthenticatedRead
from dayleaf.library.schemas import LibraryPage
from dayleaf.library.service import load_library_page
from dayleaf.schemas import SafeText
from dayleaf.topics import TopicKey

MAX_SEARCH_LENGTH = 100

router = APIRouter(prefix="/v1/library", tags=["library"])


@router.get("")
async def get_library_page(
    read: AuthenticatedRead,
    topic_key: TopicKey | None = None,
    search: Annotated[SafeText, Query(max_length=MAX_SEARCH_LENGTH)] = "",
    cursor: UUID | None = None,
) -> LibraryPage:
    """Return one page of the user's lessons. `search` matches the title and the subtopic."""
    return await load_library_page(
        read.connection, read.caller.id, topic_key=topic_key, search=search, cursor=cursor
    )
