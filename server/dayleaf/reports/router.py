from uuid import UUID

from fastapi import APIRouter, Depends

from dayleaf.auth.dependencies import CurrentUser
from dayleaf.dependencies import Context, CurrentTime, Database
from dayleaf.rate_limits.service import consume_rate_limit
from dayleaf.reports.models import ReportTargetType
from dayleaf.reports.schemas import ProblemReportRequest, UserReportRequest
from dayleaf.reports.service import REPORT_LIMIT, submit_report
from dayleaf.reports.targets import load_target


async def limit_reports(user: CurrentUser, context: Context) -> None:
    await consume_rate_limit(context, REPORT_LIMIT, user.id)


router = APIRouter(prefix="/v1", tags=["reports"], dependencies=[Depends(limit_reports)])


@router.post("/users/{user_id}/reports", status_code=204)
async def report_user(
    user_id: UUID,
    body: UserReportRequest,
    user: CurrentUser,
    database: Database,
    current_time: CurrentTime,
) -> None:
    target = await load_target(database, user.id, ReportTargetType.USER, user_id)
    await submit_report(database, user.id, target, body.reason, current_time)


@router.post("/reports", status_code=204)
async def report_problem(
    body: ProblemReportRequest, user: CurrentUser, database: Database, current_time: CurrentTime
) -> None:
    target = await load_target(database, user.id, body.target_type, body.target_id)
    await submit_report(database, user.id, target, body.reason, current_time)
