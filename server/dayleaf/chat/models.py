from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UuidPrimaryKey


class ChatRole(StrEnum):
    USER = "user"
    COMPANION = "companion"


class ChatMessage(Base):
    """A question or its reply. The two are stored together, once both have passed moderation."""

    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("lesson_id", "order"),)

    id: Mapped[UuidPrimaryKey]
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id", ondelete="CASCADE"))
    # Counts from 0 in each lesson: a question's is even, and its reply's is one higher.
    order: Mapped[int]
    role: Mapped[ChatRole]
    text: Mapped[str]
    created_at: Mapped[datetime]
