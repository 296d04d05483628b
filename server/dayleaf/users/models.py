from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey
from dayleaf.languages import Language
from dayleaf.topics import TopicKey


class TextSize(StrEnum):
    NORMAL = "normal"
    LARGE = "large"
    XL = "xl"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # Stored trimmed and in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    language: Mapped[Language]
    text_size: Mapped[TextSize] = mapped_column(default=TextSize.NORMAL)
    timezone: Mapped[str]
    reminder_enabled: Mapped[bool] = mapped_column(default=True)
    reminder_time: Mapped[str] = mapped_column(default="08:00")
    audio_autoplay: Mapped[bool] = mapped_column(default=False)
    league_enabled: Mapped[bool] = mapped_column(default=True)
    friend_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_active_at: Mapped[datetime]

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class TopicChoice(Base):
    __tablename__ = "topic_choices"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    topic_key: Mapped[TopicKey] = mapped_column(primary_key=True)
    added_at: Mapped[datetime]
