from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        Index(None, "user_id", "local_date"),
        Index(None, "user_id", "points_week_start"),
    )

    # Chosen by the client, which makes a resubmission idempotent.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), index=True
    )
    user_id: Mapped[UserId]
    answers: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    correct_count: Mapped[int]
    points: Mapped[int]
    is_retake: Mapped[bool] = mapped_column(default=False)
    completed_at: Mapped[datetime]
    # The date of `completed_at` in the time zone that was sent with the attempt.
    local_date: Mapped[date]
    # The week in which the attempt arrived: a finished week never changes.
    points_week_start: Mapped[date]


class Streak(Base):
    """Derived from the user's attempts. `current` is the run that ends on `last_completed_date`."""

    __tablename__ = "streaks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    current: Mapped[int]
    best: Mapped[int]
    last_completed_date: Mapped[date]
