from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class ReviewItem(Base):
    """The review schedule of one question, created by its lesson's first attempt."""

    __tablename__ = "review_items"
    __table_args__ = (
        Index(None, "user_id", "is_missed", "correct_count", "due_date"),
        Index(None, "user_id", "answered_date"),
    )

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("quiz_questions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId]
    # Whether the latest answer, in the quiz or in a review, was wrong.
    is_missed: Mapped[bool]
    # Consecutive correct answers in reviews.
    correct_count: Mapped[int] = mapped_column(default=0)
    # Null after the last interval.
    due_date: Mapped[date | None]
    # The latest review; null before the first.
    answered_date: Mapped[date | None]
    answer: Mapped[int | None]
