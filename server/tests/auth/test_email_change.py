import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dayleaf.auth.challenges import add_challenge
from dayleaf.auth.limits import MAIL_LIMIT
from dayleaf.auth.mail_delivery import deliver_due_mail
from dayleaf.auth.models import ChallengePurpose
from tests.support.responses import get_error
from tests.support.sign_in import (
    DEVICE_SETTINGS,
    EMAIL,
    change_email,
    get_link_token,
    get_session_headers,
    request_code,
    sign_in,
    sign_up,
    verify_code,
    verify_link,
)

NEW_EMAIL = "corrected@example.com"


async def get_email_state(client, headers):
    user = (await client.get("/v1/me", headers=headers)).json()
    return user["email"], user["is_email_verified"]


@pytest.fixture
async def headers(account, receive_code_mail):
    """An unverified account, whose address has received one mail."""
    await receive_code_mail(account.user.email)
    return account.headers


async def test_new_address_is_normalized_and_unverified(client, headers):
    user = (await change_email(client, headers, " Corrected@Example.COM\u200f")).json()

    assert (user["email"], user["is_email_verified"]) == (NEW_EMAIL, False)


async def test_mail_to_the_new_address_verifies_the_account(client, headers, mails):
    await change_email(client, headers, NEW_EMAIL)

    await verify_code(client, mails[0].code, mails[0].recipient, headers)

    assert await get_email_state(client, headers) == (NEW_EMAIL, True)


async def test_password_signs_in_with_the_new_address_only(client):
    await change_email(client, get_session_headers(await sign_up(client)), NEW_EMAIL)

    assert (await sign_in(client, email=NEW_EMAIL)).status_code == 200
    assert get_error(await sign_in(client, email=EMAIL)) == (401, "invalid_credentials")


async def test_repeated_request_sends_another_mail(client, headers, mails):
    await change_email(client, headers, NEW_EMAIL)

    await change_email(client, headers, NEW_EMAIL)

    assert [mail.recipient for mail in mails].count(NEW_EMAIL) == 2


async def test_invalid_address_is_refused(client, headers):
    assert get_error(await change_email(client, headers, "reader@")) == (422, "invalid_email")


async def test_verified_address_cannot_be_changed(client, create_account, clock):
    account = await create_account(email_verified_at=clock.get_current_time())

    response = await change_email(client, account.headers, NEW_EMAIL)

    assert get_error(response) == (409, "email_already_verified")


async def test_address_in_use_is_refused_without_a_mail(client, create_account, headers, mails):
    await create_account(email=NEW_EMAIL)

    response = await change_email(client, headers, NEW_EMAIL)

    assert get_error(response) == (409, "email_taken")
    assert NEW_EMAIL not in [mail.recipient for mail in mails]


async def test_refused_change_keeps_the_previous_link(client, create_account, headers, mails):
    await create_account(email=NEW_EMAIL)

    await change_email(client, headers, NEW_EMAIL)

    assert (await verify_link(client, mails[0], headers)).status_code == 200


async def test_concurrent_changes_give_an_address_to_one_account(client, create_account):
    accounts = [await create_account() for _ in range(3)]

    responses = await asyncio.gather(
        *(change_email(client, account.headers, NEW_EMAIL) for account in accounts)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_previous_code_expires(client, headers, mails):
    mail = mails[0]

    await change_email(client, headers, NEW_EMAIL)

    assert get_error(await verify_code(client, mail.code, mail.recipient)) == (410, "code_expired")


async def test_previous_link_expires(client, headers, mails):
    mail = mails[0]

    await change_email(client, headers, NEW_EMAIL)

    assert get_error(await verify_link(client, mail, headers)) == (410, "link_expired")


async def test_previous_deletion_link_deletes_nothing(client, account, mails):
    await client.post("/delete-account", data={"email": account.user.email})
    token = get_link_token(mails[0])
    await change_email(client, account.headers, NEW_EMAIL)

    await client.post("/delete-account/confirm", data={"token": token})

    assert await get_email_state(client, account.headers) == (NEW_EMAIL, False)


async def test_queued_mail_to_the_previous_address_is_not_sent(
    client, context, database, account, clock, mails
):
    current_time = clock.get_current_time()
    add_challenge(database, account.user.email, ChallengePurpose.VERIFICATION, "en", current_time)
    await database.flush()

    await change_email(client, account.headers, NEW_EMAIL)
    await deliver_due_mail(context)

    assert [mail.recipient for mail in mails] == [NEW_EMAIL]


async def test_later_mail_to_the_previous_address_is_for_another_account(
    client, account, receive_code_mail
):
    await change_email(client, account.headers, NEW_EMAIL)

    mail = await receive_code_mail(account.user.email)

    assert get_error(await verify_link(client, mail, account.headers)) == (409, "other_account")


async def test_provider_proof_in_progress_during_a_change_is_refused(
    client, services, account, monkeypatch
):
    verifier = services.identity_verifiers["google"]
    verify_token = verifier.verify_token

    async def change_email_and_verify_token(*arguments):
        await change_email(client, account.headers, NEW_EMAIL)
        return await verify_token(*arguments)

    monkeypatch.setattr(verifier, "verify_token", change_email_and_verify_token)
    body = {"provider": "google", "identity_token": account.user.email, "nonce": uuid4().hex}

    response = await client.post(
        "/v1/auth/identities/verify", json=body | DEVICE_SETTINGS, headers=account.headers
    )

    assert get_error(response) == (409, "other_account")


async def test_mail_limit_of_the_new_address_refuses_the_change(client, account):
    for _ in range(MAIL_LIMIT.max_count):
        await request_code(client, NEW_EMAIL)

    response = await change_email(client, account.headers, NEW_EMAIL)

    assert get_error(response) == (429, "rate_limited")
    assert await get_email_state(client, account.headers) == (account.user.email, False)


async def test_account_gets_five_changes_an_hour(client, account, clock):
    statuses = [
        (await change_email(client, account.headers, f"{index}@example.com")).status_code
        for index in range(6)
    ]
    clock.advance(timedelta(hours=1))

    assert statuses == [200] * 5 + [429]
    assert (await change_email(client, account.headers, NEW_EMAIL)).status_code == 200
