from datetime import date

from pydantic import Field

from dayleaf.attempts.schemas import StreakResponse
from dayleaf.lessons.schemas import LessonSummary
from dayleaf.schemas import ResponseModel


class HomeResponse(ResponseModel):
    local_date: date = Field(description="Today in the user's time zone.")
    week_start: date = Field(description="The Monday of the current UTC week.")
    lesson: LessonSummary | None = Field(description="Null until POST /v1/lessons/daily.")
    extra_lessons: list[LessonSummary] = Field(description="Today's, oldest first.")
    streak: StreakResponse
    recent_completed_dates: list[date] = Field(description="The last 14 days, ascending.")
    weekly_points: int
    league_tier: int
    league_rank: int | None = Field(description="Null until the user is in this week's group.")
    is_premium: bool
