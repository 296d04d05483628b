"""The scheduled jobs. Each does all its due work, is idempotent, and may run concurrently."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

import structlog

from dayleaf.auth.apple_revocation import revoke_apple_tokens
from dayleaf.auth.jobs import delete_expired_challenges, delete_expired_sessions
from dayleaf.auth.mail_delivery import deliver_due_mail
from dayleaf.context import AppContext
from dayleaf.friends.cheers import delete_old_cheers
from dayleaf.generation.jobs import generate_awaited_contents, replenish_contents
from dayleaf.leagues.jobs import close_finished_weeks
from dayleaf.leases.service import delete_expired_leases
from dayleaf.lessons.awaiting import expire_lesson_statuses
from dayleaf.lessons.morning_run import create_morning_lessons
from dayleaf.lessons.withdrawal import propagate_withdrawals
from dayleaf.narration.cleanup import clean_up_audio
from dayleaf.narration.jobs import narrate_due_contents
from dayleaf.notifications.jobs import delete_expired_pushes, send_android_pushes, send_ios_pushes
from dayleaf.rate_limits.jobs import delete_expired_counters

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[AppContext], Awaitable[None]]
    # Per worker. A new run starts at each interval while fewer than this are in progress.
    max_concurrent_runs: int = 1


JOBS = [
    Job("propagate_withdrawals", timedelta(seconds=2), propagate_withdrawals),
    Job("create_morning_lessons", timedelta(minutes=5), create_morning_lessons),
    Job("expire_lesson_statuses", timedelta(seconds=2), expire_lesson_statuses),
    Job(
        "generate_awaited_contents",
        timedelta(seconds=1),
        generate_awaited_contents,
        max_concurrent_runs=4,
    ),
    Job("replenish_contents", timedelta(seconds=15), replenish_contents),
    Job("narrate_due_contents", timedelta(seconds=1), narrate_due_contents, max_concurrent_runs=2),
    Job("clean_up_audio", timedelta(hours=1), clean_up_audio),
    Job("delete_expired_leases", timedelta(hours=6), delete_expired_leases),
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
