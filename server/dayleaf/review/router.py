from fastapi import APIRouter

from dayleaf.auth.dependencies import AuthenticatedRead, CurrentUser
from dayleaf.clock import get_local_date
from dayleaf.dependencies import CurrentTime, Database
from dayleaf.review.queries import load_review
from dayleaf.review.scheduling import record_review_answer
from dayleaf.review.schemas import ReviewAnswerRequest, ReviewResponse

router = APIRouter(prefix="/v1/review", tags=["review"])


@router.get("")
async def get_review(read: AuthenticatedRead) -> ReviewResponse:
    """Return today's review, also before today's lesson is done, so that the app can cache it."""
    return await load_review(
        read.connection, read.caller.id, get_local_date(read.current_time, read.caller.timezone)
    )


@router.post("/answers", status_code=204)
async def create_review_answer(
    body: ReviewAnswerRequest, user: CurrentUser, database: Database, current_time: CurrentTime
) -> None:
    """Idempotent: only the first answer to a question on one `local_date` counts."""
    await record_review_answer(database, user, body, current_time)
