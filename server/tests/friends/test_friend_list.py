from datetime import UTC, datetime


async def test_friend_is_listed_with_streak_and_points_but_no_address(
    friends_api, complete_lesson, ada, ben, friendship
):
    await complete_lesson(ben)

    assert (await friends_api.get_friends(ada))["friends"] == [
        {
            "user_id": str(ben.id),
            "display_name": "Ben",
            "current_streak": 1,
            "weekly_points": 40,
            "can_cheer": True,
        }
    ]


async def test_friends_are_ordered_by_weekly_points(
    friends_api, complete_lesson, create_account, ada, friendship
):
    zoe = await create_account(display_name="Zoe")
    await friends_api.create_friendship(zoe, ada)
    await complete_lesson(zoe)

    assert await friends_api.list_names(ada) == ["Zoe", "Ben"]


async def test_streak_lapses_in_the_friends_time_zone(
    friends_api, complete_lesson, create_account, clock, ada
):
    friend = await create_account(timezone="Australia/Sydney")
    await friends_api.create_friendship(ada, friend)
    await complete_lesson(friend)

    # 01:00 on 12 March in Sydney, two dates after the lesson; still 11 March for Ada.
    clock.set_time(datetime(2027, 3, 11, 14, tzinfo=UTC))

    assert (await friends_api.get_friends(ada))["friends"][0]["current_streak"] == 0


async def test_invitation_url_holds_the_friend_code(friends_api, settings, ada):
    response = await friends_api.get_friends(ada)

    assert response["invitation_url"] == f"{settings.public_url}/invite/K7QM4XTP"


async def test_200_friends_take_three_statements(friends_api, add_friends, statements, ada):
    await add_friends(ada, 200)
    statements.clear()

    assert len(await friends_api.list_names(ada)) == 200
    assert len(statements) == 3
