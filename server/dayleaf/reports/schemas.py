from typing import Literal
from uuid import UUID

from pydantic import Field

from dayleaf.reports.models import ReportReason, ReportTargetType
from dayleaf.schemas import RequestModel


class UserReportRequest(RequestModel):
    reason: Literal[
        ReportReason.OFFENSIVE_NAME,
        ReportReason.UNWANTED_CONTACT,
        ReportReason.IMPERSONATION,
        ReportReason.SOMETHING_ELSE,
    ]


class ProblemReportRequest(RequestModel):
    target_type: Literal[ReportTargetType.LESSON, ReportTargetType.QUESTION, ReportTargetType.REPLY]
    target_id: UUID = Field(description="The id of the user's own lesson, question or reply.")
    reason: Literal[
        ReportReason.INCORRECT,
        ReportReason.INAPPROPRIATE,
        ReportReason.UNCLEAR,
        ReportReason.SOMETHING_ELSE,
    ]
