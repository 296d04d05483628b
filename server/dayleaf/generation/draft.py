"""The structure of a lesson before it is stored, whether generated or read from the catalog."""

import random
import re
import unicodedata
from itertools import permutations
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints

OPTION_COUNT = 4
PARAGRAPH_SEPARATOR = "\n\n"
SUBTOPIC_KEY_PATTERN = r"^[a-z0-9]+(_[a-z0-9]+)*$"

_OPTION_ORDERS = list(permutations(range(OPTION_COUNT)))


def normalize_line(text: str) -> str:
    """Collapse ASCII whitespace. No-break spaces stay, since French punctuation needs them."""
    return re.sub(r"[ \t\r\n]+", " ", unicodedata.normalize("NFC", text)).strip()


def normalize_paragraphs(text: str) -> str:
    """Join wrapped lines and separate paragraphs with exactly one blank line."""
    paragraphs = (normalize_line(paragraph) for paragraph in re.split(r"\n\s*\n", text))
    return PARAGRAPH_SEPARATOR.join(paragraph for paragraph in paragraphs if paragraph)


NonBlankText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
Line = Annotated[NonBlankText, AfterValidator(normalize_line)]
SubtopicKey = Annotated[str, StringConstraints(pattern=SUBTOPIC_KEY_PATTERN, max_length=64)]


class QuestionDraft(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    prompt: Line
    options: list[Line] = Field(min_length=OPTION_COUNT, max_length=OPTION_COUNT)
    correct_index: int = Field(ge=0, lt=OPTION_COUNT, strict=True)
    explanation: Line

    @property
    def correct_option(self) -> str:
        return self.options[self.correct_index]


class LessonDraft(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    subtopic: Line
    title: Line
    body: Annotated[NonBlankText, AfterValidator(normalize_paragraphs)]
    questions: list[QuestionDraft] = Field(min_length=3, max_length=5)


def shuffle_options(question: dict[str, Any]) -> dict[str, Any]:
    """Return a serialized `QuestionDraft` with its options in random order."""
    order = random.choice(_OPTION_ORDERS)
    return question | {
        "options": [question["options"][index] for index in order],
        "correct_index": order.index(question["correct_index"]),
    }
