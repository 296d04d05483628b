"""SQL expressions over attempts that several features share."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select

from dayleaf.attempts.models import Attempt


def select_weekly_points(
    user_id: UUID | SQLColumnExpression[UUID], week_start: date | SQLColumnExpression[date]
) -> ScalarSelect[int]:
    return (
        select(func.coalesce(func.sum(Attempt.points), 0))
        .where(Attempt.user_id == user_id, Attempt.points_week_start == week_start)
        .correlate_except(Attempt)
        .scalar_subquery()
    )


def select_reach_time(
    user_id: UUID | SQLColumnExpression[UUID], week_start: date | SQLColumnExpression[date]
) -> ScalarSelect[datetime]:
    """When the user reached their weekly points; null if they have none."""
    return (
        select(func.max(Attempt.completed_at))
        .where(
            Attempt.user_id == user_id, Attempt.points_week_start == week_start, Attempt.points > 0
        )
        .correlate_except(Attempt)
        .scalar_subquery()
    )
