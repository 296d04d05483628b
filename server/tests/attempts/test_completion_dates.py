from datetime import UTC, datetime, timedelta

import pytest

ONE_DAY = timedelta(days=1)


async def test_date_comes_from_the_attempts_time_zone(clock, create_account, complete_lesson):
    clock.set_time(datetime(2027, 2, 26, 12, tzinfo=UTC))
    account = await create_account(timezone="Asia/Jerusalem")
    for _ in range(3):
        clock.advance(ONE_DAY)
        await complete_lesson(account)
    clock.set_time(datetime(2027, 3, 1, 22, 30, tzinfo=UTC))

    streak = (await complete_lesson(account))["streak"]

    assert (streak["current"], streak["last_completed_date"]) == (4, "2027-03-02")


async def test_westward_travel_keeps_the_day_done(client, clock, create_account, complete_lesson):
    clock.set_time(datetime(2027, 6, 2, 22, tzinfo=UTC))
    account = await create_account(timezone="Australia/Sydney")
    streak_in_sydney = (await complete_lesson(account))["streak"]

    await client.patch("/v1/me", json={"timezone": "America/Los_Angeles"}, headers=account.headers)

    home = (await client.get("/v1/home", headers=account.headers)).json()
    assert home["local_date"] == "2027-06-02"
    assert home["streak"] == streak_in_sydney


async def test_late_attempt_joins_two_runs(clock, create_account, create_lesson, complete_lesson):
    account = await create_account()
    await complete_lesson(account)
    clock.advance(ONE_DAY)
    offline_lesson = await create_lesson(account)
    offline_time = clock.get_current_time()
    clock.advance(ONE_DAY)
    await complete_lesson(account)

    result = await complete_lesson(account, offline_lesson, completed_at=offline_time.isoformat())

    assert (result["streak"]["current"], result["streak"]["best"]) == (3, 3)


@pytest.mark.parametrize(
    ("completed_at", "expected_date"),
    [("0001-01-01T00:00:00+14:00", "2027-03-10"), ("9999-12-31T23:59:59-12:00", "2027-03-12")],
)
async def test_time_is_clamped_between_creation_and_now(
    clock, create_account, create_lesson, complete_lesson, completed_at, expected_date
):
    account = await create_account()
    lesson = await create_lesson(account)
    clock.advance(2 * ONE_DAY)

    result = await complete_lesson(account, lesson, completed_at=completed_at)

    assert result["streak"]["last_completed_date"] == expected_date


async def test_retake_counts_for_the_day(clock, create_account, create_lesson, complete_lesson):
    account = await create_account()
    lesson = await create_lesson(account)
    await complete_lesson(account, lesson)
    clock.advance(ONE_DAY)

    assert (await complete_lesson(account, lesson))["streak"]["current"] == 2


async def test_backdated_retake_repairs_no_gap(
    clock, create_account, create_lesson, complete_lesson
):
    account = await create_account()
    lesson = await create_lesson(account)
    await complete_lesson(account, lesson)
    missed_time = clock.get_current_time() + ONE_DAY
    clock.advance(2 * ONE_DAY)
    await complete_lesson(account)

    result = await complete_lesson(account, lesson, completed_at=missed_time.isoformat())

    assert result["streak"]["current"] == 1
