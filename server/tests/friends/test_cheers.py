import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dayleaf.friends.cheers import delete_old_cheers
from dayleaf.notifications.jobs import send_ios_pushes
from tests.support.responses import get_error


async def list_cheering_names(friends_api, account):
    activity = await friends_api.get_activity(account)
    return [cheer["display_name"] for cheer in activity["unseen_cheers"]]


async def test_acceptance_12_friend_cheer(client, context, friends_api, ada, ben):
    await friends_api.save_device_token(ben, "phone-of-ben")
    request = await friends_api.send_code(ben, "K7QM4XTP")
    await friends_api.answer_request(ada, request, "accept")
    assert await friends_api.list_names(ada) == ["Ben"]
    assert await friends_api.list_names(ben) == ["Ada"]

    assert (await friends_api.send_cheer(ada, ben)).status_code == 204
    await send_ios_pushes(context)

    [push] = (await client.get("/dev/pushes")).json()
    assert push["device_token"] == "phone-of-ben"
    assert push["title"] == "\u2068Ada\u2069 is cheering you on!"
    assert (await friends_api.get_friends(ada))["friends"][0]["can_cheer"] is False
    assert get_error(await friends_api.send_cheer(ada, ben)) == (409, "already_cheered")


async def test_simultaneous_cheers_count_once(friends_api, ada, ben, friendship):
    responses = await asyncio.gather(*(friends_api.send_cheer(ada, ben) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [204] + [409] * 7


async def test_friends_can_cheer_each_other_simultaneously(friends_api, ada, ben, friendship):
    responses = await asyncio.gather(
        friends_api.send_cheer(ada, ben), friends_api.send_cheer(ben, ada)
    )

    assert [response.status_code for response in responses] == [204, 204]


async def test_pending_request_allows_no_cheer(friends_api, ada, ben):
    await friends_api.send_request(ada, ben)

    assert get_error(await friends_api.send_cheer(ada, ben)) == (404, "not_friends")


async def test_cheer_is_available_again_at_the_senders_midnight(
    friends_api, create_account, clock, ben
):
    sender = await create_account(timezone="Asia/Jerusalem")
    await friends_api.create_friendship(sender, ben)
    await friends_api.send_cheer(sender, ben)

    clock.set_time(datetime(2027, 3, 10, 21, 59, tzinfo=UTC))
    before_midnight = await friends_api.send_cheer(sender, ben)
    clock.advance(timedelta(minutes=1))
    after_midnight = await friends_api.send_cheer(sender, ben)

    assert (before_midnight.status_code, after_midnight.status_code) == (409, 204)


async def test_westward_travel_gives_no_second_cheer(client, friends_api, create_account, ben):
    sender = await create_account(timezone="Pacific/Auckland")
    await friends_api.create_friendship(sender, ben)
    await friends_api.send_cheer(sender, ben)

    await client.patch("/v1/me", json={"timezone": "America/Los_Angeles"}, headers=sender.headers)

    assert (await friends_api.send_cheer(sender, ben)).status_code == 409


async def test_renewed_friendship_gives_no_second_cheer(friends_api, ada, ben, friendship):
    await friends_api.send_cheer(ada, ben)
    await friends_api.remove_friend(ada, ben)
    await friends_api.create_friendship(ada, ben)

    assert (await friends_api.send_cheer(ada, ben)).status_code == 409


async def test_cheers_from_one_friend_are_shown_once(friends_api, clock, ada, ben, friendship):
    await friends_api.send_cheer(ada, ben)
    clock.advance(timedelta(days=1))
    await friends_api.send_cheer(ada, ben)

    assert await list_cheering_names(friends_api, ben) == ["Ada"]


async def test_marking_cheers_seen_keeps_a_later_one(
    client, friends_api, create_account, clock, ada, ben, friendship
):
    zoe = await create_account(display_name="Zoe")
    await friends_api.create_friendship(zoe, ben)
    await friends_api.send_cheer(ada, ben)
    [shown] = (await friends_api.get_activity(ben))["unseen_cheers"]
    clock.advance(timedelta(seconds=1))
    await friends_api.send_cheer(zoe, ben)

    await client.post("/v1/cheers/seen", json={"until": shown["created_at"]}, headers=ben.headers)

    assert await list_cheering_names(friends_api, ben) == ["Zoe"]


@pytest.mark.parametrize("until", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_time_outside_the_storable_range_is_refused(client, ben, until):
    response = await client.post("/v1/cheers/seen", json={"until": until}, headers=ben.headers)

    assert response.status_code == 422


async def test_cheer_from_a_blocked_user_is_hidden(friends_api, ada, ben, friendship):
    await friends_api.send_cheer(ada, ben)

    await friends_api.block_user(ben, ada)

    assert await list_cheering_names(friends_api, ben) == []


async def test_cheer_is_deleted_after_14_days(friends_api, context, clock, ada, ben, friendship):
    await friends_api.send_cheer(ada, ben)
    clock.advance(timedelta(days=14, seconds=1))

    await delete_old_cheers(context)

    assert await list_cheering_names(friends_api, ben) == []
