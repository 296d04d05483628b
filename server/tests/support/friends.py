"""Fixtures that call the friends API as an account."""

import pytest
from sqlalchemy import insert

from dayleaf.friends.models import Friendship, FriendshipStatus
from dayleaf.users.models import User
from tests.support.factories import build_user_values


class FriendsApi:
    def __init__(self, client):
        self.client = client

    async def send_code(self, account, friend_code):
        body = {"friend_code": friend_code}
        return await self.client.post("/v1/friend-requests", json=body, headers=account.headers)

    async def send_request(self, account, addressee):
        return await self.send_code(account, addressee.user.friend_code)

    async def answer_request(self, account, request, answer):
        path = f"/v1/friend-requests/{request.json()['id']}/{answer}"
        return await self.client.post(path, headers=account.headers)

    async def create_friendship(self, first, second):
        response = await self.answer_request(
            second, await self.send_request(first, second), "accept"
        )
        assert response.status_code == 200, response.text

    async def remove_friend(self, account, friend):
        return await self.client.delete(f"/v1/friends/{friend.id}", headers=account.headers)

    async def block_user(self, account, other):
        return await self.client.put(f"/v1/blocks/{other.id}", headers=account.headers)

    async def send_cheer(self, account, friend):
        return await self.client.post(f"/v1/friends/{friend.id}/cheers", headers=account.headers)

    async def save_device_token(self, account, token, platform="ios"):
        body = {"platform": platform, "token": token}
        return await self.client.put("/v1/device-token", json=body, headers=account.headers)

    async def get_friends(self, account):
        return (await self.client.get("/v1/friends", headers=account.headers)).json()

    async def list_names(self, account, section="friends"):
        return [entry["display_name"] for entry in (await self.get_friends(account))[section]]

    async def get_activity(self, account):
        return (await self.client.get("/v1/friends/activity", headers=account.headers)).json()


@pytest.fixture
def friends_api(client):
    return FriendsApi(client)


@pytest.fixture
async def ada(create_account):
    return await create_account(display_name="Ada", friend_code="K7QM4XTP")


@pytest.fixture
async def ben(create_account):
    return await create_account(display_name="Ben")


@pytest.fixture
async def friendship(friends_api, ada, ben):
    await friends_api.create_friendship(ada, ben)


@pytest.fixture
def add_friends(database, clock):
    """Insert `friend_count` new users as accepted friends of `account`."""

    async def _add_friends(account, friend_count):
        current_time = clock.get_current_time()
        users = [build_user_values(current_time) for _ in range(friend_count)]
        await database.execute(insert(User), users)
        await database.execute(
            insert(Friendship).values(
                addressee_id=account.id, status=FriendshipStatus.ACCEPTED, created_at=current_time
            ),
            [{"requester_id": user["id"]} for user in users],
        )

    return _add_friends
