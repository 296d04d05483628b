"""Stores reports, and withdraws a generated content that enough of its readers have reported."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.lessons.models import ContentSource, LessonContent
from dayleaf.lessons.withdrawal import lock_content, withdraw_content
from dayleaf.rate_limits.service import RateLimit
from dayleaf.reports.models import Report, ReportReason, ReportTargetType
from dayleaf.reports.targets import ReportTarget
from dayleaf.users.models import User

REPORT_LIMIT = RateLimit("report", 30, timedelta(hours=1))
WITHDRAWAL_REPORTER_COUNT = 3


async def submit_report(
    database: AsyncSession,
    reporter_id: UUID,
    target: ReportTarget,
    reason: ReportReason,
    current_time: datetime,
) -> None:
    # Locked before the insert, so that simultaneous reports are counted one after another.
    content = await lock_content(database, target.content_id) if target.content_id else None
    details = {
        "reason": reason,
        "reported_text": target.text,
        "created_at": current_time,
        "resolved_at": None,
    }
    await database.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            target_type=target.type,
            target_id=target.id,
            reported_user_id=target.id if target.type is ReportTargetType.USER else None,
            content_id=target.content_id,
            **details,
        )
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.target_type, Report.target_id], set_=details
        )
    )
    if content is not None:
        await apply_withdrawal_threshold(database, content, current_time)


async def apply_earlier_reports(
    database: AsyncSession, reporter_id: UUID, current_time: datetime
) -> None:
    """Apply the reports that the user sent before their e-mail address was verified."""
    contents = await database.scalars(
        select(LessonContent)
        .where(
            LessonContent.id.in_(select(Report.content_id).where(Report.reporter_id == reporter_id))
        )
        .order_by(LessonContent.id)
        .with_for_update()
    )
    for content in contents:
        await apply_withdrawal_threshold(database, content, current_time)


async def apply_withdrawal_threshold(
    database: AsyncSession, content: LessonContent, current_time: datetime
) -> None:
    """Withdraw the locked `content` if it is generated and has enough verified reporters."""
    if (
        content.source is ContentSource.GENERATED
        and await count_verified_reporters(database, content.id) >= WITHDRAWAL_REPORTER_COUNT
    ):
        withdraw_content(content, current_time)


async def count_verified_reporters(database: AsyncSession, content_id: UUID) -> int:
    reporters = (
        select(Report.reporter_id)
        .join(User, User.id == Report.reporter_id)
        .where(Report.content_id == content_id, User.email_verified_at.is_not(None))
        .group_by(Report.reporter_id)
        .having(~func.bool_or(Report.is_overruled))
        .subquery()
    )
    return (await database.execute(select(func.count()).select_from(reporters))).scalar_one()
