from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey
from dayleaf.languages import Language
from dayleaf.topics import TopicKey

# The lessons of a user's library. Literal SQL, so that a prepared statement matches the index.
IS_LISTED = text("status = 'ready' AND (superseded_at IS NULL OR completed_at IS NOT NULL)")


class ContentSource(StrEnum):
    STOCK = "stock"
    GENERATED = "generated"


class AudioStatus(StrEnum):
    READY = "ready"
    PENDING = "pending"
    FAILED = "failed"
    DEVICE_VOICE = "device_voice"


class LessonKind(StrEnum):
    DAILY = "daily"
    EXTRA = "extra"


class LessonStatus(StrEnum):
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"


class LessonContent(Base):
    """A lesson's text, questions and audio. It holds no personal data and serves many users."""

    __tablename__ = "lesson_contents"
    __table_args__ = (
        UniqueConstraint("source", "language", "topic_key", "subtopic_key"),
        Index(None, "narration_due_at", postgresql_where=text("narration_due_at IS NOT NULL")),
        Index(None, "has_outdated_copies", postgresql_where=text("has_outdated_copies")),
    )

    id: Mapped[UuidPrimaryKey]
    source: Mapped[ContentSource]
    topic_key: Mapped[TopicKey]
    subtopic_key: Mapped[str]
    language: Mapped[Language]
    subtopic: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    # Serialized `QuestionDraft` objects.
    questions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    audio_url: Mapped[str | None]
    audio_status: Mapped[AudioStatus] = mapped_column(default=AudioStatus.PENDING)
    # Null unless a lesson needs audio that is missing.
    narration_due_at: Mapped[datetime | None]
    narration_failure_count: Mapped[int] = mapped_column(default=0, server_default="0")
    narrated_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # A withdrawn content is given to no further lesson.
    withdrawn_at: Mapped[datetime | None]
    # True from a change of `withdrawn_at` until every lesson of this content has the new value.
    has_outdated_copies: Mapped[bool] = mapped_column(server_default="false")


class Lesson(Base):
    """One user's copy of a content. Its text fields are empty until `status` is ready."""

    __tablename__ = "lessons"
    __table_args__ = (
        Index(None, "user_id", "local_date"),
        Index(
            "uq_lessons_current_daily",
            "user_id",
            "local_date",
            unique=True,
            postgresql_where=text("kind = 'daily' AND superseded_at IS NULL"),
        ),
        Index(
            None,
            "status_expires_at",
            postgresql_where=text("status_expires_at IS NOT NULL AND superseded_at IS NULL"),
        ),
        Index(
            "ix_lessons_library",
            "user_id",
            "created_at",
            "id",
            postgresql_include=["topic_key", "search_text"],
            postgresql_where=IS_LISTED,
        ),
        Index("ix_lessons_withdrawn", "user_id", postgresql_where=text("withdrawn_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    content_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("lesson_contents.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[LessonKind]
    status: Mapped[LessonStatus]
    # When a generating lesson counts as failed, or a failed one is retried; otherwise null.
    status_expires_at: Mapped[datetime | None]
    failure_count: Mapped[int] = mapped_column(default=0, server_default="0")
    local_date: Mapped[date]
    topic_key: Mapped[TopicKey]
    language: Mapped[Language]
    subtopic_key: Mapped[str] = mapped_column(default="")
    subtopic: Mapped[str] = mapped_column(default="")
    title: Mapped[str] = mapped_column(default="")
    body: Mapped[str] = mapped_column(default="")
    # `title` and `subtopic` after `normalize_search_text`.
    search_text: Mapped[str] = mapped_column(server_default="")
    reading_minutes: Mapped[int] = mapped_column(default=0)
    question_count: Mapped[int] = mapped_column(default=0)
    is_off_topic: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    superseded_at: Mapped[datetime | None]
    # Copied from the content, which can be deleted later.
    withdrawn_at: Mapped[datetime | None]
    # Copied from the first attempt.
    completed_at: Mapped[datetime | None]
    correct_count: Mapped[int | None]


class QuizQuestion(Base):
    __tablename__ = "quiz_questions"
    __table_args__ = (UniqueConstraint("lesson_id", "order"),)

    id: Mapped[UuidPrimaryKey]
    lesson_id: Mapped[UUID] = mapped_column(ForeignKey("lessons.id", ondelete="CASCADE"))
    order: Mapped[int]
    prompt: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]
    explanation: Mapped[str]
