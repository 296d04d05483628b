"""Scores and stores quiz attempts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.attempts.queries import select_weekly_points
from dayleaf.attempts.rules import calculate_points, count_correct_answers
from dayleaf.attempts.schemas import AttemptRequest, AttemptResponse
from dayleaf.attempts.streaks import build_streak_response, record_completed_date
from dayleaf.clock import get_local_date, get_week_start
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.leagues.membership import record_league_points
from dayleaf.lessons.models import Lesson, LessonStatus, QuizQuestion
from dayleaf.lessons.queries import CAN_EARN_POINTS
from dayleaf.review.scheduling import schedule_first_reviews
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User

# Everything that scoring needs, in one round trip.
SELECT_QUIZ = (
    select(
        Lesson.status,
        Lesson.created_at,
        Lesson.completed_at,
        CAN_EARN_POINTS.label("can_earn_points"),
        select(func.array_agg(aggregate_order_by(QuizQuestion.correct_index, QuizQuestion.order)))
        .where(QuizQuestion.lesson_id == Lesson.id)
        .label("correct_indexes"),
        select_weekly_points(Lesson.user_id, bindparam("week_start")).label("weekly_points"),
        Attempt,
        Streak,
    )
    .outerjoin_from(
        Lesson, Attempt, (Attempt.id == bindparam("attempt_id")) & (Attempt.lesson_id == Lesson.id)
    )
    .outerjoin(Streak, Streak.user_id == Lesson.user_id)
    .where(Lesson.id == bindparam("lesson_id"), Lesson.user_id == bindparam("user_id"))
)

COMPLETE_LESSON = (
    update(Lesson)
    .where(Lesson.id == bindparam("lesson_id"))
    .values(completed_at=bindparam("completion_time"), correct_count=bindparam("score"))
)


async def submit_attempt(
    database: AsyncSession, user: User, body: AttemptRequest, current_time: datetime
) -> AttemptResponse:
    await lock_user(database, user.id)
    week_start = get_week_start(current_time)
    result = await database.execute(
        SELECT_QUIZ,
        {
            "attempt_id": body.id,
            "lesson_id": body.lesson_id,
            "user_id": user.id,
            "week_start": week_start,
        },
    )
    quiz = result.one_or_none()
    if quiz is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"lesson {body.lesson_id} does not exist")

    attempt: Attempt | None = quiz.Attempt
    weekly_points: int = quiz.weekly_points
    if attempt is None:
        validate_answers(body.answers, quiz.status, quiz.correct_indexes)
        is_retake = quiz.completed_at is not None
        # A retake cannot be backdated, so setting the device's clock back repairs no gap.
        earliest_time = (
            await load_latest_attempt_time(database, user.id) if is_retake else quiz.created_at
        )
        completed_at = min(max(body.completed_at, earliest_time), current_time)
        correct_count = count_correct_answers(body.answers, quiz.correct_indexes)
        points = calculate_points(correct_count, len(body.answers)) if quiz.can_earn_points else 0
        attempt = Attempt(
            id=body.id,
            lesson_id=body.lesson_id,
            user_id=user.id,
            answers=body.answers,
            correct_count=correct_count,
            points=points,
            is_retake=is_retake,
            completed_at=completed_at,
            local_date=get_local_date(completed_at, body.timezone),
            points_week_start=week_start,
        )
        await store_attempt(database, attempt)
        if points:
            await record_league_points(database, user, week_start)
        weekly_points += points

    streak = await record_completed_date(database, user.id, quiz.Streak, attempt.local_date)
    return AttemptResponse(
        id=attempt.id,
        points=attempt.points,
        correct_count=attempt.correct_count,
        streak=build_streak_response(streak, get_local_date(current_time, body.timezone)),
        weekly_points=weekly_points,
    )


def validate_answers(answers: list[int], status: LessonStatus, correct_indexes: list[int]) -> None:
    if status is not LessonStatus.READY:
        raise ApiError(ErrorCode.LESSON_NOT_READY, f"lesson status is {status}, expected ready")
    if len(answers) != len(correct_indexes):
        raise ApiError(
            ErrorCode.INVALID_ANSWERS,
            f"answers has {len(answers)} items, expected {len(correct_indexes)}",
        )


async def load_latest_attempt_time(database: AsyncSession, user_id: UUID) -> datetime:
    statement = select(func.max(Attempt.completed_at)).where(Attempt.user_id == user_id)
    return (await database.execute(statement)).scalar_one()


async def store_attempt(database: AsyncSession, attempt: Attempt) -> None:
    database.add(attempt)
    try:
        await database.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.ATTEMPT_CONFLICT, "id belongs to another attempt") from None
    if not attempt.is_retake:
        connection = await database.connection()
        await connection.execute(
            COMPLETE_LESSON,
            {
                "lesson_id": attempt.lesson_id,
                "completion_time": attempt.completed_at,
                "score": attempt.correct_count,
            },
        )
        await schedule_first_reviews(database, attempt)
