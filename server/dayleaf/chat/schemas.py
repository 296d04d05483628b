from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from dayleaf.chat.models import ChatRole
from dayleaf.schemas import RequestModel, ResponseModel

MAX_QUESTION_LENGTH = 500


class QuestionCategory(StrEnum):
    """Only a `lesson` question gets the model's reply; each other category has a fixed one."""

    LESSON = "lesson"
    OFF_TOPIC = "off_topic"
    MEDICAL_ADVICE = "medical_advice"
    DISTRESS = "distress"
    UNSAFE = "unsafe"


class ChatQuestionRequest(RequestModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="Becomes the question's id. Sending it again returns the stored reply.",
    )
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]


class ChatMessageResponse(ResponseModel):
    id: UUID
    lesson_id: UUID
    role: ChatRole
    text: str
    created_at: datetime


class ChatReplyResponse(ChatMessageResponse):
    category: QuestionCategory = Field(
        description="Unless it is `lesson`, the question and this reply are not stored or counted."
    )
    remaining_question_count: int


class ChatResponse(ResponseModel):
    messages: list[ChatMessageResponse] = Field(description="Oldest first.")
    remaining_question_count: int
    max_question_count: int
    max_question_length: int = Field(description="In Unicode code points, after trimming.")
