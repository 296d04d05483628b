"""Routes that control the dev server's clock, jobs and entitlements."""

from datetime import UTC, datetime
from typing import cast

from fastapi import APIRouter, Request
from pydantic import AwareDatetime, Field
from sqlalchemy import select

from dayleaf.auth.schemas import EmailAddress
from dayleaf.dependencies import Context, Database
from dayleaf.errors import ApiError, ErrorCode
from dayleaf.jobs import JOBS
from dayleaf.schemas import RequestModel
from dayleaf.users.models import User
from dev.clock import AdjustableClock
from dev.entitlements import set_premium

router = APIRouter(prefix="/dev")


class ClockSetting(RequestModel):
    current_time: AwareDatetime = Field(
        ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)
    )


class EntitlementSetting(RequestModel):
    email: EmailAddress
    is_premium: bool


@router.put("/clock")
async def set_clock(body: ClockSetting, context: Context) -> ClockSetting:
    cast(AdjustableClock, context.services.clock).set_time(body.current_time)
    return body


@router.post("/jobs/run")
async def run_jobs(request: Request, context: Context) -> dict[str, list[str]]:
    scheduler = getattr(request.app.state, "scheduler", None)
    for job in JOBS:
        await job.run(context)
        # A scheduled run may have claimed part of the work.
        if scheduler is not None:
            await scheduler.wait_for_job(job)
    return {"job_names": [job.name for job in JOBS]}


@router.put("/entitlement")
async def set_entitlement(body: EntitlementSetting, database: Database) -> EntitlementSetting:
    user_id = await database.scalar(select(User.id).where(User.email == body.email))
    if user_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "no account has this email")
    await set_premium(database, user_id, is_premium=body.is_premium)
    return body
