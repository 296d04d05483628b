from datetime import timedelta

from sqlalchemy import func, select

from dayleaf.leagues.models import LeagueMember
from dayleaf.lessons.stock import store_stock_contents
from dev.league_seed import seed_league
from dev.logins import seed_test_logins


async def get_friend_ranking(client, account):
    response = await client.get("/v1/league/friends", headers=account.headers)
    return [(row["display_name"], row["weekly_points"]) for row in response.json()["members"]]


async def test_friend_ranking_has_the_user_and_friends_only(
    client, ada, ben, friendship, create_account, friends_api, complete_lesson
):
    pending_friend = await create_account()
    await friends_api.send_request(pending_friend, ada)
    await complete_lesson(pending_friend)
    await complete_lesson(ben)

    assert await get_friend_ranking(client, ada) == [("Ben", 40), ("Ada", 0)]


async def test_friend_ranking_breaks_ties_by_reach_time(
    client, clock, ada, ben, friendship, complete_lesson
):
    await complete_lesson(ben)
    clock.advance(timedelta(minutes=1))
    await complete_lesson(ada)

    assert await get_friend_ranking(client, ada) == [("Ben", 40), ("Ada", 40)]


async def test_blocked_members_name_is_withheld(ada, ben, friends_api, complete_lesson, get_league):
    await complete_lesson(ada, answers=[1, 1, 1, 1])
    await complete_lesson(ben)

    await friends_api.block_user(ada, ben)

    members = (await get_league(ada))["members"]
    assert [(row["display_name"], row["is_blocked"]) for row in members] == [
        ("", True),
        ("Ada", False),
    ]


async def test_full_group_takes_three_statements(ada, create_group, get_league, statements):
    await create_group(ada)
    statements.clear()

    league = await get_league(ada)

    assert (len(league["members"]), len(statements)) == (30, 3)


async def test_200_friends_take_two_statements(client, ada, add_friends, statements):
    await add_friends(ada, 200)
    statements.clear()

    ranking = await get_friend_ranking(client, ada)

    assert (len(ranking), len(statements)) == (201, 2)


async def test_dev_seed_fills_one_group_however_often_it_runs(context, database):
    await store_stock_contents(context)
    await seed_test_logins(context)

    await seed_league(context)
    await seed_league(context)

    group_sizes = await database.scalars(
        select(func.count(LeagueMember.user_id)).group_by(LeagueMember.group_id)
    )
    assert max(group_sizes) == 30
