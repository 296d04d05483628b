"""Writes one lesson with the language model, validates it and has it reviewed."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path
from string import Template

from pydantic import BaseModel, ConfigDict, StrictBool

from dayleaf.generation import validation
from dayleaf.generation.draft import LessonDraft, SubtopicKey, shuffle_options
from dayleaf.integrations.language_model import LanguageModel, LanguageModelError
from dayleaf.languages import Language
from dayleaf.topics import TopicKey

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"
LANGUAGE_NAMES = {
    Language.EN: "English",
    Language.HE: "Hebrew",
    Language.ES: "Spanish",
    Language.DE: "German",
    Language.FR: "French",
    Language.PT: "Portuguese",
}
MAXIMUM_PROMPT_KEY_COUNT = 300
# Hebrew can take four tokens a word, and reasoning models spend tokens before they answer.
LESSON_MAX_TOKENS = 6000
REVIEW_MAX_TOKENS = 2000


class GeneratedLesson(LessonDraft):
    subtopic_key: SubtopicKey


class LessonModeration(BaseModel):
    model_config = ConfigDict(extra="forbid")

    reason: str
    is_acceptable: StrictBool


class QuizAnswers(BaseModel):
    model_config = ConfigDict(extra="forbid")

    answers: list[int]


@dataclass(frozen=True)
class LessonRequest:
    topic_key: TopicKey
    language: Language
    # Oldest first: the prompt has room for the last MAXIMUM_PROMPT_KEY_COUNT.
    excluded_subtopic_keys: Sequence[str] = ()
    # A subject that exists in another language, or None to let the model choose one.
    subtopic_key: str | None = None


class LessonRejectedError(Exception):
    """`reason` is a stable code: a `ModelFailure`, a `ViolationCode` or a review outcome."""

    def __init__(self, reason: str, message: str) -> None:
        super().__init__(message)
        self.reason = reason


@dataclass(frozen=True)
class LessonGenerator:
    model: LanguageModel
    # Applies to each of the three model calls.
    timeout_seconds: float

    async def generate_lesson(self, request: LessonRequest) -> GeneratedLesson:
        """Return a lesson that passed every check, or raise `LessonRejectedError`."""
        try:
            lesson = await self._write_lesson(request)
            _check_lesson(lesson, request)
            await self._moderate_lesson(lesson, request)
            await self._verify_answer_key(lesson)
        except LanguageModelError as error:
            raise LessonRejectedError(error.failure, str(error)) from error
        return lesson

    async def _write_lesson(self, request: LessonRequest) -> GeneratedLesson:
        payload = {
            "topic": request.topic_key,
            "language": LANGUAGE_NAMES[request.language],
            "subtopic_key": request.subtopic_key,
            "excluded_subtopic_keys": request.excluded_subtopic_keys[-MAXIMUM_PROMPT_KEY_COUNT:],
        }
        return await self.model.complete_json(
            _load_prompt("write_lesson"),
            payload,
            GeneratedLesson,
            max_tokens=LESSON_MAX_TOKENS,
            temperature=0.8,
            timeout_seconds=self.timeout_seconds,
        )

    async def _moderate_lesson(self, lesson: GeneratedLesson, request: LessonRequest) -> None:
        payload = {
            "topic": request.topic_key,
            "language": LANGUAGE_NAMES[request.language],
            "lesson": lesson.model_dump(),
        }
        moderation = await self.model.complete_json(
            _load_prompt("moderate_lesson"),
            payload,
            LessonModeration,
            max_tokens=REVIEW_MAX_TOKENS,
            temperature=0,
            timeout_seconds=self.timeout_seconds,
        )
        if not moderation.is_acceptable:
            raise LessonRejectedError("moderation", moderation.reason)

    async def _verify_answer_key(self, lesson: GeneratedLesson) -> None:
        """A call of its own, because moderation reads the explanations, which reveal the key."""
        # Models favour the first position, both when writing and when answering.
        questions = [shuffle_options(question.model_dump()) for question in lesson.questions]
        payload = {
            "body": lesson.body,
            "questions": [
                {"prompt": item["prompt"], "options": item["options"]} for item in questions
            ],
        }
        reply = await self.model.complete_json(
            _load_prompt("answer_quiz"),
            payload,
            QuizAnswers,
            max_tokens=REVIEW_MAX_TOKENS,
            temperature=0,
            timeout_seconds=self.timeout_seconds,
        )
        expected = [question["correct_index"] for question in questions]
        if reply.answers != expected:
            message = f"the review answered {reply.answers}, the key is {expected}"
            raise LessonRejectedError("answer_key", message)


def _check_lesson(lesson: GeneratedLesson, request: LessonRequest) -> None:
    if violations := validation.validate_draft(lesson, request.language):
        raise LessonRejectedError(violations[0].code, "; ".join(map(str, violations)))
    if request.subtopic_key not in (None, lesson.subtopic_key):
        message = f"subtopic_key is {lesson.subtopic_key!r}, expected {request.subtopic_key!r}"
        raise LessonRejectedError("wrong_subtopic", message)
    if lesson.subtopic_key in request.excluded_subtopic_keys:
        message = f"subtopic_key {lesson.subtopic_key!r} already has a lesson"
        raise LessonRejectedError("repeated_subtopic", message)


@cache
def _load_prompt(name: str) -> str:
    """Read a prompt and fill in the validator's limits, so that the two cannot disagree."""
    template = Template((PROMPT_DIRECTORY / f"{name}.md").read_text(encoding="utf-8"))
    return template.substitute(
        {f"maximum_{field}_length": limit for field, limit in validation.MAXIMUM_LENGTHS.items()},
        minimum_word_count=validation.MINIMUM_WORD_COUNT,
        maximum_word_count=validation.MAXIMUM_WORD_COUNT,
    )
