import asyncio
from datetime import timedelta

import pytest

from tests.support.responses import get_error


async def test_request_is_listed_for_both_users(friends_api, ada, ben):
    response = await friends_api.send_code(ben, "k7qm-4xtp")

    assert response.json()["status"] == "pending"
    assert await friends_api.list_names(ada, "incoming_requests") == ["Ben"]
    assert await friends_api.list_names(ben, "outgoing_requests") == ["Ada"]
    assert (await friends_api.get_activity(ada))["incoming_request_count"] == 1


@pytest.mark.parametrize(
    ("friend_code", "expected_error"),
    [
        ("K7QM 4XTP", (422, "own_friend_code")),
        ("K7QM", (422, "invalid_friend_code")),
        ("22222222", (404, "friend_code_not_found")),
    ],
)
async def test_unusable_code_is_refused(friends_api, ada, friend_code, expected_error):
    assert get_error(await friends_api.send_code(ada, friend_code)) == expected_error


async def test_simultaneous_duplicate_requests_count_once(friends_api, ada, ben):
    responses = await asyncio.gather(*(friends_api.send_request(ben, ada) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7
    assert await friends_api.list_names(ada, "incoming_requests") == ["Ben"]


async def test_simultaneous_crossing_requests_make_one_friendship(friends_api, ada, ben):
    responses = await asyncio.gather(
        friends_api.send_request(ada, ben), friends_api.send_request(ben, ada)
    )

    assert sorted(response.json()["status"] for response in responses) == ["accepted", "pending"]
    assert await friends_api.list_names(ada) == ["Ben"]


async def test_request_to_a_friend_is_refused(friends_api, ada, ben, friendship):
    assert get_error(await friends_api.send_request(ben, ada)) == (409, "already_friends")


async def test_requester_cannot_accept_their_own_request(friends_api, ada, ben):
    request = await friends_api.send_request(ben, ada)

    response = await friends_api.answer_request(ben, request, "accept")

    assert get_error(response) == (404, "friend_request_not_found")


async def test_repeated_acceptance_gives_the_same_response(friends_api, ada, ben):
    request = await friends_api.send_request(ben, ada)

    first, second = [await friends_api.answer_request(ada, request, "accept") for _ in range(2)]

    assert second.json() == first.json()


async def test_declined_request_leaves_both_lists(friends_api, ada, ben):
    await friends_api.answer_request(ada, await friends_api.send_request(ben, ada), "decline")

    assert await friends_api.list_names(ada, "incoming_requests") == []
    assert await friends_api.list_names(ben, "outgoing_requests") == []
    assert await friends_api.list_names(ben) == []


async def test_declined_request_cannot_be_accepted(friends_api, ada, ben):
    request = await friends_api.send_request(ben, ada)
    await friends_api.answer_request(ada, request, "decline")

    assert (await friends_api.answer_request(ada, request, "accept")).status_code == 404


async def test_request_declined_by_mistake_can_be_sent_again(friends_api, ada, ben):
    await friends_api.answer_request(ada, await friends_api.send_request(ben, ada), "decline")

    await friends_api.create_friendship(ben, ada)

    assert await friends_api.list_names(ada) == ["Ben"]


async def test_requester_can_cancel(client, friends_api, ada, ben):
    request = await friends_api.send_request(ben, ada)

    await client.delete(f"/v1/friend-requests/{request.json()['id']}", headers=ben.headers)

    assert await friends_api.list_names(ada, "incoming_requests") == []


async def test_cancelling_an_accepted_request_keeps_the_friendship(client, friends_api, ada, ben):
    request = await friends_api.send_request(ben, ada)
    await friends_api.answer_request(ada, request, "accept")

    await client.delete(f"/v1/friend-requests/{request.json()['id']}", headers=ben.headers)

    assert await friends_api.list_names(ada) == ["Ben"]


async def test_removal_ends_the_friendship_for_both(friends_api, ada, ben, friendship):
    await friends_api.remove_friend(ben, ada)

    assert await friends_api.list_names(ada) == []
    assert await friends_api.list_names(ben) == []


async def test_friend_limit_applies_to_both_sides_of_a_request(friends_api, add_friends, ada, ben):
    await add_friends(ada, 200)

    from_full_user = await friends_api.send_request(ada, ben)
    to_full_user = await friends_api.send_request(ben, ada)

    assert get_error(from_full_user) == (409, "friend_limit_reached")
    assert get_error(to_full_user) == (409, "other_friend_limit_reached")


async def test_simultaneous_acceptances_stop_at_the_friend_limit(
    friends_api, add_friends, create_account, ada
):
    await add_friends(ada, 199)
    others = [await create_account() for _ in range(5)]
    requests = [await friends_api.send_request(ada, other) for other in others]

    await asyncio.gather(
        *(
            friends_api.answer_request(other, request, "accept")
            for other, request in zip(others, requests, strict=True)
        )
    )

    assert len(await friends_api.list_names(ada)) == 200


async def test_thirty_unknown_codes_refuse_requests_for_an_hour(friends_api, clock, ada, ben):
    for _ in range(30):
        assert (await friends_api.send_code(ben, "22222222")).status_code == 404

    refused = await friends_api.send_request(ben, ada)
    clock.advance(timedelta(hours=1))
    accepted = await friends_api.send_request(ben, ada)

    assert get_error(refused) == (429, "rate_limited")
    assert accepted.status_code == 200


async def test_known_codes_do_not_count_toward_the_rate_limit(friends_api, ada, ben):
    for _ in range(31):
        response = await friends_api.send_request(ben, ada)

    assert get_error(response) == (409, "friend_request_exists")
