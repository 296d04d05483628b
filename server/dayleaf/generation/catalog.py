"""Reads the stock catalog: `<topic_key>/<subtopic_key>.<language>.toml`."""

import re
import tomllib
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import ValidationError

from dayleaf.generation.draft import SUBTOPIC_KEY_PATTERN, LessonDraft
from dayleaf.generation.validation import list_schema_violations
from dayleaf.languages import Language
from dayleaf.topics import TopicKey

CATALOG_DIRECTORY = Path(__file__).parents[1] / "stock_lessons"


@dataclass(frozen=True)
class StockLesson:
    topic_key: TopicKey
    subtopic_key: str
    language: Language
    draft: LessonDraft


class CatalogFileError(Exception):
    """A catalog file cannot be read. The message has one line per error."""

    def __init__(self, path: Path, errors: list[str]) -> None:
        super().__init__("\n".join(f"{path}: {error}" for error in errors))


def list_catalog_files(directory: Path = CATALOG_DIRECTORY) -> list[Path]:
    return sorted(directory.rglob("*.toml"))


def read_stock_lesson(path: Path) -> StockLesson:
    """Parse one file and check its structure; `validate_draft` applies the remaining rules."""
    topic_name = path.resolve().parent.name
    subtopic_key, _, language_code = path.stem.rpartition(".")
    if topic_name not in list(TopicKey):
        raise CatalogFileError(path, [f"directory {topic_name!r} is not a topic key"])
    if language_code not in list(Language) or not re.match(SUBTOPIC_KEY_PATTERN, subtopic_key):
        raise CatalogFileError(path, ["expected the name <snake_case_key>.<language>.toml"])
    try:
        draft = LessonDraft.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        raise CatalogFileError(path, list(map(str, list_schema_violations(error)))) from error
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise CatalogFileError(path, [f"cannot be read as UTF-8 TOML: {error}"]) from error
    return StockLesson(TopicKey(topic_name), subtopic_key, Language(language_code), draft)


@cache
def load_catalog(directory: Path = CATALOG_DIRECTORY) -> tuple[StockLesson, ...]:
    return tuple(read_stock_lesson(path) for path in list_catalog_files(directory))
