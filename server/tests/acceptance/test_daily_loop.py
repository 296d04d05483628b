"""The server's part of the acceptance checks for the daily loop."""

from datetime import timedelta
from uuid import uuid4

from dayleaf.lessons.stock import store_stock_contents

ONE_DAY = timedelta(days=1)


async def test_new_user_completes_the_daily_loop(client, context, clock):
    await store_stock_contents(context)
    sign_up = await client.post(
        "/v1/auth/sign-up",
        json={
            "email": "reader@example.com",
            "password": "long enough",
            "language": "en",
            "timezone": "Europe/London",
        },
    )
    client.headers["Authorization"] = f"Bearer {sign_up.json()['session_token']}"
    await client.patch("/v1/me", json={"topic_keys": ["history"]})
    lesson = (await client.post("/v1/lessons/daily")).json()

    await client.post(
        "/v1/attempts",
        json={
            "id": str(uuid4()),
            "lesson_id": lesson["id"],
            "answers": [question["correct_index"] for question in lesson["questions"]],
            "completed_at": clock.get_current_time().isoformat(),
            "timezone": "Europe/London",
        },
    )

    home = (await client.get("/v1/home")).json()
    assert home["lesson"]["is_completed"]
    assert (home["weekly_points"], home["streak"]["current"]) == (40, 1)


async def test_check_2_topic_picker_requires_one_topic(client, create_account):
    account = await create_account(topic_keys=[])

    responses = [
        await client.patch("/v1/me", json={"topic_keys": keys}, headers=account.headers)
        for keys in ([], ["history"])
    ]

    assert [response.status_code for response in responses] == [422, 200]


async def test_check_3_daily_lesson_has_the_chosen_topic(client, context, create_account):
    await store_stock_contents(context)
    account = await create_account(topic_keys=["history"])

    await client.post("/v1/lessons/daily", headers=account.headers)

    lesson = (await client.get("/v1/home", headers=account.headers)).json()["lesson"]
    assert (lesson["topic_key"], lesson["status"]) == ("history", "ready")


async def test_check_4_free_user_gets_no_second_lesson(
    client, create_account, create_lesson, complete_lesson
):
    account = await create_account()
    lesson = await create_lesson(account)
    await complete_lesson(account, lesson)

    response = (await client.post("/v1/lessons/daily", headers=account.headers)).json()

    assert (response["id"], response["is_completed"]) == (str(lesson.id), True)


async def test_check_7_four_correct_answers_earn_40_points(create_account, complete_lesson):
    result = await complete_lesson(await create_account())

    assert (result["correct_count"], result["points"], result["weekly_points"]) == (4, 40, 40)


async def test_check_8_streak_continues(clock, create_account, complete_lesson):
    account = await create_account()
    for _ in range(3):
        await complete_lesson(account)
        clock.advance(ONE_DAY)

    result = await complete_lesson(account)

    assert result["streak"]["current"] == 4


async def test_check_9_streak_resets_and_keeps_best(clock, create_account, complete_lesson):
    account = await create_account()
    for _ in range(3):
        await complete_lesson(account)
        clock.advance(ONE_DAY)
    clock.advance(2 * ONE_DAY)

    result = await complete_lesson(account)

    assert (result["streak"]["current"], result["streak"]["best"]) == (1, 3)
