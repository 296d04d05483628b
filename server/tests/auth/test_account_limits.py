import asyncio
from datetime import timedelta

import httpx2
import pytest

from dayleaf.auth.limits import CLIENT_LIMIT, get_client_key
from dayleaf.rate_limits.service import consume_rate_limit
from dev.app import create_dev_app
from tests.support.responses import get_error
from tests.support.sign_in import (
    request_code,
    sign_in,
    sign_up,
    verify_code,
)


async def fail_sign_ins(client, count):
    return await asyncio.gather(*(sign_in(client, "wrong password") for _ in range(count)))


@pytest.fixture
async def second_client(settings, services):
    """A client of a second application instance, which shares only the database."""
    app = create_dev_app(settings, services)
    transport = httpx2.ASGITransport(app)
    async with httpx2.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client
    await app.state.context.aclose()


async def test_concurrent_sign_ins_get_ten_tries_across_instances(client, second_client):
    first, second = await asyncio.gather(fail_sign_ins(client, 7), fail_sign_ins(second_client, 7))

    assert sorted(response.status_code for response in first + second) == [401] * 10 + [429] * 4


async def test_ten_failures_block_the_right_password_for_15_minutes(client, clock):
    await sign_up(client)
    await fail_sign_ins(client, 10)

    response = await sign_in(client)
    clock.advance(timedelta(minutes=15))

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "900"
    assert (await sign_in(client)).status_code == 200


async def test_successful_sign_ins_are_not_counted(client):
    await sign_up(client)
    await fail_sign_ins(client, 9)

    assert [(await sign_in(client)).status_code for _ in range(2)] == [200, 200]


async def test_blocked_address_can_sign_in_by_code(client, receive_code_mail):
    await fail_sign_ins(client, 11)

    assert (await verify_code(client, (await receive_code_mail()).code)).status_code == 200


async def test_an_address_gets_five_mails_an_hour_across_instances(client, second_client, mails):
    await sign_up(client)
    for _ in range(4):
        await request_code(second_client, "READER@example.com")

    response = await request_code(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "3600"
    assert len(mails) == 5


async def test_mail_limit_does_not_block_sign_up(client, mails):
    for _ in range(5):
        await request_code(client)

    assert (await sign_up(client)).status_code == 200
    assert len(mails) == 5


async def test_a_client_gets_300_auth_requests_a_minute(client, context, clock):
    for _ in range(299):
        await consume_rate_limit(context, CLIENT_LIMIT, "127.0.0.1")

    statuses = [(await request_code(client)).status_code for _ in range(2)]
    clock.advance(timedelta(minutes=1))

    assert statuses == [204, 429]
    assert (await request_code(client)).status_code == 204


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_is_the_ipv4_address_or_ipv6_network(host, expected):
    assert get_client_key(host) == expected
