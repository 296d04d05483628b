"""The scheduled jobs. Each does all its due work, is idempotent, and may run concurrently."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog

from dayleaf.auth.identity_links import revoke_apple_tokens
from dayleaf.auth.jobs import delete_expired_challenges, delete_expired_sessions
from dayleaf.auth.mail_delivery import deliver_due_mail
from dayleaf.context import AppContext
from dayleaf.friends.cheers import delete_old_cheers
from dayleaf.leagues.jobs import close_finished_weeks
from dayleaf.notifications.jobs import delete_expired_pushes, send_android_pushes, send_ios_pushes
from dayleaf.rate_limits.jobs import delete_expired_counters

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AppContext], Awaitable[None]]


JOBS = [
    Job("close_finished_weeks", timedelta(minutes=1), close_finished_weeks),
    Job("send_ios_pushes", timedelta(seconds=2), send_ios_pushes),
    Job("send_android_pushes", timedelta(seconds=2), send_android_pushes),
    Job("delete_expired_pushes", timedelta(hours=1), delete_expired_pushes),
    Job("delete_old_cheers", timedelta(hours=6), delete_old_cheers),
    Job("deliver_due_mail", timedelta(seconds=15), deliver_due_mail),
    Job("revoke_apple_tokens", timedelta(minutes=1), revoke_apple_tokens),
    Job("delete_expired_challenges", timedelta(minutes=10), delete_expired_challenges),
    Job("delete_expired_sessions", timedelta(hours=6), delete_expired_sessions),
    Job("delete_expired_counters", timedelta(minutes=10), delete_expired_counters),
]


async def run_job(job: Job, context: AppContext) -> None:
    """Run `job` once and log a failure; its next run retries the work."""
    with structlog.contextvars.bound_contextvars(job=job.name):
        try:
            await job.run(context)
        except Exception:
            logger.exception("job_failed")
