import datetime as dt
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Friendship(Base):
    """A friend request and its outcome. A pair of users has at most one, in either direction."""

    __tablename__ = "friendships"
    __table_args__ = (CheckConstraint("requester_id <> addressee_id", name="distinct_users"),)

    id: Mapped[UuidPrimaryKey]
    requester_id: Mapped[UserId] = mapped_column(index=True)
    addressee_id: Mapped[UserId] = mapped_column(index=True)
    status: Mapped[FriendshipStatus]
    created_at: Mapped[dt.datetime]


Index(
    "uq_friendships_user_pair",
    func.least(Friendship.requester_id, Friendship.addressee_id),
    func.greatest(Friendship.requester_id, Friendship.addressee_id),
    unique=True,
)


class Cheer(Base):
    __tablename__ = "cheers"

    from_id: Mapped[UserId] = mapped_column(primary_key=True)
    to_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The sender's local date.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    created_at: Mapped[dt.datetime]
    is_seen: Mapped[bool] = mapped_column(default=False)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[UserId] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[dt.datetime]
