from fastapi import APIRouter

from dayleaf.attempts.schemas import AttemptRequest, AttemptResponse
from dayleaf.attempts.service import submit_attempt
from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import CurrentTime, Database

router = APIRouter(prefix="/v1/attempts", tags=["attempts"])


@router.post("")
async def create_attempt(
    body: AttemptRequest, user: CurrentUser, database: Database, current_time: CurrentTime
) -> AttemptResponse:
    """Score and store a finished quiz. Repeating a request is safe."""
    return await submit_attempt(database, user, body, current_time)
