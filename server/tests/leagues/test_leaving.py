from datetime import timedelta

import pytest

from dayleaf.leagues.rules import GROUP_SIZE


@pytest.fixture
def set_league_enabled(client):
    async def send_setting(account, is_enabled):
        body = {"league_enabled": is_enabled}
        (await client.patch("/v1/me", json=body, headers=account.headers)).raise_for_status()

    return send_setting


@pytest.fixture
def get_member_ids(get_league):
    async def get_ids(account):
        return {member["user_id"] for member in (await get_league(account))["members"]}

    return get_ids


@pytest.fixture
async def full_group_member(create_account, create_group, complete_lesson):
    account = await create_account()
    await create_group(account, tier=1, size=GROUP_SIZE)
    await complete_lesson(account)
    return account


async def test_leaving_hides_the_user_from_the_group(
    create_account, complete_lesson, set_league_enabled, get_member_ids
):
    leaver, other = await create_account(), await create_account()
    await complete_lesson(leaver)
    await complete_lesson(other)

    await set_league_enabled(leaver, False)

    assert await get_member_ids(other) == {str(other.id)}


async def test_user_who_left_earns_points_without_joining(
    create_account, complete_lesson, get_member_ids
):
    account = await create_account(league_enabled=False)

    result = await complete_lesson(account)

    assert result["weekly_points"] == 40
    assert await get_member_ids(account) == set()


async def test_rejoining_brings_the_weeks_points(
    create_account, complete_lesson, set_league_enabled, get_league
):
    account = await create_account(league_enabled=False)
    await complete_lesson(account)

    await set_league_enabled(account, True)

    assert (await get_league(account))["members"][0]["weekly_points"] == 40


async def test_rejoining_without_points_joins_no_group(
    create_account, set_league_enabled, get_member_ids
):
    account = await create_account(league_enabled=False)

    await set_league_enabled(account, True)

    assert await get_member_ids(account) == set()


async def test_rejoining_returns_to_the_same_group_despite_a_newer_one(
    full_group_member, create_account, complete_lesson, set_league_enabled, get_member_ids
):
    expected_ids = await get_member_ids(full_group_member)
    await complete_lesson(await create_account())
    await set_league_enabled(full_group_member, False)

    await set_league_enabled(full_group_member, True)

    assert await get_member_ids(full_group_member) == expected_ids


async def test_leaving_does_not_avoid_a_demotion(
    clock, create_account, create_group, set_league_enabled, get_league
):
    account = await create_account()
    await create_group(account, tier=3, rank=GROUP_SIZE)
    await set_league_enabled(account, False)
    clock.advance(timedelta(weeks=1))

    await set_league_enabled(account, True)

    assert (await get_league(account))["tier"] == 2


async def test_leaving_changes_no_other_members_rank(
    create_account, complete_lesson, set_league_enabled, get_league
):
    leaver, other = await create_account(), await create_account()
    await complete_lesson(leaver)
    await complete_lesson(other, answers=[1, 1, 1, 1])

    await set_league_enabled(leaver, False)

    assert [member["rank"] for member in (await get_league(other))["members"]] == [2]


async def test_points_earned_after_leaving_count_towards_that_weeks_rank(
    create_account, complete_lesson, set_league_enabled, get_league
):
    leaver, other = await create_account(), await create_account()
    await complete_lesson(other)
    await complete_lesson(leaver, answers=[1, 1, 1, 1])
    await set_league_enabled(leaver, False)

    await complete_lesson(leaver)

    assert [member["rank"] for member in (await get_league(other))["members"]] == [2]


async def test_rejoining_in_a_later_week_joins_a_new_group(
    clock, full_group_member, complete_lesson, set_league_enabled, get_member_ids
):
    await set_league_enabled(full_group_member, False)
    clock.advance(timedelta(weeks=1))
    await complete_lesson(full_group_member)

    await set_league_enabled(full_group_member, True)

    assert await get_member_ids(full_group_member) == {str(full_group_member.id)}
