from datetime import UTC, datetime, timedelta

import pytest


async def load_home(client, account):
    return (await client.get("/v1/home", headers=account.headers)).json()


async def test_new_user_has_an_empty_home(client, create_account, complete_lesson):
    await complete_lesson(await create_account(is_premium=True))

    assert await load_home(client, await create_account()) == {
        "local_date": "2027-03-10",
        "week_start": "2027-03-08",
        "lesson": None,
        "extra_lessons": [],
        "streak": {"current": 0, "best": 0, "last_completed_date": None, "is_today_done": False},
        "recent_completed_dates": [],
        "weekly_points": 0,
        "league_tier": 1,
        "league_rank": None,
        "is_premium": False,
    }


async def test_home_lists_only_todays_lessons(client, clock, create_account, create_lesson):
    account = await create_account()
    await create_lesson(account)
    await create_lesson(account, kind="extra")
    clock.advance(timedelta(days=1))
    daily_lesson = await create_lesson(account)
    extra_lesson = await create_lesson(account, kind="extra")

    home = await load_home(client, account)

    assert home["lesson"]["id"] == str(daily_lesson.id)
    assert [lesson["id"] for lesson in home["extra_lessons"]] == [str(extra_lesson.id)]


async def test_recent_dates_cover_14_days(client, clock, create_account, complete_lesson):
    account = await create_account()
    for days_later in (0, 1, 0, 13):
        clock.advance(timedelta(days=days_later))
        await complete_lesson(account)

    home = await load_home(client, account)

    assert home["recent_completed_dates"] == ["2027-03-11", "2027-03-24"]


@pytest.mark.parametrize(("days_later", "expected_current"), [(1, 1), (2, 0)])
async def test_streak_shows_zero_after_a_missed_day(
    client, clock, create_account, complete_lesson, days_later, expected_current
):
    account = await create_account()
    await complete_lesson(account)

    clock.advance(timedelta(days=days_later))

    assert (await load_home(client, account))["streak"]["current"] == expected_current


async def test_weekly_points_reset_on_monday_utc(client, clock, create_account, complete_lesson):
    account = await create_account(timezone="America/Los_Angeles")
    await complete_lesson(account)

    clock.set_time(datetime(2027, 3, 14, 23, 59, 59, tzinfo=UTC))
    sunday = await load_home(client, account)
    clock.advance(timedelta(seconds=1))
    monday = await load_home(client, account)

    assert (sunday["weekly_points"], monday["weekly_points"]) == (40, 0)


async def test_home_reports_premium(client, create_account):
    assert (await load_home(client, await create_account(is_premium=True)))["is_premium"]


async def test_home_takes_one_statement_after_authentication(
    client, statements, create_account, complete_lesson
):
    account = await create_account()
    await complete_lesson(account)
    statements.clear()

    await load_home(client, account)

    assert len(statements) == 2
