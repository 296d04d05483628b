import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from dayleaf.chat.models import ChatMessage, ChatRole
from dayleaf.lessons.models import QuizQuestion
from dayleaf.reports.models import Report
from tests.support.sign_in import verify_link


async def load_question_ids(database, lesson):
    statement = select(QuizQuestion.id).where(QuizQuestion.lesson_id == lesson.id)
    return list(await database.scalars(statement.order_by(QuizQuestion.order)))


async def test_question_report_keeps_the_prompt_and_its_answer(
    content, create_reader, send_report, database
):
    account, lesson = await create_reader(content)
    question_ids = await load_question_ids(database, lesson)

    await send_report(account, question_ids[1], "question")

    report = await database.scalar(select(Report))
    assert (report.reported_text, report.content_id) == ("Question 2? | Right", content.id)


@pytest.mark.parametrize("target_type", ["lesson", "question"])
async def test_refuses_another_users_target(
    content, create_reader, create_account, send_report, database, target_type
):
    _, lesson = await create_reader(content)
    target_ids = {"lesson": lesson.id, "question": (await load_question_ids(database, lesson))[0]}

    response = await send_report(await create_account(), target_ids[target_type], target_type)

    assert response.status_code == 404


async def test_refuses_a_reason_meant_for_users(content, create_reader, send_report):
    account, lesson = await create_reader(content)

    assert (await send_report(account, lesson.id, reason="impersonation")).status_code == 422


async def test_third_verified_reporter_withdraws_the_content(content, report_content, is_withdrawn):
    await report_content(content, 2)
    assert not await is_withdrawn(content)

    await report_content(content, 1)

    assert await is_withdrawn(content)


async def test_simultaneous_reports_withdraw_the_content(
    content, create_reader, send_report, is_withdrawn
):
    readers = [await create_reader(content) for _ in range(3)]

    await asyncio.gather(*(send_report(account, lesson.id) for account, lesson in readers))

    assert await is_withdrawn(content)


async def test_unverified_reporters_do_not_count(content, report_content, is_withdrawn):
    await report_content(content, 2)
    await report_content(content, 3, is_verified=False)

    assert not await is_withdrawn(content)


async def test_report_counts_as_soon_as_its_reporter_is_verified(
    client, content, report_content, receive_code_mail, is_withdrawn
):
    await report_content(content, 2)
    [(account, _)] = await report_content(content, 1, is_verified=False)
    mail = await receive_code_mail(account.user.email)

    await verify_link(client, mail, account.headers)

    assert await is_withdrawn(content)


async def test_one_reporter_counts_once(
    content, create_reader, send_report, database, is_withdrawn
):
    account, lesson = await create_reader(content)

    for question_id in await load_question_ids(database, lesson):
        await send_report(account, question_id, "question")

    assert not await is_withdrawn(content)


async def test_reports_do_not_withdraw_stock(create_content, report_content, is_withdrawn):
    stock = await create_content()

    await report_content(stock, 3)

    assert not await is_withdrawn(stock)


async def test_unattempted_copy_is_replaced(
    client, content, create_content, create_reader, report_content
):
    replacement = await create_content()
    account, _ = await create_reader(content)

    await report_content(content, 3)

    response = await client.post("/v1/lessons/daily", headers=account.headers)
    assert response.json()["title"] == replacement.title


async def test_attempted_copy_stays_todays_lesson(
    client, content, create_reader, complete_lesson, report_content
):
    account, lesson = await create_reader(content)
    await complete_lesson(account, lesson)

    await report_content(content, 3)

    home = (await client.get("/v1/home", headers=account.headers)).json()
    assert (home["lesson"]["id"], home["weekly_points"]) == (str(lesson.id), 40)


async def test_withdrawn_content_leaves_review(
    client, content, create_reader, complete_lesson, report_content, clock
):
    account, lesson = await create_reader(content)
    await complete_lesson(account, lesson)
    clock.advance(timedelta(days=1))

    await report_content(content, 3)

    assert (await client.get("/v1/review", headers=account.headers)).json()["questions"] == []


async def test_withdrawal_notifies_every_reader(content, report_content, published_events):
    readers = await report_content(content, 3)

    envelope = await asyncio.wait_for(published_events.get(), timeout=5)

    assert envelope.event.type == "lesson_withdrawn"
    assert set(envelope.user_ids) == {account.id for account, _ in readers}


@pytest.fixture
def create_message(database, clock):
    async def _create_message(lesson):
        message = ChatMessage(
            lesson_id=lesson.id,
            order=0,
            role=ChatRole.COMPANION,
            text="Text",
            created_at=clock.get_current_time(),
        )
        database.add(message)
        await database.flush()
        return message

    return _create_message


async def test_reply_report_stores_its_text_and_names_no_content(
    content, create_reader, create_message, send_report, database
):
    account, lesson = await create_reader(content)
    reply = await create_message(lesson)

    await send_report(account, reply.id, "reply")

    report = await database.scalar(select(Report))
    assert (report.reported_text, report.content_id) == (reply.text, None)


async def test_refuses_another_users_reply(
    content, create_reader, create_account, create_message, send_report
):
    _, lesson = await create_reader(content)
    reply = await create_message(lesson)

    assert (await send_report(await create_account(), reply.id, "reply")).status_code == 404
