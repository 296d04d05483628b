from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # An HMAC of the limit's name and key, so that no e-mail or IP address is stored.
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
