"""Builds the column values of a user's copy of a content, for single and bulk inserts."""

import math
import random
from typing import Any
from uuid import UUID

from dayleaf.lessons.models import LessonContent, LessonStatus

READING_WORDS_PER_MINUTE = 150


def build_lesson_values(content: LessonContent) -> dict[str, Any]:
    return {
        "content_id": content.id,
        "status": LessonStatus.READY,
        "topic_key": content.topic_key,
        "language": content.language,
        "subtopic_key": content.subtopic_key,
        "subtopic": content.subtopic,
        "title": content.title,
        "body": content.body,
        "reading_minutes": math.ceil(len(content.body.split()) / READING_WORDS_PER_MINUTE),
        "question_count": len(content.questions),
    }


def build_question_values(content: LessonContent, lesson_id: UUID) -> list[dict[str, Any]]:
    """Return the `QuizQuestion` rows, each with its options shuffled."""
    rows = []
    for order, question in enumerate(content.questions):
        options = question["options"]
        source_indexes = random.sample(range(len(options)), len(options))
        rows.append(
            {
                "lesson_id": lesson_id,
                "order": order,
                "prompt": question["prompt"],
                "options": [options[index] for index in source_indexes],
                "correct_index": source_indexes.index(question["correct_index"]),
                "explanation": question["explanation"],
            }
        )
    return rows
