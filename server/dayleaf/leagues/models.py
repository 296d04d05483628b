from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dayleaf.database import Base, UserId, UuidPrimaryKey


class LeagueWeek(Base):
    """One group of one tier in one week."""

    __tablename__ = "league_weeks"
    __table_args__ = (
        UniqueConstraint("week_start", "tier", "group_number"),
        Index("ix_league_weeks_open", "week_start", postgresql_where=text("closed_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    week_start: Mapped[date]
    tier: Mapped[int]
    group_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    # Groups fill in this order.
    group_number: Mapped[int]
    closed_at: Mapped[datetime | None]


class LeagueMember(Base):
    __tablename__ = "league_members"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    week_start: Mapped[date] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("league_weeks.group_id", ondelete="CASCADE"), index=True
    )
    weekly_points: Mapped[int]
    # When `weekly_points` was reached; the earlier member wins a tie.
    reached_at: Mapped[datetime]
    # Set when the week is closed, so that a later account deletion changes no result.
    final_rank: Mapped[int | None]
    final_group_size: Mapped[int | None]
    is_result_seen: Mapped[bool] = mapped_column(default=False)


class LeagueDeparture(Base):
    """Deprecated. Only the previous release writes this table, so the next one can drop it."""

    __tablename__ = "league_departures"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    group_id: Mapped[UUID] = mapped_column(ForeignKey("league_weeks.group_id", ondelete="CASCADE"))
