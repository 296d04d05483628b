"""The rules that every lesson meets, generated or stock, beyond its structure."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum

import regex
from pydantic import ValidationError

from dayleaf.generation.draft import PARAGRAPH_SEPARATOR, LessonDraft, QuestionDraft
from dayleaf.generation.language_detection import detect_language
from dayleaf.languages import Language

MINIMUM_WORD_COUNT = 250
MAXIMUM_WORD_COUNT = 450
MAXIMUM_PARAGRAPH_WORD_COUNT = 130
MAXIMUM_LENGTHS = {
    "subtopic": 60,
    "title": 90,
    "body": 4000,
    "prompt": 200,
    "options": 110,
    "explanation": 200,
}
# A correct option stands out when it exceeds the longest wrong one by both margins.
OPTION_LENGTH_RATIO = 1.4
OPTION_LENGTH_MARGIN = 10

# HTML tags, Markdown emphasis, headings, lists and code, links, and control characters.
MARKUP_PATTERN = regex.compile(
    r"(?m)</?[a-zA-Z][^>]*>|\*\*|`|^(#+|[-*]) |https?://|www\.|[^\P{Cc}\n]"
)


class ViolationCode(StrEnum):
    SCHEMA = "schema"
    WORD_COUNT = "word_count"
    TEXT_LENGTH = "text_length"
    MARKUP = "markup"
    WRONG_LANGUAGE = "wrong_language"
    DUPLICATE_TEXT = "duplicate_text"
    ANSWER_LENGTH = "answer_length"


@dataclass(frozen=True)
class Violation:
    code: ViolationCode
    field: str
    message: str

    def __str__(self) -> str:
        return f"{self.field}: {self.message}"


def count_words(text: str) -> int:
    """Count whitespace-separated tokens that hold a letter or a digit."""
    return sum(any(map(str.isalnum, token)) for token in text.split())


def list_schema_violations(error: ValidationError) -> list[Violation]:
    return [
        Violation(ViolationCode.SCHEMA, ".".join(map(str, item["loc"])) or "lesson", item["msg"])
        for item in error.errors()
    ]


def validate_draft(draft: LessonDraft, language: Language) -> list[Violation]:
    """Return every rule that `draft` breaks as a lesson in `language`."""
    violations = [
        *_check_text_fields(draft),
        *_check_word_counts(draft.body),
        *_check_language(draft, language),
    ]
    if _has_duplicates([question.prompt for question in draft.questions]):
        violations.append(
            Violation(ViolationCode.DUPLICATE_TEXT, "questions", "two prompts are the same")
        )
    for index, question in enumerate(draft.questions):
        violations.extend(_check_options(question, f"questions.{index}.options"))
    return violations


def _iterate_text_fields(draft: LessonDraft) -> Iterator[tuple[str, str, int]]:
    """Yield the path, text and maximum length of each text field."""
    for name in ("subtopic", "title", "body"):
        yield name, getattr(draft, name), MAXIMUM_LENGTHS[name]
    for index, question in enumerate(draft.questions):
        for name in ("prompt", "explanation"):
            yield f"questions.{index}.{name}", getattr(question, name), MAXIMUM_LENGTHS[name]
        for option_index, option in enumerate(question.options):
            yield f"questions.{index}.options.{option_index}", option, MAXIMUM_LENGTHS["options"]


def _check_text_fields(draft: LessonDraft) -> Iterator[Violation]:
    for field, text, maximum_length in _iterate_text_fields(draft):
        if len(text) > maximum_length:
            message = f"has {len(text)} characters, expected at most {maximum_length}"
            yield Violation(ViolationCode.TEXT_LENGTH, field, message)
        if match := MARKUP_PATTERN.search(text):
            message = f"contains {match.group()!r}, expected plain text without markup or links"
            yield Violation(ViolationCode.MARKUP, field, message)


def _check_word_counts(body: str) -> Iterator[Violation]:
    word_count = count_words(body)
    if not MINIMUM_WORD_COUNT <= word_count <= MAXIMUM_WORD_COUNT:
        message = f"has {word_count} words, expected {MINIMUM_WORD_COUNT} to {MAXIMUM_WORD_COUNT}"
        yield Violation(ViolationCode.WORD_COUNT, "body", message)
    longest_count = max(map(count_words, body.split(PARAGRAPH_SEPARATOR)))
    if longest_count > MAXIMUM_PARAGRAPH_WORD_COUNT:
        message = (
            f"has a paragraph of {longest_count} words, expected at most "
            f"{MAXIMUM_PARAGRAPH_WORD_COUNT} between blank lines"
        )
        yield Violation(ViolationCode.WORD_COUNT, "body", message)


def _check_language(draft: LessonDraft, language: Language) -> Iterator[Violation]:
    quiz_text = " ".join(
        " ".join([question.prompt, *question.options, question.explanation])
        for question in draft.questions
    )
    for field, text in (("body", draft.body), ("questions", quiz_text)):
        if (detected := detect_language(text)) != language:
            message = f"language is {detected or 'unknown'}, expected {language}"
            yield Violation(ViolationCode.WRONG_LANGUAGE, field, message)
    # A title has too few function words for detection, so only its script is checked.
    script = "Hebrew" if language == Language.HE else "Latin"
    if not regex.search(rf"\p{{Script={script}}}", draft.title):
        yield Violation(ViolationCode.WRONG_LANGUAGE, "title", f"has no {script} letters")


def _check_options(question: QuestionDraft, field: str) -> Iterator[Violation]:
    if _has_duplicates(question.options):
        yield Violation(ViolationCode.DUPLICATE_TEXT, field, "two options are the same")
    wrong_lengths = [len(option) for option in question.options]
    correct_length = wrong_lengths.pop(question.correct_index)
    wrong_length = max(wrong_lengths)
    limit = max(wrong_length * OPTION_LENGTH_RATIO, wrong_length + OPTION_LENGTH_MARGIN)
    if correct_length > limit:
        message = (
            f"the correct option stands out at {correct_length} characters; "
            f"the longest wrong option has {wrong_length}"
        )
        yield Violation(ViolationCode.ANSWER_LENGTH, field, message)


def _has_duplicates(texts: list[str]) -> bool:
    return len({text.casefold().rstrip(".!? ") for text in texts}) < len(texts)
