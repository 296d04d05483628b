"""Fixtures that create users, contents, lessons and attempts."""

from dataclasses import dataclass
from itertools import count
from uuid import uuid4

import pytest

from dayleaf.auth.sessions import create_session
from dayleaf.clock import get_local_date
from dayleaf.languages import Language
from dayleaf.lessons.copying import build_lesson_values
from dayleaf.lessons.models import ContentSource, Lesson, LessonContent, LessonKind, QuizQuestion
from dayleaf.topics import TopicKey
from dayleaf.users.friend_codes import generate_friend_code
from dayleaf.users.models import TopicChoice, User
from dev.entitlements import set_premium

QUESTIONS = [
    {
        "prompt": f"Question {number}?",
        "options": ["Right", "Wrong 1", "Wrong 2", "Wrong 3"],
        "correct_index": 0,
        "explanation": f"Explanation {number}.",
    }
    for number in range(1, 5)
]
CORRECT_ANSWERS = [0, 0, 0, 0]


@dataclass
class Account:
    user: User
    token: str

    @property
    def id(self):
        return self.user.id

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


def build_user_values(current_time, **columns):
    return {
        "id": uuid4(),
        "email": f"{uuid4()}@example.com",
        "display_name": "User",
        "language": Language.EN,
        "timezone": "UTC",
        "friend_code": generate_friend_code(),
        "created_at": current_time,
        "last_active_at": current_time,
    } | columns


@pytest.fixture
def create_account(database, settings, clock):
    numbers = count(1)

    async def _create_account(*, topic_keys=(TopicKey.HISTORY,), is_premium=False, **columns):
        number = next(numbers)
        current_time = clock.get_current_time()
        defaults = {"email": f"user{number}@example.com", "display_name": f"User {number}"}
        user = User(**build_user_values(current_time, **(defaults | columns)))
        database.add(user)
        await database.flush()
        database.add_all(
            TopicChoice(user_id=user.id, topic_key=key, added_at=current_time) for key in topic_keys
        )
        if is_premium:
            await set_premium(database, user.id, is_premium=True)
        token = await create_session(database, settings, user.id, user.last_active_at)
        await database.flush()
        return Account(user, token)

    return _create_account


@pytest.fixture
async def account(create_account):
    return await create_account()


@pytest.fixture
def create_content(database, clock):
    numbers = count(1)

    async def _create_content(**columns):
        number = next(numbers)
        defaults = {
            "source": ContentSource.STOCK,
            "topic_key": TopicKey.HISTORY,
            "subtopic_key": f"subtopic_{number:04}",
            "language": Language.EN,
            "subtopic": f"Subtopic {number}",
            "title": f"Title {number}",
            "body": "\n\n".join(["This is one sentence of the lesson. " * 10] * 4),
            "questions": QUESTIONS,
            "created_at": clock.get_current_time(),
        }
        content = LessonContent(**(defaults | columns))
        database.add(content)
        await database.flush()
        return content

    return _create_content


@pytest.fixture
def create_lesson(database, clock, create_content):
    """Create a ready lesson whose correct answers are CORRECT_ANSWERS."""

    async def _create_lesson(account, *, content=None, **columns):
        content = content or await create_content()
        current_time = clock.get_current_time()
        defaults = {
            "user_id": account.id,
            "kind": LessonKind.DAILY,
            "local_date": get_local_date(current_time, account.user.timezone),
            "created_at": current_time,
        }
        lesson = Lesson(**(build_lesson_values(content) | defaults | columns))
        database.add(lesson)
        await database.flush()
        database.add_all(
            QuizQuestion(lesson_id=lesson.id, order=order, **question)
            for order, question in enumerate(content.questions)
        )
        await database.flush()
        return lesson

    return _create_lesson


@pytest.fixture
def build_attempt(clock):
    """Build the body of POST /v1/attempts."""

    def _build_attempt(lesson, **fields):
        return {
            "id": str(uuid4()),
            "lesson_id": str(lesson.id),
            "answers": CORRECT_ANSWERS,
            "completed_at": clock.get_current_time().isoformat(),
            "timezone": "UTC",
        } | fields

    return _build_attempt


@pytest.fixture
def complete_lesson(client, create_lesson, build_attempt):
    """Submit an attempt, by default a perfect one for a new extra lesson."""

    async def _complete_lesson(account, lesson=None, **fields):
        lesson = lesson or await create_lesson(account, kind=LessonKind.EXTRA)
        body = build_attempt(lesson, **({"timezone": account.user.timezone} | fields))
        response = await client.post("/v1/attempts", json=body, headers=account.headers)
        assert response.status_code == 200, response.text
        return response.json()

    return _complete_lesson
