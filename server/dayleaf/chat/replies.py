"""Writes the companion's reply with the language model and has the exchange moderated."""

import asyncio
from collections.abc import Sequence
from functools import cache
from pathlib import Path
from string import Template

from pydantic import BaseModel, ConfigDict, StrictBool

from dayleaf.chat.models import ChatMessage
from dayleaf.chat.schemas import QuestionCategory
from dayleaf.generation.pipeline import LANGUAGE_NAMES
from dayleaf.generation.validation import MARKUP_PATTERN
from dayleaf.integrations.language_model import LanguageModel, LanguageModelError, ModelFailure
from dayleaf.lessons.models import Lesson

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
MAX_HISTORY_MESSAGE_COUNT = 8
MAX_REPLY_LENGTH = 1500
# Hebrew can take four tokens a word, and reasoning models spend tokens before they answer.
MAX_TOKEN_COUNT = 2000


class CompanionReply(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    category: QuestionCategory
    text: str


class ReplyModeration(BaseModel):
    model_config = ConfigDict(extra="forbid")

    category: QuestionCategory
    is_reply_acceptable: StrictBool


class QuestionDeclinedError(Exception):
    def __init__(self, category: QuestionCategory) -> None:
        super().__init__(f"the question's category is {category}")
        self.category = category


async def generate_reply(
    model: LanguageModel,
    lesson: Lesson,
    history: Sequence[ChatMessage],
    question: str,
    timeout_seconds: float,
) -> str:
    """Return a moderated reply, or raise `QuestionDeclinedError` or `LanguageModelError`."""
    loop = asyncio.get_running_loop()
    deadline = loop.time() + timeout_seconds
    # The user's text reaches the model only as JSON values, with nothing about the account.
    payload = {
        "language": LANGUAGE_NAMES[lesson.language],
        "lesson": {"title": lesson.title, "body": lesson.body},
        "history": [
            {"role": message.role, "text": message.text}
            for message in history[-MAX_HISTORY_MESSAGE_COUNT:]
        ],
        "question": question,
    }
    try:
        reply = await model.complete_json(
            _load_prompt("write_reply"),
            payload,
            CompanionReply,
            max_tokens=MAX_TOKEN_COUNT,
            temperature=0.4,
            timeout_seconds=timeout_seconds,
        )
        _check_category(reply.category)
        _check_reply_text(reply.text)
        moderation = await model.complete_json(
            _load_prompt("moderate_reply"),
            payload | {"reply": reply.text},
            ReplyModeration,
            max_tokens=MAX_TOKEN_COUNT,
            temperature=0,
            timeout_seconds=deadline - loop.time(),
        )
    except LanguageModelError as error:
        if error.failure is ModelFailure.REFUSED:
            raise QuestionDeclinedError(QuestionCategory.UNSAFE) from error
        raise
    _check_category(moderation.category)
    if not moderation.is_reply_acceptable:
        raise QuestionDeclinedError(QuestionCategory.UNSAFE)
    return reply.text


def _check_category(category: QuestionCategory) -> None:
    if category is not QuestionCategory.LESSON:
        raise QuestionDeclinedError(category)


def _check_reply_text(text: str) -> None:
    if not 0 < len(text) <= MAX_REPLY_LENGTH or MARKUP_PATTERN.search(text):
        message = f"text must be 1 to {MAX_REPLY_LENGTH} characters without markup or links"
        raise LanguageModelError(ModelFailure.INVALID_REPLY, message)


@cache
def _load_prompt(name: str) -> str:
    template = Template((PROMPT_DIRECTORY / f"{name}.md").read_text(encoding="utf-8"))
    categories = (PROMPT_DIRECTORY / "categories.md").read_text(encoding="utf-8")
    return template.substitute(categories=categories)
