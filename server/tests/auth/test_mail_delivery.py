import asyncio
from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest
from sqlalchemy import func, select

from dayleaf.auth.jobs import delete_expired_challenges
from dayleaf.auth.mail_delivery import RETRY_DELAY, deliver_due_mail
from dayleaf.auth.models import EmailChallenge
from dayleaf.integrations.mailer import MailDeliveryError, RecipientRejectedError, SmtpMailer
from dayleaf.languages import Language
from dev.mailbox import find_line
from tests.mocks.smtp_listener import run_smtp_listener
from tests.support.sign_in import EMAIL, request_code, sign_in, sign_up, verify_code


async def request_code_during_failure(client, services, error, email=EMAIL):
    async def fail_delivery(_mail):
        raise error

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(services.mailer, "send_mail", fail_delivery)
        return await request_code(client, email)


async def test_hebrew_code_sent_by_smtp_signs_in(client, context, tmp_path):
    with run_smtp_listener(tmp_path) as listener:
        context.services = replace(context.services, mailer=SmtpMailer(listener.options))
        await request_code(client, language="he")
        message = listener.read_delivery()["message"]

    code = find_line(r"\d{6}", message.get_body("plain").get_content().replace("\r", ""))
    assert message["Subject"] == f"הקוד שלך ל־Dayleaf הוא {code}"
    assert 'dir="rtl"' in message.get_body("html").get_content()
    assert (await verify_code(client, code)).status_code == 200


@pytest.mark.parametrize("language", Language)
async def test_both_bodies_hold_the_code_and_the_link(receive_code_mail, language):
    mail = await receive_code_mail(language=language)

    assert mail.link_url.endswith(f"&lang={language}")
    assert mail.code in mail.html_body
    assert f'href="{mail.link_url.replace("&", "&amp;")}"' in mail.html_body


async def test_hanging_mail_server_stalls_no_request(live_server, services, monkeypatch):
    server_recovery = asyncio.Event()
    monkeypatch.setattr(services.mailer, "send_mail", lambda _mail: server_recovery.wait())

    async with httpx2.AsyncClient(base_url=live_server) as client:
        # More hanging deliveries than the database pool has connections.
        responses = [await request_code(client, f"{index}@example.com") for index in range(15)]
        responses += [await sign_up(client), await sign_in(client)]
    server_recovery.set()

    assert [response.status_code for response in responses] == [204] * 15 + [200, 200]


async def test_mail_delayed_by_an_outage_has_its_full_lifetime(
    client, context, services, clock, mails
):
    response = await request_code_during_failure(client, services, MailDeliveryError())
    clock.advance(timedelta(minutes=40))

    await deliver_due_mail(context)
    clock.advance(timedelta(minutes=14))

    assert response.status_code == 204
    assert (await verify_code(client, mails[0].code)).status_code == 200


async def test_concurrent_workers_send_a_backlog_once(client, context, services, clock, mails):
    recipients = [f"{index}@example.com" for index in range(20)]
    for recipient in recipients:
        await request_code_during_failure(client, services, MailDeliveryError(), recipient)

    for _ in range(2):
        clock.advance(RETRY_DELAY)
        await asyncio.gather(deliver_due_mail(context), deliver_due_mail(context))

    assert sorted(mail.recipient for mail in mails) == sorted(recipients)


@pytest.mark.parametrize(
    ("error", "elapsed_time"),
    [(RecipientRejectedError(), RETRY_DELAY), (MailDeliveryError(), timedelta(hours=1))],
    ids=["rejected recipient", "an hour old"],
)
async def test_undeliverable_mail_is_not_retried(
    client, context, services, clock, mails, error, elapsed_time
):
    await request_code_during_failure(client, services, error)
    clock.advance(elapsed_time)

    await deliver_due_mail(context)

    assert not mails


async def test_cleanup_removes_only_unusable_challenges(client, context, clock, database):
    await request_code(client, "old@example.com")
    clock.advance(timedelta(minutes=75))
    await request_code(client, "new@example.com")

    await delete_expired_challenges(context)

    assert await database.scalar(select(func.array_agg(EmailChallenge.email))) == [
        "new@example.com"
    ]


async def test_dev_mailbox_lists_mail_as_json_and_as_a_page(client, receive_code_mail):
    mail = await receive_code_mail()
    await receive_code_mail("other@example.com")

    listed = (await client.get("/dev/mail", params={"recipient": EMAIL})).json()
    page = await client.get("/dev/mail", headers={"Accept": "text/html"})

    assert [(item["code"], item["link_url"]) for item in listed] == [(mail.code, mail.link_url)]
    assert f"<bdi>{mail.subject}</bdi>" in page.text
