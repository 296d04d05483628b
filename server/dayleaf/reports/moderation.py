"""What an operator can do about reports. Each action resolves the reports that it answers."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.lessons.models import LessonContent
from dayleaf.lessons.withdrawal import lock_content, restore_content, withdraw_content
from dayleaf.reports.models import Report
from dayleaf.users.display_names import suggest_display_name
from dayleaf.users.models import User


async def load_reports(
    database: AsyncSession, *, include_resolved: bool, limit: int
) -> Sequence[tuple[Report, User, LessonContent | None]]:
    """Return the newest reports, each with its reporter and its content."""
    statement = (
        select(Report, User, LessonContent)
        .join(User, User.id == Report.reporter_id)
        .outerjoin(LessonContent, LessonContent.id == Report.content_id)
        .order_by(Report.created_at.desc(), Report.id)
        .limit(limit)
    )
    if not include_resolved:
        statement = statement.where(Report.resolved_at.is_(None))
    return [(report, user, content) for report, user, content in await database.execute(statement)]


async def resolve_reports(
    database: AsyncSession, condition: ColumnElement[bool], current_time: datetime
) -> None:
    await database.execute(
        update(Report)
        .where(condition, Report.resolved_at.is_(None))
        .values(resolved_at=current_time)
    )


async def withdraw_reported_content(
    database: AsyncSession, content_id: UUID, current_time: datetime
) -> str:
    content = await lock_content(database, content_id)
    withdraw_content(content, current_time)
    await resolve_reports(database, Report.content_id == content_id, current_time)
    return f"Withdrew {content.title!r}."


async def restore_reported_content(
    database: AsyncSession, content_id: UUID, current_time: datetime
) -> str:
    content = await lock_content(database, content_id)
    restore_content(content)
    await resolve_reports(database, Report.content_id == content_id, current_time)
    await database.execute(
        update(Report).where(Report.content_id == content_id).values(is_overruled=True)
    )
    return f"Restored {content.title!r}."


async def reset_display_name(database: AsyncSession, user_id: UUID, current_time: datetime) -> str:
    user = await database.get(User, user_id)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user {user_id} does not exist")
    previous_name = user.display_name
    user.display_name = suggest_display_name(user.language)
    await resolve_reports(database, Report.reported_user_id == user_id, current_time)
    return f"Renamed {previous_name!r} to {user.display_name!r}."


async def dismiss_report(database: AsyncSession, report_id: UUID, current_time: datetime) -> str:
    report = await database.get(Report, report_id)
    if report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report {report_id} does not exist")
    report.resolved_at = current_time
    report.is_overruled = True
    return f"Dismissed the report of {report.reported_text!r}."
