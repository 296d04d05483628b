from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class Lease(Base):
    """One process's claim on a piece of work. It expires soon after its holder dies."""

    __tablename__ = "leases"

    name: Mapped[str] = mapped_column(primary_key=True)
    holder_id: Mapped[UUID]
    expires_at: Mapped[datetime]
