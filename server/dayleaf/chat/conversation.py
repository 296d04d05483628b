"""A lesson's stored messages, and the cap on their number."""

from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.billing.limits import MAX_QUESTIONS_PER_LESSON
from dayleaf.chat.models import ChatMessage, ChatRole
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import Lesson, LessonStatus

SELECT_MESSAGES = (
    select(ChatMessage)
    .where(ChatMessage.lesson_id == bindparam("lesson_id"))
    .order_by(ChatMessage.order)
)


@dataclass
class Conversation:
    lesson: Lesson
    # Oldest first.
    messages: list[ChatMessage]

    @property
    def remaining_question_count(self) -> int:
        question_count = sum(message.role is ChatRole.USER for message in self.messages)
        return max(0, MAX_QUESTIONS_PER_LESSON - question_count)

    def find_reply(self, question_id: UUID) -> ChatMessage | None:
        for question, reply in pairwise(self.messages):
            if question.id == question_id and question.role is ChatRole.USER:
                return reply
        return None

    def append_message(
        self, message_id: UUID, role: ChatRole, text: str, current_time: datetime
    ) -> ChatMessage:
        message = ChatMessage(
            id=message_id,
            lesson_id=self.lesson.id,
            order=len(self.messages),
            role=role,
            text=text,
            created_at=current_time,
        )
        self.messages.append(message)
        return message


async def load_conversation(database: AsyncSession, user_id: UUID, lesson_id: UUID) -> Conversation:
    lesson = await database.get(Lesson, lesson_id)
    if lesson is None or lesson.user_id != user_id:
        raise ApiError(ErrorCode.NOT_FOUND, f"lesson {lesson_id} does not exist")
    if lesson.status is not LessonStatus.READY:
        raise ApiError(ErrorCode.LESSON_NOT_READY, f"lesson {lesson_id} is {lesson.status}")
    messages = await database.scalars(SELECT_MESSAGES, {"lesson_id": lesson_id})
    return Conversation(lesson, list(messages))


async def check_new_question(
    database: AsyncSession, conversation: Conversation, question_id: UUID
) -> None:
    if conversation.remaining_question_count == 0:
        message = f"a lesson allows {MAX_QUESTIONS_PER_LESSON} questions"
        raise ApiError(ErrorCode.QUESTION_LIMIT_REACHED, message)
    # A simultaneous retry can have stored this same question since `conversation` was loaded.
    existing_message = await database.get(ChatMessage, question_id)
    if existing_message is not None and (
        existing_message.lesson_id != conversation.lesson.id
        or existing_message.role is not ChatRole.USER
    ):
        raise ApiError(ErrorCode.INVALID_REQUEST, f"id {question_id} names another message")
