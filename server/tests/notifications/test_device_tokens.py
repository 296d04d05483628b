import asyncio

import pytest
from sqlalchemy import select

from dayleaf.notifications.models import DeviceToken, PushDelivery


async def list_tokens(database):
    return (await database.execute(select(DeviceToken.token, DeviceToken.user_id))).all()


async def test_token_moves_to_the_account_that_signed_in_last(friends_api, database, ada, ben):
    await friends_api.save_device_token(ada, "shared-phone")
    await friends_api.save_device_token(ben, "shared-phone")

    assert await list_tokens(database) == [("shared-phone", ben.id)]


async def test_moved_token_drops_the_previous_accounts_pushes(
    friends_api, database, ada, ben, friendship
):
    await friends_api.save_device_token(ada, "shared-phone")
    await friends_api.send_cheer(ben, ada)

    await friends_api.save_device_token(ben, "shared-phone")

    assert await database.scalar(select(PushDelivery)) is None


async def test_saving_the_same_token_keeps_its_pushes(friends_api, database, ada, ben, friendship):
    await friends_api.save_device_token(ada, "phone")
    await friends_api.send_cheer(ben, ada)

    await friends_api.save_device_token(ada, "phone")

    assert await database.scalar(select(PushDelivery)) is not None


async def test_rotated_token_replaces_the_old_one(friends_api, database, ada):
    await friends_api.save_device_token(ada, "old")
    await friends_api.save_device_token(ada, "new")

    assert await list_tokens(database) == [("new", ada.id)]


async def test_simultaneous_saves_leave_one_token(friends_api, database, ada, ben):
    responses = await asyncio.gather(
        *(friends_api.save_device_token(account, "phone") for account in [ada, ben] * 4)
    )

    assert {response.status_code for response in responses} == {204}
    assert len(await list_tokens(database)) == 1


async def test_sign_out_deletes_the_token(client, friends_api, database, ada):
    await friends_api.save_device_token(ada, "phone")

    await client.post("/v1/auth/sign-out", headers=ada.headers)

    assert await list_tokens(database) == []


@pytest.mark.parametrize("token", ["", "a/b", "a?b", "a\n", "a" * 1025])
async def test_malformed_token_is_refused(friends_api, ada, token):
    assert (await friends_api.save_device_token(ada, token)).status_code == 422
