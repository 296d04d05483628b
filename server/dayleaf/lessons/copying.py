"""Builds the column values of a user's copy of a content, for single and bulk inserts."""

import math
from typing import Any
from uuid import UUID

from dayleaf.generation.draft import shuffle_options
from dayleaf.lessons.models import LessonContent, LessonStatus
from dayleaf.lessons.search_text import normalize_search_text

READING_WORDS_PER_MINUTE = 150


def build_lesson_values(content: LessonContent) -> dict[str, Any]:
    return {
        "content_id": content.id,
        "status": LessonStatus.READY,
        "status_expires_at": None,
        "topic_key": content.topic_key,
        "language": content.language,
        "subtopic_key": content.subtopic_key,
        "subtopic": content.subtopic,
        "title": content.title,
        "body": content.body,
        "search_text": normalize_search_text(f"{content.title} {content.subtopic}"),
        "reading_minutes": math.ceil(len(content.body.split()) / READING_WORDS_PER_MINUTE),
        "question_count": len(content.questions),
    }


def build_question_values(content: LessonContent, lesson_id: UUID) -> list[dict[str, Any]]:
    """Return the `QuizQuestion` rows, each with its options shuffled."""
    return [
        {"lesson_id": lesson_id, "order": order, **shuffle_options(question)}
        for order, question in enumerate(content.questions)
    ]
