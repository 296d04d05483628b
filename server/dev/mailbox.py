"""The dev mailbox: a mailer that keeps and prints each mail, and `GET /dev/mail`."""

import re
from collections import deque
from dataclasses import asdict, dataclass
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse

from dayleaf.dependencies import Context
from dayleaf.integrations.mailer import Mail
from dayleaf.web.rendering import ENVIRONMENT

MAX_MAIL_COUNT = 200
TEMPLATE = ENVIRONMENT.from_string(Path(__file__).with_name("mailbox.html").read_text())

router = APIRouter(prefix="/dev")


@dataclass(frozen=True)
class ReceivedMail(Mail):
    code: str | None
    link_url: str | None


def find_line(pattern: str, text: str) -> str | None:
    match = re.search(f"^{pattern}$", text, re.MULTILINE)
    return match.group() if match else None


class FakeMailer:
    def __init__(self) -> None:
        # Newest first.
        self.mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        received = ReceivedMail(
            **asdict(mail),
            code=find_line(r"\d{6}", mail.text_body),
            link_url=find_line(r"https?://\S+", mail.text_body),
        )
        self.mails.appendleft(received)
        print(f"Mail to {mail.recipient}: {mail.subject}\n  {received.link_url}", flush=True)


@router.get("/mail")
async def list_mail(request: Request, context: Context, recipient: str | None = None) -> Response:
    """Answer a browser with a page and any other client with JSON, newest first."""
    mailer = context.services.mailer
    mails = list(mailer.mails) if isinstance(mailer, FakeMailer) else []
    mails = [mail for mail in mails if recipient in (None, mail.recipient)]
    if "text/html" in request.headers.get("accept", ""):
        return HTMLResponse(TEMPLATE.render(mails=mails))
    return JSONResponse([asdict(mail) for mail in mails])
