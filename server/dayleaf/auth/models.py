from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]
