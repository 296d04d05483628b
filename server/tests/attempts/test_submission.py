import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dayleaf.attempts.models import Attempt
from tests.support.responses import get_error


@pytest.fixture
async def lesson(account, create_lesson):
    return await create_lesson(account)


@pytest.fixture
def post_attempt(client, account, lesson, build_attempt):
    async def _post_attempt(**fields):
        body = build_attempt(lesson, **fields)
        return await client.post("/v1/attempts", json=body, headers=account.headers)

    return _post_attempt


async def count_attempts(database):
    return await database.scalar(select(func.count(Attempt.id)))


async def test_server_scores_the_answers(post_attempt):
    result = (await post_attempt(answers=[0, 1, 0, 3])).json()

    assert (result["correct_count"], result["points"]) == (2, 20)


async def test_resent_attempt_gets_the_same_response(database, post_attempt):
    attempt_id = str(uuid4())

    first, second = await post_attempt(id=attempt_id), await post_attempt(id=attempt_id)

    assert second.json() == first.json()
    assert await count_attempts(database) == 1


async def test_simultaneous_duplicates_count_once(database, post_attempt):
    attempt_id = str(uuid4())

    responses = await asyncio.gather(*(post_attempt(id=attempt_id) for _ in range(15)))

    assert {response.json()["weekly_points"] for response in responses} == {40}
    assert await count_attempts(database) == 1


async def test_simultaneous_distinct_attempts_earn_points_once(post_attempt):
    responses = await asyncio.gather(*(post_attempt() for _ in range(15)))

    assert sum(response.json()["points"] for response in responses) == 40


async def test_retake_earns_no_points(post_attempt):
    await post_attempt(answers=[1, 1, 1, 1])

    result = (await post_attempt()).json()

    assert (result["correct_count"], result["points"], result["weekly_points"]) == (4, 0, 10)


async def test_lesson_keeps_the_score_of_its_first_attempt(client, account, lesson, post_attempt):
    await post_attempt(answers=[0, 1, 1, 1])
    await post_attempt()

    response = await client.get(f"/v1/lessons/{lesson.id}", headers=account.headers)

    assert response.json()["correct_count"] == 1


async def test_id_of_another_users_attempt_is_refused(
    create_account, complete_lesson, post_attempt
):
    other_attempt = await complete_lesson(await create_account())

    response = await post_attempt(id=other_attempt["id"])

    assert get_error(response) == (409, "attempt_conflict")


async def test_another_users_lesson_is_not_found(create_account, create_lesson, post_attempt):
    other_lesson = await create_lesson(await create_account())

    assert (await post_attempt(lesson_id=str(other_lesson.id))).status_code == 404


async def test_lesson_that_is_not_ready_is_refused(account, create_lesson, post_attempt):
    pending_lesson = await create_lesson(account, kind="extra", status="generating")

    response = await post_attempt(lesson_id=str(pending_lesson.id))

    assert response.json()["code"] == "lesson_not_ready"


@pytest.mark.parametrize(
    "fields",
    [
        {"answers": [0, 0, 0]},
        {"answers": [0, 0, 0, 4]},
        {"answers": [0, 0, 0, -1]},
        {"answers": [0, 0, 0, True]},
        {"answers": [0] * 5000},
        {"id": "1"},
        {"completed_at": "2027-03-10T12:00:00"},
        {"timezone": "UTC+3"},
        {"points": 1000},
    ],
    ids=lambda fields: str(fields)[:40],
)
async def test_invalid_attempt_stores_nothing(database, post_attempt, fields):
    assert (await post_attempt(**fields)).status_code == 422
    assert await count_attempts(database) == 0
