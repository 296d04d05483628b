"""Loads the inputs of the selection rules for any number of users, and applies the rules."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.types import NullType

from dayleaf.languages import Language
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent
from dayleaf.lessons.queries import IS_SEEN
from dayleaf.lessons.rules import (
    ContentCandidate,
    LessonHistory,
    choose_generated_content,
    choose_stock_content,
)
from dayleaf.statements import ANY_USER_ID
from dayleaf.topics import TopicKey
from dayleaf.users.models import TopicChoice

MAX_FAILURE_COUNT = 3


def aggregate_history(column: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    """NullType passes on the driver's list without converting each element."""
    return func.array_agg(aggregate_order_by(column, Lesson.created_at), type_=NullType())


SELECT_TOPIC_CHOICES = select(TopicChoice.user_id, TopicChoice.topic_key).where(
    TopicChoice.user_id == ANY_USER_ID
)
# One row a user with three parallel arrays, oldest lesson first. A row a lesson takes several
# times as long to decode.
SELECT_HISTORIES = (
    select(
        Lesson.user_id,
        aggregate_history(Lesson.topic_key),
        aggregate_history(Lesson.subtopic_key),
        aggregate_history(Lesson.created_at),
    )
    .where(Lesson.user_id == ANY_USER_ID, IS_SEEN)
    .group_by(Lesson.user_id)
)

# Oldest first, so that users share contents and the newest ones stay unused as a reserve.
SELECT_CANDIDATES = (
    select(
        LessonContent.language,
        LessonContent.id,
        LessonContent.topic_key,
        LessonContent.subtopic_key,
    )
    .where(LessonContent.withdrawn_at.is_(None))
    .order_by(LessonContent.created_at, LessonContent.subtopic_key)
)


@dataclass(frozen=True)
class Learner:
    topic_keys: list[TopicKey]
    history: LessonHistory


async def load_learners(database: AsyncSession, user_ids: Collection[UUID]) -> dict[UUID, Learner]:
    parameters = {"user_ids": list(user_ids)}
    topic_keys = defaultdict(set)
    for user_id, topic_key in await database.execute(SELECT_TOPIC_CHOICES, parameters):
        topic_keys[user_id].add(topic_key)
    histories: dict[UUID, LessonHistory] = defaultdict(LessonHistory)
    for user_id, topics, subtopics, times in await database.execute(SELECT_HISTORIES, parameters):
        histories[user_id] = LessonHistory(
            topic_times=dict(zip(topics, times, strict=True)),
            subtopic_times=dict(zip(subtopics, times, strict=True)),
        )
    return {
        user_id: Learner(
            topic_keys=[key for key in TopicKey if key in topic_keys[user_id]],
            history=histories[user_id],
        )
        for user_id in user_ids
    }


async def select_contents(
    database: AsyncSession,
    lessons: Sequence[Lesson],
    learners: dict[UUID, Learner],
    current_time: datetime,
    *,
    can_generate: bool,
) -> dict[UUID, UUID]:
    """Return content ids by lesson id, omitting the lessons for which there is no content yet."""
    stock_lesson_ids = {
        lesson.id
        for lesson in lessons
        if not can_generate or lesson.failure_count >= MAX_FAILURE_COUNT
    }
    generated = await load_generated_candidates(database, lessons) if can_generate else {}
    stock = await load_stock_candidates(database, lessons) if stock_lesson_ids else {}

    content_ids = {}
    for lesson in lessons:
        learner = learners[lesson.user_id]
        candidate = choose_generated_content(
            generated.get((lesson.language, lesson.topic_key), []), learner.history, current_time
        )
        if candidate is None and lesson.id in stock_lesson_ids:
            candidates = stock.get(lesson.language) or stock[Language.EN]
            candidate = choose_stock_content(
                candidates, learner.topic_keys, learner.history, lesson.topic_key
            )
        if candidate is not None:
            content_ids[lesson.id] = candidate.id
            # The user may have a second lesson in `lessons`.
            learner.history.add_content(candidate, current_time)
    return content_ids


async def load_generated_candidates(
    database: AsyncSession, lessons: Sequence[Lesson]
) -> dict[tuple[Language, TopicKey], list[ContentCandidate]]:
    statement = SELECT_CANDIDATES.where(
        LessonContent.source == ContentSource.GENERATED,
        LessonContent.language.in_({lesson.language for lesson in lessons}),
        LessonContent.topic_key.in_({lesson.topic_key for lesson in lessons}),
    )
    candidates = defaultdict(list)
    for language, content_id, topic_key, subtopic_key in await database.execute(statement):
        candidates[language, topic_key].append(
            ContentCandidate(content_id, topic_key, subtopic_key)
        )
    return candidates


async def load_stock_candidates(
    database: AsyncSession, lessons: Sequence[Lesson]
) -> dict[Language, list[ContentCandidate]]:
    """Include English, which is served to a language that has no stock content."""
    statement = SELECT_CANDIDATES.where(
        LessonContent.source == ContentSource.STOCK,
        LessonContent.language.in_({Language.EN, *(lesson.language for lesson in lessons)}),
    )
    candidates = defaultdict(list)
    for language, *fields in await database.execute(statement):
        candidates[language].append(ContentCandidate._make(fields))
    return candidates
