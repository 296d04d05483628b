from uuid import UUID

from fastapi import APIRouter

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.rate_limits.service import consume_rate_limit
from dayleaf.reports.models import ReportReason
from dayleaf.reports.service import REPORT_LIMIT, save_user_report
from dayleaf.schemas import RequestModel

router = APIRouter(prefix="/v1", tags=["reports"])


class UserReportRequest(RequestModel):
    reason: ReportReason


@router.post("/users/{user_id}/reports", status_code=204)
async def report_user(
    user_id: UUID,
    body: UserReportRequest,
    user: CurrentUser,
    context: Context,
    database: Database,
    current_time: CurrentTime,
) -> None:
    await consume_rate_limit(context, REPORT_LIMIT, user.id)
    await save_user_report(database, user.id, user_id, body.reason, current_time)
