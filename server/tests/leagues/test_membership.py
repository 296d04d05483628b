import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from dayleaf.leagues.models import LeagueMember


@pytest.fixture(autouse=True)
def extend_pool_timeout(monkeypatch):
    """300 queued requests can outlast the production timeout on a slow machine."""
    monkeypatch.setattr("dayleaf.database.POOL_TIMEOUT_SECONDS", 120)


def list_member_ids(league):
    return [member["user_id"] for member in league["members"]]


async def test_user_without_points_is_in_no_group(create_account, get_league):
    league = await get_league(await create_account())

    assert (league["tier"], league["members"]) == (1, [])
    assert league["ends_at"] == "2027-03-15T00:00:00Z"


async def test_300_simultaneous_first_points_fill_10_groups_of_30(
    database, create_account, create_content, create_lesson, complete_lesson
):
    content = await create_content()
    accounts = [await create_account() for _ in range(300)]
    lessons = [await create_lesson(account, content=content) for account in accounts]

    await asyncio.gather(*map(complete_lesson, accounts, lessons))

    group_sizes = await database.scalars(
        select(func.count(LeagueMember.user_id)).group_by(LeagueMember.group_id)
    )
    assert list(group_sizes) == [30] * 10


async def test_simultaneous_duplicate_attempts_count_once(
    client, create_account, create_lesson, build_attempt, get_league
):
    account = await create_account()
    body = build_attempt(await create_lesson(account))

    await asyncio.gather(
        *(client.post("/v1/attempts", json=body, headers=account.headers) for _ in range(10))
    )

    assert [member["weekly_points"] for member in (await get_league(account))["members"]] == [40]


async def test_groups_hold_one_tier(create_account, create_group, complete_lesson, get_league):
    await create_group(await create_account(), tier=2, size=3)
    newcomer = await create_account()

    await complete_lesson(newcomer)

    assert list_member_ids(await get_league(newcomer)) == [str(newcomer.id)]


async def test_earlier_reach_time_wins_a_tie_despite_a_retake(
    clock, create_account, create_lesson, complete_lesson, get_league
):
    first, second = await create_account(), await create_account()
    lesson = await create_lesson(first)
    await complete_lesson(first, lesson)
    clock.advance(timedelta(hours=1))
    await complete_lesson(second)
    clock.advance(timedelta(hours=1))

    await complete_lesson(first, lesson)

    assert list_member_ids(await get_league(second)) == [str(first.id), str(second.id)]


async def test_home_shows_the_rank(client, create_account, create_group):
    account = await create_account()
    await create_group(account, tier=3, rank=12)

    home = (await client.get("/v1/home", headers=account.headers)).json()

    assert (home["league_tier"], home["league_rank"]) == (3, 12)


async def test_points_that_arrive_after_their_week_go_to_the_current_week(
    clock, database, create_account, create_lesson, complete_lesson
):
    account = await create_account()
    await complete_lesson(account, answers=[1, 1, 1, 1])
    offline_lesson = await create_lesson(account)
    clock.set_time(datetime(2027, 3, 15, tzinfo=UTC))

    await complete_lesson(account, offline_lesson, completed_at="2027-03-14T23:00:00Z")

    points = select(LeagueMember.weekly_points).order_by(LeagueMember.week_start)
    assert list(await database.scalars(points)) == [10, 40]


async def test_new_points_notify_the_group(create_account, complete_lesson, published_events):
    first, second = await create_account(), await create_account()

    for account in (first, second, first):
        await complete_lesson(account)

    envelopes = [await asyncio.wait_for(published_events.get(), 5) for _ in range(3)]
    assert [set(envelope.user_ids) for envelope in envelopes] == [
        {first.id},
        {first.id, second.id},
        {first.id, second.id},
    ]
