"""Decides when each question returns."""

from datetime import datetime

from sqlalchemy import Date, bindparam, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.models import Attempt
from dayleaf.clock import get_local_date
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import QuizQuestion
from dayleaf.lessons.rules import MAX_DATE_DIFFERENCE
from dayleaf.review.models import ReviewItem
from dayleaf.review.rules import calculate_due_date
from dayleaf.review.schemas import ReviewAnswerRequest
from dayleaf.users.models import User

# PostgreSQL arrays start at index 1.
QUIZ_ANSWER = Attempt.answers[QuizQuestion.order + 1]
INSERT_ITEMS = insert(ReviewItem).from_select(
    ["question_id", "user_id", "is_missed", "due_date"],
    select(
        QuizQuestion.id,
        Attempt.user_id,
        QuizQuestion.correct_index != QUIZ_ANSWER,
        bindparam("first_due_date", type_=Date),
    )
    .join_from(Attempt, QuizQuestion, QuizQuestion.lesson_id == Attempt.lesson_id)
    .where(Attempt.id == bindparam("attempt_id")),
)


async def schedule_first_reviews(database: AsyncSession, attempt: Attempt) -> None:
    """Schedule every question of the lesson whose stored first attempt is `attempt`."""
    first_due_date = calculate_due_date(attempt.local_date, correct_count=0)
    connection = await database.connection()
    await connection.execute(
        INSERT_ITEMS, {"attempt_id": attempt.id, "first_due_date": first_due_date}
    )


async def record_review_answer(
    database: AsyncSession, user: User, body: ReviewAnswerRequest, current_time: datetime
) -> None:
    """Reschedule the question. It is then no longer due on that date, so a repeat is ignored."""
    latest_date = get_local_date(current_time, user.timezone) + MAX_DATE_DIFFERENCE
    if body.local_date > latest_date:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"local_date must be at most {latest_date}")
    result = await database.execute(
        select(ReviewItem, QuizQuestion.correct_index)
        .join_from(ReviewItem, QuizQuestion)
        .where(ReviewItem.question_id == body.question_id, ReviewItem.user_id == user.id)
        .with_for_update(of=ReviewItem)
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"question {body.question_id} is not in review")
    item, correct_index = row
    if item.due_date is None or item.due_date > body.local_date:
        return
    item.answer = body.answer
    item.answered_date = body.local_date
    item.is_missed = body.answer != correct_index
    item.correct_count = 0 if item.is_missed else item.correct_count + 1
    item.due_date = calculate_due_date(body.local_date, item.correct_count)
