"""Submits attempts as the app's offline queue does, and compares the result with the database."""

import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import httpx2
from sqlalchemy import func, insert, literal, select, true

from dayleaf.attempts.models import Attempt, Streak
from dayleaf.leagues.models import LeagueMember
from dayleaf.lessons.models import Lesson, LessonKind, LessonStatus, QuizQuestion
from tests.support.factories import CORRECT_ANSWERS
from tests.support.polling import wait_until
from tests.support.processes import PROCESS_TIMEOUT_SECONDS

# Each user has one lesson and one attempt on each of this many consecutive past days.
DAY_COUNT = 25
PERFECT_POINTS = 40
CONNECTION_COUNT = 16
RETRY_DELAY_SECONDS = 0.2


async def seed_attempt_requests(database, create_account, current_time, attempt_count):
    """Return (account, body) pairs. The users learn in Hebrew, so workers narrate nothing."""
    noon_timezone = f"Etc/GMT{current_time.hour - 12:+d}"
    lessons, requests = [], []
    for _ in range(attempt_count // DAY_COUNT):
        account = await create_account(language="he", timezone=noon_timezone)
        for day in range(DAY_COUNT):
            lesson_id, time = uuid4(), current_time - timedelta(days=DAY_COUNT + 1 - day)
            lessons.append(
                {
                    "id": lesson_id,
                    "user_id": account.id,
                    "local_date": time.date(),
                    "created_at": time,
                }
            )
            body = {
                "id": str(uuid4()),
                "lesson_id": str(lesson_id),
                "answers": CORRECT_ANSWERS,
                "completed_at": time.isoformat(),
                "timezone": "UTC",
            }
            requests.append((account, body))
    await insert_lessons(database, lessons)
    return requests


async def insert_lessons(database, lessons):
    await database.execute(
        insert(Lesson).values(
            kind=LessonKind.DAILY, status=LessonStatus.READY, topic_key="history", language="he"
        ),
        lessons,
    )
    orders = func.generate_series(0, len(CORRECT_ANSWERS) - 1).table_valued("value")
    orders = orders.render_derived()
    columns = {
        "id": func.gen_random_uuid(),
        "lesson_id": Lesson.id,
        "order": orders.c.value,
        "prompt": literal("Question?"),
        "options": literal(["A", "B", "C", "D"], QuizQuestion.options.type),
        "correct_index": literal(0),
        "explanation": literal("Explanation."),
    }
    questions = select(*columns.values()).join_from(Lesson, orders, true())
    await database.execute(insert(QuizQuestion).from_select(list(columns), questions))


class AttemptLoad:
    """Retries each attempt after a network error or a 503, and fails on any other response."""

    def __init__(self, api, requests):
        self.api = api
        self.requests = requests
        self.points_by_attempt_id = {}
        self.failure_count = 0

    async def submit_attempts(self):
        """Consecutive requests belong to one user, so they also compete for that user's lock."""
        pending_requests = iter(self.requests)

        async def submit_pending():
            for account, body in pending_requests:
                await self.submit_attempt(account, body)

        async with asyncio.TaskGroup() as tasks:
            for _ in range(CONNECTION_COUNT):
                tasks.create_task(submit_pending())

    async def submit_attempt(self, account, body):
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS):
            while (response := await self._send_attempt(account, body)) is None:
                self.failure_count += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        assert response.status_code == 200, response.text
        self.points_by_attempt_id[body["id"]] = response.json()["points"]

    async def wait_for_acknowledgements(self, count):
        await wait_until(lambda: len(self.points_by_attempt_id) >= count, timeout_seconds=900)

    async def _send_attempt(self, account, body):
        await self.api.is_listening.wait()
        try:
            response = await self.api.client.post(
                "/v1/attempts", json=body, headers=account.headers
            )
        except httpx2.TransportError:
            return None
        return None if response.status_code == 503 else response

    async def assert_counted_once(self, database):
        expected_points = {body["id"]: PERFECT_POINTS for _, body in self.requests}
        user_ids = {account.id for account, _ in self.requests}
        attempts = await database.execute(select(Attempt.id, Attempt.points))
        league_points = Counter()
        for member in await database.scalars(select(LeagueMember)):
            league_points[member.user_id] += member.weekly_points
        streaks = await database.execute(select(Streak.user_id, Streak.best))

        assert self.points_by_attempt_id == expected_points
        assert {str(attempt.id): attempt.points for attempt in attempts} == expected_points
        assert league_points == dict.fromkeys(user_ids, DAY_COUNT * PERFECT_POINTS)
        assert dict(streaks.all()) == dict.fromkeys(user_ids, DAY_COUNT)
