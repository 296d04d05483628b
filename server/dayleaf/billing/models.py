from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId


class EntitlementSource(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Entitlement(Base):
    __tablename__ = "entitlements"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    premium: Mapped[bool]
    product_id: Mapped[str]
    expires_at: Mapped[datetime | None]
    source: Mapped[EntitlementSource]
