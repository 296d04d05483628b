import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from dayleaf.leagues.jobs import close_finished_weeks
from dayleaf.leagues.models import LeagueMember
from dayleaf.users.models import User

ONE_WEEK = timedelta(weeks=1)


async def list_final_ranks(database):
    ranks = select(LeagueMember.final_rank).order_by(LeagueMember.weekly_points.desc())
    return list(await database.scalars(ranks))


@pytest.mark.parametrize("is_job_run", [True, False])
@pytest.mark.parametrize(("rank", "expected_tier"), [(5, 3), (6, 2), (25, 2), (26, 1)])
async def test_next_tier_follows_the_rank_even_if_the_job_is_late(
    context, clock, account, create_group, get_league, is_job_run, rank, expected_tier
):
    await create_group(account, tier=2, rank=rank)
    clock.advance(ONE_WEEK)

    if is_job_run:
        await close_finished_weeks(context)

    assert (await get_league(account))["tier"] == expected_tier


async def test_first_points_before_the_job_join_the_new_tier_once(
    context, clock, account, create_group, complete_lesson, get_league
):
    await create_group(account, tier=2, rank=1)
    clock.advance(ONE_WEEK)
    await complete_lesson(account)

    await close_finished_weeks(context)

    league = await get_league(account)
    assert (league["tier"], len(league["members"])) == (3, 1)


async def test_weeks_without_points_keep_the_tier(clock, account, create_group, get_league):
    await create_group(account, tier=2, rank=1)

    clock.advance(6 * ONE_WEEK)

    assert (await get_league(account))["tier"] == 3


async def test_job_leaves_the_current_week_open(context, database, account, create_group):
    await create_group(account, size=2)

    await close_finished_weeks(context)

    assert await list_final_ranks(database) == [None, None]


async def test_concurrent_jobs_close_every_batch(
    context, clock, database, create_account, create_group, monkeypatch
):
    monkeypatch.setattr("dayleaf.leagues.jobs.GROUPS_PER_TRANSACTION", 1)
    for _ in range(5):
        await create_group(await create_account(), size=2)
    clock.advance(ONE_WEEK)

    await asyncio.gather(close_finished_weeks(context), close_finished_weeks(context))

    assert await list_final_ranks(database) == [1] * 5 + [2] * 5


async def test_closed_week_survives_a_deletion_and_a_second_run(
    context, clock, database, account, create_group, get_league
):
    rivals = await create_group(account, tier=2, rank=6)
    clock.advance(ONE_WEEK)
    await close_finished_weeks(context)

    await database.execute(delete(User).where(User.id == rivals[0].id))
    await close_finished_weeks(context)

    league = await get_league(account)
    assert (league["tier"], league["last_result"]["rank"]) == (2, 6)


async def test_attempt_in_flight_does_not_change_a_closed_week(
    context, clock, database, account, complete_lesson
):
    await complete_lesson(account)
    clock.advance(ONE_WEEK)
    await close_finished_weeks(context)
    clock.advance(-ONE_WEEK)

    await complete_lesson(account)

    assert list(await database.scalars(select(LeagueMember.weekly_points))) == [40]


async def test_last_result_is_returned_until_it_is_seen(
    client, clock, account, create_group, get_league
):
    await create_group(account, tier=2, rank=28)
    clock.advance(ONE_WEEK)
    result = (await get_league(account))["last_result"]

    await client.put(f"/v1/league/results/{result['week_start']}/seen", headers=account.headers)

    assert result == {
        "week_start": "2027-03-08",
        "rank": 28,
        "rank_zone": "demotion",
        "new_tier": 1,
    }
    assert (await get_league(account))["last_result"] is None


@pytest.mark.parametrize(
    ("week_start", "expected_status"), [("2027-03-08", 404), ("0001-01-01", 404), ("soon", 422)]
)
async def test_only_a_finished_week_can_be_marked_as_seen(
    client, account, create_group, week_start, expected_status
):
    await create_group(account, size=1)

    response = await client.put(f"/v1/league/results/{week_start}/seen", headers=account.headers)

    assert response.status_code == expected_status
