from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dayleaf.errors import ApiError, ErrorCode
from dayleaf.rate_limits.service import RateLimit
from dayleaf.reports.models import Report, ReportReason, ReportTargetType
from dayleaf.users.models import User

REPORT_LIMIT = RateLimit("report", 30, timedelta(hours=1))


async def save_user_report(
    database: AsyncSession,
    reporter_id: UUID,
    reported_user_id: UUID,
    reason: ReportReason,
    current_time: datetime,
) -> None:
    reported_user = await database.get(User, reported_user_id)
    if reported_user is None or reported_user_id == reporter_id:
        raise ApiError(ErrorCode.NOT_FOUND, "user_id must name another existing user")
    details = {
        "reason": reason,
        "reported_text": reported_user.display_name,
        "created_at": current_time,
    }
    await database.execute(
        insert(Report)
        .values(
            reporter_id=reporter_id,
            target_type=ReportTargetType.USER,
            target_id=reported_user_id,
            reported_user_id=reported_user_id,
            **details,
        )
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.target_type, Report.target_id], set_=details
        )
    )
