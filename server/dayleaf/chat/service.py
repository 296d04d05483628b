"""Answers a question. It counts towards the cap only when it is stored with its reply."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.chat.conversation import Conversation, check_new_question, load_conversation
from dayleaf.chat.models import ChatMessage, ChatRole
from dayleaf.chat.replies import QuestionDeclinedError, generate_reply
from dayleaf.chat.schemas import ChatQuestionRequest, ChatReplyResponse, QuestionCategory
from dayleaf.context import AppContext
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.i18n import Catalog
from dayleaf.integrations.language_model import LanguageModelError
from dayleaf.rate_limits.service import RateLimit, consume_rate_limit
from dayleaf.users.locking import lock_user
from dayleaf.users.models import User

FIXED_REPLIES = Catalog(Path(__file__).parent / "locales")
# Bounds the model's work on declined and failed questions, which the cap does not count.
QUESTION_RATE_LIMIT = RateLimit("chat_question", 60, timedelta(minutes=10))

logger = structlog.get_logger()


async def answer_question(
    context: AppContext,
    database: AsyncSession,
    user: User,
    lesson_id: UUID,
    question: ChatQuestionRequest,
) -> ChatReplyResponse:
    conversation = await load_conversation(database, user.id, lesson_id)
    if reply := conversation.find_reply(question.id):
        return _build_response(conversation, reply)
    await check_new_question(database, conversation, question.id)
    # Frees the connection for as long as the model takes.
    await database.commit()
    await consume_rate_limit(context, QUESTION_RATE_LIMIT, user.id)

    try:
        reply_text = await _request_reply(context, conversation, question.text)
    except QuestionDeclinedError as error:
        fixed_reply = ChatMessage(
            id=uuid4(),
            lesson_id=lesson_id,
            role=ChatRole.COMPANION,
            text=FIXED_REPLIES.translate(user.language, error.category),
            created_at=context.services.clock.get_current_time(),
        )
        return _build_response(conversation, fixed_reply, error.category)

    # Meanwhile another request can have stored this question, or reached the cap.
    await lock_user(database, user.id)
    conversation = await load_conversation(database, user.id, lesson_id)
    if reply := conversation.find_reply(question.id):
        return _build_response(conversation, reply)
    await check_new_question(database, conversation, question.id)
    current_time = context.services.clock.get_current_time()
    database.add(
        conversation.append_message(question.id, ChatRole.USER, question.text, current_time)
    )
    reply = conversation.append_message(uuid4(), ChatRole.COMPANION, reply_text, current_time)
    database.add(reply)
    return _build_response(conversation, reply)


async def _request_reply(context: AppContext, conversation: Conversation, question: str) -> str:
    model = context.services.language_model
    if model is None:
        raise ApiError(ErrorCode.COMPANION_UNAVAILABLE, "MODEL_BASE_URL is not configured")
    try:
        return await generate_reply(
            model,
            conversation.lesson,
            conversation.messages,
            question,
            context.settings.chat_timeout_seconds,
        )
    except LanguageModelError as error:
        # The error's message can quote the question, so only its code is logged.
        logger.warning("chat_reply_failed", failure=error.failure)
        raise ApiError(ErrorCode.COMPANION_UNAVAILABLE, f"no reply: {error.failure}") from error


def _build_response(
    conversation: Conversation,
    reply: ChatMessage,
    category: QuestionCategory = QuestionCategory.LESSON,
) -> ChatReplyResponse:
    return ChatReplyResponse(
        id=reply.id,
        lesson_id=reply.lesson_id,
        role=reply.role,
        text=reply.text,
        created_at=reply.created_at,
        category=category,
        remaining_question_count=conversation.remaining_question_count,
    )
