from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dayleaf.languages import Language
from dayleaf.schemas import ResponseModel
from dayleaf.topics import TopicKey


class WeekProgress(ResponseModel):
    week_start: date = Field(description="A Monday in the user's own calendar.")
    lesson_count: int


class TopicProgress(ResponseModel):
    topic_key: TopicKey
    lesson_count: int
    subtopic_count: int


class ProgressResponse(ResponseModel):
    best_streak: int
    lesson_count: int
    retained_fact_count: int = Field(description="Questions whose latest review was correct.")
    weeks: list[WeekProgress] = Field(description="The last eight weeks, oldest first.")
    topics: list[TopicProgress] = Field(description="Explored topics, most lessons first.")


class ExploredSubtopic(ResponseModel):
    lesson_id: UUID
    subtopic: str
    language: Language
    completed_at: datetime


class SubtopicsResponse(ResponseModel):
    subtopics: list[ExploredSubtopic] = Field(description="Most recently completed first.")
