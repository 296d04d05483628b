"""Sends challenge mail outside the request. The `email_challenges` table is the outbox."""

import asyncio
from datetime import timedelta
from pathlib import Path
from urllib.parse import urlencode
from uuid import UUID

import structlog
from sqlalchemy import select, update

from dayleaf.auth.challenges import ChallengeSecrets, issue_secrets
from dayleaf.auth.models import ChallengePurpose, EmailChallenge
from dayleaf.context import AppContext
from dayleaf.i18n import Catalog
from dayleaf.integrations.mailer import (
    MAX_CONNECTION_COUNT,
    SEND_TIMEOUT_SECONDS,
    Mail,
    MailDeliveryError,
    RecipientRejectedError,
)
from dayleaf.web.rendering import render_template

CATALOG = Catalog(Path(__file__).parent / "locales")
SIGN_IN_LINK_PATH = "/sign-in-link"
DELETION_LINK_PATH = "/delete-account/confirm"
# Longer than one attempt, so it is also the lease that keeps two processes off one mail.
RETRY_DELAY = timedelta(seconds=SEND_TIMEOUT_SECONDS + 10)
DELIVERY_WINDOW = timedelta(hours=1)

logger = structlog.get_logger()


def compose_mail(public_url: str, challenge: EmailChallenge, secrets: ChallengeSecrets) -> Mail:
    language, purpose = challenge.language, challenge.purpose
    is_deletion = purpose is ChallengePurpose.DELETION
    link_path = DELETION_LINK_PATH if is_deletion else SIGN_IN_LINK_PATH
    link_query = urlencode({"token": secrets.token, "lang": language})
    values = {
        "purpose": purpose,
        "code": None if is_deletion else secrets.code,
        "link_url": f"{public_url}{link_path}?{link_query}",
    }
    return Mail(
        recipient=challenge.email,
        subject=CATALOG.translate(language, f"{purpose}.subject", code=secrets.code),
        text_body=render_template("auth/templates/mail.txt", CATALOG, language, **values),
        html_body=render_template("auth/templates/mail.html", CATALOG, language, **values),
    )


async def claim_due_mail(
    context: AppContext, challenge_id: UUID | None
) -> tuple[UUID, Mail] | None:
    current_time = context.services.clock.get_current_time()
    statement = (
        select(EmailChallenge)
        .where(
            EmailChallenge.next_delivery_at <= current_time,
            EmailChallenge.created_at > current_time - DELIVERY_WINDOW,
        )
        .order_by(EmailChallenge.next_delivery_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if challenge_id is not None:
        statement = statement.where(EmailChallenge.id == challenge_id)
    async with context.session_factory.begin() as database:
        challenge = await database.scalar(statement)
        if challenge is None:
            return None
        challenge.next_delivery_at = current_time + RETRY_DELAY
        secrets = issue_secrets(context.settings, challenge, current_time)
        return challenge.id, compose_mail(context.settings.public_url, challenge, secrets)


async def deliver_mail(context: AppContext, challenge_id: UUID | None = None) -> bool:
    """Send the mail of `challenge_id`, or the most overdue; return whether one was dequeued."""
    claimed = await claim_due_mail(context, challenge_id)
    if claimed is None:
        return False
    claimed_id, mail = claimed
    try:
        await context.services.mailer.send_mail(mail)
    except RecipientRejectedError as error:
        logger.warning("mail_rejected", challenge_id=str(claimed_id), reason=str(error))
    except MailDeliveryError as error:
        logger.warning("mail_deferred", challenge_id=str(claimed_id), reason=str(error))
        return False
    async with context.session_factory.begin() as database:
        await database.execute(
            update(EmailChallenge)
            .where(EmailChallenge.id == claimed_id)
            .values(next_delivery_at=None)
        )
    return True


async def deliver_due_mail(context: AppContext) -> None:
    """Send in batches until none succeeds: the queue is then empty, or the server is down."""
    has_progress = True
    while has_progress:
        batch = [deliver_mail(context) for _ in range(MAX_CONNECTION_COUNT)]
        has_progress = any(await asyncio.gather(*batch))
