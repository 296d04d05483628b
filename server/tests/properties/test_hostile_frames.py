import json

import pytest
from websockets import ConnectionClosed, connect

from dayleaf.events.hub import CloseCode
from tests.properties.hostile_values import NUMBERS, TEXTS, WRONG_TYPES

HOSTILE_FRAMES = [
    "",
    "null",
    "[" * 20_000,
    "9" * 5000,
    b"\xff\x00",
    *(json.dumps({"session_token": value}) for value in TEXTS + NUMBERS + WRONG_TYPES),
]


def connect_to_events(live_server):
    return connect(live_server.replace("http", "ws") + "/v1/events", proxy=None, open_timeout=60)


async def test_hostile_first_frame_is_refused_as_unauthenticated(live_server):
    close_codes = set()
    for frame in HOSTILE_FRAMES:
        async with connect_to_events(live_server) as socket:
            await socket.send(frame)
            await socket.wait_closed()
            close_codes.add(socket.close_code)

    assert close_codes == {CloseCode.UNAUTHENTICATED}


async def test_later_frames_neither_end_the_subscription_nor_select_another_user(
    live_server, friends_api, create_account, ada, ben
):
    sender = await create_account()
    async with connect_to_events(live_server) as socket:
        await socket.send(json.dumps({"session_token": ada.token}))
        await socket.recv()
        for frame in [*HOSTILE_FRAMES, json.dumps({"user_id": str(ben.id)})]:
            await socket.send(frame)

        await friends_api.send_request(sender, ben)
        await friends_api.client.post("/v1/auth/sign-out", headers=ada.headers)

        with pytest.raises(ConnectionClosed):
            await socket.recv()
    assert socket.close_code == CloseCode.UNAUTHENTICATED
