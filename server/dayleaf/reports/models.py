from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey


class ReportTargetType(StrEnum):
    USER = "user"
    LESSON = "lesson"
    QUESTION = "question"
    REPLY = "reply"


class ReportReason(StrEnum):
    OFFENSIVE_NAME = "offensive_name"
    UNWANTED_CONTACT = "unwanted_contact"
    IMPERSONATION = "impersonation"
    INCORRECT = "incorrect"
    INAPPROPRIATE = "inappropriate"
    UNCLEAR = "unclear"
    SOMETHING_ELSE = "something_else"


class Report(Base):
    """One reporter's latest complaint about one target."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "target_type", "target_id"),)

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UserId]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # Set for a user target, so that deleting that account deletes the report.
    reported_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    # Set for a lesson or a question.
    content_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lesson_contents.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[ReportReason]
    # The target's text when it was reported; a display name can change afterwards.
    reported_text: Mapped[str]
    created_at: Mapped[datetime]
    # Null while the report awaits an operator.
    resolved_at: Mapped[datetime | None]
    # An operator disagreed, so this reporter no longer counts towards withdrawing the content.
    is_overruled: Mapped[bool] = mapped_column(default=False)
