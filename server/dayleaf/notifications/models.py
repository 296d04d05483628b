from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey
from dayleaf.integrations.push import ApnsEnvironment, DevicePlatform


class DeviceToken(Base):
    """Belongs to a session, so signing out or revoking the session stops its pushes."""

    __tablename__ = "device_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    token: Mapped[str] = mapped_column(unique=True)
    apns_environment: Mapped[ApnsEnvironment]
    updated_at: Mapped[datetime]


class PushDelivery(Base):
    """One queued cheer for one device. It is deleted with either the token or the friendship."""

    __tablename__ = "push_deliveries"

    id: Mapped[UuidPrimaryKey]
    device_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("device_tokens.id", ondelete="CASCADE"), index=True
    )
    friendship_id: Mapped[UUID] = mapped_column(
        ForeignKey("friendships.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
