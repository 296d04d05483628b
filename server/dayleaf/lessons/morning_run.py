"""Gives each active user the day's lesson once it is 03:00 in their time zone."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import ColumnElement, and_, exists, select

from dayleaf.context import AppContext
from dayleaf.lessons.batches import split_batches
from dayleaf.lessons.lifecycle import BACKGROUND_TIMEOUT, assign_contents, build_generating_lesson
from dayleaf.lessons.models import Lesson, LessonKind
from dayleaf.lessons.queries import IS_CURRENT
from dayleaf.lessons.rules import choose_topic
from dayleaf.lessons.selection import load_learners
from dayleaf.narration.requests import request_narration
from dayleaf.statements import ANY_USER_ID
from dayleaf.users.locking import lock_users
from dayleaf.users.models import TopicChoice, User

RUN_TIME = time(3)
ACTIVITY_WINDOW = timedelta(days=14)

logger = structlog.get_logger()


def group_due_timezones(timezones: Iterable[str], current_time: datetime) -> dict[date, list[str]]:
    """Return the zones in which RUN_TIME has passed today, by their local date."""
    due_timezones = defaultdict(list)
    for timezone in timezones:
        local_time = current_time.astimezone(ZoneInfo(timezone))
        if local_time.time() >= RUN_TIME:
            due_timezones[local_time.date()].append(timezone)
    return due_timezones


async def create_morning_lessons(context: AppContext) -> None:
    current_time = context.services.clock.get_current_time()
    is_active = User.last_active_at >= current_time - ACTIVITY_WINDOW
    async with context.session_factory() as database:
        timezones = await database.scalars(select(User.timezone).where(is_active).distinct())

    for today, due_timezones in group_due_timezones(timezones, current_time).items():
        is_due = and_(
            is_active,
            User.timezone.in_(due_timezones),
            exists().where(TopicChoice.user_id == User.id),
            ~exists().where(Lesson.user_id == User.id, Lesson.kind == LessonKind.DAILY, IS_CURRENT),
        )
        # The first pass shares the users with other workers; the second waits for those it skipped.
        if await create_due_lessons(context, is_due, today, skip_locked=True):
            await create_due_lessons(context, is_due, today, skip_locked=False)


async def create_due_lessons(
    context: AppContext, is_due: ColumnElement[bool], today: date, *, skip_locked: bool
) -> bool:
    """Return whether any user was due."""
    async with context.session_factory() as database:
        # A batch of one language loads only that language's contents.
        statement = select(User.id).where(is_due).order_by(User.language, User.id)
        user_ids = (await database.scalars(statement, {"today": today})).all()
    lesson_count = 0
    for batch in split_batches(user_ids):
        lesson_count += await create_lesson_batch(
            context, batch, is_due, today, skip_locked=skip_locked
        )
    if lesson_count:
        logger.info("morning_lessons_created", local_date=str(today), count=lesson_count)
    return bool(user_ids)


async def create_lesson_batch(
    context: AppContext,
    user_ids: Sequence[UUID],
    is_due: ColumnElement[bool],
    today: date,
    *,
    skip_locked: bool,
) -> int:
    current_time = context.services.clock.get_current_time()
    async with context.session_factory.begin() as database:
        locked_ids = await lock_users(database, user_ids, skip_locked=skip_locked)
        # A statement of its own sees the lessons that earlier holders of the locks committed.
        result = await database.execute(
            select(User.id, User.language).where(User.id == ANY_USER_ID, is_due),
            {"user_ids": locked_ids, "today": today},
        )
        languages = {row.id: row.language for row in result}
        if not languages:
            return 0
        learners = await load_learners(database, languages)
        lessons = [
            build_generating_lesson(
                user_id=user_id,
                kind=LessonKind.DAILY,
                local_date=today,
                language=languages[user_id],
                topic_key=choose_topic(learner.topic_keys, learner.history),
                current_time=current_time,
                timeout=BACKGROUND_TIMEOUT,
            )
            for user_id, learner in learners.items()
        ]
        ready_lessons = await assign_contents(
            database, lessons, learners, current_time, can_generate=context.services.can_generate
        )
        await request_narration(database, [lesson.id for lesson in ready_lessons], current_time)
    return len(lessons)
