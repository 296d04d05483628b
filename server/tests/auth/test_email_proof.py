from datetime import timedelta

import pytest

from tests.support.responses import get_error
from tests.support.sign_in import (
    get_profile_status,
    get_session_headers,
    sign_in,
    sign_up,
    verify_code,
    verify_link,
)

NEW_PASSWORD = "a different password"


async def set_password(client, headers, password=NEW_PASSWORD):
    return await client.put("/v1/auth/password", json={"password": password}, headers=headers)


@pytest.fixture
async def verified_headers(client, mails, clock):
    """A password account that verified its address an hour ago."""
    headers = get_session_headers(await sign_up(client))
    await verify_code(client, mails[0].code, headers=headers)
    clock.advance(timedelta(hours=1))
    return headers


async def test_sign_up_sends_a_verification_mail(client, mails):
    response = await sign_up(client)

    assert response.json()["user"]["is_email_verified"] is False
    assert [mail.subject for mail in mails] == [f"Confirm your email for Dayleaf: {mails[0].code}"]


async def test_refused_sign_up_sends_no_mail(client, mails):
    await sign_up(client)

    await sign_up(client)

    assert len(mails) == 1


async def test_proof_on_the_signed_in_device_keeps_password_and_session(client, mails):
    headers = get_session_headers(await sign_up(client))

    response = await verify_link(client, mails[0], headers)

    assert response.json()["user"]["is_email_verified"] is True
    assert response.json()["were_credentials_removed"] is False
    assert get_session_headers(response) == headers
    assert (await sign_in(client)).status_code == 200


async def test_first_proof_elsewhere_removes_password_and_sessions(client, receive_code_mail):
    registrant_headers = get_session_headers(await sign_up(client))

    response = await verify_code(client, (await receive_code_mail()).code)

    assert response.json()["were_credentials_removed"] is True
    assert await get_profile_status(client, registrant_headers) == 401
    assert get_error(await sign_in(client)) == (401, "invalid_credentials")
    assert await get_profile_status(client, get_session_headers(response)) == 200


async def test_later_proof_elsewhere_removes_nothing(client, verified_headers, receive_code_mail):
    response = await verify_code(client, (await receive_code_mail()).code)

    assert response.json()["were_credentials_removed"] is False
    assert await get_profile_status(client, verified_headers) == 200
    assert (await sign_in(client)).status_code == 200


async def test_link_opened_in_another_account_is_refused_and_kept(
    client, receive_code_mail, create_account
):
    other_account = await create_account(email="other@example.com")
    mail = await receive_code_mail()

    response = await verify_link(client, mail, other_account.headers)

    assert get_error(response) == (409, "other_account")
    assert (await verify_link(client, mail)).status_code == 200


@pytest.mark.usefixtures("verified_headers")
async def test_sign_in_mail_resets_the_password(client, receive_code_mail):
    headers = get_session_headers(await verify_link(client, await receive_code_mail()))

    await set_password(client, headers)

    assert (await sign_in(client, NEW_PASSWORD)).status_code == 200
    assert (await sign_in(client)).status_code == 401


async def test_new_password_ends_the_other_sessions(client, verified_headers, receive_code_mail):
    headers = get_session_headers(await verify_link(client, await receive_code_mail()))

    await set_password(client, headers)

    assert await get_profile_status(client, verified_headers) == 401
    assert await get_profile_status(client, headers) == 200


async def test_session_without_proof_cannot_set_a_password(client):
    headers = get_session_headers(await sign_up(client))

    assert get_error(await set_password(client, headers)) == (403, "email_proof_required")


async def test_old_proof_cannot_set_a_password(client, verified_headers):
    assert get_error(await set_password(client, verified_headers)) == (403, "email_proof_required")


async def test_short_new_password_is_refused(client, receive_code_mail):
    headers = get_session_headers(await verify_link(client, await receive_code_mail()))

    assert get_error(await set_password(client, headers, "1234567")) == (422, "invalid_password")
