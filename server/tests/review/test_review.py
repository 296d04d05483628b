import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, select, update

from dayleaf.lessons.models import Lesson
from dayleaf.review.models import ReviewItem

CORRECT, WRONG = 0, 1


class ReviewClient:
    def __init__(self, client, account):
        self.client = client
        self.account = account

    async def get_json(self, path):
        return (await self.client.get(path, headers=self.account.headers)).json()

    async def load_questions(self):
        return (await self.get_json("/v1/review"))["questions"]

    async def build_answer(self, answer):
        """Return the request that answers today's first unanswered question."""
        review = await self.get_json("/v1/review")
        question = next(item for item in review["questions"] if item["answer"] is None)
        return {"question_id": question["id"], "local_date": review["local_date"], "answer": answer}

    async def send_answer(self, body):
        return await self.client.post("/v1/review/answers", json=body, headers=self.account.headers)

    async def answer_next(self, answer):
        response = await self.send_answer(await self.build_answer(answer))
        assert response.status_code == 204, response.text


@pytest.fixture
def review(client, account):
    return ReviewClient(client, account)


@pytest.fixture
async def due_question(account, complete_lesson, database, clock):
    """Leave the account with one question in review, due today."""
    await complete_lesson(account, answers=[WRONG, CORRECT, CORRECT, CORRECT])
    await database.execute(delete(ReviewItem).where(~ReviewItem.is_missed))
    clock.advance(timedelta(days=1))


async def count_days_until_due(review, clock, max_day_count=61):
    for day_count in range(1, max_day_count + 1):
        clock.advance(timedelta(days=1))
        if await review.load_questions():
            return day_count
    return None


async def test_offers_nothing_on_the_day_of_the_quiz(account, complete_lesson, review):
    await complete_lesson(account, answers=[WRONG] * 4)

    assert await review.load_questions() == []


async def test_offers_three_questions_with_the_missed_ones_first(
    account, complete_lesson, review, clock
):
    await complete_lesson(account, answers=[CORRECT, WRONG, CORRECT, WRONG])
    clock.advance(timedelta(days=1))

    first, second, _ = await review.load_questions()

    assert {first["prompt"], second["prompt"]} == {"Question 2?", "Question 4?"}


async def test_answered_questions_use_up_the_day(account, complete_lesson, review, clock):
    await complete_lesson(account)
    clock.advance(timedelta(days=1))

    for _ in range(3):
        await review.answer_next(WRONG)

    assert [question["answer"] for question in await review.load_questions()] == [WRONG] * 3


async def test_correct_answers_lengthen_the_interval_and_then_retire_the_question(
    due_question, review, clock
):
    intervals = []
    for _ in range(5):
        await review.answer_next(CORRECT)
        intervals.append(await count_days_until_due(review, clock))

    assert intervals == [3, 7, 21, 60, None]


async def test_wrong_answer_restarts_the_intervals(due_question, review, clock):
    intervals = []
    for answer in [CORRECT, WRONG, CORRECT]:
        await review.answer_next(answer)
        intervals.append(await count_days_until_due(review, clock))

    assert intervals == [3, 1, 3]


async def test_backlog_does_not_delay_a_question_under_way(
    due_question, account, complete_lesson, review, clock
):
    answer = await review.build_answer(CORRECT)
    await review.send_answer(answer)
    await complete_lesson(account)
    clock.advance(timedelta(days=3))

    assert (await review.load_questions())[0]["id"] == answer["question_id"]


async def test_repeated_answer_counts_once(due_question, review, database, clock):
    answer = await review.build_answer(CORRECT)
    await asyncio.gather(review.send_answer(answer), review.send_answer(answer))
    clock.advance(timedelta(days=10))

    response = await review.send_answer(answer)

    assert response.status_code == 204
    assert await database.scalar(select(ReviewItem.correct_count)) == 1


async def test_late_answer_is_scheduled_from_its_own_date(due_question, review, clock):
    answer = await review.build_answer(CORRECT)
    clock.advance(timedelta(days=2))

    await review.send_answer(answer)

    assert await count_days_until_due(review, clock) == 1


async def test_retake_does_not_change_the_schedule(
    account, create_lesson, complete_lesson, database
):
    lesson = await create_lesson(account)
    await complete_lesson(account, lesson)

    await complete_lesson(account, lesson, answers=[WRONG] * 4)

    assert list(await database.scalars(select(ReviewItem.is_missed))) == [False] * 4


async def test_review_changes_neither_points_nor_streak(due_question, review):
    home_before = await review.get_json("/v1/home")

    await review.answer_next(CORRECT)

    assert await review.get_json("/v1/home") == home_before


async def test_fact_is_retained_while_its_latest_review_was_correct(due_question, review, clock):
    counts = []
    for answer in [CORRECT, WRONG]:
        await review.answer_next(answer)
        counts.append((await review.get_json("/v1/progress"))["retained_fact_count"])
        clock.advance(timedelta(days=3))

    assert counts == [1, 0]


async def test_fact_of_a_withdrawn_lesson_is_not_retained(due_question, review, database, clock):
    await review.answer_next(CORRECT)

    await database.execute(update(Lesson).values(withdrawn_at=clock.get_current_time()))

    assert (await review.get_json("/v1/progress"))["retained_fact_count"] == 0


async def test_refuses_another_users_question(due_question, review, client, create_account):
    other_review = ReviewClient(client, await create_account())

    response = await other_review.send_answer(await review.build_answer(CORRECT))

    assert response.status_code == 404


async def test_refuses_a_future_date(due_question, review):
    answer = await review.build_answer(CORRECT) | {"local_date": "9999-12-31"}

    assert (await review.send_answer(answer)).status_code == 422
