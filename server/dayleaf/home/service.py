"""Loads everything on Home with one statement."""

from datetime import datetime

from sqlalchemy import bindparam, func, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.attempts.queries import select_weekly_points
from dayleaf.attempts.rules import StreakState
from dayleaf.attempts.streaks import build_streak_response
from dayleaf.auth.sessions import Caller
from dayleaf.billing.entitlements import IS_PREMIUM
from dayleaf.clock import get_local_date, get_week_start
from dayleaf.home.schemas import HomeResponse
from dayleaf.leagues.queries import SELECT_STANDINGS, read_standing
from dayleaf.leagues.rules import get_tier
from dayleaf.lessons.models import Lesson, LessonKind
from dayleaf.lessons.queries import IS_CURRENT, SUMMARY_COLUMNS, TODAY
from dayleaf.lessons.schemas import LessonSummary
from dayleaf.statements import USER_ID

RECENT_DAY_COUNT = 14

TOTALS = select(
    select_weekly_points(USER_ID, bindparam("week_start")).label("weekly_points"),
    IS_PREMIUM.label("is_premium"),
    select(func.array_agg(Attempt.local_date.distinct()))
    .where(Attempt.user_id == USER_ID, Attempt.local_date > TODAY - RECENT_DAY_COUNT)
    .label("recent_completed_dates"),
).subquery()
STANDING = SELECT_STANDINGS.limit(1).subquery()

# One row for each of today's lessons, or a single row with null lesson columns.
SELECT_HOME = (
    select(
        TOTALS, STANDING, Streak.current, Streak.best, Streak.last_completed_date, *SUMMARY_COLUMNS
    )
    .select_from(TOTALS)
    .outerjoin(STANDING, true())
    .outerjoin(Streak, Streak.user_id == USER_ID)
    .outerjoin(Lesson, (Lesson.user_id == USER_ID) & IS_CURRENT)
    .order_by(Lesson.local_date, Lesson.created_at)
)


async def load_home(
    connection: AsyncConnection, caller: Caller, current_time: datetime
) -> HomeResponse:
    today = get_local_date(current_time, caller.timezone)
    week_start = get_week_start(current_time)
    result = await connection.execute(
        SELECT_HOME,
        {
            "user_id": caller.id,
            "today": today,
            "week_start": week_start,
            "current_time": current_time,
        },
    )
    rows = result.all()
    totals = rows[0]
    lessons = [LessonSummary.model_validate(row) for row in rows if row.id is not None]
    streak = StreakState(totals.current or 0, totals.best or 0, totals.last_completed_date)
    standing = read_standing(totals)
    return HomeResponse(
        local_date=today,
        week_start=week_start,
        lesson=next((lesson for lesson in lessons if lesson.kind is LessonKind.DAILY), None),
        extra_lessons=[lesson for lesson in lessons if lesson.kind is LessonKind.EXTRA],
        streak=build_streak_response(streak, today),
        recent_completed_dates=sorted(totals.recent_completed_dates or []),
        weekly_points=totals.weekly_points,
        league_tier=get_tier(standing, week_start),
        league_rank=standing.rank if standing and standing.week_start == week_start else None,
        is_premium=totals.is_premium,
    )
