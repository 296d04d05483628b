"""The interface for sending mail, and its SMTP implementation."""

import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

from email_validator import validate_email

SmtpSecurity = Literal["starttls", "tls", "none"]

MAX_CONNECTION_COUNT = 8
SEND_TIMEOUT_SECONDS = 20.0


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text_body: str
    html_body: str


class MailDeliveryError(Exception):
    """The mail server did not confirm the mail; a later attempt may succeed."""


class RecipientRejectedError(MailDeliveryError):
    """The mail server permanently refused the recipient."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Return once the mail is accepted, or raise `MailDeliveryError`."""


@dataclass(frozen=True)
class SmtpOptions:
    host: str
    port: int
    sender: str
    security: SmtpSecurity
    username: str | None = None
    password: str = field(default="", repr=False)
    timeout_seconds: float = SEND_TIMEOUT_SECONDS


class SmtpMailer:
    def __init__(self, options: SmtpOptions) -> None:
        self._options = options
        self._tls_context = ssl.create_default_context()
        # A separate pool: a hanging server must not occupy the threads that hash passwords.
        self._executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT, thread_name_prefix="smtp")

    async def send_mail(self, mail: Mail) -> None:
        message = build_message(mail, self._options.sender)
        loop = asyncio.get_running_loop()
        try:
            # The timeout includes the wait for a thread, so stale mail never accumulates.
            async with asyncio.timeout(self._options.timeout_seconds):
                await loop.run_in_executor(self._executor, self._transmit_message, message)
        except OSError as error:
            # Server replies can quote the recipient, so only the error type is reported.
            description = f"SMTP host {self._options.host!r} failed: {type(error).__name__}"
            if is_permanent_rejection(error):
                raise RecipientRejectedError(description) from None
            raise MailDeliveryError(description) from None

    def _transmit_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._options.security == "starttls":
                connection.starttls(context=self._tls_context)
            if self._options.username:
                connection.login(self._options.username, self._options.password)
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port, timeout = self._options.host, self._options.port, self._options.timeout_seconds
        if self._options.security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def is_permanent_rejection(error: OSError) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and all(
        reply_code >= 500 for reply_code, _ in error.recipients.values()
    )


def build_message(mail: Mail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    # An international domain is sent in its ASCII form, which needs no SMTPUTF8 support.
    recipient = validate_email(mail.recipient, check_deliverability=False)
    message["To"] = recipient.ascii_email or recipient.normalized
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body, cte="quoted-printable")
    message.add_alternative(mail.html_body, subtype="html", cte="quoted-printable")
    return message
