from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from dayleaf.schemas import RequestModel, ResponseModel, TimeZoneName

OptionIndex = Annotated[int, Field(ge=0, le=3, strict=True)]


class AttemptRequest(RequestModel):
    id: UUID = Field(description="Chosen by the client; a repeated id stores nothing new.")
    lesson_id: UUID
    answers: list[OptionIndex] = Field(min_length=3, max_length=5)
    completed_at: AwareDatetime
    timezone: TimeZoneName


class StreakResponse(ResponseModel):
    current: int
    best: int
    last_completed_date: date | None
    is_today_done: bool


class AttemptResponse(ResponseModel):
    id: UUID
    points: int
    correct_count: int
    streak: StreakResponse
    weekly_points: int
