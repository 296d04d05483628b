"""The league's part of the acceptance checks."""

from datetime import timedelta


async def test_check_7_league_points_rise_by_40(create_account, complete_lesson, get_league):
    account = await create_account()
    await complete_lesson(account, answers=[1, 1, 1, 1])

    await complete_lesson(account)

    assert (await get_league(account))["members"][0]["weekly_points"] == 10 + 40


async def test_check_10_offline_attempt_appears_in_the_league(
    clock, create_account, create_lesson, complete_lesson, get_league
):
    account = await create_account()
    lesson = await create_lesson(account)
    offline_time = clock.get_current_time()
    clock.advance(timedelta(days=1))

    await complete_lesson(account, lesson, completed_at=offline_time.isoformat())

    assert (await get_league(account))["members"][0]["weekly_points"] == 40
