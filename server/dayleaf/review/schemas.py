from datetime import date
from uuid import UUID

from pydantic import Field

from dayleaf.attempts.schemas import OptionIndex
from dayleaf.languages import Language
from dayleaf.lessons.schemas import QuestionResponse
from dayleaf.schemas import RequestModel, ResponseModel


class ReviewQuestion(QuestionResponse):
    lesson_title: str
    language: Language
    answer: int | None = Field(description="The option chosen in this review, if any.")


class ReviewResponse(ResponseModel):
    local_date: date
    questions: list[ReviewQuestion] = Field(description="At most three; answered ones first.")


class ReviewAnswerRequest(RequestModel):
    question_id: UUID
    local_date: date = Field(description="The `local_date` of the review that was answered.")
    answer: OptionIndex
