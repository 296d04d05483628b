import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.support.responses import get_error
from tests.support.sign_in import (
    EMAIL,
    get_link_token,
    get_profile_status,
    get_session_headers,
    get_wrong_code,
    request_code,
    verify_code,
    verify_link,
)


async def test_code_creates_a_verified_account(client, receive_code_mail):
    mail = await receive_code_mail()

    response = await verify_code(client, mail.code)

    user = response.json()["user"]
    assert (user["email"], user["is_email_verified"]) == (EMAIL, True)
    assert (user["timezone"], user["has_password"]) == ("Europe/Berlin", False)
    assert await get_profile_status(client, get_session_headers(response)) == 200


async def test_link_signs_in_to_the_existing_account(client, receive_code_mail, create_account):
    account = await create_account(email=EMAIL)

    response = await verify_link(client, await receive_code_mail(" Reader@Example.com "))

    assert response.json()["user"]["id"] == str(account.id)


async def test_requesting_a_code_creates_no_account(receive_code_mail, database):
    await receive_code_mail()

    assert await database.scalar(text("SELECT count(*) FROM users")) == 0


@pytest.mark.parametrize(
    "email", ["reader@example.com\nBcc: other@example.com", "=?utf-8?q?reader?=@example.com"]
)
async def test_invalid_email_sends_no_mail(client, mails, email):
    response = await request_code(client, email)

    assert get_error(response) == (422, "invalid_email")
    assert not mails


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: f"\u200e{code[:3]}-{code[3:]}",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
    ],
    ids=["spaces", "dash and direction mark", "arabic-indic digits"],
)
async def test_code_is_accepted_as_typed(client, receive_code_mail, format_code):
    mail = await receive_code_mail()

    assert (await verify_code(client, format_code(mail.code))).status_code == 200


async def test_code_works_only_for_its_address(client, receive_code_mail):
    mail = await receive_code_mail()

    response = await verify_code(client, mail.code, "other@example.com")

    assert get_error(response) == (410, "code_expired")


async def test_earlier_mail_still_works_after_a_second_request(client, receive_code_mail):
    first_mail = await receive_code_mail()
    await receive_code_mail()

    assert (await verify_code(client, first_mail.code)).status_code == 200


async def test_signing_in_invalidates_every_code_and_link(client, receive_code_mail):
    first_mail = await receive_code_mail()
    second_mail = await receive_code_mail()

    await verify_code(client, second_mail.code)

    assert get_error(await verify_code(client, second_mail.code)) == (410, "code_expired")
    assert get_error(await verify_link(client, second_mail)) == (410, "link_expired")
    assert get_error(await verify_link(client, first_mail)) == (410, "link_expired")


async def test_concurrent_uses_of_one_mail_start_one_session(client, receive_code_mail):
    mail = await receive_code_mail()

    responses = await asyncio.gather(
        *(verify_link(client, mail) for _ in range(3)),
        *(verify_code(client, mail.code) for _ in range(3)),
    )

    assert sorted(response.status_code for response in responses) == [200] + [410] * 5


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(899, 200), (900, 410)])
@pytest.mark.parametrize("secret", ["code", "link"])
async def test_mail_expires_after_15_minutes(
    client, clock, receive_code_mail, secret, elapsed_seconds, expected_status
):
    mail = await receive_code_mail()
    clock.advance(timedelta(seconds=elapsed_seconds))

    request = verify_code(client, mail.code) if secret == "code" else verify_link(client, mail)

    assert (await request).status_code == expected_status


async def test_code_works_after_four_wrong_tries(client, receive_code_mail):
    mail = await receive_code_mail()
    for _ in range(4):
        assert get_error(await verify_code(client, get_wrong_code(mail))) == (422, "wrong_code")

    assert (await verify_code(client, mail.code)).status_code == 200


async def test_five_concurrent_wrong_tries_disable_the_code(client, receive_code_mail):
    mail = await receive_code_mail()

    await asyncio.gather(*(verify_code(client, get_wrong_code(mail)) for _ in range(5)))

    assert get_error(await verify_code(client, mail.code)) == (410, "too_many_wrong_codes")


async def test_wrong_codes_do_not_disable_the_link(client, receive_code_mail):
    mail = await receive_code_mail()
    for _ in range(5):
        await verify_code(client, get_wrong_code(mail))

    assert (await verify_link(client, mail)).status_code == 200


async def test_code_and_token_are_not_stored(receive_code_mail, database):
    mail = await receive_code_mail()

    row = (await database.execute(text("SELECT * FROM email_challenges"))).one()

    stored_values = {
        value.decode("latin-1") if isinstance(value, bytes) else value for value in row
    }
    assert stored_values.isdisjoint({mail.code, get_link_token(mail)})


async def test_link_works_once_after_a_mail_scanner_opened_it(client, receive_code_mail):
    mail = await receive_code_mail()
    for method in ["HEAD", "GET", "HEAD", "GET"]:
        assert (await client.request(method, mail.link_url)).status_code == 200

    assert (await verify_link(client, mail)).status_code == 200
    assert get_error(await verify_link(client, mail)) == (410, "link_expired")
