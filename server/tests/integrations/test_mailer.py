import asyncio
import socket
from dataclasses import replace

import pytest

from dayleaf.integrations.mailer import (
    Mail,
    MailDeliveryError,
    RecipientRejectedError,
    SmtpMailer,
)
from tests.mocks.smtp_listener import run_smtp_listener

MAIL = Mail(
    recipient="reader@example.com",
    subject="הקוד שלך: 123456",
    text_body="שלום, größer",
    html_body="<p>שלום</p>",
)


@pytest.fixture(scope="module")
def plain_listener(tmp_path_factory):
    with run_smtp_listener(tmp_path_factory.mktemp("smtp")) as listener:
        yield listener


@pytest.fixture(scope="module", params=["starttls", "tls"])
def encrypted_listener(request, tmp_path_factory):
    with run_smtp_listener(tmp_path_factory.mktemp("smtp"), request.param) as listener:
        yield listener


async def test_non_ascii_subject_and_both_bodies_arrive_intact(plain_listener):
    await SmtpMailer(plain_listener.options).send_mail(MAIL)

    delivery = plain_listener.read_delivery()
    message = delivery["message"]
    assert delivery["recipients"] == ["reader@example.com"]
    assert message["Subject"] == MAIL.subject
    assert message.get_body("plain").get_content().strip() == MAIL.text_body
    assert message.get_body("html").get_content().strip() == MAIL.html_body


async def test_international_domain_is_sent_in_its_ascii_form(plain_listener):
    await SmtpMailer(plain_listener.options).send_mail(replace(MAIL, recipient="a@bücher.example"))

    assert "To: a@xn--bcher-kva.example" in plain_listener.read_delivery()["source"]


async def test_authenticates_over_an_encrypted_connection(encrypted_listener, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(encrypted_listener.certificate_path))

    await SmtpMailer(encrypted_listener.options).send_mail(MAIL)

    assert encrypted_listener.read_delivery()["is_encrypted"] is True


async def test_untrusted_certificate_fails_the_delivery(encrypted_listener):
    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        await SmtpMailer(encrypted_listener.options).send_mail(MAIL)


async def test_server_without_starttls_gets_no_plaintext_fallback(plain_listener):
    mailer = SmtpMailer(replace(plain_listener.options, security="starttls"))

    with pytest.raises(MailDeliveryError, match="SMTPNotSupportedError"):
        await mailer.send_mail(MAIL)


@pytest.mark.parametrize(
    ("recipient", "expected_type"),
    [
        ("unknown@example.com", RecipientRejectedError),
        ("greylisted@example.com", MailDeliveryError),
    ],
)
async def test_only_a_5xx_recipient_reply_is_permanent(plain_listener, recipient, expected_type):
    with pytest.raises(MailDeliveryError) as caught:
        await SmtpMailer(plain_listener.options).send_mail(replace(MAIL, recipient=recipient))

    assert caught.type is expected_type
    assert recipient not in str(caught.value)


async def test_hanging_server_times_out_every_queued_mail(plain_listener):
    with socket.create_server(("127.0.0.1", 0)) as silent_listener:
        port = silent_listener.getsockname()[1]
        mailer = SmtpMailer(replace(plain_listener.options, port=port, timeout_seconds=0.2))

        results = await asyncio.gather(
            *(mailer.send_mail(MAIL) for _ in range(30)), return_exceptions=True
        )

    assert [type(result) for result in results] == [MailDeliveryError] * 30
