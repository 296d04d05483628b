"""Queues challenge mail from a route, and sends it once the response is on its way."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.auth.challenges import add_challenge
from dayleaf.auth.limits import MAIL_LIMIT
from dayleaf.auth.mail_delivery import deliver_mail
from dayleaf.auth.models import ChallengePurpose
from dayleaf.context import AppContext
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.errors import ApiError
from dayleaf.languages import Language
from dayleaf.rate_limits.service import consume_rate_limit
from dayleaf.users.models import User


@dataclass(frozen=True)
class MailRequester:
    context: AppContext
    database: AsyncSession
    background_tasks: BackgroundTasks
    current_time: datetime

    async def request_mail(self, email: str, purpose: ChallengePurpose, language: Language) -> None:
        """Raise `rate_limited` if `email` has had its mail for this hour."""
        await consume_rate_limit(self.context, MAIL_LIMIT, email)
        challenge_id = add_challenge(self.database, email, purpose, language, self.current_time)
        self.background_tasks.add_task(deliver_mail, self.context, challenge_id)

    async def request_verification(self, user: User) -> None:
        """The mail limit does not fail a sign-up; the user can ask again from Settings."""
        with suppress(ApiError):
            await self.request_mail(user.email, ChallengePurpose.VERIFICATION, user.language)


async def create_mail_requester(
    context: Context,
    database: Database,
    background_tasks: BackgroundTasks,
    current_time: CurrentTime,
) -> MailRequester:
    return MailRequester(context, database, background_tasks, current_time)


CurrentMailRequester = Annotated[MailRequester, Depends(create_mail_requester)]
