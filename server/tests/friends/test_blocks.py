from tests.support.responses import get_error


async def test_block_ends_the_friendship(friends_api, ada, ben, friendship):
    await friends_api.block_user(ada, ben)

    assert await friends_api.list_names(ben) == []


async def test_block_removes_a_pending_request(friends_api, ada, ben):
    await friends_api.send_request(ben, ada)

    await friends_api.block_user(ada, ben)

    assert await friends_api.list_names(ada, "incoming_requests") == []


async def test_blockers_code_looks_unknown_to_the_blocked_user(friends_api, ada, ben):
    await friends_api.block_user(ada, ben)

    blocked = await friends_api.send_request(ben, ada)
    unknown = await friends_api.send_code(ben, "22222222")

    assert (blocked.status_code, blocked.json()) == (unknown.status_code, unknown.json())


async def test_blocker_is_told_to_unblock_first(friends_api, ada, ben):
    await friends_api.block_user(ada, ben)

    assert get_error(await friends_api.send_request(ada, ben)) == (409, "user_blocked")


async def test_blocked_user_is_listed_once(client, friends_api, ada, ben):
    await friends_api.block_user(ada, ben)
    await friends_api.block_user(ada, ben)

    response = await client.get("/v1/blocks", headers=ada.headers)

    assert response.json() == {"users": [{"user_id": str(ben.id), "display_name": "Ben"}]}


async def test_unblocked_user_can_send_a_request(client, friends_api, ada, ben):
    await friends_api.block_user(ada, ben)

    await client.delete(f"/v1/blocks/{ben.id}", headers=ada.headers)

    assert (await friends_api.send_request(ben, ada)).status_code == 200


async def test_blocked_user_cannot_lift_the_block(client, friends_api, ada, ben):
    await friends_api.block_user(ada, ben)

    await client.delete(f"/v1/blocks/{ada.id}", headers=ben.headers)

    assert (await friends_api.send_request(ben, ada)).status_code == 404


async def test_user_cannot_block_themselves(friends_api, ada):
    assert (await friends_api.block_user(ada, ada)).status_code == 404
