"""Validates stock lessons. Without paths, also checks that the catalog is complete and fair."""

import argparse
import sys
from collections import defaultdict
from collections.abc import Iterator, Sequence
from pathlib import Path
from statistics import fmean

from dayleaf.generation.catalog import (
    CatalogFileError,
    StockLesson,
    list_catalog_files,
    read_stock_lesson,
)
from dayleaf.generation.draft import QuestionDraft
from dayleaf.generation.validation import validate_draft
from dayleaf.languages import Language
from dayleaf.topics import TopicKey

MINIMUM_LESSONS_PER_TOPIC = 4
LONGEST_OPTION_SCORE_LIMIT = 0.35


def score_longest_option(question: QuestionDraft) -> float:
    """Return the chance of a right answer when choosing the longest option, ties at random."""
    lengths = [len(option) for option in question.options]
    longest = max(lengths)
    return 1 / lengths.count(longest) if lengths[question.correct_index] == longest else 0.0


def compute_longest_option_scores(lessons: Sequence[StockLesson]) -> dict[Language, float]:
    scores: dict[Language, list[float]] = defaultdict(list)
    for lesson in lessons:
        scores[lesson.language].extend(map(score_longest_option, lesson.draft.questions))
    return {language: fmean(scores[language]) for language in Language if language in scores}


def check_files(paths: Sequence[Path]) -> tuple[list[StockLesson], list[str]]:
    """Return the lessons that could be read, and one error line per broken rule."""
    lessons, errors = [], []
    for path in paths:
        try:
            lesson = read_stock_lesson(path)
        except CatalogFileError as error:
            errors.append(str(error))
            continue
        lessons.append(lesson)
        errors.extend(f"{path}: {item}" for item in validate_draft(lesson.draft, lesson.language))
    return lessons, errors


def check_whole_catalog(lessons: Sequence[StockLesson]) -> Iterator[str]:
    languages = defaultdict(set)
    for lesson in lessons:
        languages[lesson.topic_key, lesson.subtopic_key].add(lesson.language)
    topic_keys: dict[str, TopicKey] = {}
    for (topic_key, subtopic_key), present in languages.items():
        if topic_keys.setdefault(subtopic_key, topic_key) != topic_key:
            yield f"{topic_key}/{subtopic_key}: key is also used in {topic_keys[subtopic_key]}"
        for language in sorted(set(Language) - present):
            yield f"{topic_key}/{subtopic_key}.{language}.toml: file is missing"
    for topic_key in TopicKey:
        count = sum(key == topic_key for key, _ in languages)
        if count < MINIMUM_LESSONS_PER_TOPIC:
            yield f"{topic_key}: has {count} lessons, expected {MINIMUM_LESSONS_PER_TOPIC} or more"
    for language, score in compute_longest_option_scores(lessons).items():
        if score >= LONGEST_OPTION_SCORE_LIMIT:
            yield (
                f"{language}: the longest option scores {score:.0%}, "
                f"expected under {LONGEST_OPTION_SCORE_LIMIT:.0%}"
            )


def main(arguments: Sequence[str] | None = None) -> int:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("paths", nargs="*", type=Path, help="lesson files or directories")
    paths = parser.parse_args(arguments).paths
    files = [
        file for path in paths for file in (list_catalog_files(path) if path.is_dir() else [path])
    ]
    lessons, errors = check_files(files if paths else list_catalog_files())
    if not paths:
        errors.extend(check_whole_catalog(lessons))
    scores = compute_longest_option_scores(lessons)
    report = [
        *errors,
        *(f"{language}: longest option scores {score:.0%}" for language, score in scores.items()),
        f"{len(lessons)} lessons read, {len(errors)} errors",
    ]
    sys.stdout.write("\n".join(report) + "\n")
    return 1 if errors else 0


if __name__ == "__main__":
    sys.exit(main())
