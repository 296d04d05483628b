from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from dayleaf.languages import Language
from dayleaf.lessons.models import AudioStatus, LessonKind, LessonStatus
from dayleaf.schemas import ResponseModel
from dayleaf.topics import TopicKey


class LessonSummary(ResponseModel):
    """Until `status` is ready, `subtopic` and `title` are empty and the counts are 0."""

    id: UUID
    kind: LessonKind
    status: LessonStatus
    local_date: date
    topic_key: TopicKey
    subtopic: str
    title: str
    language: Language
    reading_minutes: int
    question_count: int
    is_off_topic: bool
    is_completed: bool
    correct_count: int | None = Field(description="The score of the first attempt.")


class QuestionResponse(ResponseModel):
    id: UUID
    order: int
    prompt: str
    options: list[str]
    correct_index: int
    explanation: str


class LessonResponse(LessonSummary):
    user_id: UUID
    body: str = Field(description="Plain text; a blank line separates paragraphs.")
    created_at: datetime
    can_earn_points: bool
    audio_url: str | None = Field(description="A root-relative path.")
    audio_status: AudioStatus
    questions: list[QuestionResponse]
