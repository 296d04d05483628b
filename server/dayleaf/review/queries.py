"""Reads a day's review and the count of retained facts. Both leave out withdrawn lessons."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, null, select
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.lessons.models import Lesson, QuizQuestion
from dayleaf.lessons.queries import TODAY
from dayleaf.review.models import ReviewItem
from dayleaf.review.rules import DAILY_QUESTION_COUNT
from dayleaf.review.schemas import ReviewQuestion, ReviewResponse
from dayleaf.statements import USER_ID

SELECT_QUESTIONS = (
    select(QuizQuestion.__table__, Lesson.title.label("lesson_title"), Lesson.language)
    .join_from(ReviewItem, QuizQuestion)
    .join(Lesson, Lesson.id == QuizQuestion.lesson_id)
    .where(ReviewItem.user_id == USER_ID, Lesson.withdrawn_at.is_(None))
)

# After westward travel an answer can be dated later than today.
SELECT_ANSWERED = SELECT_QUESTIONS.add_columns(ReviewItem.answer).where(
    ReviewItem.answered_date >= TODAY
)

# More questions fall due than a day's review holds. Preferring those already under way, and then
# the most recently due, keeps their intervals; the backlog fills the remaining slots.
SELECT_DUE = (
    SELECT_QUESTIONS.add_columns(null().label("answer"))
    .where(ReviewItem.due_date <= TODAY)
    .order_by(
        ReviewItem.is_missed.desc(),
        ReviewItem.correct_count.desc(),
        ReviewItem.due_date.desc(),
        ReviewItem.question_id,
    )
    .limit(DAILY_QUESTION_COUNT)
)

WITHDRAWN_QUESTION_IDS = (
    select(QuizQuestion.id)
    .join(Lesson)
    .where(Lesson.user_id == USER_ID, Lesson.withdrawn_at.is_not(None))
)
RETAINED_FACT_COUNT = (
    select(func.count())
    .where(
        ReviewItem.user_id == USER_ID,
        # Implied by `correct_count`, but it lets the count use the index.
        ~ReviewItem.is_missed,
        ReviewItem.correct_count > 0,
        ReviewItem.question_id.not_in(WITHDRAWN_QUESTION_IDS),
    )
    .scalar_subquery()
)


async def load_review(connection: AsyncConnection, user_id: UUID, today: date) -> ReviewResponse:
    parameters = {"user_id": user_id, "today": today}
    rows = [
        *await connection.execute(SELECT_ANSWERED, parameters),
        *await connection.execute(SELECT_DUE, parameters),
    ]
    return ReviewResponse(
        local_date=today,
        questions=[ReviewQuestion.model_validate(row) for row in rows[:DAILY_QUESTION_COUNT]],
    )
