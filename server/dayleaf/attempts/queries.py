"""SQL expressions over attempts that several features share."""

from datetime import date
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
