"""Keeps the `streaks` row equal to `calculate_streak` of the user's completed dates."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.attempts.rules import (
    StreakState,
    calculate_streak,
    extend_streak,
    get_displayed_streak,
    is_day_done,
)
from dayleaf.attempts.schemas import StreakResponse


def build_streak_response(streak: StreakState, today: date) -> StreakResponse:
    return StreakResponse(
        current=get_displayed_streak(streak.current, streak.last_completed_date, today),
        best=streak.best,
        last_completed_date=streak.last_completed_date,
        is_today_done=is_day_done(streak.last_completed_date, today),
    )


async def record_completed_date(
    database: AsyncSession, user_id: UUID, row: Streak | None, completed_date: date
) -> StreakState:
    """Update the streak for a stored attempt. `row` was loaded under the user's lock."""
    if row is None:
        row = Streak(user_id=user_id, current=1, best=1, last_completed_date=completed_date)
        database.add(row)
    streak = StreakState(row.current, row.best, row.last_completed_date)

    if completed_date > row.last_completed_date:
        streak = extend_streak(streak, completed_date)
    elif completed_date < row.last_completed_date:
        # A late attempt can join two runs.
        streak = calculate_streak(
            await database.scalars(
                select(Attempt.local_date).where(Attempt.user_id == user_id).distinct()
            )
        )
    row.current, row.best = streak.current, streak.best
    row.last_completed_date = max(row.last_completed_date, completed_date)
    return streak
