from uuid import UUID

from fastapi import APIRouter

from dayleaf.billing.dependencies import PremiumUser
from dayleaf.billing.limits import MAX_QUESTIONS_PER_LESSON
from dayleaf.chat.conversation import load_conversation
from dayleaf.chat.schemas import (
    MAX_QUESTION_LENGTH,
    ChatMessageResponse,
    ChatQuestionRequest,
    ChatReplyResponse,
    ChatResponse,
)
from dayleaf.chat.service import answer_question
from dayleaf.dependencies import Context, Database

router = APIRouter(prefix="/v1/lessons/{lesson_id}/messages", tags=["chat"])


@router.get("")
async def get_chat(lesson_id: UUID, user: PremiumUser, database: Database) -> ChatResponse:
    conversation = await load_conversation(database, user.id, lesson_id)
    return ChatResponse(
        messages=[ChatMessageResponse.model_validate(item) for item in conversation.messages],
        remaining_question_count=conversation.remaining_question_count,
        max_question_count=MAX_QUESTIONS_PER_LESSON,
        max_question_length=MAX_QUESTION_LENGTH,
    )


@router.post("")
async def ask_question(
    lesson_id: UUID,
    body: ChatQuestionRequest,
    user: PremiumUser,
    database: Database,
    context: Context,
) -> ChatReplyResponse:
    """Return the companion's reply to a question about the lesson."""
    return await answer_question(context, database, user, lesson_id, body)
