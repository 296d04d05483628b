from datetime import timedelta

import pytest

from tests.support.responses import get_error
from tests.support.sign_in import (
    EMAIL,
    get_link_token,
    get_profile_status,
    verify_link,
)


async def request_deletion(client, email=EMAIL):
    return await client.post("/delete-account", data={"email": email})


async def confirm_deletion(client, mail):
    return await client.post("/delete-account/confirm", data={"token": get_link_token(mail)})


@pytest.fixture
async def account(create_account):
    return await create_account(email=EMAIL)


async def test_confirming_the_mailed_link_deletes_the_account(client, account, mails):
    await request_deletion(client, " Reader@Example.com")

    response = await confirm_deletion(client, mails[0])

    assert "Your account is deleted" in response.text
    assert await get_profile_status(client, account.headers) == 401


async def test_opening_the_link_deletes_nothing(client, account, mails):
    await request_deletion(client)

    responses = [await client.request(method, mails[0].link_url) for method in ["HEAD", "GET"]]

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_profile_status(client, account.headers) == 200


@pytest.mark.usefixtures("account")
async def test_answers_do_not_reveal_whether_an_account_exists(client, mails):
    known = [await request_deletion(client) for _ in range(6)]
    unknown = [await request_deletion(client, "unknown@example.com") for _ in range(6)]

    assert known[0].text == unknown[0].text
    assert [response.status_code for response in known + unknown] == ([200] * 5 + [429]) * 2
    assert {mail.recipient for mail in mails} == {EMAIL}


async def test_expired_link_deletes_nothing(client, account, mails, clock):
    await request_deletion(client)
    clock.advance(timedelta(minutes=15))

    assert (await confirm_deletion(client, mails[0])).status_code == 410
    assert await get_profile_status(client, account.headers) == 200


async def test_sign_in_link_cannot_delete(client, account, receive_code_mail):
    assert (await confirm_deletion(client, await receive_code_mail())).status_code == 410
    assert await get_profile_status(client, account.headers) == 200


@pytest.mark.usefixtures("account")
async def test_deletion_link_cannot_sign_in(client, mails):
    await request_deletion(client)

    assert get_error(await verify_link(client, mails[0])) == (410, "link_expired")
